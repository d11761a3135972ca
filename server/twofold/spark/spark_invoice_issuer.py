"""The InvoiceIssuer of production. It holds no funds and keeps no preimage."""

import hashlib
from collections.abc import Sequence
from dataclasses import dataclass
from functools import partial

import grpc
from coincurve import PrivateKey

from twofold.errors import ProviderUnavailableError
from twofold.provider_timeout import enforce_provider_timeout
from twofold.spark.address import SparkNetwork, decode_spark_address
from twofold.spark.bolt11 import MSAT_PER_SAT, InvoiceTerms, decode_invoice_terms
from twofold.spark.coordinator import CoordinatorClient
from twofold.spark.operator_pb2 import StorePreimageSharesRequest
from twofold.spark.preimage_shares import (
    SHARE_THRESHOLD,
    create_encrypted_shares,
    generate_preimage,
)
from twofold.spark.service_provider import ServiceProviderClient

# The same on mainnet and regtest. A test compares them with the configuration of the app's SDK.
SERVICE_PROVIDER_URL = "https://api.lightspark.com/graphql/spark/2025-03-19"
COORDINATOR_HOST = "0.spark.lightspark.com"
OPERATOR_KEYS = (
    bytes.fromhex("03dfbdff4b6332c220f8fa2ba8ed496c698ceada563fa01b67d9983bfc5c95e763"),
    bytes.fromhex("03e625e9768651c9be268e287245cc33f96a68ce9141b0b4769205db027ee8ed77"),
    bytes.fromhex("022eda13465a59205413086130a65dc0ed1b8f8e51937043161f8be0c369b1a410"),
)


@dataclass(frozen=True)
class SparkInvoiceIssuer:
    network: SparkNetwork
    service_provider: ServiceProviderClient
    coordinator: CoordinatorClient
    operator_keys: Sequence[bytes]

    async def issue_invoice(
        self, spark_address: str, amount_sats: int, description_hash: bytes
    ) -> str:
        receiver_key = decode_spark_address(spark_address, self.network)
        preimage = generate_preimage()
        terms = InvoiceTerms(
            network=self.network,
            amount_msat=amount_sats * MSAT_PER_SAT,
            payment_hash=hashlib.sha256(preimage).digest(),
            description_hash=description_hash,
        )
        async with enforce_provider_timeout():
            invoice = await self.service_provider.request_invoice(terms, receiver_key)
            _verify_invoice(invoice, terms)
            # Without the shares a payment would hang, so a failure here withholds the invoice.
            await self.coordinator.store_preimage_shares(
                StorePreimageSharesRequest(
                    payment_hash=terms.payment_hash,
                    encrypted_preimage_shares=create_encrypted_shares(preimage, self.operator_keys),
                    threshold=SHARE_THRESHOLD,
                    invoice_string=invoice,
                    user_identity_public_key=receiver_key,
                )
            )
        return invoice


def build_invoice_issuer(network: SparkNetwork) -> SparkInvoiceIssuer:
    # The identity only authenticates requests, so each process generates its own.
    identity_key = PrivateKey()
    open_channel = partial(
        grpc.aio.secure_channel, COORDINATOR_HOST, grpc.ssl_channel_credentials()
    )
    return SparkInvoiceIssuer(
        network=network,
        service_provider=ServiceProviderClient(SERVICE_PROVIDER_URL, identity_key),
        coordinator=CoordinatorClient(open_channel, identity_key),
        operator_keys=OPERATOR_KEYS,
    )


def _verify_invoice(invoice: str, expected_terms: InvoiceTerms) -> None:
    try:
        terms = decode_invoice_terms(invoice)
    except ValueError as error:
        raise ProviderUnavailableError("the service provider's invoice is malformed") from error
    if terms != expected_terms:
        raise ProviderUnavailableError("the service provider's invoice does not match the request")
