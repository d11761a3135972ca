from itertools import combinations_with_replacement

import pytest

from tests.support.top_ups import create_purchase, list_top_ups
from twofold.top_ups.progress import TopUpProgress, TopUpStage
from twofold.top_ups.service import advance_top_up


@pytest.mark.parametrize(
    ("stale_stage", "stage"), list(combinations_with_replacement(TopUpStage, 2))
)
async def test_stale_report_changes_nothing(client, context, stale_stage, stage):
    purchase_id = await create_purchase(client)
    async with context.database.begin_transaction() as session:
        await advance_top_up(session, purchase_id, TopUpProgress(stage))
    expected_top_ups = await list_top_ups(client)

    async with context.database.begin_transaction() as session:
        await advance_top_up(session, purchase_id, TopUpProgress(stale_stage))

    assert await list_top_ups(client) == expected_top_ups
