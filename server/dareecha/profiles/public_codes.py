"""The random code in a profile's share link."""

import re
import secrets

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.profiles.models import Profile
from dareecha.text import normalize_text

PUBLIC_CODE_LENGTH = 8
# Omits 0, 1, B, I, L, O, S, U and Z, which are misread as other characters.
PUBLIC_CODE_ALPHABET = "23456789ACDEFGHJKMNPQRTVWXY"
MAX_ATTEMPT_COUNT = 10


def generate_public_code() -> str:
    return "".join(secrets.choice(PUBLIC_CODE_ALPHABET) for _ in range(PUBLIC_CODE_LENGTH))


def normalize_public_code(text: str) -> str:
    """Return the stored form of a typed code: upper case, without separators."""
    return re.sub(r"[\W_]", "", normalize_text(text)).upper()


async def allocate_public_code(session: AsyncSession) -> str:
    """Return an unused code, reserved against concurrent allocation until the transaction ends."""
    for _ in range(MAX_ATTEMPT_COUNT):
        public_code = generate_public_code()
        await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(public_code))))
        if not await session.scalar(select(exists().where(Profile.public_code == public_code))):
            return public_code
    raise RuntimeError(f"no unused public code was found in {MAX_ATTEMPT_COUNT} attempts")
