DROP TABLE erasure_requests, idempotency_keys, auth_sessions, sign_in_attempts, users;
