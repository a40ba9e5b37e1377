from authlib.oauth1 import ClientAuth
from pydantic import SecretStr

from boltyard.social.publishers.base import PublisherSettings


class OAuth1Settings(PublisherSettings):
    consumer_key: str
    consumer_secret: SecretStr
    access_token: SecretStr
    access_token_secret: SecretStr


def build_oauth1_headers(settings: OAuth1Settings, url: str) -> dict[str, str]:
    """Sign a POST to `url`. OAuth 1.0a leaves a JSON body out of the signature."""
    signer = ClientAuth(
        settings.consumer_key,
        settings.consumer_secret.get_secret_value(),
        settings.access_token.get_secret_value(),
        settings.access_token_secret.get_secret_value(),
    )
    _url, headers, _body = signer.sign("POST", url, headers=None, body=None)
    return dict(headers)
