-- The number of listed members in each 250-step range of weekly_steps. A rank sums
-- these, because counting 50,000 frequently updated rows takes tens of milliseconds.
CREATE TABLE step_histogram (
  gym_id uuid NOT NULL,
  week_start date NOT NULL,
  max_steps integer NOT NULL,
  member_count integer NOT NULL,
  PRIMARY KEY (gym_id, week_start, max_steps)
);

-- The inclusive upper bound of the range that contains p_steps.
CREATE FUNCTION get_bucket_max_steps(p_steps integer) RETURNS integer
LANGUAGE sql IMMUTABLE AS $$ SELECT p_steps / 250 * 250 + 249 $$;

CREATE FUNCTION update_step_histogram() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  replaced_weeks weekly_steps[];
BEGIN
  IF TG_OP = 'UPDATE' THEN
    replaced_weeks := ARRAY(SELECT old_weeks::weekly_steps FROM old_weeks);
  END IF;
  INSERT INTO step_histogram (gym_id, week_start, max_steps, member_count)
  SELECT gym_id, week_start, get_bucket_max_steps(steps) AS max_steps, sum(delta)
  FROM (
    SELECT *, 1 AS delta FROM new_weeks
    UNION ALL
    SELECT *, -1 FROM unnest(replaced_weeks)
  ) AS changes
  WHERE is_listed
  GROUP BY gym_id, week_start, max_steps
  HAVING sum(delta) <> 0
  -- Locking the buckets in one order prevents deadlocks.
  ORDER BY gym_id, week_start, max_steps
  ON CONFLICT (gym_id, week_start, max_steps)
  DO UPDATE SET member_count = step_histogram.member_count + excluded.member_count;
  RETURN NULL;
END $$;

CREATE TRIGGER count_inserted_weeks AFTER INSERT ON weekly_steps
REFERENCING NEW TABLE AS new_weeks
FOR EACH STATEMENT EXECUTE FUNCTION update_step_histogram();

CREATE TRIGGER count_updated_weeks AFTER UPDATE ON weekly_steps
REFERENCING OLD TABLE AS old_weeks NEW TABLE AS new_weeks
FOR EACH STATEMENT EXECUTE FUNCTION update_step_histogram();

-- One more than the number of listed members with more than p_steps.
CREATE FUNCTION get_step_rank(p_gym_id uuid, p_week_start date, p_steps integer)
RETURNS bigint LANGUAGE sql STABLE AS $$
  SELECT 1 + (
    SELECT coalesce(sum(member_count), 0) FROM step_histogram
    WHERE gym_id = p_gym_id AND week_start = p_week_start
      AND max_steps > get_bucket_max_steps(p_steps)
  ) + (
    SELECT count(*) FROM weekly_steps
    WHERE gym_id = p_gym_id AND week_start = p_week_start AND is_listed
      AND steps > p_steps AND steps <= get_bucket_max_steps(p_steps)
  )
$$;
