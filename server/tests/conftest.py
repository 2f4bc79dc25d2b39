"""Each pytest process has its own database, which is emptied after every test that uses app."""

from unittest.mock import patch

import pytest
from sqlalchemy import text

from parapet import create_app
from parapet.config import OPTIONAL_SETTINGS
from parapet.models import Base, db
from tests.support.client import ApiClient
from tests.support.databases import create_temporary_database, migrate_database
from tests.support.factories import create_member, create_org, create_project, create_user
from tests.support.fakes import FakeMailer, FakePushSender
from tests.support.installations import LOCAL_SETTINGS

DELETE_ALL_ROWS = "; ".join(
    f'DELETE FROM "{table.name}"' for table in reversed(Base.metadata.sorted_tables)
)


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_temporary_database("test") as database_url:
        migrate_database(database_url)
        yield {
            **dict.fromkeys(OPTIONAL_SETTINGS),
            **LOCAL_SETTINGS,
            "DATABASE_URL": database_url,
            "MEDIA_DIRECTORY": tmp_path_factory.mktemp("media"),
            "BCRYPT_ROUNDS": 4,
            "TESTING": True,
        }


@pytest.fixture
def new_settings(settings, tmp_path):
    """The settings of a second installation, whose database and media directory are empty."""
    with create_temporary_database("test") as database_url:
        yield settings | {"DATABASE_URL": database_url, "MEDIA_DIRECTORY": tmp_path / "new-media"}


@pytest.fixture(scope="session")
def session_app(settings):
    app = create_app(settings, mailer=FakeMailer(), push_sender=FakePushSender())
    app.test_client_class = ApiClient
    yield app
    app.extensions["change_listener"].stop()
    with app.app_context():
        db.engine.dispose()


@pytest.fixture
def app(session_app, tmp_path):
    """The app, with its context pushed. A test may change app.config and app.extensions."""
    media_directory = tmp_path / "media"
    (media_directory / "originals").mkdir(parents=True)
    services = {"mailer": FakeMailer(), "push_sender": FakePushSender()}
    with (
        patch.dict(session_app.config, MEDIA_DIRECTORY=media_directory),
        patch.dict(session_app.extensions, services),
        session_app.app_context(),
    ):
        yield session_app
        db.session.rollback()
        db.session.execute(text(DELETE_ALL_ROWS))
        db.session.commit()


@pytest.fixture
def mailer(app):
    return app.extensions["mailer"]


@pytest.fixture
def push_sender(app):
    return app.extensions["push_sender"]


@pytest.fixture
def client(app):
    """A client that is not signed in."""
    return app.test_client()


@pytest.fixture
def org(app):
    return create_org()


@pytest.fixture
def project(org):
    return create_project(org)


@pytest.fixture
def admin(org):
    """An admin who is not a member of project."""
    return create_user(org, "admin")


@pytest.fixture
def inspector(project):
    return create_member(project, "inspector")


@pytest.fixture
def foreman(project):
    return create_member(project, "foreman")


@pytest.fixture
def viewer(project):
    return create_member(project, "viewer")
