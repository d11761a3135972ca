from datetime import UTC, datetime
from unittest.mock import AsyncMock

import pytest

from tests.support.top_ups import create_deposit, create_purchase, list_top_ups
from twofold.top_ups.poll_schedule import MIN_POLL_INTERVAL
from twofold.top_ups.progress import TopUpStage


@pytest.fixture
async def purchase_id(client, clock):
    clock.move_to(datetime(2027, 1, 1, 12, tzinfo=UTC))
    return await create_purchase(client)


@pytest.fixture
def poll_purchase(client, clock, purchase_id):
    async def poll_status():
        clock.shift(MIN_POLL_INTERVAL)
        return (await client.get(f"/card/{purchase_id}")).json()

    return poll_status


async def test_credited_purchase_has_all_details(card_provider, purchase_id, poll_purchase):
    await card_provider.advance_purchase(purchase_id, TopUpStage.CREDITED)

    assert await poll_purchase() == {
        "id": str(purchase_id),
        "kind": "card_topup",
        "status": "credited",
        "fiatAmount": "50.00",
        "feeFiat": "1.50",
        "total": "51.50",
        "creditedAmount": "50.00",
        "sparkTransactionId": "transaction_1",
        "createdAt": "2027-01-01T12:00:00Z",
        "updatedAt": "2027-01-01T12:00:03Z",
        "expiresAt": "2027-01-01T13:00:00Z",
    }


async def test_unpaid_purchase_stays_in_provider(poll_purchase):
    assert (await poll_purchase())["status"] == "in_provider"


async def test_updated_at_is_when_processing_began(card_provider, purchase_id, poll_purchase):
    await card_provider.advance_purchase(purchase_id, TopUpStage.PROCESSING)
    first_read = await poll_purchase()

    assert (await poll_purchase())["updatedAt"] == first_read["updatedAt"]


@pytest.mark.parametrize(
    ("provider_stage", "expected_status"),
    [
        (TopUpStage.AWAITING_PAYMENT, "cancelled"),
        (TopUpStage.PROCESSING, "processing"),
        (TopUpStage.FAILED, "failed"),
        (TopUpStage.CREDITED, "credited"),
    ],
)
async def test_cancel_applies_only_to_an_unpaid_purchase(
    client, card_provider, purchase_id, provider_stage, expected_status
):
    await card_provider.advance_purchase(purchase_id, provider_stage)

    response = await client.post(f"/card/{purchase_id}/cancel")

    assert response.json()["status"] == expected_status
    assert await list_top_ups(client) == [response.json()]


async def test_later_success_overrides_cancel(client, card_provider, purchase_id, poll_purchase):
    await client.post(f"/card/{purchase_id}/cancel")

    await card_provider.advance_purchase(purchase_id, TopUpStage.CREDITED)

    assert (await poll_purchase())["status"] == "credited"


async def test_cancel_changes_nothing_while_the_provider_is_down(
    client, card_provider, purchase_id
):
    card_provider.get_purchase = AsyncMock(side_effect=ConnectionRefusedError)

    response = await client.post(f"/card/{purchase_id}/cancel")

    assert (response.status_code, response.json()["code"]) == (503, "provider_unavailable")
    assert (await list_top_ups(client))[0]["status"] == "in_provider"


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/cancel")])
async def test_purchase_of_another_wallet_returns_404(other_client, purchase_id, method, suffix):
    assert (await other_client.request(method, f"/card/{purchase_id}{suffix}")).status_code == 404


async def test_deposit_id_returns_404(client):
    deposit = await create_deposit(client)

    assert (await client.get(f"/card/{deposit['id']}")).status_code == 404
