"""Generated keys and certificate chains in the formats that the stores use."""

import base64
from datetime import UTC, datetime

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
ASN1_NULL = b"\x05\x00"


def generate_ec_key():
    return ec.generate_private_key(ec.SECP256R1())


class Signer:
    """A key with a certificate from `issuer`, or a self-signed one."""

    def __init__(self, common_name, issuer=None, extension_oid=None):
        self.key = generate_ec_key()
        self.name = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, common_name)])
        builder = x509.CertificateBuilder(
            issuer_name=(issuer or self).name,
            subject_name=self.name,
            public_key=self.key.public_key(),
            serial_number=x509.random_serial_number(),
            not_valid_before=datetime(2026, 1, 1, tzinfo=UTC),
            not_valid_after=datetime(2030, 1, 1, tzinfo=UTC),
        )
        if extension_oid:
            extension = x509.UnrecognizedExtension(x509.ObjectIdentifier(extension_oid), ASN1_NULL)
            builder = builder.add_extension(extension, critical=False)
        certificate = builder.sign((issuer or self).key, hashes.SHA256())
        self.fingerprint = certificate.fingerprint(hashes.SHA256()).hex()
        encoded_certificate = base64.b64encode(certificate.public_bytes(Encoding.DER)).decode()
        self.chain = [encoded_certificate, *(issuer.chain if issuer else [])]

    def sign_payload(self, payload, chain=None):
        key = jwt.Key.load(self.key, "ES256")
        return jwt.encode(payload, key, headers={"x5c": chain or self.chain})


def create_apple_chain():
    """Return root, intermediate and leaf signers with the App Store's extensions."""
    root = Signer("Root")
    intermediate = Signer("Intermediate", root, INTERMEDIATE_OID)
    return root, intermediate, Signer("Leaf", intermediate, LEAF_OID)
