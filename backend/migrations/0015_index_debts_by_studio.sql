DROP INDEX "card_debts_largest";--> statement-breakpoint
CREATE INDEX "card_debts_by_studio" ON "card_debts" USING btree ("studio_id");--> statement-breakpoint
CREATE INDEX "card_debts_largest" ON "card_debts" USING btree ("studio_id",(-amount),"client_id");