"""Converts dev/sample/household.json into a push request and the photos to upload."""

import json
from collections import defaultdict
from pathlib import Path

from dev.server.documents import (
    Document,
    build_entry,
    build_photo,
    build_tag_link,
    build_thing,
    get_timestamp,
)

SAMPLE_DIRECTORY = Path(__file__).parents[1] / "sample"
PICTURE_DIRECTORY = SAMPLE_DIRECTORY / "pictures"


def build_household() -> dict[str, list[Document]]:
    """Return the records by collection. A photo's `fileName` is its name in PICTURE_DIRECTORY."""
    household = json.loads((SAMPLE_DIRECTORY / "household.json").read_bytes())
    currency = household["currency"]
    records: defaultdict[str, list[Document]] = defaultdict(list)
    samples = household["things"]
    for sample_index, sample in enumerate(samples):
        # A minute apart, so that the Things are always listed in the same order.
        timestamp = get_timestamp(minutes=sample_index - len(samples))
        photos = [
            build_photo(
                sample, (PICTURE_DIRECTORY / name).stat().st_size, fileName=name, sortIndex=index
            )
            for index, name in enumerate(sample.get("pictures", []))
        ]
        position = sample.get("position")
        thing = build_thing(
            **sample,
            createdAt=timestamp,
            updatedAt=timestamp,
            currency=currency,
            purchaseDate=_get_date(sample.get("purchaseDay")),
            warrantyEndDate=_get_date(sample.get("warrantyEndDay")),
            coverPhotoId=photos[0]["id"] if photos else None,
            geoPoint=position and position | {"capturedAt": get_timestamp()},
        )
        records["things"].append(thing)
        records["attachments"] += photos
        records["entries"] += [
            build_entry(
                thing,
                **entry,
                currency=currency,
                date=_get_date(entry["day"]),
                nextDue=_get_date(entry.get("nextDueDay")),
            )
            for entry in sample.get("entries", [])
        ]
        if "tagUid" in sample:
            records["tagLinks"].append(build_tag_link(thing, tagUid=sample["tagUid"]))
    return records


def _get_date(day_offset: int | None) -> str | None:
    return None if day_offset is None else get_timestamp(days=day_offset)[:10]
