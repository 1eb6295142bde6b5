"""Decides between one pushed record and the stored record with the same id."""

from collections.abc import Iterable
from typing import Literal, NamedTuple

from holdall.sync.records import Record


class Resolution(NamedTuple):
    outcome: Literal["write", "unchanged", "superseded"]
    # The edit to keep as a conflict.
    loser: Record | None = None


def resolve_write(
    pushed: Record, stored: Record | None, dependents: Iterable[Record], epoch: str
) -> Resolution:
    """`dependents` are the stored records that go with `stored` if `pushed` purges it."""
    if stored is None:
        return Resolution("write")
    if pushed.stamp == stored.stamp or (pushed.is_purged and stored.is_purged):
        is_same_form = pushed.is_purged == stored.is_purged
        return Resolution("unchanged" if is_same_form else "superseded")
    if stored.is_purged:
        return Resolution("write" if _can_replace_tombstone(pushed, stored) else "superseded")
    if pushed.is_purged:
        can_purge = _can_purge(pushed, stored, dependents, epoch)
        return Resolution("write" if can_purge else "superseded")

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
    """Whether `stored` is an edit that the author of `pushed` did not have."""
    is_own_edit = pushed.device_id == stored.device_id
    if not pushed.is_replay:
        return not (is_own_edit or stored.write_prefix in pushed.get_history())
    has_diverged = _compare_histories(pushed, stored)
    if has_diverged is None:
        return not is_own_edit and stored.edit_epoch == epoch
    return has_diverged


def _is_pushed_edit_concurrent(pushed: Record, stored: Record, epoch: str) -> bool:
    """Whether `pushed` is an edit that the author of `stored` did not have."""
    has_diverged = _compare_histories(stored, pushed)
    if has_diverged is not None:
        return has_diverged
    if pushed.device_id == stored.device_id:
        return False
    if pushed.is_replay:
        # A replay is merely stale, unless the restore lost it and an edit then passed over it.
        return stored.edit_epoch == epoch and pushed.updated_at > (stored.epoch_base_time or "")
    return True


def _compare_histories(winner: Record, loser: Record) -> bool | None:
    """Return whether `winner` was saved without `loser`, or None if the histories do not tell.

    They do not tell when a version 1.0 client, which sends no `priorWrites`, made a save.
    A history that may be truncated counts as diverged, so that the doubt loses no edit.
    """
    history = winner.get_history()
    if loser.write_prefix in history:
        return False
    if winner.has_full_history or loser.has_full_history:
        return True
    has_prior_writes = bool(winner.prior_writes or loser.prior_writes)
    return True if has_prior_writes and history & loser.get_history() else None


def _can_replace_tombstone(pushed: Record, tombstone: Record) -> bool:
    is_based_on_tombstone = pushed.base_write_id == tombstone.write_id
    return (is_based_on_tombstone or pushed.is_replay) and pushed.updated_at > tombstone.updated_at


def _can_purge(tombstone: Record, stored: Record, dependents: Iterable[Record], epoch: str) -> bool:
    """A purge leaves no conflict to restore from, so it never destroys an unseen live edit."""
    if stored.is_live and _is_stored_edit_concurrent(tombstone, stored, epoch):
        return False
    if tombstone.prior_writes:
        history = tombstone.get_history()
        if any(record.is_live and record.write_prefix not in history for record in dependents):
            return False
    return tombstone.updated_at >= stored.updated_at
