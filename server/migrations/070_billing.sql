CREATE TABLE payment_pages (
  gym_id uuid PRIMARY KEY REFERENCES gyms,
  -- NULL turns top-ups off. The secret stays, to verify late confirmations.
  url text,
  webhook_secret text NOT NULL
);

-- The member's payment writes only wallet_paid_on, and the back office writes the rest.
CREATE TABLE invoices (
  id uuid PRIMARY KEY,
  gym_id uuid NOT NULL,
  member_id uuid NOT NULL,
  number text,
  date date NOT NULL,
  due_date date,
  description text NOT NULL,
  search_text text NOT NULL,
  amount_minor bigint NOT NULL CHECK (amount_minor >= 0),
  currency text NOT NULL,
  period jsonb,
  lines jsonb NOT NULL,
  tax_minor bigint,
  tax_label text,
  office_status text NOT NULL CHECK (office_status IN ('paid', 'due', 'failed')),
  office_paid_on date,
  office_payment_method text,
  office_failure_reason text,
  office_refund jsonb,
  wallet_paid_on date,
  status text NOT NULL
    GENERATED ALWAYS AS (CASE WHEN wallet_paid_on IS NULL THEN office_status ELSE 'paid' END) STORED,
  FOREIGN KEY (gym_id, member_id) REFERENCES members (gym_id, id)
);
CREATE INDEX ON invoices (member_id, date, id);

CREATE TABLE invoice_pdfs (
  invoice_id uuid PRIMARY KEY REFERENCES invoices,
  content bytea NOT NULL
);

-- The ledger. A wallet's balance is the balance_after_minor of its last succeeded row.
CREATE TABLE wallet_txns (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- A top-up takes a new number when it succeeds, so this is the order of the running balance.
  sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  gym_id uuid NOT NULL,
  member_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('topup', 'charge', 'refund')),
  amount_minor bigint NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'succeeded', 'failed')),
  failure_reason text CHECK (failure_reason IN ('declined', 'abandoned')),
  description text,
  invoice_id uuid REFERENCES invoices,
  balance_after_minor bigint CHECK (balance_after_minor >= 0),
  created_at timestamptz(3) NOT NULL,
  posted_at timestamptz(3) NOT NULL,
  -- The date of posted_at in the gym's zone.
  posted_on date NOT NULL,
  CHECK ((kind = 'charge') = (amount_minor <= 0)),
  CHECK ((status = 'succeeded') = (balance_after_minor IS NOT NULL)),
  CHECK ((status = 'failed') = (failure_reason IS NOT NULL)),
  CHECK (kind = 'topup' OR status = 'succeeded'),
  FOREIGN KEY (gym_id, member_id) REFERENCES members (gym_id, id)
);
CREATE INDEX ON wallet_txns (member_id, sequence_number);
CREATE INDEX ON wallet_txns (gym_id, sequence_number);
CREATE INDEX ON wallet_txns (invoice_id) WHERE invoice_id IS NOT NULL;
CREATE INDEX ON wallet_txns (member_id) WHERE status = 'pending';

CREATE FUNCTION reject_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'wallet_txns row % has succeeded and is immutable', OLD.id;
END $$;

CREATE TRIGGER reject_ledger_change BEFORE UPDATE OR DELETE ON wallet_txns
FOR EACH ROW WHEN (OLD.status = 'succeeded') EXECUTE FUNCTION reject_ledger_change();

-- What a member was billed, paid and refunded. Top-ups are absent: money counts
-- as paid when it leaves the wallet.
CREATE FUNCTION list_statement_entries(p_member_id uuid)
RETURNS TABLE (
  date date, type text, number text, description text, status text, currency text,
  billed_minor bigint, paid_minor bigint, refunded_minor bigint, sort_order bigint
) LANGUAGE sql STABLE AS $$
  SELECT entry.date, entry.type, invoices.number, invoices.description, entry.status, invoices.currency,
    entry.billed_minor, entry.paid_minor, entry.refunded_minor, entry.sort_order
  FROM invoices
  CROSS JOIN LATERAL (
    SELECT CASE WHEN office_status = 'paid' AND wallet_paid_on IS NULL
      THEN coalesce(office_paid_on, invoices.date) END AS collected_on
  ) AS collection
  CROSS JOIN LATERAL (VALUES
    -- A payment on the invoice's own date shares the invoice's entry.
    (invoices.date, 'invoice', invoices.status, amount_minor,
      CASE WHEN collected_on = invoices.date THEN amount_minor ELSE 0 END, 0, -3),
    (nullif(collected_on, invoices.date), 'payment', NULL, 0, amount_minor, 0, -2),
    ((office_refund ->> 'date')::date, 'refund', NULL, 0, 0, (office_refund ->> 'amountMinor')::bigint, -1)
  ) AS entry (date, type, status, billed_minor, paid_minor, refunded_minor, sort_order)
  WHERE invoices.member_id = p_member_id AND entry.date IS NOT NULL
  UNION ALL
  SELECT txn.posted_on,
    CASE WHEN kind = 'refund' THEN 'walletRefund' WHEN invoice_id IS NULL THEN 'walletPurchase' ELSE 'walletPayment' END,
    (SELECT invoices.number FROM invoices WHERE invoices.id = invoice_id), txn.description, NULL, gyms.currency,
    CASE WHEN invoice_id IS NULL THEN greatest(-amount_minor, 0) ELSE 0 END,
    greatest(-amount_minor, 0), greatest(amount_minor, 0), sequence_number
  FROM wallet_txns AS txn
  JOIN gyms ON gyms.id = txn.gym_id
  WHERE txn.member_id = p_member_id AND kind <> 'topup'
$$;
