-- The lock on a class row guards its counts and all its bookings.
CREATE TABLE class_sessions (
  id uuid PRIMARY KEY,
  gym_id uuid NOT NULL,
  branch_id uuid NOT NULL,
  name text NOT NULL,
  category text NOT NULL,
  coach_name text NOT NULL,
  description text NOT NULL,
  -- The date of starts_at in the gym's zone.
  date date NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  duration_min integer NOT NULL CHECK (duration_min BETWEEN 1 AND 1440),
  capacity integer NOT NULL,
  booked_count integer NOT NULL DEFAULT 0,
  waitlist_count integer NOT NULL DEFAULT 0,
  cancelled boolean NOT NULL DEFAULT false,
  FOREIGN KEY (gym_id, branch_id) REFERENCES branches (gym_id, id)
) WITH (fillfactor = 80);
CREATE INDEX ON class_sessions (gym_id, starts_at, id);
CREATE INDEX ON class_sessions (branch_id, starts_at, id);
CREATE INDEX ON class_sessions (starts_at);

CREATE TYPE booking_status AS ENUM ('booked', 'waitlisted', 'cancelled', 'attended', 'noShow');
CREATE TYPE booking_cancel_reason AS ENUM ('member', 'desk', 'classCancelled', 'coverEnded');

CREATE SEQUENCE waitlist_queue_numbers;

CREATE TABLE bookings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  member_id uuid NOT NULL REFERENCES members,
  session_id uuid NOT NULL REFERENCES class_sessions,
  -- A copy of class_sessions.starts_at, so that one index pages a member's bookings.
  starts_at timestamptz(3) NOT NULL,
  status booking_status NOT NULL,
  queue_number bigint CHECK ((queue_number IS NOT NULL) = (status = 'waitlisted')),
  late boolean NOT NULL DEFAULT false,
  cancel_reason booking_cancel_reason,
  promoted_at timestamptz(3),
  moved_from timestamptz(3),
  reminded boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (session_id, member_id)
) WITH (fillfactor = 90);
CREATE INDEX ON bookings (member_id, starts_at, id);
-- No index mentions status, which keeps booking and cancelling heap-only updates.
CREATE INDEX ON bookings (session_id, queue_number) WHERE queue_number IS NOT NULL;

CREATE TABLE booking_events (
  booking_id uuid NOT NULL REFERENCES bookings,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  type text NOT NULL,
  occurred_at timestamptz(3) NOT NULL,
  class_starts_at timestamptz(3) NOT NULL,
  PRIMARY KEY (booking_id, sequence_number)
);

-- Why the member may not book a class on p_date at p_branch_id, or NULL if they
-- may. A term that awaits renewal covers every later date until it lapses.
CREATE FUNCTION get_cover_refusal(p_member_id uuid, p_branch_id uuid, p_date date, p_today date)
RETURNS text LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (
    SELECT CASE
      WHEN count(*) = 0 THEN 'date_not_covered'
      WHEN NOT bool_or(p_branch_id = ANY (branch_ids)) THEN 'branch_not_covered'
      WHEN EXISTS (SELECT FROM list_effective_freezes(p_member_id, p_date)) THEN 'membership_frozen'
    END
    FROM membership_terms
    WHERE member_id = p_member_id AND cancelled_at IS NULL AND start_date <= p_date
      AND (p_date <= last_valid_date OR (awaits_renewal AND p_today <= last_valid_date))
  );
END $$;

-- How a booking reads once its class has ended or the member has cancelled it.
CREATE FUNCTION get_booking_outcome(p_status booking_status, p_late boolean, p_reason booking_cancel_reason)
RETURNS text LANGUAGE sql IMMUTABLE AS $$
  SELECT CASE
    WHEN p_status = 'attended' THEN 'attended'
    WHEN p_status = 'noShow' THEN 'noShow'
    WHEN p_status = 'booked' THEN 'notRecorded'
    WHEN p_status = 'waitlisted' THEN 'noSpot'
    WHEN p_reason <> 'member' THEN 'gymCancelled'
    WHEN p_late THEN 'lateCancel'
    ELSE 'cancelled'
  END
$$;
