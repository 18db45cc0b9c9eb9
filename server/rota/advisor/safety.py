"""Detects messages about self-harm or abuse, which get a fixed reply in place of the model's."""

import re

from rota.advisor.spelling import WORD, build_sound_key, list_sound_keys
from rota.data.files import read_lines
from rota.integrations.language_model import TextCallback
from rota.users.models import Language

# The model is told to reply with this alone to a message that the phrase list missed.
SAFETY_MARKER = "[SAFETY]"
SAFETY_REPLIES = {
    Language.GREEK: (
        "Λυπάμαι πολύ αν εσύ ή κάποιος δικός σου περνάτε κάτι τόσο δύσκολο. Έκανες καλά που το "
        "είπες. Δεν φταις εσύ, και υπάρχουν άνθρωποι που θέλουν να σε ακούσουν, μέρα και νύχτα:\n\n"
        "**1018** Γραμμή Παρέμβασης για την Αυτοκτονία\n"
        "**1056** Γραμμή SOS για παιδιά και εφήβους\n"
        "**112** Αν κινδυνεύεις αυτή τη στιγμή\n\n"
        "Αν μπορείς, μίλα σήμερα και σε έναν ενήλικα που εμπιστεύεσαι. Εγώ είμαι τεχνητή "
        "νοημοσύνη, κι εσύ αξίζεις έναν άνθρωπο δίπλα σου."
    ),
    Language.ENGLISH: (
        "I'm so sorry if you or someone close to you is going through something this hard. You "
        "did the right thing by saying it. It isn't your fault, and there are people who want to "
        "listen, day and night:\n\n"
        "**1018** Suicide intervention line\n"
        "**1056** SOS line for children and teenagers\n"
        "**112** If you are in danger right now\n\n"
        "If you can, talk to an adult you trust today too. I'm an AI, and you deserve a person "
        "by your side."
    ),
}


def compile_phrases(file_name: str) -> re.Pattern[str]:
    """Compile a phrase list to a pattern over space-separated sound keys."""
    phrases = "|".join(read_lines(f"advisor/{file_name}"))
    pattern = WORD.sub(lambda match: build_sound_key(match[0]), phrases)
    pattern = pattern.replace("*", r"\w*").replace("~ ", r"(\w+ ){0,4}")
    return re.compile(rf"\b({pattern})\b")


SAFETY_PHRASES = compile_phrases("safety_phrases.txt")
SAFETY_EXCEPTIONS = compile_phrases("safety_exceptions.txt")


def needs_safety_reply(text: str) -> bool:
    sound_keys = " ".join(list_sound_keys(text))
    return SAFETY_PHRASES.search(SAFETY_EXCEPTIONS.sub("", sound_keys)) is not None


class MarkerFilter:
    """Forwards text deltas, and withholds them while they may be the start of SAFETY_MARKER."""

    def __init__(self, on_text: TextCallback) -> None:
        self._on_text = on_text
        self._pending_text = ""

    async def forward_text(self, text: str) -> None:
        self._pending_text += text
        may_be_marker = SAFETY_MARKER.startswith(self._pending_text.lstrip())
        if not may_be_marker and SAFETY_MARKER not in self._pending_text:
            await self.flush_text()

    async def flush_text(self) -> None:
        text, self._pending_text = self._pending_text, ""
        if text:
            await self._on_text(text)
