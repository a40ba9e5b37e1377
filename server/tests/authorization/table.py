"""The types of the authorization table, and the rows of statuses that many routes share."""

from collections.abc import Callable
from typing import NamedTuple


class ByRole(NamedTuple):
    """One value for each role. The owner acts last, because their request may delete the object."""

    guest: object
    unverified: object
    suspended: object
    blocked: object
    other: object
    moderator: object
    owner: object


class Route(NamedTuple):
    """`request_line` names attributes of the Scenario in braces, and `user`, who sends it.

    `json` is the body, or a function of the scenario and the user that returns it. `form` is such
    a function for a form.
    """

    request_line: str
    expected_statuses: ByRole
    json: dict | Callable | None = None
    form: Callable | None = None

    @property
    def method(self):
        return self.request_line.split()[0]

    @property
    def path(self):
        return self.request_line.split()[1]


def allow_anyone(status=200):
    return ByRole(status, status, status, status, status, status, status)


def allow_signed_in(status=200):
    """A suspension ends the user's sessions, so their token is that of a guest."""
    return allow_anyone(status)._replace(guest=401, suspended=401)


def allow_verified(status=200):
    return allow_signed_in(status)._replace(unverified=403)


def allow_moderator(status=200):
    return allow_signed_in(403)._replace(moderator=status)


def allow_owner(status=200, *, others):
    """`others` is 404 where the object is private, and 403 where anyone can see it."""
    return allow_signed_in(others)._replace(owner=status)


def allow_verified_owner(status=200, *, others):
    return allow_owner(status, others=others)._replace(unverified=403)
