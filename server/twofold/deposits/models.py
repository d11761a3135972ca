from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from twofold.deposits.chains import CHAINS
from twofold.top_ups.amounts import convert_to_dollars
from twofold.top_ups.models import DOLLARS, TopUp
from twofold.top_ups.progress import TopUpStage

DEPOSIT_KIND = "chain_topup"

DepositStatus = Literal["awaiting", "expired", "detected", "failed", "credited"]

STATUS_BY_STAGE: dict[TopUpStage, DepositStatus] = {
    TopUpStage.AWAITING_PAYMENT: "awaiting",
    TopUpStage.ABANDONED: "expired",
    TopUpStage.PROCESSING: "detected",
    TopUpStage.FAILED: "failed",
    TopUpStage.CREDITED: "credited",
}


class ChainDeposit(TopUp):
    __tablename__ = "chain_deposits"
    __mapper_args__ = {"polymorphic_identity": DEPOSIT_KIND}

    id: Mapped[UUID] = mapped_column(ForeignKey("top_ups.id"), primary_key=True)
    token: Mapped[str]
    token_decimals: Mapped[int]
    chain: Mapped[str]
    deposit_address: Mapped[str]
    expected_amount: Mapped[Decimal] = mapped_column(DOLLARS)
    min_amount: Mapped[Decimal] = mapped_column(DOLLARS)
    expected_credit: Mapped[Decimal] = mapped_column(DOLLARS)

    @property
    def status(self) -> DepositStatus:
        return STATUS_BY_STAGE[self.stage]

    @property
    def chain_name(self) -> str:
        return CHAINS[self.chain].display_name

    @property
    def received_amount(self) -> Decimal | None:
        if self.received_base_units is None:
            return None
        return convert_to_dollars(self.received_base_units, self.token_decimals)

    @property
    def fee_amount(self) -> Decimal:
        """The whole cost, estimated until delivery. A favourable rate counts as no fee."""
        if self.received_amount is None or self.credited_amount is None:
            return max(self.expected_amount - self.expected_credit, Decimal(0))
        return max(self.received_amount - self.credited_amount, Decimal(0))
