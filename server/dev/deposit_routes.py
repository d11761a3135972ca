"""The routes by which the control page and end-to-end tests drive FakeDepositService."""

import asyncio
from typing import Annotated, Literal

from fastapi import APIRouter, BackgroundTasks, Depends

from dev.fake_deposit_service import FakeDeposit, FakeDepositService
from twofold.deposits.models import STATUS_BY_STAGE, DepositStatus
from twofold.deposits.routes import get_deposit_service
from twofold.schemas import ApiModel
from twofold.top_ups.amounts import DollarAmount, RequestedAmount, convert_to_dollars
from twofold.top_ups.progress import TopUpStage

CONFIRMATION_DELAY_SEC = 2

Provider = Annotated[FakeDepositService, Depends(get_deposit_service)]

router = APIRouter(prefix="/dev")


class DepositEvent(ApiModel):
    deposit_address: str
    amount: RequestedAmount | None = None
    outcome: Literal["credited", "detected", "failed"] = "credited"


class OpenDeposit(ApiModel):
    deposit_address: str
    token: str
    chain: str
    expected_amount: DollarAmount
    status: DepositStatus


@router.get("/deposits")
async def list_open_deposits(provider: Provider) -> list[OpenDeposit]:
    """Returns the deposits that are neither credited nor failed, newest first."""
    deposits = sorted(provider.deposits.list_records(), key=lambda deposit: deposit.created_at)
    return [
        _describe_deposit(deposit)
        for deposit in reversed(deposits)
        if deposit.progress.stage <= TopUpStage.PROCESSING
    ]


@router.post("/deposit-events")
async def emit_deposit_event(
    event: DepositEvent, provider: Provider, background_tasks: BackgroundTasks
) -> None:
    stage = TopUpStage.FAILED if event.outcome == "failed" else TopUpStage.PROCESSING
    await provider.advance_deposit(event.deposit_address, stage, event.amount)
    if event.outcome == "credited":
        background_tasks.add_task(_confirm_deposit, provider, event.deposit_address)


async def _confirm_deposit(provider: FakeDepositService, deposit_address: str) -> None:
    await asyncio.sleep(CONFIRMATION_DELAY_SEC)
    await provider.advance_deposit(deposit_address, TopUpStage.CREDITED)


def _describe_deposit(deposit: FakeDeposit) -> OpenDeposit:
    route = deposit.order.route
    return OpenDeposit(
        deposit_address=deposit.deposit_address,
        token=route.token,
        chain=route.chain,
        expected_amount=convert_to_dollars(deposit.order.amount_base_units, route.decimals),
        status=STATUS_BY_STAGE[deposit.progress.stage],
    )
