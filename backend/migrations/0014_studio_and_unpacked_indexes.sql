DROP INDEX "deliveries_counted";--> statement-breakpoint
DROP INDEX "bookings_by_session";--> statement-breakpoint
DROP INDEX "bookings_by_client";--> statement-breakpoint
DROP INDEX "bookings_unmarked";--> statement-breakpoint
DROP INDEX "passes_by_client";--> statement-breakpoint
DROP INDEX "passes_by_expiry";--> statement-breakpoint
DROP INDEX "sessions_by_service";--> statement-breakpoint
CREATE INDEX "waitlist_entries_by_studio" ON "waitlist_entries" USING btree ("studio_id","client_id");--> statement-breakpoint
CREATE INDEX "opening_balances_by_studio" ON "opening_balances" USING btree ("studio_id","client_id");--> statement-breakpoint
CREATE INDEX "payment_shares_by_studio" ON "payment_shares" USING btree ("studio_id","payment_id");--> statement-breakpoint
CREATE INDEX "deliveries_by_studio" ON "deliveries" USING btree ("studio_id","counts_on") WITH (deduplicate_items=off);--> statement-breakpoint
CREATE INDEX "pass_ledger_by_studio" ON "pass_ledger" USING btree ("studio_id","pass_id");--> statement-breakpoint
CREATE INDEX "orders_by_studio" ON "orders" USING btree ("studio_id","client_id");--> statement-breakpoint
CREATE INDEX "pass_freezes_by_studio" ON "pass_freezes" USING btree ("studio_id","pass_id");--> statement-breakpoint
CREATE INDEX "known_earnings_by_studio" ON "known_earnings" USING btree ("studio_id","staff_id");--> statement-breakpoint
CREATE INDEX "pay_entries_by_studio" ON "pay_entries" USING btree ("studio_id","staff_id");--> statement-breakpoint
CREATE INDEX "pay_rates_by_studio" ON "pay_rates" USING btree ("studio_id","staff_id");--> statement-breakpoint
CREATE INDEX "payouts_by_studio" ON "payouts" USING btree ("studio_id","staff_id");--> statement-breakpoint
CREATE INDEX "sign_ins_studio" ON "sign_ins" USING btree ("studio_id") WHERE studio_id is not null;--> statement-breakpoint
CREATE INDEX "staff_user" ON "staff" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "bookings_by_session" ON "bookings" USING btree ("session_id") WITH (deduplicate_items=off);--> statement-breakpoint
CREATE INDEX "bookings_by_client" ON "bookings" USING btree ("client_id","studio_id") WITH (deduplicate_items=off);--> statement-breakpoint
CREATE INDEX "bookings_unmarked" ON "bookings" USING btree ("client_id") WITH (deduplicate_items=off) WHERE status in ('pending', 'confirmed');--> statement-breakpoint
CREATE INDEX "passes_by_client" ON "passes" USING btree ("client_id") WITH (deduplicate_items=off);--> statement-breakpoint
CREATE INDEX "passes_by_expiry" ON "passes" USING btree ("studio_id","expires_at","type_id") WITH (deduplicate_items=off);--> statement-breakpoint
CREATE INDEX "sessions_by_service" ON "sessions" USING btree ("service_id") WITH (deduplicate_items=off);