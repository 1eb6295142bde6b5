"""Decides between one pushed record and the stored record with the same id."""

from typing import Literal, NamedTuple

from holdall.sync.records import Record


class Resolution(NamedTuple):
    outcome: Literal["write", "unchanged", "superseded"]
    # The edit to keep as a conflict.
    loser: Record | None = None


def resolve_write(pushed: Record, stored: Record | None, epoch: str) -> Resolution:
    if stored is None:
        return Resolution("write")
    if pushed.stamp == stored.stamp or (pushed.is_purged and stored.is_purged):
        is_same_form = pushed.is_purged == stored.is_purged
        return Resolution("unchanged" if is_same_form else "superseded")
    if stored.is_purged:
        return Resolution("write" if _can_replace_tombstone(pushed, stored) else "superseded")
    if pushed.is_purged:
        return Resolution("write" if _can_purge(pushed, stored, epoch) else "superseded")

    if pushed.stamp > stored.stamp:
        is_conflict = _is_stored_edit_concurrent(
            pushed, stored, epoch
        ) and not pushed.has_same_content(stored)
        return Resolution("write", stored if is_conflict else None)
    is_conflict = _is_pushed_edit_concurrent(pushed, stored, epoch) and not pushed.has_same_content(
        stored
    )
    return Resolution("superseded", pushed if is_conflict else None)


def _is_stored_edit_concurrent(pushed: Record, stored: Record, epoch: str) -> bool:
    """Whether `stored` is another device's edit that the author of `pushed` did not have."""
    if pushed.device_id == stored.device_id:
        return False
    if pushed.is_replay:
        return stored.edit_epoch == epoch
    return pushed.base_write_id != stored.write_id


def _is_pushed_edit_concurrent(pushed: Record, stored: Record, epoch: str) -> bool:
    """Whether `pushed` is another device's edit that the author of `stored` did not have."""
    if pushed.device_id == stored.device_id or pushed.write_id == stored.base_write_id:
        return False
    if pushed.is_replay:
        # A replay is merely stale, unless the restore lost it and an edit then passed over it.
        return stored.edit_epoch == epoch and pushed.updated_at > (stored.epoch_base_time or "")
    return True


def _can_replace_tombstone(pushed: Record, tombstone: Record) -> bool:
    is_based_on_tombstone = pushed.base_write_id == tombstone.write_id
    return (is_based_on_tombstone or pushed.is_replay) and pushed.updated_at > tombstone.updated_at


def _can_purge(tombstone: Record, stored: Record, epoch: str) -> bool:
    """A purge leaves no conflict to restore from, so it never destroys an unseen live edit."""
    if stored.is_live and _is_stored_edit_concurrent(tombstone, stored, epoch):
        return False
    return tombstone.updated_at >= stored.updated_at
