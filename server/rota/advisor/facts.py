"""Describes the student, programmes and deadlines as the JSON objects that the model is given."""

from typing import Any

from pydantic import TypeAdapter

from rota.careers.schemas import Career
from rota.careers.service import get_careers
from rota.catalogue.schemas import CatalogueProgramme
from rota.catalogue.snapshot import Catalogue
from rota.deadlines.models import Deadline
from rota.matching.schemas import Match
from rota.users.models import Language, User

MAX_CAREERS = 4
PROGRAMME_ADAPTER = TypeAdapter(CatalogueProgramme)

Facts = dict[str, Any]


def drop_unknown_values(facts: Facts) -> Facts:
    return {name: value for name, value in facts.items() if value not in (None, [], {})}


def describe_student(user: User, has_pass: bool) -> Facts:
    scores = user.dimension_scores or {}
    return drop_unknown_values(
        {
            "language": user.language,
            "stage": user.stage,
            "school_year": user.school_year,
            "exam_field": user.exam_field,
            "exam_year": user.exam_year,
            "has_pass": has_pass,
            "has_taken_questionnaire": bool(scores),
            "interest_percent": {name: round(100 * score) for name, score in scores.items()},
        }
    )


def describe_deadline(deadline: Deadline, language: Language) -> Facts:
    english_title = deadline.title_en if language == Language.ENGLISH else None
    return {
        "title": english_title or deadline.title,
        "date": deadline.due_date.isoformat(),
        "is_exam_start": deadline.is_exam_start,
    }


def identify_programme(programme: CatalogueProgramme) -> Facts:
    return {
        "name": programme.name,
        "institution": programme.institution_short,
        "city": programme.city,
        "type": programme.type,
    }


def describe_match(programme: CatalogueProgramme, match: Match) -> Facts:
    cutoff = programme.get_latest_cutoff()
    return drop_unknown_values(
        {
            **identify_programme(programme),
            "match_percent": match.score,
            "reasons": {reason.dimension: reason.level for reason in match.reasons},
            "cutoffs": cutoff and {cutoff.category: {cutoff.year: cutoff.score}},
        }
    )


def describe_programme(programme: CatalogueProgramme, match_score: int | None) -> Facts:
    cutoffs: dict[str, dict[int, int]] = {}
    for cutoff in programme.cutoffs:
        cutoffs.setdefault(cutoff.category, {})[cutoff.year] = cutoff.score
    fields = {
        "name_en",
        "duration_years",
        "exam_fields",
        "admission_note",
        "minimum_grades",
        "masters",
        "vocational",
    }
    return drop_unknown_values(
        {
            **identify_programme(programme),
            **PROGRAMME_ADAPTER.dump_python(
                programme, include=fields, exclude_none=True, by_alias=False
            ),
            "source_year": None if cutoffs else programme.source_year,
            "match_percent": match_score,
            "cutoffs": cutoffs,
        }
    )


def describe_career(career: Career, language: Language) -> Facts:
    pay, demand = career.pay, career.demand
    return drop_unknown_values(
        {
            "title": getattr(career.title, language),
            "group_median_pay": pay and pay.median,
            "pay_group": pay and pay.group_name and getattr(pay.group_name, language),
            "pay_year": pay and pay.year,
            "demand": demand and demand.level,
        }
    )


def describe_details(
    catalogue: Catalogue, programme: CatalogueProgramme, language: Language, has_pass: bool
) -> Facts:
    """Return the facts that are added to `describe_programme` while the prompt has room."""
    careers = get_careers(catalogue, programme).items[:MAX_CAREERS] if has_pass else []
    fields = {"weights", "website"}
    return drop_unknown_values(
        {
            **PROGRAMME_ADAPTER.dump_python(programme, include=fields, by_alias=False),
            "careers": [describe_career(career, language) for career in careers],
        }
    )
