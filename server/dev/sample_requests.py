"""One valid request for each operation, for the tests and benchmarks that cover every route."""

from dataclasses import dataclass, field
from urllib.parse import quote

import httpx

SAMPLE_USERNAME = "sample_user"
# The regtest address of the public test phrase "legal winner thank year … yellow".
SPARK_ADDRESS = "sparkrt1pgss9hl8n9t387qxx0mmy2mhghayx622asq2qazvg093330mftkj5m7lyy9kgz"

CLAIM_BODY = {"username": SAMPLE_USERNAME, "sparkAddress": SPARK_ADDRESS}
QUOTE_BODY = {"country": "US", "fiatAmount": "50"}
SESSION_BODY = {**QUOTE_BODY, "sparkAddress": SPARK_ADDRESS}
DEPOSIT_BODY = {
    "token": "USDC",
    "chain": "base",
    "amount": "10",
    "sparkAddress": SPARK_ADDRESS,
    "refundAddress": "0x" + "ab" * 20,
}


@dataclass(frozen=True)
class SampleRequest:
    method: str
    path_template: str
    path_parameters: dict[str, str] = field(default_factory=dict)
    query: dict[str, str] = field(default_factory=dict)
    body: dict[str, str] | None = None

    def build_request(self, base_url: httpx.URL | str = "") -> httpx.Request:
        path = self.path_template.format_map(
            {name: quote(value, safe="") for name, value in self.path_parameters.items()}
        )
        return httpx.Request(self.method, f"{base_url}{path}", params=self.query, json=self.body)


def build_sample_requests(
    username: str, purchase_id: str, deposit_id: str
) -> dict[str, SampleRequest]:
    """Returns the requests by OpenAPI operation id."""
    owner = {"username": username}
    return {
        "checkUsername": SampleRequest("GET", "/address/check", query=owner),
        "claimAddress": SampleRequest("POST", "/address", body=CLAIM_BODY | owner),
        "getAddress": SampleRequest("GET", "/address"),
        "getLnurlPayRequest": SampleRequest("GET", "/.well-known/lnurlp/{username}", owner),
        "createLnurlInvoice": SampleRequest(
            "GET", "/.well-known/lnurlp/{username}/callback", owner, {"amount": "21000"}
        ),
        "listCardCountries": SampleRequest("GET", "/card/countries"),
        "getCardLimits": SampleRequest("GET", "/card/limits", query={"country": "US"}),
        "quoteCardPurchase": SampleRequest("POST", "/card/quote", body=QUOTE_BODY),
        "createCardSession": SampleRequest("POST", "/card/session", body=SESSION_BODY),
        "getCardPurchase": SampleRequest("GET", "/card/{id}", {"id": purchase_id}),
        "cancelCardPurchase": SampleRequest("POST", "/card/{id}/cancel", {"id": purchase_id}),
        "listDepositRoutes": SampleRequest("GET", "/deposits/routes"),
        "createDeposit": SampleRequest("POST", "/deposits", body=DEPOSIT_BODY),
        "getDeposit": SampleRequest("GET", "/deposits/{id}", {"id": deposit_id}),
        "listTopUps": SampleRequest("GET", "/top-ups", query={"cursor": deposit_id, "limit": "20"}),
        "listCurrencies": SampleRequest("GET", "/price/currencies"),
        "getPrice": SampleRequest("GET", "/price/btc{currency}", {"currency": "usd"}),
        "getHealth": SampleRequest("GET", "/health"),
    }


async def create_sample_requests(
    client: httpx.AsyncClient, username: str
) -> dict[str, SampleRequest]:
    """Creates the address, purchase and deposit that the requests name, as `client`'s wallet."""
    (await client.post("/address", json=CLAIM_BODY | {"username": username})).raise_for_status()
    purchase = (await client.post("/card/session", json=SESSION_BODY)).raise_for_status().json()
    deposit = (await client.post("/deposits", json=DEPOSIT_BODY)).raise_for_status().json()
    return build_sample_requests(username, purchase["id"], deposit["id"])
