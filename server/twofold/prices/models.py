from datetime import datetime
from decimal import Decimal

from sqlalchemy import CheckConstraint, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from twofold.database import Base


class Price(Base):
    """The latest accepted price of one bitcoin in `currency`."""

    __tablename__ = "prices"
    __table_args__ = (CheckConstraint("price > 0", name="price_positive"),)

    currency: Mapped[str] = mapped_column(primary_key=True)
    price: Mapped[Decimal] = mapped_column(Numeric(20, 2))
    fetched_at: Mapped[datetime]
