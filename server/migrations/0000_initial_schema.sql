CREATE TYPE "public"."input_method" AS ENUM('camera', 'manual');--> statement-breakpoint
CREATE TYPE "public"."pass_status" AS ENUM('active', 'revoked', 'suspended');--> statement-breakpoint
CREATE TYPE "public"."reason" AS ENUM('OK', 'UNKNOWN_PASS', 'WRONG_EVENT', 'REVOKED', 'SUSPENDED', 'NOT_YET_VALID', 'EXPIRED', 'WRONG_ZONE');--> statement-breakpoint
CREATE TYPE "public"."staff_role" AS ENUM('security');--> statement-breakpoint
CREATE TYPE "public"."verdict" AS ENUM('ALLOW', 'DENY');--> statement-breakpoint
CREATE TABLE "assignments" (
	"user_id" text NOT NULL,
	"event_id" text NOT NULL,
	"role" "staff_role" NOT NULL,
	"zone_ids" text[] NOT NULL,
	"active" boolean NOT NULL,
	CONSTRAINT "assignments_user_id_event_id_pk" PRIMARY KEY("user_id","event_id")
);
--> statement-breakpoint
CREATE TABLE "checks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "checks_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"shift_id" uuid NOT NULL,
	"user_id" text NOT NULL,
	"event_id" text NOT NULL,
	"zone_id" text NOT NULL,
	"token_hash" text NOT NULL,
	"input_method" "input_method" NOT NULL,
	"scanned_at" timestamp with time zone NOT NULL,
	"checked_at" timestamp with time zone NOT NULL,
	"verdict" "verdict" NOT NULL,
	"reason" "reason" NOT NULL,
	"attendee_name" text,
	"category" text,
	"session_label" text,
	"valid_from" timestamp with time zone,
	"previous_allow_at" timestamp with time zone,
	CONSTRAINT "checks_reason_matches_verdict" CHECK (("checks"."verdict" = 'ALLOW') = ("checks"."reason" = 'OK'))
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"venue" text NOT NULL,
	"starts_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"timezone" text NOT NULL,
	CONSTRAINT "events_period" CHECK ("events"."starts_at" <= "events"."ends_at")
);
--> statement-breakpoint
CREATE TABLE "login_challenges" (
	"device_id" uuid PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"credentials_version" integer NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passes" (
	"token_hash" text NOT NULL,
	"event_id" text NOT NULL,
	"attendee_name" text NOT NULL,
	"category" text NOT NULL,
	"session_label" text NOT NULL,
	"status" "pass_status" NOT NULL,
	"valid_from" timestamp with time zone NOT NULL,
	"valid_to" timestamp with time zone NOT NULL,
	"zone_ids" text[] NOT NULL,
	"photo_source_hash" text,
	CONSTRAINT "passes_token_hash_event_id_pk" PRIMARY KEY("token_hash","event_id"),
	CONSTRAINT "passes_period" CHECK ("passes"."valid_from" <= "passes"."valid_to")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"event_id" text NOT NULL,
	"source_hash" text NOT NULL,
	"jpeg" "bytea" NOT NULL,
	CONSTRAINT "photos_pass_unique" UNIQUE("token_hash","event_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shifts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"session_id" uuid,
	"event_id" text NOT NULL,
	"zone_id" text NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"ended_at" timestamp with time zone,
	"allow_count" integer DEFAULT 0 NOT NULL,
	"deny_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "shifts_scope_unique" UNIQUE("id","user_id","event_id","zone_id")
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "socket_io_attachments_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"payload" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trusted_devices" (
	"user_id" text NOT NULL,
	"device_id" uuid NOT NULL,
	"trust_token_hash" text NOT NULL,
	CONSTRAINT "trusted_devices_user_id_device_id_pk" PRIMARY KEY("user_id","device_id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"password_hash" text,
	"active" boolean NOT NULL,
	"credentials_version" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "zones" (
	"event_id" text NOT NULL,
	"id" text NOT NULL,
	"name" text NOT NULL,
	"allowed_categories" text[] NOT NULL,
	CONSTRAINT "zones_event_id_id_pk" PRIMARY KEY("event_id","id")
);
--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checks" ADD CONSTRAINT "checks_shift_fk" FOREIGN KEY ("shift_id","user_id","event_id","zone_id") REFERENCES "public"."shifts"("id","user_id","event_id","zone_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "login_challenges" ADD CONSTRAINT "login_challenges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passes" ADD CONSTRAINT "passes_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_pass_fk" FOREIGN KEY ("token_hash","event_id") REFERENCES "public"."passes"("token_hash","event_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_zone_fk" FOREIGN KEY ("event_id","zone_id") REFERENCES "public"."zones"("event_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trusted_devices" ADD CONSTRAINT "trusted_devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "zones" ADD CONSTRAINT "zones_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "checks_guard_history" ON "checks" USING btree ("user_id","event_id","scanned_at","id");--> statement-breakpoint
CREATE INDEX "checks_audit_log" ON "checks" USING btree ("event_id","sequence_number");--> statement-breakpoint
CREATE INDEX "checks_previous_allow" ON "checks" USING btree ("token_hash","event_id","zone_id","checked_at") WHERE "checks"."verdict" = 'ALLOW';--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "shifts_one_open_per_user" ON "shifts" USING btree ("user_id") WHERE "shifts"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "shifts_session" ON "shifts" USING btree ("session_id");--> statement-breakpoint
CREATE VIEW "public"."guard_zones" AS (
  select a.user_id, z.event_id, z.id as zone_id, z.name, z.allowed_categories
  from assignments a
  join zones z on z.event_id = a.event_id
  where a.active and (cardinality(a.zone_ids) = 0 or z.id = any(a.zone_ids))
);