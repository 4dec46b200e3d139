ALTER TABLE "captains" ADD COLUMN "duty_signed_in_at" timestamptz;--> statement-breakpoint
ALTER TABLE "taxi_orders" ADD COLUMN "settled_at" timestamptz;--> statement-breakpoint
ALTER TABLE "taxi_orders" ADD COLUMN "after_cancel" text;--> statement-breakpoint
ALTER TABLE "taxi_orders" ADD COLUMN "waiting_since" timestamptz;--> statement-breakpoint
ALTER TABLE "taxi_orders" ADD COLUMN "start_received_at" timestamptz;--> statement-breakpoint
ALTER TABLE "taxi_orders" ADD COLUMN "end_received_at" timestamptz;--> statement-breakpoint
ALTER TABLE "taxi_orders" ADD COLUMN "positions" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
UPDATE "taxi_orders" SET "waiting_since" = "arrived_at", "start_received_at" = "started_at", "end_received_at" = "ended_at";--> statement-breakpoint
UPDATE "taxi_orders" SET "pickup" = jsonb_set("pickup", '{pier}', ("pickup" -> 'pier') || jsonb_build_object('lat', "piers"."lat", 'lon', "piers"."lon"))
FROM "piers" WHERE "piers"."id"::text = "pickup" -> 'pier' ->> 'id';--> statement-breakpoint
UPDATE "taxi_orders" SET "dropoff" = jsonb_set("dropoff", '{pier}', ("dropoff" -> 'pier') || jsonb_build_object('lat', "piers"."lat", 'lon', "piers"."lon"))
FROM "piers" WHERE "piers"."id"::text = "dropoff" -> 'pier' ->> 'id';
