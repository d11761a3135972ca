import asyncio

from twofold.cards.models import PURCHASE_KIND
from twofold.context import AppContext
from twofold.deposits.models import DEPOSIT_KIND
from twofold.top_ups.watcher import poll_due_top_ups

WATCH_INTERVAL_SEC = 1


async def watch_top_ups(context: AppContext) -> None:
    """Polls both providers concurrently. As two jobs, a slow one would starve the other."""
    database = context.database
    async with asyncio.TaskGroup() as tasks:
        if card_provider := context.providers.card_provider:
            tasks.create_task(poll_due_top_ups(database, PURCHASE_KIND, card_provider.get_purchase))
        if deposit_service := context.providers.deposit_service:
            tasks.create_task(poll_due_top_ups(database, DEPOSIT_KIND, deposit_service.get_deposit))
