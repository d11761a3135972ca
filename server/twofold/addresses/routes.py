from twofold.addresses import service
from twofold.addresses.usernames import Username
from twofold.api.dependencies import Context, PublicKey, ReadSession, Transaction
from twofold.api.routing import create_signed_router
from twofold.api.validation import validate_spark_address
from twofold.errors import NotFoundError
from twofold.schemas import ApiModel, SparkAddress

router = create_signed_router("addresses")


class UsernameAvailability(ApiModel):
    available: bool


class ClaimAddressRequest(ApiModel):
    username: Username
    spark_address: SparkAddress


class LightningAddress(ApiModel):
    username: str
    domain: str


@router.get("/address/check")
async def check_username(username: Username, context: Context) -> UsernameAvailability:
    available = await service.is_username_available(context.spark_address_loader, username)
    return UsernameAvailability(available=available)


@router.post("/address")
async def claim_address(
    body: ClaimAddressRequest, context: Context, transaction: Transaction, public_key: PublicKey
) -> LightningAddress:
    """Fails with 409 `username_taken`, or `address_already_claimed` if the wallet has another."""
    spark_address = validate_spark_address(body.spark_address, context.settings.spark_network)
    session = await transaction.get_session()
    await service.claim_username(session, public_key, body.username, spark_address)
    return LightningAddress(
        username=body.username, domain=context.settings.lightning_address_domain
    )


@router.get("/address")
async def get_address(
    context: Context, session: ReadSession, public_key: PublicKey
) -> LightningAddress:
    """Returns the calling wallet's address, or 404 `not_found`."""
    username = await service.find_username(session, public_key)
    if username is None:
        raise NotFoundError("the wallet has not claimed an address")
    return LightningAddress(username=username, domain=context.settings.lightning_address_domain)
