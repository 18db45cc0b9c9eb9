"""Proof-of-enrolment files. One exists only while its application is pending."""

import asyncio
import logging
from datetime import timedelta
from pathlib import Path
from uuid import uuid4

from fastapi import UploadFile
from sqlalchemy import event, select
from sqlalchemy.ext.asyncio import AsyncSession

from rota.config import Settings
from rota.errors import InvalidInputError, NotFoundError, UnavailableError
from rota.mentors.models import Mentor, MentorStatus
from rota.resources import Resources
from rota.uploads import list_old_paths, save_upload

logger = logging.getLogger(__name__)

MAX_PROOF_BYTES = 5 * 1024 * 1024
SUFFIX_BY_SIGNATURE = {b"%PDF-": ".pdf", b"\xff\xd8\xff": ".jpg", b"\x89PNG\r\n\x1a\n": ".png"}
# A newer file may belong to an application whose transaction is still open.
MIN_ORPHAN_AGE = timedelta(hours=1)


def get_proof_directory(settings: Settings) -> Path:
    return settings.upload_directory / "proofs"


def get_proof_path(settings: Settings, application: Mentor) -> Path:
    if application.proof_file_name is None:
        raise NotFoundError("proof_not_found", f"Application {application.user_id} has no proof.")
    return get_proof_directory(settings) / application.proof_file_name


async def detect_suffix(proof: UploadFile) -> str:
    """Identify the format by its signature. The client's file name and media type are ignored."""
    header = await proof.read(max(map(len, SUFFIX_BY_SIGNATURE)))
    for signature, suffix in SUFFIX_BY_SIGNATURE.items():
        if header.startswith(signature):
            return suffix
    raise InvalidInputError("proof_invalid", "proof must be a PDF, JPEG or PNG file.")


async def save_proof(settings: Settings, proof: UploadFile) -> str:
    """Validate and store `proof`, and return its generated file name."""
    if (proof.size or 0) > MAX_PROOF_BYTES:
        raise InvalidInputError("proof_too_large", f"proof exceeds {MAX_PROOF_BYTES} bytes.")
    file_name = uuid4().hex + await detect_suffix(proof)
    try:
        await save_upload(proof, get_proof_directory(settings) / file_name)
    except OSError as error:
        logger.error("Proof %s could not be written: %r", file_name, error)
        raise UnavailableError("upload_failed", "proof could not be stored.") from error
    return file_name


def delete_proof_file(path: Path) -> None:
    """Delete `path`. A failure is only logged, because `delete_orphaned_proofs` retries it."""
    try:
        path.unlink(missing_ok=True)
    except OSError as error:
        logger.error("Proof %s could not be deleted: %r", path.name, error)


def discard_proof(session: AsyncSession, settings: Settings, application: Mentor) -> None:
    """Delete the proof of `application`, if it has one, when `session` commits."""
    if application.proof_file_name is None:
        return
    path = get_proof_path(settings, application)
    application.proof_file_name = None
    event.listen(session.sync_session, "after_commit", lambda _: delete_proof_file(path), once=True)


async def delete_orphaned_proofs(resources: Resources) -> None:
    """Delete the files that no application refers to, which a crashed process can leave."""
    directory = get_proof_directory(resources.settings)
    old_paths = await asyncio.to_thread(list_old_paths, directory, MIN_ORPHAN_AGE)
    async with resources.session_factory() as session:
        pending_file_names = set(
            await session.scalars(
                select(Mentor.proof_file_name).where(Mentor.status == MentorStatus.PENDING)
            )
        )
    for path in old_paths:
        if path.name not in pending_file_names:
            await asyncio.to_thread(delete_proof_file, path)
