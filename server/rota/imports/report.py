"""What an import added, changed and skipped, and its plain-text form."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import astuple, dataclass, field, fields

MAX_LISTED_ITEM_COUNT = 50


@dataclass
class RowCounts:
    added: int = 0
    changed: int = 0
    unchanged: int = 0
    # Programmes deactivated, or subjects dropped from a department's weights or minimum grades.
    removed: int = 0
    skipped: int = 0


@dataclass
class ImportReport:
    is_dry_run: bool
    file_names: list[str] = field(default_factory=list)
    skipped_files: list[str] = field(default_factory=list)
    counts: defaultdict[str, RowCounts] = field(default_factory=lambda: defaultdict(RowCounts))
    special_category_row_count: int = 0
    unknown_codes: set[str] = field(default_factory=set)
    unknown_institutions: set[str] = field(default_factory=set)
    workbook_departments: list[str] = field(default_factory=list)
    deactivated_programmes: list[str] = field(default_factory=list)
    # Whether the import deactivates too many programmes to run without `confirm_deactivation`.
    requires_confirmation: bool = False
    programmes_without_study_field: list[str] = field(default_factory=list)
    deadlines: list[str] = field(default_factory=list)

    @property
    def has_changes(self) -> bool:
        return any(count.added or count.changed or count.removed for count in self.counts.values())


def format_summary(report: ImportReport) -> str:
    summary = f"Files read: {len(report.file_names)}."
    if report.is_dry_run:
        summary += " This was a dry run: nothing was saved."
    elif not report.has_changes:
        summary += " Nothing changed."
    if report.requires_confirmation:
        summary += " The import deactivates so many programmes that it needs confirmation."
    return summary


def format_counts(report: ImportReport) -> str:
    rows = [("", *(column.name for column in fields(RowCounts)))]
    rows += [(format_name, *astuple(counts)) for format_name, counts in report.counts.items()]
    return "\n".join(
        f"{label:<20}" + "".join(f"{value:>11}" for value in values) for label, *values in rows
    )


def format_section(title: str, items: Sequence[str]) -> str:
    if not items:
        return ""
    lines = [f"{title} ({len(items)}):", *items[:MAX_LISTED_ITEM_COUNT]]
    if len(items) > MAX_LISTED_ITEM_COUNT:
        lines.append(f"and {len(items) - MAX_LISTED_ITEM_COUNT} more")
    return "\n  ".join(lines)


def format_report(report: ImportReport) -> str:
    special_row_count = report.special_category_row_count
    sections = [
        format_summary(report),
        format_counts(report),
        f"Workbook rows of special categories, not imported: {special_row_count}"
        if special_row_count
        else "",
        format_section("Skipped files", report.skipped_files),
        format_section(
            "Skipped codes, absent from the department list", sorted(report.unknown_codes)
        ),
        format_section("Departments added from a workbook", report.workbook_departments),
        format_section("Deactivated programmes", report.deactivated_programmes),
        format_section("Institutions without a short name", sorted(report.unknown_institutions)),
        format_section("Deadlines as read, in Athens time", report.deadlines),
        format_section(
            "Programmes without a study field, listed but not matched",
            report.programmes_without_study_field,
        ),
    ]
    return "\n\n".join(section for section in sections if section)
