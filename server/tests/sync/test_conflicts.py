import pytest

from dev.server.documents import Document, build_entry
from tests.support.devices import Device, build_tombstone, edit_record, soft_delete


@pytest.fixture
def thing(phone: Device) -> Document:
    return phone.add_thing()


def get_lost_names(device: Device) -> list[str]:
    return [conflict["record"]["name"] for conflict in device.pull_conflicts()]


def test_a_replaced_concurrent_edit_is_kept(phone: Device, tablet: Device, thing: Document) -> None:
    phone.push_thing(edit_record(thing, name="Earlier"))
    tablet.push_thing(edit_record(thing, name="Later", delay_ms=2))

    assert phone.pull_changes()[thing["id"]]["name"] == "Later"
    assert get_lost_names(phone) == ["Earlier"]


def test_a_retry_keeps_the_loser_once(phone: Device, tablet: Device, thing: Document) -> None:
    earlier = edit_record(thing, name="Earlier")
    phone.push_thing(edit_record(thing, name="Later", delay_ms=2))

    tablet.push_thing(earlier)
    tablet.push_thing(earlier)

    assert get_lost_names(phone) == ["Earlier"]


def test_sequential_edits_do_not_conflict(phone: Device, tablet: Device, thing: Document) -> None:
    tablet.push_thing(edit_record(thing, name="Hammer drill"))

    assert phone.pull_conflicts() == []


def test_edits_of_one_device_do_not_conflict(phone: Device, thing: Document) -> None:
    phone.push_thing(edit_record(thing, name="First"))
    phone.push_thing(edit_record(thing, name="Second", delay_ms=2))

    assert phone.pull_conflicts() == []


def test_equal_content_does_not_conflict(phone: Device, tablet: Device, thing: Document) -> None:
    phone.push_thing(edit_record(thing, name="Same"))
    tablet.push_thing(edit_record(thing, name="Same", delay_ms=2))

    assert phone.pull_conflicts() == []


def test_a_late_retry_does_not_conflict_with_its_successor(
    phone: Device, tablet: Device, thing: Document
) -> None:
    tablet.push_thing(edit_record(thing, name="Hammer drill"))

    assert phone.push_thing(thing)["status"] == "superseded"
    assert phone.pull_conflicts() == []


def test_an_edit_that_loses_to_a_deletion_is_kept(
    phone: Device, tablet: Device, thing: Document
) -> None:
    phone.push_thing(soft_delete(thing, delay_ms=2))

    result = tablet.push_thing(edit_record(thing, name="Edited offline"))

    assert result["record"]["deletedAt"] is not None
    assert get_lost_names(tablet) == ["Edited offline"]


def test_the_conflict_of_an_entry_names_its_thing(
    phone: Device, tablet: Device, thing: Document
) -> None:
    entry = build_entry(thing)
    phone.push_changes(entries=[edit_record(entry, title="Earlier")])
    tablet.push_changes(entries=[edit_record(entry, title="Later", delay_ms=2)])

    [conflict] = phone.pull_conflicts()

    assert (conflict["collection"], conflict["recordId"]) == ("entries", entry["id"])
    assert conflict["thingId"] == thing["id"]


def test_a_dismissed_conflict_stays_dismissed_after_a_retry(
    phone: Device, tablet: Device, thing: Document
) -> None:
    earlier = edit_record(thing, name="Earlier")
    phone.push_thing(edit_record(thing, name="Later", delay_ms=2))
    tablet.push_thing(earlier)
    [conflict] = tablet.pull_conflicts()

    phone.push_changes(dismissedConflictIds=[conflict["id"]])
    tablet.push_thing(earlier)

    assert tablet.pull_conflicts() == []


def test_a_dismissal_cannot_remove_a_record(phone: Device, thing: Document) -> None:
    phone.push_changes(dismissedConflictIds=[thing["id"]])

    assert phone.pull_changes()[thing["id"]]["name"] == thing["name"]


def test_a_purge_dismisses_the_conflicts(phone: Device, tablet: Device, thing: Document) -> None:
    later = edit_record(thing, name="Later", delay_ms=2)
    phone.push_thing(later)
    tablet.push_thing(edit_record(thing, name="Earlier"))
    assert tablet.pull_conflicts()

    phone.push_changes(tombstones=[build_tombstone(later)])

    assert tablet.pull_conflicts() == []
