import codecs
import csv
from io import StringIO

import pytest

from rota.staff.exports import escape_formulas


async def export_rows(staff, query=""):
    response = await staff.submit_form(f"/mentor/export-csv?{query}")
    return list(csv.DictReader(StringIO(response.content.decode("utf-8-sig"))))


async def test_an_export_has_the_values_of_the_list(staff, applicant):
    [row] = await export_rows(staff)

    assert (row["E-mail"], row["Status"]) == (applicant.user.email, "Pending")


@pytest.mark.parametrize("query", ["tab=Approved", "search=unmatched"])
async def test_an_export_follows_the_tab_and_the_search(staff, applicant, query):
    assert await export_rows(staff, query) == []


async def test_an_export_starts_with_a_byte_order_mark(staff):
    assert (await staff.submit_form("/mentor/export-csv")).content.startswith(codecs.BOM_UTF8)


async def test_a_formula_from_a_user_is_exported_as_text(staff, applicant):
    await applicant.patch("/me", json={"displayName": "=1+1"})

    assert [row["Applicant"] for row in await export_rows(staff)] == ["'=1+1"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("+1", "'+1"),
        ("-1", "'-1"),
        ("@SUM(A1)", "'@SUM(A1)"),
        (" =1", "' =1"),
        ("a;=1", "a;'=1"),
        ("a\n=1", "a\n'=1"),
        ("a-b@example.com", "a-b@example.com"),
    ],
)
def test_escape_formulas_prefixes_every_possible_cell_start(text, expected):
    assert escape_formulas(text) == expected


async def test_an_export_is_logged(staff, applicant, get_last_entry):
    await export_rows(staff)

    assert (await get_last_entry()).details == "Mentor applications: Pending (1)"
