CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only: % is not allowed', TG_TABLE_NAME, TG_OP;
END $$;
--> statement-breakpoint
CREATE TRIGGER ledger_entries_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER line_items_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON line_items
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE FUNCTION check_and_total_postings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM inserted GROUP BY posting_id HAVING sum(amount_cents) <> 0) THEN
    RAISE EXCEPTION 'A ledger posting must sum to zero';
  END IF;
  INSERT INTO public.ledger_subtotals (account, amount_cents, posted_at)
    SELECT account, sum(amount_cents), max(posted_at) FROM inserted GROUP BY account;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER ledger_entries_balanced AFTER INSERT ON ledger_entries
  REFERENCING NEW TABLE AS inserted FOR EACH STATEMENT EXECUTE FUNCTION check_and_total_postings();
--> statement-breakpoint
-- Each approved authorization becomes a charge. A refund is still owed while it is pending or
-- waits for an agent.
INSERT INTO charges (id, purpose, booking_id, subject_id, user_id, status, gateway_ref, card_brand,
  card_last4, held_cents, captured_cents, refunded_cents, refund_pending_cents, capture_id,
  created_at, captured_at)
SELECT hold.id, hold.purpose, hold.booking_id, hold.booking_id, hold.user_id,
  (CASE WHEN later.captured_at IS NOT NULL THEN 'captured'
    WHEN later.capture_id IS NOT NULL THEN 'capturing'
    WHEN later.has_void THEN 'released' ELSE 'held' END)::charge_status,
  hold.result_ref, b.card_brand, b.card_last4, hold.amount_cents,
  CASE WHEN later.captured_at IS NULL THEN 0 ELSE hold.amount_cents END,
  coalesce(later.refunded_cents, 0), coalesce(later.refund_pending_cents, 0), later.capture_id,
  hold.created_at, later.captured_at
FROM payment_operations hold
LEFT JOIN bookings b ON b.id = hold.booking_id AND b.payment_ref = hold.result_ref
CROSS JOIN LATERAL (
  SELECT max(created_at) FILTER (WHERE kind = 'capture' AND status = 'succeeded') AS captured_at,
    (array_agg(id) FILTER (WHERE kind = 'capture' AND status = 'pending'))[1] AS capture_id,
    bool_or(kind = 'void') AS has_void,
    sum(amount_cents) FILTER (WHERE kind = 'refund' AND status = 'succeeded') AS refunded_cents,
    sum(amount_cents) FILTER (WHERE kind = 'refund' AND (status = 'pending' OR needs_attention))
      AS refund_pending_cents
  FROM payment_operations WHERE booking_id = hold.booking_id AND target_ref = hold.result_ref) later
WHERE hold.kind = 'authorize' AND hold.status = 'succeeded'
ORDER BY hold.seq;
--> statement-breakpoint
UPDATE payment_operations o SET
  subject_id = booking_id,
  charge_id = (SELECT c.id FROM charges c
    WHERE c.booking_id = o.booking_id AND c.gateway_ref = o.target_ref AND o.kind <> 'payout'),
  details = CASE WHEN kind = 'authorize' AND status = 'pending' THEN jsonb_build_object(
    'context', details - 'cardBrand' - 'cardLast4',
    'card', jsonb_build_object('brand', details -> 'cardBrand', 'last4', details -> 'cardLast4'))
    ELSE details END;
--> statement-breakpoint
UPDATE bookings b SET
  charge_id = (SELECT c.id FROM charges c WHERE c.booking_id = b.id AND c.gateway_ref = b.payment_ref),
  capture_id = CASE WHEN status = 'requested' THEN capture_id END,
  capture_started_at = (SELECT (o.details ->> 'acceptedAt')::timestamptz
    FROM payment_operations o WHERE o.id = b.capture_id),
  price_terms = jsonb_build_object(
    'dayPriceCents', day_price_cents, 'weekPriceCents', NULL, 'monthPriceCents', NULL,
    'coverageTier', coverage_tier, 'coverageDayCents', coverage_cents / days,
    'coverageCapCents', CASE coverage_tier WHEN 'premium' THEN 3500000 WHEN 'standard' THEN 1500000 ELSE 0 END,
    'serviceFeePercent', 10, 'selectedExtras', '[]'::jsonb, 'selectedDelivery', NULL, 'taxRate', NULL);
--> statement-breakpoint
UPDATE payouts SET
  source_id = booking_id,
  return_check_at = CASE WHEN paid_at > now() - interval '7 days' THEN paid_at + interval '24 hours' END;
--> statement-breakpoint
INSERT INTO balances (booking_id, renter_id, owner_id, source, source_id, status, line_items,
  amount_cents, owner_cents, charge_id, created_at)
SELECT b.id, b.renter_id, b.owner_id, 'claim', claims.id,
  (CASE WHEN b.balance_due_cents > 0 THEN 'due' ELSE 'paid' END)::balance_status,
  jsonb_build_array(jsonb_build_object(
    'code', 'damage', 'label', 'Damage', 'quantity', 1, 'amountCents', balance_cents, 'payee', 'owner')),
  balance_cents, balance_cents,
  (SELECT c.id FROM charges c
    WHERE c.booking_id = b.id AND c.purpose = 'balance' AND c.status IN ('capturing', 'captured')),
  decided_at
