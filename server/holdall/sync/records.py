"""The in-memory form of a record, which the merge rules and the repairs work on."""

from collections.abc import Iterable
from dataclasses import dataclass, replace
from typing import Any, Literal, Self
from uuid import UUID, uuid5

from holdall.clock import format_timestamp, get_now
from holdall.database import create_id
from holdall.sync.record_schemas import MAX_PURGED_WRITE_COUNT, Collection

SERVER_OWNED_KEYS = ("version", "remoteKey")
STAMP_KEYS = ("createdAt", "updatedAt", "deletedAt", "writeId", "priorWrites")
METADATA_KEYS = (*STAMP_KEYS, *SERVER_OWNED_KEYS)

# The client has the same two values, in data/inventory/priorWrites.ts.
MAX_PRIOR_WRITE_COUNT = 50
WRITE_PREFIX_LENGTH = 8


@dataclass(frozen=True, slots=True)
class Record:
    """The fields mean the same as the columns of `RecordRow`."""

    id: str
    collection: Collection | Literal["conflicts"]
    thing_id: str | None
    document: dict[str, Any]
    device_id: str | None = None
    base_write_id: str | None = None
    edit_epoch: str | None = None
    epoch_base_time: str | None = None

    @property
    def write_id(self) -> str:
        return str(self.document["writeId"])

    @property
    def updated_at(self) -> str:
        return str(self.document["updatedAt"])

    @property
    def stamp(self) -> tuple[str, str]:
        return self.updated_at, self.write_id

    @property
    def is_live(self) -> bool:
        return self.document.get("deletedAt") is None

    @property
    def is_purged(self) -> bool:
        return "purgedAt" in self.document

    @property
    def is_replay(self) -> bool:
        """Whether the client sent an acknowledged record again, instead of an edit."""
        return self.base_write_id == self.write_id

    @property
    def write_prefix(self) -> str:
        """The name of this write in `priorWrites`. A conflict has that of its losing edit."""
        document = self.document["record"] if self.collection == "conflicts" else self.document
        return str(document["writeId"])[:WRITE_PREFIX_LENGTH]

    @property
    def prior_writes(self) -> list[str]:
        return str(self.document.get("priorWrites", "")).split()

    @property
    def has_full_history(self) -> bool:
        """Whether the client may have dropped older writes from `priorWrites`."""
        return len(self.prior_writes) >= MAX_PRIOR_WRITE_COUNT

    def get_history(self) -> set[str]:
        """Return the prefixes of this write and of the writes that it knowingly replaced."""
        history = {self.write_prefix, *self.prior_writes}
        if self.base_write_id is not None:
            history.add(self.base_write_id[:WRITE_PREFIX_LENGTH])
        return history

    def with_fields(self, fields: dict[str, Any]) -> Self:
        return replace(self, document=self.document | fields)

    def with_parent(self, parent_id: str | None) -> Self:
        fields = {} if self.is_purged else {"parentId": parent_id}
        return replace(self.with_fields(fields), thing_id=parent_id)

    def has_same_content(self, other: Self) -> bool:
        return self.is_live == other.is_live and (
            omit_keys(self.document, METADATA_KEYS) == omit_keys(other.document, METADATA_KEYS)
        )


def omit_keys(document: dict[str, Any], keys: tuple[str, ...]) -> dict[str, Any]:
    return {key: value for key, value in document.items() if key not in keys}


def create_tombstone(record: Record, dependents: Iterable[Record] = ()) -> Record:
    """Return `record` without its content. `dependents` are purged with it.

    The `writeId` is new, so that no edit of the purged record counts as based on the tombstone.
    """
    now = format_timestamp(get_now())
    history = record.get_history().union(*(dependent.get_history() for dependent in dependents))
    document = {
        "collection": record.collection,
        "id": record.id,
        "createdAt": record.document["createdAt"],
        "updatedAt": record.document.get("updatedAt", now),
        "deletedAt": record.document.get("deletedAt") or now,
        "purgedAt": now,
        "writeId": create_id(),
        "priorWrites": " ".join(sorted(history)[:MAX_PURGED_WRITE_COUNT]),
    }
    return Record(record.id, record.collection, record.thing_id, document)


def create_conflict(loser: Record) -> Record:
    """Return the conflict that keeps `loser`. The same write always gets the same id."""
    conflict_id = str(uuid5(UUID(loser.id), loser.write_id))
    thing_id = loser.id if loser.collection == "things" else loser.thing_id
    document = {
        "id": conflict_id,
        "collection": loser.collection,
        "recordId": loser.id,
        "thingId": thing_id,
        "createdAt": format_timestamp(get_now()),
        "record": omit_keys(loser.document, ("priorWrites", *SERVER_OWNED_KEYS)),
    }
    return Record(conflict_id, "conflicts", thing_id, document)
