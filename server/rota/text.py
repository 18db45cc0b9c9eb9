import re
import unicodedata

COMBINING_MARKS = re.compile("[\u0300-\u036f]")


def fold_text(text: str) -> str:
    """Return `text` in lower case, without accents, with single spaces and with ς as σ."""
    unaccented_text = COMBINING_MARKS.sub("", unicodedata.normalize("NFD", text))
    return " ".join(unaccented_text.casefold().split())
