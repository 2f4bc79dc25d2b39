from functools import partial

import pytest

from tests.support.factories import create_photo, create_report


@pytest.fixture
def submit_report(inspector, project):
    return partial(create_report, inspector, project, is_submitted=True)


@pytest.fixture
def add_photo(inspector, project):
    return partial(create_photo, inspector, project)
