/** Caches the result for as long as the argument object lives. */
export function memoizeByReference<TKey extends object, TResult>(
  compute: (key: TKey) => TResult,
): (key: TKey) => TResult {
  const results = new WeakMap<TKey, TResult>();
  return (key) => {
    if (!results.has(key)) results.set(key, compute(key));
    return results.get(key) as TResult;
  };
}

/** Reuses the previous result while every argument is identical. */
export function memoizeLast<TArguments extends unknown[], TResult>(
  compute: (...values: TArguments) => TResult,
): (...values: TArguments) => TResult {
  let last: { values: TArguments; result: TResult } | undefined;
  return (...values) => {
    if (!last?.values.every((value, index) => value === values[index]))
      last = { values, result: compute(...values) };
    return last.result;
  };
}
