"""Serializes a ranking to the JSON of `MatchList`.

A model per programme costs several times the rest of the request. This module encodes the score
and reasons once per study field instead. Every interpolated value is a UUID, a number or JSON.
"""

from rota.matching.service import VisibleRanking

JSON_BOOLEANS = {True: "true", False: "false"}


def serialize_scores(ranking: VisibleRanking) -> dict[str, str]:
    """Return the `score` and `reasons` members of a match, by study field."""
    reasons = {dimension: reason.model_dump_json() for dimension, reason in ranking.reasons.items()}
    members = {}
    for study_field, score in ranking.scores.items():
        reason_list = ",".join([reasons[dimension] for dimension in score.reason_dimensions])
        members[study_field] = f'"score":{score.rounded_score},"reasons":[{reason_list}]'
    return members


def serialize_ranking(ranking: VisibleRanking) -> bytes:
    score_members = serialize_scores(ranking)
    items = [
        f'{{"programmeId":"{candidate.programme_id}",{score_members[candidate.study_field]},'
        f'"isInExamField":{JSON_BOOLEANS[candidate.is_in_exam_field]}}}'
        for candidate in ranking.candidates
    ]
    summary_members = ranking.summary.model_dump_json().removeprefix("{").removesuffix("}")
    return f'{{{summary_members},"items":[{",".join(items)}]}}'.encode()
