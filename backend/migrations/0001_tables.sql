CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"phone" text,
	"lock_enabled" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "time_off" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"studio_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"from" date NOT NULL,
	"to" date NOT NULL,
	"from_time" text,
	"to_time" text,
	"note" text DEFAULT '' NOT NULL,
	CONSTRAINT "time_off_order" CHECK ("from" <= "to")
);
--> statement-breakpoint
CREATE TABLE "working_hours" (
	"staff_id" uuid PRIMARY KEY NOT NULL,
	"studio_id" uuid NOT NULL,
	"week" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "bookings_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"studio_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"status" text NOT NULL,
	"price" integer NOT NULL,
	"paid" integer DEFAULT 0 NOT NULL,
	"waived" integer DEFAULT 0 NOT NULL,
	"pass_id" uuid,
	"pass_share" numeric,
	"cannot_come_at" timestamp with time zone,
	"cancelled_at" timestamp with time zone,
	"moved_to_id" uuid,
	"visit_kept" boolean DEFAULT false NOT NULL,
	CONSTRAINT "bookings_in_studio" UNIQUE("id","studio_id"),
	CONSTRAINT "bookings_price" CHECK (price >= 0),
	CONSTRAINT "bookings_paid" CHECK (paid >= 0 and waived >= 0)
);
--> statement-breakpoint
CREATE TABLE "waitlist_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "waitlist_entries_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"studio_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"notice_hours" integer NOT NULL,
	CONSTRAINT "waitlist_once" UNIQUE("session_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "bot_handshakes" (
	"nonce_hash" text PRIMARY KEY NOT NULL,
	"bot_id" uuid NOT NULL,
	"secret_hash" text,
	"user_id" uuid,
	"chat_id" text,
	"is_chat_proved" boolean DEFAULT false NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "bot_handshakes_secret" UNIQUE("secret_hash"),
	CONSTRAINT "bot_handshakes_purpose" CHECK ((secret_hash is null) <> (user_id is null))
);
--> statement-breakpoint
CREATE TABLE "bot_links" (
	"bot_id" uuid NOT NULL,
	"chat_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"is_blocked" boolean DEFAULT false NOT NULL,
	CONSTRAINT "bot_links_bot_id_chat_id_pk" PRIMARY KEY("bot_id","chat_id"),
	CONSTRAINT "bot_links_one_chat" UNIQUE("user_id","bot_id")
);
--> statement-breakpoint
CREATE TABLE "bot_updates" (
	"bot_id" uuid NOT NULL,
	"update_id" text NOT NULL,
	"at" timestamp with time zone NOT NULL,
	CONSTRAINT "bot_updates_bot_id_update_id_pk" PRIMARY KEY("bot_id","update_id")
);
--> statement-breakpoint
CREATE TABLE "bots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"studio_id" uuid NOT NULL,
	"platform" text NOT NULL,
	"external_id" text NOT NULL,
	"username" text NOT NULL,
	"sealed_token" text NOT NULL,
	"hook" text NOT NULL,
	"problem" text,
	"paused_until" timestamp with time zone,
	"checked_at" timestamp with time zone NOT NULL,
	CONSTRAINT "bots_hook_unique" UNIQUE("hook"),
	CONSTRAINT "bots_one_per_platform" UNIQUE("studio_id","platform"),
	CONSTRAINT "bots_one_studio" UNIQUE("platform","external_id")
);
--> statement-breakpoint
CREATE TABLE "change_log" (
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "change_log_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"studio_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"by" text NOT NULL,
	"staff_id" uuid,
	"about" text NOT NULL,
	"about_id" uuid NOT NULL,
	"client_id" uuid,
	"summary" text NOT NULL,
	CONSTRAINT "change_log_studio_id_seq_pk" PRIMARY KEY("studio_id","seq")
);
--> statement-breakpoint
CREATE TABLE "card_invitations" (
	"secret_hash" text PRIMARY KEY NOT NULL,
	"studio_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "clients" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "clients_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"studio_id" uuid NOT NULL,
	"name" text NOT NULL,
	"search_key" text COLLATE "C" NOT NULL,
	"phone" text,
	"email" text,
	"note" text DEFAULT '' NOT NULL,
	"user_id" uuid,
	"relation" text,
	"claimable" boolean DEFAULT true NOT NULL,
	"made_by_staff" boolean NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "clients_in_studio" UNIQUE("id","studio_id")
);
--> statement-breakpoint
CREATE TABLE "imported_items" (
	"item_id" uuid PRIMARY KEY NOT NULL,
	"studio_id" uuid NOT NULL,
	"import_id" uuid NOT NULL,
	"fingerprint" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "imports_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"studio_id" uuid NOT NULL,
	"file_name" text NOT NULL,
	"choices" json NOT NULL,
	"cells" text,
	"reading" text,
	"created_at" timestamp with time zone NOT NULL,
	"totals" json,
	CONSTRAINT "imports_in_studio" UNIQUE("id","studio_id")
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "conversations_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"studio_id" uuid NOT NULL,
	"source" text NOT NULL,
	"user_id" uuid,
	"client_id" uuid,
	"name" text,
	"email" text,
	"phone" text,
	"unread_by_studio" integer DEFAULT 0 NOT NULL,
	"unread_by_client" integer DEFAULT 0 NOT NULL,
	"last_at" timestamp with time zone NOT NULL,
	"last_sender" text DEFAULT 'client' NOT NULL,
	"last_words" text DEFAULT '' NOT NULL,
	CONSTRAINT "conversations_in_studio" UNIQUE("id","studio_id"),
	CONSTRAINT "conversations_one_chat" UNIQUE("user_id","studio_id"),
	CONSTRAINT "conversations_chat_has_account" CHECK ((source = 'chat') = (user_id is not null))
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "messages_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"studio_id" uuid NOT NULL,
	"conversation_id" uuid NOT NULL,
	"staff_id" uuid,
	"text" text NOT NULL,
	"draft_id" uuid,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "opening_balances" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"studio_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"price" integer NOT NULL,
	"paid" integer DEFAULT 0 NOT NULL,
	"waived" integer DEFAULT 0 NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "opening_balances_in_studio" UNIQUE("id","studio_id"),
	CONSTRAINT "opening_balances_amounts" CHECK (price >= 0 and paid >= 0 and waived >= 0)
);
--> statement-breakpoint
CREATE TABLE "payment_shares" (
	"seq" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "payment_shares_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"studio_id" uuid NOT NULL,
	"payment_id" uuid NOT NULL,
	"booking_id" uuid,
	"pass_id" uuid,
	"balance_id" uuid,
	"amount" integer NOT NULL,
	"waived" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "payment_shares_one_line" CHECK (num_nonnulls(booking_id, pass_id, balance_id) = 1)
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "payments_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"studio_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"amount" integer NOT NULL,
	"method" text NOT NULL,
	"purpose" text NOT NULL,
	"booking_id" uuid,
	"pass_id" uuid,
	"refund_of_id" uuid,
	"reason" text,
	"taken_by_id" uuid,
	"at" timestamp with time zone NOT NULL,
	"date" date NOT NULL,
	"voided_at" timestamp with time zone,
	"voided_by_id" uuid,
	"void_reason" text,
	CONSTRAINT "payments_in_studio" UNIQUE("id","studio_id"),
	CONSTRAINT "payments_sign" CHECK (amount <> 0 and (amount < 0) = (refund_of_id is not null)),
	CONSTRAINT "payments_void" CHECK (num_nulls(voided_at, voided_by_id, void_reason) in (0, 3))
);
--> statement-breakpoint
CREATE TABLE "takings_by_method" (
	"studio_id" uuid NOT NULL,
	"date" date NOT NULL,
	"amount" bigint NOT NULL,
	"method" text NOT NULL,
	CONSTRAINT "takings_by_method_studio_id_date_method_pk" PRIMARY KEY("studio_id","date","method")
);
--> statement-breakpoint
CREATE TABLE "takings_by_staff" (
	"studio_id" uuid NOT NULL,
	"date" date NOT NULL,
	"amount" bigint NOT NULL,
	"staff_id" uuid NOT NULL,
	CONSTRAINT "takings_by_staff_studio_id_date_staff_id_pk" PRIMARY KEY("studio_id","date","staff_id")
);
--> statement-breakpoint
CREATE TABLE "deliveries" (
	"seq" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "deliveries_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"studio_id" uuid NOT NULL,
	"channel" text NOT NULL,
	"address" text NOT NULL,
	"bot_id" uuid,
	"notice_id" uuid,
	"content" jsonb,
	"counts_on" date,
	"is_invitation" boolean DEFAULT false NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp with time zone DEFAULT now() + interval '2 days' NOT NULL,
	"outcome" text
);
--> statement-breakpoint
CREATE TABLE "muted_notices" (
	"user_id" uuid NOT NULL,
	"group" text NOT NULL,
	CONSTRAINT "muted_notices_user_id_group_pk" PRIMARY KEY("user_id","group")
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notices_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"studio_id" uuid NOT NULL,
	"user_id" uuid,
	"staff_id" uuid,
	"needs_manager" boolean DEFAULT false NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"subject" jsonb,
	"once_key" text,
	"is_read" boolean DEFAULT false NOT NULL,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"sign_in_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pass_ledger" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "pass_ledger_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"studio_id" uuid NOT NULL,
	"pass_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"visits" integer DEFAULT 0 NOT NULL,
	"days" integer DEFAULT 0 NOT NULL,
	"booking_id" uuid,
	"note" text DEFAULT '' NOT NULL,
	"at" timestamp with time zone NOT NULL,
	CONSTRAINT "pass_ledger_pass_id_seq_pk" PRIMARY KEY("pass_id","seq")
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "orders_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"studio_id" uuid NOT NULL,
	"name" text NOT NULL,
	"visits" integer,
	"price" integer NOT NULL,
	"service_ids" uuid[] DEFAULT '{}' NOT NULL,
	"valid_days" integer NOT NULL,
	"currency" text NOT NULL,
	"client_id" uuid NOT NULL,
	"type_id" uuid NOT NULL,
	"status" text NOT NULL,
	"receipt" text,
	"charge_id" text,
	"pass_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "orders_one_per_charge" UNIQUE("charge_id"),
	CONSTRAINT "orders_paid" CHECK ((status = 'paid') = (pass_id is not null and charge_id is not null))
);
--> statement-breakpoint
CREATE TABLE "pass_freezes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"studio_id" uuid NOT NULL,
	"pass_id" uuid NOT NULL,
	"from" date NOT NULL,
	"to" date NOT NULL,
	CONSTRAINT "pass_freezes_order" CHECK ("from" <= "to")
);
--> statement-breakpoint
CREATE TABLE "pass_types" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "pass_types_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"studio_id" uuid NOT NULL,
	"name" text NOT NULL,
	"visits" integer,
	"price" integer NOT NULL,
	"service_ids" uuid[] DEFAULT '{}' NOT NULL,
	"valid_days" integer NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "pass_types_in_studio" UNIQUE("id","studio_id"),
	CONSTRAINT "pass_types_terms" CHECK (price >= 0 and visits >= 1 and valid_days >= 1)
);
--> statement-breakpoint
CREATE TABLE "passes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "passes_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"studio_id" uuid NOT NULL,
	"name" text NOT NULL,
	"visits" integer,
	"price" integer NOT NULL,
	"service_ids" uuid[] DEFAULT '{}' NOT NULL,
	"client_id" uuid NOT NULL,
	"type_id" uuid,
	"visits_left" integer,
	"sold_on" date NOT NULL,
	"starts_on" date NOT NULL,
	"expires_at" date NOT NULL,
	"closed_days" date[] DEFAULT '{}' NOT NULL,
	"shared" boolean DEFAULT false NOT NULL,
	"paid" integer DEFAULT 0 NOT NULL,
	"waived" integer DEFAULT 0 NOT NULL,
	"refunded" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "passes_in_studio" UNIQUE("id","studio_id"),
	CONSTRAINT "passes_balance" CHECK (price >= 0 and visits_left >= 0 and paid >= 0 and waived >= 0),
	CONSTRAINT "passes_unlimited" CHECK ((visits is null) = (visits_left is null))
);
--> statement-breakpoint
CREATE TABLE "known_earnings" (
	"studio_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"month" text NOT NULL,
	"earned" bigint NOT NULL,
	"work" json NOT NULL,
	CONSTRAINT "known_earnings_month" PRIMARY KEY("staff_id","month")
);
--> statement-breakpoint
CREATE TABLE "pay_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "pay_entries_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"studio_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"date" date NOT NULL,
	"minutes" integer DEFAULT 0 NOT NULL,
	"amount" integer DEFAULT 0 NOT NULL,
	"reason" text DEFAULT '' NOT NULL,
	CONSTRAINT "pay_entries_range" CHECK (minutes >= 0 and amount >= 0)
);
--> statement-breakpoint
CREATE TABLE "pay_rates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"studio_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"rate_type" text NOT NULL,
	"rate" numeric(12, 2) NOT NULL,
	"from" date NOT NULL,
	CONSTRAINT "pay_rates_one_a_day" UNIQUE("staff_id","from"),
	CONSTRAINT "pay_rates_range" CHECK (rate >= 0 and (rate_type <> 'percent' or rate <= 100))
);
--> statement-breakpoint
CREATE TABLE "payouts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "payouts_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"studio_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"month" text NOT NULL,
	"amount" integer NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"undone_at" timestamp with time zone,
	CONSTRAINT "payouts_amount" CHECK (amount > 0)
);
--> statement-breakpoint
CREATE TABLE "photo_copies" (
	"photo_id" uuid NOT NULL,
	"size" text NOT NULL,
	"jpeg" "bytea" NOT NULL,
	CONSTRAINT "photo_copies_photo_id_size_pk" PRIMARY KEY("photo_id","size")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "photos_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"studio_id" uuid NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"chosen_as_cover" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"route" text NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"answer" json NOT NULL,
	"at" timestamp with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_route_key_pk" PRIMARY KEY("user_id","route","key")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "change_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "change_requests_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"studio_id" uuid NOT NULL,
	"trainer_id" uuid NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"wish" jsonb NOT NULL,
	"before" jsonb,
	"note" text DEFAULT '' NOT NULL,
	"reply" text DEFAULT '' NOT NULL,
	"problem" text,
	"created_at" timestamp with time zone NOT NULL,
	"decided_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "reviews_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"studio_id" uuid NOT NULL,
	"booking_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"first_name" text NOT NULL,
	"rating" integer NOT NULL,
	"text" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"at" timestamp with time zone NOT NULL,
	CONSTRAINT "reviews_one_per_booking" UNIQUE("booking_id"),
	CONSTRAINT "reviews_rating" CHECK (rating between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "calls" (
	"seq" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "calls_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"studio_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"news" text NOT NULL,
	"until" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "closures" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"studio_id" uuid NOT NULL,
	"from" date NOT NULL,
	"to" date NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"extend_passes" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "closures_order" CHECK ("from" <= "to")
);
--> statement-breakpoint
CREATE TABLE "series" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"studio_id" uuid NOT NULL,
	"rule" text NOT NULL,
	"weekdays" integer[] DEFAULT '{}' NOT NULL,
	"until" date NOT NULL,
	CONSTRAINT "series_in_studio" UNIQUE("id","studio_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"studio_id" uuid NOT NULL,
	"service_id" uuid NOT NULL,
	"trainer_id" uuid NOT NULL,
	"series_id" uuid,
	"date" date NOT NULL,
	"start" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"duration_min" integer NOT NULL,
	"capacity" integer NOT NULL,
	"status" text DEFAULT 'scheduled' NOT NULL,
	"is_appointment" boolean DEFAULT false NOT NULL,
	"taken_count" integer DEFAULT 0 NOT NULL,
	"unmarked_count" integer DEFAULT 0 NOT NULL,
	"attended_count" integer DEFAULT 0 NOT NULL,
	"booked_client_ids" uuid[] DEFAULT '{}' NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"moved_from" date,
	"cancelled_by_closure" boolean DEFAULT false NOT NULL,
	CONSTRAINT "sessions_in_studio" UNIQUE("id","studio_id"),
	CONSTRAINT "sessions_capacity" CHECK (capacity >= 1),
	CONSTRAINT "sessions_length" CHECK (ends_at - start = make_interval(mins => duration_min))
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"seq" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "sign_in_codes_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"subject" text NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_failures" (
	"subject" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"last_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"studio_id" uuid,
	"bot_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sign_ins_token" UNIQUE("token_hash"),
	CONSTRAINT "sign_ins_bot_has_studio" CHECK ((kind = 'bot') = (studio_id is not null))
);
--> statement-breakpoint
CREATE TABLE "services" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "services_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"studio_id" uuid NOT NULL,
	"name" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"kind" text DEFAULT 'group' NOT NULL,
	"duration_min" integer NOT NULL,
	"capacity" integer NOT NULL,
	"price" integer NOT NULL,
	"cleanup_min" integer DEFAULT 0 NOT NULL,
	"step_min" integer DEFAULT 15 NOT NULL,
	"colour" integer DEFAULT 0 NOT NULL,
	"staff_ids" uuid[] DEFAULT '{}' NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "services_in_studio" UNIQUE("id","studio_id"),
	CONSTRAINT "services_price" CHECK (price >= 0)
);
--> statement-breakpoint
CREATE TABLE "staff" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "staff_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"studio_id" uuid NOT NULL,
	"user_id" uuid,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"role" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"removed_at" timestamp with time zone,
	CONSTRAINT "staff_in_studio" UNIQUE("id","studio_id")
);
--> statement-breakpoint
CREATE TABLE "studios" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"search_key" text NOT NULL,
	"field" text NOT NULL,
	"time_zone" text NOT NULL,
	"slug" text NOT NULL,
	"currency" text NOT NULL,
	"country" text NOT NULL,
	"cancel_hours" integer DEFAULT 12 NOT NULL,
	"auto_confirm" boolean DEFAULT false NOT NULL,
	"online_payment" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "studios_slug_unique" UNIQUE("slug")
);
--> statement-breakpoint
CREATE TABLE "websites" (
	"studio_id" uuid PRIMARY KEY NOT NULL,
	"tagline" text,
	"about" text,
	"address" text,
	"hours" text,
	"phone" text,
	"email" text,
	"link" text
);
--> statement-breakpoint
ALTER TABLE "time_off" ADD CONSTRAINT "time_off_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_off" ADD CONSTRAINT "time_off_staff" FOREIGN KEY ("staff_id","studio_id") REFERENCES "public"."staff"("id","studio_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "working_hours" ADD CONSTRAINT "working_hours_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "working_hours" ADD CONSTRAINT "working_hours_staff" FOREIGN KEY ("staff_id","studio_id") REFERENCES "public"."staff"("id","studio_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_session" FOREIGN KEY ("session_id","studio_id") REFERENCES "public"."sessions"("id","studio_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_client" FOREIGN KEY ("client_id","studio_id") REFERENCES "public"."clients"("id","studio_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_pass" FOREIGN KEY ("pass_id","studio_id") REFERENCES "public"."passes"("id","studio_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_moved_to" FOREIGN KEY ("moved_to_id","studio_id") REFERENCES "public"."bookings"("id","studio_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waitlist_entries" ADD CONSTRAINT "waitlist_entries_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waitlist_entries" ADD CONSTRAINT "waitlist_session" FOREIGN KEY ("session_id","studio_id") REFERENCES "public"."sessions"("id","studio_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waitlist_entries" ADD CONSTRAINT "waitlist_client" FOREIGN KEY ("client_id","studio_id") REFERENCES "public"."clients"("id","studio_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bot_handshakes" ADD CONSTRAINT "bot_handshakes_bot_id_bots_id_fk" FOREIGN KEY ("bot_id") REFERENCES "public"."bots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bot_handshakes" ADD CONSTRAINT "bot_handshakes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bot_links" ADD CONSTRAINT "bot_links_bot_id_bots_id_fk" FOREIGN KEY ("bot_id") REFERENCES "public"."bots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bot_links" ADD CONSTRAINT "bot_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bot_updates" ADD CONSTRAINT "bot_updates_bot_id_bots_id_fk" FOREIGN KEY ("bot_id") REFERENCES "public"."bots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bots" ADD CONSTRAINT "bots_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "change_log" ADD CONSTRAINT "change_log_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_invitations" ADD CONSTRAINT "card_invitations_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_invitations" ADD CONSTRAINT "card_invitations_client" FOREIGN KEY ("client_id","studio_id") REFERENCES "public"."clients"("id","studio_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_items" ADD CONSTRAINT "imported_items_import" FOREIGN KEY ("import_id","studio_id") REFERENCES "public"."imports"("id","studio_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_client" FOREIGN KEY ("client_id","studio_id") REFERENCES "public"."clients"("id","studio_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation" FOREIGN KEY ("conversation_id","studio_id") REFERENCES "public"."conversations"("id","studio_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_staff" FOREIGN KEY ("staff_id","studio_id") REFERENCES "public"."staff"("id","studio_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "opening_balances" ADD CONSTRAINT "opening_balances_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "opening_balances" ADD CONSTRAINT "opening_balances_client" FOREIGN KEY ("client_id","studio_id") REFERENCES "public"."clients"("id","studio_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_shares" ADD CONSTRAINT "payment_shares_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_shares" ADD CONSTRAINT "payment_shares_payment" FOREIGN KEY ("payment_id","studio_id") REFERENCES "public"."payments"("id","studio_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_shares" ADD CONSTRAINT "payment_shares_booking" FOREIGN KEY ("booking_id","studio_id") REFERENCES "public"."bookings"("id","studio_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_shares" ADD CONSTRAINT "payment_shares_pass" FOREIGN KEY ("pass_id","studio_id") REFERENCES "public"."passes"("id","studio_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_shares" ADD CONSTRAINT "payment_shares_balance" FOREIGN KEY ("balance_id","studio_id") REFERENCES "public"."opening_balances"("id","studio_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_client" FOREIGN KEY ("client_id","studio_id") REFERENCES "public"."clients"("id","studio_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_booking" FOREIGN KEY ("booking_id","studio_id") REFERENCES "public"."bookings"("id","studio_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_pass" FOREIGN KEY ("pass_id","studio_id") REFERENCES "public"."passes"("id","studio_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_taken_by" FOREIGN KEY ("taken_by_id","studio_id") REFERENCES "public"."staff"("id","studio_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_voided_by" FOREIGN KEY ("voided_by_id","studio_id") REFERENCES "public"."staff"("id","studio_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_refund_of" FOREIGN KEY ("refund_of_id","studio_id") REFERENCES "public"."payments"("id","studio_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "takings_by_method" ADD CONSTRAINT "takings_by_method_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "takings_by_staff" ADD CONSTRAINT "takings_by_staff_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "takings_by_staff" ADD CONSTRAINT "takings_staff" FOREIGN KEY ("staff_id","studio_id") REFERENCES "public"."staff"("id","studio_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_bot_id_bots_id_fk" FOREIGN KEY ("bot_id") REFERENCES "public"."bots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_notice_id_notices_id_fk" FOREIGN KEY ("notice_id") REFERENCES "public"."notices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "muted_notices" ADD CONSTRAINT "muted_notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_staff" FOREIGN KEY ("staff_id","studio_id") REFERENCES "public"."staff"("id","studio_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_sign_in_id_sign_ins_id_fk" FOREIGN KEY ("sign_in_id") REFERENCES "public"."sign_ins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pass_ledger" ADD CONSTRAINT "pass_ledger_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pass_ledger" ADD CONSTRAINT "pass_ledger_pass" FOREIGN KEY ("pass_id","studio_id") REFERENCES "public"."passes"("id","studio_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pass_ledger" ADD CONSTRAINT "pass_ledger_booking" FOREIGN KEY ("booking_id","studio_id") REFERENCES "public"."bookings"("id","studio_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_client" FOREIGN KEY ("client_id","studio_id") REFERENCES "public"."clients"("id","studio_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_type" FOREIGN KEY ("type_id","studio_id") REFERENCES "public"."pass_types"("id","studio_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_pass" FOREIGN KEY ("pass_id","studio_id") REFERENCES "public"."passes"("id","studio_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pass_freezes" ADD CONSTRAINT "pass_freezes_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pass_freezes" ADD CONSTRAINT "pass_freezes_pass" FOREIGN KEY ("pass_id","studio_id") REFERENCES "public"."passes"("id","studio_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pass_types" ADD CONSTRAINT "pass_types_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passes" ADD CONSTRAINT "passes_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passes" ADD CONSTRAINT "passes_client" FOREIGN KEY ("client_id","studio_id") REFERENCES "public"."clients"("id","studio_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passes" ADD CONSTRAINT "passes_type" FOREIGN KEY ("type_id","studio_id") REFERENCES "public"."pass_types"("id","studio_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "known_earnings" ADD CONSTRAINT "known_earnings_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "known_earnings" ADD CONSTRAINT "known_earnings_staff" FOREIGN KEY ("staff_id","studio_id") REFERENCES "public"."staff"("id","studio_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_entries" ADD CONSTRAINT "pay_entries_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_entries" ADD CONSTRAINT "pay_entries_staff" FOREIGN KEY ("staff_id","studio_id") REFERENCES "public"."staff"("id","studio_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_rates" ADD CONSTRAINT "pay_rates_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_rates" ADD CONSTRAINT "pay_rates_staff" FOREIGN KEY ("staff_id","studio_id") REFERENCES "public"."staff"("id","studio_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_staff" FOREIGN KEY ("staff_id","studio_id") REFERENCES "public"."staff"("id","studio_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_copies" ADD CONSTRAINT "photo_copies_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "change_requests" ADD CONSTRAINT "change_requests_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "change_requests" ADD CONSTRAINT "change_requests_trainer" FOREIGN KEY ("trainer_id","studio_id") REFERENCES "public"."staff"("id","studio_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_booking" FOREIGN KEY ("booking_id","studio_id") REFERENCES "public"."bookings"("id","studio_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_client" FOREIGN KEY ("client_id","studio_id") REFERENCES "public"."clients"("id","studio_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "closures" ADD CONSTRAINT "closures_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "series" ADD CONSTRAINT "series_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_service" FOREIGN KEY ("service_id","studio_id") REFERENCES "public"."services"("id","studio_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_trainer" FOREIGN KEY ("trainer_id","studio_id") REFERENCES "public"."staff"("id","studio_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_series" FOREIGN KEY ("series_id","studio_id") REFERENCES "public"."series"("id","studio_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_bot_id_bots_id_fk" FOREIGN KEY ("bot_id") REFERENCES "public"."bots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "services" ADD CONSTRAINT "services_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff" ADD CONSTRAINT "staff_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff" ADD CONSTRAINT "staff_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "studios" ADD CONSTRAINT "studios_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "websites" ADD CONSTRAINT "websites_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "time_off_by_staff" ON "time_off" USING btree ("staff_id","to");--> statement-breakpoint
CREATE INDEX "time_off_by_studio" ON "time_off" USING btree ("studio_id","to");--> statement-breakpoint
CREATE INDEX "working_hours_studio" ON "working_hours" USING btree ("studio_id");--> statement-breakpoint
CREATE INDEX "bookings_by_moved_to" ON "bookings" USING btree ("moved_to_id") WHERE moved_to_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_one_active" ON "bookings" USING btree ("session_id","client_id") WHERE status <> 'cancelled';--> statement-breakpoint
CREATE INDEX "bookings_by_session" ON "bookings" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "bookings_by_client" ON "bookings" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "bookings_by_pass" ON "bookings" USING btree ("pass_id") WHERE pass_id is not null;--> statement-breakpoint
CREATE INDEX "bookings_by_studio" ON "bookings" USING btree ("studio_id","seq");--> statement-breakpoint
CREATE INDEX "bookings_pending" ON "bookings" USING btree ("studio_id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "bookings_attended" ON "bookings" USING btree ("session_id","pass_share","price") WHERE status = 'attended';--> statement-breakpoint
CREATE INDEX "bookings_cannot_come" ON "bookings" USING btree ("studio_id") WHERE cannot_come_at is not null and status in ('pending', 'confirmed');--> statement-breakpoint
CREATE INDEX "bookings_owed" ON "bookings" USING btree ("studio_id","client_id","price","paid","waived","session_id") WHERE status = 'attended' and pass_id is null and paid + waived < price;--> statement-breakpoint
CREATE INDEX "bookings_to_refund" ON "bookings" USING btree ("studio_id","client_id") WHERE paid > case when (status = 'cancelled' and not visit_kept) or pass_id is not null then 0 else price end;--> statement-breakpoint
CREATE INDEX "waitlist_by_client" ON "waitlist_entries" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "change_log_by_subject" ON "change_log" USING btree ("studio_id","about","seq");--> statement-breakpoint
CREATE INDEX "change_log_by_client" ON "change_log" USING btree ("client_id","seq");--> statement-breakpoint
CREATE INDEX "card_invitations_by_client" ON "card_invitations" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "card_invitations_by_expiry" ON "card_invitations" USING btree ("studio_id","expires_at");--> statement-breakpoint
CREATE INDEX "clients_by_name" ON "clients" USING btree ("studio_id","search_key","id","archived");--> statement-breakpoint
CREATE INDEX "clients_by_phone" ON "clients" USING btree ("studio_id","phone");--> statement-breakpoint
CREATE INDEX "clients_search" ON "clients" USING gin ((studio_id::text),"search_key" gin_trgm_ops,"phone" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "clients_holder" ON "clients" USING btree ("user_id","studio_id") WHERE user_id is not null;--> statement-breakpoint
CREATE INDEX "clients_unclaimed" ON "clients" USING btree ("email") WHERE user_id is null;--> statement-breakpoint
CREATE UNIQUE INDEX "clients_one_own" ON "clients" USING btree ("user_id","studio_id") WHERE relation = 'own';--> statement-breakpoint
CREATE INDEX "imported_items_by_import" ON "imported_items" USING btree ("import_id");--> statement-breakpoint
CREATE INDEX "imports_by_studio" ON "imports" USING btree ("studio_id","seq");--> statement-breakpoint
CREATE INDEX "conversations_latest" ON "conversations" USING btree ("studio_id","seq");--> statement-breakpoint
CREATE INDEX "conversations_by_client" ON "conversations" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "conversations_unread" ON "conversations" USING btree ("studio_id") WHERE unread_by_studio > 0;--> statement-breakpoint
CREATE INDEX "messages_by_thread" ON "messages" USING btree ("studio_id","conversation_id","seq");--> statement-breakpoint
CREATE INDEX "opening_balances_by_client" ON "opening_balances" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "opening_balances_owed" ON "opening_balances" USING btree ("studio_id","client_id") WHERE paid + waived < price;--> statement-breakpoint
CREATE INDEX "payment_shares_by_payment" ON "payment_shares" USING btree ("payment_id");--> statement-breakpoint
CREATE INDEX "payment_shares_by_booking" ON "payment_shares" USING btree ("booking_id") WHERE "payment_shares"."booking_id" is not null;--> statement-breakpoint
CREATE INDEX "payment_shares_by_pass" ON "payment_shares" USING btree ("pass_id") WHERE "payment_shares"."pass_id" is not null;--> statement-breakpoint
CREATE INDEX "payment_shares_by_balance" ON "payment_shares" USING btree ("balance_id") WHERE "payment_shares"."balance_id" is not null;--> statement-breakpoint
CREATE INDEX "payments_by_day" ON "payments" USING btree ("studio_id","date","seq");--> statement-breakpoint
CREATE INDEX "payments_by_staff" ON "payments" USING btree ("taken_by_id","date","seq");--> statement-breakpoint
CREATE INDEX "payments_by_client" ON "payments" USING btree ("client_id","date","seq");--> statement-breakpoint
CREATE INDEX "payments_by_booking" ON "payments" USING btree ("booking_id") WHERE "payments"."booking_id" is not null;--> statement-breakpoint
CREATE INDEX "payments_by_pass" ON "payments" USING btree ("pass_id") WHERE "payments"."pass_id" is not null;--> statement-breakpoint
CREATE INDEX "payments_refunds" ON "payments" USING btree ("refund_of_id") WHERE "payments"."refund_of_id" is not null;--> statement-breakpoint
CREATE INDEX "deliveries_due" ON "deliveries" USING btree ("channel","due_at") WHERE outcome is null;--> statement-breakpoint
CREATE INDEX "deliveries_in_line" ON "deliveries" USING btree ("address","seq") WHERE outcome is null;--> statement-breakpoint
CREATE INDEX "deliveries_counted" ON "deliveries" USING btree ("studio_id","counts_on") WHERE counts_on is not null;--> statement-breakpoint
CREATE INDEX "deliveries_by_notice" ON "deliveries" USING btree ("notice_id");--> statement-breakpoint
CREATE INDEX "notices_by_user" ON "notices" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "notices_unread" ON "notices" USING btree ("user_id","seq") WHERE not is_read;--> statement-breakpoint
CREATE INDEX "notices_by_studio" ON "notices" USING btree ("studio_id");--> statement-breakpoint
CREATE UNIQUE INDEX "notices_once" ON "notices" USING btree ("once_key") WHERE once_key is not null;--> statement-breakpoint
CREATE INDEX "push_tokens_user" ON "push_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "push_tokens_sign_in" ON "push_tokens" USING btree ("sign_in_id");--> statement-breakpoint
CREATE INDEX "pass_ledger_by_booking" ON "pass_ledger" USING btree ("booking_id") WHERE booking_id is not null;--> statement-breakpoint
CREATE INDEX "orders_by_client" ON "orders" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "orders_by_type" ON "orders" USING btree ("type_id");--> statement-breakpoint
CREATE INDEX "orders_by_pass" ON "orders" USING btree ("pass_id");--> statement-breakpoint
CREATE INDEX "orders_pending" ON "orders" USING btree ("studio_id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "orders_open" ON "orders" USING btree ("created_at") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "pass_freezes_by_pass" ON "pass_freezes" USING btree ("pass_id");--> statement-breakpoint
CREATE INDEX "pass_types_studio" ON "pass_types" USING btree ("studio_id");--> statement-breakpoint
CREATE INDEX "passes_by_client" ON "passes" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "passes_by_type" ON "passes" USING btree ("type_id");--> statement-breakpoint
CREATE INDEX "passes_by_expiry" ON "passes" USING btree ("studio_id","expires_at");--> statement-breakpoint
CREATE INDEX "passes_last_visit" ON "passes" USING btree ("studio_id","expires_at") WHERE visits_left = 1;--> statement-breakpoint
CREATE INDEX "passes_owed" ON "passes" USING btree ("studio_id","client_id") WHERE not refunded and paid + waived < price;--> statement-breakpoint
CREATE INDEX "pay_entries_by_staff" ON "pay_entries" USING btree ("staff_id","date");--> statement-breakpoint
CREATE INDEX "pay_entries_adjustments" ON "pay_entries" USING btree ("staff_id") WHERE kind <> 'desk';--> statement-breakpoint
CREATE INDEX "payouts_by_staff" ON "payouts" USING btree ("staff_id","month");--> statement-breakpoint
CREATE INDEX "photos_by_studio" ON "photos" USING btree ("studio_id","chosen_as_cover","seq");--> statement-breakpoint
CREATE INDEX "idempotency_age" ON "idempotency_keys" USING btree ("at");--> statement-breakpoint
CREATE INDEX "change_requests_by_studio" ON "change_requests" USING btree ("studio_id","seq");--> statement-breakpoint
CREATE INDEX "change_requests_pending" ON "change_requests" USING btree ("studio_id","seq") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "reviews_by_status" ON "reviews" USING btree ("studio_id","status","seq","rating");--> statement-breakpoint
CREATE INDEX "reviews_by_author" ON "reviews" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "calls_by_studio" ON "calls" USING btree ("studio_id","until");--> statement-breakpoint
CREATE INDEX "calls_by_client" ON "calls" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "closures_studio" ON "closures" USING btree ("studio_id","to");--> statement-breakpoint
CREATE INDEX "series_studio" ON "series" USING btree ("studio_id");--> statement-breakpoint
CREATE INDEX "sessions_by_day" ON "sessions" USING btree ("studio_id","date","start");--> statement-breakpoint
CREATE INDEX "sessions_by_trainer" ON "sessions" USING btree ("trainer_id","date");--> statement-breakpoint
CREATE INDEX "sessions_by_series" ON "sessions" USING btree ("series_id","date") WHERE series_id is not null;--> statement-breakpoint
CREATE INDEX "sign_in_codes_subject" ON "sign_in_codes" USING btree ("subject");--> statement-breakpoint
CREATE INDEX "sign_ins_user" ON "sign_ins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_ins_bot" ON "sign_ins" USING btree ("bot_id") WHERE bot_id is not null;--> statement-breakpoint
CREATE INDEX "services_studio" ON "services" USING btree ("studio_id");--> statement-breakpoint
CREATE UNIQUE INDEX "staff_email" ON "staff" USING btree ("email","studio_id") WHERE removed_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "staff_account" ON "staff" USING btree ("user_id","studio_id") WHERE removed_at is null;--> statement-breakpoint
CREATE INDEX "staff_studio" ON "staff" USING btree ("studio_id");--> statement-breakpoint
CREATE INDEX "studios_search" ON "studios" USING gin ("search_key" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "studios_owner" ON "studios" USING btree ("owner_id");