from dev.sample_requests import build_sample_requests

_SAMPLE_REQUESTS = build_sample_requests(username="", purchase_id="", deposit_id="")

OPERATIONS = list(_SAMPLE_REQUESTS)
POST_OPERATIONS = [name for name, sample in _SAMPLE_REQUESTS.items() if sample.method == "POST"]
INPUT_OPERATIONS = [
    name
    for name, sample in _SAMPLE_REQUESTS.items()
    if sample.path_parameters or sample.query or sample.body
]
UNSIGNED_OPERATIONS = ["getHealth", "getLnurlPayRequest", "createLnurlInvoice"]
SIGNED_OPERATIONS = [name for name in OPERATIONS if name not in UNSIGNED_OPERATIONS]
# These fail without their provider. The status reads fall back to the stored status.
PROVIDER_OPERATIONS = [
    "createLnurlInvoice",
    "listCardCountries",
    "getCardLimits",
    "quoteCardPurchase",
    "createCardSession",
    "cancelCardPurchase",
    "listDepositRoutes",
    "createDeposit",
]


async def send_samples(client, samples):
    """Returns the status code of each operation."""
    return {
        name: (await client.send(sample.build_request(client.base_url))).status_code
        for name, sample in samples.items()
    }
