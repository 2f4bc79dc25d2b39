import pytest

from tests.analysis.support import FakeDetector
from tests.support.factories import create_org, create_photo, create_report


@pytest.fixture
def org(app):
    return create_org(credit_balance=5)


@pytest.fixture
def inspection(inspector, project):
    return create_report(inspector, project)


@pytest.fixture
def photos(inspector, project):
    return [create_photo(inspector, project) for _ in range(4)]


@pytest.fixture
def detector(app):
    app.extensions["detector"] = FakeDetector()
    return app.extensions["detector"]
