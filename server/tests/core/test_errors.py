from tests.client import get_error_code


def test_unknown_path_answers_in_the_error_format(guest_client):
    response = guest_client.get("/unknown")

    assert (response.status_code, get_error_code(response)) == (404, "not_found")


def test_unsupported_method_answers_in_the_error_format(guest_client):
    response = guest_client.post("/health")

    assert (response.status_code, get_error_code(response)) == (405, "method_not_allowed")
