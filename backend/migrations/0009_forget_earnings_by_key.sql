-- No join: one that is planned while known_earnings is empty looks the session up for each of its rows.
CREATE OR REPLACE FUNCTION forget_earnings_of_visit() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  taught record;
BEGIN
  FOR taught IN
    SELECT trainer_id, to_char(date, 'YYYY-MM') AS month FROM sessions WHERE id IN (OLD.session_id, NEW.session_id)
  LOOP
    DELETE FROM known_earnings WHERE staff_id = taught.trainer_id AND month = taught.month;
  END LOOP;
  RETURN NULL;
END $$;
