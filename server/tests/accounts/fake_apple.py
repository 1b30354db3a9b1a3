"""Apple's sign-in service at the HTTP level, built from its documentation, with keys of our own."""

from datetime import timedelta
from urllib.parse import parse_qsl
from uuid import uuid4

import httpx
import jwt
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from jwt.algorithms import RSAAlgorithm

from puddlehop.settings import AppleSettings

APPLE_URL = "https://appleid.apple.com"
BUNDLE_ID = "com.puddlehop.app"
SIGNING_KEYS = {key_id: rsa.generate_private_key(65537, 2048) for key_id in ("first", "second")}
CLIENT_KEY = ec.generate_private_key(ec.SECP256R1())
SETTINGS = AppleSettings(
    apple_team_id="TEAM123456",
    apple_key_id="KEY1234567",
    apple_private_key=CLIENT_KEY.private_bytes(
        Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()
    ).decode(),
)


class FakeApple:
    def __init__(self, clock):
        self.clock = clock
        self.published_key_id = "first"
        self.is_unreachable = False
        # A path that answers 200 with a page instead of JSON.
        self.broken_path = None
        self.key_request_count = 0
        self.subjects_by_code = {}
        self.active_refresh_tokens = set()

    def sign_token(self, claims, key_id=None, signing_key=None):
        """Sign `claims` over the defaults; a claim of None is left out."""
        key_id = key_id or self.published_key_id
        defaults = {
            "iss": APPLE_URL,
            "aud": BUNDLE_ID,
            "sub": "001.nora",
            "exp": self.clock.now() + timedelta(minutes=10),
            "email": "nora@example.com",
            "email_verified": True,
        }
        payload = {name: value for name, value in (defaults | claims).items() if value is not None}
        key = jwt.Key.load(signing_key or SIGNING_KEYS[key_id], "RS256")
        return jwt.encode(payload, key, "RS256", headers={"kid": key_id})

    def issue_code(self, subject="001.nora"):
        code = uuid4().hex
        self.subjects_by_code[code] = subject
        return code

    def handle_request(self, request):
        if self.is_unreachable:
            raise httpx.ConnectError("is_unreachable is set")
        if request.url.path == self.broken_path:
            return httpx.Response(200, html="<h1>Maintenance</h1>")
        if request.url == f"{APPLE_URL}/auth/keys":
            return self.list_keys()
        form = dict(parse_qsl(request.content.decode()))
        self.check_client(form)
        handlers = {"/auth/token": self.exchange_code, "/auth/revoke": self.revoke_token}
        return handlers[request.url.path](form)

    def check_client(self, form):
        secret = jwt.decode_complete(
            form["client_secret"],
            jwt.Key.load(CLIENT_KEY.public_key(), "ES256"),
            ["ES256"],
            audience=APPLE_URL,
            issuer=SETTINGS.apple_team_id,
            subject=BUNDLE_ID,
            options={"require": ["iat", "exp", "sub"], "verify_exp": False, "verify_iat": False},
        )
        assert secret["header"]["kid"] == SETTINGS.apple_key_id
        assert secret["payload"]["exp"] > self.clock.now().timestamp()
        assert form["client_id"] == BUNDLE_ID

    def list_keys(self):
        self.key_request_count += 1
        key = RSAAlgorithm.to_jwk(SIGNING_KEYS[self.published_key_id].public_key(), as_dict=True)
        metadata = {"kid": self.published_key_id, "alg": "RS256", "use": "sig"}
        return httpx.Response(200, json={"keys": [key | metadata]})

    def exchange_code(self, form):
        assert form["grant_type"] == "authorization_code"
        subject = self.subjects_by_code.pop(form["code"], None)
        if subject is None:
            return httpx.Response(400, json={"error": "invalid_grant"})
        tokens = {"refresh_token": uuid4().hex, "id_token": self.sign_token({"sub": subject})}
        self.active_refresh_tokens.add(tokens["refresh_token"])
        return httpx.Response(200, json=tokens)

    def revoke_token(self, form):
        assert form["token_type_hint"] == "refresh_token"
        self.active_refresh_tokens.discard(form["token"])
        return httpx.Response(200)
