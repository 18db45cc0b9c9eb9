import pytest

from rota.imports import cells


@pytest.mark.parametrize("text", ["18775", "18.775", "18,775", "18 775", "18775.0", "18.775,00 €"])
def test_parse_integer_reads_spreadsheet_formats(text):
    assert cells.parse_integer(text) == 18775


@pytest.mark.parametrize("text", ["18.8", "18,77", "-5", "1.88E+04", "NaN"])
def test_parse_integer_rejects_other_numbers(text):
    with pytest.raises(ValueError, match="expected a whole number"):
        cells.parse_integer(text)


@pytest.mark.parametrize("text", ["0097", "97", "97.0", "'0097", '="0097"'])
def test_parse_ministry_code_restores_leading_zeros(text):
    assert cells.parse_ministry_code(text) == "0097"


def test_parse_isco_code_restores_zero_of_armed_forces():
    assert cells.parse_isco_code("110") == "0110"


@pytest.mark.parametrize(("text", "expected"), [("TRUE", True), ("Ναι", True), ("ΟΧΙ", False)])
def test_parse_boolean_reads_both_languages(text, expected):
    assert cells.parse_boolean(text) is expected


@pytest.mark.parametrize("text", ["02-Απρ", "2/3/2004", "2026-04-02"])
def test_parse_exam_fields_rejects_value_converted_to_date(text):
    with pytest.raises(ValueError, match="converted them to a date"):
        cells.parse_exam_fields(text)


def test_replace_homoglyphs_changes_only_greek_words():
    assert cells.replace_homoglyphs("MBA \N{LATIN CAPITAL LETTER E}φαρμογές") == "MBA Εφαρμογές"
