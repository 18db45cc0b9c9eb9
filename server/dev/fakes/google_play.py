"""Serves Google's token exchange and the Play Developer API's routes for one-time products."""

import json
from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from functools import cache
from pathlib import Path
from secrets import token_urlsafe
from uuid import UUID

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from starlette.applications import Starlette
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import Route

from rota.clock import get_now
from rota.integrations.google_play import GooglePlaySettings
from rota.integrations.purchases import (
    PRODUCT_IDS,
    format_epoch_milliseconds,
    parse_epoch_milliseconds,
)

PACKAGE_NAME = "com.example.rota"
CLIENT_EMAIL = "service-account@example.com"
PURCHASED, CANCELLED, PENDING = 0, 1, 2
ACCESS_TOKEN_LIFETIME = timedelta(hours=1)
ACKNOWLEDGEMENT_PERIOD = timedelta(days=3)
VOIDED_PURCHASE_RETENTION = timedelta(days=30)
PAGE_SIZE = 2


@cache
def get_service_account_key() -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


@dataclass
class FakePurchase:
    kind: str
    user_id: UUID | None
    token: str = field(default_factory=lambda: f"fake.{token_urlsafe(90)}")
    package_name: str = PACKAGE_NAME
    purchased_at: datetime = field(default_factory=get_now)
    purchase_type: int | None = None
    is_pending: bool = False
    is_acknowledged: bool = False
    is_consumed: bool = False
    refunded_at: datetime | None = None

    @property
    def voided_at(self) -> datetime | None:
        deadline = self.purchased_at + ACKNOWLEDGEMENT_PERIOD
        is_overdue = not self.is_pending and not self.is_acknowledged and get_now() >= deadline
        return self.refunded_at or (deadline if is_overdue else None)

    @property
    def state(self) -> int:
        if self.voided_at:
            return CANCELLED
        return PENDING if self.is_pending else PURCHASED

    def complete_payment(self) -> None:
        self.is_pending = False
        self.purchased_at = get_now()


