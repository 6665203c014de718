-- Every key starts with owner_user_id, so a row cannot refer to another account's row.

CREATE TABLE people (
    owner_user_id   uuid        NOT NULL REFERENCES users,
    id              uuid        NOT NULL,
    display_label   text        NOT NULL,
    specialty_id    text        NOT NULL REFERENCES specialties,
    education_level text        NOT NULL CHECK (education_level IN ('secondary', 'higher')),
    cycle_start     date        NOT NULL,
    yearly_target   integer     NOT NULL CHECK (yearly_target > 0),
    cycle_target    integer     NOT NULL CHECK (cycle_target > 0),
    program_target  integer     NOT NULL CHECK (program_target >= 0),
    department      text        NOT NULL,
    employee_number text        NOT NULL,
    previous_cycles jsonb       NOT NULL,
    is_deleted      boolean     NOT NULL,
    created_at      timestamptz NOT NULL,
    updated_at      timestamptz NOT NULL,
    PRIMARY KEY (owner_user_id, id)
);

CREATE INDEX people_feed_idx ON people (owner_user_id, updated_at);

CREATE TABLE credit_entries (
    owner_user_id   uuid        NOT NULL,
    id              uuid        NOT NULL,
    person_id       uuid        NOT NULL,
    course_id       uuid REFERENCES courses,
    title           text        NOT NULL,
    kind            text        NOT NULL CHECK (kind IN ('program', 'event')),
    points          integer     NOT NULL CHECK (points BETWEEN 1 AND 50),
    completed_on    date        NOT NULL,
    certificate_uri text,
    provider        text        NOT NULL,
    document_number text        NOT NULL,
    split_group_id  uuid,
    is_deleted      boolean     NOT NULL,
    created_at      timestamptz NOT NULL,
    updated_at      timestamptz NOT NULL,
    PRIMARY KEY (owner_user_id, id),
    FOREIGN KEY (owner_user_id, person_id) REFERENCES people
);

CREATE INDEX credit_entries_feed_idx ON credit_entries (owner_user_id, updated_at);
CREATE UNIQUE INDEX credit_entries_course_key ON credit_entries (owner_user_id, person_id, course_id)
    WHERE NOT is_deleted;
CREATE INDEX credit_entries_file_idx ON credit_entries (owner_user_id, certificate_uri)
    WHERE certificate_uri IS NOT NULL;

CREATE TABLE plan_items (
    owner_user_id uuid        NOT NULL,
    id            uuid        NOT NULL,
    person_id     uuid        NOT NULL,
    course_id     uuid        NOT NULL REFERENCES courses,
    position      integer     NOT NULL,
    status        text        NOT NULL CHECK (status IN ('planned', 'inProgress', 'done', 'dropped')),
    is_deleted    boolean     NOT NULL,
    created_at    timestamptz NOT NULL,
    updated_at    timestamptz NOT NULL,
    PRIMARY KEY (owner_user_id, id),
    FOREIGN KEY (owner_user_id, person_id) REFERENCES people
);

CREATE INDEX plan_items_feed_idx ON plan_items (owner_user_id, updated_at);
CREATE UNIQUE INDEX plan_items_course_key ON plan_items (owner_user_id, person_id, course_id) WHERE NOT is_deleted;

CREATE TABLE reminders (
    owner_user_id uuid        NOT NULL,
    id            uuid        NOT NULL,
    person_id     uuid        NOT NULL,
    type          text        NOT NULL CHECK (type IN ('points', 'break', 'periodicStudy', 'upcomingCourse')),
    rule          text        NOT NULL,
    course_id     uuid REFERENCES courses,
    enabled       boolean     NOT NULL,
    is_deleted    boolean     NOT NULL,
    created_at    timestamptz NOT NULL,
    updated_at    timestamptz NOT NULL,
    PRIMARY KEY (owner_user_id, id),
    FOREIGN KEY (owner_user_id, person_id) REFERENCES people
);

CREATE INDEX reminders_feed_idx ON reminders (owner_user_id, updated_at);
CREATE INDEX reminders_person_idx ON reminders (owner_user_id, person_id) WHERE NOT is_deleted;

CREATE TABLE education_records (
    owner_user_id   uuid        NOT NULL,
    id              uuid        NOT NULL,
    person_id       uuid        NOT NULL,
    kind            text        NOT NULL CHECK (kind IN ('diploma', 'certification', 'retraining')),
    title           text        NOT NULL,
    issued_on       date        NOT NULL,
    scan_uri        text,
    institution     text        NOT NULL,
    document_number text        NOT NULL,
    is_deleted      boolean     NOT NULL,
    created_at      timestamptz NOT NULL,
    updated_at      timestamptz NOT NULL,
    PRIMARY KEY (owner_user_id, id),
    FOREIGN KEY (owner_user_id, person_id) REFERENCES people
);

CREATE INDEX education_records_feed_idx ON education_records (owner_user_id, updated_at);
CREATE INDEX education_records_person_idx ON education_records (owner_user_id, person_id) WHERE NOT is_deleted;
CREATE INDEX education_records_file_idx ON education_records (owner_user_id, scan_uri) WHERE scan_uri IS NOT NULL;
