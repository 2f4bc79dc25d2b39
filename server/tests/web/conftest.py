import pytest

from tests.web.support import sign_in_browser


@pytest.fixture
def console(admin):
    """A browser in which admin is signed in."""
    return sign_in_browser(admin)
