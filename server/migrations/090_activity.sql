CREATE TABLE daily_activity (
  member_id uuid NOT NULL REFERENCES members,
  date date NOT NULL,
  steps integer NOT NULL CHECK (steps >= 0),
  calories integer NOT NULL CHECK (calories >= 0),
  active_min integer NOT NULL CHECK (active_min >= 0),
  source text NOT NULL,
  PRIMARY KEY (member_id, date)
);

-- A roll-up of daily_activity, written only by the triggers below.
CREATE TABLE weekly_steps (
  member_id uuid NOT NULL REFERENCES members,
  gym_id uuid NOT NULL,
  week_start date NOT NULL,
  steps integer NOT NULL,
  -- A copy of members.leaderboard_opt_in, so that counting a rank needs no join.
  is_listed boolean NOT NULL,
  PRIMARY KEY (member_id, week_start)
);
CREATE INDEX ON weekly_steps (gym_id, week_start, steps DESC, member_id) WHERE is_listed;

CREATE FUNCTION update_weekly_steps() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO weekly_steps (member_id, gym_id, week_start, steps, is_listed)
  SELECT id, gym_id, date_trunc('week', NEW.date::timestamp)::date,
    NEW.steps - coalesce(OLD.steps, 0), leaderboard_opt_in
  FROM members
  WHERE id = NEW.member_id
  -- The lock keeps a concurrent opt-out from missing the new row.
  FOR SHARE
  -- Adding the difference stays correct when several dates upload concurrently.
  ON CONFLICT (member_id, week_start) DO UPDATE SET steps = weekly_steps.steps + excluded.steps;
  RETURN NULL;
END $$;

CREATE TRIGGER update_weekly_steps AFTER INSERT OR UPDATE OF steps ON daily_activity
FOR EACH ROW EXECUTE FUNCTION update_weekly_steps();

CREATE FUNCTION copy_leaderboard_opt_in() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE weekly_steps SET is_listed = NEW.leaderboard_opt_in WHERE member_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER copy_leaderboard_opt_in AFTER UPDATE OF leaderboard_opt_in ON members
FOR EACH ROW WHEN (OLD.leaderboard_opt_in <> NEW.leaderboard_opt_in)
EXECUTE FUNCTION copy_leaderboard_opt_in();
