-- A failed-test alert that none of this user's phones has confirmed, and when to email it instead.
CREATE TABLE alert_emails (
  user_id uuid NOT NULL REFERENCES users,
  alert_id uuid NOT NULL REFERENCES alerts,
  due_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, alert_id)
);
CREATE INDEX ON alert_emails (due_at);
