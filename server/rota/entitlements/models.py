from datetime import datetime
from uuid import UUID, uuid4

from dateutil.relativedelta import relativedelta
from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from rota.clock import get_now
from rota.database import Base
from rota.integrations.purchases import EntitlementKind, Store
from rota.users.models import map_owner_column

PASS_DURATION = relativedelta(months=12)


def compute_expiry(kind: EntitlementKind, purchased_at: datetime) -> datetime | None:
    return purchased_at + PASS_DURATION if kind == EntitlementKind.PASS else None


class Entitlement(Base):
    """A granted store transaction. It outlives its account, so a restore finds its usage."""

    __tablename__ = "entitlements"
    __table_args__ = (
        UniqueConstraint("store", "store_transaction_id"),
        CheckConstraint("(kind = 'pass') = (expires_at IS NOT NULL)", name="only_passes_expire"),
        Index(
            "ix_entitlements_next_acknowledgement_at",
            "next_acknowledgement_at",
            postgresql_where=text("next_acknowledgement_at IS NOT NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID | None] = map_owner_column("SET NULL", index=True)
    kind: Mapped[EntitlementKind]
    store: Mapped[Store]
    # For Google Play this is the purchase token, which is also the receipt.
    store_transaction_id: Mapped[str] = mapped_column(info={"is_secret": True})
    purchased_at: Mapped[datetime]
    expires_at: Mapped[datetime | None]
    used_message_count: Mapped[int] = mapped_column(default=0)
    # NULL unless Google Play still awaits the acknowledgement.
    next_acknowledgement_at: Mapped[datetime | None]

    @property
    def is_active(self) -> bool:
        return self.expires_at is None or get_now() < self.expires_at


class Revocation(Base):
    """A store's latest refund or reversal of a transaction, which may not be granted yet."""

    __tablename__ = "revocations"

    store: Mapped[Store] = mapped_column(primary_key=True)
    store_transaction_id: Mapped[str] = mapped_column(primary_key=True)
    is_revoked: Mapped[bool]
    occurred_at: Mapped[datetime]


class FreeMessageUsage(Base):
    __tablename__ = "free_message_usages"

    user_id: Mapped[UUID] = map_owner_column(primary_key=True)
    used_message_count: Mapped[int]
