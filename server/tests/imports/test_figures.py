import pytest

from rota.catalogue.labour import Earnings, Shortage
from rota.catalogue.service import get_catalogue
from rota.imports.service import ImportFileError

CORE_WEIGHTS = {"greek_language": 25, "physics": 25, "chemistry": 25, "biology": 25}
CUTOFF_HEADER = "ministry_code,year,category,score"
EARNINGS_HEADER = "isco_code,statistic,gross_monthly_eur,source_year"


@pytest.fixture
def import_weights(medicine, run_import, write_csv):
    async def import_weight_rows(weights, year=2026):
        rows = [f"0295,{year},3,{subject},{percent}" for subject, percent in weights.items()]
        await run_import(write_csv("ministry_code,year,exam_field,subject,weight_percent", *rows))

    return import_weight_rows


@pytest.fixture
def import_labour(run_import, write_csv, session):
    async def import_csv_lines(*lines):
        await run_import(write_csv(*lines))
        return (await get_catalogue(session)).labour

    return import_csv_lines


async def test_corrected_cutoff_replaces_stored_one(medicine, run_import, write_csv, fetch_scores):
    await run_import(write_csv(CUTOFF_HEADER, "0295,2026,gel_general,18000"))

    await run_import(write_csv(CUTOFF_HEADER, "0295,2026,gel_general,18900"))

    assert await fetch_scores("0295") == [18900]


async def test_cutoff_file_without_any_score_is_refused(run_import, write_csv):
    with pytest.raises(ImportFileError, match="score is empty in every row"):
        await run_import(write_csv(CUTOFF_HEADER, "0295,2026,gel_general,"))


async def test_cutoff_of_previous_scoring_system_is_refused(run_import, write_csv):
    with pytest.raises(ImportFileError, match='year is "2021"'):
        await run_import(write_csv(CUTOFF_HEADER, "0295,2021,gel_general,18000"))


async def test_corrected_weights_drop_omitted_subject(import_weights, fetch_programmes):
    await import_weights(CORE_WEIGHTS | {"english": 20})

    await import_weights(CORE_WEIGHTS)

    assert (await fetch_programmes())["0295"]["weights"]["byExamField"] == {"3": CORE_WEIGHTS}


async def test_weights_of_latest_year_are_served(import_weights, fetch_programmes):
    await import_weights(CORE_WEIGHTS, year=2027)

    await import_weights(CORE_WEIGHTS | {"english": 20}, year=2026)

    expected = {"year": 2027, "byExamField": {"3": CORE_WEIGHTS}}
    assert (await fetch_programmes())["0295"]["weights"] == expected


async def test_incomplete_weights_are_refused(import_weights):
    with pytest.raises(ImportFileError, match="weights of 0295 in exam_field 3 sum to 50"):
        await import_weights({"physics": 25, "chemistry": 25})


async def test_earnings_range_is_of_the_median_year(import_labour):
    labour = await import_labour(
        EARNINGS_HEADER, "2,median,1702,2018", "2,p10,1050,2018", "2,p90,3000,2022"
    )

    assert labour.earnings == {"2": Earnings(1702, 1050, None, 2018, "Eurostat")}


async def test_mean_is_not_served_as_median(import_labour):
    assert (await import_labour(EARNINGS_HEADER, "6,mean,1210,2022")).earnings == {}


async def test_finer_earnings_table_extends_stored_one(import_labour):
    await import_labour(EARNINGS_HEADER, "2,median,1702,2018")

    labour = await import_labour(f"{EARNINGS_HEADER},source", "251201,median,2000,2026,ΕΡΓΑΝΗ")

    sources = {code: earnings.source for code, earnings in labour.earnings.items()}
    assert sources == {"2": "Eurostat", "251201": "ΕΡΓΑΝΗ"}


async def test_newer_imbalances_supersede_older_year(import_labour):
    labour = await import_labour(
        "isco_code,status,source_year", "2221,shortage,2025", "2512,surplus,2024"
    )

    assert list(labour.imbalances) == ["2221"]


async def test_shortage_index_of_latest_year_is_served(import_labour):
    labour = await import_labour(
        "isco_code,shortage_index,source_year", "25,3.33,2026", "25,2,2024"
    )

    assert labour.shortage_index == {"25": Shortage(3.33, 2026, "Cedefop")}
