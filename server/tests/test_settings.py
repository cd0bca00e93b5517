import pytest
from pydantic import ValidationError

from dareecha.settings import Settings


def build_settings(settings, **overrides):
    return Settings(**settings.model_dump() | overrides)


@pytest.mark.parametrize(
    "overrides",
    [
        {"public_base_url": "http://dareecha.example.org"},
        {"oidc_issuer": "accounts.example.org"},
        {"session_secret": "changeme"},
        {"database_url": "mysql://localhost/dareecha"},
    ],
)
def test_invalid_setting_is_refused_by_name(settings, overrides):
    with pytest.raises(ValidationError, match=next(iter(overrides))):
        build_settings(settings, **overrides)


@pytest.mark.parametrize("url", ["http://localhost:8000", "http://192.168.1.5:8000"])
def test_http_is_accepted_for_a_local_host(settings, url):
    assert build_settings(settings, public_base_url=f"{url}/").public_base_url == url
