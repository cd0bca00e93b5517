from datetime import date

import pytest

from dareecha.profiles.models import Education
from tests.factories import create_profile, create_user

FIELD_TEXTS = {
    "displayName": "&lt;b&gt;Sample Name",
    "city": "Turbat",
    "dob": "29 February 2004",
    "gender": "Female",
    "phone": "+923000000000",
    "education": "Coast College",
    "interests": "robotics",
    "socials": "https://example.org/me",
}


@pytest.fixture
def get_page(client, session):
    async def get_profile_page(**overrides):
        education = Education(
            position=0, institution="Coast College", level="matric", field="", start_year=2020
        )
        await create_profile(
            session,
            user=await create_user(session),
            public_code="ABCD2345",
            display_name="<b>Sample Name",
            dob=date(2004, 2, 29),
            gender="female",
            phone="+923000000000",
            education=[education],
            interests=["job", "robotics"],
            socials=[{"platform": "LinkedIn", "url": "https://example.org/me"}],
            **overrides,
        )
        return await client.get("/p/abcd2345")

    return get_profile_page


@pytest.mark.parametrize("field_name", FIELD_TEXTS)
async def test_page_shows_only_public_field(get_page, field_name):
    response = await get_page(visibility={field_name: True})

    assert [name for name, text in FIELD_TEXTS.items() if text in response.text] == [field_name]


async def test_link_is_not_labelled_with_its_claimed_platform(get_page):
    response = await get_page(visibility={"socials": True})

    assert "LinkedIn" not in response.text


async def test_page_is_neither_cached_nor_indexed(get_page):
    response = await get_page()

    assert response.status_code == 200
    assert response.headers["Cache-Control"] == "no-store"
    assert "noindex" in response.headers["X-Robots-Tag"]


async def test_page_of_incomplete_profile_is_html_404(get_page):
    response = await get_page(completed_step=6)

    assert response.status_code == 404
    assert "find this ID</h1>" in response.text
