import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import text
from structlog.testing import capture_logs

from twofold.api.dependencies import ReadSession


async def test_unknown_path_returns_a_typed_404(client):
    response = await client.get("/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


async def test_unsupported_method_returns_a_typed_405(client):
    response = await client.delete("/address")

    assert (response.status_code, response.json()["code"]) == (405, "method_not_allowed")


async def test_validation_error_names_every_invalid_field(client):
    response = await client.post("/address", json={"username": 7})

    assert response.json() == {
        "code": "invalid_request",
        "message": "username: Input should be a valid string; sparkAddress: Field required",
        "invalidFields": ["username", "sparkAddress"],
    }


@pytest.mark.parametrize(
    "body", [b"", b"{", b"[]", b'"\xff"', pytest.param(b"[" * 4000, id="deep nesting")]
)
async def test_malformed_body_returns_422(client, body):
    response = await client.post(
        "/address", content=body, headers={"Content-Type": "application/json"}
    )

    assert (response.status_code, response.json()["invalidFields"]) == (422, ["body"])


async def test_unexpected_exception_returns_500_without_its_message(app):
    @app.get("/defect")
    async def raise_error():
        raise RuntimeError("sample_user")

    client = AsyncClient(transport=ASGITransport(app, raise_app_exceptions=False))

    response = await client.get("https://api.twofold.example/defect")

    assert response.status_code == 500
    assert response.json() == {"code": "internal_error", "message": "unexpected error"}


async def test_invalid_query_is_not_reported_as_an_outage(app, client):
    @app.get("/defect")
    async def query_missing_table(session: ReadSession):
        await session.execute(text("SELECT * FROM missing_table"))

    response = await client.get("/defect")

    assert response.status_code == 500


@pytest.mark.providers(card_provider=None)
async def test_unconfigured_provider_is_not_logged_as_a_failure(client):
    with capture_logs() as log_entries:
        response = await client.get("/card/countries")

    assert (response.status_code, log_entries) == (503, [])
