import keyBy from 'lodash/keyBy';

import type { ApiSchemas } from '@data/api/types';
import { isUnsyncedEdit } from '@data/sync/pendingRecords';

import type { DeviceSnapshot, ServerSnapshot } from './snapshots';

const MARKER_PATTERN = /marker-\d+/g;

export function findMarkers(value: unknown) {
  return new Set(JSON.stringify(value).match(MARKER_PATTERN));
}

/** Returns the markers that the user can see in Things, offers and conflicts. */
function findVisibleMarkers(snapshot: DeviceSnapshot) {
  const { entries, attachments, conflicts } = snapshot;
  const things = snapshot.things.filter(
    thing =>
      !thing.deletedAt ||
      ['deleted', 'purged'].includes(thing.syncProblem ?? ''),
  );
  const ids = new Set(things.map(thing => thing.id));
  const liveRecords = [...entries, ...attachments].filter(
    record => !record.deletedAt,
  );
  return findMarkers([
    things,
    [...liveRecords, ...conflicts].filter(record => ids.has(record.thingId)),
  ]);
}

/**
 * Tracks the edits that must survive. Each edit writes a unique marker, which stays
 * expected until a user who can see it replaces it or a stated rule lets it go.
 */
export class EditLedger {
  private markerCount = 0;
  private readonly expectedMarkers = new Set<string>();
  /** The ids of the record, the entry and the Thing that a stored marker belongs to. */
  private readonly ownerIdsByStoredMarker = new Map<string, unknown[]>();

  /** The writes that were acknowledged before the last restore and not pushed since. */
  private unsentWriteIds = new Set<string>();

  createMarker() {
    this.markerCount += 1;
    return `marker-${String(this.markerCount).padStart(3, '0')}`;
  }

  /** What an edit removed from its user's view was replaced knowingly. */
  recordEdit(marker: string, before: DeviceSnapshot, after: DeviceSnapshot) {
    const visibleMarkers = findVisibleMarkers(after);
    if (visibleMarkers.has(marker)) {
      this.expectedMarkers.add(marker);
    }
    const previousMarkers = findVisibleMarkers(before);
    this.releaseMarkers(
      id => previousMarkers.has(id) && !visibleMarkers.has(id),
    );

    const remainingIds = new Set(after.conflicts.map(conflict => conflict.id));
    const dismissedMarkers = findMarkers(
      before.conflicts.filter(conflict => !remainingIds.has(conflict.id)),
    );
    this.releaseMarkers(
      id => dismissedMarkers.has(id) && !visibleMarkers.has(id),
    );
  }

  /** Notes the markers that the server stored, as a record or as a conflict. */
  recordPush(
    request: ApiSchemas['PushRequest'],
    { results }: ApiSchemas['PushResponse'],
  ) {
    const { things = [], entries = [], attachments = [] } = request;
    for (const record of [...things, ...entries, ...attachments]) {
      this.unsentWriteIds.delete(record.writeId);
      const result = results.find(({ id }) => id === record.id);
      if (result?.version && !result.tombstone) {
        const { id, thingId, maintenanceId } = record as Record<
          string,
          unknown
        >;
        findMarkers(record).forEach(marker =>
          this.ownerIdsByStoredMarker.set(marker, [id, thingId, maintenanceId]),
        );
      }
    }
  }

  /** A purge takes what the server had of the purged record and of its contents. */
  recordPurges({ tombstones }: Pick<ServerSnapshot, 'tombstones'>) {
    const purgedIds = new Set<unknown>(
      tombstones.map(tombstone => tombstone.id),
    );
    this.releaseMarkers(marker =>
      Boolean(
        this.ownerIdsByStoredMarker.get(marker)?.some(id => purgedIds.has(id)),
      ),
    );
  }

  /** A wipe takes what only the device had. The app warns of it. */
  recordWipe(device: DeviceSnapshot, server: ServerSnapshot) {
    const [deviceMarkers, serverMarkers] = [
      findMarkers(device),
      findMarkers(server),
    ];
    this.releaseMarkers(
      marker => deviceMarkers.has(marker) && !serverMarkers.has(marker),
    );
  }

  /** A restore takes what only the server had, such as a conflict that no device pulled. */
  recordRestore(devices: DeviceSnapshot[], server: ServerSnapshot) {
    const deviceMarkers = findMarkers(devices);
    const pulledMarkers = findMarkers(devices.map(device => device.conflicts));
    const conflictMarkers = findMarkers(server.conflicts);
    this.releaseMarkers(
      marker =>
        !deviceMarkers.has(marker) ||
        (conflictMarkers.has(marker) && !pulledMarkers.has(marker)),
    );
    this.recordRepeatedRestore(devices, server);
  }

  listLostMarkers(devices: DeviceSnapshot[]) {
    const keptMarkers = findMarkers(
      devices.map(device => ({
        ...device,
        attachments: device.attachments.filter(file => !file.deletedAt),
      })),
    );
    return [...this.expectedMarkers].filter(marker => !keptMarkers.has(marker));
  }

  /**
   * An acknowledged write that was not sent again since the previous restore, and the
   * server's other write of that record, are left to the later stamp.
   */
  private recordRepeatedRestore(
    devices: DeviceSnapshot[],
    server: ServerSnapshot,
  ) {
    const acknowledged = devices
      .flatMap(device => [...device.things, ...device.entries])
      .filter(record => !isUnsyncedEdit(record));
    const storedById = keyBy([...server.things, ...server.entries], 'id');
    const rivalMarkers = findMarkers(
      acknowledged
        .filter(
          ({ id, writeId }) =>
            this.unsentWriteIds.has(writeId) &&
            storedById[id]?.writeId !== writeId,
        )
        .map(record => [record, storedById[record.id]]),
    );
    this.releaseMarkers(marker => rivalMarkers.has(marker));
    this.unsentWriteIds = new Set(acknowledged.map(record => record.writeId));
  }

  private releaseMarkers(isReleased: (marker: string) => boolean) {
    [...this.expectedMarkers]
      .filter(isReleased)
      .forEach(marker => this.expectedMarkers.delete(marker));
  }
}
