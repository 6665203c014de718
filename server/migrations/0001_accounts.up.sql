CREATE TABLE users (
    id             uuid PRIMARY KEY,
    email          text        NOT NULL,
    role           text        NOT NULL CHECK (role IN ('specialist', 'hr', 'consultant')),
    language       text        NOT NULL CHECK (language IN ('en', 'ru')),
    is_deleted     boolean     NOT NULL,
    last_change_at timestamptz NOT NULL,
    digest_sent_at timestamptz,
    created_at     timestamptz NOT NULL
);

CREATE UNIQUE INDEX users_email_key ON users (email) WHERE NOT is_deleted;

CREATE TABLE sign_in_attempts (
    email           text PRIMARY KEY,
    code_hash       bytea,
    code_expires_at timestamptz NOT NULL,
    send_times      jsonb       NOT NULL,
    failure_count   integer     NOT NULL,
    locked_until    timestamptz NOT NULL,
    updated_at      timestamptz NOT NULL
);

CREATE TABLE auth_sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid        NOT NULL REFERENCES users,
    expires_at timestamptz NOT NULL
);

CREATE INDEX auth_sessions_user_idx ON auth_sessions (user_id);

CREATE TABLE idempotency_keys (
    user_id   uuid NOT NULL REFERENCES users,
    id        uuid NOT NULL,
    rejection jsonb,
    PRIMARY KEY (user_id, id)
);

CREATE TABLE erasure_requests (
    user_id      uuid PRIMARY KEY REFERENCES users,
    requested_at timestamptz NOT NULL
);
