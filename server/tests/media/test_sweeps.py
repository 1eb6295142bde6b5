import asyncio
from collections.abc import Callable
from pathlib import Path
from unittest.mock import AsyncMock

import pytest
from sqlalchemy.ext.asyncio import AsyncEngine

from holdall.database import create_id
from holdall.media.storage import MediaStorage
from holdall.media.tasks import delete_orphaned_media, delete_queued_media
from tests.support.accounts import User
from tests.support.devices import Device, edit_record, soft_delete
from tests.support.files import create_jpeg, create_pdf, list_files

Sweep = Callable[[], None]


@pytest.fixture
def sweep_queue(job_engine: AsyncEngine, storage: MediaStorage) -> Sweep:
    return lambda: asyncio.run(delete_queued_media(job_engine, storage))


@pytest.fixture
def sweep_orphans(job_engine: AsyncEngine, storage: MediaStorage) -> Sweep:
    return lambda: asyncio.run(delete_orphaned_media(job_engine, storage))


def test_only_the_objects_of_a_removed_attachment_are_deleted(
    phone: Device, sweep_queue: Sweep, media_directory: Path
) -> None:
    removed, kept = phone.add_file(create_jpeg()), phone.add_file(create_pdf())
    phone.push_changes(attachments=[soft_delete(removed)])

    sweep_queue()

    assert [path.stem for path in list_files(media_directory)] == [kept["id"]]


def test_a_file_uploaded_again_before_the_sweep_stays(phone: Device, sweep_queue: Sweep) -> None:
    pdf = phone.add_file(create_pdf())
    removed = soft_delete(pdf)
    phone.push_changes(attachments=[removed])
    phone.push_changes(attachments=[edit_record(removed, deletedAt=None)])
    phone.upload_file(pdf, create_pdf()).raise_for_status()

    sweep_queue()

    assert phone.download_file(pdf).content == create_pdf()


def test_a_failure_for_one_account_does_not_stop_the_sweep(
    phone: Device,
    other_user: User,
    storage: MediaStorage,
    sweep_queue: Sweep,
    monkeypatch: pytest.MonkeyPatch,
) -> None:
    for device in (phone, Device(phone.client, other_user)):
        device.push_changes(attachments=[soft_delete(device.add_file(create_pdf()))])
    delete_object = AsyncMock(side_effect=[PermissionError, None])
    monkeypatch.setattr(storage, "delete_object", delete_object)

    sweep_queue()

    assert len({call.args[0] for call in delete_object.call_args_list}) == 2


def test_only_an_object_without_a_row_is_an_orphan(
    phone: Device, storage: MediaStorage, sweep_orphans: Sweep, media_directory: Path
) -> None:
    kept = phone.add_file(create_pdf())
    asyncio.run(storage.write_object(phone.user.account_id, create_id(), "original", create_pdf()))

    sweep_orphans()

    assert [path.stem for path in list_files(media_directory)] == [kept["id"]]


def test_the_objects_of_an_unknown_account_are_not_orphans(
    storage: MediaStorage, sweep_orphans: Sweep, media_directory: Path
) -> None:
    asyncio.run(storage.write_object(create_id(), create_id(), "original", create_pdf()))

    sweep_orphans()

    assert len(list_files(media_directory)) == 1
