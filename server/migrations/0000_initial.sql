CREATE TABLE "account_codes" (
	"owner_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "account_codes_owner_id_purpose_pk" PRIMARY KEY("owner_id","purpose")
);
--> statement-breakpoint
CREATE TABLE "owners" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"email_confirmed_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	"tier" text DEFAULT 'none' NOT NULL,
	"tier_expires_at" timestamp with time zone,
	"tier_verified_at" timestamp with time zone,
	"text_balance" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "owners_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"owner_id" uuid NOT NULL,
	"token_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pack_transactions" (
	"transaction_id" text PRIMARY KEY NOT NULL,
	"owner_id" uuid,
	"text_count" integer NOT NULL,
	"is_credited" boolean DEFAULT false NOT NULL,
	"is_refunded" boolean DEFAULT false NOT NULL,
	"refund_changed_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "booking_requests" (
	"owner_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"submission" json NOT NULL,
	"acceptance" json,
	CONSTRAINT "booking_requests_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "owner_mails" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"to" text NOT NULL,
	"subject" text NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "owner_mails_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"channel" text NOT NULL,
	"kind" text NOT NULL,
	"subject" text,
	"body" text NOT NULL,
	"merge_values" jsonb NOT NULL,
	"links" jsonb NOT NULL,
	"calendar_file" text,
	"recipient_count" integer NOT NULL,
	"expires_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "messages_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "message_recipients" (
	"owner_id" uuid NOT NULL,
	"message_id" uuid NOT NULL,
	"index" integer NOT NULL,
	"client_id" text NOT NULL,
	"address" text NOT NULL,
	"first_name" text NOT NULL,
	"is_erased" boolean DEFAULT false NOT NULL,
	"status" text NOT NULL,
	"error" text,
	"token" uuid DEFAULT gen_random_uuid() NOT NULL,
	"charge_source" text NOT NULL,
	"charge_period_start" timestamp with time zone NOT NULL,
	"is_claimed" boolean DEFAULT false NOT NULL,
	"next_round" integer DEFAULT 0 NOT NULL,
	"resend_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "message_recipients_owner_id_message_id_index_pk" PRIMARY KEY("owner_id","message_id","index"),
	CONSTRAINT "message_recipients_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "opt_outs" (
	"owner_id" uuid NOT NULL,
	"address" text NOT NULL,
	"channel" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "opt_outs_owner_id_address_pk" PRIMARY KEY("owner_id","address")
);
--> statement-breakpoint
CREATE TABLE "sender_profiles" (
	"owner_id" uuid NOT NULL,
	"profile" jsonb NOT NULL,
	CONSTRAINT "sender_profiles_owner_id_pk" PRIMARY KEY("owner_id")
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"owner_id" uuid NOT NULL,
	"id" bigint GENERATED ALWAYS AS IDENTITY (sequence name "ledger_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"channel" text NOT NULL,
	"source" text NOT NULL,
	"amount" integer NOT NULL,
	"period_start" timestamp with time zone,
	"reference" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "ledger_entries_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"owner_id" uuid NOT NULL,
	"appointment_id" text NOT NULL,
	"kind" text NOT NULL,
	"stamp" text NOT NULL,
	"message" jsonb,
	"due_at" timestamp with time zone,
	"cancelled_start_at" text,
	"dispatched_start_at" text,
	"dispatched_at" timestamp with time zone,
	"refusal_mailed_at" timestamp with time zone,
	CONSTRAINT "reminders_owner_id_appointment_id_kind_pk" PRIMARY KEY("owner_id","appointment_id","kind")
);
--> statement-breakpoint
CREATE TABLE "replies" (
	"owner_id" uuid NOT NULL,
	"id" text NOT NULL,
	"client_id" text,
	"from" text NOT NULL,
	"body" text NOT NULL,
	"is_opt_out" boolean NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "replies_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "cloud_commits" (
	"owner_id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	"token" text collate "C" NOT NULL,
	CONSTRAINT "cloud_commits_owner_id_sequence_pk" PRIMARY KEY("owner_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "cloud_records" (
	"owner_id" uuid NOT NULL,
	"collection" text collate "C" NOT NULL,
	"id" text collate "C" NOT NULL,
	"sequence" bigint NOT NULL,
	"run_id" uuid,
	"parent_id" text collate "C",
	"start_ms" bigint,
	"end_ms" bigint,
	"text_history" text,
	"json" text NOT NULL,
	CONSTRAINT "cloud_records_owner_id_collection_id_pk" PRIMARY KEY("owner_id","collection","id")
);
--> statement-breakpoint
CREATE TABLE "text_conversations" (
	"owner_id" uuid,
	"numbers_hash" text NOT NULL,
	CONSTRAINT "text_conversations_by_owner" UNIQUE("owner_id","numbers_hash")
);
--> statement-breakpoint
CREATE TABLE "sender_numbers" (
	"owner_id" uuid NOT NULL,
	"phone" text NOT NULL,
	CONSTRAINT "sender_numbers_owner_id_pk" PRIMARY KEY("owner_id"),
	CONSTRAINT "sender_numbers_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
CREATE TABLE "rate_limit_windows" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"request_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "website_previews" (
	"owner_id" uuid NOT NULL,
	"content" jsonb NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "website_previews_owner_id_pk" PRIMARY KEY("owner_id"),
	CONSTRAINT "website_previews_by_token" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "website_slugs" (
	"slug" text PRIMARY KEY NOT NULL,
	"owner_id" uuid
);
--> statement-breakpoint
CREATE TABLE "websites" (
	"owner_id" uuid NOT NULL,
	"content" jsonb NOT NULL,
	"slug" text NOT NULL,
	"revision" uuid NOT NULL,
	"published_at" timestamp with time zone NOT NULL,
	CONSTRAINT "websites_owner_id_pk" PRIMARY KEY("owner_id")
);
--> statement-breakpoint
ALTER TABLE "account_codes" ADD CONSTRAINT "account_codes_owner_id_owners_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."owners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_owner_id_owners_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."owners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pack_transactions" ADD CONSTRAINT "pack_transactions_owner_id_owners_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."owners"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_requests" ADD CONSTRAINT "booking_requests_owner_id_owners_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."owners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "owner_mails" ADD CONSTRAINT "owner_mails_owner_id_owners_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."owners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_owner_id_owners_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."owners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_recipients" ADD CONSTRAINT "message_recipients_owner_id_owners_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."owners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "opt_outs" ADD CONSTRAINT "opt_outs_owner_id_owners_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."owners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sender_profiles" ADD CONSTRAINT "sender_profiles_owner_id_owners_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."owners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_owner_id_owners_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."owners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_owner_id_owners_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."owners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "replies" ADD CONSTRAINT "replies_owner_id_owners_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."owners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cloud_commits" ADD CONSTRAINT "cloud_commits_owner_id_owners_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."owners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cloud_records" ADD CONSTRAINT "cloud_records_owner_id_owners_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."owners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "text_conversations" ADD CONSTRAINT "text_conversations_owner_id_owners_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."owners"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sender_numbers" ADD CONSTRAINT "sender_numbers_owner_id_owners_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."owners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "website_previews" ADD CONSTRAINT "website_previews_owner_id_owners_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."owners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "website_slugs" ADD CONSTRAINT "website_slugs_owner_id_owners_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."owners"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "websites" ADD CONSTRAINT "websites_owner_id_owners_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."owners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_by_owner" ON "sessions" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "pack_transactions_by_owner" ON "pack_transactions" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "messages_by_revision" ON "messages" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "messages_by_expiry" ON "messages" USING btree ("owner_id","expires_at");--> statement-breakpoint
CREATE INDEX "message_recipients_pending" ON "message_recipients" USING btree ("owner_id","message_id","next_round","index") WHERE status = 'sending';--> statement-breakpoint
CREATE INDEX "message_recipients_by_client" ON "message_recipients" USING btree ("owner_id","client_id");--> statement-breakpoint
CREATE INDEX "message_recipients_by_address" ON "message_recipients" USING btree ("owner_id","address");--> statement-breakpoint
CREATE INDEX "ledger_entries_by_period" ON "ledger_entries" USING btree ("owner_id","period_start");--> statement-breakpoint
CREATE INDEX "ledger_entries_by_time" ON "ledger_entries" USING btree ("owner_id","created_at");--> statement-breakpoint
CREATE INDEX "reminders_by_due_time" ON "reminders" USING btree ("due_at") WHERE due_at is not null;--> statement-breakpoint
CREATE INDEX "reminders_waiting_by_owner" ON "reminders" USING btree ("owner_id","due_at") WHERE due_at is not null;--> statement-breakpoint
CREATE INDEX "replies_by_revision" ON "replies" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE UNIQUE INDEX "cloud_commits_by_token" ON "cloud_commits" USING btree ("owner_id","token");--> statement-breakpoint
CREATE INDEX "cloud_records_by_sequence" ON "cloud_records" USING btree ("owner_id","sequence");--> statement-breakpoint
CREATE INDEX "cloud_records_by_parent" ON "cloud_records" USING btree ("owner_id","collection","parent_id") WHERE parent_id is not null;--> statement-breakpoint
CREATE INDEX "cloud_records_by_time" ON "cloud_records" USING btree ("owner_id","end_ms","start_ms") WHERE end_ms is not null;--> statement-breakpoint
CREATE INDEX "text_conversations_by_numbers" ON "text_conversations" USING btree ("numbers_hash");--> statement-breakpoint
CREATE INDEX "rate_limit_windows_by_expiry" ON "rate_limit_windows" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "website_slugs_by_owner" ON "website_slugs" USING btree ("owner_id");