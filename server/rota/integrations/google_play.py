"""Verifies and acknowledges one-time products through the Google Play Developer API."""

import asyncio
import logging
import re
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from enum import IntEnum

import httpx
from pydantic import Field, FilePath, ValidationError

from rota.clock import get_now
from rota.config import EnvironmentSettings
from rota.errors import ConflictError, UnavailableError
from rota.integrations.google_play_auth import AccessTokenCache
from rota.integrations.purchases import (
    PRODUCT_IDS,
    EntitlementKind,
    EpochMilliseconds,
    InvalidReceiptError,
    Purchase,
    RevocationEvent,
    Store,
    format_epoch_milliseconds,
    parse_epoch_milliseconds,
)
from rota.schemas import ApiModel

logger = logging.getLogger(__name__)
# At level INFO httpx logs every URL, and these URLs contain purchase tokens.
logging.getLogger("httpx").setLevel(logging.WARNING)

TIMEOUT_SECONDS = 10
# A token becomes a URL path segment. With "?", "#" or "/", one purchase would have many spellings.
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,1999}", re.ASCII)
INVALID_TOKEN_STATUSES = (400, 404, 410)
TEST_PURCHASE_TYPE = 0


class GooglePlaySettings(EnvironmentSettings):
    google_play_package_name: str | None = None
    google_play_service_account_path: FilePath | None = None
    google_play_api_url: str = "https://androidpublisher.googleapis.com/androidpublisher/v3"


class PurchaseState(IntEnum):
    PURCHASED = 0
    CANCELLED = 1
    PENDING = 2


class ProductPurchase(ApiModel):
    purchase_state: PurchaseState
    purchase_time_millis: EpochMilliseconds
    is_acknowledged: bool = Field(default=False, alias="acknowledgementState")
    is_consumed: bool = Field(default=False, alias="consumptionState")
    purchase_type: int | None = None
    product_id: str | None = None
    obfuscated_external_account_id: str | None = None


class VoidedPurchase(ApiModel):
    purchase_token: str


class TokenPagination(ApiModel):
    next_page_token: str | None = None


class VoidedPurchasePage(ApiModel):
    voided_purchases: list[VoidedPurchase] = Field(default_factory=list)
    token_pagination: TokenPagination = Field(default_factory=TokenPagination)


def is_consumable(kind: EntitlementKind) -> bool:
    """Google Play sells a product again only after it is consumed, which also acknowledges it."""
    return kind == EntitlementKind.PASS


def build_revocation_event(purchase_token: str) -> RevocationEvent:
    return RevocationEvent(
        Store.GOOGLE_PLAY, purchase_token, is_revoked=True, occurred_at=get_now()
    )


@asynccontextmanager
async def guard_request() -> AsyncIterator[None]:
    """Apply TIMEOUT_SECONDS, and convert a failure to an error that omits the request's URL."""
    try:
        async with asyncio.timeout(TIMEOUT_SECONDS):
            yield
    except (httpx.HTTPError, TimeoutError, ValidationError) as error:
        cause = type(error).__name__
        if isinstance(error, httpx.HTTPStatusError):
            cause = f"status {error.response.status_code} from {error.request.url.host}"
        logger.error("A Google Play request failed: %s", cause)
        raise UnavailableError("store_unavailable", "Google Play is unavailable.") from None


class GooglePlayClient:
    def __init__(self, settings: GooglePlaySettings) -> None:
        key_path = settings.google_play_service_account_path
        if key_path is None:
            raise ValueError("GOOGLE_PLAY_PACKAGE_NAME requires GOOGLE_PLAY_SERVICE_ACCOUNT_PATH.")
        package_name = settings.google_play_package_name
        self._client = httpx.AsyncClient(
            base_url=f"{settings.google_play_api_url}/applications/{package_name}/purchases",
            timeout=TIMEOUT_SECONDS,
        )
        self._token_cache = AccessTokenCache(key_path, self._client)

    async def verify_receipt(self, kind: EntitlementKind, receipt: str) -> Purchase:
        product = await self._fetch_product_purchase(kind, receipt)
        if product.product_id not in (None, PRODUCT_IDS[kind]):
            raise InvalidReceiptError(f"productId is not {PRODUCT_IDS[kind]}.")
        if product.purchase_state == PurchaseState.PENDING:
            raise ConflictError("purchase_pending", "Google Play has not received the payment.")
        is_cancelled = product.purchase_state == PurchaseState.CANCELLED
        is_finished = product.is_consumed if is_consumable(kind) else product.is_acknowledged
        return Purchase(
            store=Store.GOOGLE_PLAY,
            store_transaction_id=receipt,
            kind=kind,
            purchased_at=parse_epoch_milliseconds(product.purchase_time_millis),
            account_id=product.obfuscated_external_account_id,
            is_test=product.purchase_type == TEST_PURCHASE_TYPE,
            needs_acknowledgement=not is_finished and not is_cancelled,
            revocation=build_revocation_event(receipt) if is_cancelled else None,
        )

    async def acknowledge_purchase(self, kind: EntitlementKind, purchase_token: str) -> None:
        action = "consume" if is_consumable(kind) else "acknowledge"
        path = f"/products/{PRODUCT_IDS[kind]}/tokens/{purchase_token}:{action}"
        async with guard_request():
            (await self._send_request("POST", path)).raise_for_status()

    async def list_voided_purchases(self, since: datetime) -> list[RevocationEvent]:
        parameters = {"startTime": str(format_epoch_milliseconds(since))}
        events = []
        while True:
            async with guard_request():
                response = await self._send_request("GET", "/voidedpurchases", parameters)
                page = VoidedPurchasePage.model_validate_json(response.raise_for_status().content)
            for voided_purchase in page.voided_purchases:
                events.append(build_revocation_event(voided_purchase.purchase_token))
            if not page.token_pagination.next_page_token:
                return events
            parameters["token"] = page.token_pagination.next_page_token

    async def _fetch_product_purchase(
        self, kind: EntitlementKind, purchase_token: str
    ) -> ProductPurchase:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(purchase_token):
            raise InvalidReceiptError("receipt is not a purchase token.")
        path = f"/products/{PRODUCT_IDS[kind]}/tokens/{purchase_token}"
        async with guard_request():
            response = await self._send_request("GET", path)
            if response.status_code in INVALID_TOKEN_STATUSES:
                raise InvalidReceiptError(f"Google Play answered status {response.status_code}.")
            return ProductPurchase.model_validate_json(response.raise_for_status().content)

    async def _send_request(
        self, method: str, path: str, parameters: dict[str, str] | None = None
    ) -> httpx.Response:
        headers = {"Authorization": f"Bearer {await self._token_cache.get_token()}"}
        response = await self._client.request(method, path, params=parameters, headers=headers)
        if response.status_code == httpx.codes.UNAUTHORIZED:
            self._token_cache.discard_token()
        return response


def create_google_play() -> GooglePlayClient | None:
    settings = GooglePlaySettings()
    return GooglePlayClient(settings) if settings.google_play_package_name else None
