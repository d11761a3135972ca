from base64 import b64encode, urlsafe_b64decode
from datetime import datetime
from typing import Any

import httpx
from coincurve import PrivateKey

from twofold.errors import ProviderUnavailableError
from twofold.spark.bolt11 import MSAT_PER_SAT, InvoiceTerms
from twofold.spark.token_cache import SessionToken, TokenCache

INVOICE_EXPIRY_SEC = 3600

MUTATIONS = {
    "GetChallenge": """
mutation GetChallenge($public_key: PublicKey!) {
  get_challenge(input: {public_key: $public_key}) { protected_challenge }
}""",
    "VerifyChallenge": """
mutation VerifyChallenge($challenge: String!, $signature: String!, $public_key: PublicKey!) {
  verify_challenge(input: {
    protected_challenge: $challenge, signature: $signature, identity_public_key: $public_key
  }) { session_token valid_until }
}""",
    "RequestLightningReceive": """
mutation RequestLightningReceive(
  $network: BitcoinNetwork!, $amount_sats: Long!, $payment_hash: Hash32!,
  $description_hash: Hash32!, $receiver_key: PublicKey!, $expiry_sec: Int!
) {
  request_lightning_receive(input: {
    network: $network, amount_sats: $amount_sats, payment_hash: $payment_hash,
    description_hash: $description_hash, receiver_identity_pubkey: $receiver_key,
    expiry_secs: $expiry_sec
  }) { request { invoice { encoded_invoice } } }
}""",
}


class ServiceProviderClient:
    """GraphQL client of the Spark service provider, which receives Lightning payments."""

    def __init__(self, url: str, identity_key: PrivateKey) -> None:
        self._url = url
        self._identity_key = identity_key
        # The issuer limits the total time of all its calls.
        self._client = httpx.AsyncClient(timeout=None)
        self._token_cache = TokenCache(self._fetch_token)

    async def request_invoice(self, terms: InvoiceTerms, receiver_key: bytes) -> str:
        variables = {
            "network": terms.network.upper(),
            "amount_sats": terms.amount_msat // MSAT_PER_SAT,
            "payment_hash": terms.payment_hash.hex(),
            "description_hash": terms.description_hash.hex(),
            "receiver_key": receiver_key.hex(),
            "expiry_sec": INVOICE_EXPIRY_SEC,
        }
        try:
            authorization = await self._token_cache.get_authorization()
            data = await self._execute_mutation(
                "RequestLightningReceive", variables, authorization=authorization
            )
            return str(data["request_lightning_receive"]["request"]["invoice"]["encoded_invoice"])
        # A GraphQL error has status 200 and absent or null data.
        except (httpx.HTTPError, KeyError, TypeError, ValueError) as error:
            # The token may have been revoked, so the next request authenticates again.
            self._token_cache.clear()
            raise ProviderUnavailableError("the service provider issued no invoice") from error

    async def _fetch_token(self) -> SessionToken:
        public_key = self._identity_key.public_key.format().hex()
        data = await self._execute_mutation("GetChallenge", {"public_key": public_key})
        challenge = data["get_challenge"]["protected_challenge"]
        # The challenge has no base64 padding, and the decoder ignores any excess.
        signature = b64encode(self._identity_key.sign(urlsafe_b64decode(challenge + "==")))
        data = await self._execute_mutation(
            "VerifyChallenge",
            {"challenge": challenge, "signature": signature.decode(), "public_key": public_key},
        )
        session = data["verify_challenge"]
        return SessionToken(
            session["session_token"], datetime.fromisoformat(session["valid_until"])
        )

    async def _execute_mutation(
        self, name: str, variables: dict[str, object], **headers: str
    ) -> Any:
        body = {"operationName": name, "query": MUTATIONS[name], "variables": variables}
        response = await self._client.post(self._url, json=body, headers=headers)
        return response.raise_for_status().json()["data"]
