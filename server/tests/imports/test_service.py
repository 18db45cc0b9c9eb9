import asyncio

import pytest

from dev.factories.catalogue import SAMPLE_DIRECTORY
from rota.imports.report import RowCounts
from rota.imports.service import ImportFileError, format_report

CUTOFF_HEADER = "ministry_code,year,category,score"


async def test_sample_has_five_years_of_cutoffs(run_import, fetch_scores):
    await run_import(SAMPLE_DIRECTORY)

    assert await fetch_scores("0295") == [18800, 19000, 18775, 18775, 18900]


async def test_repeated_import_changes_nothing(run_import):
    await run_import(SAMPLE_DIRECTORY)

    assert not (await run_import(SAMPLE_DIRECTORY)).has_changes


async def test_dry_run_saves_nothing(run_import, write_departments, fetch_programmes):
    report = await run_import(write_departments("0295"), dry_run=True)

    assert report.counts["departments"].added == 1
    assert await fetch_programmes() == {}


async def test_bad_file_cancels_the_other_files(
    run_import, write_departments, write_csv, fetch_programmes
):
    with pytest.raises(ImportFileError):
        await run_import(write_departments("0295"), write_csv(CUTOFF_HEADER, "0295,2026,x,1"))

    assert await fetch_programmes() == {}


async def test_concurrent_imports_add_each_programme_once(run_import, write_departments):
    path = write_departments("0295", "0297")

    reports = await asyncio.gather(*(run_import(path) for _ in range(3)))

    assert sorted(report.counts["departments"].added for report in reports) == [0, 0, 2]


async def test_report_counts_rows_by_outcome(medicine, run_import, write_csv):
    await run_import(
        write_csv(CUTOFF_HEADER, "0295,2024,gel_general,18775", "0295,2025,gel_general,18000")
    )
    rows = [f"0295,{year},gel_general,18775" for year in (2024, 2025, 2026)]

    report = await run_import(write_csv(CUTOFF_HEADER, *rows, "9999,2026,gel_general,10000"))

    assert report.counts["cut-offs"] == RowCounts(added=1, changed=1, unchanged=1, skipped=1)


async def test_report_lists_programmes_without_study_field(run_import, write_departments):
    report = await run_import(write_departments("0295", "9999"))

    assert "without a study field, listed but not matched (1):\n  9999" in format_report(report)


async def test_progress_covers_each_file_and_the_write(run_import, write_departments):
    steps = []

    await run_import(write_departments("0295"), on_progress=lambda *step: steps.append(step))

    assert steps == [("Reading departments_2026.csv", 0, 2), ("Writing to the database", 1, 2)]


@pytest.mark.parametrize("name", ["notes.csv", "notes.md"])
async def test_unrecognized_file_in_directory_is_skipped(
    run_import, write_departments, write_csv, tmp_path, name
):
    write_departments("0295")
    write_csv("a,b", "1,2", name=name)

    report = await run_import(tmp_path)

    assert [line.partition(":")[0] for line in report.skipped_files] == [name]


async def test_unrecognized_file_given_by_name_is_refused(run_import, write_csv):
    with pytest.raises(ImportFileError, match="header matches no format"):
        await run_import(write_csv("a,b", "1,2"))


async def test_directory_without_known_file_is_refused(run_import, tmp_path):
    with pytest.raises(ImportFileError, match="no file has a known format"):
        await run_import(tmp_path)


async def test_missing_path_is_refused(run_import, tmp_path):
    with pytest.raises(ImportFileError, match=r"absent\.csv: cannot read it"):
        await run_import(tmp_path / "absent.csv")
