"""An in-process OpenID Connect provider whose responses a test can alter."""

import time
from urllib.parse import parse_qsl

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from httpx2 import AsyncClient, MockTransport, Response
from jwt.algorithms import RSAAlgorithm

from dareecha.auth.provider import open_provider_client

SIGNING_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
AUTHORIZATION = {"code": "code-1", "codeVerifier": "v" * 43, "redirectUri": "dareecha://callback"}
DISCOVERY_PATH = "/.well-known/openid-configuration"


class FakeProvider:
    def __init__(self, app, settings):
        self.engine = app.state.engine
        self.settings = settings
        self.signing_key = SIGNING_KEY
        self.algorithm = "RS256"
        self.headers = {"kid": "key-1"}
        # A value of None removes the claim.
        self.claims = {}
        self.metadata = {}
        # Path -> the Response to return or the exception to raise.
        self.failures = {}
        self.requests = {}
        self.checked_out_connection_counts = []
        client = AsyncClient(transport=MockTransport(self.handle_request))
        app.dependency_overrides[open_provider_client] = lambda: client

    def get_token_form(self):
        return dict(parse_qsl(self.requests["/token"].content.decode()))

    def encode_id_token(self):
        now = int(time.time())
        claims = {
            "iss": self.settings.oidc_issuer,
            "aud": self.settings.oidc_client_id,
            "sub": "subject-1",
            "iat": now,
            "exp": now + 300,
            "auth_time": now,
        } | self.claims
        present_claims = {name: value for name, value in claims.items() if value is not None}
        return jwt.encode(present_claims, self.signing_key, self.algorithm, self.headers)

    def build_document(self, path):
        issuer = self.settings.oidc_issuer
        if path == "/token":
            return {"id_token": self.encode_id_token()}
        if path == "/keys":
            key = RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
            return {"keys": [key | {"kid": "key-1", "use": "sig"}]}
        return {
            "issuer": issuer,
            "authorization_endpoint": f"{issuer}/authorize",
            "token_endpoint": f"{issuer}/token",
            "jwks_uri": f"{issuer}/keys",
        } | self.metadata

    def handle_request(self, request):
        path = request.url.path
        self.requests[path] = request
        self.checked_out_connection_counts.append(self.engine.pool.checkedout())
        failure = self.failures.get(path)
        if isinstance(failure, Exception):
            raise failure
        return failure or Response(200, json=self.build_document(path))


async def sign_in(client):
    return await client.post("/auth/session", json=AUTHORIZATION)


def build_bearer_headers(token):
    return {"Authorization": f"Bearer {token}"}
