"""Turns a text into the stems that can name a programme or a location."""

import csv
from dataclasses import dataclass

from rota.advisor.spelling import build_sound_key, list_sound_keys, split_words, strip_ending
from rota.data.files import read_lines

MAX_PHRASE_LENGTH = 2
STOP_KEYS = frozenset(list_sound_keys(" ".join(read_lines("advisor/stop_words.txt"))))
# These sound like stop words («αυτή», «με», «σας»), and count only in these exact spellings.
AMBIGUOUS_ABBREVIATIONS = {
    "AUTH",
    "AUTh",
    "ΔΕΣ",
    "ΜΜΕ",
    "μμε",
    "ΣΑΝ",
    "ΣΣΑΣ",
    "σσας",
    "ssas",
    "ΣΣΕ",
}


@dataclass(frozen=True)
class Word:
    stem: str
    # The stems of the catalogue's words for it, such as «Νομικής» for "law" or «δικηγόρος».
    glossary_stems: tuple[str, ...] = ()


def is_stop_word(word: str) -> bool:
    if word in AMBIGUOUS_ABBREVIATIONS:
        return False
    return len(word) == 1 or word.isdigit() or build_sound_key(word) in STOP_KEYS


def list_stems(text: str) -> tuple[str, ...]:
    words = (word for word in split_words(text) if not is_stop_word(word))
    return tuple(strip_ending(build_sound_key(word)) for word in words)


GLOSSARY = {
    tuple(map(strip_ending, list_sound_keys(phrase))): list_stems(row["catalogue_words"])
    for row in csv.DictReader(read_lines("advisor/glossary.csv"))
    for phrase in row["phrases"].split("|")
}


def find_longest_phrase(stems: list[str]) -> tuple[str, ...]:
    """Return the longest glossary phrase that starts `stems`, or else the first stem."""
    phrases = (tuple(stems[:length]) for length in range(MAX_PHRASE_LENGTH, 1, -1))
    return next((phrase for phrase in phrases if phrase in GLOSSARY), (stems[0],))


def list_question_words(question: str) -> list[Word]:
    """Return the words of `question`, except stop words and phrases with no catalogue words."""
    spellings = split_words(question)
    stems = [strip_ending(build_sound_key(spelling)) for spelling in spellings]
    words: list[Word] = []
    index = 0
    while index < len(stems):
        phrase = find_longest_phrase(stems[index:])
        is_ignored = GLOSSARY[phrase] == () if len(phrase) > 1 else is_stop_word(spellings[index])
        if not is_ignored:
            words.extend(Word(stem, GLOSSARY.get(phrase, ())) for stem in phrase)
        index += len(phrase)
    return list(dict.fromkeys(words))
