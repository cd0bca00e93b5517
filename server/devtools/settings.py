from pathlib import Path

from pydantic import SecretStr

from dareecha.settings import Settings


def build_test_settings(*, database_url: str, media_directory: Path) -> Settings:
    return Settings(
        database_url=database_url,
        public_base_url="https://dareecha.example.org",
        session_secret=SecretStr("test-session-secret-of-32-characters"),
        pin_pepper=SecretStr("test-pin-pepper-of-at-least-32-characters"),
        oidc_issuer="http://127.0.0.1:1",
        oidc_client_id="dareecha-app",
        media_directory=media_directory,
    )


def build_environment(settings: Settings) -> dict[str, str]:
    """Return the environment variables that give a server process the same required settings."""
    return {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings
        if Settings.model_fields[name].is_required()
    }
