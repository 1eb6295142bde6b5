"""`priorWrites` tells a stale copy from an edit that a restored server forgot."""

import pytest

from dev.server.documents import Document, build_entry, build_thing
from holdall.sync.records import MAX_PRIOR_WRITE_COUNT
from tests.support.devices import (
    Device,
    build_replay,
    build_tombstone,
    edit_record,
    edit_with_history,
    get_statuses,
)


def edit_repeatedly(thing: Document, edit_count: int) -> Document:
    for index in range(edit_count):
        thing = edit_with_history(thing, name=f"Edit {index}")
    return thing


def pull_losing_names(device: Device) -> list[str]:
    return [conflict["record"]["name"] for conflict in device.pull_conflicts()]


@pytest.mark.parametrize("is_later_first", [True, False])
@pytest.mark.parametrize("edit_count", [2, MAX_PRIOR_WRITE_COUNT + 1])
def test_of_two_diverged_replays_the_earlier_is_kept(
    phone: Device, tablet: Device, is_later_first: bool, edit_count: int
) -> None:
    thing = build_thing()
    pushes = [
        (phone, edit_with_history(thing, name="Forgotten")),
        (tablet, edit_repeatedly(thing, edit_count)),
    ]

    for device, record in reversed(pushes) if is_later_first else pushes:
        device.push_thing(build_replay(record))

    assert pull_losing_names(phone) == ["Forgotten"]


@pytest.mark.parametrize("is_later_first", [True, False])
def test_a_replay_that_a_later_one_descends_from_is_not_kept(
    phone: Device, tablet: Device, is_later_first: bool
) -> None:
    stale = edit_repeatedly(build_thing(), 1)
    pushes = [(phone, stale), (tablet, edit_repeatedly(stale, MAX_PRIOR_WRITE_COUNT))]

    for device, record in reversed(pushes) if is_later_first else pushes:
        device.push_thing(build_replay(record))

    assert pull_losing_names(phone) == []


def test_a_stale_replay_is_not_kept_when_a_version_1_edit_interrupts_the_history(
    phone: Device, tablet: Device
) -> None:
    stale = edit_with_history(build_thing(), name="Stale")
    version_1_edit = edit_record(stale, name="Version 1")
    del version_1_edit["priorWrites"]
    tablet.push_thing(build_replay(edit_with_history(version_1_edit, name="Latest")))

    phone.push_thing(build_replay(stale))

    assert pull_losing_names(phone) == []


def test_a_delayed_version_1_edit_does_not_conflict_with_the_next_of_its_device(
    phone: Device,
) -> None:
    thing = phone.add_thing()
    phone.push_thing(edit_record(thing, name="Next", delay_ms=2))

    phone.push_thing(edit_record(thing, name="Delayed"))

    assert pull_losing_names(phone) == []


def test_a_losing_edit_that_is_sent_twice_is_one_conflict(phone: Device) -> None:
    losing_edit = edit_record(phone.add_thing(), name="Loser")

    for _ in range(2):
        phone.push_changes(losingEdits=[losing_edit])

    assert pull_losing_names(phone) == ["Loser"]


def test_a_losing_edit_of_an_unknown_thing_is_ignored(phone: Device) -> None:
    phone.push_changes(losingEdits=[build_entry(build_thing())])

    assert phone.pull_changes() == {}


def test_a_purge_yields_to_a_conflict_that_its_device_never_had(
    phone: Device, tablet: Device
) -> None:
    thing = phone.add_thing()
    winner = edit_with_history(thing, name="Winner", delay_ms=2)
    phone.push_thing(winner)
    tablet.push_thing(edit_with_history(thing, name="Loser"))
    tombstone = build_tombstone(winner) | {"priorWrites": edit_with_history(winner)["priorWrites"]}

    assert get_statuses(phone.push_changes(tombstones=[tombstone]), thing) == ["superseded"]


def test_malformed_prior_writes_fail_only_their_record(phone: Device) -> None:
    malformed, valid = build_thing(priorWrites="drill"), build_thing()

    results = phone.push_changes(things=[malformed, valid])

    assert get_statuses(results, malformed, valid) == ["invalid", "accepted"]
