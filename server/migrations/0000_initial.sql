CREATE TABLE "password_reset_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_attempts" (
	"state" text PRIMARY KEY NOT NULL,
	"provider" text NOT NULL,
	"code_challenge" text NOT NULL,
	"nonce" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "budgets" (
	"ledger_id" uuid NOT NULL,
	"month" text NOT NULL,
	"amount" numeric,
	"category_amounts" jsonb NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "budgets_ledger_id_month_pk" PRIMARY KEY("ledger_id","month")
);
--> statement-breakpoint
CREATE TABLE "categories" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ledger_id" uuid NOT NULL,
	"name" text NOT NULL,
	"default_key" text,
	"color" text NOT NULL,
	"icon" text NOT NULL,
	"default_fixed" boolean NOT NULL,
	"sort_order" integer NOT NULL,
	"is_other" boolean NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "categories_ledger_id_id_unique" UNIQUE("ledger_id","id")
);
--> statement-breakpoint
CREATE TABLE "day_covers" (
	"ledger_id" uuid NOT NULL,
	"date" date NOT NULL,
	"expense_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "day_covers_ledger_id_date_pk" PRIMARY KEY("ledger_id","date")
);
--> statement-breakpoint
CREATE TABLE "expenses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ledger_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"payer_id" uuid NOT NULL,
	"category_id" uuid NOT NULL,
	"amount" numeric NOT NULL,
	"currency" text NOT NULL,
	"fx_rate" numeric,
	"amount_in_ledger_currency" numeric,
	"date" date NOT NULL,
	"note" text,
	"is_fixed" boolean NOT NULL,
	"media_id" uuid,
	"lat" double precision,
	"lng" double precision,
	"place_label" text,
	"recurring_id" uuid,
	"import_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "fx_rates" (
	"pair" text PRIMARY KEY NOT NULL,
	"rate" numeric NOT NULL,
	"fetched_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "group_deletion_notices" (
	"user_id" uuid NOT NULL,
	"ledger_id" uuid NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "group_deletion_notices_user_id_ledger_id_pk" PRIMARY KEY("user_id","ledger_id")
);
--> statement-breakpoint
CREATE TABLE "invite_codes" (
	"code" text PRIMARY KEY NOT NULL,
	"ledger_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "invite_codes_ledgerId_unique" UNIQUE("ledger_id")
);
--> statement-breakpoint
CREATE TABLE "join_lockouts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"failure_times" timestamp with time zone[] DEFAULT '{}' NOT NULL,
	"locked_until" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ledger_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"file_name" text NOT NULL,
	"expense_count" integer NOT NULL,
	"row_hashes" text[] NOT NULL,
	"created_category_ids" uuid[] NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledgers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"currency" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" bigint DEFAULT 1 NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "memberships_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"ledger_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"joined_at" timestamp with time zone NOT NULL,
	"left_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"ledger_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"entity" text NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "tombstones_ledger_id_id_entity_pk" PRIMARY KEY("ledger_id","id","entity")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY NOT NULL,
	"uploader_id" uuid NOT NULL,
	"type" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"duration_sec" double precision,
	"fingerprint" text,
	"byte_count" integer DEFAULT 0 NOT NULL,
	"uploaded_at" timestamp with time zone,
	"unreferenced_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "mutation_outcomes" (
	"user_id" uuid NOT NULL,
	"idempotency_key" text NOT NULL,
	"target" text NOT NULL,
	"outcome" jsonb,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "mutation_outcomes_user_id_idempotency_key_pk" PRIMARY KEY("user_id","idempotency_key")
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"transaction_id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "recurring_rules" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ledger_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"payer_id" uuid NOT NULL,
	"category_id" uuid NOT NULL,
	"name" text NOT NULL,
	"amount" numeric NOT NULL,
	"currency" text NOT NULL,
	"interval" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	"is_fixed" boolean NOT NULL,
	"paused" boolean NOT NULL,
	"last_generated_date" date,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "identity_hashes" (
	"hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "referrals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"inviter_id" uuid NOT NULL,
	"invitee_id" uuid NOT NULL,
	"qualified" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "referrals_invitee_unique" UNIQUE("invitee_id")
);
--> statement-breakpoint
CREATE TABLE "settlements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ledger_id" uuid NOT NULL,
	"month" text NOT NULL,
	"from_user_id" uuid NOT NULL,
	"to_user_id" uuid NOT NULL,
	"amount" numeric NOT NULL,
	"author_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_provider" text NOT NULL,
	"subject" text,
	"email" text,
	"password_hash" text,
	"encrypted_provider_token" text,
	"display_name" text,
	"default_currency" text DEFAULT 'KRW' NOT NULL,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"referral_code" text NOT NULL,
	"referred_by" uuid,
	"plan" text DEFAULT 'trial' NOT NULL,
	"trial_ends_at" timestamp with time zone NOT NULL,
	"plan_expires_at" timestamp with time zone,
	"onboarded_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "users_referral_code_unique" UNIQUE("referral_code"),
	CONSTRAINT "users_identity_unique" UNIQUE("auth_provider","subject")
);
--> statement-breakpoint
ALTER TABLE "password_reset_tokens" ADD CONSTRAINT "password_reset_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "budgets" ADD CONSTRAINT "budgets_ledger_id_ledgers_id_fk" FOREIGN KEY ("ledger_id") REFERENCES "public"."ledgers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_ledger_id_ledgers_id_fk" FOREIGN KEY ("ledger_id") REFERENCES "public"."ledgers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "day_covers" ADD CONSTRAINT "day_covers_ledger_id_ledgers_id_fk" FOREIGN KEY ("ledger_id") REFERENCES "public"."ledgers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_category_fk" FOREIGN KEY ("ledger_id","category_id") REFERENCES "public"."categories"("ledger_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_deletion_notices" ADD CONSTRAINT "group_deletion_notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invite_codes" ADD CONSTRAINT "invite_codes_ledger_id_ledgers_id_fk" FOREIGN KEY ("ledger_id") REFERENCES "public"."ledgers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "join_lockouts" ADD CONSTRAINT "join_lockouts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_ledger_id_ledgers_id_fk" FOREIGN KEY ("ledger_id") REFERENCES "public"."ledgers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledgers" ADD CONSTRAINT "ledgers_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_ledger_id_ledgers_id_fk" FOREIGN KEY ("ledger_id") REFERENCES "public"."ledgers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_ledger_id_ledgers_id_fk" FOREIGN KEY ("ledger_id") REFERENCES "public"."ledgers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recurring_rules" ADD CONSTRAINT "recurring_rules_category_fk" FOREIGN KEY ("ledger_id","category_id") REFERENCES "public"."categories"("ledger_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referrals" ADD CONSTRAINT "referrals_inviter_id_users_id_fk" FOREIGN KEY ("inviter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referrals" ADD CONSTRAINT "referrals_invitee_id_users_id_fk" FOREIGN KEY ("invitee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_ledger_id_ledgers_id_fk" FOREIGN KEY ("ledger_id") REFERENCES "public"."ledgers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "expenses_ledger_id_version_id_index" ON "expenses" USING btree ("ledger_id","version","id");--> statement-breakpoint
CREATE INDEX "expenses_ledger_id_date_index" ON "expenses" USING btree ("ledger_id","date");--> statement-breakpoint
CREATE INDEX "expenses_media_id_index" ON "expenses" USING btree ("media_id") WHERE media_id is not null;--> statement-breakpoint
CREATE INDEX "expenses_import_id_index" ON "expenses" USING btree ("import_id") WHERE import_id is not null;--> statement-breakpoint
CREATE INDEX "expenses_pending_rate_index" ON "expenses" USING btree ("currency") WHERE fx_rate is null;--> statement-breakpoint
CREATE INDEX "imports_ledger_id_index" ON "imports" USING btree ("ledger_id");--> statement-breakpoint
CREATE UNIQUE INDEX "ledgers_personal_owner_index" ON "ledgers" USING btree ("owner_id") WHERE kind = 'personal';--> statement-breakpoint
CREATE INDEX "memberships_ledger_id_index" ON "memberships" USING btree ("ledger_id");--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_current_index" ON "memberships" USING btree ("user_id","ledger_id") WHERE left_at is null;--> statement-breakpoint
CREATE INDEX "tombstones_ledger_id_version_id_index" ON "tombstones" USING btree ("ledger_id","version","id");--> statement-breakpoint
CREATE INDEX "media_uploader_id_index" ON "media" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "purchases_user_index" ON "purchases" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "recurring_rules_ledger_id_index" ON "recurring_rules" USING btree ("ledger_id");--> statement-breakpoint
CREATE INDEX "recurring_rules_author_id_index" ON "recurring_rules" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "referrals_inviter_index" ON "referrals" USING btree ("inviter_id");--> statement-breakpoint
CREATE INDEX "settlements_ledger_id_version_index" ON "settlements" USING btree ("ledger_id","version");