FROM claims JOIN bookings b ON b.id = claims.booking_id
WHERE balance_cents > 0;
--> statement-breakpoint
INSERT INTO line_items (booking_id, source, source_id, code, label, quantity, amount_cents, payee, created_at)
SELECT id, 'trip', id, line.code, line.label, line.quantity, line.amount_cents, line.payee::payee, created_at
FROM bookings CROSS JOIN LATERAL (VALUES
  (1, 'rent', format('$%s × %s %s', replace(to_char(day_price_cents / 100.0, 'FM9,990.00'), '.00', ''),
    days, CASE days WHEN 1 THEN 'day' ELSE 'days' END), days, subtotal_cents, 'owner'),
  (2, 'coverage', initcap(coverage_tier::text) || ' coverage', days, coverage_cents, 'towfolk'),
  (3, 'service_fee', 'Service fee', 1, service_fee_cents, 'towfolk')
) line (position, code, label, quantity, amount_cents, payee)
WHERE line.amount_cents > 0
ORDER BY created_at, id, line.position;
--> statement-breakpoint
INSERT INTO line_items (booking_id, source, source_id, code, label, quantity, amount_cents, payee, created_at)
SELECT booking_id, 'goodwill', booking_id, 'goodwill', 'Refund from Towfolk', 1, -amount_cents, 'towfolk', created_at
FROM payment_operations
WHERE purpose = 'goodwill' AND (status <> 'failed' OR needs_attention)
ORDER BY seq;
--> statement-breakpoint
-- A cancellation reverses the trip's lines, adds what the owner kept, and offsets earlier goodwill.
INSERT INTO line_items (booking_id, source, source_id, code, label, quantity, amount_cents, payee, created_at)
SELECT b.id, 'cancellation', b.id, line.code, line.label, line.quantity, line.amount_cents, line.payee, h.at
FROM bookings b
JOIN booking_history h ON h.booking_id = b.id AND h.status = 'cancelled'
CROSS JOIN LATERAL (SELECT coalesce(sum(amount_cents), 0) AS cents FROM payouts
  WHERE booking_id = b.id AND kind = 'late_cancellation') kept
CROSS JOIN LATERAL (SELECT coalesce(sum(amount_cents), 0) AS cents FROM payment_operations
  WHERE booking_id = b.id AND kind = 'refund' AND purpose = 'trip'
    AND (status <> 'failed' OR needs_attention)) refunded
CROSS JOIN LATERAL (
  SELECT 1, seq, code, label, -quantity, -amount_cents, payee
    FROM line_items WHERE booking_id = b.id AND source = 'trip'
  UNION ALL SELECT 2, 0, 'late_cancellation', 'Late cancellation', 1, kept.cents, 'owner'
  UNION ALL SELECT 3, 0, 'goodwill', 'Refunded earlier', 1, b.total_cents - kept.cents - refunded.cents, 'towfolk'
) line (position, seq, code, label, quantity, amount_cents, payee)
WHERE b.accepted_at IS NOT NULL AND line.amount_cents <> 0
ORDER BY h.seq, line.position, line.seq;
--> statement-breakpoint
INSERT INTO line_items (booking_id, source, source_id, code, label, quantity, amount_cents, payee, created_at)
SELECT balances.booking_id, 'claim', source_id, 'damage', 'Damage', 1, amount_cents, 'owner', captured_at
FROM balances JOIN charges ON charges.id = balances.charge_id
WHERE balances.status = 'paid';
--> statement-breakpoint
INSERT INTO ledger_entries (posting_id, event, account, amount_cents, booking_id, operation_id, posted_at)
SELECT posting_id, event, entry.account::ledger_account, entry.amount_cents, booking_id, operation_id, posted_at
FROM (
  SELECT id, kind::text, booking_id, id, created_at, amount_cents,
    CASE kind WHEN 'capture' THEN 'gateway' WHEN 'refund' THEN 'renter_payable' ELSE 'owner_payable' END,
    CASE kind WHEN 'capture' THEN 'renter_payable' ELSE 'gateway' END
  FROM payment_operations WHERE status = 'succeeded' AND kind IN ('capture', 'refund', 'payout')
  UNION ALL
  SELECT md5('line item ' || l.seq)::uuid, source::text, booking_id, NULL,
    CASE source WHEN 'trip' THEN b.accepted_at ELSE l.created_at END, amount_cents, 'renter_payable',
    CASE code WHEN 'coverage' THEN 'coverage_income' WHEN 'service_fee' THEN 'service_fee_income'
      WHEN 'goodwill' THEN 'goodwill_expense' ELSE 'owner_payable' END
  FROM line_items l JOIN bookings b ON b.id = l.booking_id WHERE b.accepted_at IS NOT NULL
  UNION ALL
  SELECT id, 'coverage_award', booking_id, NULL, decided_at, covered_cents, 'claims_expense', 'owner_payable'
  FROM claims WHERE covered_cents > 0
) transfer (posting_id, event, booking_id, operation_id, posted_at, cents, debit, credit)
CROSS JOIN LATERAL (VALUES (debit, cents), (credit, -cents)) entry (account, amount_cents)
ORDER BY posted_at, posting_id;
--> statement-breakpoint
ALTER TABLE "bookings" ALTER COLUMN "price_terms" SET NOT NULL, ALTER COLUMN "charge_id" SET NOT NULL,
  DROP COLUMN "payment_ref", DROP COLUMN "card_brand", DROP COLUMN "card_last4";
--> statement-breakpoint
ALTER TABLE "payment_operations" ALTER COLUMN "subject_id" SET NOT NULL;
--> statement-breakpoint
ALTER TABLE "payouts" ALTER COLUMN "source_id" SET NOT NULL;
