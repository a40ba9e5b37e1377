import pytest
from sqlalchemy import select, text

from boltyard.accounts.models import VerificationCode
from boltyard.core.database import db
from tests.accounts.steps import (
    confirm_email,
    confirm_reset,
    get_incorrect_code,
    get_last_code,
    request_email_code,
    request_reset_code,
    sign_up,
)
from tests.client import get_error_code, get_field_errors
from tests.concurrency import run_concurrently


def test_the_emailed_code_verifies_the_address(new_client, outbox):
    assert confirm_email(new_client, get_last_code(outbox)).json["emailVerified"]


@pytest.mark.parametrize("separator", [" ", "-", "\u00a0"])
def test_a_code_with_a_separator_is_accepted(new_client, outbox, separator):
    code = get_last_code(outbox)

    assert confirm_email(new_client, f" {code[:3]}{separator}{code[3:]}\n").status_code == 200


@pytest.mark.parametrize("code", ["", "12345", "1234567", "12345a", "12345\x00"])
def test_a_malformed_code_costs_no_attempt(new_client, code):
    assert list(get_field_errors(confirm_email(new_client, code))) == ["code"]
    assert db.session.scalar(select(VerificationCode.failed_attempt_count)) == 0


def test_a_code_is_single_use(new_client, outbox):
    confirm_email(new_client, get_last_code(outbox))

    assert get_error_code(confirm_email(new_client, get_last_code(outbox))) == "code_expired"


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 200), (600, 422)])
def test_a_code_is_valid_for_ten_minutes(
    guest_client, outbox, clock, elapsed_seconds, expected_status
):
    client = sign_up(guest_client)

    clock.shift(elapsed_seconds)

    assert confirm_email(client, get_last_code(outbox)).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
def test_a_code_allows_five_attempts(new_client, outbox, failure_count, expected_status):
    for _ in range(failure_count):
        confirm_email(new_client, get_incorrect_code(outbox))

    assert confirm_email(new_client, get_last_code(outbox)).status_code == expected_status


def test_concurrent_guesses_get_five_attempts_in_total(app, new_client, outbox):
    code = get_incorrect_code(outbox)

    responses = run_concurrently(
        app, [lambda: confirm_email(app.test_client().use_token(new_client.token), code)] * 10
    )

    assert [get_error_code(response) for response in responses].count("code_incorrect") == 4
    assert db.session.scalar(select(VerificationCode.failed_attempt_count)) == 5


def test_concurrent_requests_use_a_code_once(app, guest_client, user, outbox):
    request_reset_code(guest_client, user.email)
    code = get_last_code(outbox, user.email)

    responses = run_concurrently(
        app, [lambda: confirm_reset(app.test_client(), code, user.email)] * 4
    )

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


def test_a_resent_code_replaces_the_earlier_one(new_client, outbox, clock):
    earlier_code = get_last_code(outbox)
    clock.shift(30)

    request_email_code(new_client)

    assert get_error_code(confirm_email(new_client, earlier_code)) == "code_incorrect"
    assert confirm_email(new_client, get_last_code(outbox)).status_code == 200


@pytest.mark.usefixtures("new_client")
def test_a_code_serves_only_its_purpose(guest_client, outbox):
    assert get_error_code(confirm_reset(guest_client, get_last_code(outbox))) == "code_expired"


@pytest.mark.usefixtures("new_client")
def test_a_code_is_stored_only_as_a_hash(outbox):
    row = db.session.execute(text("SELECT * FROM verification_codes")).one()

    assert get_last_code(outbox) not in map(str, row)
    assert len(row.code_hash) == 64
