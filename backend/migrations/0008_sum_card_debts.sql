-- A card's debt follows what is owed on its bookings, passes and opening balances, whichever code changes them.
CREATE FUNCTION sum_card_debt() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.owed > 0 THEN
    DELETE FROM card_debts WHERE client_id = OLD.client_id AND amount = OLD.owed;
    IF NOT FOUND THEN
      UPDATE card_debts SET amount = amount - OLD.owed WHERE client_id = OLD.client_id;
    END IF;
  END IF;
  IF NEW.owed > 0 THEN
    INSERT INTO card_debts (client_id, studio_id, amount) VALUES (NEW.client_id, NEW.studio_id, NEW.owed)
    ON CONFLICT (client_id) DO UPDATE SET amount = card_debts.amount + excluded.amount;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER add_debt AFTER INSERT ON bookings
  FOR EACH ROW WHEN (NEW.owed > 0) EXECUTE FUNCTION sum_card_debt();
--> statement-breakpoint
CREATE TRIGGER change_debt AFTER UPDATE ON bookings
  FOR EACH ROW WHEN (OLD.owed <> NEW.owed OR OLD.client_id <> NEW.client_id) EXECUTE FUNCTION sum_card_debt();
--> statement-breakpoint
CREATE TRIGGER remove_debt AFTER DELETE ON bookings
  FOR EACH ROW WHEN (OLD.owed > 0) EXECUTE FUNCTION sum_card_debt();
--> statement-breakpoint
CREATE TRIGGER add_debt AFTER INSERT ON passes
  FOR EACH ROW WHEN (NEW.owed > 0) EXECUTE FUNCTION sum_card_debt();
--> statement-breakpoint
CREATE TRIGGER change_debt AFTER UPDATE ON passes
  FOR EACH ROW WHEN (OLD.owed <> NEW.owed OR OLD.client_id <> NEW.client_id) EXECUTE FUNCTION sum_card_debt();
--> statement-breakpoint
CREATE TRIGGER remove_debt AFTER DELETE ON passes
  FOR EACH ROW WHEN (OLD.owed > 0) EXECUTE FUNCTION sum_card_debt();
--> statement-breakpoint
CREATE TRIGGER add_debt AFTER INSERT ON opening_balances
  FOR EACH ROW WHEN (NEW.owed > 0) EXECUTE FUNCTION sum_card_debt();
--> statement-breakpoint
CREATE TRIGGER change_debt AFTER UPDATE ON opening_balances
  FOR EACH ROW WHEN (OLD.owed <> NEW.owed OR OLD.client_id <> NEW.client_id) EXECUTE FUNCTION sum_card_debt();
--> statement-breakpoint
CREATE TRIGGER remove_debt AFTER DELETE ON opening_balances
  FOR EACH ROW WHEN (OLD.owed > 0) EXECUTE FUNCTION sum_card_debt();
--> statement-breakpoint
CREATE VIEW counted_card_debts AS
SELECT client_id, studio_id, sum(owed) AS amount
FROM (
  SELECT client_id, studio_id, owed FROM bookings
  UNION ALL SELECT client_id, studio_id, owed FROM passes
  UNION ALL SELECT client_id, studio_id, owed FROM opening_balances
) AS line
WHERE owed > 0 GROUP BY client_id, studio_id;
--> statement-breakpoint
INSERT INTO card_debts (client_id, studio_id, amount) TABLE counted_card_debts;
