"""Signs transactions and notifications in the App Store's format, under a generated root."""

from base64 import b64encode
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

from rota.clock import get_now
from rota.integrations.app_store import AppStoreSettings
from rota.integrations.purchases import PRODUCT_IDS, format_epoch_milliseconds

BUNDLE_ID = "com.example.rota"
APP_ID = 1234567890
LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
CERTIFICATE_VALIDITY = timedelta(days=730)
DER_NULL = b"\x05\x00"


@dataclass(frozen=True)
class Signer:
    key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate


def create_signer(issuer: Signer | None, oid: str | None, *, is_authority: bool) -> Signer:
    """Create a key and its certificate, which is self-signed if `issuer` is None."""
    key = ec.generate_private_key(ec.SECP384R1() if is_authority else ec.SECP256R1())
    subject = x509.Name.from_rfc4514_string(f"CN=Fake {uuid4()}")
    key_usage = x509.KeyUsage(
        digital_signature=not is_authority,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        encipher_only=False,
        decipher_only=False,
    )
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer.certificate.subject if issuer else subject)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(get_now() - CERTIFICATE_VALIDITY)
        .not_valid_after(get_now() + CERTIFICATE_VALIDITY)
        .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
    )
    if oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), DER_NULL)
        builder = builder.add_extension(marker, critical=False)
    return Signer(key, builder.sign(issuer.key if issuer else key, hashes.SHA384()))


class FakeAppStore:
    def __init__(self) -> None:
        self.root = create_signer(None, None, is_authority=True)
        self.intermediate = create_signer(self.root, INTERMEDIATE_OID, is_authority=True)
        self.leaf = create_signer(self.intermediate, LEAF_OID, is_authority=False)

    def create_settings(self, output_directory: Path) -> AppStoreSettings:
        """Write the root certificate to `output_directory`, and return settings that trust it."""
        path = output_directory / "root.cer"
        certificate = self.root.certificate
        path.write_bytes(certificate.public_bytes(Encoding.DER))
        return AppStoreSettings(
            app_store_bundle_id=BUNDLE_ID,
            app_store_app_id=APP_ID,
            app_store_root_certificate_path=path,
            app_store_root_certificate_sha256=certificate.fingerprint(hashes.SHA256()).hex(),
        )

    def sign_payload(self, payload: dict, chain: list[Signer] | None = None) -> str:
        chain = chain or [self.leaf, self.intermediate, self.root]
        x5c = [b64encode(item.certificate.public_bytes(Encoding.DER)).decode() for item in chain]
        claims = {"signedDate": format_epoch_milliseconds(get_now())} | payload
        signing_key = jwt.Key.load(chain[0].key, "ES256")
        return jwt.encode(claims, signing_key, "ES256", headers={"x5c": x5c, "typ": None})

    def sign_notification(
        self, notification_type: str, transaction: dict, **data_overrides: object
    ) -> str:
        if notification_type in ("REFUND", "REVOKE"):
            transaction = revoke_transaction(transaction)
        data = {
            "appAppleId": APP_ID,
            "bundleId": transaction["bundleId"],
            "environment": transaction["environment"],
            "signedTransactionInfo": self.sign_payload(transaction),
        }
        return self.sign_payload(
            {
                "notificationType": notification_type,
                "notificationUUID": str(uuid4()),
                "data": data | data_overrides,
            }
        )


def build_transaction(kind: str, user_id: UUID | None = None, **overrides: object) -> dict:
    transaction_id = str(uuid4().int)[:16]
    purchase_date = format_epoch_milliseconds(get_now())
    transaction = {
        "transactionId": transaction_id,
        "originalTransactionId": transaction_id,
        "bundleId": BUNDLE_ID,
        "environment": "Production",
        "productId": PRODUCT_IDS[kind],
        "type": "Non-Renewing Subscription" if kind == "pass" else "Non-Consumable",
        "purchaseDate": purchase_date,
        "originalPurchaseDate": purchase_date,
        "quantity": 1,
        "inAppOwnershipType": "PURCHASED",
    }
    if user_id:
        transaction["appAccountToken"] = str(user_id)
    return transaction | overrides


def revoke_transaction(transaction: dict) -> dict:
    return transaction | {"revocationDate": format_epoch_milliseconds(get_now())}
