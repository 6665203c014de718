/** `value / max`, clamped to the range 0 to 1. A `max` of zero counts as complete. */
export function calculateProgressFraction(value: number, max: number): number {
  return max > 0 ? Math.min(1, Math.max(0, value / max)) : 1;
}
