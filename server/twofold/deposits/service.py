from datetime import timedelta
from uuid import UUID

from twofold.database import LazyTransaction
from twofold.deposits.chains import CHAINS
from twofold.deposits.models import ChainDeposit
from twofold.deposits.provider import DepositOrder, DepositService, Token, TokenRoute
from twofold.deposits.schemas import DepositRequest
from twofold.errors import ApiError, InvalidRequestError
from twofold.provider_timeout import enforce_provider_timeout
from twofold.top_ups.amounts import (
    USDB_DECIMALS,
    convert_to_base_units,
    convert_to_dollars,
    validate_amount_range,
)
from twofold.top_ups.service import add_top_up

DEPOSIT_LIFETIME = timedelta(minutes=30)


class UnsupportedRouteError(ApiError):
    status_code = 422
    code = "unsupported_route"


async def list_routes(provider: DepositService) -> list[TokenRoute]:
    """Returns the provider's routes on the chains in CHAINS, in that order."""
    async with enforce_provider_timeout():
        routes = await provider.list_routes()
    return [route for chain in CHAINS for route in routes if route.chain == chain]


async def create_deposit(
    transaction: LazyTransaction,
    provider: DepositService,
    request: DepositRequest,
    *,
    deposit_id: UUID,
    public_key: bytes,
    spark_address: str,
) -> ChainDeposit:
    async with enforce_provider_timeout():
        route = await _get_route(provider, request.token, request.chain)
        validate_amount_range(request.amount, route.min_amount, route.max_amount)
        order = DepositOrder(
            deposit_id=deposit_id,
            route=route,
            amount_base_units=convert_to_base_units(request.amount, route.decimals),
            spark_address=spark_address,
            refund_address=_validate_refund_address(request.refund_address, route.chain),
        )
        instructions = await provider.create_deposit(order)
    deposit = ChainDeposit(
        id=deposit_id,
        public_key=public_key,
        provider_reference=instructions.provider_reference,
        token=route.token,
        token_decimals=route.decimals,
        chain=route.chain,
        deposit_address=instructions.deposit_address,
        expected_amount=request.amount,
        min_amount=route.min_amount,
        expected_credit=convert_to_dollars(instructions.expected_credit_base_units, USDB_DECIMALS),
    )
    add_top_up(await transaction.get_session(), deposit, DEPOSIT_LIFETIME)
    return deposit


async def _get_route(provider: DepositService, token: Token, chain: str) -> TokenRoute:
    for route in await list_routes(provider):
        if (route.token, route.chain) == (token, chain):
            return route
    raise UnsupportedRouteError(f"token={token} is not offered on chain={chain}")


def _validate_refund_address(refund_address: str | None, chain: str) -> str | None:
    """Returns None for a blank `refund_address`."""
    if refund_address and not CHAINS[chain].address_pattern.fullmatch(refund_address):
        raise InvalidRequestError(
            f"refundAddress is not an address on chain={chain}", invalid_fields=["refundAddress"]
        )
    return refund_address or None
