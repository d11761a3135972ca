from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from twofold.addresses.loader import SparkAddressLoader
from twofold.addresses.models import Address
from twofold.addresses.usernames import is_reserved_username
from twofold.errors import ApiError


class UsernameTakenError(ApiError):
    status_code = 409
    code = "username_taken"


class AddressAlreadyClaimedError(ApiError):
    status_code = 409
    code = "address_already_claimed"


async def find_username(session: AsyncSession, public_key: bytes) -> str | None:
    return await session.scalar(select(Address.username).where(Address.public_key == public_key))


async def is_username_available(loader: SparkAddressLoader, username: str) -> bool:
    if is_reserved_username(username):
        return False
    return await loader.find_spark_address(username) is None


async def claim_username(
    session: AsyncSession, public_key: bytes, username: str, spark_address: str
) -> None:
    """Assigns `username` to the wallet. Claiming its own name again changes nothing."""
    if is_reserved_username(username):
        raise UsernameTakenError(f"username={username} is reserved")
    # The two unique constraints decide races; the query below reads their outcome.
    await session.execute(
        insert(Address)
        .values(username=username, public_key=public_key, spark_address=spark_address)
        .on_conflict_do_nothing()
    )
    address = await session.scalar(select(Address).where(Address.public_key == public_key))
    if address is None:
        raise UsernameTakenError(f"username={username} belongs to another wallet")
    if (address.username, address.spark_address) != (username, spark_address):
        raise AddressAlreadyClaimedError(f"the wallet already has username={address.username}")
