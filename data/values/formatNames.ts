/** Lists the first `maxCount` names and counts the rest: "Drill, Tent and 4 more". */
export function formatNames(names: string[], maxCount: number): string {
  const listedNames = names.slice(0, maxCount).join(', ');
  return names.length > maxCount
    ? `${listedNames} and ${names.length - maxCount} more`
    : listedNames;
}
