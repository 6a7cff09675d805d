/** Fills each part in turn, up to its own amount, until the total is spent. */
export function spread<Part extends { amount: number }>(total: number, parts: Part[]): Part[] {
  const filled: Part[] = [];
  let left = total;
  for (const part of parts) {
    const amount = Math.min(left, part.amount);
    if (amount > 0) filled.push({ ...part, amount });
    left -= amount;
  }
  return filled;
}
