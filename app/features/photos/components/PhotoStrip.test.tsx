import { AppState } from 'react-native';
import { act, screen, waitFor } from '@testing-library/react-native';

import {
  addAttachments,
  listAttachments,
} from '@data/attachments/attachmentRepository';
import { StorageFullError } from '@data/errors';
import { typeText, waitForThing } from '@test/support/editor';
import { pressControl, renderApp } from '@test/support/renderApp';
import {
  addThing,
  createJpeg,
  createPhotoDraft,
  createSourceFile,
  createTestInventory,
} from '@test/support/testInventory';

async function openEditor() {
  const app = await renderApp({ route: ['ThingEditor'] });
  await typeText('Name', 'Drill');

  async function pickFromLibrary(...contents: (Uint8Array | string)[]) {
    app.services.photoLibrary.selection = await Promise.all(
      contents.map((content, index) =>
        createSourceFile(app.inventory.files, `${index + 1}.jpg`, content),
      ),
    );
    await pressControl('Library');
    await waitFor(() =>
      expect(screen.queryByLabelText('Adding photos')).toBeNull(),
    );
  }

  return { ...app, pickFromLibrary };
}

async function createPhotographedThing(photoCount: number) {
  const inventory = await createTestInventory();
  const thing = await addThing(inventory, 'Drill');
  const photos = await Promise.all(
    Array.from({ length: photoCount }, () => createPhotoDraft(inventory)),
  );
  await addAttachments(inventory, thing.id, photos);
  return { inventory, thingId: thing.id };
}

test('the tapped photo becomes the cover', async () => {
  const { inventory, pickFromLibrary } = await openEditor();
  await pickFromLibrary(await createJpeg(), await createJpeg());
  await pressControl('Use photo 2 as the cover', 'radio');

  await pressControl('Save');

  const thing = await waitForThing(inventory, 'Drill');
  const photos = await listAttachments(inventory.database, thing.id);
  expect(thing.coverPhotoId).toBe(photos[1]?.id);
});

test('removing the cover clears the choice', async () => {
  const { inventory, pickFromLibrary } = await openEditor();
  await pickFromLibrary(await createJpeg(), await createJpeg());
  await pressControl('Use photo 2 as the cover', 'radio');
  await pressControl('Remove photo 2');

  await pressControl('Save');

  expect((await waitForThing(inventory, 'Drill')).coverPhotoId).toBeNull();
});

test('a photo from the camera is saved with its thumbnail', async () => {
  const { inventory } = await openEditor();
  await pressControl('Camera');
  await pressControl('Take photo');
  await pressControl('Use photo');
  await screen.findByRole('button', { name: 'Remove photo 1' });

  await pressControl('Save');

  await waitForThing(inventory, 'Drill');
  expect(await inventory.files.listNames()).toHaveLength(2);
});

test('an unreadable image is reported, and the others are added', async () => {
  const { pickFromLibrary } = await openEditor();

  await pickFromLibrary('not an image', await createJpeg());

  expect(
    screen.getByText('“1.jpg” isn’t an image that Holdall can read.'),
  ).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Remove photo/ })).toHaveLength(
    1,
  );
});

test('a full disk is reported, and the draft stays', async () => {
  const { inventory, pickFromLibrary } = await openEditor();
  jest
    .spyOn(inventory.files, 'importFile')
    .mockRejectedValue(new StorageFullError());

  await pickFromLibrary(await createJpeg());

  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Drill');
});

test('denied camera access says how to enable it', async () => {
  const { services } = await openEditor();
  services.camera.access = 'denied';

  await pressControl('Camera');

  expect(await screen.findByText(/^Camera access is off/)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Open Settings' }),
  ).toBeOnTheScreen();
});

test('the camera starts on the return from Settings with access', async () => {
  const addListener = jest.spyOn(AppState, 'addEventListener').mockClear();
  const { services } = await openEditor();
  services.camera.access = 'denied';
  await pressControl('Camera');
  await pressControl('Open Settings');
  services.camera.access = 'granted';

  await act(async () =>
    addListener.mock.calls.forEach(([, listener]) => listener('active')),
  );

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

test('a cancelled editor leaves no files behind', async () => {
  const { inventory, pickFromLibrary } = await openEditor();
  await pickFromLibrary(await createJpeg());
  await pressControl('Cancel');

  await pressControl('Discard changes');

  await waitFor(async () =>
    expect(await inventory.files.listNames()).toEqual([]),
  );
});

test('a cancelled removal keeps the stored photo', async () => {
  const { inventory, thingId } = await createPhotographedThing(1);
  await renderApp({ inventory, route: ['ThingEditor', { thingId }] });
  await pressControl('Remove photo 1');
  await pressControl('Cancel');

  await pressControl('Discard changes');

  expect(await listAttachments(inventory.database, thingId)).toHaveLength(1);
  expect(await inventory.files.listNames()).toHaveLength(2);
});

test('a 31st photo is refused', async () => {
  const { inventory, thingId } = await createPhotographedThing(30);
  await renderApp({ inventory, route: ['ThingEditor', { thingId }] });

  await pressControl('Library');

  expect(
    await screen.findByText(/^A Thing holds up to 30 photos/),
  ).toBeOnTheScreen();
});

test('a duplicate gets its own copy of a photo', async () => {
  const { inventory, thingId } = await createPhotographedThing(1);
  await renderApp({
    inventory,
    route: ['ThingEditor', { duplicateOfId: thingId }],
  });
  await screen.findByRole('button', { name: 'Remove photo 1' });

  await pressControl('Save');

  const copy = await waitForThing(inventory, 'Drill copy');
  expect(await listAttachments(inventory.database, copy.id)).toHaveLength(1);
  expect(await inventory.files.listNames()).toHaveLength(4);
});
