"""The operator's commands for stored files."""

from collections.abc import Iterator
from contextlib import contextmanager

import click
from flask import current_app
from flask.cli import with_appcontext
from sqlalchemy import Text, select

from parapet.errors import ApiError
from parapet.models import Media, db
from parapet.operations.pruning import prune_installation
from parapet.services.media.integrity import check_original
from parapet.services.media.storage import get_media_path
from parapet.services.media.volume import require_mounted_volume
from parapet.sql import release_connection


@click.command("check-media")
@click.option("--quick", "is_quick", is_flag=True, help="Compare sizes instead of SHA-256 hashes.")
@with_appcontext
def check_media_command(is_quick: bool) -> None:
    """Compare the originals with their rows. Exit with status 1 if one is missing or damaged."""
    checked_count = problem_count = 0
    with _convert_api_errors():
        require_mounted_volume()
        uploaded_ids = select(Media.id).where(Media.remote_key.is_not(None))
        is_pruned = Media.deleted_at.is_not(None) & Media.is_file_missing
        for media_id in db.session.scalars(uploaded_ids.where(~is_pruned)).all():
            media = db.session.get(Media, media_id)
            release_connection()
            checked_count += 1
            if media and not check_original(media, should_verify_hash=not is_quick):
                problem_count += 1
                path = get_media_path(media_id)
                problem = "damaged" if path.exists() else "missing"
                click.echo(f"{problem}  {path}  {media.media_type} of project {media.project_id}")

    known_names = set(db.session.scalars(uploaded_ids.with_only_columns(Media.id.cast(Text))))
    for path in current_app.config["MEDIA_DIRECTORY"].glob("originals/*/*"):
        if path.name not in known_names:
            click.echo(f"no row   {path}")
    click.echo(f"Checked {checked_count} files: {problem_count} missing or damaged.")
    if problem_count:
        raise SystemExit(1)


@click.command("prune")
@with_appcontext
def prune_command() -> None:
    """Delete expired files and rows now. A worker does this daily."""
    with _convert_api_errors():
        for name, count in prune_installation().items():
            click.echo(f"Pruned {name}: {count}")


@contextmanager
def _convert_api_errors() -> Iterator[None]:
    try:
        yield
    except ApiError as error:
        raise click.ClickException(error.message) from error
