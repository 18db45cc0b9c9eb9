"""A stand-in for the language model, which fills templates with the facts in the prompt."""

import asyncio
import json
import re
from collections.abc import Sequence
from datetime import date

from rota.advisor.facts import Facts
from rota.advisor.prompt import FACTS_HEADING
from rota.integrations.language_model import ChatMessage, TextCallback
from rota.text import fold_text

MAX_LISTED_ITEMS = 3
MATCHES_TOPIC = re.compile(
    r"ταιριαζ|προτειν|μετα το πτυχιο|tairiaz|after my degree|\b(suits?|fits?|match|recommend)"
)
DEADLINES_TOPIC = re.compile(r"προθεσμ|prothesm|deadline|\b(ποτε|pote|when)\b")
OPTIONS_TOPIC = re.compile(r"^(που|pou|where)\b|σχολεσ|sxoles|programmes")
CAREERS_TOPIC = re.compile(r"δουλει|επαγγελμ|μισθ|doulei|misth|job|career|salar|\bpay")
TEXTS = {
    "el": {
        "notice": "Δοκιμαστική απάντηση από υποκατάστατο του μοντέλου (stand-in).",
        "cutoff": "Το {year} η βάση ήταν **{score}** μόρια.",
        "rise": "Ανέβηκε κατά {change} από το {year}.",
        "fall": "Έπεσε κατά {change} από το {year}.",
        "no_cutoff": "Δεν έχω βάση εισαγωγής για αυτό το πρόγραμμα.",
        "duration": "Οι σπουδές διαρκούν {years} έτη.",
        "one_year": "Οι σπουδές διαρκούν ένα έτος.",
        "match": "Σου ταιριάζει κατά **{percent}%**.",
        "list_cutoff": ": **{score}** μόρια το {year}",
        "programmes": "Να τι βρήκα στον κατάλογο:",
        "matches": "Με βάση τις απαντήσεις σου, σου ταιριάζουν περισσότερο:",
        "no_matches": "Κάνε πρώτα το ερωτηματολόγιο, για να δω τι σου ταιριάζει.",
        "deadlines": "Οι επόμενες σημαντικές ημερομηνίες:",
        "no_deadlines": "Δεν έχω ακόμη ανακοινωμένες ημερομηνίες.",
        "careers": "Επαγγέλματα, με τον διάμεσο μικτό μηνιαίο μισθό της ευρύτερης ομάδας τους:",
        "pay": ": **{pay} €** ({year})",
        "no_careers": "Δεν έχω στοιχεία για επαγγέλματα σε αυτό το πρόγραμμα.",
        "locked": "Τα επαγγέλματα, οι μισθοί και η ζήτηση ανοίγουν με το Ετήσιο Πάσο.",
        "help": "Μπορώ να σε βοηθήσω με σπουδές και επαγγέλματα. Ρώτα με για μια σχολή ή μια πόλη.",
    },
    "en": {
        "notice": "A test reply from a stand-in for the model.",
        "cutoff": "The {year} cut-off was **{score}** points.",
        "rise": "It rose by {change} from {year}.",
        "fall": "It fell by {change} from {year}.",
        "no_cutoff": "I have no cut-off for this programme.",
        "duration": "The course takes {years} years.",
        "one_year": "The course takes one year.",
        "match": "Your match is **{percent}%**.",
        "list_cutoff": ": **{score}** points in {year}",
        "programmes": "Here is what I found in the catalogue:",
        "matches": "Going by your answers, these suit you best:",
        "no_matches": "Take the questionnaire first, so I can see what suits you.",
        "deadlines": "The next important dates:",
        "no_deadlines": "I have no announced dates yet.",
        "careers": "Jobs, with the median gross monthly pay of their wider occupation group:",
        "pay": ": **€{pay}** ({year})",
        "no_careers": "I have no career data for this programme.",
        "locked": "Jobs, pay and demand come with the 12-month pass.",
        "help": "I can help with studies and careers. Ask me about a programme or a city.",
    },
}


def format_title(programme: Facts) -> str:
    parts = (programme.get(key, "") for key in ("institution", "city"))
    location = ", ".join(part for part in parts if part not in programme["name"])
    return f"{programme['name']} ({location})" if location else programme["name"]


def list_cutoffs(programme: Facts) -> list[tuple[str, int]]:
    """Return (year, score) pairs, newest first."""
    return sorted(programme.get("cutoffs", {}).get("gel_general", {}).items(), reverse=True)


