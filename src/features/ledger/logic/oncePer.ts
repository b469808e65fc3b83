/** Remembers a result for as long as its argument lives. Records and lists never change in place. */
export function oncePer<Key extends object, Value extends object | number>(
  derive: (key: Key) => Value,
): (key: Key) => Value {
  const results = new WeakMap<Key, Value>();
  return (key) => {
    let value = results.get(key);
    if (value === undefined) results.set(key, (value = derive(key)));
    return value;
  };
}
