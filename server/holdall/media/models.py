from datetime import datetime

from sqlalchemy import BigInteger, ForeignKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from holdall.clock import get_now
from holdall.database import ID_TYPE, Base
from holdall.sync.models import RecordRow


class MediaFile(Base):
    """An attachment's stored file, which counts against the quota."""

    __tablename__ = "media_files"
    __table_args__ = (
        ForeignKeyConstraint(
            ["owner_id", "attachment_id"], [RecordRow.owner_id, RecordRow.id], ondelete="CASCADE"
        ),
    )

    owner_id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True)
    attachment_id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True)
    mime: Mapped[str]
    size_bytes: Mapped[int] = mapped_column(BigInteger)


class MediaDeletion(Base):
    """Objects that the worker must delete. The row outlives its owner's account."""

    __tablename__ = "media_deletions"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    owner_id: Mapped[str] = mapped_column(ID_TYPE)
    # Null stands for all of the owner's objects.
    attachment_id: Mapped[str | None] = mapped_column(ID_TYPE)
    due_at: Mapped[datetime] = mapped_column(default=get_now)
