"""Media in a bucket of a local moto server, through an API process under gevent."""

import io
import uuid
from concurrent.futures import ThreadPoolExecutor

import httpx
import pytest
from moto.server import ThreadedMotoServer
from PIL import Image

from benchmarks.common.server import HOST, run_server
from boltyard.media import storage
from tests.client import get_error_code


@pytest.fixture
def bucket_server(monkeypatch, settings):
    server = ThreadedMotoServer(HOST, port=0, verbose=False)
    server.start()
    endpoint_url = f"http://{HOST}:{server.get_host_and_port()[1]}"
    httpx.put(f"{endpoint_url}/media").raise_for_status()
    monkeypatch.setattr(settings, "media_url", f"s3://media/{uuid.uuid4()}")
    monkeypatch.setenv("MEDIA_URL", settings.media_url)
    monkeypatch.setenv("AWS_ENDPOINT_URL", endpoint_url)
    monkeypatch.setenv("AWS_ACCESS_KEY_ID", "key")
    monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", "secret")
    yield server
    server.stop()


def encode_photo(width):
    buffer = io.BytesIO()
    Image.new("RGB", (width, 100)).save(buffer, "JPEG")
    return buffer.getvalue()


@pytest.mark.usefixtures("bucket_server")
def test_concurrent_uploads_are_served_from_the_bucket(client, settings):
    def upload_and_download(width):
        image_id = api.post("/images", files={"file": encode_photo(width)}).json()["id"]
        return Image.open(io.BytesIO(api.get(f"/images/{image_id}/large.jpg").content)).width

    widths = list(range(100, 108))
    headers = {"Authorization": f"Bearer {client.token}"}
    with (
        run_server(settings) as port,
        httpx.Client(base_url=f"http://{HOST}:{port}", headers=headers, timeout=60) as api,
        ThreadPoolExecutor(4) as executor,
    ):
        assert list(executor.map(upload_and_download, widths)) == widths

    assert len(storage.open_store(settings.media_url).list().collect()) == 2 * len(widths)


@pytest.mark.usefixtures("bucket_server")
def test_deleting_a_directory_keeps_one_with_a_longer_name(settings):
    storage.write_file("images/a/large.jpg", b"deleted")
    storage.write_file("images/ab/large.jpg", b"kept")

    storage.delete_directory("images/a")

    files = storage.open_store(settings.media_url).list().collect()
    assert [file["path"] for file in files] == ["images/ab/large.jpg"]


@pytest.mark.usefixtures("bucket_server")
def test_deleting_an_absent_directory_succeeds():
    assert storage.delete_directory("images/absent") is None


def test_an_upload_to_an_unavailable_bucket_answers_503(bucket_server, client):
    bucket_server.stop()

    response = client.post("/images", data={"file": (io.BytesIO(encode_photo(100)), "photo.jpg")})

    assert (response.status_code, get_error_code(response)) == (503, "service_unavailable")
