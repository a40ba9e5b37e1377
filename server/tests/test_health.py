def test_health_succeeds_when_the_database_answers(guest_client):
    response = guest_client.get("/health")

    assert (response.status_code, response.json) == (200, {"status": "ok"})
