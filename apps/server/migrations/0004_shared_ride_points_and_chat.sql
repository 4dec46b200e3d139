ALTER TABLE "chat_messages" ALTER COLUMN "order_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "scans" ADD COLUMN "session_id" uuid;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "points" json;--> statement-breakpoint
ALTER TABLE "keeps" ADD COLUMN "voyage" json;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD COLUMN "booking_id" uuid;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "chat_messages_booking_id_number_index" ON "chat_messages" USING btree ("booking_id","number");--> statement-breakpoint
CREATE INDEX "chat_messages_sender_id_index" ON "chat_messages" USING btree ("sender_id");--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "message_has_one_subject" CHECK ((order_id is null) <> (booking_id is null));--> statement-breakpoint
UPDATE "keeps" SET "voyage" = json_build_object('vesselId', t."vessel_id", 'vesselName', t."vessel_name", 'capacity', t."capacity", 'layoutId', t."layout_id", 'stops', t."stops", 'returnRule', t."return_rule") FROM "trips" t WHERE t."id" = "keeps"."trip_id";
