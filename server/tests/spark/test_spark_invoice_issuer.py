import asyncio
import hashlib
from unittest.mock import ANY

import grpc
import pytest
from starlette.responses import JSONResponse, Response

from tests.support.addresses import IDENTITY_KEY_HEX, SPARK_ADDRESS, claim_address
from tests.support.spark_servers import TOKEN_LIFETIME
from twofold.errors import ProviderUnavailableError
from twofold.providers import Providers
from twofold.spark.preimage_shares import SHARE_THRESHOLD
from twofold.spark.spark_invoice_issuer import (
    COORDINATOR_HOST,
    SERVICE_PROVIDER_URL,
    build_invoice_issuer,
)

DESCRIPTION_HASH = hashlib.sha256(b"metadata").digest()


@pytest.fixture
def providers(issuer):
    return Providers(invoice_issuer=issuer)


@pytest.fixture
def decode_store_request(call_oracle, coordinator, operator_keys):
    return lambda: call_oracle(
        "decodeStoreRequest",
        requestHex=coordinator.store_requests[0].hex(),
        operatorSecrets=[key.to_hex() for key in operator_keys],
    )


def build_route_hint(short_channel_id):
    hop = {
        "pubkey": IDENTITY_KEY_HEX,
        "short_channel_id": short_channel_id,
        "fee_base_msat": 0,
        "fee_proportional_millionths": 0,
        "cltv_expiry_delta": 0,
    }
    return {"tagName": "routing_info", "data": [hop]}


async def issue_invoice(issuer, amount_sats=1_234):
    return await issuer.issue_invoice(SPARK_ADDRESS, amount_sats, DESCRIPTION_HASH)


@pytest.mark.parametrize("network", ["mainnet", "regtest"])
def test_configuration_equals_that_of_the_sdk(call_oracle, network):
    configuration = call_oracle("getConfiguration", network=network.upper())
    operators = configuration["signingOperators"]

    assert [operator["identityPublicKey"] for operator in operators.values()] == [
        key.hex() for key in build_invoice_issuer(network).operator_keys
    ]
    coordinator = operators[configuration["coordinatorIdentifier"]]
    assert coordinator["address"] == f"https://{COORDINATOR_HOST}"
    assert configuration["threshold"] == SHARE_THRESHOLD
    assert SERVICE_PROVIDER_URL.startswith(configuration["sspClientOptions"]["baseUrl"])


async def test_sdk_recovers_the_preimage_from_any_two_shares(
    issuer, service_provider, decode_store_request
):
    await issue_invoice(issuer)

    preimages = [bytes.fromhex(preimage) for preimage in decode_store_request()["preimages"]]
    payment_hash = service_provider.invoice_requests[0]["payment_hash"]
    assert [hashlib.sha256(preimage).hexdigest() for preimage in preimages] == [payment_hash] * 3


async def test_shares_are_stored_for_the_receiver(issuer, service_provider, decode_store_request):
    invoice = await issue_invoice(issuer)

    assert decode_store_request() == {
        "invoice": invoice,
        "paymentHash": service_provider.invoice_requests[0]["payment_hash"],
        "receiverKey": IDENTITY_KEY_HEX,
        "preimages": ANY,
    }


async def test_invoice_is_requested_for_the_receiver(issuer, service_provider):
    await issue_invoice(issuer)

    assert service_provider.invoice_requests[0] == {
        "network": "REGTEST",
        "amount_sats": 1_234,
        "payment_hash": ANY,
        "description_hash": DESCRIPTION_HASH.hex(),
        "receiver_key": IDENTITY_KEY_HEX,
        "expiry_sec": 3600,
    }


async def test_each_invoice_has_its_own_payment_hash(issuer, service_provider):
    await issue_invoice(issuer)
    await issue_invoice(issuer)

    assert len({request["payment_hash"] for request in service_provider.invoice_requests}) == 2


@pytest.mark.parametrize(
    ("amount_sats", "expected_amount"), [(1, "10n"), (100, "1u"), (100_000, "1m"), (10**8, "1")]
)
async def test_amount_is_verified_with_any_multiplier(issuer, amount_sats, expected_amount):
    assert (await issue_invoice(issuer, amount_sats)).startswith(f"lnbcrt{expected_amount}1")


async def test_invoice_may_have_a_route_hint(issuer, service_provider):
    service_provider.invoice_overrides = {"extraTags": [build_route_hint("00" * 8)]}

    assert (await issue_invoice(issuer)).startswith("lnbcrt")


@pytest.mark.parametrize(
    "overrides",
    [
        {"amountSats": 1_235},
        {"amountSats": None},
        {"paymentHash": "00" * 32},
        {"descriptionHash": "00" * 32},
        {"currency": "bc"},
        {"extraTags": [{"tagName": "payment_hash", "data": "00" * 32}]},
        {"extraTags": [{"tagName": "fallback_address", "data": {"code": 31, "addressHash": "00"}}]},
        {"extraTags": [build_route_hint("00" * 8), build_route_hint("f42400f424000001")]},
    ],
)
async def test_invoice_with_other_terms_is_withheld(
    issuer, service_provider, coordinator, overrides
):
    service_provider.invoice_overrides = overrides

    with pytest.raises(ProviderUnavailableError, match="service provider's invoice"):
        await issue_invoice(issuer)
    assert coordinator.store_requests == []


@pytest.mark.parametrize(
    "response",
    [
        Response(status_code=502),
        Response("<html>"),
        JSONResponse({"errors": [{"message": "refused"}]}),
        JSONResponse({"data": None, "errors": [{"message": "refused"}]}),
    ],
)
async def test_service_provider_failure_is_a_provider_error(issuer, service_provider, response):
    service_provider.invoice_response = response

    with pytest.raises(ProviderUnavailableError, match="issued no invoice"):
        await issue_invoice(issuer)


async def test_payer_gets_no_invoice_if_the_shares_are_not_stored(
    client, unsigned_client, coordinator
):
    await claim_address(client)
    coordinator.store_error_code = grpc.StatusCode.INTERNAL

    response = await unsigned_client.get("/.well-known/lnurlp/sample_user/callback?amount=1000")

    assert (response.status_code, response.json()) == (503, {"status": "ERROR", "reason": ANY})


async def test_concurrent_requests_share_their_tokens(issuer, service_provider, coordinator):
    await asyncio.gather(*(issue_invoice(issuer) for _ in range(3)))

    assert (service_provider.login_count, coordinator.login_count) == (1, 1)


async def test_expired_tokens_are_renewed(issuer, service_provider, coordinator, clock):
    await issue_invoice(issuer)
    clock.shift(TOKEN_LIFETIME)

    await issue_invoice(issuer)

    assert (service_provider.login_count, coordinator.login_count) == (2, 2)


@pytest.mark.parametrize("server_name", ["service_provider", "coordinator"])
async def test_revoked_token_fails_only_one_request(request, issuer, server_name):
    await issue_invoice(issuer)
    request.getfixturevalue(server_name).token = None

    with pytest.raises(ProviderUnavailableError):
        await issue_invoice(issuer)

    assert (await issue_invoice(issuer)).startswith("lnbcrt")
