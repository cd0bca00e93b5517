"""Requests to the OpenID Connect provider.

Nothing is cached: a user signs in rarely, and an outage or a rotated key then shows at once.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated
from urllib.parse import quote

import httpx2
import jwt
import structlog
from fastapi import Depends
from pydantic import BaseModel, ValidationError

from dareecha.auth.errors import ProviderUnavailableError, SignInFailedError
from dareecha.auth.id_tokens import Identity, validate_id_token
from dareecha.auth.schemas import AuthorizationCode
from dareecha.settings import ServiceUrl, Settings

# For all the requests of one API call. The app's own timeout is 15 seconds.
PROVIDER_TIMEOUT_SECONDS = 10

_SSL_CONTEXT = httpx2.create_ssl_context()

logger = structlog.get_logger()


class ProviderMetadata(BaseModel):
    issuer: str
    authorization_endpoint: ServiceUrl
    token_endpoint: ServiceUrl
    jwks_uri: ServiceUrl


class _TokenResponse(BaseModel):
    id_token: str


class _KeySetResponse(BaseModel):
    keys: list[dict[str, object]]


async def open_provider_client() -> AsyncIterator[httpx2.AsyncClient]:
    async with httpx2.AsyncClient(verify=_SSL_CONTEXT, timeout=PROVIDER_TIMEOUT_SECONDS) as client:
        yield client


ProviderClient = Annotated[httpx2.AsyncClient, Depends(open_provider_client)]


@asynccontextmanager
async def _convert_provider_errors() -> AsyncIterator[None]:
    try:
        async with asyncio.timeout(PROVIDER_TIMEOUT_SECONDS):
            yield
    except (httpx2.HTTPError, TimeoutError, ValidationError, jwt.PyJWKSetError) as error:
        # A ValidationError's text quotes the response body, which can hold tokens.
        cause = error.title if isinstance(error, ValidationError) else str(error)
        logger.warning("provider_unavailable", error_type=type(error).__name__, cause=cause)
        raise ProviderUnavailableError("OpenID Connect provider gave no valid response") from None


async def _fetch_document(client: httpx2.AsyncClient, url: str) -> bytes:
    response = await client.get(url)
    return response.raise_for_status().content


async def fetch_provider_metadata(
    client: httpx2.AsyncClient, *, settings: Settings
) -> ProviderMetadata:
    issuer = settings.oidc_issuer.rstrip("/")
    async with _convert_provider_errors():
        document = await _fetch_document(client, f"{issuer}/.well-known/openid-configuration")
        metadata = ProviderMetadata.model_validate_json(document)
    if metadata.issuer.rstrip("/") != issuer:
        raise ProviderUnavailableError(
            f"discovered issuer {metadata.issuer!r} differs from OIDC_ISSUER {issuer!r}"
        )
    return metadata


def _build_client_auth(settings: Settings) -> httpx2.Auth:
    if settings.oidc_client_secret is None:
        return httpx2.Auth()
    # RFC 6749, section 2.3.1: both parts are percent-encoded before Basic encoding.
    secret = settings.oidc_client_secret.get_secret_value()
    return httpx2.BasicAuth(quote(settings.oidc_client_id, safe=""), quote(secret, safe=""))


async def _exchange_code(
    client: httpx2.AsyncClient, *, settings: Settings, url: str, authorization: AuthorizationCode
) -> str:
    form = {
        "grant_type": "authorization_code",
        "client_id": settings.oidc_client_id,
        **authorization.model_dump(by_alias=False),
    }
    response = await client.post(url, data=form, auth=_build_client_auth(settings))
    if response.status_code == httpx2.codes.BAD_REQUEST:
        raise SignInFailedError("provider refused code, codeVerifier or redirectUri")
    return _TokenResponse.model_validate_json(response.raise_for_status().content).id_token


async def fetch_identity(
    client: httpx2.AsyncClient, *, settings: Settings, authorization: AuthorizationCode
) -> Identity:
    """Exchange the code and validate its ID token. Call with no database transaction open."""
    async with _convert_provider_errors():
        metadata = await fetch_provider_metadata(client, settings=settings)
        key_set_document = await _fetch_document(client, metadata.jwks_uri)
        key_set = jwt.PyJWKSet(_KeySetResponse.model_validate_json(key_set_document).keys)
        id_token = await _exchange_code(
            client, settings=settings, url=metadata.token_endpoint, authorization=authorization
        )
    return validate_id_token(
        id_token, key_set=key_set, issuer=metadata.issuer, client_id=settings.oidc_client_id
    )
