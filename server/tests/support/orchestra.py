"""A stand-in for Orchestra's HTTP API, built from its documentation."""

import json

import httpx

ORCHESTRA_URL = "https://orchestra.example/v1/orchestration"


def build_route(chain="tron", token="USDT", decimals=6, **fields):
    return {
        "sourceChain": chain,
        "sourceAsset": token,
        "destinationChain": "spark",
        "destinationAsset": "USDB",
        "source": {"chain": chain, "asset": token, "decimals": decimals},
        "limits": {"orderNotionalUsd": {"minCents": "80", "maxCents": None}},
    } | fields


class StubOrchestra:
    """`limits`, `quote` and `status` are respx routes, which a test can inspect or override."""

    def __init__(self, respx_mock):
        routes = [build_route(), build_route("bsc", decimals=18), build_route("base", "USDC")]
        self.limits = respx_mock.get(f"{ORCHESTRA_URL}/limits?destinationChain=spark")
        self.limits.respond(json={"routes": routes})
        self.quote = respx_mock.post(f"{ORCHESTRA_URL}/quote").mock(side_effect=self._create_quote)
        self.status = respx_mock.get(f"{ORCHESTRA_URL}/status").mock(side_effect=self._get_status)
        self.quotes_by_id = {}
        self.orders_by_quote_id = {}

    def advance_order(self, quote_id, status):
        quote = self.quotes_by_id[quote_id]
        order = {"status": status, "amountIn": quote["amountIn"], "sourceTxHash": "source_hash"}
        if status == "completed":
            order |= {"amountOut": quote["estimatedOut"], "sparkTxHash": "spark_hash"}
        self.orders_by_quote_id[quote_id] = order

    def _create_quote(self, request):
        body = json.loads(request.content)
        idempotency_key = request.headers["X-Idempotency-Key"]
        usdb_base_units = int(body["amount"]) // (10**12 if body["sourceChain"] == "bsc" else 1)
        quote = {
            "quoteId": f"q_{idempotency_key}",
            "depositAddress": f"address_{idempotency_key}",
            "amountIn": body["amount"],
            "estimatedOut": str(usdb_base_units * 999 // 1000),
        }
        self.quotes_by_id[quote["quoteId"]] = quote
        return httpx.Response(200, json=quote)

    def _get_status(self, request):
        order = self.orders_by_quote_id.get(request.url.params["quoteId"])
        if order is None:
            return httpx.Response(404, json={"error": {"code": "not_found", "message": "No order"}})
        return httpx.Response(200, json={"order": order})
