-- Runs the requests that queued up for one class, in order, and returns a row
-- for each. They share one commit, which is the slowest step under the class lock.
CREATE FUNCTION run_seat_commands(p_session_id uuid, p_member_ids uuid[], p_commands jsonb)
RETURNS TABLE (refusal text, details booking_details) LANGUAGE plpgsql AS $$
DECLARE
  command record;
BEGIN
  -- A single command takes its own locks in the right order.
  IF cardinality(p_member_ids) > 1 THEN
    PERFORM FROM members WHERE id = ANY (p_member_ids) ORDER BY id FOR NO KEY UPDATE;
  END IF;

  FOR command IN
    SELECT * FROM jsonb_to_recordset(p_commands) AS (
      action text, "gymId" uuid, "memberId" uuid, now timestamptz, "authSessionId" uuid, today date,
      "startLimit" timestamptz, "expectedTerms" text, status booking_status
    )
  LOOP
    CASE command.action
      WHEN 'book' THEN RETURN QUERY SELECT * FROM book_class(
        command."gymId", p_session_id, command."memberId", command.now,
        command."authSessionId", command.today, command."startLimit"
      );
      WHEN 'cancel' THEN RETURN QUERY SELECT * FROM cancel_booking(
        command."gymId", p_session_id, command."memberId", command.now,
        command."authSessionId", command."startLimit", command."expectedTerms"
      );
      WHEN 'markAttendance' THEN RETURN QUERY SELECT * FROM mark_attendance(
        command."gymId", p_session_id, command."memberId", command.now,
        command.status, command."startLimit"
      );
    END CASE;
  END LOOP;
END $$;
