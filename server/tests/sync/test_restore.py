import asyncio
from collections.abc import Callable
from datetime import timedelta
from pathlib import Path

import pytest
import time_machine
from sqlalchemy import Connection, delete
from sqlalchemy.ext.asyncio import AsyncEngine

from dev.server.backups import AccountBackup
from dev.server.documents import get_timestamp
from holdall.accounts.models import Account
from holdall.clock import get_now
from holdall.database import create_session
from holdall.media.storage import MediaStorage
from holdall.media.tasks import delete_orphaned_media, delete_queued_media
from holdall.sync.restore import change_all_epochs
from holdall.sync.tasks import purge_deleted_records
from tests.support.devices import Device, build_replay, edit_record, get_error
from tests.support.files import create_pdf, list_files
from tests.support.processes import run_module

Restore = Callable[[], None]
BackUp = Callable[[], Restore]


@pytest.fixture
def back_up(phone: Device, job_engine: AsyncEngine, storage: MediaStorage) -> BackUp:
    """A function that backs up the account, and returns a function that restores it."""
    backup = AccountBackup(phone.user.account_id)

    async def save_account() -> None:
        async with create_session(job_engine) as session:
            await backup.save_rows(session)

    async def restore_account() -> None:
        async with create_session(job_engine) as session, session.begin():
            await backup.restore_rows(session, storage)

    def run_backup() -> Restore:
        asyncio.run(save_account())
        return lambda: asyncio.run(restore_account())

    return run_backup


def test_the_command_invalidates_every_cursor(phone: Device, environment: dict[str, str]) -> None:
    phone.pull_changes()

    run_module(["holdall", "change-epoch"], environment).check_returncode()

    assert get_error(phone.send_pull()) == (409, "epoch_changed")
    assert get_error(phone.send_push()) == (409, "epoch_changed")


@pytest.mark.parametrize("is_newer_first", [True, False])
def test_replays_restore_the_latest_edit_without_conflicts(
    phone: Device, tablet: Device, back_up: BackUp, is_newer_first: bool
) -> None:
    thing = phone.add_thing()
    restore = back_up()
    older = edit_record(thing, name="Older")
    pushes = [(phone, older), (tablet, edit_record(older, name="Newer"))]
    restore()

    for device, record in reversed(pushes) if is_newer_first else pushes:
        device.push_thing(build_replay(record))

    assert phone.pull_changes()[thing["id"]]["name"] == "Newer"
    assert phone.pull_conflicts() == []


def test_a_pending_edit_that_a_replay_replaces_is_kept(
    phone: Device, tablet: Device, back_up: BackUp
) -> None:
    thing = phone.add_thing()
    back_up()()

    tablet.push_thing(edit_record(thing, name="Pending"))
    phone.push_thing(build_replay(edit_record(thing, name="Acknowledged", delay_ms=2)))

    assert [conflict["record"]["name"] for conflict in phone.pull_conflicts()] == ["Pending"]


def test_a_replay_that_pending_edits_passed_over_is_kept(
    phone: Device, tablet: Device, back_up: BackUp
) -> None:
    thing = phone.add_thing()
    back_up()()
    pending = edit_record(thing, name="Pending", delay_ms=2)
    tablet.push_thing(pending)
    tablet.push_thing(edit_record(pending, notes="Edited again"))

    phone.push_thing(build_replay(edit_record(thing, name="Acknowledged")))

    assert [conflict["record"]["name"] for conflict in phone.pull_conflicts()] == ["Acknowledged"]


def test_a_replay_older_than_the_backup_is_not_kept(
    phone: Device, tablet: Device, back_up: BackUp
) -> None:
    stale = phone.add_thing()
    backed_up = edit_record(stale, name="Backed up")
    tablet.push_thing(backed_up)
    back_up()()
    tablet.push_thing(edit_record(backed_up, name="Pending"))

    phone.push_thing(build_replay(stale))

    assert phone.pull_conflicts() == []


def test_a_replayed_attachment_reclaims_its_file(
    phone: Device, back_up: BackUp, job_engine: AsyncEngine, storage: MediaStorage
) -> None:
    thing = phone.add_thing()
    restore = back_up()
    attachment = phone.add_file(create_pdf(), thing)
    restore()
    asyncio.run(delete_orphaned_media(job_engine, storage))

    result = phone.push_changes(attachments=[build_replay(attachment)])[attachment["id"]]

    assert phone.download_file(result["record"]).content == create_pdf()
    assert phone.get_account()["storageUsedBytes"] == attachment["bytes"]


def test_an_attachment_in_the_backup_reclaims_a_file_uploaded_after_it(
    phone: Device, back_up: BackUp
) -> None:
    attachment = phone.add_attachment(create_pdf())
    restore = back_up()
    phone.upload_file(attachment, create_pdf()).raise_for_status()

    restore()

    assert phone.download_file(phone.pull_changes()[attachment["id"]]).content == create_pdf()


@pytest.mark.parametrize("path", ["lost+found/1", "{owner_id}/copy.original"])
def test_a_foreign_file_in_the_storage_is_ignored(
    phone: Device, job_engine: AsyncEngine, storage: MediaStorage, media_directory: Path, path: str
) -> None:
    foreign_path = media_directory / path.format(owner_id=phone.user.account_id)
    foreign_path.parent.mkdir()
    foreign_path.touch()

    assert asyncio.run(change_all_epochs(job_engine, storage)) == 1


def test_a_file_that_the_storage_lacks_loses_its_remote_key(
    phone: Device, back_up: BackUp, storage: MediaStorage
) -> None:
    attachment = phone.add_file(create_pdf())
    restore = back_up()
    asyncio.run(storage.delete_object(phone.user.account_id, attachment["id"]))

    restore()

    assert phone.pull_changes()[attachment["id"]]["remoteKey"] is None
    assert phone.get_account()["storageUsedBytes"] == 0


def test_the_purge_job_pauses(phone: Device, back_up: BackUp, job_engine: AsyncEngine) -> None:
    with time_machine.travel(get_now() - timedelta(days=31)):
        thing = phone.add_thing(deletedAt=get_timestamp())
    back_up()()

    asyncio.run(purge_deleted_records(job_engine))

    assert "purgedAt" not in phone.pull_changes()[thing["id"]]


@pytest.mark.parametrize(("age_days", "file_count"), [(29, 1), (31, 0)])
def test_an_unclaimed_file_stays_for_thirty_days(
    phone: Device,
    back_up: BackUp,
    job_engine: AsyncEngine,
    storage: MediaStorage,
    media_directory: Path,
    age_days: int,
    file_count: int,
) -> None:
    restore = back_up()
    phone.add_file(create_pdf())
    restore()

    with time_machine.travel(get_now() + timedelta(days=age_days)):
        asyncio.run(delete_orphaned_media(job_engine, storage))

    assert len(list_files(media_directory)) == file_count


@pytest.mark.parametrize(("age_days", "file_count"), [(29, 1), (31, 0)])
def test_the_files_of_an_account_that_the_backup_lacks_stay_for_thirty_days(
    phone: Device,
    database: Connection,
    job_engine: AsyncEngine,
    storage: MediaStorage,
    media_directory: Path,
    age_days: int,
    file_count: int,
) -> None:
    phone.add_file(create_pdf())
    database.execute(delete(Account))
    asyncio.run(change_all_epochs(job_engine, storage))

    with time_machine.travel(get_now() + timedelta(days=age_days)):
        asyncio.run(delete_queued_media(job_engine, storage))

    assert len(list_files(media_directory)) == file_count
