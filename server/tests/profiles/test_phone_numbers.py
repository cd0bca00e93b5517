import pytest
from pydantic_core import PydanticCustomError

from dareecha.profiles.phone_numbers import normalize_phone_number


@pytest.mark.parametrize(
    "text",
    [
        "0300 0000000",
        "+92 0300 0000000",
        "۰۳۰۰ ۰۰۰۰۰۰۰",
        "٠٣٠٠٠٠٠٠٠٠٠",
        "0300-000 0000",
        "300 0000000",
        "923000000000",
        "0092 300 0000000",
        "+92 (0) 300 0000000",
        "\u202a+92\u00a0300\u20110000000\u202c",
    ],
)
def test_normalize_phone_number_reads_pakistani_mobile_formats(text):
    assert normalize_phone_number(text) == "+923000000000"


@pytest.mark.parametrize(
    ("text", "expected"),
    [("081 9201234", "+92819201234"), ("00968 9212 3456", "+96892123456")],
)
def test_normalize_phone_number_reads_landlines_and_other_countries(text, expected):
    assert normalize_phone_number(text) == expected


@pytest.mark.parametrize(
    "text", ["0300 000000", "0300 00000000", "+92 300 000000", "call me", "+", "+0123456789"]
)
def test_normalize_phone_number_refuses_invalid_numbers(text):
    with pytest.raises(PydanticCustomError):
        normalize_phone_number(text)
