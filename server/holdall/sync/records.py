"""The in-memory form of a record, which the merge rules and the repairs work on."""

from dataclasses import dataclass, replace
from typing import Any, Literal, Self
from uuid import UUID, uuid5

from holdall.clock import format_timestamp, get_now
from holdall.database import create_id
from holdall.sync.record_schemas import Collection

SERVER_OWNED_KEYS = ("version", "remoteKey")
BOOKKEEPING_KEYS = ("createdAt", "updatedAt", "deletedAt", "writeId", *SERVER_OWNED_KEYS)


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

    def with_fields(self, fields: dict[str, Any]) -> Self:
        return replace(self, document=self.document | fields)

    def with_parent(self, parent_id: str | None) -> Self:
        fields = {} if self.is_purged else {"parentId": parent_id}
        return replace(self.with_fields(fields), thing_id=parent_id)

    def has_same_content(self, other: Self) -> bool:
        return self.is_live == other.is_live and (
            omit_keys(self.document, BOOKKEEPING_KEYS)
            == omit_keys(other.document, BOOKKEEPING_KEYS)
        )


def omit_keys(document: dict[str, Any], keys: tuple[str, ...]) -> dict[str, Any]:
    return {key: value for key, value in document.items() if key not in keys}


def create_tombstone(record: Record) -> Record:
    """Return `record` without its content.

    The `writeId` is new, so that no edit of the purged record counts as based on the tombstone.
    """
    now = format_timestamp(get_now())
    document = {
        "collection": record.collection,
        "id": record.id,
        "createdAt": record.document["createdAt"],
        "updatedAt": record.document.get("updatedAt", now),
        "deletedAt": record.document.get("deletedAt") or now,
        "purgedAt": now,
        "writeId": create_id(),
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
        "record": omit_keys(loser.document, SERVER_OWNED_KEYS),
    }
    return Record(conflict_id, "conflicts", thing_id, document)
