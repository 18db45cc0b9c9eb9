"""Reduces Greek and Greeklish words to one phonetic key, so that their spellings compare equal.

Greeklish is ambiguous (x is χ or ξ, u is υ or ου, th is θ or τη), so the key merges each such
pair. English words go through the same rules, and so compare equal to themselves.
"""

import re
import unicodedata
from functools import lru_cache

from rota.text import fold_text

MIN_STEM_LENGTH = 3
WORD = re.compile(r"[^\W_]+")
# The dots of «Α.Π.Θ.» and the apostrophe of "don't" do not separate words.
INNER_PUNCTUATION = re.compile(
    r"(?<=\b[^\W\d])\.(?=[^\W\d]\b)|(?<=[a-zA-Z])['’](?=[a-zA-Z]{1,2}\b)"
)
# The English -cs is kept, which distinguishes "logistics" from «λογιστική».
ENDING = re.compile(r"[aeio]*(n|(?<!k)s)?$")
GREEK_TO_LATIN = str.maketrans("αβγδεζηθικλμνξοπρστυφχψω", "avgdezi8iklmnxoprstufx4o")
# Applied in order.
SOUND_RULES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in (
        (r"th|8", "t"),
        (r"4", "ps"),
        (r"ph(?=[aeiouy])", "f"),
        (r"ch|ks|3|k?h(?=[aeiouwy])|(?<=[aeiy])h(?=[nrt])|^h(?=t[iuy]|r[io])", "x"),
        (r"mp|b|(?<=[ae])[fuy]", "v"),
        (r"ai", "e"),
        (r"o[iuy]|ei|[huy]", "i"),
        (r"w", "o"),
        (r"c", "k"),
        (r"[gn]g|gk", "g"),
        (r"(.)\1+", r"\1"),
        (r"ti", "t"),
    )
]


def split_words(text: str) -> list[str]:
    return WORD.findall(INNER_PUNCTUATION.sub("", unicodedata.normalize("NFC", text)))


@lru_cache(maxsize=8192)
def build_sound_key(word: str) -> str:
    if word.isdigit():
        return word
    key = fold_text(word).translate(GREEK_TO_LATIN)
    for pattern, replacement in SOUND_RULES:
        key = pattern.sub(replacement, key)
    return key


def list_sound_keys(text: str) -> list[str]:
    return [build_sound_key(word) for word in split_words(text)]


def strip_ending(key: str) -> str:
    """Return the sound key `key` without its inflectional ending."""
    for stem in (ENDING.sub("", key), key.rstrip("sn")):
        if len(stem) >= MIN_STEM_LENGTH:
            return stem
    return key


def toggle_adjective_suffix(stem: str) -> str:
    """Add or remove -ικ-, which relates «Ιστορικό» to «Ιστορία» and «λογιστής» to «Λογιστική»."""
    root = re.sub(r"(?<=t)k$|ik$", "", stem)
    if root != stem and len(root) >= MIN_STEM_LENGTH:
        return root
    return build_sound_key(f"{stem}ik")
