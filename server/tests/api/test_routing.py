import json

from tests.support.addresses import SPARK_ADDRESS
from twofold.api.routing import MAX_BODY_BYTES


async def post_padded_claim(client, byte_count):
    body = json.dumps({"username": "sample_user", "sparkAddress": SPARK_ADDRESS}).ljust(byte_count)
    return await client.post("/address", content=body, headers={"Content-Type": "application/json"})


async def test_accepts_a_body_at_the_size_limit(client):
    response = await post_padded_claim(client, MAX_BODY_BYTES)

    assert response.status_code == 200


async def test_rejects_a_larger_body(client):
    response = await post_padded_claim(client, MAX_BODY_BYTES + 1)

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


async def test_stops_reading_an_endless_chunked_body(unsigned_client):
    async def generate_chunks():
        while True:
            yield b" " * 1024

    response = await unsigned_client.post("/address", content=generate_chunks())

    assert response.status_code == 413


async def test_signed_routes_allow_no_cross_origin_access(client):
    response = await client.get("/price/currencies", headers={"Origin": "https://other.example"})

    assert "Access-Control-Allow-Origin" not in response.headers
