from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rota.clock import get_now
from rota.database import Base
from rota.users.models import User


class StaffAction(StrEnum):
    SIGNED_IN = "signed_in"
    SIGNED_OUT = "signed_out"
    DOWNLOADED_PROOF = "downloaded_proof"
    APPROVED_APPLICATION = "approved_application"
    REJECTED_APPLICATION = "rejected_application"
    SUSPENDED_MENTOR = "suspended_mentor"
    RESOLVED_REPORT = "resolved_report"
    REMOVED_REVIEW = "removed_review"
    ADDED_DEADLINE = "added_deadline"
    EDITED_DEADLINE = "edited_deadline"
    DELETED_DEADLINE = "deleted_deadline"
    CHANGED_STUDY_FIELD = "changed_study_field"
    UPLOADED_IMPORT = "uploaded_import"
    APPLIED_IMPORT = "applied_import"
    CONFIRMED_DEACTIVATION = "confirmed_deactivation"
    DISCARDED_IMPORT = "discarded_import"
    EXPORTED_LIST = "exported_list"


class ImportStatus(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    READY_TO_APPLY = "ready_to_apply"
    NEEDS_CONFIRMATION = "needs_confirmation"
    IMPORTED = "imported"
    FAILED = "failed"
    DISCARDED = "discarded"


class StaffSession(Base):
    """One signed-in browser. The session cookie is valid only while its row exists."""

    __tablename__ = "staff_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    email: Mapped[str]
    expires_at: Mapped[datetime]


class AuditEntry(Base):
    __tablename__ = "audit_entries"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    created_at: Mapped[datetime] = mapped_column(default=get_now, index=True)
    staff_email: Mapped[str]
    action: Mapped[StaffAction]
    # Holds no personal data, so that clearing `user_id` anonymises the entry.
    details: Mapped[str]
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )

    user: Mapped[User | None] = relationship(lazy="raise_on_sql")


class CatalogueImport(Base):
    """One upload of catalogue files, and the state of the job that imports them."""

    __tablename__ = "catalogue_imports"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    staff_email: Mapped[str]
    file_names: Mapped[list[str]] = mapped_column(ARRAY(Text))
    is_dry_run: Mapped[bool]
    is_deactivation_confirmed: Mapped[bool] = mapped_column(default=False)
    status: Mapped[ImportStatus] = mapped_column(default=ImportStatus.QUEUED, index=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
    report: Mapped[str | None]
