CREATE TABLE announcements (
  id uuid PRIMARY KEY,
  gym_id uuid NOT NULL REFERENCES gyms,
  title text NOT NULL,
  body text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  -- Members are handled in id order. Those up to this id have the current text.
  last_member_id uuid,
  delivered_at timestamptz(3)
);

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  member_id uuid NOT NULL REFERENCES members,
  type text NOT NULL CHECK (type IN ('reminder', 'payment', 'announcement')),
  title text NOT NULL,
  body text NOT NULL,
  link text,
  announcement_id uuid REFERENCES announcements,
  read_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON notifications (member_id, sequence_number);
CREATE INDEX ON notifications (member_id) WHERE read_at IS NULL;
CREATE UNIQUE INDEX ON notifications (member_id, announcement_id) WHERE announcement_id IS NOT NULL;

CREATE TABLE notification_prefs (
  member_id uuid PRIMARY KEY REFERENCES members,
  reminders boolean NOT NULL DEFAULT true,
  payments boolean NOT NULL DEFAULT true,
  announcements boolean NOT NULL DEFAULT true,
  reminder_lead_min integer NOT NULL DEFAULT 60 CHECK (reminder_lead_min IN (30, 60, 120))
);

CREATE FUNCTION create_default_notification_prefs() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO notification_prefs (member_id) SELECT id FROM new_members;
  RETURN NULL;
END $$;

CREATE TRIGGER create_default_notification_prefs AFTER INSERT ON members
REFERENCING NEW TABLE AS new_members
FOR EACH STATEMENT EXECUTE FUNCTION create_default_notification_prefs();

CREATE TABLE devices (
  auth_session_id uuid PRIMARY KEY REFERENCES auth_sessions ON DELETE CASCADE,
  member_id uuid NOT NULL REFERENCES members,
  token text NOT NULL,
  platform text NOT NULL
);
CREATE INDEX ON devices (member_id);

-- A message stays until its device acknowledges it, so commit order is irrelevant.
CREATE TABLE push_messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_session_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  -- NULL asks the device to reload its data and show nothing.
  notification_id uuid REFERENCES notifications,
  alert boolean NOT NULL
);
CREATE INDEX ON push_messages (auth_session_id);
CREATE UNIQUE INDEX ON push_messages (auth_session_id) WHERE notification_id IS NULL;

CREATE FUNCTION notify_push_listeners() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('push_messages', NEW.auth_session_id::text);
  RETURN NULL;
END $$;

CREATE TRIGGER notify_push_listeners AFTER INSERT OR UPDATE ON push_messages
FOR EACH ROW EXECUTE FUNCTION notify_push_listeners();

-- Writes an Inbox item for each of p_member_ids and pushes it to their devices.
-- p_urgency: 'silent' never alerts, 'normal' follows notification_prefs, and
-- 'urgent' always alerts and is also sent by e-mail.
CREATE FUNCTION create_notifications(
  p_member_ids uuid[], p_type text, p_title text, p_body text, p_link text,
  p_urgency text, p_now timestamptz, p_announcement_id uuid DEFAULT NULL
) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  notification_ids uuid[];
BEGIN
  WITH created AS (
    INSERT INTO notifications (member_id, type, title, body, link, announcement_id, created_at)
    SELECT unnest(p_member_ids), p_type, p_title, p_body, p_link, p_announcement_id, p_now
    RETURNING id, member_id
  ), pushed AS (
    INSERT INTO push_messages (auth_session_id, notification_id, alert)
    SELECT devices.auth_session_id, created.id,
      p_urgency = 'urgent' OR (p_urgency = 'normal' AND CASE p_type
        WHEN 'reminder' THEN prefs.reminders
        WHEN 'payment' THEN prefs.payments
        ELSE prefs.announcements
      END)
    FROM created
    JOIN devices USING (member_id)
    JOIN notification_prefs AS prefs USING (member_id)
    -- The lock skips a device that signs out concurrently instead of violating its foreign key.
    FOR KEY SHARE OF devices
  )
  SELECT array_agg(id) INTO notification_ids FROM created;

  IF p_urgency = 'urgent' THEN
    PERFORM graphile_worker.add_job('sendNotificationMail', json_build_object('notificationId', id))
    FROM unnest(notification_ids) AS id;
  END IF;
END $$;

-- Asks the member's devices, except that of p_except_auth_session_id, to reload their data.
CREATE FUNCTION request_device_sync(p_member_id uuid, p_except_auth_session_id uuid)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO push_messages (auth_session_id, alert)
  SELECT auth_session_id, false FROM devices
  WHERE member_id = p_member_id AND auth_session_id IS DISTINCT FROM p_except_auth_session_id
  ORDER BY auth_session_id
  FOR KEY SHARE
  -- A new id keeps the acknowledgement of the earlier request from deleting this one.
  ON CONFLICT (auth_session_id) WHERE notification_id IS NULL DO UPDATE SET id = DEFAULT;
END $$;
