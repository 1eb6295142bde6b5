"""A minimal sync client, and edits of the records that it pushes."""

import json
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta
from typing import Any

from fastapi.testclient import TestClient
from httpx2 import Client, Response
from starlette.testclient import WebSocketTestSession

from dev.server.documents import Document, build_pdf_attachment, build_photo, build_thing
from holdall.clock import format_timestamp
from holdall.database import create_id
from holdall.sync.records import MAX_PRIOR_WRITE_COUNT, WRITE_PREFIX_LENGTH
from holdall.sync.schemas import PullResponse, PushResponse
from tests.support.accounts import User

RECORD_KEYS = ("things", "entries", "attachments", "tagLinks", "tombstones", "conflicts")


class Device:
    def __init__(self, client: Client, user: User) -> None:
        self.client = client
        self.user = user
        self.id = create_id()
        self.cursor: str | None = None
        # The latest pulled state of each record, tombstone and open conflict.
        self.records: dict[str, Document] = {}

    def send_request(self, method: str, path: str, **options: Any) -> Response:
        return self.client.request(method, path, headers=self.user.headers, **options)

    def send_push(self, **lists: Any) -> Response:
        # `json.dumps` can write NaN and lone surrogates, which the HTTP client refuses to.
        body = json.dumps({"deviceId": self.id, "since": self.cursor, **lists})
        return self.send_request("POST", "/sync/push", content=body)

    def push_changes(self, **lists: Any) -> dict[str, Document]:
        """Push, and return the results by id. The cursor does not move."""
        body = self.send_push(**lists).raise_for_status().json()
        PushResponse.model_validate(body)
        return {result["id"]: result for result in body["results"]}

    def push_thing(self, thing: Document) -> Document:
        return self.push_changes(things=[thing])[thing["id"]]

    def add_thing(self, **fields: Any) -> Document:
        thing = build_thing(**fields)
        assert self.push_thing(thing)["status"] == "accepted"
        return thing

    def send_pull(self) -> Response:
        return self.send_request(
            "GET", "/sync/pull", params={"since": self.cursor} if self.cursor else {}
        )

    def pull_page(self) -> Document:
        page: Document = self.send_pull().raise_for_status().json()
        PullResponse.model_validate(page)
        self.cursor = page["cursor"]
        self.records |= {record["id"]: record for key in RECORD_KEYS for record in page[key]}
        for conflict_id in page["dismissedConflictIds"]:
            self.records.pop(conflict_id, None)
        return page

    def pull_changes(self) -> dict[str, Document]:
        while self.pull_page()["hasMore"]:
            pass
        return self.records

    def pull_conflicts(self) -> list[Document]:
        return [record for record in self.pull_changes().values() if "recordId" in record]

    def get_account(self) -> Document:
        account: Document = self.send_request("GET", "/account").raise_for_status().json()
        return account

    def upload_file(self, attachment: Document, content: bytes) -> Response:
        files = {"file": ("upload", content)}
        return self.send_request(
            "POST", "/media", data={"attachmentId": attachment["id"]}, files=files
        )

    def add_attachment(self, content: bytes, thing: Document | None = None) -> Document:
        """Push an attachment for `content`, without uploading it."""
        build = build_pdf_attachment if content.startswith(b"%PDF") else build_photo
        attachment = build(thing or self.add_thing(), len(content))
        assert self.push_changes(attachments=[attachment])[attachment["id"]]["status"] == "accepted"
        return attachment

    def add_file(self, content: bytes, thing: Document | None = None) -> Document:
        """Push and upload an attachment, and return it with its `remoteKey`."""
        attachment = self.add_attachment(content, thing)
        remote_key = self.upload_file(attachment, content).raise_for_status().json()["remoteKey"]
        return attachment | {"remoteKey": remote_key}

    def download_file(self, attachment: Document, variant: str = "original") -> Response:
        return self.send_request(
            "GET", f"/media/{attachment['remoteKey']}", params={"variant": variant}
        )

    @contextmanager
    def open_socket(self) -> Iterator[WebSocketTestSession]:
        assert isinstance(self.client, TestClient)
        with self.client.websocket_connect("/sync/live") as socket:
            socket.send_json({"deviceId": self.id, "token": self.user.token})
            assert socket.receive_json() == {"type": "ready"}
            yield socket


def edit_record(record: Document, *, delay_ms: int = 1, **changes: Any) -> Document:
    """Return the next save of `record`, stamped `delay_ms` after it."""
    updated_at = datetime.fromisoformat(record["updatedAt"]) + timedelta(milliseconds=delay_ms)
    stamps = {
        "updatedAt": format_timestamp(updated_at),
        "writeId": create_id(),
        "baseWriteId": record["writeId"],
    }
    return record | stamps | changes


def edit_with_history(record: Document, *, delay_ms: int = 1, **changes: Any) -> Document:
    """Like `edit_record`, with the `priorWrites` that clients after version 1.0 send."""
    prefixes = [record["writeId"][:WRITE_PREFIX_LENGTH], *record.get("priorWrites", "").split()]
    prior_writes = " ".join(prefixes[:MAX_PRIOR_WRITE_COUNT])
    return edit_record(record, delay_ms=delay_ms, priorWrites=prior_writes, **changes)


def soft_delete(record: Document, *, delay_ms: int = 1) -> Document:
    return edit_record(record, delay_ms=delay_ms, deletedAt=record["updatedAt"])


def build_tombstone(record: Document, collection: str = "things", *, delay_ms: int = 1) -> Document:
    """Return the tombstone that "Delete permanently" pushes."""
    deleted = soft_delete(record, delay_ms=delay_ms)
    keys = ("id", "createdAt", "updatedAt", "deletedAt", "writeId", "baseWriteId")
    stamps = {key: deleted[key] for key in keys}
    return stamps | {"collection": collection, "purgedAt": deleted["updatedAt"]}


def build_replay(record: Document) -> Document:
    """Return an acknowledged `record` as a client sends it after a server restore."""
    return record | {"baseWriteId": record["writeId"]}


def get_statuses(results: dict[str, Document], *records: Document) -> list[str]:
    return [results[record["id"]]["status"] for record in records]


def get_error(response: Response) -> tuple[int, str]:
    return response.status_code, response.json()["code"]
