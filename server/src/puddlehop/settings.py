"""Settings, read from environment variables. Each command loads only the class that it needs."""

from ipaddress import ip_network
from pathlib import Path
from typing import Annotated, Literal, TypeVar

import jwt
from pydantic import (
    AfterValidator,
    BeforeValidator,
    EmailStr,
    Field,
    FilePath,
    HttpUrl,
    IPvAnyNetwork,
    NonNegativeFloat,
    PositiveFloat,
    PostgresDsn,
    SecretStr,
    StringConstraints,
    ValidationError,
)
from pydantic_settings import BaseSettings, NoDecode

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10


def split_commas(value: object) -> object:
    return value.replace(",", " ").upper().split() if isinstance(value, str) else value


def check_secret_strength(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
        raise ValueError(
            f"must be at least {MIN_SECRET_LENGTH} random characters; use `openssl rand -hex 32`"
        )
    return secret


def check_ascii(secret: SecretStr) -> SecretStr:
    if not secret.get_secret_value().isascii():
        raise ValueError("must contain only ASCII characters")
    return secret


def check_es256_key(key: SecretStr) -> SecretStr:
    try:
        jwt.encode({}, jwt.Key.load(key.get_secret_value(), "ES256"), "ES256")
    except (jwt.InvalidKeyError, ValueError):
        raise ValueError("must be the contents of the .p8 file from Apple") from None
    return key


# smtplib encodes credentials as ASCII.
AsciiSecret = Annotated[SecretStr, AfterValidator(check_ascii)]
Sha256Fingerprint = Annotated[str, StringConstraints(pattern=r"^([0-9A-F]{2}:){31}[0-9A-F]{2}$")]


class DatabaseSettings(BaseSettings):
    database_url: PostgresDsn


class PoolSettings(DatabaseSettings):
    """These apply to the server only, not to migrations, imports and other commands."""

    # The socket's listener keeps one of these connections.
    database_pool_size: Annotated[int, Field(ge=2)] = 10
    # For each statement of a request, and for its wait for a connection. The app waits 15.
    database_timeout_seconds: PositiveFloat = 10
    # Zero disables it.
    idle_transaction_timeout_seconds: NonNegativeFloat = 30


class ProxySettings(BaseSettings):
    # The proxies whose X-Forwarded-For is believed.
    forwarded_allow_ips: Annotated[list[IPvAnyNetwork], NoDecode, BeforeValidator(split_commas)] = [
        ip_network("127.0.0.1"),
        ip_network("::1"),
    ]


class MediaSettings(BaseSettings):
    media_directory: Path


class SmtpSettings(BaseSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls"] = "starttls"
    smtp_username: AsciiSecret
    smtp_password: AsciiSecret
    smtp_from: EmailStr
    # Replaces the system's certificate authorities, for a private mail server.
    smtp_ca_file: FilePath | None = None


class AppleSettings(BaseSettings):
    apple_team_id: str
    apple_key_id: str
    apple_private_key: Annotated[SecretStr, AfterValidator(check_es256_key)]


class LinkSettings(BaseSettings):
    """What the web pages and the association files say about the operator and the app."""

    contact_email: EmailStr
    app_store_url: HttpUrl | None = None
    play_store_url: HttpUrl | None = None
    application_id: str = "com.puddlehop.app"
    apple_team_id: str | None = None
    android_certificate_fingerprints: Annotated[
        list[Sha256Fingerprint], NoDecode, BeforeValidator(split_commas)
    ] = []


class Settings(PoolSettings, LinkSettings):
    public_url: HttpUrl
    jwt_secret: Annotated[SecretStr, AfterValidator(check_secret_strength)]

    @property
    def public_origin(self) -> str:
        return str(self.public_url).rstrip("/")


class ProductionSettings(Settings, MediaSettings, ProxySettings, SmtpSettings):
    """Everything that `puddlehop serve` needs, so that one error names each invalid variable."""

    # Enables Sign in with Apple, and with it the rest of `AppleSettings`.
    apple_key_id: str | None = None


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
