from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Enum, Index, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from twofold.database import Base
from twofold.top_ups.amounts import USDB_DECIMALS, convert_to_dollars
from twofold.top_ups.progress import TopUpStage

DOLLARS = Numeric(14, 2)
BASE_UNITS = Numeric(38, 0)


class TopUp(Base):
    """The columns that card purchases and chain deposits share, so one query serves both."""

    __tablename__ = "top_ups"
    __table_args__ = (
        Index(None, "public_key", "created_at", "id"),
        Index(None, "kind", "stage", "next_poll_at"),
        Index(None, "kind", "polled_at"),
    )
    __mapper_args__ = {"polymorphic_on": "kind"}

    id: Mapped[UUID] = mapped_column(primary_key=True)
    kind: Mapped[str]
    public_key: Mapped[bytes]
    provider_reference: Mapped[str]
    stage: Mapped[TopUpStage] = mapped_column(Enum(TopUpStage, native_enum=False, length=32))
    received_base_units: Mapped[Decimal | None] = mapped_column(BASE_UNITS)
    credited_base_units: Mapped[Decimal | None] = mapped_column(BASE_UNITS)
    spark_transaction_id: Mapped[str | None]
    created_at: Mapped[datetime]
    # The last change of `stage`.
    updated_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    polled_at: Mapped[datetime]
    # Null once the watcher has stopped.
    next_poll_at: Mapped[datetime | None]

    @property
    def credited_amount(self) -> Decimal | None:
        if self.credited_base_units is None:
            return None
        return convert_to_dollars(self.credited_base_units, USDB_DECIMALS)
