"""Finds the subjects, locations and programme types that a question names."""

from dataclasses import dataclass
from uuid import UUID

from rota.advisor.search_index import NameMatch, build_search_index
from rota.advisor.vocabulary import Word, list_question_words
from rota.catalogue.models import ProgrammeType
from rota.catalogue.snapshot import Catalogue

MIN_LOCATION_COVERAGE = 0.3
MIN_SUBJECT_COVERAGE = 0.15
MIN_AMBIGUOUS_SUBJECT_COVERAGE = 0.55


@dataclass(frozen=True)
class Query:
    words: list[Word]
    subjects: dict[UUID, NameMatch]
    locations: dict[UUID, NameMatch]
    types: set[ProgrammeType]


def extract_types(
    words: list[Word], types_by_stem: dict[str, ProgrammeType]
) -> tuple[set[ProgrammeType], list[Word]]:
    """Return the programme types that `words` name, and the words that may name anything else."""
    types: set[ProgrammeType] = set()
    other_words = []
    for word in words:
        type_stems = types_by_stem.keys() & {word.stem, *word.glossary_stems}
        types |= {types_by_stem[stem] for stem in type_stems}
        if not type_stems:
            other_words.append(word)
        elif word.stem not in type_stems:
            # "MBA" implies a type and is also part of a title.
            other_words.append(Word(word.stem))
    return types, other_words


def parse_query(catalogue: Catalogue, text: str) -> Query:
    index = build_search_index(catalogue)
    types, words = extract_types(list_question_words(text), index.types_by_stem)
    locations = {
        programme_id: match
        for programme_id, match in index.locations.match_programmes(words).items()
        if match.coverage >= MIN_LOCATION_COVERAGE
    }
    location_words = {word for word in words if index.locations.is_whole_name(word.stem)}

    subjects = {}
    for programme_id, match in index.subjects.match_programmes(words).items():
        # Master's titles are full of everyday words, and some names contain a location.
        is_masters = catalogue.programmes_by_id[programme_id].type == ProgrammeType.MASTERS
        is_unrequested_masters = is_masters and ProgrammeType.MASTERS not in types
        is_ambiguous = is_unrequested_masters or match.words <= location_words
        min_coverage = MIN_AMBIGUOUS_SUBJECT_COVERAGE if is_ambiguous else MIN_SUBJECT_COVERAGE
        if match.coverage >= min_coverage:
            subjects[programme_id] = match
    return Query(words, subjects, locations, types)
