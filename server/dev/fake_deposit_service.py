import random
from datetime import UTC, datetime
from decimal import Decimal
from pathlib import Path
from uuid import UUID

import httpx
from pydantic import BaseModel

from dev.record_store import RecordStore
from dev.token_transfers import transfer_tokens
from twofold.deposits.provider import DepositInstructions, DepositOrder, Token, TokenRoute
from twofold.errors import NotFoundError
from twofold.top_ups.amounts import USDB_DECIMALS, convert_to_base_units
from twofold.top_ups.progress import TopUpProgress, TopUpStage

SHARED_CHAINS = ["ethereum", "solana", "bsc", "polygon", "arbitrum", "optimism"]
CHAINS_BY_TOKEN: dict[Token, list[str]] = {
    "USDC": [*SHARED_CHAINS, "base", "avalanche"],
    "USDT": [*SHARED_CHAINS, "tron"],
}
MIN_AMOUNT = Decimal("1.00")
MAX_AMOUNT = Decimal("100000.00")
FEE_RATE = Decimal("0.001")
BASE58_ALPHABET = "123456789ABCDEFGHJKLMNPQRSTUVWXYZabcdefghijkmnopqrstuvwxyz"


class FakeDeposit(BaseModel):
    order: DepositOrder
    deposit_address: str
    created_at: datetime
    progress: TopUpProgress = TopUpProgress(TopUpStage.AWAITING_PAYMENT)


class FakeDepositService:
    """A DepositService with Orchestra's routes, on which `advance_deposit` stands for the chain."""

    def __init__(self, state_directory: Path, simulator: httpx.AsyncClient) -> None:
        self.deposits = RecordStore(state_directory / "deposits", FakeDeposit)
        self._simulator = simulator

    async def list_routes(self) -> list[TokenRoute]:
        return [
            TokenRoute(token, chain, 18 if chain == "bsc" else 6, MIN_AMOUNT, MAX_AMOUNT)
            for token, chains in CHAINS_BY_TOKEN.items()
            for chain in chains
        ]

    async def create_deposit(self, order: DepositOrder) -> DepositInstructions:
        address = _derive_address(order)
        if not self.deposits.has_record(order.deposit_id):
            deposit = FakeDeposit(
                order=order, deposit_address=address, created_at=datetime.now(UTC)
            )
            self.deposits.write_record(order.deposit_id, deposit)
        credit_base_units = _calculate_credit(order.amount_base_units, order.route)
        return DepositInstructions(str(order.deposit_id), address, credit_base_units)

    async def get_deposit(self, provider_reference: str) -> TopUpProgress:
        return self.deposits.read_record(UUID(provider_reference)).progress

    async def advance_deposit(
        self, deposit_address: str, stage: TopUpStage, amount: Decimal | None = None
    ) -> None:
        """`amount` defaults to what was received before, or else to the expected amount."""
        deposit = self._get_deposit_by_address(deposit_address)
        if stage <= deposit.progress.stage:
            return
        order = deposit.order
        received_base_units = deposit.progress.received_base_units or order.amount_base_units
        if amount is not None:
            received_base_units = convert_to_base_units(amount, order.route.decimals)
        if stage is TopUpStage.CREDITED:
            deposit.progress = await self._deliver_order(order, received_base_units)
        else:
            deposit.progress = TopUpProgress(stage, received_base_units)
        self.deposits.write_record(order.deposit_id, deposit)

    async def _deliver_order(self, order: DepositOrder, received_base_units: int) -> TopUpProgress:
        if received_base_units < convert_to_base_units(MIN_AMOUNT, order.route.decimals):
            return TopUpProgress(TopUpStage.FAILED, received_base_units)
        credit_base_units = _calculate_credit(received_base_units, order.route)
        transaction_id = await transfer_tokens(
            self._simulator, order.deposit_id, order.spark_address, credit_base_units
        )
        return TopUpProgress(
            TopUpStage.CREDITED, received_base_units, credit_base_units, transaction_id
        )

    def _get_deposit_by_address(self, deposit_address: str) -> FakeDeposit:
        for deposit in self.deposits.list_records():
            if deposit.deposit_address == deposit_address:
                return deposit
        raise NotFoundError(f"no deposit has depositAddress={deposit_address}")


def _calculate_credit(base_units: int, route: TokenRoute) -> int:
    amount = Decimal(base_units).scaleb(-route.decimals)
    return convert_to_base_units(amount * (1 - FEE_RATE), USDB_DECIMALS)


def _derive_address(order: DepositOrder) -> str:
    """Returns a string with the shape of an address on the order's chain. No key controls it."""
    generator = random.Random(order.deposit_id.int)
    match order.route.chain:
        case "tron":
            return "T" + "".join(generator.choices(BASE58_ALPHABET, k=33))
        case "solana":
            return "".join(generator.choices(BASE58_ALPHABET, k=44))
        case _:
            return "0x" + generator.randbytes(20).hex()
