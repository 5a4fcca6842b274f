CREATE TYPE "public"."id_status" AS ENUM('none', 'pending', 'verified', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."booking_status" AS ENUM('requested', 'accepted', 'declined', 'expired', 'cancelled', 'active', 'returned', 'completed', 'disputed');--> statement-breakpoint
CREATE TYPE "public"."trip_actor" AS ENUM('renter', 'owner', 'staff', 'system');--> statement-breakpoint
CREATE TYPE "public"."conversation_kind" AS ENUM('owner', 'support');--> statement-breakpoint
CREATE TYPE "public"."conversation_role" AS ENUM('renter', 'owner');--> statement-breakpoint
CREATE TYPE "public"."message_kind" AS ENUM('person', 'agent', 'assistant', 'event');--> statement-breakpoint
CREATE TYPE "public"."inspection_kind" AS ENUM('pickup', 'return');--> statement-breakpoint
CREATE TYPE "public"."block_reason" AS ENUM('owner', 'booking');--> statement-breakpoint
CREATE TYPE "public"."brakes" AS ENUM('none', 'electric', 'surge');--> statement-breakpoint
CREATE TYPE "public"."coverage_tier" AS ENUM('none', 'standard', 'premium');--> statement-breakpoint
CREATE TYPE "public"."hitch" AS ENUM('ball_2in', 'ball_2_5_16in', 'gooseneck', 'fifth_wheel', 'pintle');--> statement-breakpoint
CREATE TYPE "public"."listing_status" AS ENUM('draft', 'active', 'paused', 'deleted');--> statement-breakpoint
CREATE TYPE "public"."plug" AS ENUM('flat_4', 'flat_5', 'way_7');--> statement-breakpoint
CREATE TYPE "public"."trailer_type" AS ENUM('utility', 'enclosed', 'car_hauler', 'dump', 'flatbed', 'equipment', 'gooseneck', 'motorcycle', 'boat', 'horse', 'snowmobile', 'other');--> statement-breakpoint
CREATE TYPE "public"."notification_kind" AS ENUM('message', 'support', 'request', 'answer', 'expiry', 'cancellation', 'reminder', 'inspection', 'review', 'payment', 'payout', 'claim', 'verification', 'account');--> statement-breakpoint
CREATE TYPE "public"."operation_kind" AS ENUM('authorize', 'capture', 'void', 'refund', 'payout');--> statement-breakpoint
CREATE TYPE "public"."operation_purpose" AS ENUM('trip', 'balance', 'goodwill', 'payout');--> statement-breakpoint
CREATE TYPE "public"."operation_status" AS ENUM('pending', 'succeeded', 'failed', 'abandoned');--> statement-breakpoint
CREATE TYPE "public"."payout_kind" AS ENUM('trip', 'late_cancellation', 'coverage', 'balance');--> statement-breakpoint
CREATE TYPE "public"."payout_status" AS ENUM('pending', 'paid', 'failed');--> statement-breakpoint
CREATE TYPE "public"."payout_wait" AS ENUM('pickup', 'account');--> statement-breakpoint
CREATE TYPE "public"."photo_purpose" AS ENUM('listing', 'avatar', 'inspection', 'claim', 'chat', 'id');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('off_platform', 'scam', 'harassment', 'unsafe', 'inaccurate', 'offensive', 'other');--> statement-breakpoint
CREATE TYPE "public"."ticket_status" AS ENUM('waiting', 'answered', 'closed');--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"staff_email" text,
	"push_token" text,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"google_sub" text,
	"email" text,
	"name" text NOT NULL,
	"phone" text,
	"photo_id" uuid,
	"id_status" "id_status" DEFAULT 'none' NOT NULL,
	"id_reject_reason" text,
	"payout_account_id" text,
	"push_tokens" text[] DEFAULT '{}' NOT NULL,
	"muted_notifications" text[] DEFAULT '{}' NOT NULL,
	"rating_avg" double precision,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"trip_count" integer DEFAULT 0 NOT NULL,
	"suspended_at" timestamp (3) with time zone,
	"suspension_reason" text,
	"deleted_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_googleSub_unique" UNIQUE("google_sub")
);
--> statement-breakpoint
CREATE TABLE "booking_history" (
	"seq" bigserial PRIMARY KEY NOT NULL,
	"booking_id" uuid NOT NULL,
	"status" "booking_status" NOT NULL,
	"actor" "trip_actor" NOT NULL,
	"by_staff" boolean DEFAULT false NOT NULL,
	"reason" text DEFAULT '' NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"listing_id" uuid NOT NULL,
	"renter_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"status" "booking_status" NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"days" integer NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"tow_vehicle" jsonb,
	"conversation_id" uuid,
	"coverage_tier" "coverage_tier" NOT NULL,
	"day_price_cents" integer NOT NULL,
	"subtotal_cents" integer NOT NULL,
	"coverage_cents" integer NOT NULL,
	"service_fee_cents" integer NOT NULL,
	"total_cents" integer NOT NULL,
	"payout_cents" integer NOT NULL,
	"refund_cents" integer DEFAULT 0 NOT NULL,
	"payment_ref" text NOT NULL,
	"card_brand" text NOT NULL,
	"card_last4" text NOT NULL,
	"balance_due_cents" integer DEFAULT 0 NOT NULL,
	"capture_id" uuid,
	"capture_failed" boolean DEFAULT false NOT NULL,
	"title" text NOT NULL,
	"type" "trailer_type" NOT NULL,
	"cover_photo_id" uuid NOT NULL,
	"rules" text NOT NULL,
	"handover_time" text NOT NULL,
	"time_zone" text NOT NULL,
	"approx_city" text NOT NULL,
	"address" text NOT NULL,
	"pickup_notes" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"respond_by" timestamp (3) with time zone NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"accepted_at" timestamp (3) with time zone,
	"remind_at" timestamp (3) with time zone,
	"stuck_in" "booking_status",
	"claim_by" timestamp (3) with time zone,
	"completed_at" timestamp (3) with time zone,
	"review_by" timestamp (3) with time zone,
	"renter_reviewed" boolean DEFAULT false NOT NULL,
	"owner_reviewed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "bookings_refund_within_charge" CHECK (refund_cents between 0 and total_cents)
);
--> statement-breakpoint
CREATE TABLE "conversation_trips" (
	"id" uuid PRIMARY KEY NOT NULL,
	"conversation_id" uuid NOT NULL,
	"status" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "conversation_kind" NOT NULL,
	"starter_id" uuid NOT NULL,
	"participant_ids" uuid[] NOT NULL,
	"listing_id" uuid,
	"booking_id" uuid,
	"subject" text,
	"masks_contacts" boolean NOT NULL,
	"trip_under_way" boolean DEFAULT false NOT NULL,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "inbox_groups" (
	"user_id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"activity" bigint NOT NULL,
	"thread_count" integer NOT NULL,
	"unread_count" integer NOT NULL,
	CONSTRAINT "inbox_groups_user_id_group_id_pk" PRIMARY KEY("user_id","group_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "messages_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"conversation_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"kind" "message_kind" NOT NULL,
	"sender_id" uuid,
	"sender_name" text,
	"text" text NOT NULL,
	"photo_id" uuid,
	"photo_width" integer,
	"photo_height" integer,
	"masked" boolean DEFAULT false NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"conversation_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" "conversation_role",
	"group_id" uuid NOT NULL,
	"activity" bigint DEFAULT 0 NOT NULL,
	"read_seq" integer DEFAULT 0 NOT NULL,
	"unread_count" integer DEFAULT 0 NOT NULL,
	"mail_due_at" timestamp (3) with time zone,
	CONSTRAINT "threads_conversation_id_user_id_pk" PRIMARY KEY("conversation_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "claims" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"booking_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"renter_id" uuid NOT NULL,
	"reporter" "trip_actor" NOT NULL,
	"amount_cents" integer,
	"text" text NOT NULL,
	"photo_ids" uuid[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"respondent" "trip_actor" NOT NULL,
	"answer_by" timestamp (3) with time zone NOT NULL,
	"answer_text" text,
	"answer_photo_ids" uuid[] DEFAULT '{}' NOT NULL,
	"answered_at" timestamp (3) with time zone,
	"damage_cents" integer,
	"covered_cents" integer,
	"balance_cents" integer,
	"refund_cents" integer,
	"decision_reason" text,
	"decided_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "inspections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"booking_id" uuid NOT NULL,
	"kind" "inspection_kind" NOT NULL,
	"revision" integer NOT NULL,
	"photos" jsonb NOT NULL,
	"checklist" jsonb NOT NULL,
	"renter_notes" text DEFAULT '' NOT NULL,
	"owner_notes" text DEFAULT '' NOT NULL,
	"renter_confirmed_at" timestamp (3) with time zone,
	"owner_confirmed_at" timestamp (3) with time zone,
	"staff_confirmed_for" text[] DEFAULT '{}' NOT NULL,
	"submission_ids" uuid[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "inspections_one_per_handover" UNIQUE("booking_id","kind")
);
--> statement-breakpoint
CREATE TABLE "blocked_dates" (
	"listing_id" uuid NOT NULL,
	"date" date NOT NULL,
	"reason" "block_reason" NOT NULL,
	"booking_id" uuid,
	CONSTRAINT "blocked_dates_listing_id_date_pk" PRIMARY KEY("listing_id","date")
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"status" "listing_status" DEFAULT 'draft' NOT NULL,
	"type" "trailer_type",
	"title" text DEFAULT '' NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"rules" text DEFAULT '' NOT NULL,
	"photo_ids" uuid[] DEFAULT '{}' NOT NULL,
	"capacity_lb" integer,
	"length_ft" double precision,
	"hitch" "hitch",
	"empty_weight_lb" integer,
	"deck_width_in" double precision,
	"axles" integer,
	"brakes" "brakes",
	"plug" "plug",
	"gear" text[] DEFAULT '{}' NOT NULL,
	"specs" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"day_price_cents" integer,
	"min_days" integer DEFAULT 1 NOT NULL,
	"handover_time" text DEFAULT '09:00' NOT NULL,
	"min_coverage_tier" "coverage_tier" DEFAULT 'none' NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"address" text DEFAULT '' NOT NULL,
	"pickup_notes" text DEFAULT '' NOT NULL,
	"approx_city" text,
	"time_zone" text,
	"public_lat" double precision,
	"public_lng" double precision,
	"pos" "cube" GENERATED ALWAYS AS (case when public_lat is not null then cube(array[(1 + (get_byte(uuid_send(id), 0) * 256 + get_byte(uuid_send(id), 1)) * 1e-11::float8) * cosd(public_lat) * cosd(public_lng), (1 + (get_byte(uuid_send(id), 0) * 256 + get_byte(uuid_send(id), 1)) * 1e-11::float8) * cosd(public_lat) * sind(public_lng), (1 + (get_byte(uuid_send(id), 0) * 256 + get_byte(uuid_send(id), 1)) * 1e-11::float8) * sind(public_lat)]) end) STORED,
	"rating_avg" double precision,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"takedown_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notifications_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"kind" "notification_kind" NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"link" text NOT NULL,
	"once_key" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "payment_operations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigserial NOT NULL,
	"kind" "operation_kind" NOT NULL,
	"purpose" "operation_purpose" NOT NULL,
	"status" "operation_status" DEFAULT 'pending' NOT NULL,
	"booking_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"amount_cents" integer NOT NULL,
	"target_ref" text,
	"result_ref" text,
	"details" jsonb,
	"failure_reason" text,
	"needs_attention" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"attempted_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "operations_move_money" CHECK (amount_cents > 0)
);
--> statement-breakpoint
CREATE TABLE "payout_accounts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"holder" text NOT NULL,
	"last4" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payouts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	"booking_id" uuid NOT NULL,
	"kind" "payout_kind" NOT NULL,
	"amount_cents" integer NOT NULL,
	"status" "payout_status" DEFAULT 'pending' NOT NULL,
	"release_at" timestamp (3) with time zone NOT NULL,
	"waiting_for" "payout_wait",
	"operation_id" uuid,
	"failure_reason" text,
	"paid_at" timestamp (3) with time zone,
	"time_zone" text NOT NULL,
	"counts_on" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"purpose" "photo_purpose" NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"in_use" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"booking_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"subject_id" uuid NOT NULL,
	"listing_id" uuid,
	"stars" integer NOT NULL,
	"text" text NOT NULL,
	"published" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reviews_stars" CHECK (stars between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"subject_id" uuid NOT NULL,
	"listing_id" uuid,
	"conversation_id" uuid,
	"reason" "report_reason" NOT NULL,
	"details" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone,
	"resolved_by" text,
	"resolution" text
);
--> statement-breakpoint
CREATE TABLE "saved_trailers" (
	"user_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "saved_trailers_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	CONSTRAINT "saved_trailers_user_id_listing_id_pk" PRIMARY KEY("user_id","listing_id")
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"staff_email" text NOT NULL,
	"action" text NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"user_id" uuid,
	"listing_id" uuid,
	"booking_id" uuid,
	"ticket_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"request_id" uuid NOT NULL,
	"code_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"tries" integer NOT NULL,
	"codes_in_window" integer NOT NULL,
	"window_ends_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" integer GENERATED ALWAYS AS IDENTITY (sequence name "tickets_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1001 CACHE 1),
	"user_id" uuid NOT NULL,
	"conversation_id" uuid NOT NULL,
	"booking_id" uuid,
	"status" "ticket_status" NOT NULL,
	"since" timestamp (3) with time zone NOT NULL,
	"assignee" text
);
--> statement-breakpoint
CREATE TABLE "id_checks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"front_photo_id" uuid NOT NULL,
	"selfie_photo_id" uuid NOT NULL,
	"status" "id_status" DEFAULT 'pending' NOT NULL,
	"reject_reason" text,
	"submitted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_history" ADD CONSTRAINT "booking_history_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_renter_id_users_id_fk" FOREIGN KEY ("renter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation_trips" ADD CONSTRAINT "conversation_trips_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_starter_id_users_id_fk" FOREIGN KEY ("starter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_groups" ADD CONSTRAINT "inbox_groups_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_renter_id_users_id_fk" FOREIGN KEY ("renter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocked_dates" ADD CONSTRAINT "blocked_dates_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_operations" ADD CONSTRAINT "payment_operations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payout_accounts" ADD CONSTRAINT "payout_accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_operation_id_payment_operations_id_fk" FOREIGN KEY ("operation_id") REFERENCES "public"."payment_operations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_subject_id_users_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_subject_id_users_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_trailers" ADD CONSTRAINT "saved_trailers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_trailers" ADD CONSTRAINT "saved_trailers_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "id_checks" ADD CONSTRAINT "id_checks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sessions_push_token_index" ON "sessions" USING btree ("push_token");--> statement-breakpoint
CREATE INDEX "users_created_at_id_index" ON "users" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "users_look_up" ON "users" USING gin (translate(lower(name || ' ' || coalesce(email, '') || ' ' || coalesce(phone, '')), 'áàâäãåéèêëíìîïóòôöõúùûüýñçÁÀÂÄÃÅÉÈÊËÍÌÎÏÓÒÔÖÕÚÙÛÜÝÑÇ’', 'aaaaaaeeeeiiiiooooouuuuyncaaaaaaeeeeiiiiooooouuuuync''') gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "booking_history_booking_id_seq_index" ON "booking_history" USING btree ("booking_id","seq");--> statement-breakpoint
CREATE INDEX "bookings_starts_at_id_index" ON "bookings" USING btree ("starts_at","id");--> statement-breakpoint
CREATE INDEX "bookings_renter_id_starts_at_id_index" ON "bookings" USING btree ("renter_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "bookings_owner_id_starts_at_id_index" ON "bookings" USING btree ("owner_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "bookings_listing_id_status_start_date_index" ON "bookings" USING btree ("listing_id","status","start_date");--> statement-breakpoint
CREATE INDEX "bookings_open_by_renter" ON "bookings" USING btree ("renter_id","starts_at","id") WHERE status in ('requested', 'accepted', 'active', 'returned', 'disputed');--> statement-breakpoint
CREATE INDEX "bookings_open_by_owner" ON "bookings" USING btree ("owner_id","starts_at","id") WHERE status in ('requested', 'accepted', 'active', 'returned', 'disputed');--> statement-breakpoint
CREATE INDEX "bookings_requests_by_owner" ON "bookings" USING btree ("owner_id","respond_by","id") WHERE status = 'requested';--> statement-breakpoint
CREATE INDEX "bookings_with_balance" ON "bookings" USING btree ("renter_id") WHERE balance_due_cents > 0;--> statement-breakpoint
CREATE INDEX "bookings_to_expire" ON "bookings" USING btree ("respond_by") WHERE status = 'requested';--> statement-breakpoint
CREATE INDEX "bookings_to_complete" ON "bookings" USING btree ("claim_by") WHERE status = 'returned';--> statement-breakpoint
CREATE INDEX "bookings_to_remind" ON "bookings" USING btree ("remind_at") WHERE remind_at is not null;--> statement-breakpoint
CREATE INDEX "bookings_awaiting_pickup" ON "bookings" USING btree ("starts_at") WHERE status = 'accepted' and stuck_in is distinct from 'accepted';--> statement-breakpoint
CREATE INDEX "bookings_awaiting_return" ON "bookings" USING btree ("due_at") WHERE status = 'active' and stuck_in is distinct from 'active';--> statement-breakpoint
CREATE INDEX "bookings_to_review_by_owner" ON "bookings" USING btree ("owner_id") WHERE review_by is not null;--> statement-breakpoint
CREATE INDEX "bookings_to_publish" ON "bookings" USING btree ("review_by") WHERE review_by is not null;--> statement-breakpoint
CREATE INDEX "conversation_trips_conversation_id_index" ON "conversation_trips" USING btree ("conversation_id");--> statement-breakpoint
CREATE UNIQUE INDEX "conversations_with_owner" ON "conversations" USING btree ("listing_id","starter_id") WHERE kind = 'owner';--> statement-breakpoint
CREATE INDEX "inbox_groups_user_id_activity_index" ON "inbox_groups" USING btree ("user_id","activity");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_conversation_id_seq_index" ON "messages" USING btree ("conversation_id","seq");--> statement-breakpoint
CREATE INDEX "threads_user_id_activity_index" ON "threads" USING btree ("user_id","activity");--> statement-breakpoint
CREATE INDEX "threads_user_id_group_id_activity_index" ON "threads" USING btree ("user_id","group_id","activity");--> statement-breakpoint
CREATE INDEX "threads_unread" ON "threads" USING btree ("user_id","activity") WHERE unread_count > 0;--> statement-breakpoint
CREATE INDEX "threads_to_mail" ON "threads" USING btree ("mail_due_at") WHERE mail_due_at is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "claims_booking_id_index" ON "claims" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "claims_open" ON "claims" USING btree ("created_at","id") WHERE decided_at is null;--> statement-breakpoint
CREATE INDEX "claims_open_by_owner" ON "claims" USING btree ("owner_id") WHERE decided_at is null;--> statement-breakpoint
CREATE INDEX "blocked_dates_booking_id_index" ON "blocked_dates" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "listings_owner_id_created_at_id_index" ON "listings" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE INDEX "listings_created_at_id_index" ON "listings" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "listings_look_up" ON "listings" USING gin (translate(lower(title || ' ' || coalesce(approx_city, '')), 'áàâäãåéèêëíìîïóòôöõúùûüýñçÁÀÂÄÃÅÉÈÊËÍÌÎÏÓÒÔÖÕÚÙÛÜÝÑÇ’', 'aaaaaaeeeeiiiiooooouuuuyncaaaaaaeeeeiiiiooooouuuuync''') gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "listings_search" ON "listings" USING gist ("type","hitch","pos","capacity_lb","length_ft","day_price_cents",coalesce(empty_weight_lb, 0)) WHERE status = 'active' and (type is not null or hitch is not null);--> statement-breakpoint
CREATE INDEX "listings_nearby" ON "listings" USING gist ("pos","capacity_lb","length_ft","day_price_cents",coalesce(empty_weight_lb, 0)) WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "listings_pins" ON "listings" USING btree (floor(public_lng),"public_lat","public_lng","day_price_cents","id","type","hitch","capacity_lb","length_ft") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "notifications_user_id_serial_index" ON "notifications" USING btree ("user_id","serial");--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_user_id_once_key_index" ON "notifications" USING btree ("user_id","once_key");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("user_id") WHERE read_at is null;--> statement-breakpoint
CREATE INDEX "payment_operations_booking_id_seq_index" ON "payment_operations" USING btree ("booking_id","seq");--> statement-breakpoint
CREATE INDEX "operations_unsettled" ON "payment_operations" USING btree ("seq") WHERE status in ('pending', 'abandoned');--> statement-breakpoint
CREATE INDEX "operations_needing_attention" ON "payment_operations" USING btree ("seq") WHERE needs_attention;--> statement-breakpoint
CREATE INDEX "operations_unapproved_cards" ON "payment_operations" USING btree ("user_id","attempted_at") WHERE kind = 'authorize' and status <> 'succeeded';--> statement-breakpoint
CREATE UNIQUE INDEX "payouts_booking_id_kind_index" ON "payouts" USING btree ("booking_id","kind");--> statement-breakpoint
CREATE INDEX "payouts_by_owner" ON "payouts" USING btree ("owner_id","counts_on","id","listing_id","status","amount_cents");--> statement-breakpoint
CREATE INDEX "payouts_listing_id_counts_on_index" ON "payouts" USING btree ("listing_id","counts_on");--> statement-breakpoint
CREATE INDEX "payouts_unpaid" ON "payouts" USING btree ("owner_id") WHERE status <> 'paid';--> statement-breakpoint
CREATE INDEX "payouts_to_release" ON "payouts" USING btree ("release_at") WHERE status = 'pending' and waiting_for is null and operation_id is null;--> statement-breakpoint
CREATE INDEX "photos_owner_id_index" ON "photos" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "photos_unused" ON "photos" USING btree ("created_at") WHERE not in_use;--> statement-breakpoint
CREATE UNIQUE INDEX "reviews_booking_id_author_id_index" ON "reviews" USING btree ("booking_id","author_id");--> statement-breakpoint
CREATE INDEX "reviews_of_listing" ON "reviews" USING btree ("listing_id","created_at","id","stars") WHERE published;--> statement-breakpoint
CREATE INDEX "reviews_of_person" ON "reviews" USING btree ("subject_id","created_at","id","stars") WHERE published;--> statement-breakpoint
CREATE INDEX "blocks_blocker_id_created_at_blocked_id_index" ON "blocks" USING btree ("blocker_id","created_at","blocked_id");--> statement-breakpoint
CREATE INDEX "reports_subject_id_index" ON "reports" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "reports_listing_id_index" ON "reports" USING btree ("listing_id");--> statement-breakpoint
CREATE INDEX "reports_open" ON "reports" USING btree ("created_at","id") WHERE resolved_at is null;--> statement-breakpoint
CREATE INDEX "saved_trailers_user_id_seq_index" ON "saved_trailers" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "audit_entries_staff_email_id_index" ON "audit_entries" USING btree ("staff_email","id");--> statement-breakpoint
CREATE INDEX "audit_entries_action_id_index" ON "audit_entries" USING btree ("action","id");--> statement-breakpoint
CREATE INDEX "audit_entries_user_id_id_index" ON "audit_entries" USING btree ("user_id","id") WHERE "audit_entries"."user_id" is not null;--> statement-breakpoint
CREATE INDEX "audit_entries_listing_id_id_index" ON "audit_entries" USING btree ("listing_id","id") WHERE "audit_entries"."listing_id" is not null;--> statement-breakpoint
CREATE INDEX "audit_entries_booking_id_id_index" ON "audit_entries" USING btree ("booking_id","id") WHERE "audit_entries"."booking_id" is not null;--> statement-breakpoint
CREATE INDEX "sign_in_codes_window_ends_at_index" ON "sign_in_codes" USING btree ("window_ends_at");--> statement-breakpoint
CREATE UNIQUE INDEX "tickets_conversation_id_index" ON "tickets" USING btree ("conversation_id");--> statement-breakpoint
CREATE INDEX "tickets_status_since_number_index" ON "tickets" USING btree ("status","since","number");--> statement-breakpoint
CREATE INDEX "tickets_user_id_since_number_index" ON "tickets" USING btree ("user_id","since","number");--> statement-breakpoint
CREATE INDEX "tickets_booking_id_index" ON "tickets" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "tickets_in_hand" ON "tickets" USING btree ("assignee","since","number") WHERE status <> 'closed';--> statement-breakpoint
CREATE INDEX "id_checks_user_id_submitted_at_index" ON "id_checks" USING btree ("user_id","submitted_at");--> statement-breakpoint
CREATE UNIQUE INDEX "id_checks_one_pending" ON "id_checks" USING btree ("user_id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "id_checks_queue" ON "id_checks" USING btree ("submitted_at","id") WHERE status = 'pending';