"""Settings, read from environment variables. Each command loads only the class that it needs."""

from pathlib import Path
from typing import TypeVar

from pydantic import HttpUrl, PostgresDsn, ValidationError
from pydantic_settings import BaseSettings

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


class DatabaseSettings(BaseSettings):
    database_url: PostgresDsn


class MediaSettings(BaseSettings):
    media_directory: Path


class Settings(DatabaseSettings):
    public_url: HttpUrl

    @property
    def public_origin(self) -> str:
        return str(self.public_url).rstrip("/")


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit naming each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        prefix = settings_class.model_config.get("env_prefix", "")
        problems = [
            f"{prefix}{detail['loc'][0]}".upper() + f": {detail['msg']}"
            for detail in error.errors()
        ]
        raise SystemExit("Invalid settings. " + "; ".join(problems)) from None
