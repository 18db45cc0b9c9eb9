"""Validation that spans several rows."""

from collections import defaultdict

from rota.imports.batch import Entry, ImportBatch
from rota.imports.errors import ImportFileError, Location
from rota.imports.rows import CutoffRow, DeadlineRow, SubjectWeightRow

# Special subjects add up to 40% to the 100% of the examined subjects.
MIN_WEIGHT_TOTAL = 100
MAX_WEIGHT_TOTAL = 140


def validate_weight_totals(batch: ImportBatch) -> None:
    groups: defaultdict[tuple[str, int, int], list[Entry[SubjectWeightRow]]] = defaultdict(list)
    for entry in batch.list_entries(SubjectWeightRow):
        groups[entry.row.ministry_code, entry.row.year, entry.row.exam_field].append(entry)
    for (ministry_code, _, exam_field), entries in groups.items():
        total = sum(entry.row.weight_percent for entry in entries)
        if not MIN_WEIGHT_TOTAL <= total <= MAX_WEIGHT_TOTAL:
            raise ImportFileError(
                entries[0].location,
                f"the weights of {ministry_code} in exam_field {exam_field} sum to {total}: "
                f"expected {MIN_WEIGHT_TOTAL} to {MAX_WEIGHT_TOTAL}",
            )


def validate_cutoffs_have_scores(batch: ImportBatch) -> None:
    """Refuse a file whose score column is empty, since it would erase the stored scores."""
    entries = batch.list_entries(CutoffRow)
    file_names = {entry.location.file_name for entry in entries if entry.row.score is not None}
    for entry in entries:
        if entry.location.file_name not in file_names:
            raise ImportFileError(entry.location, "score is empty in every row of the file")


def validate_unique_exam_starts(batch: ImportBatch) -> None:
    locations_by_year: dict[int | None, Location] = {}
    for entry in batch.list_entries(DeadlineRow):
        if not entry.row.is_exam_start:
            continue
        first_location = locations_by_year.setdefault(entry.row.exam_year, entry.location)
        if first_location is not entry.location:
            raise ImportFileError(
                entry.location,
                f"exam_year {entry.row.exam_year} already has is_exam_start in {first_location}",
            )


def validate_batch(batch: ImportBatch) -> None:
    validate_cutoffs_have_scores(batch)
    validate_weight_totals(batch)
    validate_unique_exam_starts(batch)
