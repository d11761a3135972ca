"""Polls a provider for the progress of top-ups. No database connection is held during a poll."""

import asyncio
from collections.abc import Awaitable, Callable
from datetime import UTC, datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import update

from twofold.database import Database
from twofold.provider_timeout import enforce_provider_timeout
from twofold.top_ups.models import TopUp
from twofold.top_ups.poll_schedule import claim_due_top_ups, claim_read_poll
from twofold.top_ups.progress import TopUpProgress, TopUpStage
from twofold.top_ups.service import TopUpT, advance_top_up, get_top_up

logger = structlog.get_logger(__name__)

LATE_PAYMENT_PERIOD = timedelta(hours=24)

FetchProgress = Callable[[str], Awaitable[TopUpProgress]]


async def poll_due_top_ups(database: Database, kind: str, fetch_progress: FetchProgress) -> None:
    async with database.begin_transaction() as session:
        top_ups = await claim_due_top_ups(session, kind)
    async with asyncio.TaskGroup() as task_group:
        for top_up in top_ups:
            task_group.create_task(_poll_top_up(database, top_up, fetch_progress))


async def get_current_top_up(
    database: Database,
    model: type[TopUpT],
    public_key: bytes,
    top_up_id: UUID,
    fetch_progress: FetchProgress,
) -> TopUpT:
    """Polls first if the budget allows, so that a waiting user is not subject to the backoff."""
    async with database.open_read_session() as session:
        top_up = await get_top_up(session, model, public_key, top_up_id)
        if not await claim_read_poll(session, top_up):
            return top_up
    await _poll_top_up(database, top_up, fetch_progress)
    async with database.open_read_session() as session:
        return await get_top_up(session, model, public_key, top_up_id)


async def _poll_top_up(database: Database, top_up: TopUp, fetch_progress: FetchProgress) -> None:
    polled_at = datetime.now(UTC)
    try:
        async with enforce_provider_timeout():
            progress = await fetch_progress(top_up.provider_reference)
    except Exception as error:
        # An adapter's defect on one top-up must not cancel the polls of the others.
        logger.warning("top_up_poll_failed", kind=top_up.kind, exc_info=error)
        return
    if progress.stage is TopUpStage.AWAITING_PAYMENT and top_up.expires_at <= polled_at:
        progress = TopUpProgress(TopUpStage.ABANDONED)
    async with database.begin_transaction() as session:
        await advance_top_up(session, top_up.id, progress)
        if top_up.expires_at + LATE_PAYMENT_PERIOD <= polled_at:
            await session.execute(
                update(TopUp)
                .where(TopUp.id == top_up.id, TopUp.stage != TopUpStage.PROCESSING)
                .values(next_poll_at=None)
            )
