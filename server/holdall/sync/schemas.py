from dataclasses import dataclass
from typing import Annotated, Any, Literal, TypeVar

from pydantic import (
    Field,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
    model_validator,
)

from holdall.accounts.schemas import AccountResponse
from holdall.errors import describe_validation_errors
from holdall.schemas import ApiModel, Id, ResponseTime
from holdall.sync.record_schemas import (
    Attachment,
    Conflict,
    Entry,
    EntryFields,
    PushedAttachment,
    PushedEntry,
    PushedTagLink,
    PushedThing,
    PushedTombstone,
    TagLink,
    Thing,
    ThingFields,
    Tombstone,
)

MAX_PUSH_RECORDS = 1_000
MAX_PUSH_BYTES = 8 * 1024**2

Cursor = Annotated[str, Field(max_length=100)]
PushStatus = Literal[
    "accepted", "superseded", "thingLimit", "parentUnknown", "clockAhead", "invalid"
]


@dataclass(frozen=True)
class InvalidRecord:
    id: str
    message: str


class Identified(ApiModel):
    id: Id


def capture_invalid_record(value: Any, validate: ValidatorFunctionWrapHandler) -> Any:
    """Replace an invalid record with an `InvalidRecord`, so that the rest of the batch proceeds.

    A record without a valid id fails the request, because no result could refer to it.
    """
    try:
        return validate(value)
    except ValidationError as error:
        record_id = Identified.model_validate(value).id
        return InvalidRecord(record_id, describe_validation_errors(error.errors()))


T = TypeVar("T")
Batch = list[Annotated[T, WrapValidator(capture_invalid_record)]]


class PushRequest(ApiModel):
    device_id: Id
    since: Cursor | None
    things: Batch[PushedThing] = Field(default_factory=list)
    entries: Batch[PushedEntry] = Field(default_factory=list)
    attachments: Batch[PushedAttachment] = Field(default_factory=list)
    tag_links: Batch[PushedTagLink] = Field(default_factory=list)
    tombstones: Batch[PushedTombstone] = Field(default_factory=list)
    losing_edits: list[ThingFields | EntryFields] = Field(
        default_factory=list, description="The `record` of each conflict that the server lost."
    )
    dismissed_conflict_ids: list[Id] = Field(default_factory=list, max_length=MAX_PUSH_RECORDS)

    @model_validator(mode="before")
    @classmethod
    def check_record_count(cls, body: Any) -> Any:
        """Refuse an oversized batch before any of its records is validated."""
        values = body.items() if isinstance(body, dict) else []
        record_count = sum(
            len(value)
            for key, value in values
            if isinstance(value, list) and key != "dismissedConflictIds"
        )
        if record_count > MAX_PUSH_RECORDS:
            raise ValueError(f"a push must have at most {MAX_PUSH_RECORDS} records")
        return body


class PushResult(ApiModel):
    id: Id
    status: PushStatus
    version: int | None = Field(None, description="Set when accepted or superseded.")
    record: Thing | Entry | Attachment | TagLink | None = Field(
        None, description="The stored record, if it differs from the one sent."
    )
    tombstone: Tombstone | None = Field(
        None, description="The stored tombstone, if it differs from what was sent."
    )
    message: str | None = Field(None, description="Why the record is invalid.")


class SyncState(ApiModel):
    cursor: Cursor
    has_more: bool = Field(description="Whether a pull from `cursor` has changes to return.")
    server_time: ResponseTime
    account: AccountResponse


class PushResponse(SyncState):
    results: list[PushResult]
    conflicts: list[Conflict] = Field(
        default_factory=list, description="The open conflicts that the pushed records caused."
    )


class PullResponse(SyncState):
    things: list[Thing]
    entries: list[Entry]
    attachments: list[Attachment]
    tag_links: list[TagLink]
    tombstones: list[Tombstone]
    conflicts: list[Conflict]
    dismissed_conflict_ids: list[Id]
