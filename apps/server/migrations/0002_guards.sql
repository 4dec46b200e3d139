-- The trip's lock decides who gets a place. This stands behind it, should any code forget the lock.
ALTER TABLE place_claims ADD CONSTRAINT no_place_twice
  EXCLUDE USING gist (trip_id WITH =, place_id WITH =, int4range(from_stop, to_stop) WITH &&);
--> statement-breakpoint
CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only', TG_TABLE_NAME;
END $$;
--> statement-breakpoint
CREATE TRIGGER ledger_is_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
