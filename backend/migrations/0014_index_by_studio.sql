DROP INDEX "deliveries_counted";--> statement-breakpoint
CREATE INDEX "waitlist_entries_by_studio" ON "waitlist_entries" USING btree ("studio_id");--> statement-breakpoint
CREATE INDEX "opening_balances_by_studio" ON "opening_balances" USING btree ("studio_id");--> statement-breakpoint
CREATE INDEX "payment_shares_by_studio" ON "payment_shares" USING btree ("studio_id");--> statement-breakpoint
CREATE INDEX "deliveries_by_studio" ON "deliveries" USING btree ("studio_id","counts_on");--> statement-breakpoint
CREATE INDEX "pass_ledger_by_studio" ON "pass_ledger" USING btree ("studio_id");--> statement-breakpoint
CREATE INDEX "orders_by_studio" ON "orders" USING btree ("studio_id");--> statement-breakpoint
CREATE INDEX "pass_freezes_by_studio" ON "pass_freezes" USING btree ("studio_id");--> statement-breakpoint
CREATE INDEX "known_earnings_by_studio" ON "known_earnings" USING btree ("studio_id");--> statement-breakpoint
CREATE INDEX "pay_entries_by_studio" ON "pay_entries" USING btree ("studio_id");--> statement-breakpoint
CREATE INDEX "pay_rates_by_studio" ON "pay_rates" USING btree ("studio_id");--> statement-breakpoint
CREATE INDEX "payouts_by_studio" ON "payouts" USING btree ("studio_id");--> statement-breakpoint
CREATE INDEX "sign_ins_studio" ON "sign_ins" USING btree ("studio_id") WHERE studio_id is not null;--> statement-breakpoint
CREATE INDEX "staff_user" ON "staff" USING btree ("user_id");