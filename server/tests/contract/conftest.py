"""The tests here share one scenario a module, so they must not use the `database` fixture."""

from dataclasses import replace

import pytest
from httpx import MockTransport

from dev.databases import delete_all_rows
from dev.factories import Factory
from dev.routes import paypal
from puddlehop.adapters.apple import AppleClient
from puddlehop.app import close_connections, create_app
from puddlehop.database import create_database_engine
from tests.accounts import fake_apple
from tests.contract.scenario import build_scenario
from tests.contract.snapshot import DatabaseSnapshot

LINK_SETTINGS = {
    "apple_team_id": fake_apple.SETTINGS.apple_team_id,
    "android_certificate_fingerprints": [":".join(["AB"] * 32)],
}


@pytest.fixture(scope="module")
def apple(fakes):
    return fake_apple.FakeApple(fakes.clock)


@pytest.fixture(scope="module")
async def configured_app(settings, fakes, apple):
    """An app with each optional setting, so that each route can succeed."""
    apple_client = AppleClient(
        fake_apple.SETTINGS, fake_apple.BUNDLE_ID, fakes.clock, MockTransport(apple.handle_request)
    )
    adapters = replace(fakes.build_adapters(settings.media_directory), apple_client=apple_client)
    app = create_app(settings.model_copy(update=LINK_SETTINGS), adapters)
    app.state.fakes = fakes
    app.include_router(paypal.router, prefix="/dev", include_in_schema=False)
    yield app
    await close_connections(app)


@pytest.fixture(scope="module")
async def scenario(configured_app, fakes, apple):
    fakes.reset()
    async with configured_app.state.session_factory() as database:
        await delete_all_rows(database)
        await database.commit()
        scenario = await build_scenario(
            configured_app, Factory(database, configured_app.state.adapters)
        )
    nonce = (await scenario.clients["guest"].post("/auth/apple/nonce")).json()["nonce"]
    scenario.add_values(apple_identity_token=apple.sign_token({"nonce": nonce}))
    # Apple accepts a code once.
    scenario.values["apple_authorization_code"] = apple.issue_code
    return scenario


@pytest.fixture(scope="module")
async def snapshot(settings, scenario):
    engine = create_database_engine(settings.database_url)
    async with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
        snapshot = DatabaseSnapshot(connection)
        await snapshot.save_rows()
        yield snapshot
    await engine.dispose()
