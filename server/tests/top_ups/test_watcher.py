import asyncio
from datetime import timedelta

import pytest

from tests.support.top_ups import create_deposit, create_purchase, list_top_ups, wait_forever
from twofold.top_ups.jobs import watch_top_ups
from twofold.top_ups.poll_schedule import MAX_POLL_INTERVAL, MIN_POLL_INTERVAL
from twofold.top_ups.progress import TopUpProgress, TopUpStage


@pytest.fixture
def run_watcher(client, context, clock):
    """Advances the clock, runs the job once, and returns the stored statuses."""

    async def run_watcher_after(elapsed_time=MIN_POLL_INTERVAL):
        clock.shift(elapsed_time)
        await watch_top_ups(context)
        return [top_up["status"] for top_up in await list_top_ups(client)]

    return run_watcher_after


async def test_cancelled_purchase_is_credited_later(client, card_provider, run_watcher):
    purchase_id = await create_purchase(client)
    await client.post(f"/card/{purchase_id}/cancel")

    await card_provider.advance_purchase(purchase_id, TopUpStage.CREDITED)

    assert await run_watcher() == ["credited"]


@pytest.mark.providers(deposit_service=None)
async def test_unpaid_purchase_is_cancelled_after_an_hour(client, run_watcher):
    await create_purchase(client)

    assert await run_watcher(timedelta(hours=1)) == ["cancelled"]


@pytest.mark.providers(card_provider=None)
async def test_expired_deposit_is_watched_for_24_hours(client, get_deposit, run_watcher):
    await create_deposit(client)
    assert await run_watcher(timedelta(hours=24, minutes=29)) == ["expired"]

    get_deposit.return_value = TopUpProgress(TopUpStage.CREDITED)

    assert await run_watcher() == ["credited"]


@pytest.mark.parametrize(
    ("outcome", "expected_poll_count"),
    [
        (TopUpProgress(TopUpStage.AWAITING_PAYMENT), 1),
        (TopUpProgress(TopUpStage.FAILED), 1),
        (TopUpProgress(TopUpStage.PROCESSING), 2),
        (TimeoutError, 2),
    ],
)
async def test_only_an_unresolved_deposit_is_watched_after_24_hours(
    client, get_deposit, run_watcher, outcome, expected_poll_count
):
    await create_deposit(client)
    get_deposit.side_effect = [outcome, outcome]

    await run_watcher(timedelta(hours=24, minutes=30))
    await run_watcher(MAX_POLL_INTERVAL)

    assert get_deposit.await_count == expected_poll_count


async def test_credited_deposit_is_not_polled_again(client, get_deposit, run_watcher):
    deposit = await create_deposit(client)
    get_deposit.return_value = TopUpProgress(TopUpStage.CREDITED)
    await run_watcher()

    await run_watcher(MAX_POLL_INTERVAL)
    await client.get(f"/deposits/{deposit['id']}")

    assert get_deposit.await_count == 1


async def test_adapter_defect_affects_one_top_up(client, get_deposit, run_watcher):
    await create_deposit(client)
    await create_deposit(client)
    get_deposit.side_effect = [KeyError("status"), TopUpProgress(TopUpStage.CREDITED)]

    assert sorted(await run_watcher()) == ["awaiting", "credited"]


async def test_poll_of_a_killed_job_is_repeated(client, context, clock, get_deposit, run_watcher):
    async def kill_job(_provider_reference):
        job.cancel()
        await wait_forever()

    await create_deposit(client)
    clock.shift(MIN_POLL_INTERVAL)
    get_deposit.side_effect = kill_job
    job = asyncio.create_task(watch_top_ups(context))
    with pytest.raises(asyncio.CancelledError):
        await job

    get_deposit.side_effect = [TopUpProgress(TopUpStage.CREDITED)]

    assert await run_watcher() == ["credited"]
