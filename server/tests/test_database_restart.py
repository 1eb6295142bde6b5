"""PostgreSQL is stopped and started under a running API process."""

from collections.abc import Iterator
from pathlib import Path
from subprocess import DEVNULL

import pytest

from dev.server.app import build_environment
from dev.server.documents import build_thing
from dev.server.inbox import Inbox
from holdall.database import create_id
from holdall.migrate import migrate_database
from tests.support.accounts import sign_in
from tests.support.cluster import Cluster, ShutdownMode, find_program_directory, start_cluster
from tests.support.devices import Device, get_error
from tests.support.files import create_pdf
from tests.support.processes import ApiProcess, receive_event, start_api
from tests.support.stalls import stall_before_commit

# An immediate shutdown writes no checkpoint, so the start is a crash recovery.
each_shutdown_mode = pytest.mark.parametrize("mode", ["fast", "immediate"])


@pytest.fixture(scope="module")
def cluster() -> Iterator[Cluster]:
    program_directory = find_program_directory()
    if program_directory is None:
        pytest.skip("pg_config names no directory with initdb")
    with start_cluster(program_directory) as started:
        migrate_database(started.url)
        yield started


@pytest.fixture
def api(cluster: Cluster, inbox: Inbox, media_directory: Path) -> Iterator[ApiProcess]:
    with inbox.listen_for_mail() as smtp_port:
        environment = build_environment(cluster.url, media_directory.as_uri(), 80, smtp_port)
        with start_api(environment, DEVNULL) as started:
            yield started


@pytest.fixture
def phone(api: ApiProcess, inbox: Inbox) -> Device:
    return Device(api.client, sign_in(api.client, inbox, f"{create_id()}@example.com"))


@each_shutdown_mode
def test_a_restart_during_a_push_loses_nothing_acknowledged(
    cluster: Cluster, phone: Device, mode: ShutdownMode
) -> None:
    thing, interrupted = phone.add_thing(), build_thing()
    attachment = phone.add_file(create_pdf(), thing)

    with stall_before_commit(cluster.url, lambda: phone.send_push(things=[interrupted])) as push:
        cluster.stop_server(mode)
    push_status, pull_while_stopped = push.result().status_code, phone.send_pull()
    cluster.start_server()

    assert get_error(pull_while_stopped) == (503, "unavailable")
    records = phone.pull_changes()
    assert thing["id"] in records
    # The push can still commit if the shutdown ends the blocking session first.
    assert push_status == 503 or interrupted["id"] in records
    assert phone.download_file(attachment).content == create_pdf()
    assert phone.push_thing(interrupted)["status"] == "accepted"


def test_a_socket_receives_events_after_a_restart(
    cluster: Cluster, api: ApiProcess, phone: Device
) -> None:
    with api.open_socket(Device(api.client, phone.user)) as socket:
        cluster.stop_server("immediate")
        cluster.start_server()
        event_of_reconnect = receive_event(socket)

        phone.add_thing()

        assert [event_of_reconnect, receive_event(socket)] == ["changed"] * 2
