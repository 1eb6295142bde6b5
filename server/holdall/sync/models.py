from datetime import datetime
from typing import Any

from sqlalchemy import BigInteger, ForeignKey, ForeignKeyConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from holdall.accounts.models import Account
from holdall.database import ID_TYPE, Base

# Predicates of partial indexes. A query repeats one verbatim to use its index.
IS_LIVE_THING = text("collection = 'things' AND deleted_at IS NULL")
IS_PURGEABLE = text("deleted_at IS NOT NULL AND NOT is_purged")
# Always true. It keeps lookups by id off the version index, which the planner rates as highly as
# the primary key for an account that its statistics have not seen.
IS_VERSIONED = text("version > 0")


class RecordRow(Base):
    """A Thing, entry, attachment, tag link or conflict, or the tombstone of one.

    `document` is the record in its wire form. The columns before it exist for queries.
    """

    __tablename__ = "records"
    __table_args__ = (
        ForeignKeyConstraint(["owner_id", "thing_id"], ["records.owner_id", "records.id"]),
        Index("ix_records_version", "owner_id", "version", postgresql_where=IS_VERSIONED),
        Index("ix_records_thing", "thing_id", "owner_id"),
        Index("ix_records_tag", "tag_uid", postgresql_where=text("tag_uid IS NOT NULL")),
        Index("ix_records_live_things", "owner_id", postgresql_where=IS_LIVE_THING),
        Index("ix_records_purgeable", "deleted_at", postgresql_where=IS_PURGEABLE),
    )

    owner_id: Mapped[str] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True)
    collection: Mapped[str]
    version: Mapped[int] = mapped_column(BigInteger)
    # A Thing's parent, or the Thing that any other record belongs to.
    thing_id: Mapped[str | None] = mapped_column(ID_TYPE)
    tag_uid: Mapped[str | None]
    # When the deletion reached the server. A device can be weeks late, or have a wrong clock.
    deleted_at: Mapped[datetime | None]
    is_purged: Mapped[bool]

    device_id: Mapped[str | None] = mapped_column(ID_TYPE)
    base_write_id: Mapped[str | None] = mapped_column(ID_TYPE)
    # The epoch in which this write arrived as an edit. Null if it was sent again after a restore.
    edit_epoch: Mapped[str | None] = mapped_column(ID_TYPE)
    # The `updatedAt` of the record that the first edit in `edit_epoch` replaced.
    epoch_base_time: Mapped[str | None]

    document: Mapped[dict[str, Any]]
    document_bytes: Mapped[int]
