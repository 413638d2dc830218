-- Every transaction takes its locks in this order, which rules out deadlocks:
--   1. one members row, or several exclusively and by id
--   2. class_sessions rows, by id
--   3. the device sync rows (request_device_sync) of one member, or of those locked exclusively
--
-- A refusal is returned and not raised, because the pool discards a connection
-- whose query failed.

CREATE VIEW booking_details AS
SELECT booking.id, booking.member_id, booking.session_id, booking.status, booking.created_at,
  booking.late, booking.cancel_reason, booking.promoted_at, booking.moved_from, booking.starts_at,
  get_booking_outcome(booking.status, booking.late, booking.cancel_reason) AS outcome,
  -- Counted from the back, so that joining a long waitlist counts nothing under the class lock.
  CASE WHEN booking.status = 'waitlisted' THEN class.waitlist_count - (
    SELECT count(*) FROM bookings AS queued
    WHERE queued.session_id = booking.session_id AND queued.queue_number > booking.queue_number
  ) END AS waitlist_pos,
  CASE WHEN booking.status = 'attended' THEN (
    SELECT rating FROM reviews
    WHERE reviews.session_id = booking.session_id AND reviews.member_id = booking.member_id
  ) END AS rating,
  class.branch_id, class.name, class.category, class.coach_name, class.description, class.date,
  class.duration_min, class.capacity, class.booked_count, class.waitlist_count, class.cancelled
FROM bookings AS booking
JOIN class_sessions AS class ON class.id = booking.session_id;

-- Returns a row of NULLs if the gym has no such class.
CREATE FUNCTION lock_class(p_gym_id uuid, p_session_id uuid, OUT class class_sessions)
LANGUAGE plpgsql AS $$
BEGIN
  SELECT * INTO class FROM class_sessions
  -- Unlike =, this operator cannot steer the cached plan to the index on gym_id.
  WHERE id = p_session_id AND gym_id IS NOT DISTINCT FROM p_gym_id
  FOR NO KEY UPDATE;
END $$;

CREATE FUNCTION record_booking_event(p_booking bookings, p_type text, p_now timestamptz)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO booking_events (booking_id, type, occurred_at, class_starts_at)
  VALUES (p_booking.id, p_type, p_now, p_booking.starts_at);
END $$;

-- In p_title and p_body, %1$s is the class's name and %2$s its time and branch.
CREATE FUNCTION notify_booking_member(
  p_booking bookings, p_title text, p_body text, p_urgency text, p_now timestamptz
) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  class_name text;
  time_and_branch text;
BEGIN
  SELECT class.name,
    to_char(class.starts_at AT TIME ZONE gyms.timezone, 'Dy FMDD Mon HH24:MI') || ' at ' || branches.name
  INTO class_name, time_and_branch
  FROM class_sessions AS class
  JOIN gyms ON gyms.id = class.gym_id
  JOIN branches ON branches.id = class.branch_id
  WHERE class.id = p_booking.session_id;

  PERFORM create_notifications(
    ARRAY[p_booking.member_id], 'reminder',
    format(p_title, class_name, time_and_branch), format(p_body, class_name, time_and_branch),
    'chalkspot://bookings/' || p_booking.id, p_urgency, p_now
  );
END $$;

-- Gives each free seat to the head of the waitlist. The caller holds the class lock.
CREATE FUNCTION promote_waitlist(p_session_id uuid, p_now timestamptz)
RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  promotion_count integer;
  promoted bookings;
