-- Both columns are JPEG files that the server encoded, without metadata.
CREATE TABLE member_photos (
  member_id uuid PRIMARY KEY REFERENCES members,
  content bytea NOT NULL,
  thumbnail bytea NOT NULL
);
