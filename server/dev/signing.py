"""Signs requests as the app does, for tests and benchmarks."""

import time
from collections.abc import Generator
from uuid import uuid4

import httpx
from nacl.signing import SigningKey

from twofold.api.signatures import build_signed_message


class WalletAuth(httpx.Auth):
    """A new wallet identity. Keeps an `X-Timestamp` or `Idempotency-Key` that is already set."""

    requires_request_body = True

    def __init__(self) -> None:
        self._signing_key = SigningKey.generate()
        self.public_key = bytes(self._signing_key.verify_key)

    def sign_request(self, request: httpx.Request) -> httpx.Request:
        headers = request.headers
        headers.setdefault("X-Timestamp", str(int(time.time())))
        if request.method == "POST":
            headers.setdefault("Idempotency-Key", str(uuid4()))
        message = build_signed_message(
            request.method,
            request.url.raw_path.decode(),
            headers["X-Timestamp"],
            headers.get("Idempotency-Key", ""),
            request.content,
        )
        headers["X-Public-Key"] = self.public_key.hex()
        headers["X-Signature"] = self._signing_key.sign(message).signature.hex()
        return request

    def auth_flow(self, request: httpx.Request) -> Generator[httpx.Request, httpx.Response, None]:
        yield self.sign_request(request)
