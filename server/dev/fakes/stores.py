"""The store of the dev entry. It accepts the unsigned receipts of the app's fake `Billing`."""

import re

from rota.integrations.purchases import (
    EntitlementKind,
    InvalidReceiptError,
    Purchase,
    RevocationEvent,
    Store,
    parse_epoch_milliseconds,
)
from rota.integrations.stores import Stores

RECEIPT_PATTERN = re.compile(
    r"dev:(?P<kind>\w+):(?P<user_id>[^:]+):(?P<transaction_id>[^:]{1,100}):(?P<time>\d{1,13})"
)


class StandInAppStore:
    async def verify_receipt(self, kind: EntitlementKind, receipt: str) -> Purchase:
        match = RECEIPT_PATTERN.fullmatch(receipt)
        if match is None or match["kind"] != kind:
            raise InvalidReceiptError(
                f"receipt is not dev:{kind}:<userId>:<transactionId>:<purchasedAtMs>."
            )
        return Purchase(
            store=Store.APP_STORE,
            store_transaction_id=match["transaction_id"],
            kind=kind,
            purchased_at=parse_epoch_milliseconds(int(match["time"])),
            account_id=match["user_id"],
        )

    def verify_notification(self, signed_payload: str) -> RevocationEvent | None:
        raise InvalidReceiptError("The stand-in store accepts no notification.")


def create_fake_stores() -> Stores:
    return Stores(app_store=StandInAppStore())
