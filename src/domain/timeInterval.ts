/** `startTime` is inclusive, and `endTime` is exclusive and later than `startTime`. */
export interface TimeInterval {
  startTime: number;
  endTime: number;
}

export function intersectIntervals(first: TimeInterval, second: TimeInterval): TimeInterval | null {
  if (first.endTime <= second.startTime || second.endTime <= first.startTime) return null;
  return {
    startTime: Math.max(first.startTime, second.startTime),
    endTime: Math.min(first.endTime, second.endTime),
  };
}

/** Removes `range` from the sorted, disjoint `intervals`, in place. Returns the removed parts. */
export function extractRange(intervals: TimeInterval[], range: TimeInterval): TimeInterval[] {
  const removedParts: TimeInterval[] = [];
  let index = findFirstIndexEndingAfter(intervals, range.startTime);
  for (let interval = intervals[index]; interval; interval = intervals[index]) {
    const part = intersectIntervals(interval, range);
    if (part === null) break;
    const remainders = [
      { startTime: interval.startTime, endTime: part.startTime },
      { startTime: part.endTime, endTime: interval.endTime },
    ].filter(({ startTime, endTime }) => startTime < endTime);
    intervals.splice(index, 1, ...remainders);
    index += remainders.length;
    removedParts.push(part);
  }
  return removedParts;
}

/** A binary search. Returns `intervals.length` if none ends after `time`. */
function findFirstIndexEndingAfter(intervals: readonly TimeInterval[], time: number): number {
  let lowIndex = 0;
  let highIndex = intervals.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if ((intervals[middleIndex]?.endTime ?? Infinity) > time) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}
