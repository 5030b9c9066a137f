"""OpenID Connect: signing keys and ID tokens."""

import jwt
from fastapi import APIRouter
from jwt.algorithms import RSAAlgorithm

from dev.emulators.errors import Json
from dev.emulators.oauth.grants import Grant
from dev.emulators.oauth.keys import get_key_id
from dev.emulators.oauth.vendors import MICROSOFT, Vendor
from dev.emulators.state import Emulators, EmulatorState

ID_TOKEN_LIFETIME_SECONDS = 3600


def create_id_token(emulators: Emulators, vendor: Vendor, grant: Grant) -> str:
    issued_at = int(emulators.clock.get_now().timestamp())
    claims = {
        "iss": vendor.issuer,
        "aud": grant.client_id,
        "iat": issued_at,
        "exp": issued_at + ID_TOKEN_LIFETIME_SECONDS,
        "nonce": grant.nonce,
        **vendor.build_claims(grant.address),
        **emulators.id_token_claims.get(grant.address, {}),
    }
    return jwt.encode(
        {name: value for name, value in claims.items() if value is not None},
        jwt.Key.load(emulators.signing_key, "RS256"),
        headers={"kid": get_key_id(emulators.signing_key)},
    )


def create_openid_router(vendor: Vendor) -> APIRouter:
    router = APIRouter()

    @router.get(vendor.keys_path)
    async def get_keys(emulators: EmulatorState) -> Json:
        key = emulators.signing_key
        public_key = RSAAlgorithm.to_jwk(key.public_key(), as_dict=True)
        algorithm = {} if vendor is MICROSOFT else {"alg": "RS256"}
        return {"keys": [{**public_key, **algorithm, "kid": get_key_id(key), "use": "sig"}]}

    return router
