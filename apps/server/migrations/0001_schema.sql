CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamptz NOT NULL,
	"used_at" timestamptz NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"phone" text PRIMARY KEY NOT NULL,
	"code_hash" text,
	"sent_at" timestamptz NOT NULL,
	"guesses_left" integer DEFAULT 0 NOT NULL,
	"history" jsonb DEFAULT '{"sentAt":[],"wrongAt":[],"resendAt":null}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"phone" text,
	"name" text,
	"email" text,
	"role" text DEFAULT 'passenger' NOT NULL,
	"is_admin" boolean DEFAULT false NOT NULL,
	"theme" text DEFAULT 'system' NOT NULL,
	"language" text DEFAULT 'ru' NOT NULL,
	"notifications" jsonb DEFAULT '{"boarding":true,"status":true,"offer":true}'::jsonb NOT NULL,
	"consent_version" integer,
	"consent_at" timestamptz,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamptz NOT NULL,
	CONSTRAINT "users_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
CREATE TABLE "attention_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"carrier_id" uuid,
	"trip_id" uuid,
	"facts" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"sealed" text,
	"created_at" timestamptz NOT NULL,
	"settled_at" timestamptz,
	"settled_by" uuid,
	"note" text
);
--> statement-breakpoint
CREATE TABLE "audit_log" (
	"id" uuid PRIMARY KEY NOT NULL,
	"at" timestamptz NOT NULL,
	"actor_id" uuid,
	"carrier_id" uuid,
	"action" text NOT NULL,
	"subject_id" uuid,
	"facts" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "scans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"trip_id" uuid NOT NULL,
	"code" text,
	"ticket_id" uuid,
	"stop" integer,
	"verdict" text NOT NULL,
	"boarded" boolean NOT NULL,
	"reason" text,
	"scanned_by" uuid NOT NULL,
	"scanned_at" timestamptz NOT NULL,
	"received_at" timestamptz NOT NULL,
	"undone_at" timestamptz,
	"undone_by" uuid
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"trip_id" uuid NOT NULL,
	"from_stop" integer NOT NULL,
	"to_stop" integer NOT NULL,
	"status" text NOT NULL,
	"total" integer NOT NULL,
	"held_until" timestamptz NOT NULL,
	"return_rule" json NOT NULL,
	"tender" text NOT NULL,
	"payment_id" uuid,
	"exchange" json,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamptz NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"booking_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"code" text NOT NULL,
	"status" text NOT NULL,
	"fare_type" text NOT NULL,
	"fare" integer NOT NULL,
	"supplement" integer NOT NULL,
	"refunded" integer DEFAULT 0 NOT NULL,
	"place_id" text,
	"previous_place_id" text,
	"lap_of" uuid,
	"full_name" text,
	"birth_date" date,
	"document_type" text,
	"sealed_number" text,
	"sex" text,
	"citizenship" text,
	"phone" text,
	"traveller_key" text,
	"used_at" timestamptz,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "tickets_code_unique" UNIQUE("code"),
	CONSTRAINT "refunds_within_fare" CHECK (refunded between 0 and fare)
);
--> statement-breakpoint
CREATE TABLE "boat_positions" (
	"captain_id" uuid PRIMARY KEY NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"heading" double precision,
	"at" timestamptz NOT NULL
);
--> statement-breakpoint
CREATE TABLE "captains" (
	"id" uuid PRIMARY KEY NOT NULL,
	"status" text NOT NULL,
	"status_note" text,
	"boat_name" text NOT NULL,
	"reg_number" text NOT NULL,
	"capacity" integer NOT NULL,
	"sealed_licence" text NOT NULL,
	"photo_id" uuid,
	"online" boolean DEFAULT false NOT NULL,
	"ride_kind" text,
	"ride_id" uuid,
	"rating_sum" integer DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamptz NOT NULL,
	CONSTRAINT "ride_has_a_kind" CHECK ((ride_id is null) = (ride_kind is null))
);
--> statement-breakpoint
CREATE TABLE "carriers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"time_zone" text DEFAULT 'Europe/Moscow' NOT NULL,
	"support_phone" text,
	"child_under_age" integer DEFAULT 14 NOT NULL,
	"lap_child_max_age" integer DEFAULT 5 NOT NULL,
	"needs_sex_and_citizenship" boolean DEFAULT false NOT NULL,
	"concession_text" text DEFAULT '' NOT NULL,
	"concession_text_en" text DEFAULT '' NOT NULL,
	"vat_code" integer DEFAULT 1 NOT NULL,
	"created_at" timestamptz NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"carrier_id" uuid NOT NULL,
	"role" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"sealed_number" text NOT NULL,
	"full_name" text NOT NULL,
	"birth_date" date NOT NULL,
	"sex" text,
	"citizenship" text,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamptz NOT NULL
);
--> statement-breakpoint
CREATE TABLE "earnings" (
	"id" uuid NOT NULL,
	"captain_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"is_fee" boolean NOT NULL,
	"route" json NOT NULL,
	"passengers" integer NOT NULL,
	"ended_at" timestamptz NOT NULL,
	"time_zone" text NOT NULL,
	"gross" integer NOT NULL,
	"commission" integer NOT NULL,
	"settlement" text,
	CONSTRAINT "earnings_id_kind_pk" PRIMARY KEY("id","kind")
);
--> statement-breakpoint
CREATE TABLE "captain_payouts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"captain_id" uuid NOT NULL,
	"amount" bigint NOT NULL,
	"note" text NOT NULL,
	"recorded_by" uuid NOT NULL,
	"at" timestamptz NOT NULL,
	CONSTRAINT "captain_payout_is_money" CHECK (amount <> 0)
);
--> statement-breakpoint
CREATE TABLE "lines" (
	"id" uuid PRIMARY KEY NOT NULL,
	"carrier_id" uuid NOT NULL,
	"name" text NOT NULL,
	"vessel_id" uuid NOT NULL,
	"calls" json NOT NULL,
	"other_starts" json NOT NULL,
	"fares" json NOT NULL,
	"return_rule" json NOT NULL,
	"season" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "share_links" (
	"kind" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"sealed_token" text NOT NULL,
	CONSTRAINT "share_links_kind_subject_id_pk" PRIMARY KEY("kind","subject_id"),
	CONSTRAINT "share_links_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "news" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"title_en" text,
	"body_en" text,
	"photo_id" uuid,
	"published_at" timestamptz NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"ref_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"app" text NOT NULL,
	"path" text NOT NULL,
	"created_at" timestamptz NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledger" (
	"id" uuid PRIMARY KEY NOT NULL,
	"at" timestamptz NOT NULL,
	"amount" integer NOT NULL,
	"tender" text NOT NULL,
	"purpose" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"user_id" uuid,
	"trip_id" uuid,
	"carrier_id" uuid,
	"captain_id" uuid,
	"payment_id" uuid,
	"refund_id" uuid,
	"taken_by" uuid,
	"shift_id" uuid,
	CONSTRAINT "money_has_a_source" CHECK (case when tender = 'online' then payment_id else taken_by end is not null)
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"purpose" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"user_id" uuid,
	"trip_id" uuid,
	"carrier_id" uuid,
	"captain_id" uuid,
	"attempt" integer NOT NULL,
	"method" text NOT NULL,
	"status" text NOT NULL,
	"amount" integer NOT NULL,
	"promised_back" integer DEFAULT 0 NOT NULL,
	"refunded_amount" integer DEFAULT 0 NOT NULL,
	"description" text NOT NULL,
	"receipt" json NOT NULL,
	"provider_id" text,
	"pay_url" text,
	"failure" text,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamptz NOT NULL,
	CONSTRAINT "refunds_within_payment" CHECK (refunded_amount <= promised_back and promised_back <= amount)
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" uuid PRIMARY KEY NOT NULL,
	"purpose" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"user_id" uuid,
	"trip_id" uuid,
	"carrier_id" uuid,
	"captain_id" uuid,
	"payment_id" uuid,
	"ticket_id" uuid,
	"amount" integer NOT NULL,
	"reason" text NOT NULL,
	"status" text NOT NULL,
	"idempotency_key" uuid NOT NULL,
	"provider_id" text,
	"failure" text,
	"created_at" timestamptz NOT NULL,
	CONSTRAINT "refund_is_money" CHECK (amount > 0)
);
--> statement-breakpoint
CREATE TABLE "carrier_payouts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"carrier_id" uuid NOT NULL,
	"amount" bigint NOT NULL,
	"note" text NOT NULL,
	"recorded_by" uuid NOT NULL,
	"at" timestamptz NOT NULL,
	CONSTRAINT "carrier_payout_is_money" CHECK (amount <> 0)
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"jpeg" "bytea" NOT NULL,
	"is_used" boolean DEFAULT false NOT NULL,
	"created_at" timestamptz NOT NULL
);
--> statement-breakpoint
CREATE TABLE "keeps" (
	"id" uuid PRIMARY KEY NOT NULL,
	"trip_id" uuid NOT NULL,
	"line_keep_id" uuid,
	"carrier_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"from_stop" integer NOT NULL,
	"to_stop" integer NOT NULL,
	"count" integer NOT NULL,
	"state" text NOT NULL,
	"phone_id" uuid
);
--> statement-breakpoint
CREATE TABLE "line_keeps" (
	"id" uuid PRIMARY KEY NOT NULL,
	"line_id" uuid NOT NULL,
	"carrier_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"from_stop" integer NOT NULL,
	"to_stop" integer NOT NULL,
	"count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shifts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"carrier_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"opened_at" timestamptz NOT NULL,
	"closed_at" timestamptz,
	"closed_by" uuid,
	"counted_cash" integer
);
--> statement-breakpoint
CREATE TABLE "piers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"name_en" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"time_zone" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"app" text NOT NULL,
	CONSTRAINT "push_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "service_settings" (
	"name" text PRIMARY KEY NOT NULL,
	"value" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shared_rides" (
	"trip_id" uuid PRIMARY KEY NOT NULL,
	"commission_pct" integer NOT NULL,
	"south" double precision NOT NULL,
	"north" double precision NOT NULL,
	"west" double precision NOT NULL,
	"east" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"sender_id" uuid NOT NULL,
	"text" text NOT NULL,
	"client_id" uuid NOT NULL,
	"sent_at" timestamptz NOT NULL
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"captain_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"status" text NOT NULL,
	"price" integer NOT NULL,
	"eta_min" integer NOT NULL,
	"cancel_fee" integer NOT NULL,
	"commission_pct" integer NOT NULL,
	"created_at" timestamptz NOT NULL
);
--> statement-breakpoint
CREATE TABLE "taxi_orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"passenger_id" uuid NOT NULL,
	"pickup" jsonb NOT NULL,
	"dropoff" jsonb NOT NULL,
	"pax" integer NOT NULL,
	"time_zone" text NOT NULL,
	"status" text NOT NULL,
	"accepted_offer_id" uuid,
	"captain_id" uuid,
	"price" integer,
	"eta_min" integer,
	"cancel_fee" integer DEFAULT 0 NOT NULL,
	"commission_pct" integer DEFAULT 0 NOT NULL,
	"fee" integer DEFAULT 0 NOT NULL,
	"cancel_cause" text,
	"settlement" text,
	"payment_id" uuid,
	"dispute_status" text,
	"dispute_reason" text,
	"dispute_answer" text,
	"disputed_at" timestamptz,
	"rating" integer,
	"passenger_messages" integer DEFAULT 0 NOT NULL,
	"captain_messages" integer DEFAULT 0 NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamptz NOT NULL,
	"expires_at" timestamptz NOT NULL,
	"accepted_at" timestamptz,
	"arrived_at" timestamptz,
	"started_at" timestamptz,
	"ended_at" timestamptz,
	CONSTRAINT "fee_was_shown" CHECK (fee in (0, cancel_fee))
);
--> statement-breakpoint
CREATE TABLE "departures" (
	"trip_id" uuid NOT NULL,
	"from_stop" integer NOT NULL,
	"pier_id" uuid NOT NULL,
	"date" date NOT NULL,
	"leaves_at" timestamptz NOT NULL,
	"depart_at" text NOT NULL,
	"delay_min" integer NOT NULL,
	"supplement" integer NOT NULL,
	"legs" jsonb NOT NULL,
	CONSTRAINT "departures_trip_id_from_stop_pk" PRIMARY KEY("trip_id","from_stop")
);
--> statement-breakpoint
CREATE TABLE "place_claims" (
	"trip_id" uuid NOT NULL,
	"place_id" text,
	"from_stop" integer NOT NULL,
	"to_stop" integer NOT NULL,
	"state" text NOT NULL,
	"held_until" timestamptz,
	"booking_id" uuid,
	"ticket_id" uuid,
	"traveller_key" text,
	CONSTRAINT "claim_has_a_leg" CHECK (from_stop < to_stop),
	CONSTRAINT "only_holds_lapse" CHECK ((state = 'held') = (held_until is not null))
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"status" text DEFAULT 'scheduled' NOT NULL,
	"carrier_id" uuid,
	"vessel_id" uuid,
	"line_id" uuid,
	"source_key" text,
	"captain_id" uuid,
	"vessel_name" text NOT NULL,
	"capacity" integer NOT NULL,
	"layout_id" text NOT NULL,
	"stops" json NOT NULL,
	"fares" json NOT NULL,
	"return_rule" json NOT NULL,
	"notice" text,
	"depart_at" timestamptz NOT NULL,
	"arrive_at" timestamptz NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "crew" (
	"vessel_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "crew_vessel_id_user_id_pk" PRIMARY KEY("vessel_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "layouts" (
	"id" text PRIMARY KEY NOT NULL,
	"layout" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "vessels" (
	"id" uuid PRIMARY KEY NOT NULL,
	"carrier_id" uuid NOT NULL,
	"name" text NOT NULL,
	"reg_number" text DEFAULT '' NOT NULL,
	"capacity" integer NOT NULL,
	"layout_id" text NOT NULL,
	"is_from_feed" boolean DEFAULT false NOT NULL,
	"created_at" timestamptz NOT NULL
);
--> statement-breakpoint
CREATE TABLE "answers" (
	"user_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"fingerprint" text NOT NULL,
	"outcome" json NOT NULL,
	"created_at" timestamptz NOT NULL,
	CONSTRAINT "answers_user_id_client_id_pk" PRIMARY KEY("user_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"lane" text NOT NULL,
	"payload" jsonb NOT NULL,
	"run_at" timestamptz,
	"attempts" integer DEFAULT 0 NOT NULL,
	"last_error" text,
	"created_at" timestamptz NOT NULL
);
--> statement-breakpoint
CREATE TABLE "keys" (
	"id" text PRIMARY KEY NOT NULL,
	"purpose" text NOT NULL,
	"wrapped" text NOT NULL,
	"used_from" timestamptz NOT NULL
);
--> statement-breakpoint
CREATE TABLE "quotas" (
	"name" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"resets_at" timestamptz NOT NULL
);
--> statement-breakpoint
CREATE TABLE "server_facts" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "local_mail" (
	"id" text PRIMARY KEY NOT NULL,
	"position" bigserial NOT NULL,
	"to" text NOT NULL,
	"subject" text NOT NULL,
	"text" text NOT NULL,
	"html" text NOT NULL,
	"attachments" json NOT NULL,
	"sent_at" timestamptz NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bank_payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"method" text NOT NULL,
	"amount" integer NOT NULL,
	"description" text NOT NULL,
	"return_url" text NOT NULL,
	"status" text NOT NULL,
	"succeeds_at" timestamptz,
	"created_at" timestamptz NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bank_refunds" (
	"id" uuid PRIMARY KEY NOT NULL,
	"payment_id" uuid NOT NULL,
	"amount" integer NOT NULL,
	"created_at" timestamptz NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_scanned_by_users_id_fk" FOREIGN KEY ("scanned_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "boat_positions" ADD CONSTRAINT "boat_positions_captain_id_captains_id_fk" FOREIGN KEY ("captain_id") REFERENCES "public"."captains"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "captains" ADD CONSTRAINT "captains_id_users_id_fk" FOREIGN KEY ("id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "captains" ADD CONSTRAINT "captains_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff" ADD CONSTRAINT "staff_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff" ADD CONSTRAINT "staff_carrier_id_carriers_id_fk" FOREIGN KEY ("carrier_id") REFERENCES "public"."carriers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "earnings" ADD CONSTRAINT "earnings_captain_id_captains_id_fk" FOREIGN KEY ("captain_id") REFERENCES "public"."captains"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "captain_payouts" ADD CONSTRAINT "captain_payouts_captain_id_captains_id_fk" FOREIGN KEY ("captain_id") REFERENCES "public"."captains"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "captain_payouts" ADD CONSTRAINT "captain_payouts_recorded_by_users_id_fk" FOREIGN KEY ("recorded_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lines" ADD CONSTRAINT "lines_carrier_id_carriers_id_fk" FOREIGN KEY ("carrier_id") REFERENCES "public"."carriers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lines" ADD CONSTRAINT "lines_vessel_id_vessels_id_fk" FOREIGN KEY ("vessel_id") REFERENCES "public"."vessels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_links" ADD CONSTRAINT "share_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news" ADD CONSTRAINT "news_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "carrier_payouts" ADD CONSTRAINT "carrier_payouts_carrier_id_carriers_id_fk" FOREIGN KEY ("carrier_id") REFERENCES "public"."carriers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "carrier_payouts" ADD CONSTRAINT "carrier_payouts_recorded_by_users_id_fk" FOREIGN KEY ("recorded_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "keeps" ADD CONSTRAINT "keeps_line_keep_id_line_keeps_id_fk" FOREIGN KEY ("line_keep_id") REFERENCES "public"."line_keeps"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "keeps" ADD CONSTRAINT "keeps_carrier_id_carriers_id_fk" FOREIGN KEY ("carrier_id") REFERENCES "public"."carriers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "keeps" ADD CONSTRAINT "keeps_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "line_keeps" ADD CONSTRAINT "line_keeps_line_id_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."lines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "line_keeps" ADD CONSTRAINT "line_keeps_carrier_id_carriers_id_fk" FOREIGN KEY ("carrier_id") REFERENCES "public"."carriers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "line_keeps" ADD CONSTRAINT "line_keeps_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_carrier_id_carriers_id_fk" FOREIGN KEY ("carrier_id") REFERENCES "public"."carriers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shared_rides" ADD CONSTRAINT "shared_rides_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_order_id_taxi_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."taxi_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_order_id_taxi_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."taxi_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_captain_id_captains_id_fk" FOREIGN KEY ("captain_id") REFERENCES "public"."captains"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "taxi_orders" ADD CONSTRAINT "taxi_orders_passenger_id_users_id_fk" FOREIGN KEY ("passenger_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "taxi_orders" ADD CONSTRAINT "taxi_orders_captain_id_captains_id_fk" FOREIGN KEY ("captain_id") REFERENCES "public"."captains"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "departures" ADD CONSTRAINT "departures_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "departures" ADD CONSTRAINT "departures_pier_id_piers_id_fk" FOREIGN KEY ("pier_id") REFERENCES "public"."piers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "place_claims" ADD CONSTRAINT "place_claims_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_carrier_id_carriers_id_fk" FOREIGN KEY ("carrier_id") REFERENCES "public"."carriers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_vessel_id_vessels_id_fk" FOREIGN KEY ("vessel_id") REFERENCES "public"."vessels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_captain_id_users_id_fk" FOREIGN KEY ("captain_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_layout_id_layouts_id_fk" FOREIGN KEY ("layout_id") REFERENCES "public"."layouts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crew" ADD CONSTRAINT "crew_vessel_id_vessels_id_fk" FOREIGN KEY ("vessel_id") REFERENCES "public"."vessels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crew" ADD CONSTRAINT "crew_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vessels" ADD CONSTRAINT "vessels_carrier_id_carriers_id_fk" FOREIGN KEY ("carrier_id") REFERENCES "public"."carriers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vessels" ADD CONSTRAINT "vessels_layout_id_layouts_id_fk" FOREIGN KEY ("layout_id") REFERENCES "public"."layouts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_refunds" ADD CONSTRAINT "bank_refunds_payment_id_bank_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."bank_payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "attention_items_kind_subject_id_index" ON "attention_items" USING btree ("kind","subject_id") WHERE settled_at is null;--> statement-breakpoint
CREATE INDEX "attention_items_carrier_id_created_at_index" ON "attention_items" USING btree ("carrier_id","created_at");--> statement-breakpoint
CREATE INDEX "audit_log_carrier_id_id_index" ON "audit_log" USING btree ("carrier_id","id");--> statement-breakpoint
CREATE INDEX "scans_trip_id_ticket_id_index" ON "scans" USING btree ("trip_id","ticket_id");--> statement-breakpoint
CREATE INDEX "bookings_user_id_id_index" ON "bookings" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "bookings_trip_id_index" ON "bookings" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "live_holds_of_user" ON "bookings" USING btree ("user_id") WHERE status = 'held';--> statement-breakpoint
CREATE INDEX "live_holds_by_deadline" ON "bookings" USING btree ("held_until") WHERE status = 'held';--> statement-breakpoint
CREATE INDEX "tickets_booking_id_index" ON "tickets" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "tickets_phone_index" ON "tickets" USING btree ("phone") WHERE phone is not null;--> statement-breakpoint
CREATE INDEX "tickets_by_name" ON "tickets" USING gin (array_to_tsvector(array_remove(regexp_split_to_array(translate(lower(full_name::text), 'АБВГДЕЖЗИЙКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯЁё', 'абвгдежзийклмнопрстуфхцчшщъыьэюяее'), '[\s.,()"''’\u00a0\u2010-\u2015-]+'), '')));--> statement-breakpoint
CREATE INDEX "staff_carrier_id_index" ON "staff" USING btree ("carrier_id");--> statement-breakpoint
CREATE INDEX "documents_user_id_index" ON "documents" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "earnings_captain_id_ended_at_id_index" ON "earnings" USING btree ("captain_id","ended_at","id");--> statement-breakpoint
CREATE INDEX "captain_payouts_captain_id_at_index" ON "captain_payouts" USING btree ("captain_id","at");--> statement-breakpoint
CREATE INDEX "lines_carrier_id_index" ON "lines" USING btree ("carrier_id");--> statement-breakpoint
CREATE INDEX "share_links_user_id_index" ON "share_links" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "news_published_at_index" ON "news" USING btree ("published_at");--> statement-breakpoint
CREATE INDEX "notifications_user_id_index" ON "notifications" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "notifications_created_at_index" ON "notifications" USING btree ("created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_payment_id_index" ON "ledger" USING btree ("payment_id") WHERE refund_id is null;--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_refund_id_index" ON "ledger" USING btree ("refund_id") WHERE refund_id is not null;--> statement-breakpoint
CREATE INDEX "ledger_carrier_id_at_index" ON "ledger" USING btree ("carrier_id","at");--> statement-breakpoint
CREATE INDEX "ledger_captain_id_at_index" ON "ledger" USING btree ("captain_id","at") WHERE captain_id is not null;--> statement-breakpoint
CREATE INDEX "ledger_taken_by_at_index" ON "ledger" USING btree ("taken_by","at") WHERE taken_by is not null;--> statement-breakpoint
CREATE INDEX "ledger_subject_id_index" ON "ledger" USING btree ("subject_id") WHERE taken_by is not null;--> statement-breakpoint
CREATE INDEX "ledger_shift_id_index" ON "ledger" USING btree ("shift_id") WHERE shift_id is not null;--> statement-breakpoint
CREATE INDEX "payments_subject_id_index" ON "payments" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "refunds_subject_id_index" ON "refunds" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "refunds_provider_id_index" ON "refunds" USING btree ("provider_id");--> statement-breakpoint
CREATE INDEX "owed_refunds" ON "refunds" USING btree ("subject_id") WHERE status = 'owed';--> statement-breakpoint
CREATE INDEX "carrier_payouts_carrier_id_id_index" ON "carrier_payouts" USING btree ("carrier_id","id");--> statement-breakpoint
CREATE INDEX "photos_owner_id_index" ON "photos" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "photos_created_at_index" ON "photos" USING btree ("created_at") WHERE not is_used;--> statement-breakpoint
CREATE INDEX "keeps_trip_id_index" ON "keeps" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "keeps_user_id_state_index" ON "keeps" USING btree ("user_id","state");--> statement-breakpoint
CREATE UNIQUE INDEX "keeps_line_keep_id_trip_id_index" ON "keeps" USING btree ("line_keep_id","trip_id");--> statement-breakpoint
CREATE UNIQUE INDEX "shifts_user_id_carrier_id_kind_index" ON "shifts" USING btree ("user_id","carrier_id","kind") WHERE closed_at is null;--> statement-breakpoint
CREATE INDEX "shifts_carrier_id_id_index" ON "shifts" USING btree ("carrier_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "chat_messages_order_id_number_index" ON "chat_messages" USING btree ("order_id","number");--> statement-breakpoint
CREATE UNIQUE INDEX "offers_order_id_number_index" ON "offers" USING btree ("order_id","number");--> statement-breakpoint
CREATE UNIQUE INDEX "one_live_offer_each" ON "offers" USING btree ("captain_id","order_id") WHERE status = 'sent';--> statement-breakpoint
CREATE UNIQUE INDEX "one_order_per_passenger" ON "taxi_orders" USING btree ("passenger_id") WHERE status in ('searching', 'accepted', 'arriving', 'on_board');--> statement-breakpoint
CREATE UNIQUE INDEX "one_ride_per_captain" ON "taxi_orders" USING btree ("captain_id") WHERE status in ('accepted', 'arriving', 'on_board');--> statement-breakpoint
CREATE UNIQUE INDEX "one_open_dispute_each" ON "taxi_orders" USING btree ("passenger_id") WHERE dispute_status = 'open';--> statement-breakpoint
CREATE INDEX "unsettled_orders" ON "taxi_orders" USING btree ("passenger_id") WHERE settlement is null and (status = 'finished' or fee > 0);--> statement-breakpoint
CREATE INDEX "open_orders" ON "taxi_orders" USING btree ("expires_at") WHERE status = 'searching';--> statement-breakpoint
CREATE INDEX "taxi_orders_passenger_id_created_at_id_index" ON "taxi_orders" USING btree ("passenger_id","created_at","id");--> statement-breakpoint
CREATE INDEX "taxi_orders_captain_id_created_at_id_index" ON "taxi_orders" USING btree ("captain_id","created_at","id");--> statement-breakpoint
CREATE INDEX "departures_pier_id_date_index" ON "departures" USING btree ("pier_id","date");--> statement-breakpoint
CREATE INDEX "place_claims_trip_id_booking_id_index" ON "place_claims" USING btree ("trip_id","booking_id");--> statement-breakpoint
CREATE INDEX "trips_carrier_id_depart_at_index" ON "trips" USING btree ("carrier_id","depart_at");--> statement-breakpoint
CREATE INDEX "trips_vessel_id_depart_at_index" ON "trips" USING btree ("vessel_id","depart_at");--> statement-breakpoint
CREATE INDEX "trips_line_id_depart_at_index" ON "trips" USING btree ("line_id","depart_at") WHERE line_id is not null;--> statement-breakpoint
CREATE INDEX "trips_captain_id_depart_at_index" ON "trips" USING btree ("captain_id","depart_at") WHERE captain_id is not null;--> statement-breakpoint
CREATE INDEX "trips_depart_at_index" ON "trips" USING btree ("depart_at") WHERE kind = 'shared' and status in ('scheduled', 'boarding');--> statement-breakpoint
CREATE UNIQUE INDEX "one_shared_ride_under_way" ON "trips" USING btree ("captain_id") WHERE kind = 'shared' and status = 'departed';--> statement-breakpoint
CREATE UNIQUE INDEX "trips_carrier_id_source_key_index" ON "trips" USING btree ("carrier_id","source_key");--> statement-breakpoint
CREATE INDEX "crew_user_id_index" ON "crew" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "vessels_carrier_id_index" ON "vessels" USING btree ("carrier_id");--> statement-breakpoint
CREATE INDEX "answers_created_at_index" ON "answers" USING brin ("created_at");--> statement-breakpoint
CREATE INDEX "jobs_lane_run_at_index" ON "jobs" USING btree ("lane","run_at");--> statement-breakpoint
CREATE INDEX "bank_refunds_payment_id_index" ON "bank_refunds" USING btree ("payment_id");