from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from twofold.top_ups.models import DOLLARS, TopUp
from twofold.top_ups.progress import TopUpStage

PURCHASE_KIND = "card_topup"

PurchaseStatus = Literal["in_provider", "cancelled", "processing", "failed", "credited"]

STATUS_BY_STAGE: dict[TopUpStage, PurchaseStatus] = {
    TopUpStage.AWAITING_PAYMENT: "in_provider",
    TopUpStage.ABANDONED: "cancelled",
    TopUpStage.PROCESSING: "processing",
    TopUpStage.FAILED: "failed",
    TopUpStage.CREDITED: "credited",
}


class CardPurchase(TopUp):
    """Holds no personal detail. The country and the Spark address go to the provider only."""

    __tablename__ = "card_purchases"
    __mapper_args__ = {"polymorphic_identity": PURCHASE_KIND}

    id: Mapped[UUID] = mapped_column(ForeignKey("top_ups.id"), primary_key=True)
    fiat_amount: Mapped[Decimal] = mapped_column(DOLLARS)
    fee_fiat: Mapped[Decimal] = mapped_column(DOLLARS)

    @property
    def status(self) -> PurchaseStatus:
        return STATUS_BY_STAGE[self.stage]

    @property
    def total(self) -> Decimal:
        return self.fiat_amount + self.fee_fiat
