import type { GameOptions, Rules } from './rules';

/** Caches `compute` for each `rules` and `key`. `Rules` is immutable, so no entry goes stale. */
export function memoizeByRules<
  Value extends object | number,
  Key = void,
  Options extends GameOptions = GameOptions,
>(compute: (rules: Rules<Options>, key: Key) => Value): (rules: Rules<Options>, key: Key) => Value {
  const cache = new WeakMap<Rules, Map<Key, Value>>();
  // A playout repeats the same arguments, which this answers without a lookup.
  let last: { rules: Rules<Options>; key: Key; value: Value } | null = null;
  return (rules, key) => {
    if (last?.rules === rules && last.key === key) return last.value;
    const values = cache.get(rules) ?? new Map<Key, Value>();
    const value = values.get(key) ?? compute(rules, key);
    cache.set(rules, values.set(key, value));
    last = { rules, key, value };
    return value;
  };
}
