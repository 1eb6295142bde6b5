import asyncio
import threading
from collections.abc import Iterator
from concurrent.futures import Future, ThreadPoolExecutor
from contextlib import contextmanager
from typing import BinaryIO

import pytest
from httpx2 import Response
from sqlalchemy import Connection, text
from sqlalchemy.ext.asyncio import AsyncEngine

from dev.server.documents import Document, build_thing
from holdall.database import MAX_CONCURRENT_UPLOADS, TRANSACTION_POOL_SIZE
from holdall.media.storage import MediaStorage, Variant
from holdall.media.tasks import delete_orphaned_media
from holdall.settings import Settings
from tests.support.devices import Device, get_error, soft_delete
from tests.support.files import create_pdf
from tests.support.processes import POLL_INTERVAL_SECONDS, wait_until

COUNT_WAITING_SWEEPS = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event = 'advisory'"
)


class StalledStorage(MediaStorage):
    """Stores each object, and returns from the write only once `is_released` is set."""

    def __init__(self, media_url: str) -> None:
        super().__init__(media_url)
        self.is_released = threading.Event()
        self.write_count = 0

    async def write_object(
        self, owner_id: str, attachment_id: str, variant: Variant, content: BinaryIO | bytes
    ) -> None:
        await super().write_object(owner_id, attachment_id, variant, content)
        self.write_count += 1
        while not self.is_released.is_set():  # noqa: ASYNC110 (another thread sets the event)
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


@pytest.fixture
def storage(settings: Settings) -> StalledStorage:
    return StalledStorage(settings.media_url)


@contextmanager
def stall_uploads(
    device: Device, storage: StalledStorage, attachments: list[Document]
) -> Iterator[list[Future[Response]]]:
    """Yield once as many uploads as can run have stalled, and let all finish on exit."""
    with ThreadPoolExecutor(len(attachments)) as pool:
        uploads = [pool.submit(device.upload_file, item, create_pdf()) for item in attachments]
        try:
            wait_until(lambda: storage.write_count >= min(len(uploads), MAX_CONCURRENT_UPLOADS))
            yield uploads
        finally:
            storage.is_released.set()


def test_stalled_uploads_delay_no_push(phone: Device, storage: StalledStorage) -> None:
    attachments = [phone.add_attachment(create_pdf()) for _ in range(TRANSACTION_POOL_SIZE + 2)]

    with stall_uploads(phone, storage, attachments) as uploads:
        assert phone.push_thing(build_thing())["status"] == "accepted"

    assert {upload.result().status_code for upload in uploads} == {200}
    assert phone.get_account()["storageUsedBytes"] == len(attachments) * len(create_pdf())


def test_an_attachment_deleted_during_its_upload_uses_no_quota(
    phone: Device, storage: StalledStorage
) -> None:
    attachment = phone.add_attachment(create_pdf())

    with stall_uploads(phone, storage, [attachment]) as [upload]:
        phone.push_changes(attachments=[soft_delete(attachment)])

    assert get_error(upload.result()) == (404, "not_found")
    assert phone.get_account()["storageUsedBytes"] == 0


def test_the_orphan_sweep_waits_for_an_upload(
    phone: Device, storage: StalledStorage, job_engine: AsyncEngine, database: Connection
) -> None:
    attachment = phone.add_attachment(create_pdf())

    with ThreadPoolExecutor(1) as pool, stall_uploads(phone, storage, [attachment]) as [upload]:
        sweep = pool.submit(asyncio.run, delete_orphaned_media(job_engine, storage))
        wait_until(lambda: sweep.done() or database.scalar(COUNT_WAITING_SWEEPS))

    assert phone.download_file(upload.result().json()).content == create_pdf()
