"""Decides what happens to each record of a batch. Nothing here does I/O."""

from dataclasses import dataclass, field, replace
from datetime import datetime, timedelta
from uuid import UUID

from holdall.clock import format_timestamp, get_now
from holdall.sync.merge import resolve_write
from holdall.sync.records import Record
from holdall.sync.schemas import PushStatus

MAX_CLOCK_LEAD = timedelta(minutes=5)
MIN_STAMP_INCREMENT = timedelta(milliseconds=1)


@dataclass
class BatchPlan:
    statuses: dict[str, PushStatus] = field(default_factory=dict)
    writes: dict[str, Record] = field(default_factory=dict)
    losers: dict[str, Record] = field(default_factory=dict)

    def refuse_record(self, record_id: str, status: PushStatus) -> None:
        self.statuses[record_id] = status
        del self.writes[record_id]
        self.losers.pop(record_id, None)


def plan_batch(
    records: list[Record],
    stored: dict[str, Record],
    dependents: dict[str | None, list[Record]],
    epoch: str,
    free_slot_count: int | None,
) -> BatchPlan:
    """Decide the status of each record.

    `stored` has the stored records that `records` replace or refer to, and `dependents` those of
    each Thing that a tombstone names. `free_slot_count` is the Thing limit minus the live Things,
    or None without a limit.
    """
    plan = BatchPlan()
    max_updated_at = format_timestamp(get_now() + MAX_CLOCK_LEAD)
    for record in records:
        previous = stored.get(record.id)
        if previous and previous.collection != record.collection:
            plan.statuses[record.id] = "invalid"
        elif record.updated_at > max_updated_at and not _is_next_stamp(record, previous):
            plan.statuses[record.id] = "clockAhead"
        else:
            outcome, loser = resolve_write(record, previous, dependents.get(record.id, ()), epoch)
            plan.statuses[record.id] = "superseded" if outcome == "superseded" else "accepted"
            if outcome == "write":
                plan.writes[record.id] = _prepare_write(record, previous, epoch)
            if loser:
                plan.losers[record.id] = loser

    _refuse_unknown_parents(plan, stored)
    if free_slot_count is not None:
        _apply_thing_limit(plan, stored, free_slot_count)
        _refuse_unknown_parents(plan, stored)
    _refuse_purges_of_live_dependents(plan, stored)
    return plan


def _is_next_stamp(record: Record, previous: Record | None) -> bool:
    """Whether no earlier stamp could replace `previous`, which a wrong server clock accepted."""
    if previous is None:
        return False
    increment = datetime.fromisoformat(record.updated_at) - datetime.fromisoformat(
        previous.updated_at
    )
    return increment <= MIN_STAMP_INCREMENT


def _prepare_write(record: Record, previous: Record | None, epoch: str) -> Record:
    if not record.is_replay:
        record = replace(record, edit_epoch=epoch, epoch_base_time=_get_base_time(previous, epoch))
    if previous and record.is_purged:
        return replace(record, thing_id=previous.thing_id)
    if previous and record.collection == "attachments" and record.is_live:
        return record.with_fields({"remoteKey": previous.document.get("remoteKey")})
    return record


def _get_base_time(previous: Record | None, epoch: str) -> str | None:
    if previous is None:
        return None
    return previous.epoch_base_time if previous.edit_epoch == epoch else previous.updated_at


def _find_record(
    plan: BatchPlan, stored: dict[str, Record], record_id: str | None
) -> Record | None:
    """Return the record as it will be after the batch."""
    return None if record_id is None else plan.writes.get(record_id) or stored.get(record_id)


def _refuse_unknown_parents(plan: BatchPlan, stored: dict[str, Record]) -> None:
    """Repeat until stable, because a refused Thing is an unknown parent in turn."""
    while orphans := [
        record
        for record in plan.writes.values()
        if plan.statuses[record.id] == "accepted" and not _has_known_parents(plan, stored, record)
    ]:
        for record in orphans:
            if _is_thing_deletion(record, stored):
                plan.writes[record.id] = record.with_parent(None)
            elif unmoved := _remove_move(record, stored.get(record.id)):
                plan.writes[record.id] = unmoved
                plan.statuses[record.id] = "parentUnknown"
            else:
                plan.refuse_record(record.id, "parentUnknown")


def _remove_move(record: Record, previous: Record | None) -> Record | None:
    """Return the other changes of an edit that moves a stored Thing, or None if there are none.

    The client keeps the edit pending. The result has a smaller `writeId`, so that the complete
    edit replaces it once the parent has arrived.
    """
    if record.collection != "things" or record.is_replay or not (previous and previous.is_live):
        return None
    unmoved = record.with_parent(previous.thing_id)
    if unmoved.has_same_content(previous):
        return None
    return unmoved.with_fields({"writeId": str(UUID(int=UUID(record.write_id).int // 2))})


def _has_known_parents(plan: BatchPlan, stored: dict[str, Record], record: Record) -> bool:
    if record.is_purged or record.thing_id is None:
        return True
    thing = _find_record(plan, stored, record.thing_id)
    if thing is None or thing.collection != "things":
        return False
    if record.collection == "things":
        return True
    entry_id = record.document.get("maintenanceId")
    entry = _find_record(plan, stored, entry_id)
    has_entry = entry_id is None or (entry is not None and entry.collection == "entries")
    return has_entry and not thing.is_purged


def _is_stored_live(record_id: str, stored: dict[str, Record]) -> bool:
    return record_id in stored and stored[record_id].is_live


def _is_thing_deletion(record: Record, stored: dict[str, Record]) -> bool:
    is_deleted_thing = record.collection == "things" and not record.is_live
    return is_deleted_thing and _is_stored_live(record.id, stored)


def is_thing_addition(record: Record, stored: dict[str, Record]) -> bool:
    """Whether `record` is a new or restored Thing."""
    is_live_thing = record.collection == "things" and record.is_live
    return is_live_thing and not _is_stored_live(record.id, stored)


def _apply_thing_limit(plan: BatchPlan, stored: dict[str, Record], free_slot_count: int) -> None:
    writes = list(plan.writes.values())
    deletion_count = sum(_is_thing_deletion(record, stored) for record in writes)
    additions = [record for record in writes if is_thing_addition(record, stored)]
    for record in additions[max(0, free_slot_count + deletion_count) :]:
        plan.refuse_record(record.id, "thingLimit")


def _refuse_purges_of_live_dependents(plan: BatchPlan, stored: dict[str, Record]) -> None:
    """A live record goes only with its Thing, whose own purge may have been superseded."""
    for record in list(plan.writes.values()):
        is_dependent_purge = record.is_purged and record.collection != "things"
        if is_dependent_purge and _is_stored_live(record.id, stored):
            thing = _find_record(plan, stored, record.thing_id)
            if thing is None or not thing.is_purged:
                plan.refuse_record(record.id, "superseded")
