from collections.abc import Collection, Iterable

from holdall.sync.records import Record, create_conflict, create_tombstone
from holdall.sync.repository import RecordRepository


async def keep_conflicts(
    repository: RecordRepository, losers: Iterable[Record], *, reopens_dismissed: bool = False
) -> list[Record]:
    """Store each loser once, and return those of their conflicts that are open.

    By default a dismissed conflict stays dismissed, so that a retry does not bring it back.
    """
    conflicts = {conflict.id: conflict for conflict in map(create_conflict, losers)}
    thing_ids = {conflict.document["thingId"] for conflict in conflicts.values()}
    stored = await repository.load_records(conflicts.keys() | thing_ids)
    unpurged_thing_ids = {
        record.id
        for record in stored.values()
        if record.collection == "things" and not record.is_purged
    }
    reopened_ids = {
        record.id
        for record in stored.values()
        if reopens_dismissed and record.collection == "conflicts" and record.is_purged
    }
    await repository.save_records(
        conflict
        for conflict in conflicts.values()
        if (conflict.id not in stored or conflict.id in reopened_ids)
        and conflict.thing_id in unpurged_thing_ids
    )
    current = (repository.saved.get(id_) or stored.get(id_) for id_ in conflicts)
    return [item for item in current if item and item.collection == "conflicts" and item.is_live]


async def dismiss_conflicts(repository: RecordRepository, conflict_ids: Collection[str]) -> None:
    records = await repository.load_records(conflict_ids)
    await repository.save_records(
        create_tombstone(record)
        for record in records.values()
        if record.collection == "conflicts" and not record.is_purged
    )
