import json

import httpx


class StubSimulator(httpx.AsyncClient):
    """Answers the fakes' token transfers in process, and records their bodies."""

    def __init__(self):
        transport = httpx.MockTransport(self._record_transfer)
        super().__init__(base_url="http://simulator.example", transport=transport)
        self.transfers = []

    def _record_transfer(self, request):
        self.transfers.append(json.loads(request.content))
        return httpx.Response(
            200, json={"sparkTransactionId": f"transaction_{len(self.transfers)}"}
        )
