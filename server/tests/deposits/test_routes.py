from datetime import UTC, datetime
from decimal import Decimal
from unittest.mock import ANY, AsyncMock
from uuid import uuid4

import pytest

from tests.support.addresses import MAINNET_SPARK_ADDRESS
from tests.support.top_ups import create_deposit, list_top_ups, post_deposit, wait_forever
from twofold.deposits.provider import TokenRoute

EVM_ADDRESS = "0x" + "aB" * 20
TRON_ADDRESS = "T" + "a" * 33


def get_only_order(deposit_service):
    [deposit] = deposit_service.deposits.list_records()
    return deposit.order


async def test_routes_are_limited_to_known_chains(client, deposit_service):
    routes = [TokenRoute("USDT", chain, 6, Decimal(1), None) for chain in ("ton", "tron")]
    deposit_service.list_routes = AsyncMock(return_value=routes)

    assert (await client.get("/deposits/routes")).json()["routes"] == [
        {
            "token": "USDT",
            "chain": "tron",
            "chainName": "Tron",
            "minAmount": "1.00",
            "maxAmount": None,
        }
    ]


@pytest.mark.providers(deposit_service=None)
async def test_missing_provider_returns_503(client):
    response = await client.get("/deposits/routes")

    assert (response.status_code, response.json()["code"]) == (503, "provider_not_configured")


async def test_new_deposit_has_all_details(client, clock):
    clock.move_to(datetime(2027, 1, 1, 12, tzinfo=UTC))

    assert await create_deposit(client) == {
        "id": ANY,
        "kind": "chain_topup",
        "status": "awaiting",
        "token": "USDT",
        "chain": "tron",
        "chainName": "Tron",
        "depositAddress": ANY,
        "expectedAmount": "10.00",
        "minAmount": "1.00",
        "expectedCredit": "9.99",
        "feeAmount": "0.01",
        "receivedAmount": None,
        "creditedAmount": None,
        "sparkTransactionId": None,
        "createdAt": "2027-01-01T12:00:00Z",
        "updatedAt": "2027-01-01T12:00:00Z",
        "expiresAt": "2027-01-01T12:30:00Z",
    }


async def test_amount_is_exact_with_18_decimals(client, deposit_service):
    await create_deposit(client, chain="bsc", amount="99999.99")

    assert get_only_order(deposit_service).amount_base_units == 9_999_999 * 10**16


async def test_pair_that_does_not_exist_is_refused(client):
    response = await post_deposit(client, token="USDC", chain="tron")

    assert (response.status_code, response.json()["code"]) == (422, "unsupported_route")


async def test_amount_below_the_minimum_is_refused(client):
    error = (await post_deposit(client, amount="0.99")).json()

    assert (error["code"], error["minFiat"]) == ("amount_out_of_range", "1.00")


async def test_spark_address_of_another_network_is_refused(client):
    response = await post_deposit(client, sparkAddress=MAINNET_SPARK_ADDRESS)

    assert response.json()["invalidFields"] == ["sparkAddress"]


@pytest.mark.parametrize(
    ("refund_address", "expected_address"), [(f" {TRON_ADDRESS}\n", TRON_ADDRESS), (" ", None)]
)
async def test_refund_address_is_trimmed(client, deposit_service, refund_address, expected_address):
    await create_deposit(client, refundAddress=refund_address)

    assert get_only_order(deposit_service).refund_address == expected_address


@pytest.mark.parametrize(
    ("chain", "address"), [("tron", EVM_ADDRESS), ("bsc", TRON_ADDRESS), ("solana", TRON_ADDRESS)]
)
async def test_refund_address_of_another_chain_is_refused(client, chain, address):
    response = await post_deposit(client, chain=chain, refundAddress=address)

    assert response.json()["invalidFields"] == ["refundAddress"]


async def test_replayed_request_creates_one_deposit(client, deposit_service):
    headers = {"Idempotency-Key": str(uuid4())}
    first_response = await post_deposit(client, headers)

    second_response = await post_deposit(client, headers)

    assert second_response.json() == first_response.json()
    assert len(await list_top_ups(client)) == len(deposit_service.deposits.list_records()) == 1


async def test_provider_timeout_stores_nothing(client, deposit_service, monkeypatch):
    monkeypatch.setattr("twofold.provider_timeout.PROVIDER_TIMEOUT_SEC", 0)
    deposit_service.create_deposit = wait_forever

    response = await post_deposit(client)

    assert (response.status_code, response.json()["code"]) == (503, "provider_unavailable")
    assert await list_top_ups(client) == []


async def test_retry_after_a_timeout_sends_the_same_order(client, deposit_service):
    deposit_service.create_deposit = AsyncMock(side_effect=TimeoutError)
    headers = {"Idempotency-Key": str(uuid4())}

    await post_deposit(client, headers)
    await post_deposit(client, headers)

    first_call, second_call = deposit_service.create_deposit.await_args_list
    assert second_call == first_call
