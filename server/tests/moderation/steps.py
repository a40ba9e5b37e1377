REASON = "Asks for payment before viewing"


def post_report(client, target_type, target_id, reason="scam", **fields):
    body = {"targetType": target_type, "targetId": str(target_id), "reason": reason, **fields}
    return client.post("/reports", json=body)


def post_action(client, action_type, target_type, target_id, reason=REASON):
    body = {"targetType": target_type, "targetId": str(target_id), "reason": reason}
    return client.post("/moderation/actions", json={"type": action_type, **body})


def apply_action(client, action_type, target_type, target_id):
    response = post_action(client, action_type, target_type, target_id)
    assert response.status_code == 204, response.text


def list_queue(client):
    return client.get("/moderation/queue").json["items"]


def list_history(client, **query):
    return client.get("/moderation/actions", query_string=query).json["items"]
