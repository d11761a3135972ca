from uuid import uuid4

import httpx
import pytest

from dev.signing import WalletAuth
from tests.support.operations import SIGNED_OPERATIONS, UNSIGNED_OPERATIONS, send_samples

ALL_UNAUTHORIZED = dict.fromkeys(SIGNED_OPERATIONS, 401)


@pytest.fixture
def signed_requests(client, samples):
    return {
        name: client.auth.sign_request(samples[name].build_request(client.base_url))
        for name in SIGNED_OPERATIONS
    }


async def send_requests(client, requests):
    return {name: (await client.send(request)).status_code for name, request in requests.items()}


def alter_request(request, part):
    method, url, body = request.method, request.url, request.content
    headers = request.headers.copy()
    match part:
        case "method":
            method = "PUT"
        case "path":
            url = url.copy_with(path=f"{url.path}/other")
        case "query":
            url = url.copy_add_param("other", "1")
        case "timestamp":
            headers["X-Timestamp"] = str(int(headers["X-Timestamp"]) + 1)
        case "idempotency key":
            headers["Idempotency-Key"] = str(uuid4())
        case "body":
            body += b" "
    return httpx.Request(method, url, headers=headers, content=body)


async def test_only_health_and_lnurl_accept_an_unsigned_request(unsigned_client, samples):
    status_codes = await send_samples(unsigned_client, samples)

    assert status_codes == ALL_UNAUTHORIZED | dict.fromkeys(UNSIGNED_OPERATIONS, 200)


async def test_unaltered_requests_are_accepted(unsigned_client, signed_requests):
    status_codes = await send_requests(unsigned_client, signed_requests)

    assert status_codes == dict.fromkeys(SIGNED_OPERATIONS, 200)


@pytest.mark.parametrize(
    "part", ["method", "path", "query", "timestamp", "idempotency key", "body"]
)
async def test_signature_of_a_request_that_differs_in_one_part_gives_401(
    client, unsigned_client, signed_requests, part
):
    for request in signed_requests.values():
        altered_request = client.auth.sign_request(alter_request(request, part))
        request.headers["X-Signature"] = altered_request.headers["X-Signature"]

    assert await send_requests(unsigned_client, signed_requests) == ALL_UNAUTHORIZED


async def test_public_key_of_another_wallet_gives_401(unsigned_client, signed_requests):
    for request in signed_requests.values():
        request.headers["X-Public-Key"] = WalletAuth().public_key.hex()

    assert await send_requests(unsigned_client, signed_requests) == ALL_UNAUTHORIZED


@pytest.mark.parametrize("header", ["X-Public-Key", "X-Signature", "X-Timestamp"])
async def test_missing_header_gives_401(unsigned_client, signed_requests, header):
    for request in signed_requests.values():
        del request.headers[header]

    assert await send_requests(unsigned_client, signed_requests) == ALL_UNAUTHORIZED
