"""Fixtures of the tests that run on every operation of the OpenAPI document."""

import json
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

import httpx
import pytest

from dev.factories.catalogue import create_programme
from dev.factories.deadlines import build_due_at, create_deadline
from dev.factories.entitlements import grant_entitlement
from dev.factories.mentors import (
    SAMPLE_BIO,
    SAMPLE_PROOF,
    SAMPLE_REVIEW_BODY,
    create_booking,
    create_mentor,
    create_review,
    create_slot,
)
from dev.factories.questionnaire import complete_questionnaire
from dev.factories.users import create_user
from dev.fakes.google import DevGoogleVerifier
from dev.fakes.ice import DirectIceProvider
from dev.fakes.stores import create_fake_stores
from rota.advisor.models import Exchange
from rota.clock import get_now
from rota.gamification.models import Comparison
from rota.mentors.models import Block
from rota.reminders.models import Reminder
from rota.shortlist.models import GradeSheet, ShortlistEntry
from rota.users.models import Stage

OPENAPI_PATHS = json.loads((Path(__file__).parents[2] / "openapi.json").read_bytes())["paths"]
AUTHENTICATED_OPERATIONS = [
    f"{method.upper()} {path}"
    for path, definitions in OPENAPI_PATHS.items()
    for method, definition in definitions.items()
    if "security" in definition
]


@dataclass
class Account:
    """A mentor who holds a pass. `ids` has a value for each UUID parameter of the API."""

    client: httpx.AsyncClient
    ids: dict[str, str]
    # Occurs in the account's address, deadline, grades and chat.
    private_text: str

    def build_request(self, operation):
        """Return the arguments of `httpx.request` for a valid request with this account's ids."""
        method, path = operation.split()
        arguments = {"method": method, "url": path.format(item_id=1, **self.ids)}
        if operation == "POST /mentor/application":
            arguments["data"] = {"programmeId": self.ids["programme_id"], "bio": SAMPLE_BIO}
            arguments["files"] = {"proof": SAMPLE_PROOF}
        elif "requestBody" in OPENAPI_PATHS[path][method.lower()]:
            arguments["json"] = self._build_bodies()[operation]
        return arguments

    def _build_bodies(self):
        receipt = f"dev:pass:{self.client.user.id}:1:{get_now().timestamp() * 1000:.0f}"
        next_week = build_due_at(7).isoformat()
        return {
            "PATCH /me": {"displayName": "Changed"},
            "PUT /questionnaire/answers/{item_id}": {"value": 5},
            "POST /entitlements": {"store": "app_store", "kind": "pass", "receipt": receipt},
            "POST /reminders/read": {"ids": [self.ids["reminder_id"]]},
            "PUT /deadlines/{deadline_id}": {"title": "Changed", "dueAt": next_week},
            "PUT /deadlines/{deadline_id}/done": {"done": True},
            "POST /mentor/slots": {"startsAt": next_week},
            "POST /bookings": {"slotId": self.ids["bookable_slot_id"]},
            "POST /reports": {"bookingId": self.ids["booking_id"], "reason": "Late"},
            "PUT /programmes/{programme_id}/review": {"rating": 1, "body": SAMPLE_REVIEW_BODY},
            "PUT /grades": {"examField": 1, "grades": {"history": 10}},
            "PUT /shortlist": {"programmeIds": [self.ids["programme_id"]]},
        }


async def add_study_rows(session, user, programme, private_text):
    await complete_questionnaire(session, user, {"science": 5})
    deadline = await create_deadline(session, user, title=private_text)
    comparison = Comparison(id=uuid4())
    reminder = Reminder(
        id=uuid4(),
        deadline_id=deadline.id,
        due_date=deadline.due_date,
        days_before=7,
        created_at=get_now(),
    )
    for row in (
        comparison,
        reminder,
        Exchange(question_id=uuid4(), question=private_text, reply=private_text),
        GradeSheet(grades={private_text: 17.5}),
        ShortlistEntry(programme_id=programme.id, position=0),
    ):
        row.user_id = user.id
        session.add(row)
    return {
        "programme_id": programme.id,
        "deadline_id": deadline.id,
        "comparison_id": comparison.id,
        "reminder_id": reminder.id,
    }


async def add_mentoring_rows(session, user, programme):
    own_mentor = await create_mentor(session, user, programme.id)
    booked_mentor = await create_mentor(session, await create_user(session), programme.id)
    blocked_mentor = await create_mentor(session, await create_user(session), programme.id)
    session.add(Block(student_id=user.id, mentor_id=blocked_mentor.user_id))
    await grant_entitlement(session, user, "pass")
    booking = await create_booking(session, user, await create_slot(session, booked_mentor))
    # The second pass still has its call.
    await grant_entitlement(session, user, "pass")
    return {
        "mentor_id": blocked_mentor.user_id,
        "booking_id": booking.id,
        "review_id": (await create_review(session, own_mentor)).id,
        "slot_id": (await create_slot(session, own_mentor)).id,
        "bookable_slot_id": (await create_slot(session, booked_mentor, build_due_at(5))).id,
    }


@pytest.fixture(autouse=True)
def configure_fakes(resources):
    resources.integrations.google_verifier = DevGoogleVerifier()
    resources.integrations.stores = create_fake_stores()
    resources.integrations.ice_provider = DirectIceProvider()


@pytest.fixture(params=AUTHENTICATED_OPERATIONS)
def operation(request):
    return request.param


@pytest.fixture(params=[name for name in AUTHENTICATED_OPERATIONS if not name.startswith("GET")])
def write_operation(request):
    return request.param


@pytest.fixture
async def create_account(session, sign_in):
    programme = await create_programme(session, study_field="0613", cutoffs={2026: 17_000})

    async def create_with_rows(private_text):
        client = await sign_in(email=f"{private_text}@example.com", stage=Stage.UNIVERSITY)
        ids = await add_study_rows(session, client.user, programme, private_text)
        ids |= await add_mentoring_rows(session, client.user, programme)
        await session.commit()
        return Account(client, {name: str(value) for name, value in ids.items()}, private_text)

    return create_with_rows


@pytest.fixture
async def account(create_account):
    return await create_account("confidential")
