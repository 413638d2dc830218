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

-- Both triggers add to the total, which stays correct when several dates upload concurrently.
CREATE FUNCTION add_inserted_steps() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO weekly_steps (member_id, gym_id, week_start, steps, is_listed)
  SELECT member_id, gym_id, week_start, steps, leaderboard_opt_in
  FROM (
    SELECT member_id, date_trunc('week', date::timestamp)::date AS week_start, sum(steps) AS steps
    FROM new_days
    GROUP BY member_id, week_start
  ) AS weeks
  JOIN members ON members.id = weeks.member_id
  -- The lock keeps a concurrent opt-out from missing a new row.
  FOR SHARE OF members
  ON CONFLICT (member_id, week_start) DO UPDATE SET steps = weekly_steps.steps + excluded.steps;
  RETURN NULL;
END $$;

CREATE TRIGGER add_inserted_steps AFTER INSERT ON daily_activity
REFERENCING NEW TABLE AS new_days
FOR EACH STATEMENT EXECUTE FUNCTION add_inserted_steps();

CREATE FUNCTION add_step_difference() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE weekly_steps SET steps = steps + NEW.steps - OLD.steps
  WHERE member_id = NEW.member_id AND week_start = date_trunc('week', NEW.date::timestamp)::date;
  RETURN NULL;
END $$;

CREATE TRIGGER add_step_difference AFTER UPDATE OF steps ON daily_activity
FOR EACH ROW WHEN (OLD.steps <> NEW.steps) EXECUTE FUNCTION add_step_difference();

CREATE FUNCTION copy_leaderboard_opt_in() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE weekly_steps SET is_listed = NEW.leaderboard_opt_in WHERE member_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER copy_leaderboard_opt_in AFTER UPDATE OF leaderboard_opt_in ON members
FOR EACH ROW WHEN (OLD.leaderboard_opt_in <> NEW.leaderboard_opt_in)
EXECUTE FUNCTION copy_leaderboard_opt_in();
