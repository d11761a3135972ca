from collections.abc import Callable
from datetime import UTC, datetime

from coincurve import PrivateKey
from google.protobuf.message import Message
from grpc.aio import AioRpcError, Channel

from twofold.errors import ProviderUnavailableError
from twofold.spark.operator_pb2 import (
    GetChallengeRequest,
    GetChallengeResponse,
    StorePreimageSharesRequest,
    VerifyChallengeRequest,
    VerifyChallengeResponse,
)
from twofold.spark.token_cache import SessionToken, TokenCache

GET_CHALLENGE = "/spark_authn.SparkAuthnService/get_challenge"
VERIFY_CHALLENGE = "/spark_authn.SparkAuthnService/verify_challenge"
STORE_PREIMAGE_SHARES = "/spark.SparkService/store_preimage_share_v2"


class CoordinatorClient:
    """gRPC client of the Spark operator that forwards preimage shares to the others."""

    def __init__(self, open_channel: Callable[[], Channel], identity_key: PrivateKey) -> None:
        self._open_channel = open_channel
        self._identity_key = identity_key
        self._token_cache = TokenCache(self._fetch_token)

    async def store_preimage_shares(self, request: StorePreimageSharesRequest) -> None:
        authorization = await self._token_cache.get_authorization()
        await self._call_method(STORE_PREIMAGE_SHARES, request, authorization=authorization)

    async def _fetch_token(self) -> SessionToken:
        public_key = self._identity_key.public_key.format()
        reply = await self._call_method(GET_CHALLENGE, GetChallengeRequest(public_key=public_key))
        protected_challenge = GetChallengeResponse.FromString(reply).protected_challenge
        request = VerifyChallengeRequest(
            protected_challenge=protected_challenge,
            signature=self._identity_key.sign(protected_challenge.challenge),
            public_key=public_key,
        )
        reply = await self._call_method(VERIFY_CHALLENGE, request)
        session = VerifyChallengeResponse.FromString(reply)
        expires_at = datetime.fromtimestamp(session.expiration_timestamp, UTC)
        return SessionToken(session.session_token, expires_at)

    async def _call_method(self, method: str, request: Message, **metadata: str) -> bytes:
        try:
            async with self._open_channel() as channel:
                reply: bytes = await channel.unary_unary(method)(
                    request.SerializeToString(), metadata=tuple(metadata.items())
                )
        except AioRpcError as error:
            # The token may have been revoked, so the next request authenticates again.
            self._token_cache.clear()
            raise ProviderUnavailableError(
                f"method={method} failed with code={error.code().name}"
            ) from error
        return reply
