from collections import defaultdict
from collections.abc import Collection, Iterable

from holdall.sync.records import Record, create_tombstone
from holdall.sync.repository import RecordRepository

OWNER_KEYS = ("thingId", "maintenanceId", "recordId")


async def group_dependents(
    repository: RecordRepository, thing_ids: Collection[str]
) -> dict[str | None, list[Record]]:
    """Return the records that a purge of each of `thing_ids` would take with it."""
    groups: defaultdict[str | None, list[Record]] = defaultdict(list)
    for record in (await repository.load_dependents(thing_ids)).values():
        groups[record.thing_id].append(record)
    return groups


async def purge_dependents(repository: RecordRepository, writes: Iterable[Record]) -> None:
    """Purge what belongs to the tombstones in `writes`: entries, files, links and conflicts."""
    tombstones = [record for record in writes if record.is_purged]
    thing_ids = {
        tombstone.id if tombstone.collection == "things" else tombstone.thing_id
        for tombstone in tombstones
    }
    dependents = await repository.load_dependents([id_ for id_ in thing_ids if id_ is not None])

    purged_ids = {tombstone.id for tombstone in tombstones}
    # The attachments of a purged entry can have conflicts of their own.
    purged_ids |= {record.id for record in dependents.values() if _belongs_to(record, purged_ids)}
    await repository.save_records(
        create_tombstone(record)
        for record in dependents.values()
        if _belongs_to(record, purged_ids)
    )


def _belongs_to(record: Record, owner_ids: set[str]) -> bool:
    return any(record.document.get(key) in owner_ids for key in OWNER_KEYS)
