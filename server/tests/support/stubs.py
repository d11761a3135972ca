from decimal import Decimal


class StubInvoiceIssuer:
    """Records its calls, and raises `error` if that is set."""

    invoice = "lnbcrt1stub"

    def __init__(self):
        self.calls = []
        self.error = None

    async def issue_invoice(self, spark_address, amount_sats, description_hash):
        self.calls.append((spark_address, amount_sats, description_hash))
        if self.error:
            raise self.error
        return self.invoice


class StubPriceSource:
    """Returns the value in `prices`, or raises it if it is an exception."""

    def __init__(self):
        self.prices = {"USD": "65000.12", "EUR": "60000.50"}

    async def fetch_price(self, currency):
        price = self.prices[currency]
        if isinstance(price, Exception):
            raise price
        return Decimal(price)
