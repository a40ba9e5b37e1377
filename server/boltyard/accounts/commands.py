"""Operator commands: `flask moderator grant EMAIL` and `flask moderator revoke EMAIL`."""

import click
from flask.cli import AppGroup

from boltyard.accounts.fields import normalize_email
from boltyard.accounts.models import Role
from boltyard.accounts.users import find_email_owner
from boltyard.core.database import db

moderator_commands = AppGroup("moderator", help="Grant or revoke the moderator role.")


def set_role(email: str, role: Role) -> None:
    user = find_email_owner(email)
    if user is None:
        raise click.ClickException(f"No account has verified the address {email}")
    user.role = role
    db.session.commit()
    click.echo(f"{email} has the role {role}")


@moderator_commands.command("grant")
@click.argument("email", type=normalize_email)
def grant_moderator_role(email: str) -> None:
    """Make the account with the verified address EMAIL a moderator."""
    set_role(email, Role.MODERATOR)


@moderator_commands.command("revoke")
@click.argument("email", type=normalize_email)
def revoke_moderator_role(email: str) -> None:
    """Make the account with the verified address EMAIL an ordinary user."""
    set_role(email, Role.USER)
