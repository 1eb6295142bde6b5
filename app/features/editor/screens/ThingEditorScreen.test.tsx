import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { StorageFullError } from '@data/errors';
import { saveThing } from '@data/things/saveThing';
import {
  createInventoryOfSize,
  readThing,
  typeInto,
  waitForThing,
} from '@test/support/editor';
import { createGarage } from '@test/support/garage';
import { press, renderApp } from '@test/support/renderApp';
import {
  addThing,
  createTestInventory,
  removeThingLimit,
} from '@test/support/testInventory';

describe('a new Thing', () => {
  test('is saved with what was entered', async () => {
    const { inventory } = await renderApp({ route: ['ThingEditor'] });
    await typeInto('Name', 'Crate');
    await press('Container', 'radio');
    await press('Purple', 'radio');
    await typeInto('Description', 'Pine');
    await typeInto('Notes', 'Keep dry');
    await typeInto('Place name', 'Top shelf');
    await typeInto('Value', '7,45');
    await typeInto('Quantity', '6');
    await typeInto('Serial', 'C-1');
    await press('Add a detail');
    await typeInto('Detail 1 label', 'Size');
    await typeInto('Detail 1 value', 'Large');

    await press('Save');

    expect(await waitForThing(inventory, 'Crate')).toMatchObject({
      kind: 'container',
      color: 'purple',
      description: 'Pine',
      notes: 'Keep dry',
      placeName: 'Top shelf',
      value: '7.45',
      quantity: 6,
      serial: 'C-1',
      details: [{ label: 'Size', value: 'Large' }],
    });
  });

  test('takes the icon chosen in the picker', async () => {
    const { inventory } = await renderApp({ route: ['ThingEditor'] });
    await typeInto('Name', 'Drill');
    await press('Choose icon');
    await typeInto('Search icons', 'drill');
    await press('Screwdriver', 'radio');

    await press('Save');

    expect((await waitForThing(inventory, 'Drill')).icon).toBe('screwdriver');
  });

  test('is created once by a double tap on Save', async () => {
    const { inventory, navigation } = await renderApp({
      route: ['ThingEditor'],
    });
    await typeInto('Name', 'Drill');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    await waitFor(() =>
      expect(navigation.getCurrentRoute()?.name).toBe('ThingDetail'),
    );
    expect(inventory.catalog.thingCount).toBe(1);
  });

  test.each([
    ['Name', ' ', 'Enter a name'],
    ['Name', 'x'.repeat(121), 'Use at most 120 characters'],
    ['Value', 'abc', /amount/],
    ['Quantity', '1.5', /^Enter a whole number/],
    ['Quantity', '', /^Enter a whole number/],
  ])(
    'with invalid %s %j shows an error and is not saved',
    async (label, text, message) => {
      const { inventory } = await renderApp({ route: ['ThingEditor'] });
      await typeInto('Name', 'Drill');
      await typeInto(label, text);

      await press('Save');

      expect(
        await screen.findByRole('alert', { name: message }),
      ).toBeOnTheScreen();
      expect(inventory.catalog.thingCount).toBe(0);
    },
  );

  test('keeps its draft when the disk is full', async () => {
    const { inventory } = await renderApp({ route: ['ThingEditor'] });
    jest
      .spyOn(inventory.database, 'executeBatch')
      .mockRejectedValue(new StorageFullError());
    await typeInto('Name', 'Drill');

    await press('Save');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    await press('OK');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Drill');
  });
});

describe('a stored Thing', () => {
  test('keeps a change that synced while the editor was open', async () => {
    const { inventory, drill } = await createGarage();
    await renderApp({
      inventory,
      route: ['ThingEditor', { thingId: drill.id }],
    });
    await typeInto('Name', 'Hammer drill');
    await act(() =>
      saveThing(inventory, {
        id: drill.id,
        fields: { ...drill, notes: 'From the web' },
      }),
    );

    await press('Save');

    expect((await waitForThing(inventory, 'Hammer drill')).notes).toBe(
      'From the web',
    );
  });

  test('cannot become an item while it has contents', async () => {
    const { inventory, box } = await createGarage();
    await renderApp({ inventory, route: ['ThingEditor', { thingId: box.id }] });
    await press('Item', 'radio');

    await press('Save');

    expect(
      await screen.findByRole('alert', { name: /Move its contents out/ }),
    ).toBeOnTheScreen();
    expect((await readThing(inventory, box.id))?.kind).toBe('container');
  });

  test('is duplicated without its serial', async () => {
    const inventory = await createTestInventory();
    const chair = await addThing(inventory, 'Chair', {
      notes: 'Oak',
      serial: 'C-1',
    });
    await renderApp({
      inventory,
      route: ['ThingEditor', { duplicateOfId: chair.id }],
    });

    await press('Save');

    expect(await waitForThing(inventory, 'Chair copy')).toMatchObject({
      notes: 'Oak',
      serial: null,
    });
    expect(await readThing(inventory, chair.id)).toEqual(chair);
  });
});

describe('Cancel', () => {
  test('closes an unchanged editor at once', async () => {
    const { navigation } = await renderApp({ route: ['ThingEditor'] });

    await press('Cancel');

    expect(navigation.getCurrentRoute()?.name).toBe('Home');
  });

  test.each([
    ['Keep editing', 'ThingEditor'],
    ['Discard changes', 'Home'],
  ])('with changes, then "%s", shows %s', async (choice, routeName) => {
    const { navigation } = await renderApp({ route: ['ThingEditor'] });
    await typeInto('Name', 'Drill');
    await press('Cancel');

    await press(choice);

    expect(navigation.getCurrentRoute()?.name).toBe(routeName);
  });
});

describe('the 51st Thing', () => {
  async function openPaywall() {
    const app = await renderApp({
      inventory: await createInventoryOfSize(50),
      route: ['ThingEditor'],
    });
    await typeInto('Name', 'Drill');
    await press('Save');
    await waitFor(() =>
      expect(app.navigation.getCurrentRoute()?.name).toBe('Plans'),
    );
    return app;
  }

  test('stays a draft when Plans closes without an upgrade', async () => {
    const { inventory, navigation } = await openPaywall();

    await act(async () => navigation.goBack());

    expect(await screen.findByText('Not saved yet')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Drill');
    expect(inventory.catalog.thingCount).toBe(50);
  });

  test('saves by itself once the limit has lifted', async () => {
    const { inventory, navigation } = await openPaywall();
    await act(() => removeThingLimit(inventory));

    await act(async () => navigation.goBack());

    await waitFor(() => expect(inventory.catalog.thingCount).toBe(51));
  });
});
