import pytest

from benchmarks.routes.requests import OPERATIONS, send_prerequisites, send_request
from dev.rollback import roll_back_writes


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_operation_has_a_case_that_succeeds(app, dataset, operation_id):
    """`send_request` raises on any status other than the documented success."""
    with roll_back_writes(app):
        send_prerequisites(app, operation_id, dataset)
        send_request(app, operation_id, dataset)
