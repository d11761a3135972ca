"""The unsigned routes that other wallets call to pay a Lightning address."""

import hashlib
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Response

from twofold.addresses.lnurl import (
    MAX_SENDABLE_SATS,
    MIN_SENDABLE_SATS,
    LnurlErrorResponse,
    LnurlInvoice,
    LnurlPayRequest,
    LnurlRoute,
    build_metadata,
)
from twofold.addresses.usernames import Username
from twofold.api.dependencies import Context, limit_client_address_rate
from twofold.context import AppContext
from twofold.errors import NotFoundError
from twofold.providers import require_provider
from twofold.spark.bolt11 import MSAT_PER_SAT

MIN_SENDABLE_MSAT = MIN_SENDABLE_SATS * MSAT_PER_SAT
MAX_SENDABLE_MSAT = MAX_SENDABLE_SATS * MSAT_PER_SAT

router = APIRouter(
    prefix="/.well-known/lnurlp",
    tags=["lnurl"],
    route_class=LnurlRoute,
    responses={"4XX": {"model": LnurlErrorResponse}, "5XX": {"model": LnurlErrorResponse}},
)


@router.get("/{username}")
async def get_lnurl_pay_request(username: Username, context: Context) -> LnurlPayRequest:
    await _require_spark_address(context, username)
    base_url = str(context.settings.public_url).rstrip("/")
    return LnurlPayRequest(
        tag="payRequest",
        callback=f"{base_url}{router.prefix}/{username}/callback",
        min_sendable=MIN_SENDABLE_MSAT,
        max_sendable=MAX_SENDABLE_MSAT,
        metadata=build_metadata(username, context.settings.lightning_address_domain),
    )


@router.get("/{username}/callback", dependencies=[Depends(limit_client_address_rate)])
async def create_lnurl_invoice(
    username: Username,
    amount_msat: Annotated[
        int,
        Query(alias="amount", ge=MIN_SENDABLE_MSAT, le=MAX_SENDABLE_MSAT, multiple_of=MSAT_PER_SAT),
    ],
    context: Context,
) -> LnurlInvoice:
    """Returns an invoice that pays the wallet directly, whether or not it is online."""
    spark_address = await _require_spark_address(context, username)
    invoice_issuer = require_provider(context.providers.invoice_issuer, "InvoiceIssuer")
    metadata = build_metadata(username, context.settings.lightning_address_domain)
    invoice = await invoice_issuer.issue_invoice(
        spark_address, amount_msat // MSAT_PER_SAT, hashlib.sha256(metadata.encode()).digest()
    )
    return LnurlInvoice(pr=invoice, routes=[])


@router.options("/{username}", include_in_schema=False)
@router.options("/{username}/callback", include_in_schema=False)
async def answer_cors_preflight() -> Response:
    return Response(status_code=204, headers={"Access-Control-Allow-Headers": "*"})


async def _require_spark_address(context: AppContext, username: str) -> str:
    spark_address = await context.spark_address_loader.find_spark_address(username)
    if spark_address is None:
        raise NotFoundError(f"username={username} is not claimed")
    return spark_address
