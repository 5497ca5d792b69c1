import httpx
import pytest

from pairakeet.database import Database
from pairakeet.middleware import MAX_BODY_BYTES

JSON_HEADERS = {"Content-Type": "application/json"}


class BrokenReceiptVerifier:
    async def verify_receipt(self, receipt):
        raise RuntimeError("internal detail")


async def test_an_unknown_path_gets_the_error_format(client):
    assert (await client.get("/unknown")).json() == {"code": "not_found", "message": "Not Found"}


@pytest.mark.parametrize("body", [b"{", b"\xff\xfe", b"[" * 100_000, b"9" * 5000, b""], ids=len)
async def test_a_malformed_body_is_an_invalid_request(account, body):
    response = await account.client.post("/sync", content=body, headers=JSON_HEADERS)

    assert response.json()["code"] == "invalid_request"


async def test_a_validation_error_names_the_field_without_quoting_it(account):
    response = await account.client.patch("/me", json={"displayName": "private " * 10})

    assert "displayName" in response.json()["message"]
    assert "private" not in response.text


async def test_an_endless_body_is_refused_at_the_limit(account):
    sent_bytes = 0

    async def stream_body():
        nonlocal sent_bytes
        while True:
            sent_bytes += 1024
            yield b" " * 1024

    response = await account.client.post("/sync", content=stream_body(), headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")
    assert sent_bytes == MAX_BODY_BYTES + 1024


async def test_an_unexpected_error_reveals_no_detail(app, account, services):
    services.receipt_verifier = BrokenReceiptVerifier()
    client = httpx.AsyncClient(
        transport=httpx.ASGITransport(app, raise_app_exceptions=False),
        headers=account.client.headers,
    )

    response = await client.post("http://server/billing/receipts", json={"receipt": "any"})

    assert response.json() == {"code": "internal_error", "message": "Unexpected error"}


async def test_without_its_database_the_server_is_live_but_not_ready(client, services, database):
    services.database = Database(f"{database.url}_missing", pool_size=1)

    assert (await client.get("/health/live")).status_code == 204
    assert (await client.get("/health/ready")).json()["code"] == "service_unavailable"
