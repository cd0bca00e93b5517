import pytest

from tests.factories import create_user


@pytest.mark.parametrize(
    ("path", "expected_header"),
    [
        ("/me", "no-store"),
        ("/me/submissions", "no-store"),
        ("/notifications", "no-store"),
        ("/unknown", "no-store"),
        ("/opportunities", "no-cache"),
    ],
)
async def test_only_public_responses_may_be_stored(session, create_client, path, expected_header):
    client = await create_client(await create_user(session))

    assert (await client.get(path)).headers["cache-control"] == expected_header
