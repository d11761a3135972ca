"""The DepositService of production: Flashnet's Orchestra swaps a stablecoin for USDB on Spark."""

from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from typing import TypeVar

import httpx
from pydantic import BaseModel, ValidationError

from twofold.deposits.orchestra_schemas import (
    DESTINATION_ASSET,
    DESTINATION_CHAIN,
    OrchestraLimits,
    OrchestraOrder,
    OrchestraQuote,
    OrchestraStatus,
)
from twofold.deposits.provider import DepositInstructions, DepositOrder, DepositService, TokenRoute
from twofold.errors import ProviderRefusedError, ProviderUnavailableError
from twofold.settings import Settings
from twofold.top_ups.progress import TopUpProgress, TopUpStage

# Orchestra allows one client address 60 requests a minute for limits.
ROUTES_CACHE_LIFETIME = timedelta(minutes=5)
# Orchestra refunds a deposit whose price moves further than this.
SLIPPAGE_BPS = 50
REFUSAL_STATUS_CODES = (HTTPStatus.BAD_REQUEST, HTTPStatus.UNPROCESSABLE_ENTITY)

ModelT = TypeVar("ModelT", bound=BaseModel)


class OrchestraDepositService:
    def __init__(self, base_url: str, api_key: str) -> None:
        self._client = httpx.AsyncClient(
            base_url=base_url, headers={"Authorization": f"Bearer {api_key}"}
        )
        self._routes: list[TokenRoute] = []
        self._routes_expire_at = datetime.fromtimestamp(0, UTC)

    async def list_routes(self) -> list[TokenRoute]:
        if self._routes_expire_at <= datetime.now(UTC):
            request = self._client.build_request(
                "GET", "/limits", params={"destinationChain": DESTINATION_CHAIN}
            )
            routes = _parse_response(await self._send_request(request), OrchestraLimits).routes
            self._routes = [
                route.build_token_route() for route in routes if route.is_top_up_route()
            ]
            self._routes_expire_at = datetime.now(UTC) + ROUTES_CACHE_LIFETIME
        return self._routes

    async def create_deposit(self, order: DepositOrder) -> DepositInstructions:
        request = self._client.build_request(
            "POST",
            "/quote",
            json=_build_quote_body(order),
            headers={"X-Idempotency-Key": str(order.deposit_id)},
        )
        quote = _parse_response(await self._send_request(request), OrchestraQuote)
        return DepositInstructions(quote.quote_id, quote.deposit_address, quote.estimated_out)

    async def get_deposit(self, provider_reference: str) -> TopUpProgress:
        order = await self._find_order({"quoteId": provider_reference})
        # A quote has no order until Orchestra detects a deposit.
        if order is None:
            return TopUpProgress(TopUpStage.AWAITING_PAYMENT)
        # If the sender replaces the deposit transaction, another order delivers it.
        if order.superseded_by_operation_id:
            order = await self._find_order({"id": order.superseded_by_operation_id}) or order
        return order.build_progress()

    async def _find_order(self, query: dict[str, str]) -> OrchestraOrder | None:
        request = self._client.build_request("GET", "/status", params=query)
        response = await self._send_request(request)
        if response.status_code == HTTPStatus.NOT_FOUND:
            return None
        return _parse_response(response, OrchestraStatus).order

    async def _send_request(self, request: httpx.Request) -> httpx.Response:
        try:
            return await self._client.send(request)
        except httpx.HTTPError as error:
            raise ProviderUnavailableError(f"no response from path={request.url.path}") from error


def build_deposit_service(settings: Settings) -> DepositService | None:
    if settings.orchestra_api_key is None:
        return None
    return OrchestraDepositService(str(settings.orchestra_url), settings.orchestra_api_key)


def _build_quote_body(order: DepositOrder) -> dict[str, object]:
    body = {
        "sourceChain": order.route.chain,
        "sourceAsset": order.route.token,
        "destinationChain": DESTINATION_CHAIN,
        "destinationAsset": DESTINATION_ASSET,
        "amount": str(order.amount_base_units),
        "amountMode": "exact_in",
        "recipientAddress": order.spark_address,
        "refundAddress": order.refund_address,
        "slippageBps": SLIPPAGE_BPS,
    }
    return {name: value for name, value in body.items() if value is not None}


def _parse_response(response: httpx.Response, model: type[ModelT]) -> ModelT:
    description = f"Orchestra answered path={response.url.path} with status={response.status_code}"
    if response.status_code in REFUSAL_STATUS_CODES:
        raise ProviderRefusedError(description)
    if not response.is_success:
        raise ProviderUnavailableError(description)
    try:
        return model.model_validate_json(response.content)
    except ValidationError as error:
        raise ProviderUnavailableError(f"{description} and an invalid body") from error
