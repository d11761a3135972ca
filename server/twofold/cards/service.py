from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from twofold.cards.models import CardPurchase
from twofold.cards.provider import CardProvider, PurchaseLimits
from twofold.cards.schemas import CardQuote
from twofold.database import LazyTransaction
from twofold.errors import ApiError, ProviderUnavailableError
from twofold.provider_timeout import enforce_provider_timeout
from twofold.top_ups.amounts import validate_amount_range
from twofold.top_ups.progress import TopUpProgress, TopUpStage
from twofold.top_ups.service import add_top_up, advance_top_up

CHECKOUT_LIFETIME = timedelta(hours=1)


class UnsupportedCountryError(ApiError):
    status_code = 422
    code = "unsupported_country"


async def get_limits(provider: CardProvider, country: str) -> PurchaseLimits:
    async with enforce_provider_timeout():
        if country not in await provider.list_countries():
            raise UnsupportedCountryError(f"the provider does not serve country={country}")
        return await provider.get_limits(country)


async def quote_purchase(provider: CardProvider, country: str, fiat_amount: Decimal) -> CardQuote:
    async with enforce_provider_timeout():
        limits = await get_limits(provider, country)
        validate_amount_range(fiat_amount, limits.min_fiat, limits.max_fiat)
        fee_fiat = (await provider.get_quote(country, fiat_amount)).fee_fiat
    return CardQuote(
        min_fiat=limits.min_fiat,
        max_fiat=limits.max_fiat,
        fee_fiat=fee_fiat,
        total=fiat_amount + fee_fiat,
    )


async def create_purchase(
    transaction: LazyTransaction,
    provider: CardProvider,
    *,
    purchase_id: UUID,
    public_key: bytes,
    country: str,
    fiat_amount: Decimal,
    spark_address: str,
) -> str:
    """Returns the URL of the provider's checkout page."""
    async with enforce_provider_timeout():
        limits = await get_limits(provider, country)
        validate_amount_range(fiat_amount, limits.min_fiat, limits.max_fiat)
        checkout = await provider.create_session(purchase_id, country, fiat_amount, spark_address)
    if not checkout.url.startswith("https://"):
        raise ProviderUnavailableError("the provider's checkout url is not https")
    purchase = CardPurchase(
        id=purchase_id,
        public_key=public_key,
        provider_reference=checkout.provider_reference,
        fiat_amount=fiat_amount,
        fee_fiat=checkout.fee_fiat,
    )
    add_top_up(await transaction.get_session(), purchase, CHECKOUT_LIFETIME)
    return checkout.url


async def cancel_purchase(
    transaction: LazyTransaction, provider: CardProvider, purchase: CardPurchase
) -> CardPurchase:
    """Cancels `purchase` only if the provider confirms that the card has not been charged."""
    async with enforce_provider_timeout():
        progress = await provider.get_purchase(purchase.provider_reference)
    if progress.stage is TopUpStage.AWAITING_PAYMENT:
        progress = TopUpProgress(TopUpStage.ABANDONED)
    session = await transaction.get_session()
    await advance_top_up(session, purchase.id, progress)
    return await session.get_one(CardPurchase, purchase.id)
