CREATE INDEX credit_entries_split_group_idx ON credit_entries (owner_user_id, split_group_id)
    WHERE split_group_id IS NOT NULL;
