from typing import Protocol


class InvoiceIssuer(Protocol):
    async def issue_invoice(
        self, spark_address: str, amount_sats: int, description_hash: bytes
    ) -> str:
        """Returns a BOLT11 invoice that pays `spark_address` while its wallet is offline.

        `description_hash` is 32 bytes. Raises ProviderRefusedError or ProviderUnavailableError.
        """
