"""An inverted index from the stems of programme and location names to programmes."""

import math
from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from functools import lru_cache
from uuid import UUID

from rota.advisor.spelling import toggle_adjective_suffix
from rota.advisor.vocabulary import Word, list_stems
from rota.catalogue.models import ProgrammeType, VocationalKind
from rota.catalogue.names import list_aliases
from rota.catalogue.schemas import CatalogueProgramme
from rota.catalogue.snapshot import Catalogue
from rota.study_fields.tables import load_study_fields

DERIVED_SIMILARITY = 0.9
TYPO_SIMILARITY = 0.8
MIN_TYPO_LENGTH = 7
ALIAS_WEIGHT = 0.8
STUDY_FIELD_WEIGHT = 0.5
# Smooths the rarity of a stem, so that scores do not depend on the catalogue being large.
MIN_PROGRAMME_COUNT = 500
# An alias of many engineering departments, which says where a subject is taught.
FACULTY_ALIAS = "Πολυτεχνείο"


@dataclass(frozen=True)
class NameMatch:
    score: float
    # The share of the name that the question contains, from 0 to 1, weighted by rarity.
    coverage: float
    words: frozenset[Word]


NO_MATCH = NameMatch(score=0, coverage=0, words=frozenset())


def list_deletions(stem: str) -> list[str]:
    """Return `stem` and each deletion of a letter after the second. A typo shares one of them."""
    return [stem, *(stem[:index] + stem[index + 1 :] for index in range(2, len(stem)))]


class NameIndex:
    def __init__(self, names: Iterable[tuple[UUID, str, float]]) -> None:
        """Index `names`, each a programme id, a name of that programme and the name's weight."""
        weights_by_text: defaultdict[str, list[tuple[UUID, float]]] = defaultdict(list)
        for programme_id, text, weight in names:
            weights_by_text[text].append((programme_id, weight))
        self._weights_by_text = weights_by_text
        self._stems_by_text = {text: set(list_stems(text)) for text in weights_by_text}

        self._texts_by_stem: defaultdict[str, list[str]] = defaultdict(list)
        ids_by_stem: defaultdict[str, set[UUID]] = defaultdict(set)
        for text, stems in self._stems_by_text.items():
            for stem in stems:
                self._texts_by_stem[stem].append(text)
                ids_by_stem[stem].update(id_ for id_, _ in weights_by_text[text])
        programme_count = max(MIN_PROGRAMME_COUNT, len(set().union(*ids_by_stem.values())))
        self._rarities = {
            stem: math.log(1 + programme_count / len(ids)) for stem, ids in ids_by_stem.items()
        }

        self._stems_by_deletion: defaultdict[str, list[str]] = defaultdict(list)
        for stem in self._rarities:
            for deletion in list_deletions(stem) if len(stem) >= MIN_TYPO_LENGTH else ():
                self._stems_by_deletion[deletion].append(stem)

    def is_whole_name(self, stem: str) -> bool:
        texts = self._texts_by_stem.get(stem, ())
        return any(len(self._stems_by_text[text]) == 1 for text in texts)

    def match_programmes(self, words: Sequence[Word]) -> dict[UUID, NameMatch]:
        """Return how well each programme that has one of `words` matches, by its best name."""
        similarities: dict[str, float] = {}
        words_by_text: defaultdict[str, set[Word]] = defaultdict(set)
        for word in words:
            for stem, similarity in self._find_similar_stems(word).items():
                similarities[stem] = max(similarity, similarities.get(stem, 0))
                for text in self._texts_by_stem[stem]:
                    words_by_text[text].add(word)

        matches: dict[UUID, NameMatch] = {}
        for text, matched_words in words_by_text.items():
            stems = self._stems_by_text[text]
            rarity = math.fsum(self._rarities[stem] * similarities.get(stem, 0) for stem in stems)
            coverage = rarity / math.fsum(self._rarities[stem] for stem in stems)
            for programme_id, weight in self._weights_by_text[text]:
                previous = matches.get(programme_id, NO_MATCH)
                matches[programme_id] = NameMatch(
                    score=max(previous.score, weight * rarity * math.sqrt(coverage)),
                    coverage=max(previous.coverage, weight * coverage),
                    words=previous.words | matched_words,
                )
        return matches

    def _find_similar_stems(self, word: Word) -> dict[str, float]:
        similarities: dict[str, float] = {}
        for stem in (word.stem, *word.glossary_stems):
            derived_stem = toggle_adjective_suffix(stem)
            if derived_rarity := self._rarities.get(derived_stem):
                # A rare derived stem must not outscore the stem that the question has.
                rarity_ratio = min(1, self._rarities.get(stem, math.inf) / derived_rarity)
                similarities.setdefault(derived_stem, DERIVED_SIMILARITY * rarity_ratio)
            if stem in self._rarities:
                similarities[stem] = 1
        if similarities or word.glossary_stems:
            return similarities
        return {
            stem: TYPO_SIMILARITY
            for deletion in list_deletions(word.stem)
            for stem in self._stems_by_deletion.get(deletion, ())
        }


@dataclass(frozen=True)
class SearchIndex:
    subjects: NameIndex
    locations: NameIndex
    types_by_stem: dict[str, ProgrammeType]


def is_named_after_location(programme: CatalogueProgramme) -> bool:
    return (
        programme.vocational is not None and programme.vocational.kind == VocationalKind.INSTITUTE
    )


def list_subject_aliases(programme: CatalogueProgramme) -> list[str]:
    return [alias for alias in list_aliases("name", programme.name) if alias != FACULTY_ALIAS]


def list_subject_names(programme: CatalogueProgramme) -> Iterator[tuple[UUID, str, float]]:
    if not is_named_after_location(programme):
        names = (programme.name, programme.name.partition(" (")[0], programme.name_en)
        yield from ((programme.id, name, 1) for name in dict.fromkeys(names) if name)
    for alias in list_subject_aliases(programme):
        yield programme.id, alias, ALIAS_WEIGHT
    if study_field := load_study_fields().get(programme.study_field or ""):
        yield programme.id, study_field.name.el, STUDY_FIELD_WEIGHT
        yield programme.id, study_field.name.en, STUDY_FIELD_WEIGHT


def list_location_names(programme: CatalogueProgramme) -> Iterator[tuple[UUID, str, float]]:
    """Yield the city, the institution and their aliases."""
    other_aliases = {*list_subject_aliases(programme), *list_aliases("type", programme.type)}
    names = [programme.city, programme.institution, programme.institution_short]
    names += [alias for alias in programme.aliases if alias not in other_aliases]
    if is_named_after_location(programme):
        names.append(programme.name)
    yield from ((programme.id, name, 1) for name in names if name)


@lru_cache(maxsize=1)
def build_search_index(catalogue: Catalogue) -> SearchIndex:
    programmes = catalogue.programmes
    return SearchIndex(
        subjects=NameIndex(name for item in programmes for name in list_subject_names(item)),
        locations=NameIndex(name for item in programmes for name in list_location_names(item)),
        types_by_stem={
            stems[0]: programme_type
            for programme_type in ProgrammeType
            for stems in map(list_stems, list_aliases("type", programme_type))
            if len(stems) == 1
        },
    )
