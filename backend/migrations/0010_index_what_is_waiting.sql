DROP INDEX "bookings_pending";--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "is_all_marked" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "bookings_owed_by_session" ON "bookings" USING btree ("session_id","client_id","owed") WHERE owed > 0;--> statement-breakpoint
CREATE INDEX "deliveries_by_bot" ON "deliveries" USING btree ("bot_id") WHERE bot_id is not null;--> statement-breakpoint
CREATE INDEX "sessions_to_mark" ON "sessions" USING btree ("studio_id","date") WHERE status = 'scheduled' and not is_all_marked;--> statement-breakpoint
CREATE INDEX "bookings_pending" ON "bookings" USING btree ("studio_id","session_id") WHERE status = 'pending';