from datetime import date

import pytest

from tests.parsing.posts import POSTS, get_post_name, parse_fields

NOISE_FUNCTIONS = {
    "crlf": lambda text: text.replace("\n", "\r\n"),
    "non_breaking_spaces": lambda text: text.replace(" ", "\u00a0"),
    "direction_marks": lambda text: "\ufeff" + text.replace(" ", "\u200f \u200e"),
    "emoji": lambda text: "🔥 " + text.replace("\n", " 👩🏽‍🎓\n✅️ "),
    "repeated_spaces": lambda text: text.replace(" ", "  ").replace("\n", " \n\t"),
}


@pytest.mark.parametrize("post", POSTS, ids=get_post_name)
def test_parse_post_returns_expected_fields(post):
    fields = parse_fields(post["text"])

    assert {name: fields[name] for name in post["expected"]} == post["expected"]


@pytest.mark.parametrize("add_noise", NOISE_FUNCTIONS.values(), ids=NOISE_FUNCTIONS)
def test_parse_post_ignores_formatting_noise(add_noise):
    texts = [post["text"] for post in POSTS]

    assert [parse_fields(add_noise(text)) for text in texts] == list(map(parse_fields, texts))


def test_parse_post_ignores_letter_case():
    def parse_lower_case_fields(text):
        return {name: str(value).lower() for name, value in parse_fields(text).items()}

    assert [parse_lower_case_fields(post["text"].upper()) for post in POSTS] == [
        parse_lower_case_fields(post["text"]) for post in POSTS
    ]


@pytest.mark.parametrize(
    "written_date",
    [
        "9th March 2027",
        "9-Mar-2027",
        "09 March, 2027",
        "09-03-2027",
        "9/3/27",
        "9.3.2027",
        "2027-03-09",
        "March 9, 2027",
        "Mar. 9th",
        "9-Mar-27",
        "9 Mar '27",
        "9March2027",
        "Tuesday, the 9th of March",
        "9 March 11:59 PM",
        "9/3",
        "۹ مارچ ۲۰۲۷",
        "٩ مارچ",
    ],
)
def test_parse_post_reads_deadline_format(written_date):
    assert parse_fields(f"Last date: {written_date}")["deadline"] == "2027-03-09"


@pytest.mark.parametrize(
    "value",
    ["31 February 2027", "March 2027", "soon", "13/13/2027", "9 January 2027", "3 November"],
)
def test_parse_post_omits_unusable_deadline(value):
    assert parse_fields(f"Last date: {value}")["deadline"] is None


def test_parse_post_accepts_deadline_of_today():
    assert parse_fields("Last date: 10 January")["deadline"] == "2027-01-10"


def test_parse_post_moves_yearless_deadline_into_next_year():
    fields = parse_fields("Last date: 5 January", today=date(2026, 12, 20))

    assert fields["deadline"] == "2027-01-05"


def test_parse_post_returns_cleaned_text_as_description():
    text = (
        "*🎓 Coast Scholarship*\r\n\r\n\r\n_Full tuition_ for two years.\r\nForward to all groups"
    )

    assert parse_fields(text)["description"] == "Coast Scholarship\n\nFull tuition for two years."


def test_parse_post_truncates_description_to_submission_limit():
    description = parse_fields("word " * 2000)["description"]

    assert len(description) <= 5000
    assert description.endswith("word…")


def test_parse_post_omits_values_below_submission_limits():
    assert set(parse_fields("Hey").values()) == {None}


def test_parse_post_truncates_section_to_submission_limit():
    assert len(parse_fields("Eligibility: " + "word " * 600)["eligibility"]) <= 2000


def test_parse_post_keeps_symbols_that_are_not_emoji():
    assert parse_fields("Course № 7 at 40℃ ﷺ 🔥")["title"] == "Course No 7 at 40°C ﷺ"
