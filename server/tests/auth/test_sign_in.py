import asyncio
from base64 import b64encode

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from httpx2 import ConnectError, ReadTimeout, Response
from pydantic import SecretStr

from dareecha.settings import get_settings
from tests.auth.provider import AUTHORIZATION, DISCOVERY_PATH, build_bearer_headers, sign_in


def get_error(response):
    return response.status_code, response.json()["code"]


async def test_config_comes_from_discovery(client, provider, settings):
    response = await client.get("/auth/config")

    assert response.json() == {
        "authorizationEndpoint": f"{settings.oidc_issuer}/authorize",
        "clientId": "dareecha-app",
    }


async def test_config_returns_503_when_the_provider_is_down(client, provider):
    provider.failures[DISCOVERY_PATH] = ConnectError("refused")

    assert get_error(await client.get("/auth/config")) == (503, "provider_unavailable")


@pytest.mark.parametrize(
    "metadata",
    [{"issuer": "https://other.example.org"}, {"token_endpoint": "http://example.org/token"}],
)
async def test_config_refuses_unsafe_metadata(client, provider, metadata):
    provider.metadata = metadata

    assert get_error(await client.get("/auth/config")) == (503, "provider_unavailable")


async def test_sign_in_returns_a_token_for_a_new_account(client, provider):
    body = (await sign_in(client)).json()

    response = await client.get("/me", headers=build_bearer_headers(body["token"]))

    assert response.json() == body["user"]


async def test_sign_in_finds_the_account_of_a_known_subject(client, provider, user):
    assert (await sign_in(client)).json()["user"]["id"] == str(user.id)


async def test_concurrent_first_sign_ins_create_one_account(client, provider):
    responses = await asyncio.gather(*(sign_in(client) for _ in range(5)))

    assert len({response.json()["user"]["id"] for response in responses}) == 1


async def test_sign_in_exchanges_the_code_with_its_verifier(client, provider):
    await sign_in(client)

    assert provider.get_token_form() == {
        "grant_type": "authorization_code",
        "client_id": "dareecha-app",
        "code": AUTHORIZATION["code"],
        "code_verifier": AUTHORIZATION["codeVerifier"],
        "redirect_uri": AUTHORIZATION["redirectUri"],
    }


async def test_confidential_client_sends_its_encoded_secret(app, client, provider, settings):
    confidential_settings = settings.model_copy(update={"oidc_client_secret": SecretStr("a+b")})
    app.dependency_overrides[get_settings] = lambda: confidential_settings

    await sign_in(client)

    expected_header = f"Basic {b64encode(b'dareecha-app:a%2Bb').decode()}"
    assert provider.requests["/token"].headers["Authorization"] == expected_header


async def test_sign_in_holds_no_connection_during_provider_requests(client, provider):
    await sign_in(client)

    assert provider.checked_out_connection_counts == [0, 0, 0]


async def test_refused_code_returns_403(client, provider):
    provider.failures["/token"] = Response(400, json={"error": "invalid_grant"})

    assert get_error(await sign_in(client)) == (403, "sign_in_failed")


@pytest.mark.parametrize("path", [DISCOVERY_PATH, "/keys", "/token"])
@pytest.mark.parametrize(
    "failure",
    [ReadTimeout("timeout"), Response(502), Response(200, text="<html>"), Response(200, json={})],
)
async def test_provider_failure_returns_503(client, provider, path, failure):
    provider.failures[path] = failure

    assert get_error(await sign_in(client)) == (503, "provider_unavailable")


@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://other.example.org"},
        {"aud": "other-client"},
        {"aud": ["dareecha-app", "other-client"], "azp": "other-client"},
        {"exp": 1},
        {"exp": None},
        {"sub": None},
        {"sub": ""},
        {"sub": "a\x00b"},
    ],
)
async def test_id_token_with_invalid_claims_is_refused(client, provider, claims):
    provider.claims = claims

    assert get_error(await sign_in(client)) == (403, "sign_in_failed")


@pytest.mark.parametrize(
    ("algorithm", "signing_key"),
    [
        ("RS256", rsa.generate_private_key(public_exponent=65537, key_size=2048)),
        ("HS256", "s" * 32),
        ("none", None),
    ],
)
async def test_id_token_with_another_signature_is_refused(client, provider, algorithm, signing_key):
    provider.algorithm, provider.signing_key = algorithm, signing_key

    assert get_error(await sign_in(client)) == (403, "sign_in_failed")


async def test_id_token_with_an_unknown_key_id_is_refused(client, provider):
    provider.headers = {"kid": "key-2"}

    assert get_error(await sign_in(client)) == (403, "sign_in_failed")


async def test_id_token_without_a_key_id_uses_the_only_key(client, provider):
    provider.headers = {}

    assert (await sign_in(client)).status_code == 200
