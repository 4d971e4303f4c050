-- The form in which times travel to phones.
CREATE FUNCTION iso(moment timestamptz) RETURNS text
  LANGUAGE sql STABLE
  AS $$ SELECT to_char(moment AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') $$;

CREATE TABLE companies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  domain text NOT NULL UNIQUE CHECK (domain = lower(domain)),
  -- Rises whenever its people, projects or memberships change.
  directory_version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE users (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  display_name text NOT NULL,
  role text NOT NULL CHECK (role IN ('crew', 'foreman', 'office', 'admin')),
  language text NOT NULL DEFAULT 'en' CHECK (language IN ('en', 'es', 'fr', 'ht', 'pl', 'pt', 'uk')),
  password_hash text,
  active boolean NOT NULL DEFAULT true
);
CREATE INDEX ON users (company_id);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE sign_in_codes (
  user_id uuid PRIMARY KEY REFERENCES users,
  code_hash text NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- By address rather than by user, so that an uninvited address is answered like an invited one.
CREATE TABLE sign_in_attempts (
  email text NOT NULL,
  kind text NOT NULL,
  count integer NOT NULL,
  ends_at timestamptz NOT NULL,
  PRIMARY KEY (email, kind)
);
CREATE INDEX ON sign_in_attempts (ends_at);

CREATE TABLE projects (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  name text NOT NULL,
  number text NOT NULL,
  station_unit text NOT NULL CHECK (station_unit IN ('ft', 'm')),
  time_zone text NOT NULL,
  day_start_hour integer NOT NULL CHECK (day_start_hour BETWEEN 0 AND 23),
  archived boolean NOT NULL DEFAULT false,
  deleted boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON projects (company_id);

CREATE TABLE project_members (
  project_id uuid NOT NULL REFERENCES projects,
  user_id uuid NOT NULL REFERENCES users,
  company_id uuid NOT NULL REFERENCES companies,
  -- The row stays, so that the phone can be told of the removal.
  removed boolean NOT NULL DEFAULT false,
  PRIMARY KEY (project_id, user_id)
);
CREATE INDEX ON project_members (user_id);

CREATE FUNCTION announce_directory_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE companies SET directory_version = directory_version + 1 WHERE id = NEW.company_id;
  PERFORM pg_notify('tackline', json_build_object('type', 'access', 'companyId', NEW.company_id)::text);
  RETURN NULL;
END $$;

CREATE TRIGGER announce AFTER INSERT OR UPDATE OF email, display_name, role, language, active ON users
  FOR EACH ROW EXECUTE FUNCTION announce_directory_change();
CREATE TRIGGER announce AFTER INSERT OR UPDATE ON projects
  FOR EACH ROW EXECUTE FUNCTION announce_directory_change();
CREATE TRIGGER announce AFTER INSERT OR UPDATE ON project_members
  FOR EACH ROW EXECUTE FUNCTION announce_directory_change();
