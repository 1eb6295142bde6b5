import { getThingAppearance, searchThingIcons } from './thingIcons';

test('finds an icon by a keyword, in any case', () => {
  expect(searchThingIcons(' DRILL').map(icon => icon.name)).toEqual([
    'screwdriver',
  ]);
});

test.each([null, 'icon-of-a-later-version'])(
  "the icon %s falls back to the kind's default",
  icon => {
    expect(getThingAppearance({ kind: 'space', icon, color: 'teal' })).toEqual({
      icon: 'home',
      color: 'teal',
    });
  },
);
