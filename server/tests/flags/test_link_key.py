import pytest

from dareecha.flags.link_key import build_link_key

LINK = "https://example.org/apply?id=7"


@pytest.mark.parametrize(
    "url",
    [
        "https://example.org/apply/?utm_source=wa&id=7",
        "http://WWW.Example.org:443/apply?id=7&fbclid=x#form",
        "https://example.org/%61pply/index.php?lang=ur&id=7",
    ],
)
def test_build_link_key_is_equal_for_equivalent_urls(url):
    assert build_link_key(url) == build_link_key(LINK)


@pytest.mark.parametrize(
    "url",
    ["https://example.org/apply?id=8", "https://example.com/apply?id=7", f"{LINK}#/job/2"],
)
def test_build_link_key_differs_for_another_target(url):
    assert build_link_key(url) not in (build_link_key(LINK), None)


@pytest.mark.parametrize(
    "url",
    [
        "https://example.org",
        "https://example.org/?utm_source=wa",
        "https://example.org/en/index.html",
        "https://example.org/careers/",
        "https://example.org/#/home",
    ],
)
def test_build_link_key_is_none_for_home_page(url):
    assert build_link_key(url) is None


@pytest.mark.parametrize("url", [None, "", "https://[broken", "https://example.org:port/a"])
def test_build_link_key_is_none_for_missing_or_malformed_url(url):
    assert build_link_key(url) is None
