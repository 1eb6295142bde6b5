from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.server.documents import build_entry, build_thing
from holdall.sync import pull
from tests.support.devices import Device, edit_record, get_error


def test_a_pull_returns_only_what_changed_since_the_cursor(phone: Device, tablet: Device) -> None:
    drill, _saw = phone.add_thing(), phone.add_thing()
    tablet.pull_changes()

    phone.push_thing(edit_record(drill, name="Hammer drill"))

    assert [thing["name"] for thing in tablet.pull_page()["things"]] == ["Hammer drill"]


def test_a_page_has_at_most_2000_records(phone: Device, tablet: Device) -> None:
    thing = phone.add_thing()
    for _ in range(2):
        phone.push_changes(entries=[build_entry(thing) for _ in range(pull.MAX_PAGE_RECORDS // 2)])

    pages = [tablet.pull_page(), tablet.pull_page()]

    assert [(len(page["entries"]), page["hasMore"]) for page in pages] == [(1999, True), (1, False)]


def test_a_page_has_at_most_four_megabytes(phone: Device, tablet: Device) -> None:
    thing = phone.add_thing()
    phone.push_changes(entries=[build_entry(thing, notes="x" * 20_000) for _ in range(250)])

    assert len(tablet.pull_page()["entries"]) * 20_000 <= pull.MAX_PAGE_BYTES
    assert len(tablet.pull_changes()) == 251


def test_a_pull_is_compressed(phone: Device) -> None:
    phone.push_changes(things=[build_thing() for _ in range(10)])

    assert phone.send_pull().headers["Content-Encoding"] == "gzip"


def test_pulls_during_parallel_pushes_skip_nothing(phone: Device, tablet: Device) -> None:
    with ThreadPoolExecutor(8) as pool:
        pushes = [pool.submit(phone.add_thing) for _ in range(40)]
        while not all(push.done() for push in pushes):
            tablet.pull_changes()

    assert tablet.pull_changes().keys() == {push.result()["id"] for push in pushes}


@pytest.mark.parametrize("version", ["1", "-1", "9" * 20, "", "0\0"], ids=repr)
def test_a_forged_cursor_is_refused(phone: Device, version: str) -> None:
    phone.cursor = phone.pull_page()["cursor"].removesuffix("0") + version

    assert get_error(phone.send_pull()) == (400, "invalid_cursor")
