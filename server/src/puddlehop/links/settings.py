from typing import Annotated

from pydantic import BeforeValidator, EmailStr, HttpUrl, StringConstraints
from pydantic_settings import BaseSettings, NoDecode


def split_commas(value: object) -> object:
    return value.replace(",", " ").upper().split() if isinstance(value, str) else value


Sha256Fingerprint = Annotated[str, StringConstraints(pattern=r"^([0-9A-F]{2}:){31}[0-9A-F]{2}$")]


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
