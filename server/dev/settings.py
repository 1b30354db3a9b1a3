from pathlib import Path

from pydantic import HttpUrl, PostgresDsn, SecretStr

from puddlehop.settings import MediaSettings, Settings

SERVER_DIRECTORY = Path(__file__).parent.parent


class DevSettings(Settings, MediaSettings):
    """The production settings with defaults for a developer's machine."""

    database_url: PostgresDsn = PostgresDsn("postgresql://127.0.0.1/puddlehop_dev")
    # A breakpoint or a long test holds a transaction open.
    idle_transaction_timeout_seconds: float = 0
    media_directory: Path = SERVER_DIRECTORY / "var" / "media"
    public_url: HttpUrl = HttpUrl("http://localhost:8000")
    jwt_secret: SecretStr = SecretStr("development-only-secret-that-everyone-knows")
    contact_email: str = "hello@example.com"
    # All interfaces, so that a phone on the same network reaches the server.
    host: str = "0.0.0.0"
    port: int = 8000
    seed_data: bool = True
