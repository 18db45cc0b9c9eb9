"""Loads what the model may know about a question, and picks the cards of its reply."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from rota.advisor.history import list_context_exchanges
from rota.advisor.models import Exchange
from rota.advisor.retrieval import Retrieval, pin_programme, retrieve_programmes
from rota.advisor.schemas import Question
from rota.advisor.vocabulary import list_stems
from rota.catalogue.schemas import CatalogueProgramme
from rota.catalogue.service import get_catalogue
from rota.catalogue.snapshot import Catalogue
from rota.deadlines.models import Deadline
from rota.deadlines.system import list_upcoming_system_deadlines
from rota.matching.schemas import Match
from rota.matching.service import list_visible_matches
from rota.users.models import User

MAX_CARDS = 8
MAX_TOP_MATCHES = 5
MAX_DEADLINES = 5
THOUSANDS_SEPARATOR = re.compile(r"(?<=\d)[.,](?=\d{3}\b)")


@dataclass(frozen=True)
class Grounding:
    user: User
    has_pass: bool
    catalogue: Catalogue
    retrieval: Retrieval
    top_matches: Sequence[Match]
    # The scores of the retrieved programmes whose match the user may see.
    match_scores: dict[UUID, int]
    deadlines: Sequence[Deadline]
    history: Sequence[Exchange]


async def load_grounding(
    session: AsyncSession, user: User, has_pass: bool, question: Question
) -> Grounding:
    catalogue = await get_catalogue(session)
    history = await list_context_exchanges(session, user.id)
    deadlines = await list_upcoming_system_deadlines(session, user, MAX_DEADLINES)
    matches = await list_visible_matches(session, user)
    retrieval = retrieve_programmes(catalogue, question.text, history, user.exam_field)
    if question.programme_id and question.programme_id in catalogue.programmes_by_id:
        retrieval = pin_programme(retrieval, catalogue.programmes_by_id[question.programme_id])
    retrieved_ids = {item.id for item in retrieval.named + retrieval.previous + retrieval.related}
    return Grounding(
        user=user,
        has_pass=has_pass,
        catalogue=catalogue,
        retrieval=retrieval,
        # The matches may come from a newer catalogue if an import has just committed.
        top_matches=[
            match
            for match in matches[:MAX_TOP_MATCHES]
            if match.programme_id in catalogue.programmes_by_id
        ],
        match_scores={
            match.programme_id: match.score
            for match in matches
            if match.programme_id in retrieved_ids
        },
        deadlines=deadlines,
        history=[exchange for exchange in history if has_pass or not exchange.had_pass],
    )


def filter_mentioned(programmes: list[CatalogueProgramme], reply: str) -> list[CatalogueProgramme]:
    """Keep those whose latest cut-off is in `reply`, or whose name and institution share a line."""
    numbers = set(re.findall(r"\d+", THOUSANDS_SEPARATOR.sub("", reply)))
    stems_by_line = [set(list_stems(line)) for line in reply.splitlines()]

    def is_mentioned(programme: CatalogueProgramme) -> bool:
        cutoff = programme.get_latest_cutoff()
        if cutoff and str(cutoff.score) in numbers:
            return True
        stems = set(list_stems(f"{programme.name} {programme.institution_short or ''}"))
        return bool(stems) and any(stems <= line_stems for line_stems in stems_by_line)

    return [programme for programme in programmes if is_mentioned(programme)]


def select_card_ids(grounding: Grounding, reply: str) -> list[UUID]:
    """Return the programmes that the question named, and the others that `reply` mentions."""
    retrieval = grounding.retrieval
    programmes_by_id = grounding.catalogue.programmes_by_id
    matched = [programmes_by_id[match.programme_id] for match in grounding.top_matches]
    mentioned = filter_mentioned(retrieval.previous + retrieval.related + matched, reply)
    return list(dict.fromkeys(item.id for item in retrieval.named + mentioned))[:MAX_CARDS]
