"""What every DepositService must do."""

from uuid import uuid4

import pytest

from tests.support.addresses import SPARK_ADDRESS
from twofold.deposits.provider import DepositOrder
from twofold.top_ups.progress import TopUpProgress, TopUpStage

ORDER_STATUS_BY_STAGE = {
    TopUpStage.PROCESSING: "confirming",
    TopUpStage.FAILED: "refunded",
    TopUpStage.CREDITED: "completed",
}


@pytest.fixture(params=["deposit_service", "orchestra_service"], ids=["fake", "orchestra"])
def service(request):
    return request.getfixturevalue(request.param)


@pytest.fixture
async def routes(service):
    return {(route.token, route.chain): route for route in await service.list_routes()}


@pytest.fixture(params=["tron", "bsc"])
def order(request, routes):
    route = routes["USDT", request.param]
    return DepositOrder(uuid4(), route, 10 * 10**route.decimals, SPARK_ADDRESS, None)


@pytest.fixture
async def instructions(service, order):
    return await service.create_deposit(order)


@pytest.fixture
def advance_deposit(service, deposit_service, orchestra, instructions):
    """Moves the deposit to a stage on the provider's side, and returns what `service` reports."""

    async def advance_to_stage(stage):
        if service is deposit_service:
            await deposit_service.advance_deposit(instructions.deposit_address, stage)
        else:
            orchestra.advance_order(instructions.provider_reference, ORDER_STATUS_BY_STAGE[stage])
        return await service.get_deposit(instructions.provider_reference)

    return advance_to_stage


async def test_only_existing_pairs_are_routes(routes):
    assert routes.keys() >= {("USDT", "tron"), ("USDC", "base")}
    assert routes.keys().isdisjoint({("USDC", "tron"), ("USDT", "base")})


async def test_decimals_depend_on_the_chain(routes):
    assert (routes["USDT", "tron"].decimals, routes["USDT", "bsc"].decimals) == (6, 18)


async def test_expected_credit_is_in_usdb_base_units(instructions):
    assert instructions.expected_credit_base_units == 9_990_000


async def test_same_order_returns_the_same_instructions(service, order, instructions):
    assert await service.create_deposit(order) == instructions


async def test_new_deposit_awaits_payment(service, instructions):
    progress = await service.get_deposit(instructions.provider_reference)

    assert progress == TopUpProgress(TopUpStage.AWAITING_PAYMENT)


@pytest.mark.parametrize("stage", [TopUpStage.PROCESSING, TopUpStage.FAILED])
async def test_undelivered_deposit_reports_only_the_received_amount(order, advance_deposit, stage):
    assert await advance_deposit(stage) == TopUpProgress(stage, order.amount_base_units)


async def test_credited_deposit_reports_the_delivery(advance_deposit):
    progress = await advance_deposit(TopUpStage.CREDITED)

    assert (progress.stage, progress.credited_base_units) == (TopUpStage.CREDITED, 9_990_000)
    assert progress.spark_transaction_id
