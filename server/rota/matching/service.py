"""Computes a user's matches on read, and removes the ones that the user may not see."""

from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession

from rota.catalogue.service import get_catalogue
from rota.entitlements.access import get_access
from rota.errors import ConflictError
from rota.matching.ranking import Candidate, StudyFieldScores, rank_candidates, suggest_exam_field
from rota.matching.schemas import Match, MatchExpiry, MatchSummary, Reason
from rota.matching.scoring import build_reasons, has_clear_preference, score_study_fields
from rota.study_fields.schemas import Dimension
from rota.users.models import Stage, User

FREE_MATCH_COUNT = 3


@dataclass(frozen=True)
class VisibleRanking:
    """The matches that a user may see. `candidates` is in rank order."""

    summary: MatchSummary
    candidates: list[Candidate]
    scores: StudyFieldScores
    reasons: dict[Dimension, Reason]


async def get_visible_ranking(
    session: AsyncSession, user: User, stage: Stage | None
) -> VisibleRanking:
    """`stage` defaults to the user's."""
    if user.dimension_scores is None:
        raise ConflictError("questionnaire_required", "The questionnaire is not submitted.")
    stage = stage or user.stage or Stage.LYCEUM
    catalogue = await get_catalogue(session)
    scores = score_study_fields(user.dimension_scores)
    candidates = rank_candidates(catalogue, stage, user.exam_field, scores)
    summary = MatchSummary(
        stage=stage,
        locked_count=0,
        dimension_scores=user.dimension_scores,
        has_clear_preference=has_clear_preference(user.dimension_scores),
        suggested_exam_field=None,
        expiry=None,
    )

    is_undecided = user.stage == Stage.LYCEUM and user.exam_field is None
    if stage == Stage.LYCEUM and is_undecided and summary.has_clear_preference:
        summary.suggested_exam_field = suggest_exam_field(catalogue, scores)

    if stage != Stage.LYCEUM and len(candidates) > FREE_MATCH_COUNT:
        access = await get_access(session, user.id)
        if not access.has_suggestions:
            summary.locked_count = len(candidates) - FREE_MATCH_COUNT
            candidates = candidates[:FREE_MATCH_COUNT]
        elif access.active_pass and not access.owns_suggestions:
            summary.expiry = MatchExpiry(
                at=access.active_pass.expires_at, free_count=FREE_MATCH_COUNT
            )

    return VisibleRanking(summary, candidates, scores, build_reasons(user.dimension_scores))


def build_match(ranking: VisibleRanking, candidate: Candidate) -> Match:
    score = ranking.scores[candidate.study_field]
    return Match(
        programme_id=candidate.programme_id,
        score=score.rounded_score,
        reasons=[ranking.reasons[dimension] for dimension in score.reason_dimensions],
        is_in_exam_field=candidate.is_in_exam_field,
    )


async def list_visible_matches(
    session: AsyncSession, user: User, stage: Stage | None = None
) -> list[Match]:
    """Return the matches in rank order; an empty list before the first submission."""
    if user.dimension_scores is None:
        return []
    ranking = await get_visible_ranking(session, user, stage)
    return [build_match(ranking, candidate) for candidate in ranking.candidates]
