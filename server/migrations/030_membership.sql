-- One row for each term. The back office writes the office_ columns; the
-- generated columns add what the member did.
CREATE TABLE memberships (
  id uuid PRIMARY KEY,
  gym_id uuid NOT NULL,
  member_id uuid NOT NULL,
  plan_name text NOT NULL,
  branch_ids uuid[] NOT NULL,
  start_date date NOT NULL,
  office_end_date date NOT NULL,
  office_renewal_date date,
  office_auto_renew boolean NOT NULL,
  freeze_days_allowed integer NOT NULL,
  freeze_days_used integer NOT NULL DEFAULT 0,
  auto_renew_cancelled_at timestamptz(3),
  cancelled_at timestamptz(3),
  end_date date NOT NULL GENERATED ALWAYS AS (office_end_date + freeze_days_used) STORED,
  auto_renew boolean NOT NULL
    GENERATED ALWAYS AS (office_auto_renew AND auto_renew_cancelled_at IS NULL AND cancelled_at IS NULL) STORED,
  FOREIGN KEY (gym_id, member_id) REFERENCES members (gym_id, id)
);
CREATE INDEX ON memberships (member_id, start_date);
CREATE INDEX ON memberships (gym_id, auto_renew_cancelled_at, id) WHERE auto_renew_cancelled_at IS NOT NULL;

CREATE TABLE freeze_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  gym_id uuid NOT NULL,
  member_id uuid NOT NULL,
  membership_id uuid NOT NULL REFERENCES memberships,
  start_date date NOT NULL,
  days integer NOT NULL CHECK (days > 0),
  status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected')),
  created_at timestamptz(3) NOT NULL,
  end_date date NOT NULL GENERATED ALWAYS AS (start_date + days - 1) STORED,
  FOREIGN KEY (gym_id, member_id) REFERENCES members (gym_id, id)
);
CREATE INDEX ON freeze_requests (member_id);
CREATE INDEX ON freeze_requests (gym_id, created_at, id);
CREATE UNIQUE INDEX freeze_requests_one_pending ON freeze_requests (member_id) WHERE status = 'pending';

-- A term awaits renewal while it auto-renews and the back office has sent no
-- later term. It then stays valid for 3 days past end_date.
CREATE VIEW membership_terms AS
SELECT term.*, renewal.awaits_renewal,
  term.end_date + CASE WHEN renewal.awaits_renewal THEN 3 ELSE 0 END AS last_valid_date
FROM memberships AS term
CROSS JOIN LATERAL (
  SELECT term.auto_renew AND NOT EXISTS (
    SELECT FROM memberships AS later
    WHERE later.member_id = term.member_id AND later.start_date > term.start_date
  ) AS awaits_renewal
) AS renewal;

-- The terms that admit the member on p_date. A member with none is lapsed.
CREATE FUNCTION list_valid_terms(p_member_id uuid, p_date date)
RETURNS SETOF membership_terms LANGUAGE sql STABLE AS $$
  SELECT * FROM membership_terms
  WHERE member_id = p_member_id AND cancelled_at IS NULL
    AND p_date BETWEEN start_date AND last_valid_date
$$;

-- The approved freezes of the member that include p_date.
CREATE FUNCTION list_effective_freezes(p_member_id uuid, p_date date)
RETURNS SETOF freeze_requests LANGUAGE sql STABLE AS $$
  SELECT * FROM freeze_requests
  WHERE member_id = p_member_id AND status = 'approved'
    AND p_date BETWEEN start_date AND end_date
$$;

CREATE FUNCTION get_membership_status(p_membership_id uuid, p_today date)
RETURNS text LANGUAGE sql STABLE AS $$
  SELECT CASE
    WHEN term.cancelled_at IS NOT NULL THEN 'cancelled'
    WHEN term.id NOT IN (SELECT id FROM list_valid_terms(term.member_id, p_today)) THEN 'expired'
    WHEN EXISTS (SELECT FROM list_effective_freezes(term.member_id, p_today)) THEN 'frozen'
    WHEN EXISTS (
      SELECT FROM freeze_requests WHERE member_id = term.member_id AND status = 'pending'
    ) THEN 'freezePending'
    ELSE 'active'
  END
  FROM memberships AS term
  WHERE term.id = p_membership_id
$$;
