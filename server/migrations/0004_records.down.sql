DROP TABLE education_records, reminders, plan_items, credit_entries, people;
