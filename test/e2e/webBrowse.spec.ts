import { expect, type Page } from '@playwright/test';

import { fillField, getControl, getText, tapControl } from './support/phone';
import {
  getDetailPanel,
  getThingLink,
  launchWeb,
  openThing,
  searchThings,
  test,
} from './support/web';

function getListedNames(web: Page) {
  return web.getByRole('table', { name: 'Things' }).getByRole('link');
}

test.beforeEach(({ web }) => launchWeb(web));

test('search finds text in notes and shows the match', async ({ web }) => {
  await searchThings(web, 'BETWEEN ROLLS');

  await expect(getListedNames(web)).toHaveText(['Film camera']);
  await expect(web.locator('mark')).toHaveText('between rolls');
});

test('a search without hits offers to clear itself', async ({ web }) => {
  await searchThings(web, 'zeppelin');
  await expect(getText(web, "Nothing matches 'zeppelin'")).toBeVisible();

  await getText(web, 'Clear search').click();

  await expect(getThingLink(web, 'Violin')).toBeVisible();
});

test('a search reaches the address, and survives a reload', async ({ web }) => {
  await searchThings(web, 'between rolls');
  await expect(web).toHaveURL(/q=between\+rolls/);

  await web.reload();

  await expect(getListedNames(web)).toHaveText(['Film camera']);
});

test('opening a result before typing has paused keeps the search', async ({
  web,
}) => {
  await web.clock.install();
  await web.clock.pauseAt(Date.now() + 1000);
  await searchThings(web, 'between rolls');

  await getThingLink(web, 'Film camera').click();

  await expect(web).toHaveURL(/thing\/.+q=between\+rolls/);
});

test('filters and sorting survive a reload', async ({ web }) => {
  await tapControl(web, 'Kind');
  await tapControl(web, 'Container', 'menuitem');
  await tapControl(web, 'Space');
  await tapControl(web, 'Garage', 'menuitem');
  await tapControl(web, 'Name');
  await tapControl(web, 'Name');

  await web.reload();

  await expect(getListedNames(web)).toHaveText(['Toolbox', 'Box A']);
});

test('the tree narrows the list to a container', async ({ web }) => {
  await web
    .getByRole('navigation')
    .getByRole('link', { name: 'Camera bag' })
    .click();

  await expect(getListedNames(web)).toHaveText(['Film camera']);
});

test('a card opens the details, with the map and the tag state', async ({
  web,
}) => {
  await tapControl(web, 'Cards', 'radio');

  await tapControl(web, 'Film camera', 'link');

  await expect(
    getDetailPanel(web).getByAltText('Map of the saved position'),
  ).toBeVisible();
  await expect(getDetailPanel(web)).toContainText('Tag linked');
});

test('a name that looks like HTML stays text', async ({ web }) => {
  const name = '<img src=x onerror=alert(1)>';
  await tapControl(web, 'Add a space');
  await fillField(web, 'Name', name);
  await tapControl(web, 'Save');

  await expect(getText(web, `Saved “${name}”`)).toBeVisible();
  await expect(web.getByRole('navigation')).toContainText(name);
  await openThing(web, name);
  await tapControl(web, 'Move');
  await expect(getControl(web, `Move “${name}”`, 'heading')).toBeVisible();
  await expect(web.locator('img[src=x]')).toHaveCount(0);
});

test('the keyboard alone finds, opens and closes a Thing', async ({ web }) => {
  await tapControl(web, 'Settings', 'link');
  await web.keyboard.press('/');
  await web.keyboard.type('camera bag');
  await web.keyboard.press('ArrowDown');
  await expect(getThingLink(web, 'Camera bag')).toBeFocused();

  await web.keyboard.press('Enter');

  await expect(getControl(web, 'Camera bag', 'heading')).toBeVisible();
  await web.keyboard.press('Tab');
  await web.keyboard.press('Escape');
  await expect(getDetailPanel(web)).toBeHidden();
  await expect(getThingLink(web, 'Camera bag')).toBeFocused();
});

test('the keyboard selects a range that extends out of view', async ({
  web,
}) => {
  await web.setViewportSize({ width: 1440, height: 600 });
  await getListedNames(web).first().focus();

  await web.keyboard.press('Space');
  await web.keyboard.press('End');
  await web.keyboard.press('Shift+Space');

  await expect(getText(web, '23 selected')).toBeVisible();
  await expect(getListedNames(web).last()).toBeInViewport();
});

test('the keyboard alone moves a Thing', async ({ web }) => {
  await openThing(web, 'Violin');
  await getControl(web, 'Move').press('Enter');

  await web.keyboard.type('attic');
  await expect(web.getByRole('option')).toHaveCount(1);
  await expect(web.getByRole('combobox')).toHaveAttribute(
    'aria-activedescendant',
  );
  await web.keyboard.press('Enter');

  await expect(getText(web, 'Moved “Violin” to Attic')).toBeVisible();
  await expect(getControl(web, 'Move')).toBeFocused();
});

test('Escape closes the details while the focus is in the list', async ({
  web,
}) => {
  await openThing(web, 'Violin');

  await web.keyboard.press('Escape');

  await expect(getDetailPanel(web)).toBeHidden();
});

for (const buttonName of ['Edit', 'More actions']) {
  test(`Escape after ${buttonName} leaves the details open`, async ({
    web,
  }) => {
    await openThing(web, 'Violin');
    await tapControl(web, buttonName);

    await web.keyboard.press('Escape');

    await expect(getControl(web, buttonName)).toBeFocused();
  });
}

test('the focus goes to the next Thing after a deletion', async ({ web }) => {
  await getThingLink(web, 'Violin').press('Space');

  await tapControl(web, 'Delete');
  await web.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(getThingLink(web, 'Mantel clock')).toBeFocused();
});
