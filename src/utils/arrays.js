// Returns `values` with `value` added, or removed if it was present.
export function toggleValue(values, value) {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
