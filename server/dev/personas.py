"""The accounts behind the test logins, and the sample rows of a development database."""

from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.deadlines import build_due_at, create_deadline
from dev.factories.entitlements import grant_entitlement, use_messages
from dev.factories.mentors import create_mentor, create_review, create_slot
from dev.factories.questionnaire import complete_questionnaire
from dev.factories.users import create_user, get_next_exam_year
from rota.auth.service import get_or_create_user
from rota.catalogue.models import Programme
from rota.clock import ATHENS, get_athens_date, get_now
from rota.deadlines.models import Deadline
from rota.schemas import ApiModel
from rota.users.models import Stage, User

SAMPLE_ANSWERS = {"numbers": 5, "science": 5, "practical": 4, "creative": 2, "business": 2}


class Persona(StrEnum):
    NEW_USER = "new_user"
    PUPIL = "pupil"
    UNDERGRADUATE = "undergraduate"
    PASS_HOLDER = "pass_holder"
    EXPIRED_PASS = "expired_pass"
    MENTOR = "mentor"


class LoginOptions(ApiModel):
    """Without `email`, a persona is always the same account. The rest applies on creation."""

    persona: Persona
    email: str | None = None
    display_name: str | None = None
    ministry_code: str = "0333"
    used_message_count: int = 0
    owns_suggestions: bool = False


async def get_programme_id(session: AsyncSession, external_id: str) -> UUID | None:
    return await session.scalar(select(Programme.id).where(Programme.external_id == external_id))


async def add_mentoring(session: AsyncSession, user: User, programme_id: UUID) -> None:
    mentor = await create_mentor(session, user, programme_id)
    await create_review(session, mentor)
    for days_ahead, hours_after_noon in [(2, 5), (2, 6), (4, 7)]:
        starts_at = build_due_at(days_ahead) + timedelta(hours=hours_after_noon)
        await create_slot(session, mentor, starts_at)


async def create_persona(session: AsyncSession, email: str, options: LoginOptions) -> User:
    persona = options.persona
    is_undergraduate = persona in (Persona.UNDERGRADUATE, Persona.MENTOR)
    university_columns = {"stage": Stage.UNIVERSITY, "exam_year": None}
    user = await create_user(
        session,
        email=email,
        display_name=options.display_name or ("Νίκος" if is_undergraduate else "Ελένη"),
        streak_days=3,
        last_active_date=get_athens_date() - timedelta(days=1),
        **university_columns if is_undergraduate else {"exam_field": 2},
    )
    await complete_questionnaire(session, user, SAMPLE_ANSWERS)

    if not is_undergraduate:
        await create_deadline(session, user, title="Διαγώνισμα Φυσικής", due_at=build_due_at(3))
    if persona == Persona.PASS_HOLDER:
        await grant_entitlement(session, user, "pass")
    if persona == Persona.EXPIRED_PASS:
        await grant_entitlement(session, user, "pass", get_now() - timedelta(days=400))
    if options.owns_suggestions:
        await grant_entitlement(session, user, "suggestions")
    programme_id = await get_programme_id(session, options.ministry_code)
    if persona == Persona.MENTOR and programme_id:
        await add_mentoring(session, user, programme_id)
    await use_messages(session, user, options.used_message_count)
    return user


async def get_or_create_persona(session: AsyncSession, options: LoginOptions) -> User:
    if options.persona == Persona.NEW_USER:
        email = options.email or f"new-{get_now():%Y%m%d%H%M%S}@example.com"
        return await get_or_create_user(session, email)
    email = options.email or f"{options.persona}@example.com"
    user = await session.scalar(select(User).where(User.email == email))
    return user or await create_persona(session, email, options)


async def seed_samples(session: AsyncSession) -> None:
    """Add the mentor persona and, unless there is a real one, a sample exam start."""
    await get_or_create_persona(session, LoginOptions(persona=Persona.MENTOR))
    exam_year = get_next_exam_year()
    exam_start = select(Deadline).where(Deadline.is_exam_start, Deadline.exam_year == exam_year)
    if await session.scalar(exam_start) is None:
        await create_deadline(
            session,
            None,
            external_id=f"sample-exam-start-{exam_year}",
            title="Έναρξη Πανελλαδικών (ενδεικτική ημερομηνία)",
            title_en="Panhellenic exams start (sample date)",
            due_at=datetime(exam_year, 5, 28, 8, 30, tzinfo=ATHENS),
            exam_year=exam_year,
            is_exam_start=True,
        )
