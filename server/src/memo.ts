/** The value kept under `key`, made on first use. */
export function memo<Key, Value>(
  kept: { get(key: Key): Value | undefined; set(key: Key, value: Value): unknown },
  key: Key,
  make: () => Value,
) {
  const value = kept.get(key) ?? make();
  kept.set(key, value);
  return value;
}
