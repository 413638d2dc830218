-- What changes bookings other than a request about one of them. The lock order
-- is that of 052_seats.sql.

-- Returns whether it released the booking. The caller holds the class lock and promotes afterwards.
CREATE FUNCTION release_booking_if_uncovered(
  p_booking bookings, p_class class_sessions, p_now timestamptz, p_today date
) RETURNS boolean LANGUAGE plpgsql AS $$
DECLARE
  refusal text := get_cover_refusal(p_booking.member_id, p_class.branch_id, p_class.date, p_today);
BEGIN
  IF refusal IS NULL THEN
    RETURN false;
  END IF;
  PERFORM release_booking(p_booking, 'coverEnded', false, p_now);
  PERFORM notify_booking_member(
    p_booking, 'Booking cancelled: %1$s',
    'We took you off %1$s on %2$s, because your membership ' || CASE refusal
      WHEN 'membership_frozen' THEN 'is frozen on that day.'
      WHEN 'branch_not_covered' THEN 'doesn’t include that branch.'
      ELSE 'doesn’t cover that day.'
    END,
    'urgent', p_now
  );
  RETURN true;
END $$;

-- The caller holds the lock on the member's row.
CREATE FUNCTION release_uncovered_bookings(p_member_id uuid, p_now timestamptz, p_today date)
RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  class class_sessions;
  booking bookings;
BEGIN
  -- Covered classes are locked too: a concurrent move could take one out of cover.
  FOR class IN
    SELECT * FROM class_sessions
    WHERE starts_at > p_now AND id = ANY (ARRAY(
      SELECT session_id FROM bookings
      WHERE member_id = p_member_id AND starts_at > p_now AND status IN ('booked', 'waitlisted')
    ))
    ORDER BY id FOR NO KEY UPDATE
  LOOP
    SELECT * INTO booking FROM bookings
    WHERE session_id = class.id AND member_id = p_member_id AND status IN ('booked', 'waitlisted');
    CONTINUE WHEN NOT FOUND;
    IF release_booking_if_uncovered(booking, class, p_now, p_today) THEN
      PERFORM promote_waitlist(class.id, p_now);
    END IF;
  END LOOP;
END $$;

CREATE FUNCTION remove_late_marks(p_session_id uuid, p_now timestamptz)
RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  booking bookings;
BEGIN
  FOR booking IN UPDATE bookings SET late = false WHERE session_id = p_session_id AND late RETURNING * LOOP
    PERFORM record_booking_event(booking, 'lateMarkRemoved', p_now);
  END LOOP;
END $$;

-- Applies a new time or branch of p_class to its bookings.
CREATE FUNCTION move_bookings(
  p_class class_sessions, p_previous class_sessions, p_now timestamptz, p_today date
) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  booking bookings;
  is_future boolean := p_class.starts_at > p_now;
BEGIN
  UPDATE bookings SET starts_at = p_class.starts_at WHERE session_id = p_class.id;
  -- A change from one past time to another only corrects the record.
  IF NOT is_future AND p_previous.starts_at <= p_now THEN
    RETURN;
  END IF;

  PERFORM remove_late_marks(p_class.id, p_now);
  FOR booking IN
    UPDATE bookings
    SET moved_from = p_previous.starts_at, reminded = false,
      status = CASE WHEN is_future AND status <> 'waitlisted' THEN 'booked' ELSE status END
    WHERE session_id = p_class.id AND status <> 'cancelled'
    RETURNING *
  LOOP
    PERFORM record_booking_event(booking, 'moved', p_now);
    IF is_future THEN
      CONTINUE WHEN release_booking_if_uncovered(booking, p_class, p_now, p_today);
    END IF;
    PERFORM notify_booking_member(
      booking, 'Class moved: %1$s',
      '%1$s is now on %2$s. If that doesn’t suit you, cancelling is free until it starts.',
      'urgent', p_now
    );
  END LOOP;
END $$;

-- Cancelling a class that has ended notifies nobody. The caller holds the class lock.
CREATE FUNCTION cancel_class(p_session_id uuid, p_now timestamptz)
RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  has_ended boolean;
  booking bookings;
BEGIN
  UPDATE class_sessions SET cancelled = true WHERE id = p_session_id
  RETURNING starts_at + make_interval(mins => duration_min) <= p_now INTO has_ended;
  PERFORM remove_late_marks(p_session_id, p_now);
  FOR booking IN SELECT * FROM bookings WHERE session_id = p_session_id AND status <> 'cancelled' LOOP
    PERFORM release_booking(booking, 'classCancelled', false, p_now);
    CONTINUE WHEN has_ended;
    PERFORM notify_booking_member(
      booking, 'Class cancelled: %1$s', 'Sorry, the gym has cancelled %1$s on %2$s.', 'urgent', p_now
    );
  END LOOP;
END $$;

-- Creates or updates a class. Changes nothing if p_session_id belongs to another gym.
CREATE FUNCTION save_class(
  p_gym_id uuid, p_session_id uuid, p_branch_id uuid, p_name text, p_category text,
  p_coach_name text, p_description text, p_date date, p_starts_at timestamptz,
  p_duration_min integer, p_capacity integer, p_now timestamptz, p_today date
) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  previous class_sessions;
  class class_sessions;
BEGIN
  INSERT INTO class_sessions (
    id, gym_id, branch_id, name, category, coach_name, description, date, starts_at, duration_min, capacity
  ) VALUES (
    p_session_id, p_gym_id, p_branch_id, p_name, p_category, p_coach_name, p_description,
    p_date, p_starts_at, p_duration_min, p_capacity
  ) ON CONFLICT (id) DO NOTHING;
  IF FOUND THEN
    RETURN;
  END IF;

  previous := lock_class(p_gym_id, p_session_id);
  UPDATE class_sessions
  SET branch_id = p_branch_id, name = p_name, category = p_category, coach_name = p_coach_name,
    description = p_description, date = p_date, starts_at = p_starts_at,
    duration_min = p_duration_min, capacity = p_capacity
  WHERE id = previous.id
  RETURNING * INTO class;
  IF (class.starts_at, class.branch_id) <> (previous.starts_at, previous.branch_id) THEN
    PERFORM move_bookings(class, previous, p_now, p_today);
  END IF;
  PERFORM promote_waitlist(class.id, p_now);
END $$;

-- Writes the Inbox item of each reminder that is due. The phone raises the alert.
CREATE FUNCTION create_due_reminders(p_now timestamptz) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  booking bookings;
BEGIN
  FOR booking IN
    UPDATE bookings SET reminded = true
    WHERE id = ANY (ARRAY(
      SELECT due.id FROM class_sessions AS class
      JOIN bookings AS due ON due.session_id = class.id
      JOIN notification_prefs AS prefs USING (member_id)
      -- The longest lead time bounds the index range.
      WHERE class.starts_at > p_now AND class.starts_at <= p_now + interval '120 minutes'
        AND class.starts_at <= p_now + make_interval(mins => prefs.reminder_lead_min)
        AND due.status = 'booked' AND NOT due.reminded
      -- This holds no class lock, so it must not wait. The next run takes the skipped rows.
      FOR NO KEY UPDATE OF due SKIP LOCKED
    ))
    RETURNING *
  LOOP
    PERFORM notify_booking_member(booking, 'Coming up: %1$s', '%1$s starts on %2$s.', 'silent', p_now);
  END LOOP;
END $$;
