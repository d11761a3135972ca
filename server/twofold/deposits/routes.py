from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path

from twofold.api.dependencies import Context, PublicKey, ResourceId, Transaction, limit_wallet_rate
from twofold.api.routing import create_signed_router
from twofold.api.validation import validate_spark_address
from twofold.deposits import service
from twofold.deposits.chains import CHAINS
from twofold.deposits.models import ChainDeposit
from twofold.deposits.provider import DepositService
from twofold.deposits.schemas import DepositRequest, DepositResponse, DepositRoute, DepositRoutes
from twofold.providers import require_provider
from twofold.top_ups.watcher import get_current_top_up

router = create_signed_router("deposits")


async def get_deposit_service(context: Context) -> DepositService:
    return require_provider(context.providers.deposit_service, "DepositService")


Provider = Annotated[DepositService, Depends(get_deposit_service)]


@router.get("/deposits/routes", dependencies=[Depends(limit_wallet_rate)])
async def list_deposit_routes(provider: Provider) -> DepositRoutes:
    routes = [
        DepositRoute(
            token=route.token,
            chain=route.chain,
            chain_name=CHAINS[route.chain].display_name,
            min_amount=route.min_amount,
            max_amount=route.max_amount,
        )
        for route in await service.list_routes(provider)
    ]
    return DepositRoutes(routes=routes)


@router.post("/deposits")
async def create_deposit(
    body: DepositRequest,
    context: Context,
    provider: Provider,
    transaction: Transaction,
    public_key: PublicKey,
    deposit_id: ResourceId,
) -> DepositResponse:
    """Fails with 422 `unsupported_route`, `amount_out_of_range` or `provider_refused`."""
    deposit = await service.create_deposit(
        transaction,
        provider,
        body,
        deposit_id=deposit_id,
        public_key=public_key,
        spark_address=validate_spark_address(body.spark_address, context.settings.spark_network),
    )
    return DepositResponse.model_validate(deposit)


@router.get("/deposits/{id}")
async def get_deposit(
    deposit_id: Annotated[UUID, Path(alias="id")],
    context: Context,
    provider: Provider,
    public_key: PublicKey,
) -> DepositResponse:
    """Returns the last known status if the provider is unavailable."""
    deposit = await get_current_top_up(
        context.database, ChainDeposit, public_key, deposit_id, provider.get_deposit
    )
    return DepositResponse.model_validate(deposit)
