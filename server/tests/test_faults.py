"""Nothing that the server acknowledged is lost when a process, the database or a disk fails."""

import asyncio
import resource
import sys
from collections.abc import Iterator
from pathlib import Path
from subprocess import DEVNULL

import httpx2
import pytest
import time_machine
from moto.server import ThreadedMotoServer
from sqlalchemy.ext.asyncio import AsyncEngine

from dev.server.documents import build_thing
from dev.server.inbox import Inbox
from holdall.accounts.models import RESTORE_GRACE
from holdall.clock import get_now
from holdall.database import create_id
from holdall.media.storage import MediaStorage
from holdall.media.tasks import delete_queued_media
from holdall.sync.restore import change_all_epochs
from tests.support.accounts import sign_in
from tests.support.devices import Device, get_error
from tests.support.files import create_jpeg, create_pdf, list_files
from tests.support.processes import ApiProcess, receive_event, start_api
from tests.support.stalls import stall_before_commit


@pytest.fixture
def api(environment: dict[str, str]) -> Iterator[ApiProcess]:
    with start_api(environment, DEVNULL) as started:
        yield started


@pytest.fixture
def phone(api: ApiProcess, inbox: Inbox) -> Device:
    return Device(api.client, sign_in(api.client, inbox, "owner@example.com"))


def test_a_process_killed_during_a_push(
    api: ApiProcess, phone: Device, client: httpx2.Client, database_url: str
) -> None:
    acknowledged, interrupted = phone.add_thing(), build_thing()

    with stall_before_commit(database_url, lambda: phone.send_push(things=[interrupted])):
        api.process.kill()
        api.process.wait()

    phone.client = client
    assert phone.pull_changes().keys() == {acknowledged["id"]}
    assert phone.push_thing(interrupted)["status"] == "accepted"


def test_a_process_killed_during_an_upload(
    api: ApiProcess, phone: Device, client: httpx2.Client, database_url: str
) -> None:
    acknowledged, interrupted = phone.add_file(create_pdf()), phone.add_attachment(create_jpeg())

    with stall_before_commit(database_url, lambda: phone.upload_file(interrupted, create_jpeg())):
        api.process.kill()
        api.process.wait()

    phone.client = client
    assert phone.download_file(acknowledged).content == create_pdf()
    assert phone.get_account()["storageUsedBytes"] == acknowledged["bytes"]
    assert (
        phone.download_file(phone.upload_file(interrupted, create_jpeg()).json()).content
        == create_jpeg()
    )


@pytest.mark.skipif(sys.platform != "linux", reason="only Linux can limit a running process")
def test_a_disk_that_is_full_during_uploads(
    api: ApiProcess, phone: Device, media_directory: Path
) -> None:
    acknowledged = phone.add_file(create_pdf())
    # The first fails in the media directory, and the second already in its temporary file.
    contents = [create_pdf(500_000), create_pdf(2_000_000)]
    uploads = [(phone.add_attachment(content), content) for content in contents]
    limits = resource.prlimit(api.process.pid, resource.RLIMIT_FSIZE)

    resource.prlimit(api.process.pid, resource.RLIMIT_FSIZE, (100_000, limits[1]))
    errors = [get_error(phone.upload_file(*upload)) for upload in uploads]
    resource.prlimit(api.process.pid, resource.RLIMIT_FSIZE, limits)

    assert errors == [(503, "unavailable")] * 2
    assert [path.stem for path in list_files(media_directory)] == [acknowledged["id"]]
    assert phone.get_account()["storageUsedBytes"] == acknowledged["bytes"]
    assert [
        phone.download_file(phone.upload_file(*upload).json()).content for upload in uploads
    ] == contents


@pytest.fixture
def s3_environment(environment: dict[str, str]) -> Iterator[dict[str, str]]:
    server = ThreadedMotoServer(ip_address="127.0.0.1", port=0, verbose=False)
    server.start()
    endpoint = f"http://127.0.0.1:{server.get_host_and_port()[1]}"
    httpx2.put(f"{endpoint}/holdall").raise_for_status()
    yield environment | {
        "MEDIA_URL": "s3://holdall/media",
        "AWS_ENDPOINT_URL": endpoint,
        "AWS_ALLOW_HTTP": "true",
        "AWS_REGION": "us-east-1",
        "AWS_ACCESS_KEY_ID": "test",
        "AWS_SECRET_ACCESS_KEY": "test",
    }
    server.stop()


def test_two_processes_share_events_and_an_s3_store(
    s3_environment: dict[str, str], inbox: Inbox, media_directory: Path
) -> None:
    with start_api(s3_environment) as first, start_api(s3_environment) as second:
        user = sign_in(first.client, inbox, "owner@example.com")
        phone, tablet = Device(first.client, user), Device(second.client, user)
        # Large enough for a multipart upload to the store.
        content = create_pdf(12_000_000)

        with second.open_socket(tablet) as socket:
            pdf = phone.add_file(content)
            assert receive_event(socket) == "changed"
        first.process.kill()

        assert tablet.download_file(tablet.pull_changes()[pdf["id"]]).content == content
    assert list_files(media_directory) == []


def test_the_sweeps_work_on_an_s3_store(
    s3_environment: dict[str, str], job_engine: AsyncEngine, monkeypatch: pytest.MonkeyPatch
) -> None:
    for name, value in s3_environment.items():
        monkeypatch.setenv(name, value)
    storage, owner_id = MediaStorage(s3_environment["MEDIA_URL"]), create_id()
    asyncio.run(storage.write_object(owner_id, create_id(), "original", create_pdf()))
    asyncio.run(change_all_epochs(job_engine, storage))

    with time_machine.travel(get_now() + RESTORE_GRACE):
        asyncio.run(delete_queued_media(job_engine, storage))

    assert asyncio.run(storage.list_attachment_ids(owner_id)) == set()
