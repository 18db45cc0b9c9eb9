"""The import job: parses every file first, and then writes in one transaction."""

import asyncio
from collections.abc import Callable, Sequence
from pathlib import Path

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from rota.catalogue.models import ProgrammeType
from rota.catalogue.service import bump_catalogue_version
from rota.clock import ATHENS
from rota.database import SessionFactory
from rota.deadlines.system import upsert_system_deadlines
from rota.imports.batch import ImportBatch
from rota.imports.checks import validate_batch
from rota.imports.errors import DeactivationError, ImportFileError, Location
from rota.imports.figures import apply_admission_figures, apply_labour_figures
from rota.imports.parsing import list_input_files, parse_file
from rota.imports.programmes import apply_programmes
from rota.imports.report import ImportReport, format_report
from rota.imports.rows import DeadlineRow

__all__ = [
    "DeactivationError",
    "ImportFileError",
    "ImportReport",
    "format_report",
    "import_catalogue",
]

# Receives the current step's description, the completed step count and the total step count.
ProgressCallback = Callable[[str, int, int], None]

ACQUIRE_IMPORT_LOCK = select(func.pg_advisory_xact_lock(func.hashtext("catalogue_import")))


async def apply_deadlines(session: AsyncSession, batch: ImportBatch, report: ImportReport) -> None:
    deadlines = [row.build_system_deadline() for row in batch.list_rows(DeadlineRow)]
    if not deadlines:
        return
    counts = report.counts[DeadlineRow.format_name]
    counts.added, counts.changed = await upsert_system_deadlines(session, deadlines)
    # `changed` also counts a stored deadline that lost its exam-start flag to one of these.
    counts.unchanged = max(0, len(deadlines) - counts.added - counts.changed)
    report.deadlines = [
        f"{deadline.due_at.astimezone(ATHENS):%A %d %B %Y %H:%M}: {deadline.title}"
        for deadline in deadlines
    ]


async def apply_batch(
    session: AsyncSession, batch: ImportBatch, report: ImportReport, confirm_deactivation: bool
) -> None:
    await session.execute(ACQUIRE_IMPORT_LOCK)
    programmes = await apply_programmes(session, batch, report, confirm_deactivation)
    department_ids = {
        external_id: programme.id
        for external_id, programme in programmes.items()
        if programme.type == ProgrammeType.DEPARTMENT
    }
    await apply_admission_figures(session, batch, report, department_ids)
    await apply_labour_figures(session, batch, report)
    await apply_deadlines(session, batch, report)
    if report.has_changes:
        await bump_catalogue_version(session)


async def import_catalogue(
    session_factory: SessionFactory,
    paths: Sequence[Path],
    *,
    dry_run: bool = False,
    confirm_deactivation: bool = False,
    on_progress: ProgressCallback | None = None,
) -> ImportReport:
    """Import the files and directories in `paths`, or raise `ImportFileError` and save nothing."""
    batch = ImportBatch()
    report = ImportReport(is_dry_run=dry_run)
    input_files = await asyncio.to_thread(list_input_files, paths)
    step_count = len(input_files) + 1
    for index, input_file in enumerate(input_files):
        if on_progress:
            on_progress(f"Reading {input_file.path.name}", index, step_count)
        await asyncio.to_thread(parse_file, input_file, batch, report)
    if not report.file_names:
        cause = "; ".join(["no file has a known format", *report.skipped_files])
        raise ImportFileError(Location(", ".join(map(str, paths))), cause)
    validate_batch(batch)

    if on_progress:
        on_progress("Writing to the database", step_count - 1, step_count)
    async with session_factory() as session:
        await apply_batch(session, batch, report, confirm_deactivation)
        if not dry_run:
            await session.commit()
    return report
