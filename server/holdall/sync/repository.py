from collections.abc import Collection, Iterable
from dataclasses import fields
from typing import Any

from pydantic_core import to_json
from sqlalchemy import (
    ARRAY,
    ColumnExpressionArgument,
    Executable,
    Result,
    Text,
    any_,
    bindparam,
    func,
    literal,
    literal_column,
    select,
    text,
    true,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm.attributes import set_committed_value

from holdall.accounts.models import Account
from holdall.clock import get_now
from holdall.database import ID_TYPE, is_any_of
from holdall.live.events import CHANNEL, AccountEvent
from holdall.sync.models import IS_LIVE_THING, RecordRow
from holdall.sync.records import Record
from holdall.sync.tree import Node

SAVE_RECORDS = text("""
    WITH saved AS (
        INSERT INTO records (
            owner_id, id, collection, version, thing_id, tag_uid, deleted_at, is_purged,
            device_id, base_write_id, edit_epoch, epoch_base_time,
            document, document_bytes
        )
        SELECT
            :owner_id, id, collection, (document->>'version')::bigint, thing_id,
            document->>'tagUid',
            CASE WHEN document->>'deletedAt' IS NOT NULL THEN CAST(:now AS timestamptz) END,
            document ? 'purgedAt', device_id, base_write_id, edit_epoch, epoch_base_time,
            document, octet_length(document::text)
        FROM jsonb_to_recordset(CAST(CAST(:records AS text) AS jsonb)) AS batch (
            id uuid, collection text, thing_id uuid, document jsonb,
            device_id uuid, base_write_id uuid, edit_epoch uuid, epoch_base_time text
        )
        ON CONFLICT (owner_id, id) DO UPDATE SET
            version = excluded.version, thing_id = excluded.thing_id, tag_uid = excluded.tag_uid,
            deleted_at = CASE
                WHEN excluded.document->'deletedAt' = records.document->'deletedAt'
                THEN records.deleted_at ELSE excluded.deleted_at
            END,
            is_purged = excluded.is_purged,
            device_id = excluded.device_id, base_write_id = excluded.base_write_id,
            edit_epoch = excluded.edit_epoch, epoch_base_time = excluded.epoch_base_time,
            document = excluded.document, document_bytes = excluded.document_bytes
    )
    UPDATE accounts SET version = :version WHERE id = :owner_id
    RETURNING pg_notify(:channel, :event)
""")

SELECT_RECORDS = select(*(getattr(RecordRow, field.name) for field in fields(Record)))

# In the next two statements, OFFSET 0 keeps a lateral subquery one index lookup per id. Otherwise
# the planner reads all the records of an account that its statistics have not seen.
_ids = func.unnest(bindparam("ids", type_=ARRAY(ID_TYPE))).table_valued("id").render_derived()
_record = (
    SELECT_RECORDS.where(RecordRow.owner_id == bindparam("owner_id"), RecordRow.id == _ids.c.id)
    .offset(literal_column("0"))
    .lateral()
)
SELECT_RECORDS_BY_ID = select(_record).select_from(_ids.join(_record, true()))

SELECT_RELATIVES = text("""
    WITH RECURSIVE ancestors (id) AS (
        SELECT unnest(CAST(:ids AS uuid[]))
        UNION
        SELECT parent.id FROM ancestors, LATERAL (
            SELECT thing_id AS id FROM records
            WHERE owner_id = :owner_id AND records.id = ancestors.id OFFSET 0
        ) AS parent
    ), descendants (id) AS (
        SELECT unnest(CAST(:ids AS uuid[]))
        UNION
        SELECT child.id FROM descendants, LATERAL (
            SELECT id, owner_id, collection, deleted_at FROM records
            WHERE thing_id = descendants.id OFFSET 0
        ) AS child
        WHERE owner_id = :owner_id AND collection = 'things' AND deleted_at IS NULL
    )
    SELECT node.* FROM (TABLE ancestors UNION TABLE descendants) AS relatives, LATERAL (
        SELECT
            id::text, thing_id::text, document->>'kind', deleted_at IS NULL,
            (document->>'updatedAt') || (document->>'writeId')
        FROM records WHERE owner_id = :owner_id AND id = relatives.id OFFSET 0
    ) AS node
""")


class RecordRepository:
    """Reads and writes the records of one locked account. Each method is at most one statement."""

    def __init__(
        self, session: AsyncSession, account: Account, source_device_id: str | None = None
    ) -> None:
        self.session = session
        self.account = account
        # The device that need not be told of this transaction's changes.
        self._source_device_id = source_device_id
        # The latest state of each record that this transaction wrote.
        self.saved: dict[str, Record] = {}

    async def save_records(self, records: Iterable[Record]) -> None:
        """Write `records` with the account's next versions, and tell its devices to pull.

        This is the only write path.
        """
        versioned = {}
        version = self.account.version
        for record in records:
            version += 1
            versioned[record.id] = record.with_fields({"version": version})
        if versioned:
            # The statement stores the version, so the session need not flush it.
            set_committed_value(self.account, "version", version)
            self.saved |= versioned
            await self._upsert_records(list(versioned.values()))

    async def load_records(self, ids: Collection[str]) -> dict[str, Record]:
        if not ids:
            return {}
        parameters = {"owner_id": self.account.id, "ids": list(ids)}
        return _index_records(await self._execute_statement(SELECT_RECORDS_BY_ID, parameters))

    async def load_dependents(self, thing_ids: Collection[str]) -> dict[str, Record]:
        """Return the unpurged entries, attachments, tag links and conflicts of `thing_ids`."""
        if not thing_ids:
            return {}
        return await self._load_where(
            self._filter_owner(),
            is_any_of(RecordRow.thing_id, thing_ids),
            RecordRow.collection != "things",
            ~RecordRow.is_purged,
        )

    async def load_live_tag_links(
        self, thing_ids: Collection[str], tag_uids: Collection[str]
    ) -> dict[str, Record]:
        has_tag = RecordRow.tag_uid == any_(literal(list(tag_uids), ARRAY(Text)))
        return await self._load_where(
            self._filter_owner(),
            is_any_of(RecordRow.thing_id, thing_ids) | has_tag,
            RecordRow.collection == "tagLinks",
            RecordRow.deleted_at.is_(None),
        )

    async def load_relatives(self, thing_ids: Collection[str]) -> dict[str, Node]:
        """Return `thing_ids`, their ancestors and their live descendants."""
        rows = await self._execute_statement(
            SELECT_RELATIVES, {"owner_id": self.account.id, "ids": list(thing_ids)}
        )
        return {row[0]: Node(*row) for row in rows.all()}

    async def count_live_things(self) -> int:
        statement = select(func.count()).where(RecordRow.owner_id == self.account.id, IS_LIVE_THING)
        return int((await self._execute_statement(statement)).scalar_one())

    async def _upsert_records(self, records: list[Record]) -> None:
        account = self.account
        event = AccountEvent(
            kind="change", account_id=account.id, source_device_id=self._source_device_id
        )
        parameters = {
            "owner_id": account.id,
            "records": to_json(records).decode(),
            "now": get_now(),
            "version": account.version,
            "channel": CHANNEL,
            "event": event.model_dump_json(),
        }
        await self._execute_statement(SAVE_RECORDS, parameters)

    def _filter_owner(self) -> ColumnExpressionArgument[bool]:
        """Return an owner check that no index serves, so that the other condition picks one."""
        return RecordRow.owner_id.is_not_distinct_from(self.account.id)

    async def _load_where(self, *conditions: ColumnExpressionArgument[bool]) -> dict[str, Record]:
        return _index_records(await self._execute_statement(SELECT_RECORDS.where(*conditions)))

    async def _execute_statement(
        self, statement: Executable, parameters: dict[str, Any] | None = None
    ) -> Result[*tuple[Any, ...]]:
        # On the connection, because the session would flush the account before each statement.
        return await (await self.session.connection()).execute(statement, parameters)


def _index_records(rows: Result[*tuple[Any, ...]]) -> dict[str, Record]:
    return {row.id: Record(*row) for row in rows.all()}
