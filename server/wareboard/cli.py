"""Operator commands: `flask accounts <command> <email>`."""

import click
from flask.cli import AppGroup
from sqlalchemy import update

from wareboard.extensions import db
from wareboard.models import Account
from wareboard.schemas.accounts import normalize_email

accounts_cli = AppGroup("accounts", help="Manage moderators and suspensions.")
email_argument = click.argument("email", type=normalize_email)


@accounts_cli.command("grant-moderator")
@email_argument
def grant_moderator(email: str) -> None:
    """Give the account of EMAIL the moderator flag."""
    set_account_flags(email, is_moderator=True)
    click.echo(f"{email} is a moderator.")


@accounts_cli.command("revoke-moderator")
@email_argument
def revoke_moderator(email: str) -> None:
    """Remove the moderator flag from the account of EMAIL."""
    set_account_flags(email, is_moderator=False)
    click.echo(f"{email} is not a moderator.")


@accounts_cli.command("lift-suspension")
@email_argument
def lift_suspension(email: str) -> None:
    """Lift the suspension of the account of EMAIL."""
    set_account_flags(email, is_suspended=False)
    click.echo(f"{email} is not suspended.")


def set_account_flags(email: str, **flags: bool) -> None:
    account_id = db.session.scalar(
        update(Account).filter_by(email=email).values(flags).returning(Account.id)
    )
    if account_id is None:
        raise click.ClickException(f"No account has the address {email}.")
    db.session.commit()
