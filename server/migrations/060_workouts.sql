-- The catalogue has no gym_id. A gym's exercise has no member_id.
CREATE TABLE exercises (
  id uuid PRIMARY KEY,
  gym_id uuid REFERENCES gyms,
  member_id uuid,
  name text NOT NULL,
  muscle text NOT NULL,
  equipment text NOT NULL,
  owner_id uuid GENERATED ALWAYS AS (coalesce(member_id, gym_id)) STORED,
  FOREIGN KEY (gym_id, member_id) REFERENCES members (gym_id, id)
);
CREATE INDEX ON exercises (owner_id);

CREATE TABLE programs (
  id uuid PRIMARY KEY,
  sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  gym_id uuid NOT NULL,
  member_id uuid NOT NULL,
  title text NOT NULL,
  assigned_by text NOT NULL,
  days jsonb NOT NULL,
  -- The last two rounds, rewritten with each workout of these days.
  progress jsonb NOT NULL,
  FOREIGN KEY (gym_id, member_id) REFERENCES members (gym_id, id)
);
CREATE INDEX ON programs (member_id);

CREATE TABLE workout_revisions (
  member_id uuid PRIMARY KEY REFERENCES members,
  revision integer NOT NULL
);

-- A workout is read and written whole, so its sets are one value.
CREATE TABLE workouts (
  id uuid PRIMARY KEY,
  member_id uuid NOT NULL REFERENCES members,
  revision integer NOT NULL,
  -- No foreign key: a workout outlives its program day.
  program_day_id uuid,
  title text NOT NULL,
  date date NOT NULL,
  started_at timestamptz(3) NOT NULL,
  finished_at timestamptz(3) NOT NULL CHECK (finished_at >= started_at),
  edited_at timestamptz(3) NOT NULL,
  set_count integer NOT NULL,
  volume_kg numeric NOT NULL,
  exercise_ids uuid[] NOT NULL,
  sets jsonb NOT NULL,
  entries jsonb NOT NULL
);
CREATE INDEX ON workouts (member_id, started_at, id) INCLUDE (program_day_id);
CREATE INDEX ON workouts (member_id, date);

-- Tombstones. revision is NULL when the deletion arrived before any upload.
CREATE TABLE deleted_workouts (
  member_id uuid NOT NULL REFERENCES members,
  id uuid NOT NULL,
  revision integer,
  PRIMARY KEY (member_id, id)
);

-- The done sets of one exercise in one workout, rewritten with that workout.
-- A record is the first entry of a score index, so none is stored.
CREATE TABLE exercise_results (
  workout_id uuid NOT NULL REFERENCES workouts ON DELETE CASCADE,
  exercise_id uuid NOT NULL REFERENCES exercises,
  member_id uuid NOT NULL,
  started_at timestamptz(3) NOT NULL,
  date date NOT NULL,
  estimate_score integer NOT NULL,
  weight_score integer NOT NULL,
  reps_score integer NOT NULL,
  note text NOT NULL,
  sets jsonb NOT NULL,
  PRIMARY KEY (workout_id, exercise_id)
);
CREATE INDEX ON exercise_results (member_id, exercise_id, started_at, workout_id);
CREATE INDEX ON exercise_results (member_id, exercise_id, estimate_score DESC, started_at, workout_id)
  WHERE estimate_score > 0;
CREATE INDEX ON exercise_results (member_id, exercise_id, weight_score DESC, started_at, workout_id)
  WHERE weight_score > 0;
CREATE INDEX ON exercise_results (member_id, exercise_id, reps_score DESC, started_at, workout_id)
  WHERE reps_score > 0;

-- The two top-ranked results of each score among those before (p_before_at, p_before_id).
-- A result that ranks in several scores is returned once for each.
CREATE FUNCTION list_best_results(
  p_member_id uuid, p_exercise_id uuid, p_before_at timestamptz, p_before_id uuid
) RETURNS SETOF exercise_results LANGUAGE sql STABLE AS $$
  WITH earlier AS NOT MATERIALIZED (
    SELECT * FROM exercise_results
    WHERE member_id = p_member_id AND exercise_id = p_exercise_id
      AND (p_before_at IS NULL OR (started_at, workout_id) < (p_before_at, p_before_id))
  )
  (SELECT * FROM earlier WHERE estimate_score > 0 ORDER BY estimate_score DESC, started_at, workout_id LIMIT 2)
  UNION ALL
  (SELECT * FROM earlier WHERE weight_score > 0 ORDER BY weight_score DESC, started_at, workout_id LIMIT 2)
  UNION ALL
  (SELECT * FROM earlier WHERE reps_score > 0 ORDER BY reps_score DESC, started_at, workout_id LIMIT 2)
$$;
