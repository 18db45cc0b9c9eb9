"""Verifies the JWS format in which the App Store signs transactions and notifications."""

from datetime import datetime
from typing import TypeVar

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509 import verification
from pydantic import Base64Bytes

from rota.integrations.purchases import (
    EpochMilliseconds,
    InvalidReceiptError,
    parse_epoch_milliseconds,
)
from rota.schemas import ApiModel

ALGORITHM = "ES256"
# Apple's root also certifies developers' keys. These extensions mark the App Store's own.
LEAF_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

DECODING_ERRORS = (jwt.PyJWTError, ValueError, x509.InvalidVersion, verification.VerificationError)


class SignatureHeader(ApiModel):
    # Leaf, intermediate and root. The root is ignored: only the configured one is trusted.
    x5c: tuple[Base64Bytes, Base64Bytes, Base64Bytes]


class SignedPayload(ApiModel):
    signed_date: EpochMilliseconds


PayloadT = TypeVar("PayloadT", bound=SignedPayload)


def has_extension(certificate: x509.Certificate, oid: x509.ObjectIdentifier) -> bool:
    return any(extension.oid == oid for extension in certificate.extensions)


def verify_chain(header: SignatureHeader, root: x509.Certificate, signed_at: datetime) -> jwt.Key:
    """Return the leaf's key if the chain in `header` led to `root` at `signed_at`."""
    leaf, intermediate = (x509.load_der_x509_certificate(der) for der in header.x5c[:2])
    verifier = (
        verification.PolicyBuilder()
        .store(verification.Store([root]))
        .time(signed_at)
        .extension_policies(
            ca_policy=verification.ExtensionPolicy.webpki_defaults_ca(),
            ee_policy=verification.ExtensionPolicy.permit_all(),
        )
        .build_client_verifier()
    )
    if verifier.verify(leaf, [intermediate]).chain != [leaf, intermediate, root]:
        raise InvalidReceiptError("x5c[0] is not issued by x5c[1].")
    if not has_extension(leaf, LEAF_OID) or not has_extension(intermediate, INTERMEDIATE_OID):
        raise InvalidReceiptError("A certificate in x5c lacks its App Store extension.")
    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise InvalidReceiptError("x5c[0] has no elliptic-curve key.")
    return jwt.Key.load(public_key, ALGORITHM)


def decode_signed_payload(
    jws: str, payload_class: type[PayloadT], root: x509.Certificate
) -> PayloadT:
    try:
        unverified = jwt.decode_complete(jws, options={"verify_signature": False})
        header = SignatureHeader.model_validate(unverified["header"])
        signed_date = SignedPayload.model_validate(unverified["payload"]).signed_date
        public_key = verify_chain(header, root, parse_epoch_milliseconds(signed_date))
        return payload_class.model_validate(jwt.decode(jws, public_key, [ALGORITHM]))
    except DECODING_ERRORS as error:
        raise InvalidReceiptError(f"The JWS is invalid: {type(error).__name__}.") from error
