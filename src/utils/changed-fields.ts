/** The fields that differ from `record`. Saving only these keeps what sync changed meanwhile. */
export function pickChangedFields<Fields extends object>(
  record: object,
  fields: Fields,
): Partial<Fields> {
  const previousValues = new Map(Object.entries(record));
  const changes: Partial<Fields> = { ...fields };
  for (const name in fields) {
    if (previousValues.get(name) === fields[name]) delete changes[name];
  }
  return changes;
}
