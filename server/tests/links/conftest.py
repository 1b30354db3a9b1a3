import pytest


@pytest.fixture
def override_settings(app, settings):
    def override_settings(**values):
        app.state.settings = settings.model_copy(update=values)

    yield override_settings
    app.state.settings = settings