class ReplyComposer:
    def __init__(self, facts: Facts) -> None:
        self._facts = facts
        self._language = facts["student"]["language"]
        self._texts = TEXTS[self._language]

    def compose_reply(self, question: str) -> str:
        return f"{self._compose_body(fold_text(question))}\n\n{self._texts['notice']}"

    def _compose_body(self, question: str) -> str:
        named = self._facts["named_programmes"]
        programmes = named or self._facts["previous_programmes"]
        if not named and OPTIONS_TOPIC.search(question):
            programmes = self._facts["related_programmes"] or programmes
        if not named and MATCHES_TOPIC.search(question):
            return self._describe_matches()
        if not named and DEADLINES_TOPIC.search(question):
            return self._describe_deadlines()
        if not programmes:
            return self._texts["help"]
        if CAREERS_TOPIC.search(question):
            return f"**{format_title(programmes[0])}**\n{self._describe_careers(programmes[0])}"
        if len(programmes) == 1:
            return f"**{format_title(programmes[0])}**\n{self._describe_programme(programmes[0])}"
        return self._format_list("programmes", [self._format_row(item) for item in programmes])

    def _format_text(self, key: str, year: object = None, **numbers: float) -> str:
        separators = str.maketrans(",.", ".," if self._language == "el" else ",.")
        formatted = {name: f"{value:,g}".translate(separators) for name, value in numbers.items()}
        return self._texts[key].format(year=year, **formatted)

    def _format_list(self, key: str, rows: list[str]) -> str:
        return "\n• ".join([self._texts[key], *rows]) if rows else self._texts[f"no_{key}"]

    def _format_row(self, programme: Facts) -> str:
        if cutoffs := list_cutoffs(programme):
            year, score = cutoffs[0]
            return format_title(programme) + self._format_text("list_cutoff", year, score=score)
        return format_title(programme)

    def _describe_cutoffs(self, programme: Facts) -> list[str]:
        cutoffs = list_cutoffs(programme)
        if not cutoffs:
            return [self._texts["no_cutoff"]]
        year, score = cutoffs[0]
        sentences = [self._format_text("cutoff", year, score=score)]
        if len(cutoffs) > 1 and (change := score - cutoffs[1][1]):
            key = "rise" if change > 0 else "fall"
            sentences.append(self._format_text(key, cutoffs[1][0], change=abs(change)))
        return sentences

    def _describe_programme(self, programme: Facts) -> str:
        sentences = self._describe_cutoffs(programme)
        if years := programme.get("duration_years"):
            key = "one_year" if years == 1 else "duration"
            sentences.append(self._format_text(key, years=years))
        if "match_percent" in programme:
            sentences.append(self._format_text("match", percent=programme["match_percent"]))
        return " ".join(sentences)

    def _describe_careers(self, programme: Facts) -> str:
        if not self._facts["student"]["has_pass"]:
            return self._texts["locked"]
        rows = []
        for career in programme.get("careers", [])[:MAX_LISTED_ITEMS]:
            pay = career.get("group_median_pay")
            suffix = self._format_text("pay", career["pay_year"], pay=pay) if pay else ""
            rows.append(career["title"] + suffix)
        return self._format_list("careers", rows)

    def _describe_matches(self) -> str:
        matches = self._facts["top_matches"][:MAX_LISTED_ITEMS]
        rows = [f"{format_title(match)}: **{match['match_percent']}%**" for match in matches]
        return self._format_list("matches", rows)

    def _describe_deadlines(self) -> str:
        rows = [
            f"{deadline['title']}: **{date.fromisoformat(deadline['date']):%d/%m/%Y}**"
            for deadline in self._facts["deadlines"]
        ]
        return self._format_list("deadlines", rows)


class StandInModel:
    total_timeout_seconds = 30.0

    def __init__(self, word_delay_seconds: float = 0.02) -> None:
        self._word_delay_seconds = word_delay_seconds
        self.last_messages: list[ChatMessage] = []

    async def stream_reply(self, messages: Sequence[ChatMessage], on_text: TextCallback) -> str:
        self.last_messages = list(messages)
        reply = ReplyComposer(parse_facts(messages)).compose_reply(messages[-1]["content"])
        for word in re.findall(r"\S+\s*", reply):
            await asyncio.sleep(self._word_delay_seconds)
            await on_text(word)
        return reply


def parse_facts(messages: Sequence[ChatMessage]) -> Facts:
    return json.loads(messages[0]["content"].partition(FACTS_HEADING)[2])
