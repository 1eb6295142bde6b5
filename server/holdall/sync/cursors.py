"""A cursor names an account, its epoch and the last version that the client has."""

import re

from holdall.accounts.models import Account
from holdall.accounts.schemas import AccountResponse
from holdall.clock import get_now
from holdall.errors import ApiError, ErrorCode
from holdall.schemas import UUID_PATTERN
from holdall.sync.schemas import SyncState

CURSOR_PATTERN = re.compile(rf"({UUID_PATTERN})\.({UUID_PATTERN})\.([0-9]{{1,18}})")


def parse_cursor(account: Account, cursor: str | None) -> int:
    """Return the version that `cursor` names, or 0 if there is no cursor."""
    if cursor is None:
        return 0
    match = CURSOR_PATTERN.fullmatch(cursor)
    if match is None or match[1] != account.id:
        raise ApiError(ErrorCode.INVALID_CURSOR, "since is not a cursor of this account.")
    if match[2] != account.epoch:
        raise ApiError(ErrorCode.EPOCH_CHANGED, "The server was restored from a backup.")
    if int(match[3]) > account.version:
        raise ApiError(ErrorCode.INVALID_CURSOR, "since is ahead of the account's version.")
    return int(match[3])


def build_sync_state(account: Account, client_version: int) -> SyncState:
    return SyncState(
        cursor=f"{account.id}.{account.epoch}.{client_version}",
        has_more=client_version < account.version,
        server_time=get_now(),
        account=AccountResponse.from_account(account),
    )
