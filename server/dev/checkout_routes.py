"""The checkout page of FakeCardProvider. Its links are relative, because the app maps its host."""

from pathlib import Path
from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Depends, Request, Response
from fastapi.responses import RedirectResponse
from fastapi.templating import Jinja2Templates

from dev.fake_card_provider import FakeCardProvider
from twofold.cards.routes import get_card_provider
from twofold.top_ups.progress import TopUpStage

Action = Literal["approve", "decline", "leave-processing"]

STAGE_BY_ACTION: dict[Action, TopUpStage] = {
    "approve": TopUpStage.CREDITED,
    "decline": TopUpStage.FAILED,
    "leave-processing": TopUpStage.PROCESSING,
}

Provider = Annotated[FakeCardProvider, Depends(get_card_provider)]

router = APIRouter(prefix="/dev/checkout")
templates = Jinja2Templates(Path(__file__).parent / "templates")


@router.get("/{purchase_id}")
async def show_checkout(purchase_id: UUID, request: Request, provider: Provider) -> Response:
    values = {"purchase_id": purchase_id, "purchase": provider.purchases.read_record(purchase_id)}
    return templates.TemplateResponse(request, "checkout.html.jinja", values)


@router.post("/{purchase_id}/{action}")
async def submit_checkout(purchase_id: UUID, action: Action, provider: Provider) -> Response:
    await provider.advance_purchase(purchase_id, STAGE_BY_ACTION[action])
    return RedirectResponse(f"../{purchase_id}", status_code=303)
