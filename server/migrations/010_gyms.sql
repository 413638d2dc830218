CREATE TABLE gyms (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  code text NOT NULL UNIQUE,
  name text NOT NULL,
  timezone text NOT NULL,
  currency text NOT NULL,
  office_key_hash bytea NOT NULL UNIQUE,
  entry_key_hash bytea NOT NULL UNIQUE,
  contact_email text,
  contact_phone text,
  seller_name text,
  seller_address text,
  seller_tax_id text
);

CREATE TABLE branches (
  id uuid PRIMARY KEY,
  gym_id uuid NOT NULL REFERENCES gyms,
  name text NOT NULL,
  -- The target of composite foreign keys, which keep a reference inside one gym.
  UNIQUE (gym_id, id)
);

CREATE TABLE members (
  id uuid PRIMARY KEY,
  gym_id uuid NOT NULL REFERENCES gyms,
  home_branch_id uuid NOT NULL,
  email text NOT NULL,
  password_hash text,
  -- The back office writes office_name and the member writes profile_name.
  office_name text NOT NULL,
  profile_name text,
  name text NOT NULL GENERATED ALWAYS AS (coalesce(profile_name, office_name)) STORED,
  phone text,
  birth_date date,
  photo_url text,
  fitness_goal text,
  step_goal integer NOT NULL DEFAULT 8000,
  leaderboard_opt_in boolean NOT NULL DEFAULT false,
  CONSTRAINT members_email_key UNIQUE (gym_id, email),
  UNIQUE (gym_id, id),
  FOREIGN KEY (gym_id, home_branch_id) REFERENCES branches (gym_id, id)
);
