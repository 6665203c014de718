/** Returns a copy of `values` with `value` added, or removed if it is there. */
export function toggleValue<Value>(
  values: ReadonlySet<Value> | undefined,
  value: Value,
): Set<Value> {
  const result = new Set(values);

  if (!result.delete(value)) {
    result.add(value);
  }

  return result;
}
