from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import Connection

from dev.server.documents import Document, build_thing
from holdall.clock import get_now
from tests.support.accounts import set_account_columns
from tests.support.devices import Device, edit_record, get_statuses, soft_delete


def push_things(device: Device, thing_count: int) -> list[Document]:
    things = [build_thing() for _ in range(thing_count)]
    device.push_changes(things=things)
    return things


def test_merging_forty_things_into_forty_leaves_thirty_blocked(
    phone: Device, tablet: Device
) -> None:
    push_things(tablet, 40)

    results = phone.push_changes(things=[build_thing() for _ in range(40)])

    statuses = Counter(result["status"] for result in results.values())
    assert statuses == {"accepted": 10, "thingLimit": 30}


def test_a_deletion_frees_a_slot_in_the_same_batch(phone: Device) -> None:
    old, new = push_things(phone, 50)[0], build_thing()

    results = phone.push_changes(things=[new, soft_delete(old)])

    assert get_statuses(results, new, old) == ["accepted", "accepted"]


def test_restoring_a_thing_counts_as_adding_one(phone: Device) -> None:
    deleted = soft_delete(phone.add_thing())
    phone.push_thing(deleted)
    push_things(phone, 50)

    assert phone.push_thing(edit_record(deleted, deletedAt=None))["status"] == "thingLimit"


def test_a_move_into_a_blocked_container_waits_for_it(phone: Device) -> None:
    drill, box = push_things(phone, 50)[0], build_thing(kind="container")

    results = phone.push_changes(things=[box, edit_record(drill, parentId=box["id"])])

    assert get_statuses(results, box, drill) == ["thingLimit", "parentUnknown"]


def test_the_rest_of_an_edit_with_a_blocked_move_is_stored_once(phone: Device) -> None:
    garage = phone.add_thing(kind="space")
    drill = phone.add_thing(parentId=garage["id"])
    push_things(phone, 48)
    box = build_thing(kind="container")
    batch = [box, edit_record(drill, parentId=box["id"], name="Hammer drill")]
    phone.push_changes(things=batch)
    stored = phone.pull_changes()[drill["id"]]

    results = phone.push_changes(things=batch)

    assert (stored["name"], stored["parentId"]) == ("Hammer drill", garage["id"])
    assert get_statuses(results, drill) == ["parentUnknown"]
    assert phone.pull_changes()[drill["id"]] == stored


@pytest.mark.usefixtures("plus_plan")
def test_after_plus_expires_only_additions_are_blocked(phone: Device, database: Connection) -> None:
    edited, deleted, *_ = push_things(phone, 60)
    set_account_columns(database, phone.user, plus_expires_at=get_now())
    new = build_thing()

    results = phone.push_changes(
        things=[edit_record(edited, name="Saw"), soft_delete(deleted), new]
    )

    assert get_statuses(results, edited, deleted, new) == ["accepted", "accepted", "thingLimit"]


def test_twenty_parallel_pushes_cannot_pass_the_limit(phone: Device) -> None:
    with ThreadPoolExecutor(20) as pool:
        list(pool.map(lambda _: push_things(phone, 4), range(20)))

    assert len(phone.pull_changes()) == 50
