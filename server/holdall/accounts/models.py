from datetime import datetime, timedelta

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from holdall.clock import get_now
from holdall.database import ID_TYPE, Base, create_id

# How long devices have to send what a restored backup lacks, before anything is removed.
RESTORE_GRACE = timedelta(days=30)


class Account(Base):
    """An inventory's owner. Every transaction that changes the inventory locks this row first."""

    __tablename__ = "accounts"

    id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True, default=create_id)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    plus_expires_at: Mapped[datetime | None]
    plus_will_renew: Mapped[bool] = mapped_column(default=False)
    photo_bytes: Mapped[int] = mapped_column(BigInteger, default=0)
    file_bytes: Mapped[int] = mapped_column(BigInteger, default=0)

    # The greatest version of the account's records and conflicts.
    version: Mapped[int] = mapped_column(BigInteger, default=0)
    # Replaced when the database is restored from a backup, which invalidates all cursors.
    epoch: Mapped[str] = mapped_column(ID_TYPE, default=create_id)
    restored_at: Mapped[datetime | None]

    @property
    def has_plus(self) -> bool:
        return self.plus_expires_at is not None and self.plus_expires_at > get_now()

    @property
    def is_recently_restored(self) -> bool:
        return self.restored_at is not None and self.restored_at + RESTORE_GRACE > get_now()
