"""Route dependencies. All are coroutines, because FastAPI runs a plain function in a thread."""

from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from twofold.api.client_address import get_client_address
from twofold.context import AppContext
from twofold.database import LazyTransaction
from twofold.rate_limits import enforce_rate_limit


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def get_public_key(request: Request) -> bytes:
    """Returns the verified key of the calling wallet."""
    public_key: bytes = request.state.public_key
    return public_key


PublicKey = Annotated[bytes, Depends(get_public_key)]


async def open_read_session(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.database.open_read_session() as session:
        yield session


ReadSession = Annotated[AsyncSession, Depends(open_read_session, scope="function")]


async def get_transaction(request: Request) -> LazyTransaction:
    """Returns the transaction of a signed POST, which commits before the response is sent."""
    transaction: LazyTransaction = request.state.transaction
    return transaction


Transaction = Annotated[LazyTransaction, Depends(get_transaction)]


async def get_resource_id(request: Request) -> UUID:
    """Returns the id for the resource that a signed POST creates; a retry gets the same id."""
    resource_id: UUID = request.state.resource_id
    return resource_id


ResourceId = Annotated[UUID, Depends(get_resource_id)]


async def limit_client_address_rate(request: Request, context: Context) -> None:
    await enforce_rate_limit(
        context.database,
        f"client_address:{get_client_address(request)}",
        context.settings.rate_limit_per_client_address,
    )


async def limit_wallet_rate(request: Request, context: Context, public_key: PublicKey) -> None:
    """Applies to every signed POST. A GET that calls a provider declares it as a dependency."""
    # The address comes first: keys cost nothing to generate, and each new one adds a counter.
    await limit_client_address_rate(request, context)
    await enforce_rate_limit(
        context.database, f"public_key:{public_key.hex()}", context.settings.rate_limit_per_key
    )
