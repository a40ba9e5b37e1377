from datetime import timedelta

import pytest
import time_machine

from boltyard.core.clock import get_current_time
from boltyard.notifications.models import NotificationType
from boltyard.notifications.service import delete_expired_notifications
from tests.factories.accounts import UserFactory


def list_notifications(client, **query):
    return client.get("/notifications", query_string=query).json["items"]


def count_unread(client):
    return client.get("/notifications/unread-count").json["count"]


def test_notification_is_listed_unread_with_its_target(client, send_notification):
    send_notification()

    [notification] = list_notifications(client)
    assert notification["target"] == {"type": "listing", "id": "1"}
    assert count_unread(client) == 1


def test_burst_is_one_notification_with_the_latest_text(client, send_notification):
    send_notification("Now $200")
    send_notification("Now $180")

    [notification] = list_notifications(client)
    assert (notification["eventCount"], notification["body"]) == (2, "Now $180")


def test_read_notification_starts_a_new_group(client, send_notification):
    send_notification()
    client.post(f"/notifications/{list_notifications(client)[0]['id']}/read")

    send_notification()

    assert [item["isRead"] for item in list_notifications(client)] == [False, True]


def test_pages_return_each_notification_once_newest_first(client, send_notification):
    for index in range(22):
        send_notification(target_id=str(index))

    first_page = client.get("/notifications").json
    items = first_page["items"] + list_notifications(client, cursor=first_page["nextCursor"])

    assert [int(item["target"]["id"]) for item in items] == list(range(21, -1, -1))


def test_mark_all_read_clears_the_unread_count(client, send_notification):
    send_notification(target_id="1")
    send_notification(target_id="2")

    client.post("/notifications/read-all")

    assert count_unread(client) == 0


def test_another_user_can_neither_see_nor_read_a_notification(
    client, create_client, send_notification
):
    send_notification()
    other_client = create_client(UserFactory())

    response = other_client.post(f"/notifications/{list_notifications(client)[0]['id']}/read")
    other_client.post("/notifications/read-all")

    assert response.status_code == 404
    assert list_notifications(other_client) == []
    assert count_unread(client) == 1


def test_long_text_is_truncated(client, send_notification):
    send_notification("x" * 2000)

    assert list_notifications(client)[0]["body"] == "x" * 199 + "…"


def test_notification_is_deleted_after_90_days(client, send_notification):
    with time_machine.travel(get_current_time() - timedelta(days=91)):
        send_notification(target_id="old")
    send_notification(target_id="new")

    delete_expired_notifications()

    assert [item["target"]["id"] for item in list_notifications(client)] == ["new"]


def test_preference_change_keeps_the_other_preferences(client):
    client.patch("/me/notification-preferences", json={"reviews": False, "priceDrops": False})

    client.patch("/me/notification-preferences", json={"reviews": True})

    assert client.get("/me/notification-preferences").json == {
        "messages": True,
        "savedSearches": True,
        "priceDrops": False,
        "reviews": True,
    }


@pytest.mark.parametrize(
    ("preference", "expected_muted_types"),
    [
        ("messages", {"message", "offer"}),
        ("savedSearches", {"saved_search_match"}),
        ("priceDrops", {"price_drop"}),
        ("reviews", {"review"}),
    ],
)
def test_preference_mutes_only_its_types(
    client, send_notification, preference, expected_muted_types
):
    client.patch("/me/notification-preferences", json={preference: False})

    for notification_type in NotificationType:
        send_notification(notification_type=notification_type)

    received_types = {item["type"] for item in list_notifications(client)}
    assert set(NotificationType) - received_types == expected_muted_types
