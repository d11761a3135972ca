import hashlib
import json

import pytest

from tests.support.addresses import SPARK_ADDRESS, claim_address
from twofold.errors import ProviderRefusedError, ProviderUnavailableError

LOOKUP_PATH = "/.well-known/lnurlp/sample_user"
CALLBACK_PATH = f"{LOOKUP_PATH}/callback"
UNAVAILABLE_BODY = {
    "status": "ERROR",
    "reason": "This address cannot receive right now. Nothing was paid. Try again later.",
}


@pytest.fixture(autouse=True)
async def claimed_address(client):
    await claim_address(client, "sample_user")


async def test_lookup_returns_a_pay_request(unsigned_client):
    body = (await unsigned_client.get(LOOKUP_PATH)).json()

    assert json.loads(body.pop("metadata")) == [
        ["text/plain", "Payment to sample_user@twofold.example"],
        ["text/identifier", "sample_user@twofold.example"],
    ]
    assert body == {
        "tag": "payRequest",
        "callback": f"https://api.twofold.example{CALLBACK_PATH}",
        "minSendable": 1_000,
        "maxSendable": 10_000_000_000,
    }


async def test_lookup_ignores_case(unsigned_client):
    expected = await unsigned_client.get(LOOKUP_PATH)

    response = await unsigned_client.get("/.well-known/lnurlp/Sample_USER")

    assert response.json() == expected.json()


@pytest.mark.parametrize("path", ["unknown_user", "x", "unknown_user/callback?amount=1000"])
async def test_unknown_username_gets_the_protocol_error(unsigned_client, path):
    response = await unsigned_client.get(f"/.well-known/lnurlp/{path}")

    assert response.json() == {
        "status": "ERROR",
        "reason": "This Lightning address does not exist. Check the spelling.",
    }


async def test_callback_returns_the_invoice(unsigned_client, providers):
    response = await unsigned_client.get(CALLBACK_PATH, params={"amount": 21_000, "nonce": "a1"})

    assert response.json() == {"pr": providers.invoice_issuer.invoice, "routes": []}


async def test_invoice_has_the_receiver_amount_and_hash_of_the_metadata(unsigned_client, providers):
    pay_request = (await unsigned_client.get(LOOKUP_PATH)).json()

    await unsigned_client.get(pay_request["callback"], params={"amount": 21_000})

    expected_hash = hashlib.sha256(pay_request["metadata"].encode()).digest()
    assert providers.invoice_issuer.calls == [(SPARK_ADDRESS, 21, expected_hash)]


@pytest.mark.parametrize("limit_name", ["minSendable", "maxSendable"])
async def test_callback_accepts_the_advertised_limits(unsigned_client, limit_name):
    amount_msat = (await unsigned_client.get(LOOKUP_PATH)).json()[limit_name]

    response = await unsigned_client.get(CALLBACK_PATH, params={"amount": amount_msat})

    assert response.status_code == 200


@pytest.mark.parametrize("amount", ["0", "-1000", "1500", "10000001000", "many", ""])
async def test_callback_rejects_invalid_amount(unsigned_client, providers, amount):
    response = await unsigned_client.get(CALLBACK_PATH, params={"amount": amount})

    assert response.json()["reason"] == "Send a whole number of sats from 1 to 10,000,000."
    assert providers.invoice_issuer.calls == []


@pytest.mark.parametrize("error_class", [ProviderUnavailableError, ProviderRefusedError, KeyError])
async def test_callback_returns_no_invoice_if_the_issuer_fails(
    unsigned_client, providers, error_class
):
    providers.invoice_issuer.error = error_class("storing the shares failed")

    response = await unsigned_client.get(CALLBACK_PATH, params={"amount": 1000})

    assert response.json() == UNAVAILABLE_BODY


@pytest.mark.providers(invoice_issuer=None)
async def test_callback_returns_503_without_an_issuer(unsigned_client):
    response = await unsigned_client.get(CALLBACK_PATH, params={"amount": 1000})

    assert (response.status_code, response.json()) == (503, UNAVAILABLE_BODY)


@pytest.mark.settings(rate_limit_per_client_address=1)
async def test_callback_is_rate_limited(create_client, time_machine):
    time_machine.move_to("2027-01-01T12:00:00Z", tick=False)
    payer = create_client(client_address="192.0.2.99")
    await payer.get(CALLBACK_PATH, params={"amount": 1000})

    response = await payer.get(CALLBACK_PATH, params={"amount": 1000})

    assert (response.status_code, response.json()["status"]) == (429, "ERROR")


@pytest.mark.parametrize("method", ["GET", "OPTIONS"])
@pytest.mark.parametrize("path", [LOOKUP_PATH, CALLBACK_PATH, f"{CALLBACK_PATH}?amount=1000"])
async def test_every_response_allows_any_origin(unsigned_client, method, path):
    response = await unsigned_client.request(method, path)

    assert response.headers["Access-Control-Allow-Origin"] == "*"
