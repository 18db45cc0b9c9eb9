"""What the App Store and Google Play adapters report, in terms common to both."""

from dataclasses import dataclass
from datetime import UTC, datetime
from enum import StrEnum
from typing import Annotated

from pydantic import Field

from rota.errors import InvalidInputError

# Up to the year 2100.
EpochMilliseconds = Annotated[int, Field(ge=0, lt=4_102_444_800_000)]


class EntitlementKind(StrEnum):
    SUGGESTIONS = "suggestions"
    PASS = "pass"


class Store(StrEnum):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"


PRODUCT_IDS = {EntitlementKind.SUGGESTIONS: "rota.suggestions", EntitlementKind.PASS: "rota.pass"}


class InvalidReceiptError(InvalidInputError):
    def __init__(self, message: str) -> None:
        super().__init__("receipt_invalid", message)


@dataclass(frozen=True)
class RevocationEvent:
    """A refund, or its reversal if `is_revoked` is false."""

    store: Store
    store_transaction_id: str
    is_revoked: bool
    occurred_at: datetime


@dataclass(frozen=True)
class Purchase:
    """A purchase that its store has confirmed."""

    store: Store
    # Unique within `store`, and unchanged by a restore.
    store_transaction_id: str
    kind: EntitlementKind
    purchased_at: datetime
    # The user id that the app attached. A promo code redeemed outside the app has none.
    account_id: str | None
    is_test: bool = False
    needs_acknowledgement: bool = False
    # Set if the store reports the purchase as refunded or cancelled.
    revocation: RevocationEvent | None = None


def parse_epoch_milliseconds(value: int) -> datetime:
    return datetime.fromtimestamp(value / 1000, UTC)


def format_epoch_milliseconds(value: datetime) -> int:
    return int(value.timestamp() * 1000)
