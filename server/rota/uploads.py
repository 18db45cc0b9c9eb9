"""Stores uploaded files on the server's disk."""

from pathlib import Path

import aiofiles
import aiofiles.os
from starlette.datastructures import UploadFile

CHUNK_BYTES = 256 * 1024


async def save_upload(upload: UploadFile, path: Path) -> None:
    """Write `upload` to `path`. A missing directory is created, private to the server's user."""
    await aiofiles.os.makedirs(path.parent, mode=0o700, exist_ok=True)
    await upload.seek(0)
    async with aiofiles.open(path, "wb") as file:
        while chunk := await upload.read(CHUNK_BYTES):
            await file.write(chunk)
