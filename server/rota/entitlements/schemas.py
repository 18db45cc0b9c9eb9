from datetime import datetime
from typing import Annotated

from pydantic import StringConstraints

from rota.integrations.purchases import EntitlementKind, Store
from rota.schemas import ApiModel

PRINTABLE_ASCII = r"^[!-~]+$"


class ReceiptSubmission(ApiModel):
    store: Store
    kind: EntitlementKind
    receipt: Annotated[str, StringConstraints(max_length=16_000, pattern=PRINTABLE_ASCII)]


class AppStoreNotification(ApiModel):
    signed_payload: Annotated[str, StringConstraints(max_length=60_000, pattern=PRINTABLE_ASCII)]


class EntitlementItem(ApiModel):
    kind: EntitlementKind
    purchased_at: datetime
    expires_at: datetime | None
    is_active: bool


class Quota(ApiModel):
    allowance: int
    left: int


class Entitlements(ApiModel):
    items: list[EntitlementItem]
    has_pass: bool
    pass_expires_at: datetime | None
    has_suggestions: bool
    owns_suggestions: bool
    quota: Quota
    available_stores: list[Store]
