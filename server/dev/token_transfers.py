from uuid import UUID

import httpx

from twofold.errors import ProviderUnavailableError


async def transfer_tokens(
    simulator: httpx.AsyncClient, top_up_id: UUID, spark_address: str, amount_base_units: int
) -> str:
    """Credits USDB on the simulator once for `top_up_id`, and returns the transaction id."""
    body = {
        "idempotencyKey": str(top_up_id),
        "sparkAddress": spark_address,
        "amountBaseUnits": str(amount_base_units),
    }
    try:
        response = await simulator.post("/backend/token-transfers", json=body)
        return str(response.raise_for_status().json()["sparkTransactionId"])
    except httpx.HTTPError as error:
        raise ProviderUnavailableError("the simulator transferred no tokens") from error
