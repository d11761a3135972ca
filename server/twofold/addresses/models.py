from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from twofold.database import Base


class Address(Base):
    """A row is never updated or deleted: payers keep a name, so it must keep its receiver."""

    __tablename__ = "addresses"
    __table_args__ = (CheckConstraint("username ~ '^[a-z0-9._]{3,32}$'", name="username_format"),)

    username: Mapped[str] = mapped_column(primary_key=True)
    public_key: Mapped[bytes] = mapped_column(unique=True)
    spark_address: Mapped[str]