BEGIN
  SELECT least(capacity - booked_count, waitlist_count) INTO promotion_count
  FROM class_sessions WHERE id = p_session_id AND starts_at > p_now;
  IF NOT FOUND OR promotion_count <= 0 THEN
    RETURN;
  END IF;

  UPDATE class_sessions
  SET booked_count = booked_count + promotion_count, waitlist_count = waitlist_count - promotion_count
  WHERE id = p_session_id;
  FOR promoted IN
    UPDATE bookings SET status = 'booked', queue_number = NULL, promoted_at = p_now
    WHERE id = ANY (ARRAY(
      SELECT id FROM bookings
      WHERE session_id = p_session_id AND queue_number IS NOT NULL
      ORDER BY queue_number LIMIT promotion_count
    ))
    RETURNING *
  LOOP
    PERFORM record_booking_event(promoted, 'promoted', p_now);
    PERFORM notify_booking_member(
      promoted, 'You’re in: %1$s',
      'A spot opened up, and you’re now booked for %1$s on %2$s.', 'urgent', p_now
    );
  END LOOP;
END $$;

-- Gives up a seat or a waitlist position. The caller holds the class lock and promotes afterwards.
CREATE FUNCTION release_booking(
  p_booking bookings, p_reason booking_cancel_reason, p_late boolean, p_now timestamptz
) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  was_waitlisted boolean := p_booking.status = 'waitlisted';
BEGIN
  UPDATE bookings
  SET status = 'cancelled', queue_number = NULL, cancel_reason = p_reason, late = p_late
  WHERE id = p_booking.id;
  UPDATE class_sessions
  SET booked_count = booked_count - (NOT was_waitlisted)::integer,
    waitlist_count = waitlist_count - was_waitlisted::integer
  WHERE id = p_booking.session_id;
  PERFORM record_booking_event(p_booking, CASE
    WHEN p_reason = 'desk' THEN 'removedByDesk'
    WHEN p_reason <> 'member' THEN p_reason::text
    WHEN was_waitlisted THEN 'leftWaitlist'
    WHEN p_late THEN 'lateCancel'
    ELSE 'cancelled'
  END, p_now);
END $$;

-- p_auth_session_id is the member's sign-in, or NULL when the desk books.
CREATE FUNCTION book_class(
  p_gym_id uuid, p_session_id uuid, p_member_id uuid, p_now timestamptz,
  p_auth_session_id uuid, p_today date, p_latest_bookable_start timestamptz,
  OUT refusal text, OUT details booking_details
) LANGUAGE plpgsql AS $$
DECLARE
  class class_sessions;
  booking bookings;
  has_seat boolean;
BEGIN
  PERFORM FROM members
  WHERE id = p_member_id AND gym_id IS NOT DISTINCT FROM p_gym_id FOR SHARE;
  IF NOT FOUND THEN
    refusal := 'member_not_found';
    RETURN;
  END IF;
  class := lock_class(p_gym_id, p_session_id);
  SELECT * INTO booking FROM bookings WHERE session_id = class.id AND member_id = p_member_id;

  IF booking.id IS NULL OR booking.status = 'cancelled' THEN
    refusal := CASE
      WHEN class.id IS NULL THEN 'class_not_found'
      WHEN class.cancelled THEN 'class_cancelled'
      WHEN class.starts_at <= p_now THEN 'class_started'
      ELSE coalesce(
        get_cover_refusal(p_member_id, class.branch_id, class.date, p_today),
        CASE WHEN class.starts_at > p_latest_bookable_start THEN 'booking_not_open' END
      )
    END;
    IF refusal IS NOT NULL THEN
      RETURN;
    END IF;

    has_seat := class.booked_count < class.capacity AND class.waitlist_count = 0;
    INSERT INTO bookings (member_id, session_id, starts_at, status, queue_number, created_at)
    VALUES (
      p_member_id, class.id, class.starts_at,
      CASE WHEN has_seat THEN 'booked'::booking_status ELSE 'waitlisted' END,
      CASE WHEN NOT has_seat THEN nextval('waitlist_queue_numbers') END,
      p_now
    )
    ON CONFLICT (session_id, member_id) DO UPDATE
    SET status = excluded.status, queue_number = excluded.queue_number, late = false,
      cancel_reason = NULL, promoted_at = NULL, moved_from = NULL, reminded = false
    RETURNING * INTO booking;
    UPDATE class_sessions
    SET booked_count = booked_count + has_seat::integer,
      waitlist_count = waitlist_count + (NOT has_seat)::integer
    WHERE id = class.id;
    PERFORM record_booking_event(booking, booking.status::text, p_now);
    PERFORM request_device_sync(p_member_id, p_auth_session_id);
  END IF;
  SELECT * INTO details FROM booking_details WHERE id = booking.id;
