"""The router for requests from the app: size limit, signature, rate limit and idempotency."""

from collections.abc import AsyncGenerator, Callable, Coroutine
from typing import Any

from fastapi import APIRouter, Request, Response
from fastapi.routing import APIRoute

from twofold.api.dependencies import get_context, limit_wallet_rate
from twofold.api.idempotency import execute_idempotently
from twofold.api.signatures import verify_signature
from twofold.errors import BodyTooLargeError, ErrorResponse

MAX_BODY_BYTES = 4096

RouteHandler = Callable[[Request], Coroutine[Any, Any, Response]]


class SizeLimitedRequest(Request):
    async def stream(self) -> AsyncGenerator[bytes, None]:
        byte_count = 0
        async for chunk in super().stream():
            byte_count += len(chunk)
            if byte_count > MAX_BODY_BYTES:
                raise BodyTooLargeError(f"the request body exceeds {MAX_BODY_BYTES} bytes")
            yield chunk


class SignedRoute(APIRoute):
    """Unlike a dependency, a route class runs before the body is parsed and sees the response."""

    def get_route_handler(self) -> RouteHandler:
        handler = super().get_route_handler()

        async def handle_signed_request(request: Request) -> Response:
            request = SizeLimitedRequest(request.scope, request.receive)
            request.state.public_key = verify_signature(request, await request.body())
            if request.method != "POST":
                return await handler(request)
            context = await get_context(request)
            await limit_wallet_rate(request, context, request.state.public_key)
            return await execute_idempotently(context.database, request, handler)

        return handle_signed_request


def create_signed_router(tag: str) -> APIRouter:
    return APIRouter(
        tags=[tag],
        route_class=SignedRoute,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused."},
            "5XX": {"model": ErrorResponse, "description": "The request failed; retry it."},
        },
    )
