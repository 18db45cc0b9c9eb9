from fractions import Fraction
from math import floor

import pytest
from hypothesis import given
from hypothesis import strategies as st

from rota.data.files import read_table
from rota.matching.scoring import (
    get_reason_level,
    has_clear_preference,
    score_profile,
    score_study_fields,
)
from rota.study_fields.schemas import Dimension

# Four answers from 1 to 5 give a multiple of 1/16.
DIMENSION_SCORES = st.fixed_dictionaries(
    dict.fromkeys(Dimension, st.integers(0, 16).map(lambda step: step / 16))
)


def build_scores(default=0.25, **overrides):
    return dict.fromkeys(Dimension, default) | overrides


@given(DIMENSION_SCORES, st.sampled_from(read_table("study_field_profiles.csv")))
def test_score_equals_the_formula_in_exact_arithmetic(scores, profile):
    weights = {dimension: Fraction(profile[dimension]) for dimension in Dimension}
    weighted_sum = sum(Fraction(scores[key]) * weight for key, weight in weights.items())
    expected_score = floor(100 * weighted_sum / sum(weights.values()) + Fraction(1, 2))

    assert score_study_fields(scores)[profile["isced_field"]].rounded_score == expected_score


def test_score_rounds_half_up():
    scores = score_study_fields(build_scores(default=0.625))

    assert {score.rounded_score for score in scores.values()} == {63}


def test_reasons_are_the_three_largest_products():
    weights = {"people": 400, "numbers": 300, "science": 200, "creative": 100}

    score = score_profile(build_scores(people=0, science=1), weights)

    assert score.reason_dimensions == ["science", "numbers", "creative"]


def test_equal_products_rank_by_weight():
    accounting_score = score_study_fields(build_scores(default=0))["0411"]

    assert accounting_score.reason_dimensions[:2] == ["numbers", "business"]


@pytest.mark.parametrize(
    ("score", "expected_level"),
    [(0, "low"), (0.375, "low"), (0.4375, "medium"), (0.5625, "medium"), (0.625, "high")],
)
def test_reason_level_follows_the_dimension_score(score, expected_level):
    assert get_reason_level(score) == expected_level


@pytest.mark.parametrize(("science", "expected"), [(0.25, False), (0.375, False), (0.4375, True)])
def test_clear_preference_needs_more_than_half_an_answer_point(science, expected):
    assert has_clear_preference(build_scores(science=science)) is expected


@pytest.mark.parametrize(
    ("interests", "expected_study_field"),
    [
        pytest.param({"science": 1, "people": 0.75, "practical": 0.5}, "0912", id="medicine"),
        pytest.param({"science": 1, "numbers": 1}, "0541", id="mathematics"),
        pytest.param({"numbers": 1, "business": 1, "science": 0.5}, "0311", id="economics"),
        pytest.param({"practical": 1, "numbers": 0.75, "science": 0.75}, "0715", id="mechanics"),
        pytest.param({"creative": 1, "practical": 0.75}, "0731", id="architecture"),
        pytest.param({"creative": 1, "people": 0.625}, "0232", id="literature"),
    ],
)
def test_typical_interests_rank_their_study_field_in_the_top_five(interests, expected_study_field):
    scores = score_study_fields(build_scores(**interests))

    assert expected_study_field in sorted(scores, key=lambda code: -scores[code].exact_score)[:5]
