"""What the App Store and Google Play adapters report, in terms common to both."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum


class EntitlementKind(StrEnum):
    SUGGESTIONS = "suggestions"
    PASS = "pass"


class Store(StrEnum):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"


@dataclass(frozen=True)
class Purchase:
    """A purchase that its store has confirmed."""

    store: Store
    # Unique within `store`, and unchanged by a restore.
    transaction_id: str
    kind: EntitlementKind
    purchased_at: datetime
    # The user id that the app attached. A promo code redeemed outside the app has none.
    account_id: str | None
    is_test: bool = False
    needs_acknowledgement: bool = False
