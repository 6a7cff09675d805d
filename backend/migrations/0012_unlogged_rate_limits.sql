-- Counting a request then waits for no disk. Only a crash of PostgreSQL starts the counts again.
ALTER TABLE rate_limits SET UNLOGGED;
