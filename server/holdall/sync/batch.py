"""Turns the body of a push request into records."""

import json
from dataclasses import dataclass
from typing import Any

from pydantic import ValidationError

from holdall.errors import ApiError, ErrorCode, describe_validation_errors
from holdall.sync.record_schemas import Collection, EntryFields, Pushed, ThingFields
from holdall.sync.records import Record
from holdall.sync.schemas import InvalidRecord, PushRequest


@dataclass(frozen=True)
class Batch:
    device_id: str
    since: str | None
    # Things come first, then entries, attachments, tag links and tombstones.
    records: list[Record]
    invalid_records: list[InvalidRecord]
    losing_edits: list[Record]
    dismissed_conflict_ids: list[str]

    def get_referenced_ids(self) -> set[str]:
        ids = {
            record_id
            for record in self.records
            for record_id in (record.id, record.thing_id, record.document.get("maintenanceId"))
        }
        return {record_id for record_id in ids if record_id is not None}


def parse_batch(body: bytes) -> Batch:
    try:
        # Unlike pydantic's parser, `json` accepts a lone surrogate, which then fails one record.
        request = PushRequest.model_validate(json.loads(body))
    except ValidationError as error:
        message = describe_validation_errors(error.errors())
        raise ApiError(ErrorCode.INVALID_REQUEST, message) from None
    except (ValueError, RecursionError):
        raise ApiError(ErrorCode.INVALID_REQUEST, "The body is not JSON.") from None

    lists: list[tuple[Collection | None, list[Any]]] = [
        ("things", request.things),
        ("entries", request.entries),
        ("attachments", request.attachments),
        ("tagLinks", request.tag_links),
        (None, request.tombstones),
    ]
    items = [(collection, item) for collection, values in lists for item in values]
    if len({item.id for _, item in items}) < len(items):
        raise ApiError(ErrorCode.INVALID_REQUEST, "A push must not contain an id twice.")
    return Batch(
        device_id=request.device_id,
        since=request.since,
        records=[
            _build_record(collection or item.collection, item, request.device_id)
            for collection, item in items
            if not isinstance(item, InvalidRecord)
        ],
        invalid_records=[item for _, item in items if isinstance(item, InvalidRecord)],
        losing_edits=[_build_losing_edit(fields) for fields in request.losing_edits],
        dismissed_conflict_ids=request.dismissed_conflict_ids,
    )


def _build_record(collection: Collection, pushed: Pushed, device_id: str) -> Record:
    document = pushed.model_dump()
    del document["baseWriteId"]
    if pushed.prior_writes is None:
        del document["priorWrites"]
    if collection == "attachments" and "purgedAt" not in document:
        document["remoteKey"] = None
    thing_id = document.get("parentId") or document.get("thingId")
    return Record(document["id"], collection, thing_id, document, device_id, pushed.base_write_id)


def _build_losing_edit(fields: ThingFields | EntryFields) -> Record:
    if isinstance(fields, ThingFields):
        return Record(fields.id, "things", fields.parent_id, fields.model_dump())
    return Record(fields.id, "entries", fields.thing_id, fields.model_dump())
