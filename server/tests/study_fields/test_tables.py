import pytest

from rota.data.files import read_table
from rota.study_fields.tables import (
    WEIGHT_SCALE,
    load_profiles,
    load_programme_fields,
    load_study_fields,
)


def test_every_study_field_has_a_profile():
    assert load_profiles().keys() == load_study_fields().keys()


def test_every_study_field_has_text_in_both_languages():
    assert all(all(row.values()) for row in read_table("study_fields.csv"))


def test_every_programme_label_is_a_study_field():
    assert set(load_programme_fields().values()) <= load_study_fields().keys()


def test_no_programme_has_two_labels():
    assert len(load_programme_fields()) == len(read_table("programme_fields.csv"))


def test_profiles_have_about_equal_concentration():
    for weights in load_profiles().values():
        assert 0.23 <= sum((weight / WEIGHT_SCALE) ** 2 for weight in weights.values()) <= 0.3


@pytest.mark.parametrize("code", ["0613", "0711", "0713", "0714", "0715", "0716", "0732"])
def test_engineering_weighs_numbers_above_people(code):
    weights = load_profiles()[code]

    assert weights["numbers"] > weights["people"]
