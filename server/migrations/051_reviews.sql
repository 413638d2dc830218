CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  gym_id uuid NOT NULL,
  member_id uuid NOT NULL,
  -- NULL for a review of the gym.
  session_id uuid,
  rating integer NOT NULL CHECK (rating BETWEEN 1 AND 5),
  text text,
  created_at timestamptz(3) NOT NULL,
  -- The date of created_at in the gym's zone.
  created_date date NOT NULL,
  UNIQUE (session_id, member_id),
  FOREIGN KEY (gym_id, member_id) REFERENCES members (gym_id, id),
  FOREIGN KEY (session_id, member_id) REFERENCES bookings (session_id, member_id)
);
CREATE INDEX ON reviews (gym_id, sequence_number);
CREATE UNIQUE INDEX ON reviews (member_id, created_date) WHERE session_id IS NULL;
