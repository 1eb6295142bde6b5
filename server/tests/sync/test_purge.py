import asyncio
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import Connection, Text, cast, select
from sqlalchemy.ext.asyncio import AsyncEngine

from dev.server.documents import build_entry, build_tag_link, get_timestamp
from holdall.clock import get_now
from holdall.sync.models import RecordRow
from holdall.sync.tasks import purge_deleted_records
from tests.support.devices import Device, build_tombstone, edit_record, get_statuses, soft_delete
from tests.support.files import create_pdf


def run_purge_job(engine: AsyncEngine, delay_days: int) -> None:
    with time_machine.travel(get_now() + timedelta(days=delay_days)):
        asyncio.run(purge_deleted_records(engine))


@pytest.mark.parametrize(("age_days", "is_purged"), [(29, False), (31, True)])
def test_the_job_purges_after_thirty_days(
    phone: Device, job_engine: AsyncEngine, age_days: int, is_purged: bool
) -> None:
    thing = phone.add_thing(deletedAt=get_timestamp())
    attachment = phone.add_file(create_pdf(), thing)
    phone.pull_changes()

    run_purge_job(job_engine, age_days)

    records = phone.pull_changes()
    assert ["purgedAt" in records[item["id"]] for item in (thing, attachment)] == [is_purged] * 2
    assert phone.get_account()["storageUsedBytes"] == (0 if is_purged else attachment["bytes"])


@pytest.mark.parametrize("offset_days", [-40, 400])
@pytest.mark.parametrize(("delay_days", "is_purged"), [(29, False), (31, True)])
def test_retention_starts_when_the_deletion_arrives(
    phone: Device, job_engine: AsyncEngine, offset_days: int, delay_days: int, is_purged: bool
) -> None:
    thing = phone.add_thing()
    phone.push_thing(edit_record(thing, deletedAt=get_timestamp(days=offset_days)))

    run_purge_job(job_engine, delay_days)

    assert ("purgedAt" in phone.pull_changes()[thing["id"]]) == is_purged


def test_an_edit_of_a_deleted_thing_does_not_extend_its_retention(
    phone: Device, job_engine: AsyncEngine
) -> None:
    thing = phone.add_thing(deletedAt=get_timestamp())
    with time_machine.travel(get_now() + timedelta(days=20)):
        phone.push_thing(edit_record(thing, name="Hammer drill"))

    run_purge_job(job_engine, 31)

    assert "purgedAt" in phone.pull_changes()[thing["id"]]


def test_a_second_run_of_the_job_changes_nothing(phone: Device, job_engine: AsyncEngine) -> None:
    phone.add_thing(deletedAt=get_timestamp())
    run_purge_job(job_engine, 31)
    cursor = phone.pull_page()["cursor"]

    run_purge_job(job_engine, 31)

    assert phone.pull_page()["cursor"] == cursor


def test_a_purge_leaves_no_content(phone: Device, database: Connection) -> None:
    thing = phone.add_thing(name="Secret")
    entry, link = build_entry(thing, title="Secret"), build_tag_link(thing)
    phone.push_changes(entries=[entry], tagLinks=[link])

    phone.push_changes(tombstones=[build_tombstone(thing)])

    documents = database.scalars(select(cast(RecordRow.document, Text))).all()
    assert len(documents) == 3
    assert not [text for text in documents if "Secret" in text or link["tagUid"] in text]


def test_a_later_edit_does_not_undo_a_purge(phone: Device, tablet: Device) -> None:
    thing = phone.add_thing()
    phone.push_changes(tombstones=[build_tombstone(thing)])

    result = tablet.push_thing(edit_record(thing, name="Edited offline", delay_ms=60_000))

    assert (result["status"], result["tombstone"]["id"]) == ("superseded", thing["id"])


def test_an_offline_restore_does_not_undo_the_job(phone: Device, job_engine: AsyncEngine) -> None:
    thing = phone.add_thing(deletedAt=get_timestamp())
    run_purge_job(job_engine, 31)

    assert phone.push_thing(edit_record(thing, deletedAt=None))["status"] == "superseded"


def test_a_new_entry_of_a_purged_thing_waits(phone: Device, tablet: Device) -> None:
    thing = phone.add_thing()
    phone.push_changes(tombstones=[build_tombstone(thing)])
    entry = build_entry(thing)

    assert get_statuses(tablet.push_changes(entries=[entry]), entry) == ["parentUnknown"]


def test_edits_based_on_the_tombstones_restore_the_records(phone: Device, tablet: Device) -> None:
    thing = phone.add_thing()
    entry = build_entry(thing)
    phone.push_changes(entries=[entry])
    phone.push_changes(tombstones=[build_tombstone(thing)])
    tombstones = tablet.pull_changes()
    restored_thing, restored_entry = (
        edit_record(record, delay_ms=2, baseWriteId=tombstones[record["id"]]["writeId"])
        for record in (thing, entry)
    )

    tablet.push_changes(things=[restored_thing], entries=[restored_entry])

    records = phone.pull_changes()
    assert records[thing["id"]]["name"] == thing["name"]
    assert records[entry["id"]]["title"] == entry["title"]


def test_a_purge_skips_a_thing_that_another_device_restored(phone: Device, tablet: Device) -> None:
    deleted = soft_delete(phone.add_thing())
    entry = build_entry(deleted)
    phone.push_changes(things=[deleted], entries=[entry])
    tablet.push_thing(edit_record(deleted, deletedAt=None))

    results = phone.push_changes(
        tombstones=[build_tombstone(deleted, delay_ms=9), build_tombstone(entry, "entries")]
    )

    assert get_statuses(results, deleted, entry) == ["superseded", "superseded"]


def test_a_refused_purge_resends_the_dependent_records(phone: Device, tablet: Device) -> None:
    thing = phone.add_thing()
    entry = build_entry(thing)
    phone.push_changes(entries=[entry])
    phone.pull_changes()
    tablet.push_thing(edit_record(thing, name="Hammer drill"))

    phone.push_changes(tombstones=[build_tombstone(thing)])

    assert [record["id"] for record in phone.pull_page()["entries"]] == [entry["id"]]


def test_a_retried_purge_is_accepted(phone: Device) -> None:
    tombstone = build_tombstone(phone.add_thing())

    first, second = (phone.push_changes(tombstones=[tombstone]) for _ in range(2))

    assert first == second
    assert get_statuses(second, tombstone) == ["accepted"]
