import { useThingUsage } from './useInventory';

/** Returns how many more Things the plan has room for: Infinity without a limit. */
export function useAvailableThingCount(): number {
  const { thingCount, thingLimit } = useThingUsage();
  return Math.max((thingLimit ?? Infinity) - thingCount, 0);
}
