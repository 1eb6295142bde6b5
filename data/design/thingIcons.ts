import type { Thing, ThingColor, ThingKind } from '@data/records/thing';

import { THING_ICON_CATALOG } from './thingIconCatalog';

type Catalog = typeof THING_ICON_CATALOG;

export type ThingIconName = {
  [Category in keyof Catalog]: keyof Catalog[Category];
}[keyof Catalog];

interface ThingIcon {
  name: ThingIconName;
  label: string;
  category: string;
  searchText: string;
}

export interface ThingAppearance {
  icon: ThingIconName;
  color: ThingColor;
}

const DEFAULT_APPEARANCES = {
  item: { icon: 'cube-outline', color: 'blue' },
  container: { icon: 'package-variant-closed', color: 'yellow' },
  space: { icon: 'home', color: 'green' },
} satisfies Record<ThingKind, ThingAppearance>;

const THING_ICONS: ThingIcon[] = Object.entries(THING_ICON_CATALOG).flatMap(
  ([category, icons]) =>
    Object.entries<readonly [string, ...string[]]>(icons).map(
      ([name, keywords]) => ({
        name: name as ThingIconName,
        label: keywords[0],
        category,
        searchText: keywords.join(' ').toLowerCase(),
      }),
    ),
);

const ICONS_BY_NAME = new Map<string | null, ThingIcon>(
  THING_ICONS.map(icon => [icon.name, icon]),
);

export function searchThingIcons(query: string): ThingIcon[] {
  const searchText = query.trim().toLowerCase();
  return THING_ICONS.filter(icon => icon.searchText.includes(searchText));
}

/** Returns the Thing's icon and colour. A null or unknown one gives its kind's default. */
export function getThingAppearance(
  thing: Pick<Thing, 'kind' | 'icon' | 'color'>,
): ThingAppearance {
  const defaults = DEFAULT_APPEARANCES[thing.kind];
  return {
    icon: ICONS_BY_NAME.get(thing.icon)?.name ?? defaults.icon,
    color: thing.color ?? defaults.color,
  };
}
