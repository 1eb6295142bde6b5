"""An account's records and files in memory, behind the server's own merge rules."""

from collections.abc import Collection
from dataclasses import dataclass, field

from holdall.accounts.models import Account
from holdall.media.content import JPEG, Content
from holdall.sync.records import Record
from holdall.sync.repository import RecordRepository
from holdall.sync.tree import Node


@dataclass
class Inventory:
    account: Account
    records: dict[str, Record] = field(default_factory=dict)
    files: dict[str, tuple[Content, bytes]] = field(default_factory=dict)

    def update_usage(self) -> None:
        self.files = {key: file for key, file in self.files.items() if self.records[key].is_live}
        contents = [content for content, _ in self.files.values()]
        self.account.photo_bytes = sum(item.size_bytes for item in contents if item.mime == JPEG)
        self.account.file_bytes = sum(item.size_bytes for item in contents if item.mime != JPEG)


class MemoryRepository(RecordRepository):
    def __init__(self, inventory: Inventory) -> None:
        self.account = inventory.account
        self.saved = {}
        self._records = inventory.records

    async def load_records(self, ids: Collection[str]) -> dict[str, Record]:
        return {key: self._records[key] for key in ids if key in self._records}

    async def load_dependents(self, thing_ids: Collection[str]) -> dict[str, Record]:
        return {
            record.id: record
            for record in self._records.values()
            if record.thing_id in thing_ids and record.collection != "things"
            if not record.is_purged
        }

    async def load_live_tag_links(
        self, thing_ids: Collection[str], tag_uids: Collection[str]
    ) -> dict[str, Record]:
        return {link.id: link for link in self._list_records("tagLinks") if link.is_live}

    async def load_relatives(self, thing_ids: Collection[str]) -> dict[str, Node]:
        return {
            thing.id: Node(
                thing.id,
                thing.thing_id,
                thing.document.get("kind"),
                thing.is_live,
                "".join(thing.stamp),
            )
            for thing in self._list_records("things")
        }

    async def count_live_things(self) -> int:
        return sum(thing.is_live for thing in self._list_records("things"))

    async def _upsert_records(self, records: list[Record]) -> None:
        self._records.update({record.id: record for record in records})

    def _list_records(self, collection: str) -> list[Record]:
        return [record for record in self._records.values() if record.collection == collection]
