"""Runs uploaded catalogue imports in the background, one at a time across all processes."""

import asyncio
from datetime import timedelta

from sqlalchemy import func, select, update

from rota.clock import get_now
from rota.imports.service import DeactivationError, ImportFileError, format_report, import_catalogue
from rota.resources import Resources
from rota.staff.import_files import (
    delete_import_files,
    delete_old_import_files,
    get_import_directory,
)
from rota.staff.models import CatalogueImport, ImportStatus

MAX_ATTEMPTS = 3
DECISION_TIMEOUT = timedelta(days=7)
MAX_FILE_AGE = DECISION_TIMEOUT + timedelta(days=1)
UNFINISHED_STATUSES = (ImportStatus.QUEUED, ImportStatus.RUNNING)
UNDECIDED_STATUSES = (ImportStatus.READY_TO_APPLY, ImportStatus.NEEDS_CONFIRMATION)
TRY_LOCK_QUEUE = select(func.pg_try_advisory_xact_lock(func.hashtext("staff_import_queue")))


async def claim_next_import(resources: Resources) -> CatalogueImport | None:
    """The caller holds the queue lock, so an import with status `running` was interrupted."""
    async with resources.session_factory.begin() as session:
        upload = await session.scalar(
            select(CatalogueImport)
            .where(CatalogueImport.status.in_(UNFINISHED_STATUSES))
            .order_by(CatalogueImport.created_at)
            .limit(1)
        )
        if upload is not None:
            upload.status = ImportStatus.RUNNING
            upload.attempt_count += 1
        return upload


async def execute_import(
    resources: Resources, upload: CatalogueImport, is_dry_run: bool
) -> tuple[ImportStatus, str]:
    """Return the resulting status and report. After an exception the job's next run retries."""
    if upload.attempt_count > MAX_ATTEMPTS:
        return ImportStatus.FAILED, f"Interrupted {MAX_ATTEMPTS} times. See the server's log."
    directory = get_import_directory(resources.settings, upload.id)
    try:
        report = await import_catalogue(
            resources.session_factory,
            [directory / file_name for file_name in upload.file_names],
            dry_run=is_dry_run,
            confirm_deactivation=upload.is_deactivation_confirmed,
        )
    except DeactivationError:
        # A dry run does not raise this error, and reports what staff are asked to confirm.
        return await execute_import(resources, upload, is_dry_run=True)
    except ImportFileError as error:
        return ImportStatus.FAILED, str(error)
    if not is_dry_run:
        return ImportStatus.IMPORTED, format_report(report)
    if report.requires_confirmation:
        return ImportStatus.NEEDS_CONFIRMATION, format_report(report)
    return ImportStatus.READY_TO_APPLY, format_report(report)


async def run_queued_imports(resources: Resources) -> None:
    # PostgreSQL releases the lock when the transaction ends, also if this process is killed.
    async with resources.session_factory.begin() as lock_session:
        if not await lock_session.scalar(TRY_LOCK_QUEUE):
            return
        while upload := await claim_next_import(resources):
            upload.status, upload.report = await execute_import(
                resources, upload, upload.is_dry_run
            )
            async with resources.session_factory.begin() as session:
                session.add(upload)
            if upload.status not in UNDECIDED_STATUSES:
                await delete_import_files(resources.settings, upload.id)


async def discard_expired_imports(resources: Resources) -> None:
    """Discard undecided imports, and delete their files and any that a killed process left."""
    async with resources.session_factory.begin() as session:
        await session.execute(
            update(CatalogueImport)
            .where(
                CatalogueImport.status.in_(UNDECIDED_STATUSES),
                CatalogueImport.created_at < get_now() - DECISION_TIMEOUT,
            )
            .values(status=ImportStatus.DISCARDED)
        )
    await asyncio.to_thread(delete_old_import_files, resources.settings, MAX_FILE_AGE)
