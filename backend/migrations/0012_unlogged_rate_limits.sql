-- Counting a request then waits for no disk. A crash of PostgreSQL, or a failover, starts the counts again.
ALTER TABLE rate_limits SET UNLOGGED;
