from tests.accounts.steps import EMAIL
from tests.factories.accounts import UserFactory


def run_command(app, *arguments):
    return app.test_cli_runner().invoke(args=["moderator", *arguments])


def test_grant_makes_a_moderator(app, client, user):
    run_command(app, "grant", user.email.upper())

    assert client.get("/me").json["role"] == "moderator"


def test_revoke_makes_an_ordinary_user(app, client, user):
    run_command(app, "grant", user.email)

    run_command(app, "revoke", user.email)

    assert client.get("/me").json["role"] == "user"


def test_grant_refuses_an_unverified_address(app):
    UserFactory(email=EMAIL, email_verified=False)

    result = run_command(app, "grant", EMAIL)

    assert result.exit_code == 1
    assert EMAIL in result.output
