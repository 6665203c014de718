CREATE TABLE catalog_clocks (
    id             integer PRIMARY KEY CHECK (id = 1),
    last_change_at timestamptz NOT NULL
);

CREATE TABLE specialties (
    id              text PRIMARY KEY,
    education_level text NOT NULL CHECK (education_level IN ('secondary', 'higher')),
    name            text NOT NULL,
    name_ru         text NOT NULL,
    yearly_target   integer CHECK (yearly_target > 0),
    cycle_target    integer CHECK (cycle_target > 0)
);

CREATE TABLE courses (
    id                    uuid PRIMARY KEY,
    code                  text        NOT NULL,
    title                 text        NOT NULL,
    description           text        NOT NULL,
    specialty_ids         jsonb       NOT NULL,
    kind                  text        NOT NULL CHECK (kind IN ('program', 'event')),
    format                text        NOT NULL CHECK (format IN ('online', 'inPerson', 'mixed')),
    points                integer     NOT NULL CHECK (points > 0),
    start_date            date        NOT NULL,
    end_date              date        NOT NULL CHECK (end_date >= start_date),
    provider              text        NOT NULL,
    city                  text        NOT NULL,
    price_text            text        NOT NULL,
    registration_url      text        NOT NULL,
    status                text        NOT NULL CHECK (status IN ('active', 'archived')),
    is_archived_by_editor boolean     NOT NULL,
    updated_at            timestamptz NOT NULL,
    UNIQUE (code, start_date)
);

CREATE INDEX courses_feed_idx ON courses (updated_at);
