// Returns the entries of `input` that differ from `initialInput`. Saving only these keeps changes
// that were made to the same row while the form was open, as they can be after tapping an alert.
export function pickChangedFields(input, initialInput) {
  return Object.fromEntries(
    Object.entries(input).filter(([field, value]) => value !== initialInput[field]),
  );
}
