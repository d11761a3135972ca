"""Conversion between dollar amounts, which are whole cents, and a stablecoin's base units."""

from decimal import ROUND_DOWN, Decimal
from typing import Annotated

from pydantic import AfterValidator, Field, PlainSerializer, WithJsonSchema

from twofold.errors import AmountOutOfRangeError

CENT = Decimal("0.01")
USDB_DECIMALS = 6

DollarAmount = Annotated[
    Decimal,
    PlainSerializer(lambda amount: f"{amount:.2f}", when_used="json"),
    WithJsonSchema({"type": "string", "description": "US dollars with two decimals, as in 25.00"}),
]
RequestedAmount = Annotated[
    Decimal,
    Field(ge=CENT, lt=1_000_000_000, decimal_places=2),
    AfterValidator(lambda amount: amount.quantize(CENT)),
    WithJsonSchema({"type": "string", "description": "US dollars with at most two decimals"}),
]


def convert_to_base_units(amount: Decimal, decimals: int) -> int:
    return int(amount.scaleb(decimals))


def convert_to_dollars(
    base_units: Decimal | int, decimals: int, rounding: str = ROUND_DOWN
) -> Decimal:
    return Decimal(base_units).scaleb(-decimals).quantize(CENT, rounding)


def validate_amount_range(amount: Decimal, minimum: Decimal, maximum: Decimal | None) -> None:
    if amount < minimum or (maximum is not None and amount > maximum):
        raise AmountOutOfRangeError(minimum, maximum)
