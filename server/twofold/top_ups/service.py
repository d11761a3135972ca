from collections.abc import Sequence
from dataclasses import asdict
from datetime import UTC, datetime, timedelta
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select, tuple_, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import with_polymorphic

from twofold.errors import NotFoundError
from twofold.top_ups.models import TopUp
from twofold.top_ups.poll_schedule import MIN_POLL_INTERVAL
from twofold.top_ups.progress import TopUpProgress, TopUpStage

TopUpT = TypeVar("TopUpT", bound=TopUp)


def add_top_up(session: AsyncSession, top_up: TopUp, lifetime: timedelta) -> None:
    """Stores a new `top_up` as awaiting payment for `lifetime`, and schedules its first poll."""
    now = datetime.now(UTC)
    top_up.stage = TopUpStage.AWAITING_PAYMENT
    top_up.created_at = top_up.updated_at = top_up.polled_at = now
    top_up.expires_at = now + lifetime
    top_up.next_poll_at = now + MIN_POLL_INTERVAL
    session.add(top_up)


async def get_top_up(
    session: AsyncSession, model: type[TopUpT], public_key: bytes, top_up_id: UUID
) -> TopUpT:
    """Raises NotFoundError for an unknown `top_up_id` and for another wallet's alike."""
    statement = select(model).where(model.id == top_up_id, model.public_key == public_key)
    top_up = await session.scalar(statement)
    if top_up is None:
        raise NotFoundError(f"the wallet has no {model.__name__} with id={top_up_id}")
    return top_up


async def list_top_ups(
    session: AsyncSession, public_key: bytes, before_id: UUID | None, limit: int
) -> Sequence[TopUp]:
    """Returns the wallet's top-ups that are older than `before_id`, newest first."""
    statement = select(with_polymorphic(TopUp, "*")).where(TopUp.public_key == public_key)
    if before_id is not None:
        boundary = await get_top_up(session, TopUp, public_key, before_id)
        statement = statement.where(
            tuple_(TopUp.created_at, TopUp.id) < (boundary.created_at, boundary.id)
        )
    statement = statement.order_by(TopUp.created_at.desc(), TopUp.id.desc()).limit(limit)
    return (await session.scalars(statement)).all()


async def advance_top_up(session: AsyncSession, top_up_id: UUID, progress: TopUpProgress) -> None:
    """Stores `progress` only if its stage is later, so a stale report changes nothing."""
    now = datetime.now(UTC)
    earlier_stages = [stage for stage in TopUpStage if stage < progress.stage]
    next_poll_at = None if progress.stage is TopUpStage.CREDITED else now + MIN_POLL_INTERVAL
    await session.execute(
        update(TopUp)
        .where(TopUp.id == top_up_id, TopUp.stage.in_(earlier_stages))
        .values(**asdict(progress), updated_at=now, next_poll_at=next_poll_at)
    )
