import pytest
from pydantic import ValidationError

from dareecha.fields import CalendarDate, HttpsUrl, remove_duplicate_tags
from dareecha.schemas import RequestModel


class ExampleRequest(RequestModel):
    url: HttpsUrl | None = None
    day: CalendarDate | None = None
    note: str | None = None


def get_error_code(**fields):
    with pytest.raises(ValidationError) as error:
        ExampleRequest(**fields)
    return error.value.errors()[0]["type"]


@pytest.mark.parametrize(
    ("text", "expected_url"),
    [
        (" www.example.org/apply ", "https://www.example.org/apply"),
        ("\u200fHTTPS://example.org", "https://example.org"),
        ("example.org:8443/apply", "https://example.org:8443/apply"),
        ("https://example.org/%D9%81?a=b+c", "https://example.org/%D9%81?a=b+c"),
    ],
)
def test_url_is_normalized(text, expected_url):
    assert ExampleRequest(url=text).url == expected_url


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("http://example.org", "https_required"),
        ("javascript:alert(1)", "https_required"),
        ("apply here", "invalid_url"),
        ("jobs@example.org", "invalid_url"),
        ("https://example.gov.pk@example.org", "invalid_url"),
        ("https://example.org\\.gov.pk", "invalid_url"),
    ],
)
def test_unsafe_url_is_refused_with_its_reason(text, expected_code):
    assert get_error_code(url=text) == expected_code


@pytest.mark.parametrize("value", ["2027-03-15T00:00:00-05:00", 1805068800, "1805068800"])
def test_timestamp_is_refused_as_a_date(value):
    assert get_error_code(day=value) == "invalid_date"


@pytest.mark.parametrize("text", ["a\x00b", "\ud800"])
def test_unstorable_character_is_refused(text):
    assert get_error_code(note=text) == "invalid_character"


def test_blank_optional_text_becomes_none():
    assert ExampleRequest(note=" \u00a0\u200b\n").note is None


def test_remove_duplicate_tags_ignores_case_and_arabic_letter_variants():
    tags = ["Python", "python", "\u06a9تاب", "\u0643تاب"]

    assert remove_duplicate_tags(tags) == ["Python", "\u06a9تاب"]
