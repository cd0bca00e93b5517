from ipaddress import ip_address
from pathlib import Path
from typing import Annotated
from urllib.parse import urlsplit

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import AfterValidator, BeforeValidator, Field, SecretStr
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


def _is_local_host(host: str) -> bool:
    try:
        return ip_address(host).is_private
    except ValueError:
        return host == "localhost"


def _validate_service_url(url: str) -> str:
    parts = urlsplit(url)
    is_local_http = parts.scheme == "http" and _is_local_host(parts.hostname or "")
    if not parts.hostname or not (parts.scheme == "https" or is_local_http):
        raise ValueError(f"URL must use https unless its host is loopback or private: {url!r}")
    return url


def _validate_database_url(url: str) -> str:
    if urlsplit(url).scheme not in ("postgresql", "postgres"):
        raise ValueError("DATABASE_URL must start with postgresql://")
    return url


def _split_commas(value: object) -> object:
    return [item.strip() for item in value.split(",")] if isinstance(value, str) else value


ServiceUrl = Annotated[str, AfterValidator(_validate_service_url)]
Secret = Annotated[SecretStr, Field(min_length=32)]
CommaSeparatedList = Annotated[list[str], NoDecode, BeforeValidator(_split_commas)]


class DatabaseSettings(BaseSettings):
    """The subset that migrations and operator commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: Annotated[str, AfterValidator(_validate_database_url), Field(repr=False)]


class Settings(DatabaseSettings):
    public_base_url: Annotated[ServiceUrl, AfterValidator(lambda url: url.rstrip("/"))]
    session_secret: Secret
    pin_pepper: Secret
    oidc_issuer: ServiceUrl
    oidc_client_id: str
    media_directory: Path

    oidc_client_secret: SecretStr | None = None
    cors_origins: CommaSeparatedList = []
    support_contact: str | None = None
    app_download_url: ServiceUrl | None = None
    android_package_name: str | None = None
    android_certificate_fingerprints: CommaSeparatedList = []
    ios_app_id: str | None = None


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
