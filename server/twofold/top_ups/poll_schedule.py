"""Decides which top-ups may be polled now, within a request budget that all processes share.

A top-up is polled at most once in MIN_POLL_INTERVAL, so the number of rows of one kind with a
`polled_at` in the last interval is the number of requests that its provider received.
"""

from datetime import UTC, datetime, timedelta

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from twofold.top_ups.models import TopUp
from twofold.top_ups.progress import TopUpStage

MIN_POLL_INTERVAL = timedelta(seconds=3)
MAX_POLL_INTERVAL = timedelta(minutes=15)
BACKOFF_RATIO = 0.25
# 480 a minute. By default Orchestra allows a key 600 quotes and 6,000 status requests a minute.
MAX_POLLS_PER_INTERVAL = 24
# Status reads stop at half of the budget, so that they cannot starve the watcher.
MAX_READ_POLLS_PER_INTERVAL = MAX_POLLS_PER_INTERVAL // 2
STAGES_BY_PRIORITY = (
    TopUpStage.PROCESSING,
    TopUpStage.AWAITING_PAYMENT,
    TopUpStage.ABANDONED,
    TopUpStage.FAILED,
)


def calculate_poll_interval(time_in_stage: timedelta) -> timedelta:
    return min(max(time_in_stage * BACKOFF_RATIO, MIN_POLL_INTERVAL), MAX_POLL_INTERVAL)


async def claim_due_top_ups(session: AsyncSession, kind: str) -> list[TopUp]:
    """Returns the top-ups to poll now. Each stays scheduled, so a killed worker loses none."""
    # Concurrent workers would otherwise each spend the same remaining budget.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(kind))))
    now = datetime.now(UTC)
    budget = max(MAX_POLLS_PER_INTERVAL - await _count_recent_polls(session, kind, now), 0)
    top_ups: list[TopUp] = []
    for stage in STAGES_BY_PRIORITY:
        top_ups += await session.scalars(
            select(TopUp)
            .where(TopUp.kind == kind, TopUp.stage == stage, TopUp.next_poll_at <= now)
            .where(TopUp.polled_at <= now - MIN_POLL_INTERVAL)
            .order_by(TopUp.next_poll_at)
            .limit(budget - len(top_ups))
            .with_for_update(skip_locked=True)
        )
    for top_up in top_ups:
        top_up.polled_at = now
        top_up.next_poll_at = now + calculate_poll_interval(now - top_up.updated_at)
    return top_ups


async def claim_read_poll(session: AsyncSession, top_up: TopUp) -> bool:
    """Returns whether a status read may poll `top_up` now, and if so records that poll."""
    now = datetime.now(UTC)
    if top_up.stage is TopUpStage.CREDITED or top_up.polled_at > now - MIN_POLL_INTERVAL:
        return False
    if await _count_recent_polls(session, top_up.kind, now) >= MAX_READ_POLLS_PER_INTERVAL:
        return False
    claimed_id = await session.scalar(
        update(TopUp)
        .where(TopUp.id == top_up.id, TopUp.polled_at == top_up.polled_at)
        .values(polled_at=now)
        .returning(TopUp.id)
    )
    return claimed_id is not None


async def _count_recent_polls(session: AsyncSession, kind: str, now: datetime) -> int:
    statement = select(func.count()).where(
        TopUp.kind == kind, TopUp.polled_at > now - MIN_POLL_INTERVAL
    )
    return (await session.execute(statement)).scalar_one()
