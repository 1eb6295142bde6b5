import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { StorageFullError } from '@data/errors';
import { saveThing } from '@data/things/saveThing';
import {
  createInventoryOfSize,
  readThing,
  typeText,
  waitForThing,
} from '@test/support/editor';
import { createGarage } from '@test/support/garage';
import { pressControl, renderApp } from '@test/support/renderApp';
import {
  addThing,
  createTestInventory,
  removeThingLimit,
} from '@test/support/testInventory';

describe('a new Thing', () => {
  test('is saved with what was entered', async () => {
    const { inventory } = await renderApp({ route: ['ThingEditor'] });
    await typeText('Name', 'Crate');
    await pressControl('Container', 'radio');
    await pressControl('Purple', 'radio');
    await typeText('Description', 'Pine');
    await typeText('Notes', 'Keep dry');
    await typeText('Place name', 'Top shelf');
    await typeText('Value', '7,45');
    await typeText('Quantity', '6');
    await typeText('Serial', 'C-1');
    await pressControl('Add a detail');
    await typeText('Detail 1 label', 'Size');
    await typeText('Detail 1 value', 'Large');

    await pressControl('Save');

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
    await typeText('Name', 'Drill');
    await pressControl('Choose icon');
    await typeText('Search icons', 'drill');
    await pressControl('Screwdriver', 'radio');

    await pressControl('Save');

    expect((await waitForThing(inventory, 'Drill')).icon).toBe('screwdriver');
  });

  test('is created once by a double tap on Save', async () => {
    const { inventory, navigation } = await renderApp({
      route: ['ThingEditor'],
    });
    await typeText('Name', 'Drill');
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
      await typeText('Name', 'Drill');
      await typeText(label, text);

      await pressControl('Save');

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
    await typeText('Name', 'Drill');

    await pressControl('Save');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    await pressControl('OK');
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
    await typeText('Name', 'Hammer drill');
    await act(() =>
      saveThing(inventory, {
        id: drill.id,
        fields: { ...drill, notes: 'From the web' },
      }),
    );

    await pressControl('Save');

    expect((await waitForThing(inventory, 'Hammer drill')).notes).toBe(
      'From the web',
    );
  });

  test('cannot become an item while it has contents', async () => {
    const { inventory, box } = await createGarage();
    await renderApp({ inventory, route: ['ThingEditor', { thingId: box.id }] });
    await pressControl('Item', 'radio');

    await pressControl('Save');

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

    await pressControl('Save');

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

    await pressControl('Cancel');

    expect(navigation.getCurrentRoute()?.name).toBe('Home');
  });

  test.each([
    ['Keep editing', 'ThingEditor'],
    ['Discard changes', 'Home'],
  ])('with changes, then "%s", shows %s', async (choice, routeName) => {
    const { navigation } = await renderApp({ route: ['ThingEditor'] });
    await typeText('Name', 'Drill');
    await pressControl('Cancel');

    await pressControl(choice);

    expect(navigation.getCurrentRoute()?.name).toBe(routeName);
  });
});

describe('the 51st Thing', () => {
  async function openPaywall() {
    const app = await renderApp({
      inventory: await createInventoryOfSize(50),
      route: ['ThingEditor'],
    });
    await typeText('Name', 'Drill');
    await pressControl('Save');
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
