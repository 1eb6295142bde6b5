import type { ThingSummary } from '@data/catalog/ThingSummary';
import { useCatalog } from '@data/hooks/useInventory';
import { useToday } from '@data/hooks/useToday';
import { isOverdue } from '@data/maintenance/dueEntries';
import { formatThingSubtitle } from '@data/things/describeThing';

interface ThingCaption {
  subtitle: string;
  hasOverdueEntry: boolean;
  accessibilityLabel: string;
}

/** Returns the text that a card and a row share. `subtitle` defaults to the path. */
export function useThingCaption(
  thing: ThingSummary,
  customSubtitle?: string,
): ThingCaption {
  const catalog = useCatalog();
  const hasOverdueEntry = isOverdue(thing.nextDue, useToday());
  const subtitle = customSubtitle ?? formatThingSubtitle(catalog, thing);
  const accessibilityLabel = [
    thing.name,
    subtitle,
    thing.quantity > 1 && `Quantity ${thing.quantity}`,
    thing.hasTag && 'Tag linked',
    hasOverdueEntry && 'Overdue',
  ]
    .filter(Boolean)
    .join(', ');
  return { subtitle, hasOverdueEntry, accessibilityLabel };
}
