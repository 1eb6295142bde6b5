"""Signs transactions and notifications as the App Store does, with a generated chain."""

from base64 import b64encode
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

from holdall.clock import get_now

CERTIFICATE_VALIDITY = timedelta(days=730)
DER_NULL = b"\x05\x00"


@dataclass(frozen=True)
class Identity:
    key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate


def create_identity(name: str, issuer: Identity | None, marker_oid: str | None) -> Identity:
    key = ec.generate_private_key(ec.SECP256R1())
    subject = x509.Name.from_rfc4514_string(f"CN={name}")
    builder = x509.CertificateBuilder(
        issuer_name=issuer.certificate.subject if issuer else subject,
        subject_name=subject,
        public_key=key.public_key(),
        serial_number=x509.random_serial_number(),
    )
    builder = builder.not_valid_before(get_now() - CERTIFICATE_VALIDITY)
    builder = builder.not_valid_after(get_now() + CERTIFICATE_VALIDITY)
    if marker_oid:
        extension = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), DER_NULL)
        builder = builder.add_extension(extension, critical=False)
    return Identity(key, builder.sign(issuer.key if issuer else key, hashes.SHA256()))


class FakeAppStore:
    def __init__(self) -> None:
        self.root = create_identity("Root", None, None)
        self.intermediate = create_identity("Intermediate", self.root, "1.2.840.113635.100.6.2.1")
        self.leaf = create_identity("Leaf", self.intermediate, "1.2.840.113635.100.6.11.1")
        self.chain_length = 3
        self._start_time = get_now().replace(microsecond=0)
        self._signature_count = 0

    def get_time(self, days: int) -> datetime:
        return self._start_time + timedelta(days=days)

    def get_epoch_ms(self, days: int) -> int:
        return int(self.get_time(days).timestamp()) * 1000

    def sign_transaction(self, account_id: str, **overrides: Any) -> str:
        """Return a monthly transaction that started 10 days ago and ends in 20."""
        transaction = {
            "bundleId": "app.holdall",
            "environment": "Production",
            "originalTransactionId": "1000",
            "productId": "holdall.plus.monthly",
            "purchaseDate": self.get_epoch_ms(-10),
            "expiresDate": self.get_epoch_ms(20),
            "appAccountToken": account_id,
        }
        return self.sign_payload(transaction | overrides)

    def sign_notification(self, notification_type: str, transaction: str, **renewal: Any) -> str:
        data = {
            "signedTransactionInfo": transaction,
            "signedRenewalInfo": self.sign_payload({"autoRenewStatus": 1} | renewal),
        }
        return self.sign_payload({"notificationType": notification_type, "data": data})

    def sign_payload(self, payload: dict[str, Any]) -> str:
        """Each signature has a later signedDate than the previous one."""
        self._signature_count += 1
        signed_date = self.get_epoch_ms(0) + self._signature_count
        chain = [
            b64encode(identity.certificate.public_bytes(Encoding.DER)).decode()
            for identity in (self.leaf, self.intermediate, self.root)
        ]
        return jwt.encode(
            {"signedDate": signed_date} | payload,
            jwt.Key.load(self.leaf.key, "ES256"),
            headers={"x5c": chain[: self.chain_length]},
        )
