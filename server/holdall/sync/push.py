from dataclasses import dataclass
from functools import partial
from typing import Any

from pydantic_core import to_json
from sqlalchemy.ext.asyncio import AsyncSession

from holdall.accounts.plans import get_plan
from holdall.accounts.service import lock_account
from holdall.media.files import reclaim_files, release_files
from holdall.media.storage import MediaStorage
from holdall.sync.batch import Batch
from holdall.sync.conflicts import dismiss_conflicts, keep_conflicts
from holdall.sync.cursors import build_sync_state, parse_cursor
from holdall.sync.planning import BatchPlan, is_thing_addition, plan_batch
from holdall.sync.purge import group_dependents, purge_dependents
from holdall.sync.records import Record, omit_keys
from holdall.sync.repairs import repair_attachments, repair_tag_links, repair_tree
from holdall.sync.repository import RecordRepository
from holdall.threads import run_computation


@dataclass(frozen=True)
class AppliedBatch:
    batch: Batch
    plan: BatchPlan
    # The state before the batch of the records that it replaces or refers to.
    previous: dict[str, Record]
    conflicts: list[Record]
    client_version: int
    was_client_current: bool


async def push_batch(
    session: AsyncSession, storage: MediaStorage, account_id: str, batch: Batch
) -> bytes:
    """Apply `batch` under the account lock, and return a `PushResponse` as JSON."""
    repository = RecordRepository(session, await lock_account(session, account_id), batch.device_id)
    applied = await apply_batch(repository, batch)
    await release_files(repository)
    await reclaim_files(repository, storage, applied.plan.writes.keys())
    return build_push_response(repository, applied)


async def apply_batch(repository: RecordRepository, batch: Batch) -> AppliedBatch:
    account = repository.account
    client_version = parse_cursor(account, batch.since)
    was_client_current = client_version == account.version

    previous = await repository.load_records(batch.get_referenced_ids())
    purged_ids = [record.id for record in batch.records if record.is_purged]
    dependents = await group_dependents(repository, purged_ids)
    free_slot_count = await _count_free_slots(repository, batch, previous)
    plan = await run_computation(
        partial(plan_batch, batch.records, previous, dependents, account.epoch, free_slot_count),
        len(batch.records),
    )

    writes = plan.writes.values()
    # First, so that no page of a pull replaces an edit before the device has its conflict.
    conflicts = await keep_conflicts(repository, plan.losers.values())
    await repository.save_records(writes)
    await keep_conflicts(repository, batch.losing_edits, reopens_dismissed=True)
    await dismiss_conflicts(repository, batch.dismissed_conflict_ids)
    await purge_dependents(repository, writes)
    await _resend_dependents_of_refused_purges(repository, batch, plan)
    await repair_tree(repository, writes, previous)
    await repair_tag_links(repository, writes)
    await repair_attachments(repository, writes)
    return AppliedBatch(batch, plan, previous, conflicts, client_version, was_client_current)


async def _count_free_slots(
    repository: RecordRepository, batch: Batch, stored: dict[str, Record]
) -> int | None:
    thing_limit = get_plan(repository.account).thing_limit
    if thing_limit is None or not any(is_thing_addition(item, stored) for item in batch.records):
        return None
    return thing_limit - await repository.count_live_things()


async def _resend_dependents_of_refused_purges(
    repository: RecordRepository, batch: Batch, plan: BatchPlan
) -> None:
    """The client has already dropped them, and a new version makes its next pull return them."""
    thing_ids = [
        record.id
        for record in batch.records
        if record.is_purged and plan.statuses[record.id] == "superseded"
    ]
    await repository.save_records((await repository.load_dependents(thing_ids)).values())


def build_push_response(repository: RecordRepository, applied: AppliedBatch) -> bytes:
    account, plan = repository.account, applied.plan
    stored = applied.previous | repository.saved
    results = [_build_result(record, plan, stored) for record in applied.batch.records]
    results += [
        {"id": record.id, "status": "invalid", "message": record.message}
        for record in applied.batch.invalid_records
    ]

    # The client need not pull its own writes if the results tell it of every change.
    is_current = applied.was_client_current and repository.saved.keys() <= plan.writes.keys()
    state = build_sync_state(account, account.version if is_current else applied.client_version)
    # A superseded edit leaves the device, which must have its conflict before any later pull.
    conflicts = [conflict.document for conflict in applied.conflicts]
    return to_json(state.model_dump(mode="json") | {"results": results, "conflicts": conflicts})


def _build_result(pushed: Record, plan: BatchPlan, stored: dict[str, Record]) -> dict[str, Any]:
    status = plan.statuses[pushed.id]
    result: dict[str, Any] = {"id": pushed.id, "status": status}
    if status == "invalid":
        result["message"] = "id: another collection has a record with this id"
    if status in ("accepted", "superseded"):
        current = stored[pushed.id]
        result["version"] = current.document["version"]
        if omit_keys(current.document, ("version",)) != pushed.document:
            result["tombstone" if current.is_purged else "record"] = current.document
    return result
