from collections.abc import Callable
from datetime import timedelta
from itertools import pairwise
from typing import Any

import pytest
import time_machine
from fastapi import FastAPI
from sqlalchemy import Connection, event, text

from dev.server.documents import (
    build_entry,
    build_photo,
    build_tag_link,
    build_thing,
    get_timestamp,
)
from holdall.clock import get_now
from holdall.database import create_id
from tests.support.accounts import User
from tests.support.devices import Device, edit_record, get_error, get_statuses, soft_delete


def test_the_greater_write_id_wins_between_equal_times(phone: Device, tablet: Device) -> None:
    thing = phone.add_thing()
    greater = edit_record(thing, name="Greater", writeId="ffffffff" + create_id()[8:])
    lesser = edit_record(thing, name="Lesser", writeId="00000000" + create_id()[8:])

    phone.push_thing(greater)
    result = tablet.push_thing(lesser)

    assert (result["status"], result["record"]["name"]) == ("superseded", "Greater")


@pytest.mark.parametrize(("lead_minutes", "status"), [(4, "accepted"), (6, "clockAhead")])
def test_a_stamp_may_lead_by_five_minutes(phone: Device, lead_minutes: int, status: str) -> None:
    thing = build_thing(updatedAt=get_timestamp(minutes=lead_minutes))

    assert phone.push_thing(thing)["status"] == status


@pytest.mark.parametrize(("delay_ms", "status"), [(1, "accepted"), (2, "clockAhead")])
def test_a_record_stays_editable_after_the_servers_clock_is_set_back(
    phone: Device, delay_ms: int, status: str
) -> None:
    with time_machine.travel(get_now() + timedelta(days=1)):
        thing = phone.add_thing()

    assert (
        phone.push_thing(edit_record(thing, name="Edited", delay_ms=delay_ms))["status"] == status
    )


@pytest.mark.parametrize(
    "changes",
    [
        {"name": "a\0b"},
        {"name": "a\ud800b"},
        {"quantity": float("nan")},
        {"quantity": 10**30},
        {"updatedAt": "0000-01-01T00:00:00.000Z"},
        {"details": [{"label": "Size", "value": "M"}] * 101},
    ],
    ids=lambda changes: ascii(changes)[:40],
)
def test_an_invalid_record_is_refused_alone(phone: Device, changes: dict[str, Any]) -> None:
    invalid, valid = build_thing(**changes), build_thing()

    results = phone.push_changes(things=[invalid, valid])

    assert get_statuses(results, invalid, valid) == ["invalid", "accepted"]
    assert next(iter(changes)) in results[invalid["id"]]["message"]
    assert phone.pull_changes().keys() == {valid["id"]}


def test_an_id_cannot_move_to_another_collection(phone: Device) -> None:
    thing = phone.add_thing()

    results = phone.push_changes(entries=[edit_record(build_entry(thing, id=thing["id"]))])

    assert get_statuses(results, thing) == ["invalid"]


def test_records_wait_for_an_unknown_ancestor(phone: Device) -> None:
    box = build_thing(kind="container", parentId=create_id())
    drill = build_thing(parentId=box["id"])
    entry = build_entry(drill)

    results = phone.push_changes(things=[box, drill], entries=[entry])

    assert get_statuses(results, box, drill, entry) == ["parentUnknown"] * 3


def test_an_attachment_waits_for_its_entry(phone: Device) -> None:
    photo = build_photo(phone.add_thing(), 1, maintenanceId=create_id())

    assert get_statuses(phone.push_changes(attachments=[photo]), photo) == ["parentUnknown"]


def test_a_child_may_precede_its_parent_in_a_batch(phone: Device) -> None:
    box = build_thing(kind="container")
    drill = build_thing(parentId=box["id"])

    phone.push_changes(things=[drill, box])

    assert phone.pull_changes()[drill["id"]]["parentId"] == box["id"]


def test_a_deletion_does_not_wait_for_an_unknown_parent(phone: Device) -> None:
    deletion = soft_delete(phone.add_thing()) | {"parentId": create_id()}

    assert phone.push_thing(deletion)["status"] == "accepted"


