ALTER TABLE "earnings" ADD COLUMN "part_of" uuid;--> statement-breakpoint
ALTER TABLE "shared_rides" ADD COLUMN "after_cancel" text;--> statement-breakpoint
ALTER TABLE "taxi_orders" ADD COLUMN "shared_ride_id" uuid;