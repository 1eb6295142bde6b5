import json
from collections.abc import Iterable

from sqlalchemy import Text, bindparam, case, cast, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from holdall.accounts.service import read_account
from holdall.sync.cursors import build_sync_state, parse_cursor
from holdall.sync.models import IS_VERSIONED, RecordRow
from holdall.sync.schemas import PullResponse, SyncState

MAX_PAGE_RECORDS = 2_000
MAX_PAGE_BYTES = 4 * 1024**2

LIST_KEYS = [
    field.alias
    for name, field in PullResponse.model_fields.items()
    if name not in SyncState.model_fields
]

_changes = (
    select(
        RecordRow.collection,
        RecordRow.is_purged,
        RecordRow.version,
        RecordRow.document,
        func.sum(RecordRow.document_bytes)
        .over(order_by=RecordRow.version, rows=(None, 0))
        .label("page_bytes"),
    )
    .where(
        RecordRow.owner_id == bindparam("owner_id"),
        RecordRow.version > bindparam("client_version"),
        RecordRow.version <= bindparam("account_version"),
        IS_VERSIONED,
    )
    .order_by(RecordRow.version)
    .limit(MAX_PAGE_RECORDS + 1)
    .subquery()
)
# Documents stay JSON text from PostgreSQL to the response. The page ends before a null one.
SELECT_PAGE = select(
    _changes.c.version,
    _changes.c.collection,
    _changes.c.is_purged,
    case((_changes.c.page_bytes <= MAX_PAGE_BYTES, cast(_changes.c.document, Text))),
).order_by(_changes.c.version)


async def pull_page(connection: AsyncConnection, account_id: str, since: str | None) -> str:
    """Return the changes after `since`, oldest first, as a `PullResponse` in JSON.

    Every version up to the account's is committed, because writers hold the account lock.
    """
    account = await read_account(connection, account_id)
    client_version = parse_cursor(account, since)
    if client_version == account.version:
        return build_pull_response(build_sync_state(account, client_version), [])

    result = await connection.execute(
        SELECT_PAGE,
        {
            "owner_id": account.id,
            "client_version": client_version,
            "account_version": account.version,
        },
    )
    rows = result.all()
    page = [row for row in rows[:MAX_PAGE_RECORDS] if row[3] is not None]
    last_version = page[-1].version if len(page) < len(rows) else account.version
    state = build_sync_state(account, last_version)
    return build_pull_response(state, (row[1:] for row in page))


def build_pull_response(state: SyncState, records: Iterable[tuple[str, bool, str]]) -> str:
    """`records` has the collection, whether it is purged, and the JSON document of each record."""
    lists: dict[str | None, list[str]] = {key: [] for key in LIST_KEYS}
    for collection, is_purged, document in records:
        if not is_purged:
            lists[collection].append(document)
        elif collection == "conflicts":
            lists["dismissedConflictIds"].append(json.dumps(json.loads(document)["id"]))
        else:
            lists["tombstones"].append(document)

    members = [f'"{key}":[{",".join(documents)}]' for key, documents in lists.items()]
    members += [
        f'"{key}":{json.dumps(value)}' for key, value in state.model_dump(mode="json").items()
    ]
    return "{" + ",".join(members) + "}"
