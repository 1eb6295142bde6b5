import asyncio
from collections.abc import AsyncIterable
from typing import BinaryIO, NamedTuple

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from holdall.accounts.models import Account
from holdall.accounts.plans import get_plan
from holdall.accounts.schemas import AccountResponse
from holdall.accounts.service import get_account, lock_account
from holdall.errors import ApiError, ErrorCode
from holdall.media.content import JPEG, Content, inspect_content
from holdall.media.files import build_remote_key, register_files
from holdall.media.locks import lock_objects_for_upload
from holdall.media.models import MediaFile
from holdall.media.schemas import UploadResponse
from holdall.media.storage import MediaStorage, Variant
from holdall.sync.records import Record
from holdall.sync.repository import RecordRepository


class Download(NamedTuple):
    mime: str
    size_bytes: int
    chunks: AsyncIterable[bytes]


async def store_upload(
    session: AsyncSession, storage: MediaStorage, owner_id: str, attachment_id: str, file: BinaryIO
) -> UploadResponse:
    content = await asyncio.to_thread(inspect_content, file)

    # The objects are written before the account is locked, so that a slow store delays no push.
    await lock_objects_for_upload(session, owner_id)
    repository = RecordRepository(session, await get_account(session, owner_id))
    if await _load_attachment_to_upload(repository, attachment_id, content):
        if content.thumbnail is not None:
            await storage.write_object(owner_id, attachment_id, "thumbnail", content.thumbnail)
        await storage.write_object(owner_id, attachment_id, "original", file)

        repository = RecordRepository(session, await lock_account(session, owner_id))
        if attachment := await _load_attachment_to_upload(repository, attachment_id, content):
            await register_files(repository, [(attachment, content.size_bytes)])
    return UploadResponse(
        remote_key=build_remote_key(owner_id, attachment_id),
        account=AccountResponse.from_account(repository.account),
    )


async def _load_attachment_to_upload(
    repository: RecordRepository, attachment_id: str, content: Content
) -> Record | None:
    """Return None if the attachment has its file, and raise if it cannot take `content`."""
    attachment = await load_attachment(repository, attachment_id)
    if attachment.document["remoteKey"] is not None:
        return None
    check_upload(repository.account, attachment, content)
    return attachment


async def load_attachment(repository: RecordRepository, attachment_id: str) -> Record:
    attachment = (await repository.load_records([attachment_id])).get(attachment_id)
    if attachment is None or attachment.collection != "attachments" or not attachment.is_live:
        raise ApiError(ErrorCode.NOT_FOUND, "attachmentId does not name a live attachment.")
    return attachment


def check_upload(account: Account, attachment: Record, content: Content) -> None:
    if content.mime != attachment.document["mime"]:
        message = f"file is {content.mime}, which differs from the attachment's mime."
        raise ApiError(ErrorCode.UNSUPPORTED_MEDIA, message)
    if content.size_bytes != attachment.document["bytes"]:
        message = f"file has {content.size_bytes} bytes, which differs from the attachment's bytes."
        raise ApiError(ErrorCode.INVALID_REQUEST, message)
    used_bytes = account.photo_bytes + account.file_bytes
    if used_bytes + content.size_bytes > get_plan(account).quota_bytes:
        raise ApiError(ErrorCode.OVER_QUOTA, "file would exceed the storage quota.")


async def open_download(
    engine: AsyncEngine, storage: MediaStorage, owner_id: str, remote_key: str, variant: Variant
) -> Download:
    key_owner_id, attachment_id = remote_key.split(".")
    # The connection returns to the pool before the store is read.
    async with engine.connect() as connection:
        mime = await connection.scalar(
            select(MediaFile.mime).where(
                MediaFile.owner_id == owner_id, MediaFile.attachment_id == attachment_id
            )
        )
    if key_owner_id != owner_id or mime is None or (variant == "thumbnail" and mime != JPEG):
        raise ApiError(ErrorCode.NOT_FOUND, f"key has no {variant}.")
    try:
        return Download(mime, *await storage.read_object(owner_id, attachment_id, variant))
    except FileNotFoundError:
        raise ApiError(ErrorCode.NOT_FOUND, f"The storage lacks the {variant} of key.") from None
