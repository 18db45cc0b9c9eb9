"""Stores uploaded files on the server's disk."""

from contextlib import suppress
from datetime import timedelta
from pathlib import Path

import aiofiles
import aiofiles.os
from starlette.datastructures import UploadFile

from rota.clock import get_now

CHUNK_BYTES = 256 * 1024


async def save_upload(upload: UploadFile, path: Path) -> None:
    """Write `upload` to `path`. A missing directory is created, private to the server's user."""
    await aiofiles.os.makedirs(path.parent, mode=0o700, exist_ok=True)
    await upload.seek(0)
    async with aiofiles.open(path, "wb") as file:
        while chunk := await upload.read(CHUNK_BYTES):
            await file.write(chunk)


def list_old_paths(directory: Path, min_age: timedelta) -> list[Path]:
    max_modified_time = (get_now() - min_age).timestamp()
    paths = []
    for path in directory.glob("*"):
        # Another process may delete the file after it is listed.
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < max_modified_time:
                paths.append(path)
    return paths
