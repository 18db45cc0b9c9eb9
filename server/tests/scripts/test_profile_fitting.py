import numpy as np
import pytest

from scripts.profile_fitting import (
    CONCENTRATION,
    build_profile,
    evaluate_match_scores,
    fit_profiles,
)

# Six study fields. The one respondent of study field n scores high on dimension n only.
SCORES = np.eye(6)
LABELS = np.arange(6)
FLAT_PRIORS = np.full((6, 6), 1 / 6)


def test_build_profile_reaches_the_concentration():
    profile = build_profile(np.array([0.4, -0.2, 1.1, 0, 0.3, -1]))

    assert np.sum(profile**2) == pytest.approx(CONCENTRATION)


def test_fit_weighs_the_dimension_of_the_respondents_highest():
    profiles = fit_profiles(SCORES, LABELS, FLAT_PRIORS, tiers=np.zeros((6, 6)))

    assert list(profiles.argmax(axis=1)) == list(LABELS)


def test_fit_orders_dimensions_by_tier():
    tiers = np.zeros((6, 6))
    tiers[0] = [0, 2, 2, 2, 1, 2]

    profiles = fit_profiles(SCORES, LABELS, FLAT_PRIORS, tiers)

    assert list(np.argsort(-profiles[0])[:2]) == [0, 4]


def test_evaluation_weighs_study_fields_equally():
    match_scores = np.tile([80, 50], (4, 1))

    evaluation = evaluate_match_scores(match_scores, labels=np.array([0, 0, 0, 1]))

    assert evaluation.first_rate == 50


def test_evaluation_finds_a_study_field_that_is_never_in_the_top_five():
    match_scores = np.tile([60, 50, 40, 30, 20, 10], (6, 1))

    assert evaluate_match_scores(match_scores, LABELS).min_top_five_share == 0
