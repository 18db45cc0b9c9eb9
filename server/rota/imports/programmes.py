"""Applies the programme lists, and the departments that only a ministry workbook names."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from rota.catalogue.models import CutoffCategory, Programme, ProgrammeType
from rota.catalogue.names import is_known_institution
from rota.catalogue.snapshot import get_study_field
from rota.imports.batch import Entry, ImportBatch
from rota.imports.errors import DeactivationError, ImportFileError, Location
from rota.imports.report import ImportReport
from rota.imports.rows import PROGRAMME_FORMATS, DepartmentRow, ProgrammeRow, WorkbookDepartmentRow

MAX_DEACTIVATED_FRACTION = 0.1

ProgrammesByExternalId = dict[str, Programme]
ProgrammeEntries = Sequence[Entry[ProgrammeRow]]


def list_active(
    programmes: ProgrammesByExternalId, programme_type: ProgrammeType
) -> list[Programme]:
    return [
        programme
        for programme in programmes.values()
        if programme.type == programme_type and programme.is_active
    ]


def get_list_year(entries: ProgrammeEntries) -> int:
    return max((entry.row.source_year for entry in entries), default=0)


def select_latest_list(entries: ProgrammeEntries, report: ImportReport) -> ProgrammeEntries:
    """Return the entries of the files that have the latest `source_year`."""
    list_year = get_list_year(entries)
    file_names = {entry.location.file_name for entry in entries}
    latest_names = {
        entry.location.file_name for entry in entries if entry.row.source_year == list_year
    }
    for file_name in sorted(file_names - latest_names):
        report.skipped_files.append(f"{file_name}: the list of {list_year} supersedes it")
    return [entry for entry in entries if entry.location.file_name in latest_names]


def select_workbook_departments(
    batch: ImportBatch, programmes: ProgrammesByExternalId
) -> ProgrammeEntries:
    """Return the latest workbooks' departments, unless the department list is newer."""
    stored_departments = list_active(programmes, ProgrammeType.DEPARTMENT)
    stored_year = max((department.source_year for department in stored_departments), default=0)
    list_year = get_list_year(batch.list_entries(DepartmentRow)) or stored_year
    entries = batch.list_entries(WorkbookDepartmentRow)
    latest_year = max(list_year, get_list_year(entries))
    # ΓΕΛ entries sort first, because only they have exam fields.
    entries.sort(key=lambda entry: entry.row.category != CutoffCategory.GEL_GENERAL)
    return [entry for entry in entries if entry.row.source_year == latest_year]


def find_programme(
    programmes: ProgrammesByExternalId, entry: Entry[ProgrammeRow]
) -> Programme | None:
    programme = programmes.get(entry.row.external_id)
    if programme and programme.type != entry.row.programme_type:
        cause = f"{programme.external_id} identifies a programme of type {programme.type}"
        raise ImportFileError(entry.location, cause)
    return programme


def upsert_listed(
    programmes: ProgrammesByExternalId, entries: ProgrammeEntries, report: ImportReport
) -> None:
    first_entries: dict[str, Entry[ProgrammeRow]] = {}
    for entry in entries:
        first_entry = first_entries.setdefault(entry.row.external_id, entry)
        if first_entry is not entry:
            cause = f"{entry.row.external_id} has another source_year in {first_entry.location}"
            raise ImportFileError(entry.location, cause)
        counts = report.counts[entry.row.format_name]
        columns = entry.row.get_programme_columns()
        programme = find_programme(programmes, entry)
        if programme is None:
            programmes[entry.row.external_id] = Programme(**columns)
            counts.added += 1
        elif all(getattr(programme, name) == value for name, value in columns.items()):
            counts.unchanged += 1
        else:
            for name, value in columns.items():
                setattr(programme, name, value)
            counts.changed += 1


def add_workbook_departments(
    programmes: ProgrammesByExternalId, entries: ProgrammeEntries, report: ImportReport
) -> None:
    """Add unknown codes and reactivate inactive ones. A workbook never renames a department."""
    for entry in entries:
        programme = find_programme(programmes, entry)
        if programme is None:
            programme = Programme(**entry.row.get_programme_columns())
            programmes[programme.external_id] = programme
            report.counts[entry.row.format_name].added += 1
            report.workbook_departments.append(str(programme))
        elif not programme.is_active and programme.source_year < entry.row.source_year:
            programme.is_active = True
            programme.source_year = entry.row.source_year
            report.counts[entry.row.format_name].changed += 1
            report.workbook_departments.append(str(programme))


def deactivate_omitted(
    programmes: ProgrammesByExternalId,
    entries: ProgrammeEntries,
    retained_ids: set[str],
    report: ImportReport,
    confirm_deactivation: bool,
) -> None:
    """Deactivate the programmes of the list's type that are in neither it nor `retained_ids`."""
    first_entry = entries[0]
    format_name = first_entry.row.format_name
    listed_ids = retained_ids | {entry.row.external_id for entry in entries}
    active = list_active(programmes, first_entry.row.programme_type)
    omitted = [programme for programme in active if programme.external_id not in listed_ids]
    if len(omitted) > MAX_DEACTIVATED_FRACTION * len(active) and not confirm_deactivation:
        report.requires_confirmation = True
        if not report.is_dry_run:
            raise DeactivationError(
                Location(first_entry.location.file_name),
                f"it omits {len(omitted)} of the {len(active)} active {format_name}, and "
                f"deactivating over {MAX_DEACTIVATED_FRACTION:.0%} needs confirmation",
            )
    for programme in omitted:
        programme.is_active = False
        report.counts[format_name].removed += 1
        report.deactivated_programmes.append(str(programme))


def report_missing_labels(programmes: ProgrammesByExternalId, report: ImportReport) -> None:
    for external_id, programme in sorted(programmes.items()):
        if not programme.is_active:
            continue
        if get_study_field(external_id, programme.study_field_override) is None:
            report.programmes_without_study_field.append(str(programme))
        if programme.institution and not is_known_institution(programme.institution):
            report.unknown_institutions.add(programme.institution)


async def apply_programmes(
    session: AsyncSession, batch: ImportBatch, report: ImportReport, confirm_deactivation: bool
) -> ProgrammesByExternalId:
    """Write the programmes of `batch`, and return all stored programmes."""
    stored = await session.scalars(select(Programme).order_by(Programme.external_id))
    programmes = {programme.external_id: programme for programme in stored}
    workbook_entries = select_workbook_departments(batch, programmes)

    # A department list cannot know the departments that a later workbook has added.
    department_list_year = get_list_year(batch.list_entries(DepartmentRow))
    retained_ids = {entry.row.external_id for entry in workbook_entries} | {
        department.external_id
        for department in list_active(programmes, ProgrammeType.DEPARTMENT)
        if department.source_year > department_list_year
    }
    for row_format in PROGRAMME_FORMATS:
        if entries := select_latest_list(batch.list_entries(row_format), report):
            deactivate_omitted(programmes, entries, retained_ids, report, confirm_deactivation)
            upsert_listed(programmes, entries, report)
    add_workbook_departments(programmes, workbook_entries, report)

    workbook_codes = {row.external_id for row in batch.list_rows(WorkbookDepartmentRow)}
    report.unknown_codes |= workbook_codes - programmes.keys()
    report_missing_labels(programmes, report)
    session.add_all(programmes.values())
    await session.flush()
    return programmes
