from typing import Annotated
from uuid import UUID

from fastapi import Query
from pydantic import Field

from twofold.api.dependencies import PublicKey, ReadSession
from twofold.api.routing import create_signed_router
from twofold.cards.schemas import CardPurchaseResponse
from twofold.deposits.schemas import DepositResponse
from twofold.schemas import ApiModel
from twofold.top_ups import service

MAX_PAGE_SIZE = 100

router = create_signed_router("top-ups")


class TopUpPage(ApiModel):
    items: list[Annotated[CardPurchaseResponse | DepositResponse, Field(discriminator="kind")]]
    next_cursor: UUID | None = Field(description="The next page's `cursor`; null on the last page.")


@router.get("/top-ups")
async def list_top_ups(
    session: ReadSession,
    public_key: PublicKey,
    cursor: UUID | None = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = MAX_PAGE_SIZE,
) -> TopUpPage:
    """Returns the calling wallet's card purchases and chain deposits, newest first."""
    top_ups = await service.list_top_ups(session, public_key, before_id=cursor, limit=limit + 1)
    items = top_ups[:limit]
    next_cursor = items[-1].id if len(top_ups) > limit else None
    return TopUpPage.model_validate({"items": items, "next_cursor": next_cursor})
