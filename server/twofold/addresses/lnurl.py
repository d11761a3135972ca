"""Messages and errors of LNURL-pay (LUD-06) for a Lightning address (LUD-16)."""

import json
from typing import Literal

from fastapi import Request, Response
from fastapi.responses import JSONResponse
from fastapi.routing import APIRoute
from pydantic import Field

from twofold.api.error_handlers import convert_exception, log_failure
from twofold.api.routing import RouteHandler
from twofold.errors import ApiError
from twofold.schemas import ApiModel

MIN_SENDABLE_SATS = 1
MAX_SENDABLE_SATS = 10_000_000


class LnurlPayRequest(ApiModel):
    tag: Literal["payRequest"]
    callback: str
    min_sendable: int = Field(description="Millisatoshis.")
    max_sendable: int = Field(description="Millisatoshis.")
    metadata: str


class LnurlInvoice(ApiModel):
    pr: str = Field(description="A BOLT11 invoice.")
    routes: list[str] = Field(description="Always empty.")


class LnurlErrorResponse(ApiModel):
    status: Literal["ERROR"]
    reason: str


def build_metadata(username: str, domain: str) -> str:
    """Returns the exact string whose SHA-256 is the description hash of the invoice."""
    address = f"{username}@{domain}"
    return json.dumps([["text/plain", f"Payment to {address}"], ["text/identifier", address]])


def describe_error(error: ApiError) -> str:
    """Returns the `reason`, which the paying wallet shows to its user."""
    match error.code:
        case "invalid_request" if error.body.invalid_fields == ["amount"]:
            return f"Send a whole number of sats from {MIN_SENDABLE_SATS} to {MAX_SENDABLE_SATS:,}."
        case "invalid_request" | "not_found":
            return "This Lightning address does not exist. Check the spelling."
        case "rate_limited":
            return "Too many requests. Nothing was paid. Try again in a minute."
        case _:
            return "This address cannot receive right now. Nothing was paid. Try again later."


class LnurlRoute(APIRoute):
    """Reports errors in the protocol's own shape, and lets web wallets call from any origin."""

    def get_route_handler(self) -> RouteHandler:
        handler = super().get_route_handler()

        async def handle_lnurl_request(request: Request) -> Response:
            try:
                response = await handler(request)
            except Exception as error:
                api_error = convert_exception(error)
                log_failure(request, error, api_error)
                body = LnurlErrorResponse(status="ERROR", reason=describe_error(api_error))
                response = JSONResponse(body.model_dump(), api_error.status_code)
            response.headers["Access-Control-Allow-Origin"] = "*"
            return response

        return handle_lnurl_request
