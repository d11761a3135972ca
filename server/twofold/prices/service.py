import asyncio
from datetime import UTC, datetime, timedelta
from decimal import Decimal

import structlog
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from twofold.context import AppContext
from twofold.database import Database
from twofold.errors import ProviderUnavailableError
from twofold.prices.models import Price
from twofold.prices.source import PriceSource

logger = structlog.get_logger(__name__)

MIN_PRICE = Decimal(1)
MAX_PRICE = Decimal(10**15)
# A change of this factor within the period is a wrong unit or field, not a market move.
MAX_CHANGE_FACTOR = 5
COMPARISON_PERIOD = timedelta(hours=24)


def is_plausible_price(price: Decimal, previous: Price | None, now: datetime) -> bool:
    if not price.is_finite() or not MIN_PRICE <= price <= MAX_PRICE:
        return False
    if previous is None or now - previous.fetched_at > COMPARISON_PERIOD:
        return True
    return previous.price / MAX_CHANGE_FACTOR < price < previous.price * MAX_CHANGE_FACTOR


async def refresh_prices(context: AppContext) -> None:
    """Stores the current prices. A currency whose price fails or is implausible keeps its last."""
    source = context.providers.price_source
    if source is None:
        return
    await asyncio.gather(
        *(
            _refresh_price(context.database, source, currency)
            for currency in context.settings.price_currencies
        )
    )


async def _refresh_price(database: Database, source: PriceSource, currency: str) -> None:
    fetched_at = datetime.now(UTC)
    try:
        price = await source.fetch_price(currency)
    except ProviderUnavailableError as error:
        logger.warning("price_unavailable", currency=currency, reason=str(error))
        return
    async with database.begin_transaction() as session:
        if is_plausible_price(price, await session.get(Price, currency), fetched_at):
            await _save_price(session, currency, price, fetched_at)
        else:
            logger.warning("price_implausible", currency=currency, price=str(price))


async def _save_price(
    session: AsyncSession, currency: str, price: Decimal, fetched_at: datetime
) -> None:
    await session.execute(
        insert(Price)
        .values(currency=currency, price=price, fetched_at=fetched_at)
        .on_conflict_do_update(
            index_elements=[Price.currency],
            set_={"price": price, "fetched_at": fetched_at},
            # A slow response must not overwrite the newer price that another worker stored.
            where=Price.fetched_at <= fetched_at,
        )
    )
