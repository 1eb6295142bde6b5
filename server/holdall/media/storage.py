"""The object store that holds attachments and their thumbnails."""

import asyncio
import os
import re
import shutil
from collections.abc import AsyncIterable, AsyncIterator
from contextlib import suppress
from pathlib import Path
from typing import BinaryIO, Literal

from obstore.store import LocalStore, from_url

from holdall.schemas import UUID_PATTERN

Variant = Literal["original", "thumbnail"]
VARIANTS: tuple[Variant, ...] = ("original", "thumbnail")

DOWNLOAD_CHUNK_BYTES = 256 * 1024
ID_PATTERN = re.compile(UUID_PATTERN)


class MediaStorage:
    """Objects are named `<owner id>/<attachment id>.<variant>`. Listings omit any other name."""

    def __init__(self, media_url: str) -> None:
        self._store = (
            LocalStore.from_url(media_url, mkdir=True)
            if media_url.startswith("file:")
            else from_url(media_url)
        )
        self._directory = self._store.prefix if isinstance(self._store, LocalStore) else None

    async def write_object(
        self, owner_id: str, attachment_id: str, variant: Variant, content: BinaryIO | bytes
    ) -> None:
        path = build_object_path(owner_id, attachment_id, variant)
        await self._store.put_async(path, content)
        if self._directory:
            await asyncio.to_thread(_flush_to_disk, self._directory / path)

    async def read_object(
        self, owner_id: str, attachment_id: str, variant: Variant
    ) -> tuple[int, AsyncIterable[bytes]]:
        """Return an object's size and chunks, or raise FileNotFoundError."""
        result = await self._store.get_async(build_object_path(owner_id, attachment_id, variant))
        size = result.meta["size"]
        return size, (bytes(chunk) async for chunk in result.stream(DOWNLOAD_CHUNK_BYTES))

    async def delete_object(self, owner_id: str, attachment_id: str) -> None:
        for variant in VARIANTS:
            with suppress(FileNotFoundError):
                await self._store.delete_async(build_object_path(owner_id, attachment_id, variant))

    async def delete_all(self, owner_id: str) -> None:
        for attachment_id in await self.list_attachment_ids(owner_id):
            await self.delete_object(owner_id, attachment_id)
        # A killed write leaves a staging file, which obstore neither lists nor deletes.
        if self._directory:
            with suppress(FileNotFoundError):
                await asyncio.to_thread(shutil.rmtree, self._directory / owner_id)

    async def list_attachment_ids(self, owner_id: str) -> set[str]:
        """Return the ids that have an object of any variant."""
        return {Path(path).stem async for path, _ in self._list_objects(owner_id)}

    async def list_original_sizes(self, owner_id: str) -> dict[str, int]:
        """Return the size of each original by attachment id."""
        return {
            Path(path).stem: size
            async for path, size in self._list_objects(owner_id)
            if path.endswith(".original")
        }

    async def list_owner_ids(self) -> set[str]:
        listing = await self._store.list_with_delimiter_async()
        return set(filter(ID_PATTERN.fullmatch, listing["common_prefixes"]))

    async def _list_objects(self, owner_id: str) -> AsyncIterator[tuple[str, int]]:
        async for page in self._store.list(owner_id):
            for meta in page:
                if ID_PATTERN.fullmatch(Path(meta["path"]).stem):
                    yield meta["path"], meta["size"]


def build_object_path(owner_id: str, attachment_id: str, variant: Variant) -> str:
    return f"{owner_id}/{attachment_id}.{variant}"


def _flush_to_disk(file_path: Path) -> None:
    """Sync the file and the directory entries that lead to it, which obstore does not."""
    for path in (file_path, file_path.parent, file_path.parent.parent):
        descriptor = os.open(path, os.O_RDONLY)
        try:
            os.fsync(descriptor)
        finally:
            os.close(descriptor)
