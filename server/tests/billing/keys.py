from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa

APP_STORE_KEY = ec.generate_private_key(ec.SECP256R1())
GOOGLE_PLAY_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


def encode_pem(key):
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()
