"""ID token validation, as in OpenID Connect Core 1.0, section 3.1.3.7."""

from datetime import timedelta
from typing import Annotated

import jwt
from pydantic import BaseModel, Field, ValidationError

from dareecha.auth.errors import SignInFailedError

MAX_CLOCK_SKEW = timedelta(seconds=60)
_SIGNATURE_ALGORITHMS = [
    "RS256",
    "RS384",
    "RS512",
    "PS256",
    "PS384",
    "PS512",
    "ES256",
    "ES384",
    "ES512",
    "EdDSA",
]


class Identity(BaseModel):
    subject: Annotated[str, Field(validation_alias="sub", max_length=255, pattern=r"^[^\x00]+$")]
    # Seconds since the epoch at which the user last entered their credentials.
    auth_time: float | None = None
    authorized_party: Annotated[str | None, Field(validation_alias="azp")] = None


def _find_signing_key(id_token: str, key_set: jwt.PyJWKSet) -> jwt.PyJWK:
    key_id = jwt.get_unverified_header(id_token).get("kid")
    for key in key_set.keys:
        # A provider with a single signing key may omit `kid`.
        if key.public_key_use in (None, "sig") and key_id in (None, key.key_id):
            return key
    raise SignInFailedError("ID token's kid is not in the provider's key set")


def validate_id_token(
    id_token: str, *, key_set: jwt.PyJWKSet, issuer: str, client_id: str
) -> Identity:
    try:
        claims = jwt.decode(
            id_token,
            _find_signing_key(id_token, key_set),
            _SIGNATURE_ALGORITHMS,
            issuer=issuer,
            audience=client_id,
            leeway=MAX_CLOCK_SKEW,
            options={"require": ["exp", "iat", "sub"]},
        )
        identity = Identity.model_validate(claims)
    except (jwt.PyJWTError, ValidationError) as error:
        raise SignInFailedError(f"ID token is invalid: {type(error).__name__}") from None
    if identity.authorized_party not in (None, client_id):
        raise SignInFailedError("ID token's azp differs from OIDC_CLIENT_ID")
    return identity
