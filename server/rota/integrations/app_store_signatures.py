"""Verifies the JWS format in which the App Store signs transactions and notifications."""

from dataclasses import dataclass
from datetime import datetime
from functools import lru_cache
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


@dataclass(frozen=True)
class VerifiedChain:
    leaf_key: jwt.Key
    # The period in which all three certificates are valid.
    valid_from: datetime
    valid_until: datetime


# The App Store signs every payload with one of a few chains. A failure is not cached.
@lru_cache(maxsize=16)
def verify_chain(leaf_der: bytes, intermediate_der: bytes, root: x509.Certificate) -> VerifiedChain:
    """Raise unless the leaf leads through the intermediate to `root`."""
    leaf, intermediate = map(x509.load_der_x509_certificate, (leaf_der, intermediate_der))
    chain = [leaf, intermediate, root]
    valid_from = max(certificate.not_valid_before_utc for certificate in chain)
    valid_until = min(certificate.not_valid_after_utc for certificate in chain)
    verifier = (
        verification.PolicyBuilder()
        .store(verification.Store([root]))
        .time(valid_from)
        .extension_policies(
            ca_policy=verification.ExtensionPolicy.webpki_defaults_ca(),
            ee_policy=verification.ExtensionPolicy.permit_all(),
        )
        .build_client_verifier()
    )
    if verifier.verify(leaf, [intermediate]).chain != chain:
        raise InvalidReceiptError("x5c[0] is not issued by x5c[1].")
    if not has_extension(leaf, LEAF_OID) or not has_extension(intermediate, INTERMEDIATE_OID):
        raise InvalidReceiptError("A certificate in x5c lacks its App Store extension.")
    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise InvalidReceiptError("x5c[0] has no elliptic-curve key.")
    return VerifiedChain(jwt.Key.load(public_key, ALGORITHM), valid_from, valid_until)


def decode_signed_payload(
    jws: str, payload_class: type[PayloadT], root: x509.Certificate
) -> PayloadT:
    try:
        unverified = jwt.decode_complete(jws, options={"verify_signature": False})
        header = SignatureHeader.model_validate(unverified["header"])
        signed_date = SignedPayload.model_validate(unverified["payload"]).signed_date
        chain = verify_chain(header.x5c[0], header.x5c[1], root)
        if not chain.valid_from <= parse_epoch_milliseconds(signed_date) <= chain.valid_until:
            raise InvalidReceiptError("signedDate is outside the validity period of x5c.")
        return payload_class.model_validate(jwt.decode(jws, chain.leaf_key, [ALGORITHM]))
    except DECODING_ERRORS as error:
        raise InvalidReceiptError(f"The JWS is invalid: {type(error).__name__}.") from error
