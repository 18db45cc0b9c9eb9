/** Caches the results of a function of one argument. */
export function memoize(compute, cache = new Map()) {
  return (key) => {
    if (!cache.has(key)) cache.set(key, compute(key));
    return cache.get(key);
  };
}
