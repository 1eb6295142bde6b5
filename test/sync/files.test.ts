import { listLargestFiles, measureStoredData } from '@data/account/storedData';
import {
  deleteAttachments,
  listAttachments,
} from '@data/attachments/attachmentRepository';
import { getStoredName, getThumbnailName } from '@data/records/attachment';
import { deleteThings } from '@data/things/deleteThings';

import { addPdf, addPhoto, editThing } from './support/edits';
import {
  dropResponse,
  interceptNextRequest,
  runBeforeResponse,
} from './support/faults';
import { setUpServer, syncInOrder } from './support/setUpServer';
import type { TestDevice } from './support/TestDevice';

const MEGABYTE = 1024 ** 2;

const { createPair, getDevApi } = setUpServer();

function readStoredFile({ inventory: { files } }: TestDevice, name: string) {
  return files.readBase64(files.getUri(name));
}

describe('uploads', () => {
  test('a file whose response was lost counts once', async () => {
    const { phone, drill } = await createPair();
    const manual = await addPdf(phone, drill.id);
    await phone.sync(interceptNextRequest('/media', dropResponse));

    const state = await phone.sync();

    expect(state).toMatchObject({ status: 'synced', unsyncedCount: 0 });
    expect(phone.session.account?.storageUsedBytes).toBe(manual.bytes);
  });

  test('an upload that the end of the app interrupted runs after the next launch', async () => {
    const { phone, drill } = await createPair();
    const manual = await addPdf(phone, drill.id);
    await phone.sync(
      interceptNextRequest('/media', (request, send) => {
        phone.client.stop();
        return send();
      }),
    );
    const interrupted = await phone.getAttachment(manual.id);

    await phone.launch();
    await phone.sync();

    expect(interrupted?.uploadState).toBe('uploading');
    expect(await phone.getAttachment(manual.id)).toMatchObject({
      uploadState: 'uploaded',
    });
  });

  test('an edit goes up before the files that still wait', async () => {
    const { phone, drill } = await createPair();
    await addPdf(phone, drill.id);
    await addPdf(phone, drill.id);
    phone.requests.length = 0;
    const edit = runBeforeResponse(() =>
      editThing(phone, drill.id, { notes: 'Oil it' }),
    );

    await phone.sync(interceptNextRequest('/media', edit));

    const urls = phone.requests
      .map(request => request.url)
      .filter(url => url !== '/sync/pull');
    expect(urls).toEqual(['/sync/push', '/media', '/sync/push', '/media']);
  });

  test('a file that is missing from the device does not block the others', async () => {
    const { phone, drill } = await createPair();
    const missing = await addPdf(phone, drill.id, 100);
    const manual = await addPdf(phone, drill.id, 200);
    await phone.inventory.files.removeFile(getStoredName(missing));

    const state = await phone.sync();

    expect(state).toMatchObject({ status: 'error', refusedCount: 1 });
    expect(await phone.getAttachment(manual.id)).toMatchObject({
      uploadState: 'uploaded',
    });
  });
});

