/** Keeps one of each set of equal JSON values, such as warnings. */
export function listDistinct<Value>(values: readonly Value[]): Value[] {
  return [...new Map(values.map((value) => [JSON.stringify(value), value])).values()];
}
