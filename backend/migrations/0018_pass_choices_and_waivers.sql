ALTER TABLE "bookings" ADD COLUMN "pass_declined" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "bookings_taken_ahead" ON "bookings" USING btree ("pass_id") WHERE pass_id is not null and status in ('pending', 'confirmed');--> statement-breakpoint
CREATE INDEX "bookings_kept" ON "bookings" USING btree ("session_id") WHERE visit_kept;--> statement-breakpoint
-- A marked booking that a pass was taken off stays without one.
UPDATE bookings SET pass_declined = true
WHERE status IN ('attended', 'noshow') AND pass_id IS NULL
  AND id IN (SELECT booking_id FROM pass_ledger WHERE kind = 'returned');
--> statement-breakpoint
-- What was refunded on an ended pass is not owed again when the pass is restored.
UPDATE payment_shares SET waived = -amount WHERE pass_id IS NOT NULL AND waived < -amount;
--> statement-breakpoint
UPDATE passes SET waived = total.waived
FROM (
  SELECT share.pass_id, sum(share.waived) AS waived
  FROM payment_shares AS share JOIN payments ON payments.id = share.payment_id
  WHERE share.waived > 0 AND voided_at IS NULL GROUP BY share.pass_id
) AS total
WHERE id = total.pass_id AND passes.waived <> total.waived;
