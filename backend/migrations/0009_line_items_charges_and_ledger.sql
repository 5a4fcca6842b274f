CREATE TYPE "public"."balance_status" AS ENUM('due', 'paid', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."ledger_account" AS ENUM('gateway', 'renter_payable', 'owner_payable', 'tax_payable', 'service_fee_income', 'coverage_income', 'claims_expense', 'goodwill_expense');--> statement-breakpoint
CREATE TYPE "public"."line_item_source" AS ENUM('trip', 'change', 'cancellation', 'goodwill', 'bill', 'claim');--> statement-breakpoint
CREATE TYPE "public"."payee" AS ENUM('owner', 'towfolk', 'tax');--> statement-breakpoint
CREATE TYPE "public"."charge_status" AS ENUM('held', 'capturing', 'captured', 'released');--> statement-breakpoint
ALTER TYPE "public"."operation_purpose" ADD VALUE 'change';--> statement-breakpoint
ALTER TYPE "public"."operation_purpose" ADD VALUE 'bill';--> statement-breakpoint
ALTER TYPE "public"."payout_kind" ADD VALUE 'change';--> statement-breakpoint
ALTER TYPE "public"."payout_kind" ADD VALUE 'bill';--> statement-breakpoint
ALTER TYPE "public"."payout_wait" ADD VALUE 'suspension';--> statement-breakpoint
ALTER TYPE "public"."payout_wait" ADD VALUE 'account_change';--> statement-breakpoint
CREATE TABLE "balances" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"booking_id" uuid NOT NULL,
	"renter_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"source" "line_item_source" NOT NULL,
	"source_id" uuid NOT NULL,
	"status" "balance_status" DEFAULT 'due' NOT NULL,
	"line_items" jsonb NOT NULL,
	"amount_cents" integer NOT NULL,
	"owner_cents" integer NOT NULL,
	"lowered_cents" integer DEFAULT 0 NOT NULL,
	"waived_cents" integer DEFAULT 0 NOT NULL,
	"charge_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"seq" bigserial PRIMARY KEY NOT NULL,
	"posting_id" uuid NOT NULL,
	"event" text NOT NULL,
	"account" "ledger_account" NOT NULL,
	"amount_cents" integer NOT NULL,
	"booking_id" uuid NOT NULL,
	"operation_id" uuid,
	"posted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledger_subtotals" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"account" "ledger_account" NOT NULL,
	"amount_cents" bigint NOT NULL,
	"posted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "line_items" (
	"seq" bigserial PRIMARY KEY NOT NULL,
	"booking_id" uuid NOT NULL,
	"source" "line_item_source" NOT NULL,
	"source_id" uuid NOT NULL,
	"code" text NOT NULL,
	"label" text NOT NULL,
	"quantity" integer NOT NULL,
	"amount_cents" integer NOT NULL,
	"payee" "payee" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "charges" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigserial NOT NULL,
	"purpose" "operation_purpose" NOT NULL,
	"booking_id" uuid NOT NULL,
	"subject_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"status" charge_status DEFAULT 'held' NOT NULL,
	"gateway_ref" text NOT NULL,
	"payment_method_id" uuid,
	"card_brand" text,
	"card_last4" text,
	"held_cents" integer NOT NULL,
	"captured_cents" integer DEFAULT 0 NOT NULL,
	"refunded_cents" integer DEFAULT 0 NOT NULL,
	"refund_pending_cents" integer DEFAULT 0 NOT NULL,
	"capture_id" uuid,
	"refusal" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	"captured_at" timestamp (3) with time zone,
	CONSTRAINT "charges_refunds_within_capture" CHECK (refund_pending_cents >= 0 and refunded_cents + refund_pending_cents <= captured_cents)
);
--> statement-breakpoint
CREATE TABLE "payment_methods" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigserial NOT NULL,
	"user_id" uuid NOT NULL,
	"gateway_ref" text,
	"brand" text NOT NULL,
	"last4" text NOT NULL,
	"exp_month" integer NOT NULL,
	"exp_year" integer NOT NULL,
	"is_saved" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
DROP INDEX "payouts_booking_id_kind_index";--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "price_terms" jsonb;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "tax_cents" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "charge_id" uuid;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "payment_method_id" uuid;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "capture_started_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "kept_by_renter" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "payment_operations" ADD COLUMN "subject_id" uuid;--> statement-breakpoint
ALTER TABLE "payment_operations" ADD COLUMN "charge_id" uuid;--> statement-breakpoint
ALTER TABLE "payment_operations" ADD COLUMN "delayed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "payment_operations" ADD COLUMN "retry_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "payout_accounts" ADD COLUMN "account_type" text DEFAULT 'checking' NOT NULL;--> statement-breakpoint
ALTER TABLE "payout_accounts" ADD COLUMN "held_until" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "payouts" ADD COLUMN "source_id" uuid;--> statement-breakpoint
ALTER TABLE "payouts" ADD COLUMN "charged_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "payouts" ADD COLUMN "return_check_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "balances" ADD CONSTRAINT "balances_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "balances" ADD CONSTRAINT "balances_renter_id_users_id_fk" FOREIGN KEY ("renter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "balances" ADD CONSTRAINT "balances_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "balances" ADD CONSTRAINT "balances_charge_id_charges_id_fk" FOREIGN KEY ("charge_id") REFERENCES "public"."charges"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "line_items" ADD CONSTRAINT "line_items_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_payment_method_id_payment_methods_id_fk" FOREIGN KEY ("payment_method_id") REFERENCES "public"."payment_methods"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_methods" ADD CONSTRAINT "payment_methods_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "balances_booking_id_source_source_id_index" ON "balances" USING btree ("booking_id","source","source_id");--> statement-breakpoint
CREATE INDEX "balances_due_by_renter" ON "balances" USING btree ("renter_id") WHERE status = 'due';--> statement-breakpoint
CREATE INDEX "balances_due_by_owner" ON "balances" USING btree ("owner_id") WHERE status = 'due';--> statement-breakpoint
CREATE INDEX "ledger_entries_posted_at_index" ON "ledger_entries" USING btree ("posted_at");--> statement-breakpoint
CREATE INDEX "ledger_entries_booking_id_index" ON "ledger_entries" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "line_items_booking_id_seq_index" ON "line_items" USING btree ("booking_id","seq");--> statement-breakpoint
CREATE INDEX "charges_booking_id_seq_index" ON "charges" USING btree ("booking_id","seq");--> statement-breakpoint
CREATE INDEX "payment_methods_user_id_is_saved_seq_index" ON "payment_methods" USING btree ("user_id","is_saved","seq");--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_charge_id_charges_id_fk" FOREIGN KEY ("charge_id") REFERENCES "public"."charges"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_payment_method_id_payment_methods_id_fk" FOREIGN KEY ("payment_method_id") REFERENCES "public"."payment_methods"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_operations" ADD CONSTRAINT "payment_operations_charge_id_charges_id_fk" FOREIGN KEY ("charge_id") REFERENCES "public"."charges"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "payout_accounts_on_hold" ON "payout_accounts" USING btree ("held_until") WHERE held_until is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "payouts_booking_id_kind_source_id_index" ON "payouts" USING btree ("booking_id","kind","source_id");--> statement-breakpoint
CREATE INDEX "payouts_to_check" ON "payouts" USING btree ("return_check_at") WHERE return_check_at is not null;
