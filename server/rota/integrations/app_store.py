"""Verifies StoreKit 2 transactions and App Store Server Notifications V2, with no request."""

from typing import Literal

from cryptography import x509
from cryptography.hazmat.primitives.hashes import SHA256
from pydantic import FilePath

from rota.config import EnvironmentSettings
from rota.integrations.app_store_signatures import SignedPayload, decode_signed_payload
from rota.integrations.purchases import (
    PRODUCT_IDS,
    EntitlementKind,
    EpochMilliseconds,
    InvalidReceiptError,
    Purchase,
    RevocationEvent,
    Store,
    parse_epoch_milliseconds,
)
from rota.schemas import ApiModel

APPLE_ROOT_CA_G3_SHA256 = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"
IS_REVOKED_BY_NOTIFICATION_TYPE = {"REFUND": True, "REVOKE": True, "REFUND_REVERSED": False}

Environment = Literal["Production", "Sandbox"]


class AppStoreSettings(EnvironmentSettings):
    app_store_bundle_id: str | None = None
    app_store_app_id: int | None = None
    app_store_root_certificate_path: FilePath | None = None
    app_store_root_certificate_sha256: str = APPLE_ROOT_CA_G3_SHA256


class Transaction(SignedPayload):
    bundle_id: str
    environment: Environment
    product_id: str
    original_transaction_id: str
    original_purchase_date: EpochMilliseconds
    revocation_date: EpochMilliseconds | None = None
    app_account_token: str | None = None

    @property
    def store_transaction_id(self) -> str:
        """Each environment numbers its transactions on its own."""
        return f"{self.environment}:{self.original_transaction_id}"

    def build_revocation_event(self, is_revoked: bool, signed_date: int) -> RevocationEvent:
        return RevocationEvent(
            store=Store.APP_STORE,
            store_transaction_id=self.store_transaction_id,
            is_revoked=is_revoked,
            occurred_at=parse_epoch_milliseconds(signed_date),
        )


class NotificationData(ApiModel):
    environment: Environment
    app_apple_id: int | None = None
    signed_transaction_info: str | None = None


class Notification(SignedPayload):
    notification_type: str
    data: NotificationData | None = None


def load_root_certificate(settings: AppStoreSettings) -> x509.Certificate:
    path = settings.app_store_root_certificate_path
    if path is None:
        raise ValueError("APP_STORE_BUNDLE_ID requires APP_STORE_ROOT_CERTIFICATE_PATH.")
    certificate = x509.load_der_x509_certificate(path.read_bytes())
    expected_digest = settings.app_store_root_certificate_sha256.lower()
    if certificate.fingerprint(SHA256()).hex() != expected_digest:
        raise ValueError(f"The SHA-256 digest of {path} is not {expected_digest}.")
    return certificate


class AppStoreVerifier:
    def __init__(self, settings: AppStoreSettings) -> None:
        if settings.app_store_app_id is None:
            raise ValueError("APP_STORE_BUNDLE_ID requires APP_STORE_APP_ID.")
        self._bundle_id = settings.app_store_bundle_id
        self._app_id = settings.app_store_app_id
        self._root = load_root_certificate(settings)

    async def verify_receipt(self, kind: EntitlementKind, receipt: str) -> Purchase:
        transaction = self._decode_transaction(receipt)
        if transaction.product_id != PRODUCT_IDS[kind]:
            raise InvalidReceiptError(f"productId is not {PRODUCT_IDS[kind]}.")
        revocation = None
        if transaction.revocation_date is not None:
            revocation = transaction.build_revocation_event(
                is_revoked=True, signed_date=transaction.signed_date
            )
        return Purchase(
            store=Store.APP_STORE,
            store_transaction_id=transaction.store_transaction_id,
            kind=kind,
            purchased_at=parse_epoch_milliseconds(transaction.original_purchase_date),
            account_id=transaction.app_account_token,
            is_test=transaction.environment == "Sandbox",
            revocation=revocation,
        )

    def verify_notification(self, signed_payload: str) -> RevocationEvent | None:
        notification = decode_signed_payload(signed_payload, Notification, self._root)
        is_revoked = IS_REVOKED_BY_NOTIFICATION_TYPE.get(notification.notification_type)
        data = notification.data
        if is_revoked is None or data is None or data.signed_transaction_info is None:
            return None
        if data.environment == "Production" and data.app_apple_id != self._app_id:
            raise InvalidReceiptError(f"appAppleId is not {self._app_id}.")
        transaction = self._decode_transaction(data.signed_transaction_info)
        return transaction.build_revocation_event(is_revoked, notification.signed_date)

    def _decode_transaction(self, jws: str) -> Transaction:
        transaction = decode_signed_payload(jws, Transaction, self._root)
        if transaction.bundle_id != self._bundle_id:
            raise InvalidReceiptError(f"bundleId is not {self._bundle_id}.")
        return transaction


def create_app_store() -> AppStoreVerifier | None:
    settings = AppStoreSettings()
    return AppStoreVerifier(settings) if settings.app_store_bundle_id else None
