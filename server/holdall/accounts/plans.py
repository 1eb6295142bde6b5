from dataclasses import dataclass
from typing import Literal

from holdall.accounts.models import Account


@dataclass(frozen=True)
class Plan:
    name: Literal["free", "plus"]
    thing_limit: int | None
    quota_bytes: int


FREE = Plan("free", thing_limit=50, quota_bytes=250 * 1024**2)
PLUS = Plan("plus", thing_limit=None, quota_bytes=5 * 1024**3)


def get_plan(account: Account) -> Plan:
    return PLUS if account.has_plus else FREE
