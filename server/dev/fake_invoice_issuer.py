import httpx

from twofold.errors import ProviderUnavailableError


class FakeInvoiceIssuer:
    """Asks the simulator for a regtest invoice that credits `spark_address`."""

    def __init__(self, simulator: httpx.AsyncClient) -> None:
        self._simulator = simulator

    async def issue_invoice(
        self, spark_address: str, amount_sats: int, description_hash: bytes
    ) -> str:
        body = {
            "sparkAddress": spark_address,
            "amountSats": amount_sats,
            "descriptionHash": description_hash.hex(),
        }
        try:
            response = await self._simulator.post("/backend/invoices", json=body)
            return str(response.raise_for_status().json()["invoice"])
        except httpx.HTTPError as error:
            raise ProviderUnavailableError("the simulator issued no invoice") from error
