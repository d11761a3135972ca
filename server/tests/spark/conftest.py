import asyncio
import json
import socket
import subprocess
from functools import partial
from pathlib import Path

import grpc
import pytest
import uvicorn
from coincurve import PrivateKey

from tests.support.spark_servers import StubCoordinator, StubServiceProvider
from twofold.spark.coordinator import CoordinatorClient
from twofold.spark.service_provider import ServiceProviderClient
from twofold.spark.spark_invoice_issuer import SparkInvoiceIssuer


@pytest.fixture(scope="package")
def call_oracle():
    """Calls a function of oracle.mjs, which needs the app's node_modules."""
    command = ["node", Path(__file__).with_name("oracle.mjs")]
    with subprocess.Popen(
        command, stdin=subprocess.PIPE, stdout=subprocess.PIPE, text=True
    ) as node:

        def call_function(name, **parameters):
            print(json.dumps({"name": name, "parameters": parameters}), file=node.stdin, flush=True)
            return json.loads(node.stdout.readline())

        yield call_function


@pytest.fixture
def service_provider(call_oracle):
    return StubServiceProvider(call_oracle)


@pytest.fixture
def coordinator(call_oracle):
    return StubCoordinator(call_oracle)


@pytest.fixture
async def service_provider_url(service_provider):
    server = uvicorn.Server(uvicorn.Config(service_provider, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        serve_task = asyncio.create_task(server.serve([listener]))
        yield f"http://127.0.0.1:{listener.getsockname()[1]}/graphql"
        server.should_exit = True
        await serve_task


@pytest.fixture
async def coordinator_address(coordinator):
    server = grpc.aio.server(handlers=[coordinator])
    port = server.add_insecure_port("127.0.0.1:0")
    await server.start()
    yield f"127.0.0.1:{port}"
    await server.stop(grace=None)


@pytest.fixture
def operator_keys():
    return [PrivateKey() for _ in range(3)]


@pytest.fixture
def issuer(service_provider_url, coordinator_address, operator_keys):
    identity_key = PrivateKey()
    open_channel = partial(grpc.aio.insecure_channel, coordinator_address)
    return SparkInvoiceIssuer(
        network="regtest",
        service_provider=ServiceProviderClient(service_provider_url, identity_key),
        coordinator=CoordinatorClient(open_channel, identity_key),
        operator_keys=[key.public_key.format() for key in operator_keys],
    )
