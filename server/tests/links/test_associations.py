import pytest

from puddlehop.settings import LinkSettings, load_settings

FINGERPRINT = ":".join(["AB"] * 32)


async def test_apple_file_covers_every_link(client, override_settings):
    override_settings(apple_team_id="TEAM123456")

    response = await client.get("/.well-known/apple-app-site-association")

    assert response.json()["applinks"]["details"] == [
        {"appIDs": ["TEAM123456.com.puddlehop.app"], "components": [{"/": "/links/*"}]}
    ]


async def test_android_file_lists_the_certificates(client, override_settings):
    override_settings(android_certificate_fingerprints=[FINGERPRINT])

    response = await client.get("/.well-known/assetlinks.json")

    assert response.json()[0]["target"] == {
        "namespace": "android_app",
        "package_name": "com.puddlehop.app",
        "sha256_cert_fingerprints": [FINGERPRINT],
    }


async def test_unconfigured_file_names_its_setting(client):
    response = await client.get("/.well-known/assetlinks.json")

    assert response.status_code == 404
    assert "ANDROID_CERTIFICATE_FINGERPRINTS" in response.json()["message"]


def test_fingerprints_are_read_from_a_comma_separated_variable(monkeypatch):
    monkeypatch.setenv("CONTACT_EMAIL", "hello@example.com")
    monkeypatch.setenv("ANDROID_CERTIFICATE_FINGERPRINTS", f"{FINGERPRINT}, {FINGERPRINT.lower()}")

    settings = load_settings(LinkSettings)

    assert settings.android_certificate_fingerprints == [FINGERPRINT, FINGERPRINT]


def test_sha1_fingerprint_is_refused(monkeypatch):
    monkeypatch.setenv("ANDROID_CERTIFICATE_FINGERPRINTS", ":".join(["AB"] * 20))

    with pytest.raises(SystemExit, match="ANDROID_CERTIFICATE_FINGERPRINTS"):
        load_settings(LinkSettings)
