"""Routes that only the dev entry serves: test logins and the set-up of end-to-end tests."""

from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter, Request

from dev.factories.mentors import create_booking, create_slot
from dev.personas import LoginOptions, get_or_create_persona
from rota.auth.router import start_auth_session
from rota.auth.schemas import SessionToken
from rota.clock import get_now
from rota.mentors.models import Mentor
from rota.resources import AppResources, DatabaseSession
from rota.schemas import ApiModel
from rota.users.models import User

router = APIRouter(prefix="/dev")


class BookingOptions(ApiModel):
    student_id: UUID
    mentor_id: UUID
    minutes_ahead: int


@router.post("/logins")
async def sign_in_as_persona(
    body: LoginOptions, session: DatabaseSession, resources: AppResources
) -> SessionToken:
    return await start_auth_session(session, resources, await get_or_create_persona(session, body))


@router.post("/bookings", status_code=204)
async def add_booking(body: BookingOptions, session: DatabaseSession) -> None:
    mentor = await session.get_one(Mentor, body.mentor_id)
    slot = await create_slot(session, mentor, get_now() + timedelta(minutes=body.minutes_ahead))
    await create_booking(session, await session.get_one(User, body.student_id), slot)
    await session.commit()


@router.get("/mail")
async def list_mail_texts(recipient: str, request: Request) -> list[str]:
    return [
        message.get_body("plain").get_content()
        for message in request.app.state.received_mail
        if message["To"] == recipient
    ]
