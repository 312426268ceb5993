/** Building an `Intl` formatter costs far more than using one, so each is built once. */
export function memoize<Key extends (string | number)[], Value>(
  build: (...key: Key) => Value,
): (...key: Key) => Value {
  const built = new Map<string, Value>();
  return (...key) => {
    const name = key.join();
    const value = built.get(name) ?? build(...key);
    built.set(name, value);
    return value;
  };
}
