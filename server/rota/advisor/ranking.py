"""Scores programmes against the subject, location and type that a question names."""

import math
from collections.abc import Iterable
from dataclasses import dataclass
from itertools import chain, zip_longest

from rota.advisor.query import Query
from rota.advisor.search_index import ALIAS_WEIGHT, NO_MATCH
from rota.advisor.vocabulary import Word
from rota.catalogue.models import ProgrammeType
from rota.catalogue.schemas import CatalogueProgramme
from rota.catalogue.snapshot import Catalogue

LOCATION_BONUS = 2
DEFAULT_TYPE_WEIGHTS = {
    ProgrammeType.DEPARTMENT: 1,
    ProgrammeType.VOCATIONAL_INSTITUTE: 0.6,
    ProgrammeType.MASTERS: 0.4,
}
UNREQUESTED_TYPE_WEIGHT = 0.2
# Fractions of the best score: within one word's programmes, and across the question's words.
MIN_PROGRAMME_SCORE_RATIO = 0.7
MIN_WORD_SCORE_RATIO = 0.25


@dataclass(frozen=True)
class Candidate:
    programme: CatalogueProgramme
    score: float
    is_whole_name: bool
    subject_words: frozenset[Word]
    location_words: frozenset[Word]


def sort_by_cutoff(programmes: Iterable[CatalogueProgramme]) -> list[CatalogueProgramme]:
    return sorted(programmes, key=lambda item: (-item.get_cutoff_score(), item.external_id))


def score_programme(query: Query, programme: CatalogueProgramme) -> Candidate:
    subject = query.subjects[programme.id]
    location = query.locations.get(programme.id, NO_MATCH)
    # «Οικονομικό» is a subject, and must not also count as the Οικονομικό Πανεπιστήμιο.
    location_words = location.words - subject.words
    location_weight = 1 + LOCATION_BONUS * math.sqrt(location.coverage) if location_words else 1
    if query.types:
        type_weight = 1 if programme.type in query.types else UNREQUESTED_TYPE_WEIGHT
    else:
        type_weight = DEFAULT_TYPE_WEIGHTS[programme.type]
    score = subject.score * type_weight * location_weight
    is_whole_name = subject.coverage >= ALIAS_WEIGHT
    return Candidate(programme, score, is_whole_name, subject.words, location_words)


def rank_candidates(catalogue: Catalogue, query: Query) -> list[Candidate]:
    """Return the programmes that match a subject: by score, then shorter name, then cut-off."""
    programmes = sort_by_cutoff(catalogue.programmes_by_id[id_] for id_ in query.subjects)
    candidates = (score_programme(query, programme) for programme in programmes)
    return sorted(candidates, key=lambda item: (-item.score, len(item.programme.name)))


def select_best_for_word(candidates: list[Candidate], word: Word) -> list[CatalogueProgramme]:
    matching = [item for item in candidates if word in item.subject_words]
    if not matching or word in candidates[0].location_words:
        return []
    min_score = max(
        MIN_PROGRAMME_SCORE_RATIO * matching[0].score, MIN_WORD_SCORE_RATIO * candidates[0].score
    )
    best = [item for item in matching if item.score >= min_score]
    # «Χημικό» is a whole name, so it excludes Χημικών Μηχανικών, which is another study field.
    if matching[0].is_whole_name:
        study_field = matching[0].programme.study_field
        best = [
            item for item in best if item.is_whole_name or item.programme.study_field == study_field
        ]
    return keep_most_specific([(item.programme, item.location_words) for item in best])


def keep_most_specific(
    located: list[tuple[CatalogueProgramme, frozenset[Word]]],
) -> list[CatalogueProgramme]:
    """Compare location words: for «ΕΚΠΑ, Αθήνα», drop the programmes that match only «Αθήνα»."""
    word_sets = {words for _, words in located}
    return [item for item, words in located if not any(words < other for other in word_sets)]


def select_named_programmes(
    query: Query, candidates: list[Candidate], preferred_city: str | None
) -> list[CatalogueProgramme]:
    """Interleave the best programmes of each word, so that every side of a comparison appears."""
    groups = [
        sorted(
            select_best_for_word(candidates, word),
            key=lambda programme: preferred_city is not None and programme.city != preferred_city,
        )
        for word in query.words
    ]
    interleaved = chain.from_iterable(zip_longest(*groups))
    return list({programme.id: programme for programme in interleaved if programme}.values())
