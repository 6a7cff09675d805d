-- A session's counts and cards follow its bookings, whichever code changes them.
CREATE FUNCTION recount_bookings(session_ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  UPDATE sessions SET (taken_count, unmarked_count, attended_count, booked_client_ids) = (
    SELECT count(*),
      count(*) FILTER (WHERE status IN ('pending', 'confirmed')),
      count(*) FILTER (WHERE status = 'attended'),
      coalesce(array_agg(client_id), '{}')
    FROM bookings WHERE session_id = sessions.id AND status <> 'cancelled'
  )
  WHERE id = ANY (session_ids);
END $$;
--> statement-breakpoint
CREATE FUNCTION count_added_or_removed_bookings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM recount_bookings(array_agg(DISTINCT session_id)) FROM changed HAVING count(*) > 0;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE FUNCTION count_edited_bookings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- A booking whose session, card and status are unchanged stands in both tables, and so drops out.
  PERFORM recount_bookings(array_agg(DISTINCT session_id))
  FROM (
    SELECT session_id
    FROM (
      SELECT id, session_id, client_id, status FROM was
      UNION ALL SELECT id, session_id, client_id, status FROM changed
    ) AS versions
    GROUP BY id, session_id, client_id, status HAVING count(*) = 1
  ) AS edited
  HAVING count(*) > 0;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER count_added AFTER INSERT ON bookings REFERENCING NEW TABLE AS changed
  FOR EACH STATEMENT EXECUTE FUNCTION count_added_or_removed_bookings();
--> statement-breakpoint
CREATE TRIGGER count_removed AFTER DELETE ON bookings REFERENCING OLD TABLE AS changed
  FOR EACH STATEMENT EXECUTE FUNCTION count_added_or_removed_bookings();
--> statement-breakpoint
CREATE TRIGGER count_edited AFTER UPDATE ON bookings REFERENCING OLD TABLE AS was NEW TABLE AS changed
  FOR EACH STATEMENT EXECUTE FUNCTION count_edited_bookings();
--> statement-breakpoint
-- With room left on its page, a recounted row needs no new index entries.
ALTER TABLE sessions SET (fillfactor = 85);