def test_a_merge_keeps_more_than_thirty_photos(phone: Device) -> None:
    thing = phone.add_thing()
    photos = [build_photo(thing, 1) for _ in range(31)]

    assert set(get_statuses(phone.push_changes(attachments=photos), *photos)) == {"accepted"}


def test_a_client_cannot_set_a_remote_key(phone: Device) -> None:
    photo = build_photo(phone.add_thing(), 1, remoteKey="forged")

    phone.push_changes(attachments=[photo])

    assert phone.pull_changes()[photo["id"]]["remoteKey"] is None


def test_a_current_client_need_not_pull_its_own_push(phone: Device) -> None:
    body = phone.send_push(things=[build_thing()]).json()
    phone.cursor = body["cursor"]

    assert body["hasMore"] is False
    assert phone.pull_changes() == {}


def test_the_cursor_of_a_push_skips_no_other_change(phone: Device, tablet: Device) -> None:
    unseen = tablet.add_thing()

    body = phone.send_push(things=[build_thing()]).json()
    phone.cursor = body["cursor"]

    assert body["hasMore"] is True
    assert unseen["id"] in phone.pull_changes()


@pytest.mark.parametrize(
    "build_things",
    [
        pytest.param(lambda: [build_thing() for _ in range(1_001)], id="over the batch size"),
        pytest.param(lambda: [build_thing()] * 2, id="an id twice"),
        pytest.param(lambda: [build_thing(), build_thing(id="7")], id="a malformed id"),
        pytest.param(lambda: [build_thing(), None], id="null for a record"),
    ],
)
def test_a_malformed_batch_changes_nothing(phone: Device, build_things: Callable[[], Any]) -> None:
    assert get_error(phone.send_push(things=build_things())) == (422, "invalid_request")
    assert phone.pull_changes() == {}


@pytest.mark.parametrize("body", [b"", b"{", b"\xff\xfe\xfd", b"[" * 100_000], ids=len)
def test_a_body_that_is_not_json_is_refused(phone: Device, body: bytes) -> None:
    assert get_error(phone.send_request("POST", "/sync/push", content=body)) == (
        422,
        "invalid_request",
    )


def test_a_body_over_the_limit_is_refused(phone: Device) -> None:
    assert (
        phone.send_request("POST", "/sync/push", content=b" " * (8 * 1024**2 + 1)).status_code
        == 413
    )


@pytest.mark.usefixtures("plus_plan")
def test_500_records_take_as_many_statements_as_one(app: FastAPI, phone: Device) -> None:
    statements: list[str] = []

    @event.listens_for(app.state.engine.sync_engine, "before_cursor_execute", named=True)
    def record_statement(statement: str, **_: object) -> None:
        statements.append(statement)

    def count_statements(thing_count: int) -> int:
        statements.clear()
        phone.push_changes(things=[build_thing() for _ in range(thing_count)])
        return len(statements)

    assert count_statements(500) == count_statements(1)


@pytest.mark.usefixtures("plus_plan")
def test_an_edit_reads_few_rows_of_an_account_that_the_statistics_lack(
    app: FastAPI, phone: Device, other_user: User, database: Connection
) -> None:
    Device(phone.client, other_user).push_changes(things=[build_thing() for _ in range(20)])
    database.execute(text("ANALYZE records"))
    box, drill = phone.add_thing(kind="container"), phone.add_thing()
    phone.push_changes(things=[build_thing() for _ in range(1_000)])
    row_counts: list[int] = []

    @event.listens_for(app.state.engine.sync_engine, "before_cursor_execute", named=True)
    def count_read_rows(cursor: Any, **_: object) -> None:
        cursor.execute("SELECT pg_stat_get_xact_tuples_fetched('pk_records'::regclass)")
        row_counts.append(cursor.fetchone()[0])

    phone.push_changes(
        things=[edit_record(drill, parentId=box["id"])], tagLinks=[build_tag_link(drill)]
    )

    increments = [after - before for before, after in pairwise(row_counts)]
    assert 0 < max(increments) < 50
