CREATE TABLE articles (
    id           uuid PRIMARY KEY,
    topic        text        NOT NULL CHECK (topic IN ('requirements', 'procedure', 'types', 'orders')),
    title        text        NOT NULL,
    body         text        NOT NULL,
    is_draft     boolean     NOT NULL,
    published_at timestamptz,
    is_deleted   boolean     NOT NULL,
    updated_at   timestamptz NOT NULL
);

CREATE INDEX articles_feed_idx ON articles (updated_at);

CREATE TABLE threads (
    id                  uuid PRIMARY KEY,
    user_id             uuid        NOT NULL REFERENCES users,
    topic               text        NOT NULL CHECK (topic IN ('requirements', 'procedure', 'types', 'orders', 'other')),
    status              text        NOT NULL CHECK (status IN ('open', 'answered', 'resolved')),
    subject             text        NOT NULL,
    last_message_id     uuid        NOT NULL,
    waiting_since       timestamptz,
    is_reply_notice_due boolean     NOT NULL,
    reply_notified_at   timestamptz,
    updated_at          timestamptz NOT NULL
);

CREATE INDEX threads_user_idx ON threads (user_id);
CREATE INDEX threads_reply_notice_idx ON threads (updated_at) WHERE is_reply_notice_due;

CREATE TABLE messages (
    thread_id   uuid        NOT NULL REFERENCES threads,
    id          uuid        NOT NULL,
    author_role text        NOT NULL CHECK (author_role IN ('user', 'consultant')),
    body        text        NOT NULL,
    sent_at     timestamptz NOT NULL,
    PRIMARY KEY (thread_id, id)
);
