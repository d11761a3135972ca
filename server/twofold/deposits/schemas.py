from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from twofold.deposits.models import DepositStatus
from twofold.deposits.provider import Token
from twofold.schemas import ApiModel, SparkAddress
from twofold.top_ups.amounts import DollarAmount, RequestedAmount
from twofold.top_ups.schemas import TopUpResponse

ChainKey = Annotated[str, StringConstraints(pattern=r"^[a-z0-9_-]{1,32}$")]
ChainAddress = Annotated[str, StringConstraints(strip_whitespace=True, max_length=128)]


class DepositRoute(ApiModel):
    token: Token
    chain: str
    chain_name: str
    min_amount: DollarAmount
    max_amount: DollarAmount | None


class DepositRoutes(ApiModel):
    routes: list[DepositRoute]


class DepositRequest(ApiModel):
    token: Token
    chain: ChainKey
    amount: RequestedAmount
    spark_address: SparkAddress
    refund_address: ChainAddress | None = Field(
        default=None, description="An address on `chain` to which a failed deposit returns."
    )


class DepositResponse(TopUpResponse):
    kind: Literal["chain_topup"]
    status: DepositStatus = Field(description="Moves only forwards, in the order listed.")
    token: Token
    chain: str
    chain_name: str
    deposit_address: str
    expected_amount: DollarAmount
    min_amount: DollarAmount
    expected_credit: DollarAmount
    fee_amount: DollarAmount = Field(description="An estimate until the deposit is credited.")
    received_amount: DollarAmount | None = Field(description="Can differ from `expectedAmount`.")
