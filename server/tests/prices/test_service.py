from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest

from twofold.errors import ProviderUnavailableError
from twofold.prices.models import Price
from twofold.prices.service import refresh_prices

FIRST_FETCH_TIME = datetime(2027, 1, 1, 12, tzinfo=UTC)
FIRST_PRICE = (Decimal("65000.12"), FIRST_FETCH_TIME)


@pytest.fixture(autouse=True)
async def first_refresh(context, time_machine):
    time_machine.move_to(FIRST_FETCH_TIME, tick=False)
    await refresh_prices(context)
    time_machine.shift(timedelta(minutes=1))


async def refresh_with(context, **prices):
    context.providers.price_source.prices.update(prices)
    await refresh_prices(context)


async def load_price(context, currency="USD"):
    async with context.database.open_read_session() as session:
        row = await session.get_one(Price, currency)
        return row.price, row.fetched_at


async def test_new_price_replaces_the_last(context):
    await refresh_with(context, USD="40000")

    assert await load_price(context) == (40000, FIRST_FETCH_TIME + timedelta(minutes=1))


async def test_failed_fetch_keeps_the_last_price_and_its_time(context):
    await refresh_with(context, USD=ProviderUnavailableError("timeout"))

    assert await load_price(context) == FIRST_PRICE


async def test_failed_currency_does_not_block_the_others(context):
    await refresh_with(context, USD=ProviderUnavailableError("timeout"), EUR="61000")

    price, _ = await load_price(context, "EUR")
    assert price == 61000


@pytest.mark.parametrize("price", ["0", "-65000", "NaN", "Infinity", "1e40", "6500012", "65"])
async def test_implausible_price_keeps_the_last_price_and_its_time(context, price):
    await refresh_with(context, USD=price)

    assert await load_price(context) == FIRST_PRICE


async def test_large_change_is_accepted_once_the_last_price_is_a_day_old(context, time_machine):
    time_machine.shift(timedelta(hours=24))

    await refresh_with(context, USD="650000")

    price, _ = await load_price(context)
    assert price == 650000


async def test_older_fetch_does_not_overwrite_a_newer_one(context, time_machine):
    time_machine.move_to(FIRST_FETCH_TIME - timedelta(seconds=1), tick=False)

    await refresh_with(context, USD="64000")

    assert await load_price(context) == FIRST_PRICE
