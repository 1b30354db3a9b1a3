import pytest
from httpx import ASGITransport, AsyncClient

from puddlehop.app import create_app
from puddlehop.main import create_production_app


async def test_health_is_ok_when_the_database_answers(client):
    response = await client.get("/health")

    assert response.json() == {"status": "ok"}


async def test_health_is_503_when_the_database_is_unreachable(app, settings, unused_tcp_port):
    database_url = f"postgresql://127.0.0.1:{unused_tcp_port}/puddlehop"
    broken_app = create_app(
        settings.model_copy(update={"database_url": database_url}), app.state.adapters
    )

    async with AsyncClient(transport=ASGITransport(broken_app)) as client:
        response = await client.get("http://api.test/health")

    assert response.status_code == 503


async def test_unknown_route_has_the_common_error_shape(client):
    response = await client.get("/unknown")

    assert response.json() == {"code": "not_found", "message": "Not Found"}


def test_production_refuses_to_start_naming_the_missing_setting(monkeypatch):
    monkeypatch.delenv("MEDIA_DIRECTORY", raising=False)

    with pytest.raises(SystemExit, match="MEDIA_DIRECTORY"):
        create_production_app()


async def test_validation_error_lists_at_most_50_fields(client):
    response = await client.get("/activities/cards", params={"id": ["invalid"] * 100})

    assert len(response.json()["fields"]) == 50
