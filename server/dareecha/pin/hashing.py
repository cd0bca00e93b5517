"""bcrypt over an HMAC of the PIN, so that a database copy alone cannot be brute-forced."""

import asyncio
import hmac

import bcrypt
from pydantic import SecretStr


def _compute_digest(pin: str, pepper: SecretStr) -> bytes:
    return hmac.new(pepper.get_secret_value().encode(), pin.encode(), "sha256").hexdigest().encode()


async def hash_pin(pin: str, *, pepper: SecretStr) -> str:
    pin_hash = await asyncio.to_thread(
        bcrypt.hashpw, _compute_digest(pin, pepper), bcrypt.gensalt()
    )
    return pin_hash.decode()


async def is_matching_pin(pin: str, *, pin_hash: str, pepper: SecretStr) -> bool:
    return await asyncio.to_thread(bcrypt.checkpw, _compute_digest(pin, pepper), pin_hash.encode())
