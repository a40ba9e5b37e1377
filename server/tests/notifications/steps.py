def list_notifications(client):
    return client.get("/notifications").json["items"]


def count_events(client):
    return sum(item["eventCount"] for item in list_notifications(client))
