"""Operator commands: `flask banner add`, `flask banner list` and `flask banner remove ID`."""

import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from typing import IO

import click
from flask.cli import AppGroup
from pydantic import ValidationError

from boltyard.ads import service
from boltyard.ads.models import Banner
from boltyard.ads.schemas import BannerCreation
from boltyard.core.clock import get_current_time
from boltyard.core.errors import ApiError

banner_commands = AppGroup("banner", help="Manage the advertising banners of Browse.")


@contextmanager
def report_errors() -> Iterator[None]:
    try:
        yield
    except ValidationError as error:
        lines = [
            f"--{item['loc'][0]}".replace("_", "-") + f": {item['msg']}" for item in error.errors()
        ]
        raise click.ClickException("\n".join(lines)) from error
    except ApiError as error:
        raise click.ClickException(str(error)) from error


def format_time(time: datetime) -> str:
    return f"{time.astimezone(UTC):%Y-%m-%d %H:%M} UTC"


def describe_banner(banner: Banner, is_active: bool) -> str:
    state = "active" if is_active else "hidden" if banner.is_hidden else "inactive"
    end = format_time(banner.ends_at) if banner.ends_at else "no end"
    period = f"{format_time(banner.starts_at)} to {end}"
    return "\t".join([str(banner.id), state, period, banner.headline, banner.url])


@banner_commands.command("add")
@click.option("--headline", required=True)
@click.option("--action-label", required=True, help="The button's text.")
@click.option("--url", required=True, help="The https address that the banner opens.")
@click.option("--image", type=click.File("rb"), help="A photo, shown cropped to a square.")
@click.option("--starts-at", type=click.DateTime(), help="In UTC. Default: now.")
@click.option("--ends-at", type=click.DateTime(), help="In UTC, exclusive. Default: no end.")
def add_banner(
    image: IO[bytes] | None, starts_at: datetime | None, ends_at: datetime | None, **fields: str
) -> None:
    """Create a banner and print its id."""
    period = {
        "starts_at": starts_at.replace(tzinfo=UTC) if starts_at else get_current_time(),
        "ends_at": ends_at.replace(tzinfo=UTC) if ends_at else None,
    }
    with report_errors():
        banner = service.create_banner(BannerCreation.model_validate(fields | period), image)
    click.echo(banner.id)


@banner_commands.command("list")
def print_banners() -> None:
    """Print every banner, newest first."""
    active_banners = service.list_active_banners()
    for banner in service.list_banners():
        click.echo(describe_banner(banner, banner in active_banners))


@banner_commands.command("remove")
@click.argument("banner_id", type=click.UUID)
def remove_banner(banner_id: uuid.UUID) -> None:
    """Delete the banner BANNER_ID and its image."""
    with report_errors():
        service.delete_banner(service.load_banner(banner_id))
    click.echo(f"Removed banner {banner_id}")
