"""Verification of the JSON Web Signatures that the App Store issues."""

from base64 import b64decode
from datetime import datetime
from typing import TypeVar

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from pydantic import AwareDatetime, Field

from holdall.billing.verifier import InvalidPurchaseError
from holdall.schemas import ApiModel

LEAF_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

VERIFICATION_ERRORS = (
    jwt.PyJWTError,
    InvalidSignature,
    UnsupportedAlgorithm,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
    TypeError,
    ValueError,
)


class SignedHeader(ApiModel):
    certificates: tuple[str, str, str] = Field(alias="x5c")


class SignedPayload(ApiModel):
    signed_date: AwareDatetime


PayloadT = TypeVar("PayloadT", bound=SignedPayload)


def decode_signed_data(
    token: str, root: x509.Certificate, payload_type: type[PayloadT]
) -> PayloadT:
    """Return the payload of `token` if its certificate chain leads to `root`."""
    try:
        header = SignedHeader.model_validate(jwt.get_unverified_header(token))
        # The third certificate is the sender's claim of the root, and is never trusted.
        leaf, intermediate = (
            x509.load_der_x509_certificate(b64decode(encoded))
            for encoded in header.certificates[:2]
        )
        _verify_chain(leaf, intermediate, root)
        payload = payload_type.model_validate(jwt.decode(token, _load_signing_key(leaf)))
    except VERIFICATION_ERRORS as error:
        raise InvalidPurchaseError(
            "The data is not a Holdall Plus record signed by the App Store."
        ) from error
    chain = (leaf, intermediate, root)
    # A restored transaction can be older than the validity period of its leaf certificate.
    if not all(_is_valid_at(certificate, payload.signed_date) for certificate in chain):
        raise InvalidPurchaseError("A certificate was not valid at signedDate.")
    return payload


def _verify_chain(
    leaf: x509.Certificate, intermediate: x509.Certificate, root: x509.Certificate
) -> None:
    intermediate.verify_directly_issued_by(root)
    leaf.verify_directly_issued_by(intermediate)
    # The root also issues certificates to developers. Only the App Store's have these extensions.
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)
    leaf.extensions.get_extension_for_oid(LEAF_OID)


def _load_signing_key(leaf: x509.Certificate) -> jwt.Key:
    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise TypeError("The leaf certificate has no elliptic curve key.")
    return jwt.Key.load(public_key, "ES256")


def _is_valid_at(certificate: x509.Certificate, instant: datetime) -> bool:
    return certificate.not_valid_before_utc <= instant <= certificate.not_valid_after_utc
