DROP TABLE messages, threads, articles;
