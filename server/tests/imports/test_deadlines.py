from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from rota.deadlines.models import Deadline
from rota.imports.dates import parse_date
from rota.imports.service import ImportFileError

HEADER = "external_id,title,title_en,due_at,exam_year,is_exam_start"


@pytest.mark.parametrize(
    "text",
    [
        "2031-06-02 14:30",
        "2031-06-02T14:30:00",
        "2031-06-02T11:30:00Z",
        "2031-06-02 13:30+02:00",
        "2/6/2031 14:30",
        "02.06.31 14.30",
        "2/6/2031 2:30:00 μ.μ.",
        "Δευτέρα 2 Ιουνίου 2031, 14:30",
        "2-Ιουν-2031 14:30",
        "June 2, 2031 2:30 PM",
    ],
)
def test_parse_date_reads_typed_formats_in_athens_time(text):
    assert parse_date(text) == datetime(2031, 6, 2, 11, 30, tzinfo=UTC)


def test_parse_date_applies_winter_offset():
    assert parse_date("15/1/2031 10:00") == datetime(2031, 1, 15, 8, tzinfo=UTC)


@pytest.mark.parametrize("text", ["5/30/2031", "31/2/2031", "2/6", "2 Ιου 2031", "47998", "αύριο"])
def test_parse_date_rejects_invalid_or_incomplete_date(text):
    with pytest.raises(ValueError, match="with the day first"):
        parse_date(text)


@pytest.mark.parametrize(
    ("is_exam_start", "expected"),
    [
        ("", datetime(2031, 6, 2, 20, 59, tzinfo=UTC)),
        ("true", datetime(2031, 6, 1, 21, tzinfo=UTC)),
    ],
)
async def test_date_without_time_gets_default_time(
    run_import, write_csv, session, is_exam_start, expected
):
    await run_import(write_csv(HEADER, f"a,Προθεσμία,,2/6/2031,2031,{is_exam_start}"))

    assert await session.scalar(select(Deadline.due_at)) == expected


async def test_report_shows_date_as_read(run_import, write_csv):
    report = await run_import(write_csv(HEADER, "a,Αίτηση,,2/6/2031 15:00,,"))

    assert report.deadlines == ["Monday 02 June 2031 15:00: Αίτηση"]


async def test_repeated_deadline_import_changes_nothing(run_import, write_csv):
    path = write_csv(HEADER, "exams,Εξετάσεις,Exams,2/6/2031 8:30,2031,ναι")
    await run_import(path)

    assert not (await run_import(path)).has_changes


@pytest.mark.parametrize("exam_year", ["", "2030"])
async def test_exam_start_outside_its_exam_year_is_refused(run_import, write_csv, exam_year):
    with pytest.raises(ImportFileError, match="exam_year must be the year of due_at"):
        await run_import(write_csv(HEADER, f"exams,Εξετάσεις,,2/6/2031,{exam_year},true"))


async def test_second_exam_start_of_a_year_is_refused(run_import, write_csv):
    path = write_csv(HEADER, "a,ΓΕΛ,,2/6/2031,2031,true", "b,ΕΠΑΛ,,3/6/2031,2031,true")

    with pytest.raises(ImportFileError, match="row 3: exam_year 2031 already has is_exam_start"):
        await run_import(path)