describe('quota', () => {
  async function createBlockedUpload() {
    const pair = await createPair({ usedMegabytes: 249 });
    const earlier = await addPdf(pair.phone, pair.drill.id, 0.75 * MEGABYTE);
    await pair.phone.sync();
    const blocked = await addPdf(pair.phone, pair.drill.id, 0.5 * MEGABYTE);
    return { ...pair, earlier, blocked, state: await pair.phone.sync() };
  }

  test('a file over the quota stays on the device, and the status is Synced', async () => {
    const { phone, blocked, state } = await createBlockedUpload();

    expect(state).toMatchObject({ status: 'synced', blockedFileCount: 1 });
    expect(await phone.getAttachment(blocked.id)).toMatchObject({
      uploadState: 'blockedQuota',
      hasFile: true,
    });
  });

  test('a blocked file goes up when another device frees space', async () => {
    const { phone, tablet, earlier, blocked } = await createBlockedUpload();
    await tablet.sync();

    await deleteAttachments(tablet.inventory, [earlier.id]);
    await syncInOrder(tablet, phone);

    expect(await phone.getAttachment(blocked.id)).toMatchObject({
      uploadState: 'uploaded',
    });
  });

  test('a blocked file goes up when the plan changes', async () => {
    const { account, phone, blocked } = await createBlockedUpload();

    await getDevApi().setPlan(account, 'plus');
    await phone.sync();

    expect(await phone.getAttachment(blocked.id)).toMatchObject({
      uploadState: 'uploaded',
    });
  });

  test('the largest files come first', async () => {
    const { phone, drill } = await createPair();
    await addPdf(phone, drill.id, 100);
    await addPdf(phone, drill.id, 300);
    await phone.sync();

    const files = await listLargestFiles(phone.inventory.database);

    expect(files.map(file => file.bytes)).toEqual([300, 100]);
  });

  test("a deleted Thing's files count towards Recently deleted", async () => {
    const { phone, drill } = await createPair();
    await addPdf(phone, drill.id, 300);
    await phone.sync();

    await deleteThings(phone.inventory, [drill.id], 'parent');

    const { recentlyDeletedFiles } = await measureStoredData(
      phone.inventory.database,
    );
    expect(recentlyDeletedFiles).toEqual({ count: 1, bytes: 300 });
  });
});

describe('downloads', () => {
  async function createCloudOnlyPhoto() {
    const pair = await createPair();
    const { id } = await addPhoto(pair.phone, pair.drill.id);
    await syncInOrder(pair.phone, pair.tablet);
    return { ...pair, photo: (await pair.tablet.getAttachment(id))! };
  }

  test('a thumbnail is fetched without its original, and kept', async () => {
    const { tablet, drill, photo } = await createCloudOnlyPhoto();

    await tablet.runOnline(() =>
      tablet.client.downloadFile(photo, 'thumbnail'),
    );
    await tablet.launch();

    expect(await tablet.inventory.files.listNames()).toEqual([
      getThumbnailName(photo),
    ]);
    expect(tablet.inventory.catalog.getThing(drill.id)?.cover).toMatchObject({
      hasThumbnail: true,
      hasFile: false,
    });
  });

  test('downloading all files stores the originals and reports progress', async () => {
    const { phone, tablet, photo } = await createCloudOnlyPhoto();
    const onProgress = jest.fn();
    await tablet.connect();

    const failures = await tablet.client.downloadCloudOnlyFiles({ onProgress });

    const name = getStoredName(photo);
    expect(failures).toEqual([]);
    expect(await readStoredFile(tablet, name)).toBe(
      await readStoredFile(phone, name),
    );
    expect(onProgress).toHaveBeenLastCalledWith({
      completedCount: 1,
      totalCount: 1,
    });
  });

  test('downloading all files offline names those that are missing', async () => {
    const { tablet, photo } = await createCloudOnlyPhoto();

    expect(await tablet.client.downloadCloudOnlyFiles()).toEqual([photo]);
  });

  test('a photo that is removed elsewhere leaves the device', async () => {
    const { phone, tablet, photo } = await createCloudOnlyPhoto();

    await deleteAttachments(tablet.inventory, [photo.id]);
    await syncInOrder(tablet, phone);

    expect(await phone.inventory.files.listNames()).toEqual([]);
  });
});

test('a merge keeps more than 30 photos and blocks further ones', async () => {
  const { phone, tablet, drill } = await createPair();
  for (let index = 0; index < 16; index++) {
    await Promise.all([addPhoto(phone, drill.id), addPhoto(tablet, drill.id)]);
  }

  await syncInOrder(phone, tablet);

  expect(
    await listAttachments(tablet.inventory.database, drill.id),
  ).toHaveLength(32);
  await expect(addPhoto(tablet, drill.id)).rejects.toThrow('up to 30 photos');
});
