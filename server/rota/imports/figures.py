"""Writes cut-offs, weights, minimum grades and labour figures. Unchanged rows are not written."""

from collections.abc import Mapping
from operator import itemgetter
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, delete, insert, inspect, update
from sqlalchemy.ext.asyncio import AsyncSession

from rota.catalogue import models
from rota.catalogue.loading import select_rows
from rota.database import Base
from rota.imports import rows
from rota.imports.batch import ImportBatch
from rota.imports.report import ImportReport, RowCounts

Record = dict[str, Any]

ADMISSION_MODELS: dict[type[rows.AdmissionRow], type[Base]] = {
    rows.CutoffRow: models.CutoffScore,
    rows.SubjectWeightRow: models.SubjectWeight,
    rows.MinimumGradeRow: models.MinimumGrade,
}
LABOUR_MODELS: dict[type[rows.LabourRow], type[Base]] = {
    rows.EarningsRow: models.EarningsFigure,
    rows.ImbalanceRow: models.LabourImbalance,
    rows.ShortageIndexRow: models.ShortageIndex,
}
# A department's subjects of one year are replaced together: a leftover one would alter points.
SUBJECT_MODELS = (models.SubjectWeight, models.MinimumGrade)


def list_key_columns(model: type[Base]) -> list[str]:
    return [column.name for column in inspect(model).primary_key]


async def delete_dropped_subjects(
    session: AsyncSession, model: type[Base], records: list[Record], omitted: list[Record]
) -> int:
    """Delete the `omitted` rows of the departments and years in `records`; return their count."""
    replaced = {(record["programme_id"], record["year"]) for record in records}
    dropped = [record for record in omitted if (record["programme_id"], record["year"]) in replaced]
    if dropped:
        statement = delete(model).filter_by(
            **{name: bindparam(name) for name in list_key_columns(model)}
        )
        connection = await session.connection()
        await connection.execute(statement, dropped)
    return len(dropped)


async def upsert_records(
    session: AsyncSession, model: type[Base], records: list[Record], counts: RowCounts
) -> None:
    get_key = itemgetter(*list_key_columns(model))
    stored_records = [row._asdict() for row in await select_rows(session, model)]
    stored_by_key = {get_key(record): record for record in stored_records}
    added, changed = [], []
    for record in records:
        stored_record = stored_by_key.pop(get_key(record), None)
        if stored_record is None:
            added.append(record)
        elif stored_record != record:
            changed.append(record)
    if added:
        await session.execute(insert(model).execution_options(render_nulls=True), added)
    if changed:
        await session.execute(update(model), changed)
    counts.added = len(added)
    counts.changed = len(changed)
    counts.unchanged = len(records) - len(added) - len(changed)
    if model in SUBJECT_MODELS:
        omitted = list(stored_by_key.values())
        counts.removed = await delete_dropped_subjects(session, model, records, omitted)


async def apply_admission_figures(
    session: AsyncSession,
    batch: ImportBatch,
    report: ImportReport,
    department_ids: Mapping[str, UUID],
) -> None:
    for row_format, model in ADMISSION_MODELS.items():
        records = []
        for row in batch.list_rows(row_format):
            record = row.model_dump()
            if programme_id := department_ids.get(record.pop("ministry_code")):
                records.append(record | {"programme_id": programme_id})
            else:
                report.unknown_codes.add(row.ministry_code)
                report.counts[row_format.format_name].skipped += 1
        if records:
            await upsert_records(session, model, records, report.counts[row_format.format_name])


async def apply_labour_figures(
    session: AsyncSession, batch: ImportBatch, report: ImportReport
) -> None:
    for row_format, model in LABOUR_MODELS.items():
        if records := [row.model_dump() for row in batch.list_rows(row_format)]:
            await upsert_records(session, model, records, report.counts[row_format.format_name])
