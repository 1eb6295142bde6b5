"""The test logins, and new accounts like them."""

import asyncio
import io
import json
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path
from typing import Literal

from PIL import Image
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.documents import Document, build_pdf_attachment, build_thing
from dev.server.household import PICTURE_DIRECTORY, build_household
from holdall.accounts.models import Account
from holdall.accounts.service import get_or_create_account, lock_account, set_entitlement
from holdall.clock import get_now
from holdall.database import create_id
from holdall.media.files import register_files
from holdall.media.service import store_upload
from holdall.media.storage import MediaStorage, build_object_path
from holdall.sync.batch import parse_batch
from holdall.sync.push import push_batch
from holdall.sync.repository import RecordRepository

MEGABYTE = 1024**2
FILLER_FILE_MEGABYTES = 24

PlanName = Literal["free", "plus"]


@dataclass(frozen=True)
class AccountSeed:
    plan: PlanName = "free"
    has_household: bool = False
    used_megabytes: int = 0


TEST_LOGINS = {
    "free@example.com": AccountSeed(has_household=True),
    "full@example.com": AccountSeed(used_megabytes=249),
    "plus@example.com": AccountSeed(plan="plus"),
}


@dataclass(frozen=True)
class Seeder:
    session: AsyncSession
    storage: MediaStorage
    media_directory: Path

    async def create_missing_logins(self) -> None:
        existing_emails = set(await self.session.scalars(select(Account.email)))
        for email in TEST_LOGINS.keys() - existing_emails:
            await self.create_account(email, TEST_LOGINS[email])

    async def create_account(self, email: str, seed: AccountSeed) -> Account:
        account = await get_or_create_account(self.session, email)
        await self.set_plan(account.id, seed.plan)
        if seed.has_household:
            await self._add_household(account)
        if seed.used_megabytes:
            await self._fill_storage(account, seed.used_megabytes)
        return account

    async def set_plan(self, account_id: str, plan: PlanName) -> Account:
        """Start a year of Plus, or make it expire."""
        account = await lock_account(self.session, account_id)
        is_plus = plan == "plus"
        expires_at = get_now() + timedelta(days=365) if is_plus else None
        await set_entitlement(self.session, account, expires_at=expires_at, will_renew=is_plus)
        return account

    async def _push_records(self, account: Account, records: dict[str, list[Document]]) -> None:
        body = json.dumps({"deviceId": create_id(), "since": None, **records})
        await push_batch(self.session, self.storage, account.id, parse_batch(body.encode()))

    async def _add_household(self, account: Account) -> None:
        records = build_household()
        await self._push_records(account, records)
        for photo in records["attachments"]:
            file = io.BytesIO((PICTURE_DIRECTORY / photo["fileName"]).read_bytes())
            await store_upload(self.session, self.storage, account.id, photo["id"], file)

    async def _fill_storage(self, account: Account, megabytes: int) -> None:
        """Add one Thing whose PDFs total `megabytes`."""
        thing = build_thing(name="Manuals binder", icon="book-open-variant", color="blue")
        pdfs = [
            build_pdf_attachment(
                thing,
                min(FILLER_FILE_MEGABYTES, megabytes - offset) * MEGABYTE,
                fileName=f"Manual {index + 1}.pdf",
                sortIndex=index,
            )
            for index, offset in enumerate(range(0, megabytes, FILLER_FILE_MEGABYTES))
        ]
        await self._push_records(account, {"things": [thing], "attachments": pdfs})
        for pdf in pdfs:
            path = self.media_directory / build_object_path(account.id, pdf["id"], "original")
            await asyncio.to_thread(write_sparse_pdf, path, pdf["bytes"])

        repository = RecordRepository(self.session, account)
        records = await repository.load_records([pdf["id"] for pdf in pdfs])
        await register_files(repository, [(records[pdf["id"]], pdf["bytes"]) for pdf in pdfs])


def write_sparse_pdf(path: Path, size_bytes: int) -> None:
    """Write a one-page PDF padded with a hole, which takes no disk space and reads as blanks."""
    output = io.BytesIO()
    Image.new("RGB", (210, 297), "white").save(output, "PDF")
    head, keyword, tail = output.getvalue().rpartition(b"\nstartxref")
    path.parent.mkdir(exist_ok=True)
    with path.open("wb") as file:
        file.write(head)
        file.seek(size_bytes - len(keyword + tail))
        file.write(keyword + tail)