class FakeGooglePlay:
    """`responses` replaces the response of an operation; `operations` records every request."""

    def __init__(self) -> None:
        self.reset_state()
        base_path = "/applications/{package_name}/purchases"
        token_path = base_path + "/products/{product_id}/tokens/{token}"
        self.app = Starlette(
            routes=[
                self._build_route("token", "POST", "/token", self._issue_access_token),
                self._build_route("get", "GET", token_path, self._get_purchase),
                self._build_route(
                    "acknowledge", "POST", f"{token_path}:acknowledge", self._acknowledge_purchase
                ),
                self._build_route(
                    "consume", "POST", f"{token_path}:consume", self._consume_purchase
                ),
                self._build_route(
                    "list", "GET", f"{base_path}/voidedpurchases", self._list_voided_purchases
                ),
            ]
        )

    def reset_state(self) -> None:
        self.purchases: dict[str, FakePurchase] = {}
        self.access_token_expiries: dict[str, datetime] = {}
        self.responses: dict[str, Response] = {}
        self.operations: list[str] = []
        self.on_request: Callable[[], Awaitable[object]] | None = None

    def create_settings(self, base_url: str, output_directory: Path) -> GooglePlaySettings:
        """Write a key file to `output_directory`, and return settings for `app` at `base_url`."""
        private_key = get_service_account_key().private_bytes(
            Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()
        )
        account = {
            "type": "service_account",
            "client_email": CLIENT_EMAIL,
            "private_key": private_key.decode(),
            "token_uri": f"{base_url}/token",
        }
        path = output_directory / "service-account.json"
        path.write_text(json.dumps(account))
        return GooglePlaySettings(
            google_play_package_name=PACKAGE_NAME,
            google_play_service_account_path=path,
            google_play_api_url=base_url,
        )

    def create_purchase(
        self, kind: str, user_id: UUID | None = None, **overrides: object
    ) -> FakePurchase:
        purchase = FakePurchase(kind, user_id, **overrides)
        self.purchases[purchase.token] = purchase
        return purchase

    def _build_route(self, operation: str, method: str, path: str, handler: Callable) -> Route:
        async def handle_request(request: Request) -> Response:
            self.operations.append(operation)
            if self.on_request:
                await self.on_request()
            try:
                return self.responses.get(operation) or await handler(request)
            except HTTPException as error:
                body = {"code": error.status_code, "errors": [{"reason": error.detail}]}
                return JSONResponse({"error": body}, error.status_code)

        return Route(path, handle_request, methods=[method])

    async def _issue_access_token(self, request: Request) -> Response:
        form = await request.form()
        claims = jwt.decode(
            form["assertion"],
            jwt.Key.load(get_service_account_key().public_key(), "RS256"),
            algorithms=["RS256"],
            audience="https://oauth2.googleapis.com/token",
            issuer=CLIENT_EMAIL,
            options={"require": ["iat", "exp", "scope"]},
        )
        if (
            form["grant_type"] != "urn:ietf:params:oauth:grant-type:jwt-bearer"
            or claims["scope"] != "https://www.googleapis.com/auth/androidpublisher"
        ):
            return JSONResponse({"error": "invalid_grant"}, 400)
        token = token_urlsafe()
        self.access_token_expiries[token] = get_now() + ACCESS_TOKEN_LIFETIME
        return JSONResponse({"access_token": token, "expires_in": ACCESS_TOKEN_LIFETIME.seconds})

    def _authorize_request(self, request: Request) -> None:
        token = request.headers.get("Authorization", "").removeprefix("Bearer ")
        expires_at = self.access_token_expiries.get(token)
        if expires_at is None or get_now() >= expires_at:
            raise HTTPException(401, "permissionDenied")

    def _find_purchase(self, request: Request) -> FakePurchase:
        self._authorize_request(request)
        purchase = self.purchases.get(request.path_params["token"])
        if purchase is None:
            raise HTTPException(404, "purchaseTokenNotFound")
        if purchase.package_name != request.path_params["package_name"]:
            raise HTTPException(400, "purchaseTokenDoesNotMatchPackageName")
        if PRODUCT_IDS[purchase.kind] != request.path_params["product_id"]:
            raise HTTPException(400, "purchaseTokenDoesNotMatchProductId")
        return purchase

    async def _get_purchase(self, request: Request) -> Response:
        purchase = self._find_purchase(request)
        body = {
            "purchaseState": purchase.state,
            "purchaseTimeMillis": str(format_epoch_milliseconds(purchase.purchased_at)),
            "acknowledgementState": int(purchase.is_acknowledged),
            "consumptionState": int(purchase.is_consumed),
            "purchaseType": purchase.purchase_type,
            "obfuscatedExternalAccountId": purchase.user_id and str(purchase.user_id),
        }
        return JSONResponse({key: value for key, value in body.items() if value is not None})

    async def _acknowledge_purchase(self, request: Request) -> Response:
        purchase = self._find_purchase(request)
        if purchase.state != PURCHASED or purchase.is_acknowledged:
            raise HTTPException(400, "invalid")
        purchase.is_acknowledged = True
        return Response(status_code=204)

    async def _consume_purchase(self, request: Request) -> Response:
        purchase = self._find_purchase(request)
        if purchase.state != PURCHASED or purchase.is_consumed:
            raise HTTPException(400, "invalid")
        purchase.is_acknowledged = purchase.is_consumed = True
        return Response(status_code=204)

    async def _list_voided_purchases(self, request: Request) -> Response:
        self._authorize_request(request)
        start_time = parse_epoch_milliseconds(int(request.query_params["startTime"]))
        if start_time < get_now() - VOIDED_PURCHASE_RETENTION:
            raise HTTPException(400, "invalid")
        items = [
            {
                "purchaseToken": purchase.token,
                "voidedTimeMillis": str(format_epoch_milliseconds(purchase.voided_at)),
            }
            for purchase in self.purchases.values()
            if purchase.voided_at and purchase.voided_at >= start_time
        ]
        start_index = int(request.query_params.get("token", 0))
        end_index = start_index + PAGE_SIZE
        body = {}
        if items:
            body["voidedPurchases"] = items[start_index:end_index]
        if end_index < len(items):
            body["tokenPagination"] = {"nextPageToken": str(end_index)}
        return JSONResponse(body)
