import axios from 'axios';
import keyBy from 'lodash/keyBy';
import pick from 'lodash/pick';
import sumBy from 'lodash/sumBy';

import { COLLECTIONS, FIELD_NAMES } from '@data/records/collections';
import { findParentProblem } from '@data/things/hierarchy';

import { findMarkers } from './EditLedger';
import { OTHER_ACCOUNT_NAME, type Simulation } from './Simulation';
import type { DeviceSnapshot, ServerSnapshot } from './snapshots';

const SHARED_NAMES = ['id', 'updatedAt', 'deletedAt', 'writeId', 'remoteKey'];

function getSharedRecords(snapshot: DeviceSnapshot | ServerSnapshot) {
  return keyBy(
    COLLECTIONS.flatMap(collection =>
      snapshot[collection].map(record =>
        pick(record, SHARED_NAMES, FIELD_NAMES[collection]),
      ),
    ),
    'id',
  );
}

function listShownConflictIds(snapshot: DeviceSnapshot | ServerSnapshot) {
  const recordIds = [...snapshot.things, ...snapshot.entries].map(
    ({ id }) => id,
  );
  return snapshot.conflicts
    .filter(conflict => recordIds.includes(conflict.recordId))
    .map(({ id }) => id)
    .sort();
}

function expectDevicesToAgree(
  { devices }: Simulation,
  snapshots: DeviceSnapshot[],
  server: ServerSnapshot,
) {
  for (const snapshot of snapshots) {
    expect(getSharedRecords(snapshot)).toEqual(getSharedRecords(server));
    expect(listShownConflictIds(snapshot)).toEqual(
      listShownConflictIds(server),
    );
  }
  for (const { state } of devices) {
    expect(state).toMatchObject({ unsyncedCount: 0, refusedCount: 0 });
  }
}

function expectValidTree({ devices }: Simulation, server: ServerSnapshot) {
  const { catalog } = devices[0]!.inventory;
  const things = catalog.getAllThings('name');
  const links = server.tagLinks.filter(link => link.deletedAt === null);
  expect(things.filter(thing => findParentProblem(catalog, thing))).toEqual([]);
  expect(new Set(links.flatMap(link => [link.tagUid, link.thingId])).size).toBe(
    2 * links.length,
  );
}

async function expectUsageToEqualStoredBytes(
  { devApi, owner }: Simulation,
  server: ServerSnapshot,
) {
  const downloads = await Promise.all(
    server.attachments
      .filter(file => file.remoteKey !== null)
      .map(file =>
        axios.get<Buffer>(`${devApi.url}/media/${file.remoteKey}`, {
          headers: { Authorization: `Bearer ${owner.token}` },
          responseType: 'arraybuffer',
        }),
      ),
  );
  expect(server.account.storageUsedBytes).toBe(
    sumBy(downloads, ({ data }) => data.length),
  );
}

async function expectAccountsToBeSeparate(
  simulation: Simulation,
  server: ServerSnapshot,
) {
  const other = await simulation.readServer(simulation.otherOwner);
  expect(server.things.map(thing => thing.name)).not.toContain(
    OTHER_ACCOUNT_NAME,
  );
  expect(
    other.things.filter(thing => thing.name !== OTHER_ACCOUNT_NAME),
  ).toEqual([]);
  expect([...findMarkers(other)]).toEqual([]);
}

/** Checks a simulation that has settled. */
export async function checkInvariants(simulation: Simulation) {
  const server = await simulation.readServer();
  const snapshots = await simulation.readDevices();
  expectDevicesToAgree(simulation, snapshots, server);
  expectValidTree(simulation, server);
  await expectUsageToEqualStoredBytes(simulation, server);
  await expectAccountsToBeSeparate(simulation, server);
  expect({ lostEdits: simulation.ledger.listLostMarkers(server) }).toEqual({
    lostEdits: [],
  });
}
