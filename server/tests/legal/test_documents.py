import pytest

from boltyard.core.settings import get_settings


@pytest.mark.parametrize("document_name", ["terms", "privacy"])
@pytest.mark.parametrize("setting_name", ["operator_name", "contact_email"])
def test_document_names_the_configured_operator(
    app, guest_client, monkeypatch, document_name, setting_name
):
    with app.app_context():
        monkeypatch.setattr(get_settings(), setting_name, "Configured {value}")

    response = guest_client.get("/legal")

    assert "Configured {value}" in str(response.json[document_name])
