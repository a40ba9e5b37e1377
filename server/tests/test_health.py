from tests.client import get_error_code


def test_health_succeeds_when_the_database_answers(guest_client):
    response = guest_client.get("/health")

    assert (response.status_code, response.json) == (200, {"status": "ok"})


def test_a_migrated_database_is_ready(guest_client):
    response = guest_client.get("/ready")

    assert (response.status_code, response.json["isRedisAvailable"]) == (200, True)


def test_a_database_with_pending_migrations_is_not_ready(guest_client, monkeypatch):
    monkeypatch.setattr("boltyard.health.service.get_database_revision", lambda: None)

    response = guest_client.get("/ready")

    assert (response.status_code, get_error_code(response)) == (503, "service_unavailable")


def test_a_database_of_a_later_release_is_ready(guest_client, monkeypatch):
    monkeypatch.setattr("boltyard.health.service.get_database_revision", lambda: "later")

    assert guest_client.get("/ready").status_code == 200


def test_readiness_reports_an_unreachable_redis(guest_client, monkeypatch, settings, tmp_path):
    with monkeypatch.context() as patch:
        patch.setattr(settings, "redis_url", f"unix://{tmp_path}/absent.sock")
        response = guest_client.get("/ready")

    assert (response.status_code, response.json["isRedisAvailable"]) == (200, False)
