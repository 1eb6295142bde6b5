from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from holdall.accounts.models import Account
from holdall.database import Base


class Subscription(Base):
    """The latest `Purchase` of a subscription.

    The row outlives its account, so that a proof from before a refund stays stale.
    """

    __tablename__ = "subscriptions"

    store: Mapped[str] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    account_id: Mapped[str | None] = mapped_column(
        ForeignKey(Account.id, ondelete="SET NULL"), index=True
    )
    product_id: Mapped[str]
    purchased_at: Mapped[datetime]
    observed_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    grace_expires_at: Mapped[datetime | None]
    is_entitled: Mapped[bool]
    will_renew: Mapped[bool]
    recheck_at: Mapped[datetime | None] = mapped_column(index=True)

    @property
    def access_expires_at(self) -> datetime:
        return max(self.expires_at, self.grace_expires_at or self.expires_at)
