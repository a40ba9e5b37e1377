from tests.client import get_error_code
from tests.factories.accounts import PASSWORD, UserFactory
from tests.factories.media import upload_photo


def set_avatar(client, image_id):
    return client.put("/me/avatar", json={"imageId": image_id})


def upload_avatar(client):
    return set_avatar(client, upload_photo(client)["id"]).json["avatarUrl"]


def test_the_avatar_is_the_thumbnail_of_the_upload(client):
    image = upload_photo(client)

    assert set_avatar(client, image["id"]).json["avatarUrl"] == image["thumbnailUrl"]


def test_a_repeated_request_keeps_the_avatar(client, guest_client):
    image = upload_photo(client)
    set_avatar(client, image["id"])

    response = set_avatar(client, image["id"])

    assert guest_client.get(response.json["avatarUrl"]).status_code == 200


def test_a_replaced_avatar_is_no_longer_served(client, guest_client):
    previous_url = upload_avatar(client)

    upload_avatar(client)

    assert guest_client.get(previous_url).status_code == 404


def test_null_removes_the_avatar(client):
    upload_avatar(client)

    assert set_avatar(client, None).json["avatarUrl"] is None


def test_the_upload_of_another_user_is_refused(client, create_client):
    image = upload_photo(create_client(UserFactory()))

    assert get_error_code(set_avatar(client, image["id"])) == "images_missing"


def test_the_avatar_and_unused_uploads_of_a_deleted_account_are_not_served(client, guest_client):
    urls = [upload_avatar(client), upload_photo(client)["url"]]

    client.delete("/me", json={"password": PASSWORD})

    assert [guest_client.get(url).status_code for url in urls] == [404, 404]
