-- Deferrable, so that it is checked at the end of a statement: a shifted series would otherwise clash with itself.
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_one_at_a_time"
  EXCLUDE USING gist ("trainer_id" WITH =, tstzrange("start", "ends_at") WITH &&)
  WHERE ("status" = 'scheduled')
  DEFERRABLE INITIALLY IMMEDIATE;
