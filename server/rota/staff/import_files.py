"""The uploaded files of catalogue imports, in one directory per import."""

import asyncio
import shutil
from contextlib import suppress
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from rota.config import Settings
from rota.uploads import list_old_paths


def get_imports_directory(settings: Settings) -> Path:
    return settings.upload_directory / "imports"


def get_import_directory(settings: Settings, import_id: UUID) -> Path:
    return get_imports_directory(settings) / str(import_id)


async def delete_import_files(settings: Settings, import_id: UUID) -> None:
    directory = get_import_directory(settings, import_id)
    await asyncio.to_thread(shutil.rmtree, directory, ignore_errors=True)


def delete_old_import_files(settings: Settings, min_age: timedelta) -> None:
    for directory in list_old_paths(get_imports_directory(settings), min_age):
        # Another process may delete the directory after it is listed.
        with suppress(FileNotFoundError):
            shutil.rmtree(directory)
