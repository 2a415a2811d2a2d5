/** `Map.groupBy`, which Hermes lacks. Keeps the order of keys and of values. */
export function groupBy<Value, Key>(
  values: Value[],
  getKey: (value: Value) => Key,
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key) ?? [];
    group.push(value);
    groups.set(key, group);
  }
  return groups;
}
