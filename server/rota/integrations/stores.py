"""The stores whose receipts this server accepts."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from rota.config import EnvironmentSettings
from rota.errors import UnavailableError
from rota.integrations.app_store import create_app_store
from rota.integrations.google_play import create_google_play
from rota.integrations.purchases import (
    EntitlementKind,
    InvalidReceiptError,
    Purchase,
    RevocationEvent,
    Store,
)


class StoreSettings(EnvironmentSettings):
    accept_test_purchases: bool = False


class ReceiptVerifier(Protocol):
    async def verify_receipt(self, kind: EntitlementKind, receipt: str) -> Purchase:
        """Raise InvalidReceiptError unless `receipt` proves a purchase of `kind` in this app."""


class AppStore(ReceiptVerifier, Protocol):
    def verify_notification(self, signed_payload: str) -> RevocationEvent | None:
        """Return None for an authentic notification that is neither a refund nor a reversal."""


class GooglePlay(ReceiptVerifier, Protocol):
    async def acknowledge_purchase(self, kind: EntitlementKind, purchase_token: str) -> None: ...

    async def list_voided_purchases(self, since: datetime) -> list[RevocationEvent]: ...


@dataclass
class Stores:
    app_store: AppStore | None = None
    google_play: GooglePlay | None = None
    accepts_test_purchases: bool = False

    def get_verifier(self, store: Store) -> ReceiptVerifier | None:
        return self.app_store if store == Store.APP_STORE else self.google_play

    def list_available_stores(self) -> list[Store]:
        return [store for store in Store if self.get_verifier(store) is not None]

    async def verify_receipt(self, store: Store, kind: EntitlementKind, receipt: str) -> Purchase:
        verifier = self.get_verifier(store)
        if verifier is None:
            raise UnavailableError("store_unavailable", f"The store {store} is not configured.")
        purchase = await verifier.verify_receipt(kind, receipt)
        if purchase.is_test and not self.accepts_test_purchases:
            raise InvalidReceiptError("A test purchase requires ACCEPT_TEST_PURCHASES.")
        return purchase


def create_stores() -> Stores:
    return Stores(
        app_store=create_app_store(),
        google_play=create_google_play(),
        accepts_test_purchases=StoreSettings().accept_test_purchases,
    )
