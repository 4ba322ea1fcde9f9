/** Caches `compute` per immutable argument, for as long as that argument is reachable. */
export function memoizeByIdentity<K extends object, V extends object>(
  compute: (key: K) => V,
): (key: K) => V {
  const valueByKey = new WeakMap<K, V>();
  return (key) => {
    let value = valueByKey.get(key);
    if (value === undefined) {
      value = compute(key);
      valueByKey.set(key, value);
    }
    return value;
  };
}
