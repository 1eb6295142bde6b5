/** Returns the least integer below `end` that passes a monotonic `predicate`, or `end`. */
export function findLowerBound(
  end: number,
  predicate: (value: number) => boolean,
): number {
  let low = 0;
  let high = end;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(middle)) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}
