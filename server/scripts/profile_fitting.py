"""Fits and evaluates profiles. A profile is a row of six weights whose sum is 1."""

from dataclasses import dataclass

import numpy as np
from scipy.optimize import brentq, minimize
from scipy.special import softmax

# The sum of squared weights: 1/6 for a flat profile, 1 for a profile of one dimension.
CONCENTRATION = 0.28
# The inverse temperature that converts scores (0 to 1) to probabilities of study fields.
SOFTMAX_SCALE = 20
PRIOR_PENALTY = 2.5
CONCENTRATION_PENALTY = 80
ORDER_PENALTY = 100
ORDER_MARGIN = 0.1
TOLERANCE = 1e-6
TOP_RANK_COUNT = 5


@dataclass(frozen=True)
class Evaluation:
    """Rates are percentages. The first two are means over the study fields."""

    first_rate: float
    top_five_rate: float
    min_top_five_share: float
    median_score_range: float


def build_profile(ratings: np.ndarray) -> np.ndarray:
    """Return the softmax of `ratings` at the temperature that gives CONCENTRATION."""
    scale = brentq(lambda scale: np.sum(softmax(scale * ratings) ** 2) - CONCENTRATION, 0, 100)
    return softmax(scale * ratings)


def fit_profiles(
    scores: np.ndarray, labels: np.ndarray, priors: np.ndarray, tiers: np.ndarray
) -> np.ndarray:
    """Return profiles near `priors` that rank each respondent's own study field high.

    `scores` has a row per respondent, and `labels` holds that respondent's row index in `priors`.
    In each profile, a dimension must outweigh those with a higher index in `tiers`.
    """
    # Every study field counts equally, whatever its number of respondents.
    sample_weights = 1 / np.bincount(labels)[labels]
    is_label = np.eye(len(priors), dtype=bool)[labels]
    must_outweigh = tiers[:, :, None] < tiers[:, None, :]

    def compute_loss_and_gradient(logits: np.ndarray) -> tuple[float, np.ndarray]:
        profiles = softmax(logits.reshape(priors.shape), axis=1)

        probabilities = softmax(SOFTMAX_SCALE * scores @ profiles.T, axis=1)
        loss = -sample_weights @ np.log(probabilities[is_label])
        gradient = SOFTMAX_SCALE * ((probabilities - is_label).T * sample_weights) @ scores

        loss += PRIOR_PENALTY * np.sum((profiles - priors) ** 2)
        gradient += 2 * PRIOR_PENALTY * (profiles - priors)

        concentration_errors = np.sum(profiles**2, axis=1, keepdims=True) - CONCENTRATION
        loss += CONCENTRATION_PENALTY * np.sum(concentration_errors**2)
        gradient += 4 * CONCENTRATION_PENALTY * concentration_errors * profiles

        differences = profiles[:, :, None] - profiles[:, None, :]
        violations = must_outweigh * np.maximum(ORDER_MARGIN - differences, 0)
        loss += ORDER_PENALTY * np.sum(violations**2)
        gradient += 2 * ORDER_PENALTY * (violations.sum(axis=1) - violations.sum(axis=2))

        logit_gradient = profiles * (gradient - np.sum(gradient * profiles, axis=1, keepdims=True))
        return loss, logit_gradient.ravel()

    initial_logits = np.log(priors).ravel()
    result = minimize(
        compute_loss_and_gradient, initial_logits, jac=True, method="L-BFGS-B", tol=TOLERANCE
    )
    return softmax(result.x.reshape(priors.shape), axis=1)


def rank_top_study_fields(match_scores: np.ndarray) -> np.ndarray:
    return np.argsort(-match_scores, axis=1, kind="stable")[:, :TOP_RANK_COUNT]


def compute_min_top_five_share(match_scores: np.ndarray) -> float:
    """Return the percentage of respondents whose top five holds the least suggested study field."""
    respondent_count, study_field_count = match_scores.shape
    counts = np.bincount(rank_top_study_fields(match_scores).ravel(), minlength=study_field_count)
    return 100 * float(counts.min()) / respondent_count


def evaluate_match_scores(match_scores: np.ndarray, labels: np.ndarray) -> Evaluation:
    """`match_scores` has a row per respondent and a column per study field, from 0 to 100."""
    is_label = rank_top_study_fields(match_scores) == labels[:, None]
    respondent_counts = np.bincount(labels)

    def compute_mean_rate(is_hit: np.ndarray) -> float:
        return 100 * float(np.mean(np.bincount(labels, weights=is_hit) / respondent_counts))

    return Evaluation(
        first_rate=compute_mean_rate(is_label[:, 0]),
        top_five_rate=compute_mean_rate(is_label.any(axis=1)),
        min_top_five_share=compute_min_top_five_share(match_scores),
        median_score_range=float(np.median(np.ptp(match_scores, axis=1))),
    )
