"""The server's own JWTs. The audience keeps one kind of token from being used as another."""

from typing import Any

import jwt

from dareecha.settings import Settings

TOKEN_ALGORITHM = "HS256"
MAX_TOKEN_LENGTH = 2000


def encode_token(claims: dict[str, object], *, settings: Settings, audience: str) -> str:
    secret = settings.session_secret.get_secret_value()
    return jwt.encode({**claims, "aud": audience}, secret, TOKEN_ALGORITHM)


def decode_token(token: str, *, settings: Settings, audience: str) -> dict[str, Any] | None:
    """Return the claims, or None if `token` is malformed, expired or for another audience."""
    secret = settings.session_secret.get_secret_value()
    try:
        return jwt.decode(token, secret, [TOKEN_ALGORITHM], audience=audience)
    except jwt.InvalidTokenError:
        return None
