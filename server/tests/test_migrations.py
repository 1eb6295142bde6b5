from collections.abc import Iterator
from pathlib import Path

import psycopg
import pytest
from alembic import command
from fastapi.testclient import TestClient

from dev.server.databases import create_temporary_database
from dev.server.inbox import Inbox
from holdall.migrate import create_alembic_config, migrate_database
from holdall.settings import Settings
from tests.support.accounts import sign_in
from tests.support.devices import Device, edit_record
from tests.support.files import create_pdf

# A dump of a version 1.0 database. Never regenerate it: it stands for the deployed ones.
VERSION_1_DUMP = Path(__file__).parent / "fixtures" / "database-v1.sql"


@pytest.fixture
def settings(settings: Settings) -> Iterator[Settings]:
    """Settings whose database is the version 1 dump, migrated."""
    with create_temporary_database() as database_url:
        with psycopg.connect(database_url) as connection:
            connection.execute(VERSION_1_DUMP.read_bytes())
        migrate_database(database_url)
        yield settings.model_copy(update={"database_url": database_url})


def test_the_migrations_produce_the_schema_of_the_models() -> None:
    with create_temporary_database() as database_url:
        migrate_database(database_url)

        command.check(create_alembic_config(database_url))


def test_a_version_1_database_is_readable_and_writable(
    client: TestClient, inbox: Inbox, media_directory: Path
) -> None:
    phone = Device(client, sign_in(client, inbox, "owner@example.com"))

    page = phone.pull_page()

    things = {thing["name"]: thing for thing in page["things"]}
    drill, [pdf] = things["Дрель"], page["attachments"]
    assert (drill["value"], drill["purchaseDate"]) == ("129.99", "2023-12-31")
    assert drill["parentId"] == things["Garage"]["id"]
    assert [entry["title"] for entry in page["entries"]] == ["Oil change"]
    assert [link["thingId"] for link in page["tagLinks"]] == [drill["id"]]
    assert [conflict["record"]["name"] for conflict in page["conflicts"]] == ["Shed"]
    assert [tombstone["collection"] for tombstone in page["tombstones"]] == ["things"]
    assert page["account"]["storageUsedBytes"] == pdf["bytes"]

    version_1_path = media_directory / phone.user.account_id / f"{pdf['id']}.original"
    version_1_path.parent.mkdir()
    version_1_path.write_bytes(create_pdf())
    assert phone.download_file(pdf).content == create_pdf()
    assert phone.push_thing(edit_record(drill, name="Drill"))["status"] == "accepted"
