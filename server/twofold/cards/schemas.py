from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from twofold.cards.models import PurchaseStatus
from twofold.schemas import ApiModel, SparkAddress
from twofold.top_ups.amounts import DollarAmount, RequestedAmount
from twofold.top_ups.schemas import TopUpResponse

CountryCode = Annotated[str, StringConstraints(pattern=r"^[A-Za-z]{2}$", to_upper=True)]


class CardCountries(ApiModel):
    countries: list[str] = Field(description="ISO 3166-1 alpha-2 codes in upper case.")


class CardLimits(ApiModel):
    min_fiat: DollarAmount
    max_fiat: DollarAmount


class CardQuoteRequest(ApiModel):
    country: CountryCode
    fiat_amount: RequestedAmount


class CardQuote(CardLimits):
    """The card is charged `total`, and the wallet receives the requested `fiatAmount`."""

    fee_fiat: DollarAmount
    total: DollarAmount


class CardSessionRequest(CardQuoteRequest):
    spark_address: SparkAddress


class CardSession(ApiModel):
    id: UUID
    url: str = Field(description="The provider's checkout page; always https.")


class CardPurchaseResponse(TopUpResponse):
    kind: Literal["card_topup"]
    status: PurchaseStatus = Field(description="Moves only forwards, in the order listed.")
    fiat_amount: DollarAmount
    fee_fiat: DollarAmount
    total: DollarAmount
