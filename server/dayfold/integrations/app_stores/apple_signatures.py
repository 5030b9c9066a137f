"""Verification of the JWS values that the App Store signs."""

import base64
from datetime import datetime

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from pydantic import AwareDatetime

from dayfold.integrations.app_stores.payloads import StorePayload
from dayfold.integrations.app_stores.protocol import StoreVerificationError

APPLE_ROOT_CA_G3_SHA256 = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"
RECEIPT_SIGNER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_AUTHORITY_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")


class SignedPayload(StorePayload):
    signed_date: AwareDatetime


def verify_jws(jws: str, root_fingerprint: str) -> bytes:
    """Return the payload of `jws` if it chains to the root with SHA-256 `root_fingerprint`."""
    try:
        chain = [
            x509.load_der_x509_certificate(base64.b64decode(certificate))
            for certificate in jwt.get_unverified_header(jws).get("x5c", [])
        ]
        public_key = _verify_chain(chain, root_fingerprint)
        payload: bytes = jwt.PyJWS().decode(jws, jwt.Key.load(public_key, "ES256"))
    except (
        jwt.PyJWTError,
        x509.ExtensionNotFound,
        x509.InvalidVersion,
        InvalidSignature,
        UnsupportedAlgorithm,
        TypeError,
        ValueError,
    ) as error:
        raise StoreVerificationError(f"JWS verification raised {type(error).__name__}") from error
    _verify_validity(chain, SignedPayload.parse_json(payload).signed_date)
    return payload


def _verify_chain(chain: list[x509.Certificate], root_fingerprint: str) -> EllipticCurvePublicKey:
    if len(chain) != 3:
        raise StoreVerificationError(f"x5c must hold 3 certificates, got {len(chain)}")
    leaf, intermediate, root = chain
    if root.fingerprint(hashes.SHA256()).hex() != root_fingerprint:
        raise StoreVerificationError("x5c does not end in the pinned root certificate")
    intermediate.verify_directly_issued_by(root)
    leaf.verify_directly_issued_by(intermediate)
    # The same root also issues developers' certificates, which lack these extensions.
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_AUTHORITY_OID)
    leaf.extensions.get_extension_for_oid(RECEIPT_SIGNER_OID)
    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise StoreVerificationError("The leaf certificate must hold an elliptic-curve key")
    return public_key


def _verify_validity(chain: list[x509.Certificate], signed_at: datetime) -> None:
    for certificate in chain:
        if not certificate.not_valid_before_utc <= signed_at <= certificate.not_valid_after_utc:
            raise StoreVerificationError(f"A certificate is not valid at signedDate {signed_at}")
