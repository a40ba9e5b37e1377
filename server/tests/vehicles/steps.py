def save_vehicle(client, **fields):
    vehicle = {"year": 1995, "make": "Nissan", "model": "240SX"}
    return client.post("/me/vehicles", json=vehicle | fields)
