from collections.abc import Collection, Iterable

from holdall.sync.records import Record, create_conflict, create_tombstone
from holdall.sync.repository import RecordRepository


async def keep_conflicts(repository: RecordRepository, losers: Iterable[Record]) -> None:
    """Store each loser once, so that a retry does not bring back a dismissed conflict."""
    conflicts = {conflict.id: conflict for conflict in map(create_conflict, losers)}
    thing_ids = {conflict.document["thingId"] for conflict in conflicts.values()}
    stored = await repository.load(conflicts.keys() | thing_ids)
    unpurged_thing_ids = {
        record.id
        for record in stored.values()
        if record.collection == "things" and not record.is_purged
    }
    await repository.save(
        conflict
        for conflict in conflicts.values()
        if conflict.id not in stored and conflict.thing_id in unpurged_thing_ids
    )


async def dismiss_conflicts(repository: RecordRepository, conflict_ids: Collection[str]) -> None:
    records = await repository.load(conflict_ids)
    await repository.save(
        create_tombstone(record)
        for record in records.values()
        if record.collection == "conflicts" and not record.is_purged
    )
