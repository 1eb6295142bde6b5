import pytest

from dev.server.documents import (
    Document,
    build_entry,
    build_photo,
    build_tag_link,
    build_thing,
    get_timestamp,
)
from tests.support.devices import Device, build_tombstone, edit_record, soft_delete


def add_chain(device: Device, *kinds: str) -> list[Document]:
    """Push Things of `kinds`, each inside the one before it."""
    chain: list[Document] = []
    for kind in kinds:
        chain.append(build_thing(kind=kind, parentId=chain[-1]["id"] if chain else None))
    device.push_changes(things=chain)
    return chain


def pull_parent_id(device: Device, thing: Document) -> str | None:
    parent_id: str | None = device.pull_changes()[thing["id"]]["parentId"]
    return parent_id


def test_the_latest_member_of_a_cycle_moves_to_the_top(phone: Device, tablet: Device) -> None:
    box, crate = phone.add_thing(kind="container"), phone.add_thing(kind="container")

    phone.push_thing(edit_record(box, parentId=crate["id"], delay_ms=60_000))
    tablet.push_thing(edit_record(crate, parentId=box["id"]))

    assert pull_parent_id(phone, box) is None
    assert pull_parent_id(phone, crate) == box["id"]


def test_a_thing_inside_itself_moves_to_the_top(phone: Device) -> None:
    box = build_thing(kind="container")

    result = phone.push_thing(box | {"parentId": box["id"]})

    assert (result["status"], result["record"]["parentId"]) == ("accepted", None)


def test_a_repair_changes_the_version_and_not_the_stamp(phone: Device) -> None:
    box, drill = add_chain(phone, "container", "item")
    before = phone.pull_changes()[drill["id"]]

    phone.push_thing(soft_delete(box))

    after = phone.pull_changes()[drill["id"]]
    assert after["version"] > before["version"]
    assert (after["updatedAt"], after["writeId"]) == (drill["updatedAt"], drill["writeId"])


def test_a_child_of_deleted_parents_moves_to_the_nearest_live_one(phone: Device) -> None:
    garage, crate, box, drill = add_chain(phone, "space", "container", "container", "item")

    phone.push_changes(things=[soft_delete(crate), soft_delete(box)])

    assert pull_parent_id(phone, drill) == garage["id"]


def test_a_thing_added_to_a_deleted_parent_moves_up(phone: Device, tablet: Device) -> None:
    garage, box = add_chain(phone, "space", "container")
    phone.push_thing(soft_delete(box))

    result = tablet.push_thing(build_thing(parentId=box["id"]))

    assert result["record"]["parentId"] == garage["id"]


def test_a_child_of_a_purged_parent_moves_up(phone: Device) -> None:
    garage, box, drill = add_chain(phone, "space", "container", "item")

    phone.push_changes(tombstones=[build_tombstone(box)])

    assert pull_parent_id(phone, drill) == garage["id"]


def test_a_child_leaves_a_parent_that_became_an_item(phone: Device) -> None:
    garage, box, drill = add_chain(phone, "space", "container", "item")

    phone.push_thing(edit_record(box, kind="item"))

    assert pull_parent_id(phone, drill) == garage["id"]


def test_a_space_skips_the_containers_above_it(phone: Device) -> None:
    house, _crate, _box, attic = add_chain(phone, "space", "container", "container", "space")

    assert pull_parent_id(phone, attic) == house["id"]


@pytest.mark.usefixtures("plus_plan")
def test_a_move_cannot_nest_things_over_fifty_deep(phone: Device) -> None:
    upper, lower = add_chain(phone, *["space"] * 49), add_chain(phone, "container", "item")

    phone.push_thing(edit_record(lower[0], parentId=upper[-1]["id"]))

    assert [pull_parent_id(phone, thing) for thing in lower] == [upper[-1]["id"]] * 2


@pytest.mark.parametrize("shared_field", ["tagUid", "thingId"])
@pytest.mark.parametrize("is_newer_first", [True, False])
def test_the_newest_tag_link_wins(phone: Device, shared_field: str, is_newer_first: bool) -> None:
    older = build_tag_link(phone.add_thing(), tagUid="AA", linkedAt=get_timestamp(hours=-1))
    newer = build_tag_link(phone.add_thing(), tagUid="BB") | {shared_field: older[shared_field]}

    for link in [newer, older] if is_newer_first else [older, newer]:
        phone.push_changes(tagLinks=[link])

    records = phone.pull_changes()
    assert records[older["id"]]["deletedAt"] is not None
    assert records[newer["id"]]["deletedAt"] is None


@pytest.mark.parametrize("is_deletion_first", [True, False])
def test_an_attachment_of_a_deleted_entry_moves_to_the_thing(
    phone: Device, is_deletion_first: bool
) -> None:
    thing = phone.add_thing()
    entry = build_entry(thing)
    photo = build_photo(thing, 1, maintenanceId=entry["id"])
    phone.push_changes(entries=[entry])
    pushes = [{"entries": [soft_delete(entry)]}, {"attachments": [photo]}]

    for lists in pushes if is_deletion_first else reversed(pushes):
        phone.push_changes(**lists)

    assert phone.pull_changes()[photo["id"]]["maintenanceId"] is None


def test_an_attachment_of_a_live_entry_stays_with_it(phone: Device) -> None:
    thing = build_thing()
    entry = build_entry(thing)
    photo = build_photo(thing, 1, maintenanceId=entry["id"])

    phone.push_changes(things=[thing], entries=[entry], attachments=[photo])

    assert phone.pull_changes()[photo["id"]]["maintenanceId"] == entry["id"]
