"""Builds valid records in their pushed form, for seeds, tests and benchmarks."""

from datetime import timedelta
from typing import Any

from holdall.clock import format_timestamp, get_now
from holdall.database import create_id

Document = dict[str, Any]


def get_timestamp(**offset: float) -> str:
    """Return the current time plus `offset`, whose keys are those of `timedelta`."""
    return format_timestamp(get_now() + timedelta(**offset))


def build_stamps() -> Document:
    now = get_timestamp()
    return {
        "id": create_id(),
        "createdAt": now,
        "updatedAt": now,
        "deletedAt": None,
        "writeId": create_id(),
        "baseWriteId": None,
    }


def build_thing(**fields: Any) -> Document:
    return {
        **build_stamps(),
        "kind": "item",
        "name": "Cordless drill",
        "description": None,
        "notes": None,
        "parentId": None,
        "details": [],
        "purchaseDate": None,
        "warrantyEndDate": None,
        "value": None,
        "currency": "USD",
        "quantity": 1,
        "serial": None,
        "placeName": None,
        "icon": None,
        "color": None,
        "coverPhotoId": None,
        "geoPoint": None,
        **fields,
    }


def build_entry(thing: Document, **fields: Any) -> Document:
    return {
        **build_stamps(),
        "thingId": thing["id"],
        "date": "2026-03-01",
        "title": "Oil change",
        "notes": None,
        "cost": None,
        "currency": "USD",
        "nextDue": None,
        "repeatInterval": None,
        **fields,
    }


def build_photo(thing: Document, size_bytes: int, **fields: Any) -> Document:
    return {
        **build_stamps(),
        "thingId": thing["id"],
        "maintenanceId": None,
        "type": "photo",
        "mime": "image/jpeg",
        "bytes": size_bytes,
        "fileName": "photo.jpg",
        "sortIndex": 0,
        **fields,
    }


def build_pdf_attachment(thing: Document, size_bytes: int, **fields: Any) -> Document:
    defaults = {"type": "file", "mime": "application/pdf", "fileName": "manual.pdf"}
    return build_photo(thing, size_bytes, **defaults | fields)


def build_tag_link(thing: Document, **fields: Any) -> Document:
    stamps = build_stamps()
    return {
        **stamps,
        "tagUid": "04A1B2C3D4E5F6",
        "thingId": thing["id"],
        "linkedAt": stamps["createdAt"],
        **fields,
    }
