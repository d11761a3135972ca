import asyncio
from datetime import timedelta

import pytest

from tests.support.top_ups import create_deposit
from twofold.top_ups.jobs import watch_top_ups
from twofold.top_ups.poll_schedule import (
    MAX_POLLS_PER_INTERVAL,
    MAX_READ_POLLS_PER_INTERVAL,
    MIN_POLL_INTERVAL,
    calculate_poll_interval,
)
from twofold.top_ups.progress import TopUpStage


@pytest.fixture
async def due_deposits(client, clock):
    """More deposits than one interval's budget, oldest first."""
    deposits = []
    for _ in range(MAX_POLLS_PER_INTERVAL + 2):
        deposits.append(await create_deposit(client))
        clock.shift(MIN_POLL_INTERVAL)
    return deposits


def list_polled_ids(get_deposit):
    return [call.args[0] for call in get_deposit.await_args_list]


@pytest.mark.parametrize(("elapsed_sec", "expected_sec"), [(0, 3), (60, 15), (86_400, 900)])
def test_poll_interval_grows_with_the_time_in_a_stage(elapsed_sec, expected_sec):
    assert calculate_poll_interval(timedelta(seconds=elapsed_sec)).total_seconds() == expected_sec


async def test_watcher_backs_off(client, context, clock, get_deposit):
    await create_deposit(client)
    poll_counts = []
    for elapsed_sec in (60, 14, 1):
        clock.shift(elapsed_sec)
        await watch_top_ups(context)
        poll_counts.append(get_deposit.await_count)

    assert poll_counts == [1, 1, 2]


@pytest.mark.usefixtures("due_deposits")
async def test_concurrent_workers_share_one_budget(context, get_deposit):
    await asyncio.gather(*(watch_top_ups(context) for _ in range(4)))

    polled_ids = list_polled_ids(get_deposit)
    assert len(polled_ids) == len(set(polled_ids)) == MAX_POLLS_PER_INTERVAL


async def test_remainder_is_polled_in_the_next_interval(context, clock, due_deposits, get_deposit):
    await watch_top_ups(context)
    clock.shift(MIN_POLL_INTERVAL)

    await watch_top_ups(context)

    assert set(list_polled_ids(get_deposit)) == {deposit["id"] for deposit in due_deposits}


async def test_detected_deposit_is_polled_first(
    client, context, clock, deposit_service, due_deposits, get_deposit
):
    newest_deposit = due_deposits[-1]
    await deposit_service.advance_deposit(newest_deposit["depositAddress"], TopUpStage.PROCESSING)
    await client.get(f"/deposits/{newest_deposit['id']}")
    get_deposit.reset_mock()
    clock.shift(MIN_POLL_INTERVAL)

    await watch_top_ups(context)

    assert list_polled_ids(get_deposit)[0] == newest_deposit["id"]


async def test_status_reads_leave_budget_for_the_watcher(
    client, context, due_deposits, get_deposit
):
    for deposit in due_deposits:
        await client.get(f"/deposits/{deposit['id']}")
    assert get_deposit.await_count == MAX_READ_POLLS_PER_INTERVAL

    await watch_top_ups(context)

    assert len(set(list_polled_ids(get_deposit))) == MAX_POLLS_PER_INTERVAL


async def test_concurrent_status_reads_poll_once(client, clock, get_deposit):
    deposit = await create_deposit(client)
    clock.shift(MIN_POLL_INTERVAL)

    await asyncio.gather(*(client.get(f"/deposits/{deposit['id']}") for _ in range(10)))

    assert get_deposit.await_count == 1
