import pytest

from dareecha.settings import get_settings


@pytest.fixture
def override_settings(app, settings):
    def set_values(**values):
        app.dependency_overrides[get_settings] = lambda: settings.model_copy(update=values)

    return set_values
