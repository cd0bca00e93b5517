import pytest

from dareecha.opportunities.enums import Category, Mode
from dareecha.profiles.enums import EducationLevel, Gender
from dareecha.web_pages.localization import POLICIES, STRINGS


def get_structure(value):
    if isinstance(value, dict):
        return {key: get_structure(item) for key, item in value.items()}
    return [get_structure(item) for item in value] if isinstance(value, list) else None


@pytest.mark.parametrize("name", ["privacy", "posting-rules", "delete-account"])
@pytest.mark.parametrize(("language", "direction"), [("en", "ltr"), ("ur", "rtl")])
async def test_policy_page_is_served_in_requested_language(client, name, language, direction):
    response = await client.get(f"/{name}?lang={language}")

    assert f'<html lang="{language}" dir="{direction}">' in response.text
    assert f"<h1>{POLICIES[language][name]['title']}</h1>" in response.text
    assert len(response.content) < 15_000


async def test_policy_page_uses_english_for_unknown_language(client):
    assert '<html lang="en"' in (await client.get("/privacy?lang=fr")).text


async def test_policy_page_shows_support_contact(client, override_settings):
    override_settings(support_contact="help@example.org")

    assert "help@example.org" in (await client.get("/delete-account")).text


@pytest.mark.parametrize("locales", [STRINGS, POLICIES], ids=["strings", "policies"])
def test_locales_have_same_keys(locales):
    assert get_structure(locales["ur"]) == get_structure(locales["en"])


@pytest.mark.parametrize(
    ("table", "enum"),
    [
        ("categories", Category),
        ("modes", Mode),
        ("genders", Gender),
        ("education_levels", EducationLevel),
    ],
)
def test_strings_name_every_enum_value(table, enum):
    assert set(STRINGS["en"][table]) == set(enum)
