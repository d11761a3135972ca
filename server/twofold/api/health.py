from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from twofold.api.dependencies import ReadSession
from twofold.errors import ErrorResponse
from twofold.schemas import ApiModel

router = APIRouter(tags=["operations"], responses={503: {"model": ErrorResponse}})


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: ReadSession) -> Health:
    """Succeeds if this process can query PostgreSQL. Needs no signature."""
    await session.execute(select(1))
    return Health(status="ok")
