DROP INDEX "live_holds_of_user";--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "seating_notes" json DEFAULT '[]'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "end_cause" text;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "ended_at" timestamptz;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "is_end_read" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "changed_to" uuid;--> statement-breakpoint
CREATE INDEX "unpaid_holds_of_user" ON "bookings" USING btree ("user_id","held_until") WHERE status in ('held', 'expired', 'failed');--> statement-breakpoint
UPDATE "bookings" SET "is_end_read" = true WHERE "status" IN ('expired', 'failed');--> statement-breakpoint
UPDATE "tickets" SET "changed_to" = "changed"."id", "version" = "tickets"."version" + 1
FROM (
	SELECT "id", json_array_elements_text("exchange" -> 'ticketIds')::uuid AS "ticket_id" FROM "bookings"
	WHERE "exchange" IS NOT NULL AND "status" IN ('paid', 'partly_refunded', 'refunded')
) "changed"
WHERE "tickets"."id" = "changed"."ticket_id";
