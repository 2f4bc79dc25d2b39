"""The operator's commands."""

import click
from flask import Flask, current_app
from flask.cli import with_appcontext
from sqlalchemy import Text, func, select

from parapet.catalog import LIMITS
from parapet.models import Org, User, db
from parapet.services.accounts import orgs
from parapet.services.accounts.users import EmailInUseError, deliver_invitation, parse_email_address
from parapet.services.sync.epochs import start_epoch


def parse_name(text: str) -> str:
    name = " ".join(text.split())
    if not 1 <= len(name) <= LIMITS["maxLabelLength"]:
        raise ValueError(f"must be 1 to {LIMITS['maxLabelLength']} characters, got {len(name)}")
    return name


@click.command("create-org")
@click.option("--name", type=parse_name, metavar="NAME", prompt="Organisation name")
@click.option("--admin-email", type=parse_email_address, metavar="EMAIL", prompt="Admin e-mail")
@click.option("--admin-name", type=parse_name, metavar="NAME", help="Default: from the address.")
@with_appcontext
def create_org(name: str, admin_email: str, admin_name: str | None) -> None:
    """Create an organisation and invite its first admin."""
    try:
        admin = orgs.create_org(
            name, admin_email=admin_email, admin_name=admin_name or _derive_name(admin_email)
        )
    except EmailInUseError as error:
        raise click.ClickException(str(error)) from error
    click.echo(f"Created {name} ({admin.org_id}).")
    _invite_admin(admin)


@click.command("list-orgs")
@with_appcontext
def list_orgs() -> None:
    """Print the ID, status and name of each organisation."""
    for org in db.session.scalars(select(Org).order_by(Org.name)):
        click.echo(f"{org.id}  {org.status:<9}  {org.name}")


@click.command("suspend-org")
@click.argument("org_reference", metavar="ORG")
@with_appcontext
def suspend_org(org_reference: str) -> None:
    """Sign out and refuse all users of ORG, an ID or a name."""
    org = _find_org(org_reference)
    orgs.set_org_status(org, "suspended")
    click.echo(f"{org.name} is suspended.")


@click.command("reactivate-org")
@click.argument("org_reference", metavar="ORG")
@with_appcontext
def reactivate_org(org_reference: str) -> None:
    """End the suspension of ORG, an ID or a name."""
    org = _find_org(org_reference)
    orgs.set_org_status(org, "active")
    click.echo(f"{org.name} is active.")


@click.command("appoint-admin")
@click.argument("org_reference", metavar="ORG")
@click.argument("email", type=parse_email_address)
@click.option("--name", type=parse_name, metavar="NAME", help="The name of a new user.")
@with_appcontext
def appoint_admin(org_reference: str, email: str, name: str | None) -> None:
    """Make EMAIL an active admin of ORG, creating the user if necessary."""
    org = _find_org(org_reference)
    try:
        admin = orgs.appoint_admin(org, email=email, name=name or _derive_name(email))
    except EmailInUseError as error:
        raise click.ClickException(f"{error} of another organisation") from error
    _invite_admin(admin)


@click.command("mark-restored")
@with_appcontext
def mark_restored() -> None:
    """Start a new epoch after a restore, so that phones put back what the backup lacks."""
    click.echo(f"The epoch is now {start_epoch()}. Start the servers and workers.")


def register_commands(app: Flask) -> None:
    for command in (
        create_org,
        list_orgs,
        suspend_org,
        reactivate_org,
        appoint_admin,
        mark_restored,
    ):
        app.cli.add_command(command)


def _derive_name(email: str) -> str:
    return email.partition("@")[0].replace(".", " ").title()


def _find_org(reference: str) -> Org:
    key = func.lower(" ".join(reference.split()))
    query = select(Org).where((Org.id.cast(Text) == key) | (func.lower(Org.name) == key))
    matches = db.session.scalars(query).all()
    if len(matches) != 1:
        raise click.ClickException(
            f"ORG {reference!r} matches {len(matches)} organisations; list-orgs prints the IDs"
        )
    return matches[0]


def _invite_admin(admin: User) -> None:
    click.echo(f"{admin.email} can sign in at {current_app.config['PUBLIC_URL']}/console")
    if not deliver_invitation(None, admin):
        click.echo("Warning: the invitation was not sent; check SMTP_URL.", err=True)
