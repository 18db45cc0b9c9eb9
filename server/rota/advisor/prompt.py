"""Builds the messages for the model, within MAX_PROMPT_LENGTH characters."""

import json
import re
from uuid import UUID

from rota.advisor.facts import (
    Facts,
    describe_deadline,
    describe_details,
    describe_match,
    describe_programme,
    describe_student,
)
from rota.advisor.grounding import MAX_CARDS, Grounding
from rota.advisor.safety import SAFETY_MARKER
from rota.catalogue.schemas import CatalogueProgramme
from rota.clock import get_athens_date
from rota.data.files import read_text
from rota.integrations.language_model import ChatMessage
from rota.users.models import User

MAX_PROMPT_LENGTH = 12_000
MAX_HISTORY_LENGTH = 2_000
MAX_HISTORY_MESSAGE_LENGTH = 600
MAX_DETAILED_PROGRAMMES = 3
MIN_REDACTED_NAME_LENGTH = 3
FACTS_HEADING = "\nFACTS:\n"
INSTRUCTIONS = read_text("advisor/instructions.txt").format(safety_marker=SAFETY_MARKER)
EMAIL_ADDRESS = re.compile(r"[\w.+'-]+@[\w-]+(\.[\w-]+)+")


def redact_identity(text: str, user: User) -> str:
    """Remove e-mail addresses, and the user's display name, from text that the user typed."""
    text = EMAIL_ADDRESS.sub("[e-mail]", text)
    if user.display_name and len(user.display_name) >= MIN_REDACTED_NAME_LENGTH:
        name_pattern = rf"(?<!\w){re.escape(user.display_name)}(?!\w)"
        text = re.sub(name_pattern, "[name]", text, flags=re.IGNORECASE)
    return text


def truncate_text(text: str) -> str:
    """Cut `text` at a space, so that no figure is left with missing digits."""
    if len(text) <= MAX_HISTORY_MESSAGE_LENGTH:
        return text
    return text[:MAX_HISTORY_MESSAGE_LENGTH].rpartition(" ")[0] + "…"


def measure_messages(messages: list[ChatMessage]) -> int:
    return sum(len(message["content"]) for message in messages)


def build_history_messages(grounding: Grounding) -> list[ChatMessage]:
    messages: list[ChatMessage] = []
    for exchange in reversed(grounding.history):
        question = redact_identity(exchange.question, grounding.user)
        pair: list[ChatMessage] = [
            {"role": "user", "content": truncate_text(question)},
            {"role": "assistant", "content": truncate_text(exchange.reply)},
        ]
        if measure_messages(pair + messages) > MAX_HISTORY_LENGTH:
            break
        messages = pair + messages
    return messages


def encode_facts(facts: Facts) -> str:
    return json.dumps(facts, ensure_ascii=False, separators=(",", ":"))


class LengthBudget:
    def __init__(self, length: int) -> None:
        self._remaining_length = length

    def try_consume(self, facts: Facts) -> bool:
        """Subtract the length of `facts` and a comma if they fit, and return whether they did."""
        length = len(encode_facts(facts)) + 1
        if length > self._remaining_length:
            return False
        self._remaining_length -= length
        return True


def fit_programmes(
    grounding: Grounding, programmes: list[CatalogueProgramme], budget: LengthBudget
) -> list[Facts]:
    """Describe as many of `programmes` as fit, and then add the details of the first ones."""
    described = []
    for programme in programmes:
        facts = describe_programme(programme, grounding.match_scores.get(programme.id))
        if budget.try_consume(facts):
            described.append((programme, facts))
    for programme, facts in described[:MAX_DETAILED_PROGRAMMES]:
        details = describe_details(
            grounding.catalogue, programme, grounding.user.language, grounding.has_pass
        )
        if not budget.try_consume(details):
            break
        facts.update(details)
    return [facts for _, facts in described]


def build_facts(grounding: Grounding, max_length: int) -> Facts:
    user, retrieval = grounding.user, grounding.retrieval
    sections = {
        "named_programmes": retrieval.named[:MAX_CARDS],
        "previous_programmes": retrieval.previous,
        "related_programmes": retrieval.related,
    }
    facts: Facts = {
        "today": get_athens_date().isoformat(),
        "student": describe_student(user, grounding.has_pass),
        **{name: [] for name in ("deadlines", "top_matches", *sections)},
        "omitted_programme_count": len(retrieval.named),
    }
    budget = LengthBudget(max_length - len(encode_facts(facts)))

    deadlines = (describe_deadline(deadline, user.language) for deadline in grounding.deadlines)
    facts["deadlines"] = [item for item in deadlines if budget.try_consume(item)]
    matches = (
        describe_match(grounding.catalogue.programmes_by_id[match.programme_id], match)
        for match in grounding.top_matches
    )
    facts["top_matches"] = [item for item in matches if budget.try_consume(item)]

    listed_ids: set[UUID] = set()
    for name, programmes in sections.items():
        unlisted = [programme for programme in programmes if programme.id not in listed_ids]
        facts[name] = fit_programmes(grounding, unlisted, budget)
        listed_ids.update(programme.id for programme in programmes)
    facts["omitted_programme_count"] -= len(facts["named_programmes"])
    return facts


def build_prompt(grounding: Grounding, question: str) -> list[ChatMessage]:
    conversation = build_history_messages(grounding)
    conversation.append({"role": "user", "content": redact_identity(question, grounding.user)})
    preamble = INSTRUCTIONS + FACTS_HEADING
    max_facts_length = MAX_PROMPT_LENGTH - len(preamble) - measure_messages(conversation)
    system_text = preamble + encode_facts(build_facts(grounding, max_facts_length))
    return [{"role": "system", "content": system_text}, *conversation]
