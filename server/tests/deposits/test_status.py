from datetime import timedelta
from decimal import Decimal
from unittest.mock import AsyncMock

import pytest

from tests.support.top_ups import create_deposit
from twofold.top_ups.poll_schedule import MIN_POLL_INTERVAL
from twofold.top_ups.progress import TopUpStage


@pytest.fixture
async def deposit(client, clock):
    """A deposit of 10 USDT on a chain where that token has 18 decimals."""
    return await create_deposit(client, chain="bsc")


@pytest.fixture
def poll_deposit(client, clock, deposit):
    async def poll_status():
        clock.shift(MIN_POLL_INTERVAL)
        return (await client.get(f"/deposits/{deposit['id']}")).json()

    return poll_status


async def test_status_moves_from_awaiting_to_credited(deposit_service, deposit, poll_deposit):
    statuses = [(await poll_deposit())["status"]]
    for stage in (TopUpStage.PROCESSING, TopUpStage.CREDITED):
        await deposit_service.advance_deposit(deposit["depositAddress"], stage)
        statuses.append((await poll_deposit())["status"])

    assert statuses == ["awaiting", "detected", "credited"]


@pytest.mark.parametrize(
    ("amount", "expected_credit", "expected_fee"),
    [("4.00", "3.99", "0.01"), ("250.00", "249.75", "0.25")],
)
async def test_different_amount_is_reported_as_delivered(
    deposit_service, deposit, poll_deposit, amount, expected_credit, expected_fee
):
    address = deposit["depositAddress"]
    await deposit_service.advance_deposit(address, TopUpStage.CREDITED, Decimal(amount))

    result = await poll_deposit()

    assert (result["expectedAmount"], result["receivedAmount"]) == ("10.00", amount)
    assert (result["creditedAmount"], result["feeAmount"]) == (expected_credit, expected_fee)


async def test_amount_below_the_minimum_is_not_credited(deposit_service, deposit, poll_deposit):
    address = deposit["depositAddress"]
    await deposit_service.advance_deposit(address, TopUpStage.CREDITED, Decimal("0.99"))

    result = await poll_deposit()

    assert (result["status"], result["receivedAmount"]) == ("failed", "0.99")
    assert result["creditedAmount"] is None


async def test_unpaid_deposit_expires_after_30_minutes(clock, poll_deposit):
    clock.shift(timedelta(minutes=30))

    assert (await poll_deposit())["status"] == "expired"


async def test_detected_deposit_does_not_expire(deposit_service, deposit, clock, poll_deposit):
    await deposit_service.advance_deposit(deposit["depositAddress"], TopUpStage.PROCESSING)
    clock.shift(timedelta(hours=1))

    assert (await poll_deposit())["status"] == "detected"


async def test_late_deposit_is_credited(deposit_service, deposit, clock, poll_deposit):
    clock.shift(timedelta(days=3))
    await poll_deposit()

    await deposit_service.advance_deposit(deposit["depositAddress"], TopUpStage.CREDITED)

    assert (await poll_deposit())["status"] == "credited"


async def test_last_status_stays_while_the_provider_is_down(
    deposit_service, deposit, clock, poll_deposit
):
    deposit_service.get_deposit = AsyncMock(side_effect=TimeoutError)
    clock.shift(timedelta(hours=1))

    assert await poll_deposit() == deposit


async def test_deposit_of_another_wallet_returns_404(other_client, deposit):
    assert (await other_client.get(f"/deposits/{deposit['id']}")).status_code == 404
