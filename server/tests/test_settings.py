import pytest

from puddlehop.main import create_production_app
from tests.accounts import fake_apple

ENVIRONMENT = {
    "DATABASE_URL": "postgresql://127.0.0.1/puddlehop_unused",
    "PUBLIC_URL": "https://example.com",
    "CONTACT_EMAIL": "hello@example.com",
    "JWT_SECRET": "3f9a1c7e5b2d8046af13c9e7b5d20864",
    "SMTP_HOST": "127.0.0.1",
    "SMTP_USERNAME": "puddlehop",
    "SMTP_PASSWORD": "mail-password",
    "SMTP_FROM": "hello@example.com",
    "PAYPAL_ENVIRONMENT": "sandbox",
    "PAYPAL_CLIENT_ID": "client-id",
    "PAYPAL_CLIENT_SECRET": "client-secret",
    "PAYPAL_WEBHOOK_ID": "WEBHOOK1",
}
APPLE_ENVIRONMENT = {
    "APPLE_TEAM_ID": "TEAM123456",
    "APPLE_KEY_ID": "1234567890",
    "APPLE_PRIVATE_KEY": fake_apple.SETTINGS.apple_private_key.get_secret_value(),
}


@pytest.fixture
def create_app_with(monkeypatch, tmp_path):
    """Build the production app with `overrides` of a valid environment; None unsets a variable."""

    def create_app_with(overrides):
        for name, value in (ENVIRONMENT | {"MEDIA_DIRECTORY": str(tmp_path)} | overrides).items():
            if value is None:
                monkeypatch.delenv(name, raising=False)
            else:
                monkeypatch.setenv(name, value)
        return create_production_app()

    return create_app_with


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("JWT_SECRET", None),
        ("JWT_SECRET", "3f9a1c7e5b2d8046"),
        ("JWT_SECRET", "changeme" * 8),
        ("FORWARDED_ALLOW_IPS", "*"),
        ("DATABASE_POOL_SIZE", "1"),
        ("SMTP_USERNAME", "pöstmaster"),
        ("SMTP_PASSWORD", None),
        ("SMTP_PASSWORD", "pässword"),
        ("PAYPAL_ENVIRONMENT", None),
        ("PAYPAL_CLIENT_SECRET", ""),
        ("APPLE_TEAM_ID", None),
        ("APPLE_PRIVATE_KEY", "AuthKey_1234567890.p8"),
    ],
)
def test_missing_or_weak_setting_is_refused_by_name(create_app_with, name, value):
    with pytest.raises(SystemExit, match=f"Invalid settings. {name}: "):
        create_app_with(APPLE_ENVIRONMENT | {name: value})


def test_apple_settings_are_optional(create_app_with):
    app = create_app_with({})

    assert app.state.adapters.apple_client is None


def test_apple_settings_configure_the_client(create_app_with):
    app = create_app_with(APPLE_ENVIRONMENT)

    assert app.state.adapters.apple_client.settings.apple_key_id == "1234567890"
