"""Settings, read from environment variables. Each command loads only the class that it needs."""

from pathlib import Path
from typing import Annotated, Literal, TypeVar

from pydantic import (
    AfterValidator,
    EmailStr,
    FilePath,
    HttpUrl,
    PostgresDsn,
    SecretStr,
    ValidationError,
)
from pydantic_settings import BaseSettings

from puddlehop.links.settings import LinkSettings

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10


def check_secret_strength(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
        raise ValueError(
            f"must be at least {MIN_SECRET_LENGTH} random characters; use `openssl rand -hex 32`"
        )
    return secret


class DatabaseSettings(BaseSettings):
    database_url: PostgresDsn


class MediaSettings(BaseSettings):
    media_directory: Path


class SmtpSettings(BaseSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls"] = "starttls"
    smtp_username: str
    smtp_password: SecretStr
    smtp_from: EmailStr
    # Replaces the system's certificate authorities, for a private mail server.
    smtp_ca_file: FilePath | None = None


class Settings(DatabaseSettings, LinkSettings):
    public_url: HttpUrl
    jwt_secret: Annotated[SecretStr, AfterValidator(check_secret_strength)]

    @property
    def public_origin(self) -> str:
        return str(self.public_url).rstrip("/")


class ProductionSettings(Settings, MediaSettings, SmtpSettings):
    """Everything that `puddlehop serve` needs, so that one error names each invalid variable."""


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
