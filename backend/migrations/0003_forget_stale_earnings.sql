-- A row of known_earnings is dropped when anything that it was counted from changes, whichever code changes it.
CREATE FUNCTION forget_earnings_of_session() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM known_earnings WHERE staff_id = OLD.trainer_id AND month = to_char(OLD.date, 'YYYY-MM');
  DELETE FROM known_earnings WHERE staff_id = NEW.trainer_id AND month = to_char(NEW.date, 'YYYY-MM');
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER forget_earnings AFTER UPDATE OF trainer_id, date, duration_min, status ON sessions
  FOR EACH ROW EXECUTE FUNCTION forget_earnings_of_session();
--> statement-breakpoint
CREATE FUNCTION forget_earnings_of_visit() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM known_earnings USING sessions
  WHERE sessions.id IN (OLD.session_id, NEW.session_id)
    AND staff_id = sessions.trainer_id AND month = to_char(sessions.date, 'YYYY-MM');
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER forget_earnings_on_insert AFTER INSERT ON bookings
  FOR EACH ROW WHEN (NEW.status = 'attended') EXECUTE FUNCTION forget_earnings_of_visit();
--> statement-breakpoint
CREATE TRIGGER forget_earnings AFTER UPDATE OF session_id, status, price, pass_id ON bookings
  FOR EACH ROW WHEN ('attended' IN (OLD.status, NEW.status)) EXECUTE FUNCTION forget_earnings_of_visit();
--> statement-breakpoint
CREATE FUNCTION forget_earnings_of_pass() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM known_earnings USING bookings JOIN sessions ON sessions.id = bookings.session_id
  WHERE bookings.pass_id = NEW.id
    AND staff_id = sessions.trainer_id AND month = to_char(sessions.date, 'YYYY-MM');
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER forget_earnings AFTER UPDATE OF price, visits ON passes
  FOR EACH ROW EXECUTE FUNCTION forget_earnings_of_pass();
--> statement-breakpoint
CREATE FUNCTION forget_earnings_of_rate() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM known_earnings
  WHERE staff_id IN (OLD.staff_id, NEW.staff_id) AND month >= to_char(least(OLD."from", NEW."from"), 'YYYY-MM');
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER forget_earnings AFTER INSERT OR UPDATE OR DELETE ON pay_rates
  FOR EACH ROW EXECUTE FUNCTION forget_earnings_of_rate();
--> statement-breakpoint
CREATE FUNCTION forget_earnings_of_entry() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM known_earnings WHERE staff_id = OLD.staff_id AND month = to_char(OLD.date, 'YYYY-MM');
  DELETE FROM known_earnings WHERE staff_id = NEW.staff_id AND month = to_char(NEW.date, 'YYYY-MM');
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER forget_earnings AFTER INSERT OR UPDATE OR DELETE ON pay_entries
  FOR EACH ROW EXECUTE FUNCTION forget_earnings_of_entry();
