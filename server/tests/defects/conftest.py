import pytest

from tests.support.factories import build_finding, create_photo, create_report


@pytest.fixture
def before_photo(project, inspector):
    return create_photo(inspector, project, caption="Lap at the drain")


@pytest.fixture
def finding(before_photo):
    return build_finding(photoIds=[str(before_photo.id)], qty=6, unit="ft")


@pytest.fixture
def inspection(project, inspector, finding):
    return create_report(inspector, project, is_submitted=True, findings=[finding])
