"""2-of-n Feldman sharing of a payment preimage, encrypted to the Spark operators."""

import secrets
from collections.abc import Sequence

from coincurve import PrivateKey, PublicKey
from coincurve.utils import GROUP_ORDER_INT
from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF

from twofold.spark.operator_pb2 import SecretShare

SHARE_THRESHOLD = 2
NONCE_LENGTH = 16
TAG_LENGTH = 16


def generate_preimage() -> bytes:
    """Returns 32 random bytes below the curve order, which sharing requires."""
    return PrivateKey().secret


def create_encrypted_shares(preimage: bytes, operator_keys: Sequence[bytes]) -> dict[str, bytes]:
    """Returns each operator's share by operator identifier, which is its 1-based index in hex."""
    secret = PrivateKey(preimage)
    coefficient = PrivateKey()
    proofs = [secret.public_key.format(), coefficient.public_key.format()]
    encrypted_shares = {}
    for index, operator_key in enumerate(operator_keys, start=1):
        share = (secret.to_int() + coefficient.to_int() * index) % GROUP_ORDER_INT
        message = SecretShare(secret_share=share.to_bytes(32), proofs=proofs)
        encrypted_shares[f"{index:064x}"] = _encrypt_ecies(
            message.SerializeToString(), operator_key
        )
    return encrypted_shares


def _encrypt_ecies(plaintext: bytes, recipient_key: bytes) -> bytes:
    """Returns ephemeral key, nonce, tag and ciphertext, in the order that the operators expect."""
    ephemeral_key = PrivateKey()
    ephemeral_point = ephemeral_key.public_key.format(compressed=False)
    shared_point = PublicKey(recipient_key).multiply(ephemeral_key.secret).format(compressed=False)
    key = HKDF(SHA256(), length=32, salt=None, info=None).derive(ephemeral_point + shared_point)
    nonce = secrets.token_bytes(NONCE_LENGTH)
    encrypted = AESGCM(key).encrypt(nonce, plaintext, associated_data=None)
    return ephemeral_point + nonce + encrypted[-TAG_LENGTH:] + encrypted[:-TAG_LENGTH]
