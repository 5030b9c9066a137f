"""Stubs of the stores' HTTP APIs, written from their documentation."""

import base64
import json
from datetime import UTC, datetime

import httpx2
import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

from dayfold.integrations.app_stores.settings import AppleStoreSettings, GoogleStoreSettings
from dev.emulators.oauth.keys import encode_private_key
from tests.support.signing_keys import create_apple_chain, generate_ec_key

APPLE_ROOT, APPLE_INTERMEDIATE, APPLE_LEAF = create_apple_chain()
APPLE_SETTINGS = AppleStoreSettings(
    bundle_id="app.dayfold",
    issuer_id="issuer-id",
    key_id="key-id",
    private_key=encode_private_key(generate_ec_key()),
)
GOOGLE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
GOOGLE_SETTINGS = GoogleStoreSettings(
    package_name="app.dayfold",
    service_account_email="billing@dayfold.example",
    private_key=encode_private_key(GOOGLE_KEY),
    notification_audience="https://api.dayfold.example/subscription/notifications/google",
)


def convert_to_milliseconds(year, month, day):
    return int(datetime(year, month, day, tzinfo=UTC).timestamp() * 1000)


class AppleStoreStub:
    """Holds one subscription, whose fields a test may change."""

    def __init__(self, account_token):
        self.requests = []
        self.response_status_code = 200
        self.status = 1
        signed_date = convert_to_milliseconds(2027, 1, 12)
        self.renewal = {"signedDate": signed_date, "autoRenewStatus": 1}
        self.transaction = {
            "signedDate": signed_date,
            "bundleId": "app.dayfold",
            "environment": "Production",
            "originalTransactionId": "2000001",
            "productId": "app.dayfold.worklife.month",
            "expiresDate": convert_to_milliseconds(2027, 2, 12),
            "appAccountToken": str(account_token),
        }

    def sign_transaction(self):
        return APPLE_LEAF.sign_payload(self.transaction)

    def build_notification(self, signer=APPLE_LEAF):
        data = {"signedTransactionInfo": self.sign_transaction()}
        payload = {"signedDate": self.transaction["signedDate"], "data": data}
        return {"signedPayload": signer.sign_payload(payload)}

    def handle_request(self, request):
        self.requests.append(request)
        last_transaction = {
            "originalTransactionId": self.transaction["originalTransactionId"],
            "status": self.status,
            "signedTransactionInfo": self.sign_transaction(),
            "signedRenewalInfo": APPLE_LEAF.sign_payload(self.renewal),
        }
        body = {"data": [{"lastTransactions": [last_transaction]}]}
        return httpx2.Response(self.response_status_code, json=body)


class PlayStoreStub:
    def __init__(self, account_token):
        self.purchases = {}
        self.acknowledged_paths = []
        self.token_status_code = 200
        self._account_token = str(account_token)

    def add_purchase(self, purchase_token, state="ACTIVE", items=None, **fields):
        self.purchases[purchase_token] = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "externalAccountIdentifiers": {"obfuscatedExternalAccountId": self._account_token},
            "lineItems": items or [build_line_item()],
            **fields,
        }

    def handle_request(self, request):
        path = request.url.path
        if path == "/token":
            token = {"access_token": "play-access-token", "expires_in": 3600}
            return httpx2.Response(self.token_status_code, json=token)
        if path == "/oauth2/v3/certs":
            key = RSAAlgorithm.to_jwk(GOOGLE_KEY.public_key(), as_dict=True)
            return httpx2.Response(200, json={"keys": [{**key, "kid": "key-id"}]})
        if request.headers["Authorization"] != "Bearer play-access-token":
            return httpx2.Response(401)
        purchase = self.purchases.get(path.rpartition("/")[2].removesuffix(":acknowledge"))
        if purchase is None:
            return httpx2.Response(400)
        if request.method == "POST":
            purchase["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
            self.acknowledged_paths.append(path.partition("/purchases/")[2])
            return httpx2.Response(204)
        return httpx2.Response(200, json=purchase)


def build_line_item(**fields):
    return {
        "productId": "starter",
        "offerDetails": {"basePlanId": "year"},
        "expiryTime": "2028-01-12T00:00:00Z",
        "latestSuccessfulOrderId": "GPA.1",
        **fields,
    }


def build_play_notification(purchase_token, key=GOOGLE_KEY, **claim_overrides):
    """Return the `json` and `headers` arguments of a Pub/Sub push request."""
    claims = {
        "iss": "https://accounts.google.com",
        "sub": "1001",
        "aud": GOOGLE_SETTINGS.notification_audience,
        "exp": datetime(2030, 1, 1, tzinfo=UTC),
        "email": GOOGLE_SETTINGS.service_account_email,
        "email_verified": True,
        **claim_overrides,
    }
    token = jwt.encode(claims, jwt.Key.load(key, "RS256"), headers={"kid": "key-id"})
    data = json.dumps({"subscriptionNotification": {"purchaseToken": purchase_token}})
    return {
        "json": {"message": {"data": base64.b64encode(data.encode()).decode()}},
        "headers": {"Authorization": f"Bearer {token}"},
    }
