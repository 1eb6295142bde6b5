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
 * expected until a user who has it replaces it, its retention ends or its last copy
 * is destroyed.
 */
export class EditLedger {
  private markerCount = 0;
  private readonly expectedMarkers = new Set<string>();
  private readonly wipedMarkers = new Set<string>();

  createMarker() {
    this.markerCount += 1;
    return `marker-${String(this.markerCount).padStart(3, '0')}`;
  }

  /** What an edit removed from its user's view or device was replaced knowingly. */
  recordEdit(marker: string, before: DeviceSnapshot, after: DeviceSnapshot) {
    if (findVisibleMarkers(after).has(marker)) {
      this.expectedMarkers.add(marker);
    }
    this.releaseMarkers(findVisibleMarkers(before), findVisibleMarkers(after));
    this.releaseMarkers(findMarkers(before), findMarkers(after));
  }

  /** The purge job takes what has been deleted on the server for 30 days. */
  recordPurgeJob(before: ServerSnapshot, after: ServerSnapshot) {
    this.releaseMarkers(findMarkers(before), findMarkers(after));
  }

  /** A wipe takes what neither the server nor another device has. */
  recordWipe(
    device: DeviceSnapshot,
    otherDevices: DeviceSnapshot[],
    server: ServerSnapshot,
  ) {
    findMarkers(device).forEach(marker => this.wipedMarkers.add(marker));
    this.releaseMarkers(
      findMarkers(device),
      findMarkers([otherDevices, server]),
    );
  }

  /** A restore takes what only the server had because a device was wiped. */
  recordRestore(
    devices: DeviceSnapshot[],
    before: ServerSnapshot,
    after: ServerSnapshot,
  ) {
    const wipedMarkers = [...findMarkers(before)].filter(marker =>
      this.wipedMarkers.has(marker),
    );
    this.releaseMarkers(wipedMarkers, findMarkers([devices, after]));
  }

  /** Returns the expected markers that are in no record and no conflict of the server. */
  listLostMarkers(server: ServerSnapshot) {
    const keptMarkers = findMarkers({
      ...server,
      attachments: server.attachments.filter(file => !file.deletedAt),
    });
    return [...this.expectedMarkers].filter(marker => !keptMarkers.has(marker));
  }

  private releaseMarkers(before: Iterable<string>, after: Set<string>) {
    [...before]
      .filter(marker => !after.has(marker))
      .forEach(marker => this.expectedMarkers.delete(marker));
  }
}
