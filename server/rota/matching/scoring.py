"""Scores the study fields for one student. All programmes of a study field share its score."""

from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache
from math import floor

from rota.matching.schemas import Reason, ReasonLevel
from rota.study_fields.schemas import Dimension
from rota.study_fields.tables import load_profiles

REASON_COUNT = 3
# The dimension scores of a mean answer of 3.5 and 2.5.
MIN_HIGH_SCORE = 0.625
MAX_LOW_SCORE = 0.375
# Half a point of the answer scale, between the highest and the lowest dimension.
MAX_UNIFORM_RANGE = 0.125

DimensionScores = Mapping[str, float]


@dataclass(slots=True)
class StudyFieldScore:
    exact_score: float
    reason_dimensions: list[Dimension]

    @property
    def rounded_score(self) -> int:
        # The built-in `round` rounds half to even.
        return floor(self.exact_score + 0.5)


@cache
def load_sorted_profiles() -> dict[str, dict[Dimension, int]]:
    """Return the profiles, each with its dimensions in descending order of weight."""
    return {
        code: dict(sorted(weights.items(), key=lambda item: -item[1]))
        for code, weights in load_profiles().items()
    }


def score_profile(scores: DimensionScores, weights: Mapping[Dimension, int]) -> StudyFieldScore:
    """Return 100 × Σ(d × w) / Σw and its largest terms. Equal terms keep the order of `weights`."""
    terms = {dimension: scores[dimension] * weight for dimension, weight in weights.items()}
    exact_score = 100 * sum(terms.values()) / sum(weights.values())
    dimensions = sorted(terms, key=terms.__getitem__, reverse=True)
    return StudyFieldScore(exact_score, dimensions[:REASON_COUNT])


def score_study_fields(scores: DimensionScores) -> dict[str, StudyFieldScore]:
    profiles = load_sorted_profiles()
    return {code: score_profile(scores, weights) for code, weights in profiles.items()}


def get_reason_level(score: float) -> ReasonLevel:
    if score >= MIN_HIGH_SCORE:
        return ReasonLevel.HIGH
    return ReasonLevel.LOW if score <= MAX_LOW_SCORE else ReasonLevel.MEDIUM


def build_reasons(scores: DimensionScores) -> dict[Dimension, Reason]:
    return {
        dimension: Reason(dimension=dimension, level=get_reason_level(scores[dimension]))
        for dimension in Dimension
    }


def has_clear_preference(scores: DimensionScores) -> bool:
    return max(scores.values()) - min(scores.values()) > MAX_UNIFORM_RANGE
