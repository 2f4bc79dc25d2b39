import pytest

from tests.support.factories import create_browser


@pytest.fixture
def console(admin):
    return create_browser(admin)
