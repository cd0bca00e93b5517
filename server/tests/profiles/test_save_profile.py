import pytest

from dareecha.clock import get_pakistan_date
from tests.profiles.requests import (
    EDUCATION_ENTRY,
    get_my_profile,
    list_field_errors,
    save_profile,
)


async def test_get_my_profile_returns_404_without_a_profile(user_client):
    response = await user_client.get("/me/profile")

    assert (response.status_code, response.json()["code"]) == (404, "profile_not_found")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/me/profile"),
        ("PUT", "/me/profile"),
        ("POST", "/me/profile/public-code"),
        ("GET", "/me/handle-availability?handle=abc"),
    ],
)
async def test_route_requires_a_session(client, method, path):
    assert (await client.request(method, path)).status_code == 401


async def test_save_profile_stores_every_field(user_client):
    values = {
        "dob": "2004-02-29",
        "gender": "female",
        "domicileDistrict": "kech",
        "education": [EDUCATION_ENTRY, EDUCATION_ENTRY | {"level": "master", "endYear": None}],
        "interests": ["scholarship", "Robotics"],
        "phone": "+923000000000",
        "socials": [{"platform": "website", "url": "https://example.org/me"}],
    }

    await save_profile(user_client, **values)

    profile = await get_my_profile(user_client)
    assert {name: profile[name] for name in values} == values


async def test_save_profile_replaces_education(user_client):
    await save_profile(user_client, education=[EDUCATION_ENTRY, EDUCATION_ENTRY])
    expected = [EDUCATION_ENTRY | {"level": "phd"}]

    await save_profile(user_client, education=expected)

    assert (await get_my_profile(user_client))["education"] == expected


async def test_save_profile_keeps_the_public_code(user_client):
    first_response = await save_profile(user_client)

    second_response = await save_profile(user_client, handle="renamed")

    assert second_response.json()["publicCode"] == first_response.json()["publicCode"]


async def test_share_url_is_the_public_page(user_client, settings):
    profile = (await save_profile(user_client)).json()

    assert profile["shareUrl"] == f"{settings.public_base_url}/p/{profile['publicCode']}"


async def test_every_field_starts_private(user_client):
    response = await save_profile(user_client)

    assert list(response.json()["visibility"].values()) == [False] * 8


@pytest.mark.parametrize("name", ["ماہ نور بلوچ", "李", "Zoë O'Neil", "می\u200cخان"])
async def test_save_profile_keeps_a_name_in_any_script(user_client, name):
    assert (await save_profile(user_client, displayName=name)).json()["displayName"] == name


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("handle", " @Sample_۱۲ ", "Sample_12"),
        ("displayName", " Sample \n User ", "Sample User"),
        ("phone", "۰۳۰۰ ۰۰۰۰۰۰۰", "+923000000000"),
        ("phone", " ", None),
        ("interests", ["Art", " art ", "job"], ["Art", "job"]),
        (
            "socials",
            [{"platform": "github", "url": "example.org/me"}],
            [{"platform": "github", "url": "https://example.org/me"}],
        ),
    ],
)
async def test_save_profile_normalizes_input(user_client, field, value, expected):
    assert (await save_profile(user_client, **{field: value})).json()[field] == expected


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"handle": "ab"}, ("handle", "too_short")),
        ({"handle": "a" * 21}, ("handle", "too_long")),
        ({"handle": "two words"}, ("handle", "invalid_handle")),
        ({"handle": "s\u0430mple"}, ("handle", "invalid_handle")),
        ({"displayName": " "}, ("displayName", "required")),
        ({"displayName": "..."}, ("displayName", "invalid_name")),
        ({"displayName": "a\x00b"}, ("displayName", "invalid_character")),
        ({"city": "all-balochistan"}, ("city", "unknown_location")),
        ({"domicileDistrict": "atlantis"}, ("domicileDistrict", "unknown_location")),
        ({"dob": get_pakistan_date().replace(2099, 1, 1).isoformat()}, ("dob", "dob_not_past")),
        ({"phone": "0300"}, ("phone", "invalid_phone")),
        ({"interests": ["a" * 31]}, ("interests.0", "too_long")),
        ({"interests": [str(index) for index in range(21)]}, ("interests", "too_many")),
        ({"education": [EDUCATION_ENTRY] * 11}, ("education", "too_many")),
        (
            {"education": [EDUCATION_ENTRY | {"endYear": 2020}]},
            ("education.0.endYear", "year_order"),
        ),
        (
            {"socials": [{"platform": "x", "url": "http://example.org"}]},
            ("socials.0.url", "https_required"),
        ),
        ({"visibility": {"domicileDistrict": True}}, ("visibility.domicileDistrict", "invalid")),
        ({"visibility": {"phone": "yes"}}, ("visibility.phone", "invalid")),
        ({"completedStep": 8}, ("completedStep", "invalid")),
        ({"publicCode": "AAAAAAAA"}, ("publicCode", "invalid")),
    ],
)
async def test_save_profile_refuses_invalid_input(user_client, overrides, expected):
    assert list_field_errors(await save_profile(user_client, **overrides)) == [expected]
