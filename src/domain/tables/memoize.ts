/** Caches `derive(source)` for as long as the immutable `source` object lives. */
export function memoizeByIdentity<Source extends object, Result extends object>(
  derive: (source: Source) => Result,
): (source: Source) => Result {
  const resultsBySource = new WeakMap<Source, Result>();
  return (source) => {
    let result = resultsBySource.get(source);
    if (!result) {
      result = derive(source);
      resultsBySource.set(source, result);
    }
    return result;
  };
}
