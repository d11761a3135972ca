import json
from dataclasses import replace
from decimal import Decimal
from uuid import uuid4

import httpx
import pytest

from tests.support.addresses import SPARK_ADDRESS
from tests.support.orchestra import ORCHESTRA_URL, build_route
from twofold.deposits.orchestra import ROUTES_CACHE_LIFETIME, build_deposit_service
from twofold.deposits.provider import DepositOrder, TokenRoute
from twofold.errors import ProviderRefusedError, ProviderUnavailableError
from twofold.top_ups.progress import TopUpProgress, TopUpStage

BSC_ROUTE = TokenRoute("USDT", "bsc", 18, Decimal("0.80"), None)
ORDER = DepositOrder(uuid4(), BSC_ROUTE, 10**19, SPARK_ADDRESS, refund_address=None)


def test_no_service_is_built_without_a_key(settings):
    assert build_deposit_service(settings) is None


@pytest.mark.settings(orchestra_url=ORCHESTRA_URL, orchestra_api_key="fn_configured")
async def test_configured_key_authorizes_requests(settings, orchestra):
    await build_deposit_service(settings).get_deposit("q_1")

    assert orchestra.status.calls.last.request.headers["Authorization"] == "Bearer fn_configured"


async def test_routes_exclude_what_is_not_a_top_up(orchestra, orchestra_service):
    routes = [
        build_route("tron"),
        build_route("ethereum", "ETH"),
        build_route("solana", destinationAsset="BTC"),
        build_route("polygon", limits={"exactIn": {"supported": False}}),
    ]
    orchestra.limits.respond(json={"routes": routes})

    assert [route.chain for route in await orchestra_service.list_routes()] == ["tron"]


@pytest.mark.parametrize(
    ("request_amount", "expected_min", "expected_max"),
    [
        (None, "0.80", "500.00"),
        ({"minUsdCents": "100", "maxUsdCents": "90000"}, "1.00", "500.00"),
        ({"minAmountSmallest": str(10**18 + 1)}, "1.01", "500.00"),
        ({"minAmountSmallest": "1", "maxAmountSmallest": str(10**20 - 1)}, "0.80", "99.99"),
    ],
)
async def test_strictest_limits_apply(
    orchestra, orchestra_service, request_amount, expected_min, expected_max
):
    limits = {
        "orderNotionalUsd": {"minCents": "80", "maxCents": "50000"},
        "exactIn": {"supported": True, "requestAmount": request_amount},
    }
    orchestra.limits.respond(json={"routes": [build_route("bsc", decimals=18, limits=limits)]})

    [route] = await orchestra_service.list_routes()

    assert (str(route.min_amount), str(route.max_amount)) == (expected_min, expected_max)


@pytest.mark.parametrize(
    ("elapsed_time", "expected_count"), [(ROUTES_CACHE_LIFETIME / 2, 1), (ROUTES_CACHE_LIFETIME, 2)]
)
async def test_routes_are_cached(orchestra, orchestra_service, clock, elapsed_time, expected_count):
    await orchestra_service.list_routes()
    clock.shift(elapsed_time)

    await orchestra_service.list_routes()

    assert orchestra.limits.call_count == expected_count


async def test_quote_requests_usdb_for_the_wallet(orchestra, orchestra_service):
    await orchestra_service.create_deposit(ORDER)

    assert json.loads(orchestra.quote.calls.last.request.content) == {
        "sourceChain": "bsc",
        "sourceAsset": "USDT",
        "destinationChain": "spark",
        "destinationAsset": "USDB",
        "amount": "10000000000000000000",
        "amountMode": "exact_in",
        "recipientAddress": SPARK_ADDRESS,
        "slippageBps": 50,
    }


async def test_quote_carries_the_refund_address(orchestra, orchestra_service):
    await orchestra_service.create_deposit(replace(ORDER, refund_address="0xabc"))

    assert json.loads(orchestra.quote.calls.last.request.content)["refundAddress"] == "0xabc"


async def test_quote_that_needs_a_memo_is_rejected(orchestra, orchestra_service):
    quote = {"quoteId": "q_1", "depositAddress": "0xabc", "estimatedOut": "1", "depositMemo": "7"}
    orchestra.quote.respond(json=quote)

    with pytest.raises(ProviderUnavailableError):
        await orchestra_service.create_deposit(ORDER)


@pytest.mark.parametrize(
    ("outcome", "expected_error"),
    [
        (httpx.Response(400, json={"error": {"code": "amount_too_small"}}), ProviderRefusedError),
        (httpx.Response(401), ProviderUnavailableError),
        (httpx.Response(429), ProviderUnavailableError),
        (httpx.Response(502), ProviderUnavailableError),
        (httpx.Response(200, text="<html>"), ProviderUnavailableError),
        (httpx.ReadTimeout, ProviderUnavailableError),
    ],
)
async def test_failure_is_a_provider_error(orchestra, orchestra_service, outcome, expected_error):
    orchestra.quote.side_effect = [outcome]

    with pytest.raises(expected_error):
        await orchestra_service.create_deposit(ORDER)


@pytest.mark.parametrize(
    ("order", "expected_stage"),
    [
        ({"status": "expired"}, TopUpStage.AWAITING_PAYMENT),
        ({"status": "unfulfilled"}, TopUpStage.AWAITING_PAYMENT),
        ({"status": "unfulfilled", "sourceTxHash": "replaced"}, TopUpStage.FAILED),
        ({"status": "delivering"}, TopUpStage.PROCESSING),
        ({"status": "refunding"}, TopUpStage.PROCESSING),
        ({"status": "unknown_status"}, TopUpStage.PROCESSING),
        ({"status": "completed", "amountOut": "1"}, TopUpStage.PROCESSING),
        ({"status": "completed", "sparkTxHash": "ab"}, TopUpStage.PROCESSING),
        ({"status": "failed"}, TopUpStage.FAILED),
        ({"status": "fallback_delivered"}, TopUpStage.FAILED),
    ],
)
async def test_order_status_maps_to_a_stage(orchestra, orchestra_service, order, expected_stage):
    orchestra.orders_by_quote_id["q_1"] = order

    assert (await orchestra_service.get_deposit("q_1")).stage is expected_stage


@pytest.mark.parametrize("hash_field", ["sparkTxHash", "destinationTxHash"])
async def test_transaction_id_is_in_lower_case_as_in_the_sdk(
    orchestra, orchestra_service, hash_field
):
    order = {"status": "completed", "amountIn": "2", "amountOut": "1", hash_field: "AB"}
    orchestra.orders_by_quote_id["q_1"] = order

    progress = await orchestra_service.get_deposit("q_1")

    assert progress == TopUpProgress(TopUpStage.CREDITED, 2, 1, "ab")


async def test_replaced_deposit_has_the_outcome_of_its_successor(orchestra, orchestra_service):
    orders = [
        {"status": "unfulfilled", "sourceTxHash": "replaced", "supersededByOperationId": "ord_2"},
        {"status": "completed", "amountOut": "1", "sparkTxHash": "ab"},
    ]
    orchestra.status.side_effect = [httpx.Response(200, json={"order": order}) for order in orders]

    assert (await orchestra_service.get_deposit("q_1")).stage is TopUpStage.CREDITED
    assert orchestra.status.calls.last.request.url.query == b"id=ord_2"
