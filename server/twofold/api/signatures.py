"""Verification of the Ed25519 signature that identifies a wallet."""

import hashlib
import time

from fastapi import Request
from nacl.exceptions import BadSignatureError
from nacl.signing import VerifyKey

from twofold.errors import ClockSkewError, InvalidSignatureError

MAX_CLOCK_SKEW_SEC = 300


def build_signed_message(
    method: str, target: str, timestamp: str, idempotency_key: str, body: bytes
) -> bytes:
    body_hash = hashlib.sha256(body).hexdigest()
    return "\n".join(["twofold-v1", method, target, timestamp, idempotency_key, body_hash]).encode()


def get_request_target(request: Request) -> str:
    """Returns the path and query exactly as sent, without percent-decoding."""
    path: bytes = request.scope["raw_path"]
    query: bytes = request.scope["query_string"]
    return (path + b"?" + query if query else path).decode("latin-1")


def verify_signature(request: Request, body: bytes) -> bytes:
    """Returns the public key that signed `request`."""
    headers = request.headers
    try:
        public_key = bytes.fromhex(headers["x-public-key"])
        timestamp = headers["x-timestamp"]
        message = build_signed_message(
            request.method,
            get_request_target(request),
            timestamp,
            headers.get("idempotency-key", ""),
            body,
        )
        VerifyKey(public_key).verify(message, bytes.fromhex(headers["x-signature"]))
        client_time = int(timestamp)
    except (KeyError, ValueError, BadSignatureError) as error:
        raise InvalidSignatureError(
            "X-Public-Key, X-Timestamp or X-Signature is missing or does not match the request"
        ) from error

    server_time = int(time.time())
    if abs(server_time - client_time) > MAX_CLOCK_SKEW_SEC:
        raise ClockSkewError(
            f"X-Timestamp is more than {MAX_CLOCK_SKEW_SEC} s from serverTime={server_time}",
            server_time=server_time,
        )
    return public_key
