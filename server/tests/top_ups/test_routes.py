import pytest

from tests.support.top_ups import create_deposit, create_purchase, list_top_ups


async def test_items_equal_the_status_responses_newest_first(client, clock):
    purchase_id = await create_purchase(client)
    clock.shift(1)
    deposit = await create_deposit(client)

    assert await list_top_ups(client) == [
        (await client.get(f"/deposits/{deposit['id']}")).json(),
        (await client.get(f"/card/{purchase_id}")).json(),
    ]


async def test_top_ups_of_another_wallet_are_not_listed(client, other_client):
    await create_deposit(other_client)

    assert (await client.get("/top-ups")).json() == {"items": [], "nextCursor": None}


@pytest.mark.usefixtures("clock")
async def test_pages_hold_each_top_up_once_when_timestamps_are_equal(client):
    expected_ids = [(await create_deposit(client))["id"] for _ in range(4)]

    first_page = (await client.get("/top-ups?limit=2")).json()
    last_page = (await client.get(f"/top-ups?limit=2&cursor={first_page['nextCursor']}")).json()

    items = first_page["items"] + last_page["items"]
    assert sorted(item["id"] for item in items) == sorted(expected_ids)
    assert last_page["nextCursor"] is None


async def test_cursor_of_another_wallet_returns_404(client, other_client):
    deposit = await create_deposit(other_client)

    assert (await client.get("/top-ups", params={"cursor": deposit["id"]})).status_code == 404


async def test_page_size_is_limited(client):
    assert (await client.get("/top-ups?limit=101")).json()["invalidFields"] == ["limit"]
