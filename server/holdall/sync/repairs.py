"""Repairs after a batch. A repair changes a record's version and never its stamp."""

from collections.abc import Iterable
from functools import partial

from holdall.clock import format_timestamp, get_now
from holdall.sync.records import Record
from holdall.sync.repository import RecordRepository
from holdall.sync.tree import find_repairs
from holdall.threads import run_computation


async def repair_tree(
    repository: RecordRepository, writes: Iterable[Record], previous: dict[str, Record]
) -> None:
    changed_ids = [
        record.id
        for record in writes
        if record.collection == "things"
        and _get_structure(record) != _get_structure(previous.get(record.id))
    ]
    if not changed_ids:
        return
    nodes = await repository.load_relatives(changed_ids)
    parent_ids = await run_computation(partial(find_repairs, nodes), len(nodes))
    things = await repository.load_records(parent_ids)
    await repository.save_records(
        thing.with_parent(parent_ids[thing.id]) for thing in things.values()
    )


def _get_structure(thing: Record | None) -> tuple[str | None, str | None, bool] | None:
    return None if thing is None else (thing.thing_id, thing.document.get("kind"), thing.is_live)


async def repair_tag_links(repository: RecordRepository, writes: Iterable[Record]) -> None:
    """Delete each link that shares its tag or its Thing with a newer one."""
    documents = [link.document for link in writes if link.collection == "tagLinks" and link.is_live]
    if not documents:
        return
    links = await repository.load_live_tag_links(
        thing_ids={document["thingId"] for document in documents},
        tag_uids={document["tagUid"] for document in documents},
    )

    now = format_timestamp(get_now())
    seen_keys: set[str] = set()
    older_links = []
    for link in sorted(links.values(), key=_get_link_order, reverse=True):
        keys = {link.document["tagUid"], link.document["thingId"]}
        if keys & seen_keys:
            older_links.append(link.with_fields({"deletedAt": now}))
        seen_keys |= keys
    await repository.save_records(older_links)


def _get_link_order(link: Record) -> tuple[str, str, str]:
    # Only updatedAt is checked against the server's clock, so it bounds linkedAt.
    return min(link.document["linkedAt"], link.updated_at), *link.stamp


async def repair_attachments(repository: RecordRepository, writes: Iterable[Record]) -> None:
    """Give each live attachment of a deleted entry to the Thing, where it can be seen."""
    thing_ids = {
        record.thing_id
        for record in writes
        if record.thing_id is not None
        and (
            _is_entry_attachment(record) or (record.collection == "entries" and not record.is_live)
        )
    }
    dependents = (await repository.load_dependents(thing_ids)).values()
    live_ids = {record.id for record in dependents if record.is_live}
    await repository.save_records(
        record.with_fields({"maintenanceId": None})
        for record in dependents
        if _is_entry_attachment(record) and record.document["maintenanceId"] not in live_ids
    )


def _is_entry_attachment(record: Record) -> bool:
    return record.is_live and record.document.get("maintenanceId") is not None
