-- A version 7 UUID (RFC 9562): 48 bits of milliseconds, the version, and the rest of a random UUID.
CREATE FUNCTION time_ordered_uuid() RETURNS uuid LANGUAGE sql VOLATILE
RETURN overlay(
  gen_random_uuid()::text
  placing lpad(to_hex((date_part('epoch', clock_timestamp()) * 1000)::bigint), 12, '0') || '7' from 1 for 15
)::uuid;
