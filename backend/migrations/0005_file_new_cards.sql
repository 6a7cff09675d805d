-- The search index gathers a statement's entries and files them together, which makes an import much faster.
-- Left gathered until the next vacuum, they would be read by every search.
CREATE FUNCTION file_new_cards() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM gin_clean_pending_list('clients_search');
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER file_new_cards AFTER INSERT OR UPDATE ON clients
  FOR EACH STATEMENT EXECUTE FUNCTION file_new_cards();
