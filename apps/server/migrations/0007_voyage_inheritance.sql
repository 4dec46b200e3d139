ALTER TABLE "trips" ADD COLUMN "import_id" uuid;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "inherited" json;--> statement-breakpoint
-- An import's entry in the audit log follows its voyages, and ids begin with their time.
-- The log is read once, since a feed from the command line has no entry and would search all of it for every voyage.
WITH "imports" AS MATERIALIZED (
  SELECT "id", "carrier_id" FROM "audit_log" WHERE "action" = 'timetable.import'
), "moments" AS (
  SELECT DISTINCT "carrier_id", left("id"::text, 13) AS "moment" FROM "trips"
  WHERE "source_key" LIKE 'sheet|%' OR "source_key" LIKE 'gtfs|%'
), "made" AS MATERIALIZED (
  SELECT "carrier_id", "moment", coalesce((
    SELECT "imports"."id" FROM "imports"
    WHERE "imports"."carrier_id" = "moments"."carrier_id" AND "imports"."id" >= ("moment" || '-0000-0000-000000000000')::uuid
    ORDER BY "imports"."id" LIMIT 1
  ), "carrier_id") AS "import_id" FROM "moments"
)
UPDATE "trips" SET "import_id" = "made"."import_id" FROM "made"
WHERE "made"."carrier_id" = "trips"."carrier_id" AND "made"."moment" = left("trips"."id"::text, 13)
  AND ("source_key" LIKE 'sheet|%' OR "source_key" LIKE 'gtfs|%');--> statement-breakpoint
-- A voyage may differ from its line only because it was sold, so the log decides what was set on the voyage itself.
WITH "latest" AS (
  SELECT DISTINCT ON ("subject_id", "action") "subject_id", "action", "facts" FROM "audit_log"
  WHERE "action" IN ('voyage.swap', 'voyage.tariff', 'voyage.delay')
  ORDER BY "subject_id", "action", "at" DESC, "id" DESC
), "told" AS MATERIALIZED (
  SELECT "trips"."id",
    CASE WHEN "swap"."facts" ->> 'vesselId' = "trips"."vessel_id"::text AND "trips"."vessel_id" IS DISTINCT FROM "lines"."vessel_id"
      THEN jsonb_build_object('vesselId', "lines"."vessel_id") ELSE '{}' END
    || CASE WHEN "trips"."fares"::jsonb @> ("tariff"."facts" -> 'fares')
      AND NOT coalesce("trips"."fares"::jsonb @> "lines"."fares"::jsonb AND "trips"."fares"::jsonb <@ "lines"."fares"::jsonb, false)
      THEN jsonb_build_object('fares', "lines"."fares") ELSE '{}' END
    || CASE WHEN "trips"."return_rule"::jsonb = "tariff"."facts" -> 'returnRule'
      AND "trips"."return_rule"::jsonb IS DISTINCT FROM "lines"."return_rule"::jsonb
      THEN jsonb_build_object('returnRule', "lines"."return_rule") ELSE '{}' END
    -- A delay that nobody announced came from an import that moved a voyage with tickets.
    || CASE WHEN "trips"."import_id" IS NOT NULL AND "trips"."stops"::jsonb @? '$[*] ? (@.delayMin != 0)'
      AND ("delay"."facts" -> 'delayMin') IS DISTINCT FROM ("trips"."stops"::jsonb -> -1 -> 'delayMin')
      THEN jsonb_build_object('movedMin', jsonb_path_query_array("trips"."stops"::jsonb, '$[*].delayMin')) ELSE '{}' END
    AS "inherited"
  FROM "trips"
  LEFT JOIN "lines" ON "lines"."id" = "trips"."line_id"
  LEFT JOIN "latest" "swap" ON "swap"."subject_id" = "trips"."id" AND "swap"."action" = 'voyage.swap'
  LEFT JOIN "latest" "tariff" ON "tariff"."subject_id" = "trips"."id" AND "tariff"."action" = 'voyage.tariff'
  LEFT JOIN "latest" "delay" ON "delay"."subject_id" = "trips"."id" AND "delay"."action" = 'voyage.delay'
  WHERE "trips"."kind" = 'voyage'
    AND ("swap"."facts" IS NOT NULL OR "tariff"."facts" IS NOT NULL OR "trips"."import_id" IS NOT NULL)
)
UPDATE "trips" SET "inherited" = "told"."inherited"::json FROM "told"
WHERE "told"."id" = "trips"."id" AND "told"."inherited" <> '{}';
