CREATE TABLE documents (
  id uuid PRIMARY KEY,
  gym_id uuid NOT NULL,
  member_id uuid NOT NULL,
  title text NOT NULL,
  issued_at date NOT NULL,
  -- NULL until the back office uploads the PDF.
  content bytea,
  FOREIGN KEY (gym_id, member_id) REFERENCES members (gym_id, id)
);
CREATE INDEX ON documents (member_id, issued_at, id);
