from datetime import UTC, datetime

import pytest
import time_machine

from tests.submissions.requests import format_date, get_field_errors, submit_opportunity


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("title", " LDC    ", "too_short"),
        ("title", "   ", "required"),
        ("title", "x" * 121, "too_long"),
        ("title", "Field\x00Officer", "invalid_character"),
        ("description", "x" * 29, "too_short"),
        ("description", "x" * 5001, "too_long"),
        ("eligibility", "x" * 2001, "too_long"),
        ("benefits", "x" * 2001, "too_long"),
        ("howToApply", "x" * 2001, "too_long"),
        ("contact", "x" * 201, "too_long"),
        ("contact", "See http://example.org", "https_required"),
        ("contact", "javascript:void(0)", "https_required"),
        ("applyUrl", "http://example.org", "https_required"),
        ("applyUrl", "javascript:void(0)", "https_required"),
        ("applyUrl", "apply online", "invalid_url"),
        ("applyUrl", "https://example.org/" + "x" * 2000, "too_long"),
        ("applyUrl", " ", "apply_url_or_contact_required"),
        ("tags", [str(index) for index in range(11)], "too_many"),
        ("city", "atlantis", "unknown_location"),
        ("deadline", "2099-01-01T00:00:00Z", "invalid_date"),
        ("status", "live", "invalid"),
    ],
    ids=lambda value: str(value)[:30],
)
async def test_invalid_value_is_reported_on_its_field(user_client, field, value, expected_code):
    response = await submit_opportunity(user_client, **{field: value})

    assert get_field_errors(response) == {field: expected_code}


@pytest.mark.parametrize(
    ("field", "value", "expected_value"),
    [
        ("title", "  Field \n Officer\u00a0", "Field Officer"),
        ("title", "😀" * 120, "😀" * 120),
        ("description", "x" * 30, "x" * 30),
        ("description", "ی" * 5000, "ی" * 5000),
        ("eligibility", "  ", ""),
        ("applyUrl", " www.example.org/apply ", "https://www.example.org/apply"),
        ("applyUrl", "https://example.org/%D9%81?a=b+c", "https://example.org/%D9%81?a=b+c"),
        ("contact", "WhatsApp: https://example.org/chat", "WhatsApp: https://example.org/chat"),
        ("tags", [" Solar ", "solar", "IT"], ["Solar", "IT"]),
    ],
    ids=lambda value: str(value)[:30],
)
async def test_valid_value_is_stored_normalized(user_client, field, value, expected_value):
    response = await submit_opportunity(user_client, **{field: value})

    assert response.json()[field] == expected_value


async def test_overlong_tag_is_reported_by_index(user_client):
    response = await submit_opportunity(user_client, tags=["solar", "x" * 31])

    assert get_field_errors(response) == {"tags.1": "too_long"}


@pytest.mark.parametrize(("utc_hour", "expected_status"), [(18, 201), (19, 422)])
async def test_deadline_passes_at_pakistan_midnight(create_client, user, utc_hour, expected_status):
    with time_machine.travel(datetime(2030, 3, 1, utc_hour, tzinfo=UTC)):
        response = await submit_opportunity(await create_client(user), deadline="2030-03-01")

    assert response.status_code == expected_status


async def test_end_date_before_start_date_is_refused(user_client):
    response = await submit_opportunity(
        user_client, startDate=format_date(5), endDate=format_date(4)
    )

    assert get_field_errors(response) == {"endDate": "date_order"}


async def test_end_date_may_equal_start_date(user_client):
    response = await submit_opportunity(
        user_client, startDate=format_date(5), endDate=format_date(5)
    )

    assert response.status_code == 201


async def test_contact_replaces_the_link(user_client):
    response = await submit_opportunity(user_client, applyUrl=None, contact="0300 1234567")

    assert response.status_code == 201


async def test_government_program_requires_a_link(user_client):
    response = await submit_opportunity(
        user_client, category="government_program", applyUrl=None, contact="0300 1234567"
    )

    assert get_field_errors(response) == {"applyUrl": "official_link_required"}


async def test_empty_body_reports_every_required_field(user_client):
    response = await user_client.post("/opportunities", json={})

    assert set(get_field_errors(response)) == {
        *("category", "title", "description", "city", "mode", "deadline", "applyUrl")
    }
