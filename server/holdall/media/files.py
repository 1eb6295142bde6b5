"""Keeps the file rows, the attachments' `remoteKey` and the account's usage in agreement."""

from collections.abc import Collection, Iterable

from sqlalchemy import delete, func, insert, select

from holdall.database import is_any_of
from holdall.media.content import JPEG
from holdall.media.models import MediaDeletion, MediaFile
from holdall.media.storage import MediaStorage
from holdall.sync.records import Record
from holdall.sync.repository import RecordRepository


def build_remote_key(owner_id: str, attachment_id: str) -> str:
    return f"{owner_id}.{attachment_id}"


async def register_files(repository: RecordRepository, files: list[tuple[Record, int]]) -> None:
    """Record that the storage has the file of each attachment, with the given size in bytes."""
    owner_id = repository.account.id
    rows = [
        {
            "owner_id": owner_id,
            "attachment_id": attachment.id,
            "mime": attachment.document["mime"],
            "size_bytes": size_bytes,
        }
        for attachment, size_bytes in files
    ]
    await repository.session.execute(insert(MediaFile), rows)
    await repository.save_records(
        attachment.with_fields({"remoteKey": build_remote_key(owner_id, attachment.id)})
        for attachment, _ in files
    )
    await _update_usage(repository)


async def release_files(repository: RecordRepository) -> None:
    """Free the bytes of the attachments that this transaction deleted or purged."""
    attachment_ids = [
        record.id
        for record in repository.saved.values()
        if record.collection == "attachments" and not record.is_live
    ]
    if attachment_ids and (released_ids := await _delete_rows(repository, attachment_ids)):
        owner_id = repository.account.id
        await repository.session.execute(
            insert(MediaDeletion),
            [{"owner_id": owner_id, "attachment_id": id_} for id_ in released_ids],
        )


async def reclaim_files(
    repository: RecordRepository, storage: MediaStorage, written_ids: Iterable[str]
) -> None:
    """After a restore, give re-pushed attachments the objects that were uploaded for them."""
    if not repository.account.is_recently_restored:
        return
    records = (repository.saved[record_id] for record_id in written_ids)
    if attachments := list(filter(_lacks_file, records)):
        sizes = await storage.list_original_sizes(repository.account.id)
        await _register_stored_files(repository, attachments, sizes)


async def reconcile_files(repository: RecordRepository, storage: MediaStorage) -> None:
    """Make a restored database agree with the storage, which can be older or newer."""
    owner_id = repository.account.id
    sizes = await storage.list_original_sizes(owner_id)
    registered_ids = set(
        await repository.session.scalars(
            select(MediaFile.attachment_id).where(MediaFile.owner_id == owner_id)
        )
    )

    # Without its remoteKey, a device that has the file uploads it again.
    missing_ids = registered_ids - sizes.keys()
    await _delete_rows(repository, missing_ids)
    attachments = await repository.load_records(missing_ids)
    await repository.save_records(
        item.with_fields({"remoteKey": None}) for item in attachments.values()
    )

    unregistered = await repository.load_records(sizes.keys() - registered_ids)
    await _register_stored_files(repository, filter(_lacks_file, unregistered.values()), sizes)


def _lacks_file(record: Record) -> bool:
    is_live_attachment = record.collection == "attachments" and record.is_live
    return is_live_attachment and record.document["remoteKey"] is None


async def _register_stored_files(
    repository: RecordRepository, attachments: Iterable[Record], sizes: dict[str, int]
) -> None:
    if files := [(record, sizes[record.id]) for record in attachments if record.id in sizes]:
        await register_files(repository, files)


async def _delete_rows(repository: RecordRepository, attachment_ids: Collection[str]) -> list[str]:
    deleted_ids = await repository.session.scalars(
        delete(MediaFile)
        .where(
            MediaFile.owner_id == repository.account.id,
            is_any_of(MediaFile.attachment_id, attachment_ids),
        )
        .returning(MediaFile.attachment_id)
    )
    await _update_usage(repository)
    return list(deleted_ids)


async def _update_usage(repository: RecordRepository) -> None:
    account = repository.account
    total = func.sum(MediaFile.size_bytes)
    is_photo = MediaFile.mime == JPEG
    result = await repository.session.execute(
        select(total.filter(is_photo), total.filter(~is_photo)).where(
            MediaFile.owner_id == account.id
        )
    )
    account.photo_bytes, account.file_bytes = (int(size or 0) for size in result.one())
