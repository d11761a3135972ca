"""The fields that the server reads from Orchestra's responses, and their conversion."""

from decimal import ROUND_UP

from pydantic import AliasPath, Field

from twofold.deposits.provider import Token, TokenRoute
from twofold.schemas import ApiModel
from twofold.top_ups.amounts import CENT, convert_to_dollars
from twofold.top_ups.progress import TopUpProgress, TopUpStage

TOKENS: dict[str, Token] = {"USDC": "USDC", "USDT": "USDT"}
DESTINATION_CHAIN = "spark"
DESTINATION_ASSET = "USDB"
NOTIONAL_PATH = ("limits", "orderNotionalUsd")
AMOUNT_PATH = ("limits", "exactIn", "requestAmount")

# Any other status, known or not, means that the order is in progress.
STAGE_BY_ORDER_STATUS = {
    # Neither has a confirmed deposit, and a late one can still arrive.
    "expired": TopUpStage.AWAITING_PAYMENT,
    "unfulfilled": TopUpStage.AWAITING_PAYMENT,
    "failed": TopUpStage.FAILED,
    "refunded": TopUpStage.FAILED,
    # Another token was delivered, so no Digital Cash arrived.
    "fallback_delivered": TopUpStage.FAILED,
    "completed": TopUpStage.CREDITED,
}


class OrchestraRoute(ApiModel):
    """Each limit is optional and independent of the others, so the strictest applies."""

    source_chain: str
    source_asset: str
    destination_chain: str
    destination_asset: str
    decimals: int = Field(validation_alias=AliasPath("source", "decimals"))
    supports_exact_in: bool = Field(
        True, validation_alias=AliasPath("limits", "exactIn", "supported")
    )
    min_notional_cents: int | None = Field(
        None, validation_alias=AliasPath(*NOTIONAL_PATH, "minCents")
    )
    max_notional_cents: int | None = Field(
        None, validation_alias=AliasPath(*NOTIONAL_PATH, "maxCents")
    )
    min_cents: int | None = Field(None, validation_alias=AliasPath(*AMOUNT_PATH, "minUsdCents"))
    max_cents: int | None = Field(None, validation_alias=AliasPath(*AMOUNT_PATH, "maxUsdCents"))
    min_base_units: int | None = Field(
        None, validation_alias=AliasPath(*AMOUNT_PATH, "minAmountSmallest")
    )
    max_base_units: int | None = Field(
        None, validation_alias=AliasPath(*AMOUNT_PATH, "maxAmountSmallest")
    )

    def is_top_up_route(self) -> bool:
        return (
            self.source_asset in TOKENS
            and self.destination_chain == DESTINATION_CHAIN
            and self.destination_asset == DESTINATION_ASSET
            and self.supports_exact_in
        )

    def build_token_route(self) -> TokenRoute:
        minimums = [cents * CENT for cents in (self.min_notional_cents, self.min_cents) if cents]
        maximums = [cents * CENT for cents in (self.max_notional_cents, self.max_cents) if cents]
        if self.min_base_units:
            minimums.append(convert_to_dollars(self.min_base_units, self.decimals, ROUND_UP))
        if self.max_base_units:
            maximums.append(convert_to_dollars(self.max_base_units, self.decimals))
        return TokenRoute(
            token=TOKENS[self.source_asset],
            chain=self.source_chain,
            decimals=self.decimals,
            min_amount=max(minimums, default=CENT),
            max_amount=min(maximums, default=None),
        )


class OrchestraLimits(ApiModel):
    routes: list[OrchestraRoute]


class OrchestraQuote(ApiModel):
    quote_id: str
    deposit_address: str
    estimated_out: int
    # A quote with a memo fails validation: the app shows none, so the deposit would be lost.
    deposit_memo: None = None


class OrchestraOrder(ApiModel):
    status: str
    amount_in: int | None = None
    amount_out: int | None = None
    source_tx_hash: str | None = None
    spark_tx_hash: str | None = None
    destination_tx_hash: str | None = None
    superseded_by_operation_id: str | None = None

    def build_progress(self) -> TopUpProgress:
        stage = STAGE_BY_ORDER_STATUS.get(self.status, TopUpStage.PROCESSING)
        if stage is TopUpStage.AWAITING_PAYMENT:
            # A deposit that was seen and then dropped must not stay in progress for ever.
            return TopUpProgress(TopUpStage.FAILED if self.source_tx_hash else stage)
        if stage is not TopUpStage.CREDITED:
            return TopUpProgress(stage, self.amount_in)
        transaction_id = self.spark_tx_hash or self.destination_tx_hash
        if transaction_id is None or self.amount_out is None:
            # These can appear after the status does, and a credited top-up is not polled again.
            return TopUpProgress(TopUpStage.PROCESSING, self.amount_in)
        return TopUpProgress(stage, self.amount_in, self.amount_out, transaction_id.lower())


class OrchestraStatus(ApiModel):
    order: OrchestraOrder
