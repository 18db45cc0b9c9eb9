"""Finds the programmes that a question is about, in the context of the earlier exchanges."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace

from rota.advisor.models import Exchange
from rota.advisor.query import Query, parse_query
from rota.advisor.ranking import (
    Candidate,
    keep_most_specific,
    rank_candidates,
    select_named_programmes,
    sort_by_cutoff,
)
from rota.catalogue.schemas import CatalogueProgramme
from rota.catalogue.snapshot import Catalogue

MAX_ALTERNATIVES = 4
MAX_FILTERED = 8
# 5,000 to 20,999, with or without a thousands separator.
ADMISSION_POINTS = re.compile(r"\b([5-9]|1[0-9]|20)[.,]?([0-9]{3})\b")


@dataclass(frozen=True)
class Retrieval:
    # The programmes that the question names, best first.
    named: list[CatalogueProgramme]
    # The cards of the latest reply that had any, for a follow-up that names nothing.
    previous: list[CatalogueProgramme]
    # Runners-up, and programmes in the question's location or within its points.
    related: list[CatalogueProgramme]


def list_cards(catalogue: Catalogue, exchange: Exchange) -> list[CatalogueProgramme]:
    programmes = map(catalogue.programmes_by_id.get, exchange.programme_ids)
    return [programme for programme in programmes if programme]


def list_alternatives(candidates: list[Candidate]) -> list[CatalogueProgramme]:
    return [candidate.programme for candidate in candidates[:MAX_ALTERNATIVES]]


def inherit_subject(
    catalogue: Catalogue, query: Query, previous_question: str, previous_card: CatalogueProgramme
) -> Query:
    """Complete a follow-up that names only a location or a type, such as «και στην Πάτρα;»."""
    previous_query = parse_query(catalogue, previous_question)
    if previous_card.id not in previous_query.subjects:
        previous_query = parse_query(catalogue, previous_card.name)
    return replace(
        previous_query, locations=query.locations, types=query.types or {previous_card.type}
    )


def satisfies_filters(query: Query, programme: CatalogueProgramme) -> bool:
    is_in_location = not query.locations or programme.id in query.locations
    return is_in_location and (not query.types or programme.type in query.types)


def filter_programmes(
    catalogue: Catalogue, query: Query, question: str, exam_field: int | None
) -> list[CatalogueProgramme]:
    """Return the programmes in the question's location and within the points that it states."""
    points_match = ADMISSION_POINTS.search(question)
    if not points_match and not query.locations:
        return []
    programmes = [item for item in catalogue.programmes if satisfies_filters(query, item)]
    if query.locations:
        programmes = keep_most_specific(
            [(item, query.locations[item.id].words) for item in programmes]
        )
    if points_match:
        points = int("".join(points_match.groups()))
        programmes = [
            item
            for item in programmes
            if 0 < item.get_cutoff_score() <= points and exam_field in (None, *item.exam_fields)
        ]
    return sort_by_cutoff(programmes)


def retrieve_programmes(
    catalogue: Catalogue, question: str, history: Sequence[Exchange], exam_field: int | None
) -> Retrieval:
    """Return the programmes for `question`. `history` is oldest first."""
    query = parse_query(catalogue, question)
    latest = next((item for item in reversed(history) if item.programme_ids), None)
    previous = list_cards(catalogue, latest) if latest else []

    if query.subjects:
        candidates = rank_candidates(catalogue, query)
        preferred_city = previous[0].city if previous and not query.locations else None
        named = select_named_programmes(query, candidates, preferred_city)
        return Retrieval(named, previous, related=list_alternatives(candidates))

    filtered = filter_programmes(catalogue, query, question, exam_field)
    if latest is None or not previous:
        return Retrieval(named=filtered, previous=[], related=[])

    if not query.locations and not query.types:
        return Retrieval(named=[], previous=previous, related=filtered[:MAX_FILTERED])

    query = inherit_subject(catalogue, query, latest.question, previous[0])
    candidates = rank_candidates(catalogue, query)
    best = select_named_programmes(query, candidates, preferred_city=None)
    named = [programme for programme in best if satisfies_filters(query, programme)]
    related = list_alternatives(candidates) if named else filtered[:MAX_FILTERED]
    return Retrieval(named, previous, related)


def pin_programme(retrieval: Retrieval, programme: CatalogueProgramme) -> Retrieval:
    """Put `programme` first among the named programmes."""
    others = [item for item in retrieval.named if item.id != programme.id]
    return replace(retrieval, named=[programme, *others])
