CREATE TABLE "card_debts" (
	"client_id" uuid PRIMARY KEY NOT NULL,
	"studio_id" uuid NOT NULL,
	"amount" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "closure_lines" (
	"id" uuid PRIMARY KEY DEFAULT time_ordered_uuid() NOT NULL,
	"seq" bigint NOT NULL,
	"studio_id" uuid NOT NULL,
	"days" integer NOT NULL,
	"note" text NOT NULL,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "calls" DROP CONSTRAINT "calls_studio_id_studios_id_fk";
--> statement-breakpoint
DROP INDEX "notices_by_studio";--> statement-breakpoint
DROP INDEX "passes_by_type";--> statement-breakpoint
DROP INDEX "bookings_by_client";--> statement-breakpoint
DROP INDEX "bookings_owed";--> statement-breakpoint
DROP INDEX "opening_balances_owed";--> statement-breakpoint
DROP INDEX "payments_by_client";--> statement-breakpoint
DROP INDEX "passes_by_expiry";--> statement-breakpoint
DROP INDEX "passes_owed";--> statement-breakpoint
ALTER TABLE "users" ALTER COLUMN "id" SET DEFAULT time_ordered_uuid();--> statement-breakpoint
ALTER TABLE "time_off" ALTER COLUMN "id" SET DEFAULT time_ordered_uuid();--> statement-breakpoint
ALTER TABLE "bookings" DROP CONSTRAINT "bookings_pkey", REPLICA IDENTITY USING INDEX "bookings_in_studio";--> statement-breakpoint
ALTER TABLE "bookings" ALTER COLUMN "id" SET DEFAULT time_ordered_uuid();--> statement-breakpoint
ALTER TABLE "waitlist_entries" ALTER COLUMN "id" SET DEFAULT time_ordered_uuid();--> statement-breakpoint
ALTER TABLE "bots" ALTER COLUMN "id" SET DEFAULT time_ordered_uuid();--> statement-breakpoint
ALTER TABLE "clients" ALTER COLUMN "id" SET DEFAULT time_ordered_uuid();--> statement-breakpoint
ALTER TABLE "imports" ALTER COLUMN "id" SET DEFAULT time_ordered_uuid();--> statement-breakpoint
ALTER TABLE "conversations" ALTER COLUMN "id" SET DEFAULT time_ordered_uuid();--> statement-breakpoint
ALTER TABLE "messages" ALTER COLUMN "id" SET DEFAULT time_ordered_uuid();--> statement-breakpoint
ALTER TABLE "opening_balances" ALTER COLUMN "id" SET DEFAULT time_ordered_uuid();--> statement-breakpoint
ALTER TABLE "payments" ALTER COLUMN "id" SET DEFAULT time_ordered_uuid();--> statement-breakpoint
ALTER TABLE "notices" ALTER COLUMN "id" SET DEFAULT time_ordered_uuid();--> statement-breakpoint
ALTER TABLE "orders" ALTER COLUMN "id" SET DEFAULT time_ordered_uuid();--> statement-breakpoint
ALTER TABLE "pass_freezes" ALTER COLUMN "id" SET DEFAULT time_ordered_uuid();--> statement-breakpoint
ALTER TABLE "pass_types" ALTER COLUMN "id" SET DEFAULT time_ordered_uuid();--> statement-breakpoint
ALTER TABLE "passes" DROP CONSTRAINT "passes_pkey", REPLICA IDENTITY USING INDEX "passes_in_studio";--> statement-breakpoint
ALTER TABLE "passes" ALTER COLUMN "id" SET DEFAULT time_ordered_uuid();--> statement-breakpoint
ALTER TABLE "pay_entries" ALTER COLUMN "id" SET DEFAULT time_ordered_uuid();--> statement-breakpoint
ALTER TABLE "pay_rates" ALTER COLUMN "id" SET DEFAULT time_ordered_uuid();--> statement-breakpoint
ALTER TABLE "payouts" ALTER COLUMN "id" SET DEFAULT time_ordered_uuid();--> statement-breakpoint
ALTER TABLE "photos" ALTER COLUMN "id" SET DEFAULT time_ordered_uuid();--> statement-breakpoint
ALTER TABLE "change_requests" ALTER COLUMN "id" SET DEFAULT time_ordered_uuid();--> statement-breakpoint
ALTER TABLE "reviews" ALTER COLUMN "id" SET DEFAULT time_ordered_uuid();--> statement-breakpoint
ALTER TABLE "closures" ALTER COLUMN "id" SET DEFAULT time_ordered_uuid();--> statement-breakpoint
ALTER TABLE "series" ALTER COLUMN "id" SET DEFAULT time_ordered_uuid();--> statement-breakpoint
ALTER TABLE "sessions" ALTER COLUMN "id" SET DEFAULT time_ordered_uuid();--> statement-breakpoint
ALTER TABLE "sign_ins" ALTER COLUMN "id" SET DEFAULT time_ordered_uuid();--> statement-breakpoint
ALTER TABLE "services" ALTER COLUMN "id" SET DEFAULT time_ordered_uuid();--> statement-breakpoint
ALTER TABLE "staff" ALTER COLUMN "id" SET DEFAULT time_ordered_uuid();--> statement-breakpoint
ALTER TABLE "studios" ALTER COLUMN "id" SET DEFAULT time_ordered_uuid();--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "owed" integer GENERATED ALWAYS AS (case when status = 'attended' and pass_id is null then greatest(price - paid - waived, 0) else 0 end) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "change_log" ADD COLUMN "client_ids" uuid[];--> statement-breakpoint
ALTER TABLE "opening_balances" ADD COLUMN "owed" integer GENERATED ALWAYS AS (case when true then greatest(price - paid - waived, 0) else 0 end) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "passes" ADD COLUMN "closure_line_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "passes" ADD COLUMN "owed" integer GENERATED ALWAYS AS (case when not refunded then greatest(price - paid - waived, 0) else 0 end) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "card_debts" ADD CONSTRAINT "card_debts_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "closure_lines" ADD CONSTRAINT "closure_lines_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "card_debts_largest" ON "card_debts" USING btree ("studio_id","amount" DESC NULLS FIRST,"client_id");--> statement-breakpoint
CREATE INDEX "closure_lines_by_studio" ON "closure_lines" USING btree ("studio_id");--> statement-breakpoint
CREATE INDEX "bookings_visits" ON "bookings" USING btree ("client_id","seq","session_id") WHERE status = 'attended';--> statement-breakpoint
CREATE INDEX "change_log_shared" ON "change_log" USING btree ("studio_id","seq") WHERE client_ids is not null;--> statement-breakpoint
CREATE INDEX "clients_archived" ON "clients" USING btree ("studio_id","search_key","id") WHERE archived;--> statement-breakpoint
CREATE INDEX "notices_by_subject" ON "notices" USING btree ("studio_id",(subject ->> 'id'));--> statement-breakpoint
CREATE INDEX "passes_limited" ON "passes" USING btree ("studio_id") WHERE service_ids <> '{}';--> statement-breakpoint
CREATE INDEX "sessions_by_service" ON "sessions" USING btree ("service_id");--> statement-breakpoint
CREATE INDEX "bookings_by_client" ON "bookings" USING btree ("client_id","studio_id");--> statement-breakpoint
CREATE INDEX "bookings_owed" ON "bookings" USING btree ("studio_id","client_id","owed","session_id") WHERE owed > 0;--> statement-breakpoint
CREATE INDEX "opening_balances_owed" ON "opening_balances" USING btree ("studio_id","client_id") WHERE owed > 0;--> statement-breakpoint
CREATE INDEX "payments_by_client" ON "payments" USING btree ("client_id","date","seq","studio_id");--> statement-breakpoint
CREATE INDEX "passes_by_expiry" ON "passes" USING btree ("studio_id","expires_at","type_id");--> statement-breakpoint
CREATE INDEX "passes_owed" ON "passes" USING btree ("studio_id","client_id") WHERE owed > 0;--> statement-breakpoint
-- Compressing a long answer takes longer than storing it for its one day.
ALTER TABLE "idempotency_keys" ALTER COLUMN "answer" SET STORAGE EXTERNAL;
