"""The records of an inventory and their rules. test/fixtures/rule-cases.json lists examples."""

from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from holdall.schemas import ApiModel, CalendarDate, Id, RequiredText, Text, Timestamp
from holdall.sync.money import check_decimal_count

MAX_FILE_BYTES = 25 * 1024**2
# Keeps a tombstone well below the size of a page.
MAX_PURGED_WRITE_COUNT = 100_000

Collection = Literal["things", "entries", "attachments", "tagLinks"]
ThingKind = Literal["item", "container", "space"]

Money = Annotated[str, Field(pattern=r"^[0-9]{1,12}(\.[0-9]{1,4})?$")]
Currency = Annotated[str, Field(pattern=r"^[A-Z]{3}$")]
Title = Annotated[RequiredText, Field(max_length=120)]
ShortText = Annotated[Text, Field(max_length=200)]
Notes = Annotated[Text, Field(max_length=20_000)]
PriorWrites = Annotated[
    str,
    Field(
        pattern=r"^[0-9a-f]{8}( [0-9a-f]{8})*$",
        max_length=MAX_PURGED_WRITE_COUNT * len("01234567 "),
    ),
]


class RecordFields(ApiModel):
    id: Id
    created_at: Timestamp
    updated_at: Timestamp
    deleted_at: Timestamp | None
    write_id: Id


class Detail(ApiModel):
    label: RequiredText = Field(max_length=40)
    value: ShortText


class GeoPoint(ApiModel):
    lat: float = Field(ge=-90, le=90, strict=True)
    lng: float = Field(ge=-180, le=180, strict=True)
    accuracy_m: float = Field(ge=0, le=100_000_000, strict=True)
    address: Annotated[Text, Field(max_length=300)] | None
    captured_at: Timestamp


class ThingFields(RecordFields):
    kind: ThingKind
    name: Title
    description: Annotated[Text, Field(max_length=2_000)] | None
    notes: Notes | None
    parent_id: Id | None
    details: list[Detail] = Field(max_length=100)
    purchase_date: CalendarDate | None
    warranty_end_date: CalendarDate | None
    value: Money | None
    currency: Currency
    quantity: int = Field(ge=1, le=1_000_000, strict=True)
    serial: ShortText | None
    place_name: ShortText | None
    icon: Annotated[str, Field(pattern=r"^[a-z0-9-]{1,60}$")] | None
    color: Literal["green", "teal", "blue", "purple", "orange", "yellow", "gray"] | None
    cover_photo_id: Id | None
    geo_point: GeoPoint | None

    @model_validator(mode="after")
    def check_value(self) -> Self:
        check_decimal_count("value", self.value, self.currency)
        return self


class RepeatInterval(ApiModel):
    count: int = Field(ge=1, le=999, strict=True)
    unit: Literal["day", "week", "month", "year"]


class EntryFields(RecordFields):
    thing_id: Id
    date: CalendarDate
    title: Title
    notes: Notes | None
    cost: Money | None
    currency: Currency
    next_due: CalendarDate | None
    repeat_interval: RepeatInterval | None

    @model_validator(mode="after")
    def check_cost_and_due_date(self) -> Self:
        check_decimal_count("cost", self.cost, self.currency)
        if self.next_due is not None and self.next_due < self.date:
            raise ValueError("nextDue must be on or after date")
        return self


class AttachmentFields(RecordFields):
    thing_id: Id
    maintenance_id: Id | None
    type: Literal["photo", "file"]
    mime: Literal["image/jpeg", "application/pdf"]
    bytes: int = Field(ge=1, le=MAX_FILE_BYTES, strict=True)
    file_name: RequiredText = Field(max_length=255)
    sort_index: int = Field(ge=0, le=2**31 - 1, strict=True)

    @model_validator(mode="after")
    def check_mime(self) -> Self:
        if (self.type == "photo") != (self.mime == "image/jpeg"):
            raise ValueError("mime must be image/jpeg for a photo and application/pdf for a file")
        return self


class TagLinkFields(RecordFields):
    tag_uid: str = Field(pattern=r"^[0-9A-F]{2,64}$")
    thing_id: Id
    linked_at: Timestamp


class TombstoneFields(ApiModel):
    collection: Collection
    id: Id
    created_at: Timestamp
    updated_at: Timestamp
    deleted_at: Timestamp
    purged_at: Timestamp
    write_id: Id


class History(ApiModel):
    prior_writes: PriorWrites | None = Field(
        None,
        description="The saves that this one knowingly replaced: "
        "the first eight characters of each writeId, separated by spaces.",
    )


class Pushed(History):
    base_write_id: Id | None = Field(
        description="The writeId of the server record that the edit started from. "
        "It equals the record's own writeId when an acknowledged record is sent again."
    )


class PushedThing(Pushed, ThingFields):
    pass


class PushedEntry(Pushed, EntryFields):
    pass


class PushedAttachment(Pushed, AttachmentFields):
    pass


class PushedTagLink(Pushed, TagLinkFields):
    pass


class PushedTombstone(Pushed, TombstoneFields):
    pass


class Versioned(ApiModel):
    version: int


class Thing(History, Versioned, ThingFields):
    pass


class Entry(History, Versioned, EntryFields):
    pass


class Attachment(History, Versioned, AttachmentFields):
    remote_key: str | None = Field(description="Null until the server has the file.")


class TagLink(History, Versioned, TagLinkFields):
    pass


class Tombstone(History, Versioned, TombstoneFields):
    pass


class Conflict(Versioned):
    """An edit that lost to a concurrent edit from another device."""

    id: Id
    collection: Collection
    record_id: Id
    thing_id: Id
    created_at: Timestamp
    record: ThingFields | EntryFields | AttachmentFields | TagLinkFields
