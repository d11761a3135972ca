from tests.support.operations import OPERATIONS, send_samples


def test_every_operation_has_a_sample_request(app):
    paths = app.openapi()["paths"].values()

    operation_ids = [operation["operationId"] for path in paths for operation in path.values()]

    assert sorted(operation_ids) == sorted(OPERATIONS)


async def test_every_sample_request_succeeds(client, samples):
    assert await send_samples(client, samples) == dict.fromkeys(OPERATIONS, 200)
