from decimal import ROUND_UP, Decimal
from pathlib import Path
from uuid import UUID

import httpx
from pydantic import BaseModel

from dev.record_store import RecordStore
from dev.token_transfers import transfer_tokens
from twofold.cards.provider import CheckoutSession, PurchaseLimits, PurchaseQuote
from twofold.top_ups.amounts import CENT, USDB_DECIMALS, convert_to_base_units
from twofold.top_ups.progress import TopUpProgress, TopUpStage

COUNTRY_CODES = (
    "AR AT AU BE BG BR CA CH CL CO CY CZ DE DK EE ES FI FR GB GR HR HU IE "
    "IS IT JP KE LI LT LU LV MT MX NL NO NZ PL PT RO SE SG SI SK US ZA"
)
LIMITS = PurchaseLimits(min_fiat=Decimal("20.00"), max_fiat=Decimal("2000.00"))
FEE_RATE = Decimal("0.03")
# The app's dev entry routes this host to the dev API.
CHECKOUT_URL = "https://checkout.example/dev/checkout"


class FakePurchase(BaseModel):
    fiat_amount: Decimal
    fee_fiat: Decimal
    spark_address: str
    progress: TopUpProgress = TopUpProgress(TopUpStage.AWAITING_PAYMENT)


class FakeCardProvider:
    """A CardProvider whose checkout page decides the outcome of each purchase."""

    def __init__(self, state_directory: Path, simulator: httpx.AsyncClient) -> None:
        self.purchases = RecordStore(state_directory / "card-purchases", FakePurchase)
        self._simulator = simulator

    async def list_countries(self) -> list[str]:
        return COUNTRY_CODES.split()

    async def get_limits(self, country: str) -> PurchaseLimits:
        return LIMITS

    async def get_quote(self, country: str, fiat_amount: Decimal) -> PurchaseQuote:
        return PurchaseQuote(fee_fiat=(fiat_amount * FEE_RATE).quantize(CENT, ROUND_UP))

    async def create_session(
        self, purchase_id: UUID, country: str, fiat_amount: Decimal, spark_address: str
    ) -> CheckoutSession:
        fee_fiat = (await self.get_quote(country, fiat_amount)).fee_fiat
        if not self.purchases.has_record(purchase_id):
            purchase = FakePurchase(
                fiat_amount=fiat_amount, fee_fiat=fee_fiat, spark_address=spark_address
            )
            self.purchases.write_record(purchase_id, purchase)
        return CheckoutSession(str(purchase_id), f"{CHECKOUT_URL}/{purchase_id}", fee_fiat)

    async def get_purchase(self, provider_reference: str) -> TopUpProgress:
        return self.purchases.read_record(UUID(provider_reference)).progress

    async def advance_purchase(self, purchase_id: UUID, stage: TopUpStage) -> None:
        purchase = self.purchases.read_record(purchase_id)
        if stage <= purchase.progress.stage:
            return
        purchase.progress = TopUpProgress(stage)
        if stage is TopUpStage.CREDITED:
            base_units = convert_to_base_units(purchase.fiat_amount, USDB_DECIMALS)
            transaction_id = await transfer_tokens(
                self._simulator, purchase_id, purchase.spark_address, base_units
            )
            purchase.progress = TopUpProgress(
                stage, credited_base_units=base_units, spark_transaction_id=transaction_id
            )
        self.purchases.write_record(purchase_id, purchase)
