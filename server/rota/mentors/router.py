from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile

from rota.auth.dependencies import CurrentUser
from rota.bookings.credit import list_unused_pass_ids
from rota.entitlements.access import require_pass
from rota.mentors import applications, blocks, directory, slots
from rota.mentors.proofs import MAX_PROOF_BYTES
from rota.mentors.schemas import (
    Bio,
    BlockList,
    Community,
    MentorList,
    MentorProfile,
    OwnSlot,
    OwnSlotList,
    SlotInput,
)
from rota.resources import AppResources, DatabaseSession

MAX_FORM_OVERHEAD_BYTES = 16 * 1024

router = APIRouter(tags=["mentors"])


@router.get("/mentor/profile")
async def get_mentor_profile(user: CurrentUser, session: DatabaseSession) -> MentorProfile:
    return await applications.get_profile(session, user.id)


@router.post("/mentor/application", max_body_size=MAX_PROOF_BYTES + MAX_FORM_OVERHEAD_BYTES)
async def submit_application(
    programme_id: Annotated[UUID, Form(alias="programmeId")],
    bio: Annotated[Bio, Form()],
    proof: UploadFile,
    user: CurrentUser,
    session: DatabaseSession,
    resources: AppResources,
) -> MentorProfile:
    await applications.submit_application(
        session, resources.settings, user.id, programme_id, bio, proof
    )
    profile = await applications.get_profile(session, user.id)
    await session.commit()
    return profile


@router.get("/mentor/slots")
async def list_slots(user: CurrentUser, session: DatabaseSession) -> OwnSlotList:
    return OwnSlotList(items=await slots.list_upcoming_slots(session, user.id))


@router.post("/mentor/slots")
async def create_slot(body: SlotInput, user: CurrentUser, session: DatabaseSession) -> OwnSlot:
    slot = await slots.create_slot(session, user.id, body.starts_at)
    await session.commit()
    return slot


@router.delete("/mentor/slots/{slot_id}", status_code=204)
async def delete_slot(slot_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await slots.delete_slot(session, user.id, slot_id)
    await session.commit()


@router.get("/programmes/{programme_id}/community")
async def get_community(programme_id: UUID, _: CurrentUser, session: DatabaseSession) -> Community:
    return await directory.get_community(session, programme_id)


@router.get("/programmes/{programme_id}/mentors")
async def list_mentors(
    programme_id: UUID, user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> MentorList:
    access = await require_pass(session, user.id)
    return MentorList(
        items=await directory.list_mentors(session, user.id, programme_id),
        call_credit=len(await list_unused_pass_ids(session, access)),
        is_booking_available=resources.integrations.ice_provider is not None,
    )


@router.get("/blocks")
async def list_blocks(user: CurrentUser, session: DatabaseSession) -> BlockList:
    return BlockList(items=await blocks.list_blocks(session, user.id))


@router.put("/blocks/{mentor_id}", status_code=204)
async def block_mentor(mentor_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await blocks.block_mentor(session, user.id, mentor_id)
    await session.commit()


@router.delete("/blocks/{mentor_id}", status_code=204)
async def unblock_mentor(mentor_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await blocks.unblock_mentor(session, user.id, mentor_id)
    await session.commit()
