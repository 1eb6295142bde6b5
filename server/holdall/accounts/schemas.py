from typing import Literal, Self

from pydantic import Field

from holdall.accounts.models import Account
from holdall.accounts.plans import get_plan
from holdall.schemas import ApiModel, Id, ResponseTime


class AccountResponse(ApiModel):
    user_id: Id
    email: str
    plan: Literal["free", "plus"]
    plan_expires_at: ResponseTime | None = Field(description="When Plus ends unless it renews.")
    plan_renews_at: ResponseTime | None = Field(description="Null on Free and once cancelled.")
    thing_limit: int | None
    storage_used_bytes: int
    photo_bytes: int
    file_bytes: int
    storage_quota_bytes: int

    @classmethod
    def from_account(cls, account: Account) -> Self:
        plan = get_plan(account)
        expires_at = account.plus_expires_at if account.has_plus else None
        return cls(
            user_id=account.id,
            email=account.email,
            plan=plan.name,
            plan_expires_at=expires_at,
            plan_renews_at=expires_at if account.plus_will_renew else None,
            thing_limit=plan.thing_limit,
            storage_used_bytes=account.photo_bytes + account.file_bytes,
            photo_bytes=account.photo_bytes,
            file_bytes=account.file_bytes,
            storage_quota_bytes=plan.quota_bytes,
        )