END $$;

-- p_auth_session_id is the member's sign-in, or NULL when the desk removes them.
CREATE FUNCTION cancel_booking(
  p_gym_id uuid, p_session_id uuid, p_member_id uuid, p_now timestamptz,
  p_auth_session_id uuid, p_earliest_free_start timestamptz, p_expected_terms text,
  OUT refusal text, OUT details booking_details
) LANGUAGE plpgsql AS $$
DECLARE
  class class_sessions := lock_class(p_gym_id, p_session_id);
  booking bookings;
  terms text;
BEGIN
  SELECT * INTO booking FROM bookings WHERE session_id = class.id AND member_id = p_member_id;

  IF booking.status IS DISTINCT FROM 'cancelled' THEN
    terms := CASE
      WHEN booking.status = 'waitlisted' THEN 'waitlist'
      WHEN class.starts_at < p_earliest_free_start AND booking.moved_from IS NULL THEN 'late'
      ELSE 'free'
    END;
    refusal := CASE
      WHEN booking.id IS NULL THEN 'booking_not_found'
      WHEN class.starts_at <= p_now THEN 'class_started'
      WHEN booking.status IN ('attended', 'noShow') THEN 'attendance_marked'
      WHEN terms <> p_expected_terms THEN 'cancel_terms_' || terms
    END;
    IF refusal IS NOT NULL THEN
      RETURN;
    END IF;

    IF p_auth_session_id IS NULL THEN
      PERFORM release_booking(booking, 'desk', false, p_now);
      PERFORM notify_booking_member(
        booking, 'Booking cancelled: %1$s', 'The front desk took you off %1$s on %2$s.', 'normal', p_now
      );
    ELSE
      PERFORM release_booking(booking, 'member', terms = 'late', p_now);
    END IF;
    IF class.waitlist_count > 0 THEN
      PERFORM promote_waitlist(class.id, p_now);
    END IF;
    PERFORM request_device_sync(p_member_id, p_auth_session_id);
  END IF;
  SELECT * INTO details FROM booking_details WHERE id = booking.id;
END $$;

CREATE FUNCTION mark_attendance(
  p_gym_id uuid, p_session_id uuid, p_member_id uuid, p_now timestamptz,
  p_status booking_status, p_latest_markable_start timestamptz,
  OUT refusal text, OUT details booking_details
) LANGUAGE plpgsql AS $$
DECLARE
  class class_sessions := lock_class(p_gym_id, p_session_id);
  booking bookings;
BEGIN
  SELECT * INTO booking FROM bookings WHERE session_id = class.id AND member_id = p_member_id;

  IF booking.status IS DISTINCT FROM p_status THEN
    refusal := CASE
      WHEN booking.id IS NULL THEN 'booking_not_found'
      WHEN booking.status IN ('waitlisted', 'cancelled') THEN 'no_seat'
      WHEN class.starts_at > p_latest_markable_start THEN 'attendance_not_open'
    END;
    IF refusal IS NOT NULL THEN
      RETURN;
    END IF;

    UPDATE bookings SET status = p_status WHERE id = booking.id;
    PERFORM record_booking_event(
      booking, CASE WHEN p_status = 'booked' THEN 'attendanceCleared' ELSE p_status::text END, p_now
    );
    PERFORM request_device_sync(p_member_id, NULL);
  END IF;
  SELECT * INTO details FROM booking_details WHERE id = booking.id;
END $$;
