import pytest
from openpyxl import Workbook

from rota.imports.service import import_catalogue

DEPARTMENT_HEADER = (
    "ministry_code,name,institution,city,exam_fields,duration_years,website,admission_note,"
    "source_year"
)


@pytest.fixture
def write_csv(tmp_path):
    def write_csv_file(*lines, name="table.csv", encoding="utf-8"):
        path = tmp_path / name
        path.write_text("\n".join(lines), encoding=encoding)
        return path

    return write_csv_file


@pytest.fixture
def write_departments(write_csv):
    def write_department_file(*codes, year=2026, department_name="Ιατρικής"):
        rows = [f"{code},{department_name},ΕΚΠΑ,Αθήνα,3,6,,,{year}" for code in codes]
        return write_csv(DEPARTMENT_HEADER, *rows, name=f"departments_{year}.csv")

    return write_department_file


@pytest.fixture
def write_workbook(tmp_path):
    def write_workbook_file(rows, name="workbook.xlsx"):
        workbook = Workbook()
        for row in rows:
            workbook.active.append(row)
        workbook.save(tmp_path / name)
        return tmp_path / name

    return write_workbook_file


@pytest.fixture
def run_import(resources):
    async def import_paths(*paths, **options):
        return await import_catalogue(resources.session_factory, paths, **options)

    return import_paths


@pytest.fixture
def fetch_programmes(anonymous):
    """`await fetch_programmes()` returns the served programmes by external id."""

    async def fetch_served_programmes():
        programmes = (await anonymous.get("/catalogue")).json()["programmes"]
        return {programme["externalId"]: programme for programme in programmes}

    return fetch_served_programmes


@pytest.fixture
def fetch_scores(fetch_programmes):
    async def fetch_served_cutoffs(code, category="gel_general"):
        cutoffs = (await fetch_programmes())[code]["cutoffs"]
        return [cutoff["score"] for cutoff in cutoffs if cutoff["category"] == category]

    return fetch_served_cutoffs


@pytest.fixture
async def medicine(run_import, write_departments):
    """Imports a department list of 2026 that holds only 0295."""
    await run_import(write_departments("0295"))
