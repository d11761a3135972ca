"""Loopback stand-ins for Spark's service provider and coordinator, built from the SDK's source."""

from base64 import b64decode, urlsafe_b64encode
from datetime import UTC, datetime, timedelta

import grpc
from coincurve import PublicKey
from starlette.requests import Request
from starlette.responses import JSONResponse

from twofold.spark.operator_pb2 import VerifyChallengeResponse

TOKEN_LIFETIME = timedelta(hours=1)
# Its base64 form needs padding and the URL-safe alphabet.
CHALLENGE = b"\xfb\xff\xfechallenges"


def encode_field(field_number, value):
    """Encodes a protobuf field of under 128 bytes, independently of the server's own .proto."""
    return bytes([field_number << 3 | 2, len(value)]) + value


PROTECTED_CHALLENGE = b"\x08\x01" + encode_field(2, CHALLENGE) + encode_field(3, b"hmac")


class StubServiceProvider:
    """An ASGI GraphQL server. `invoice_overrides` and `invoice_response` make it misbehave."""

    def __init__(self, call_oracle):
        self._call_oracle = call_oracle
        self.login_count = 0
        self.token = None
        self.invoice_requests = []
        self.invoice_overrides = {}
        self.invoice_response = None

    async def __call__(self, scope, receive, send):
        request = Request(scope, receive)
        body = await request.json()
        match body["operationName"]:
            case "GetChallenge":
                response = self._get_challenge()
            case "VerifyChallenge":
                response = self._verify_challenge(**body["variables"])
            case _ if request.headers["authorization"] != f"Bearer {self.token}":
                response = JSONResponse({}, status_code=401)
            case "RequestLightningReceive":
                response = self.invoice_response or self._issue_invoice(body["variables"])
        await response(scope, receive, send)

    def _get_challenge(self):
        challenge = urlsafe_b64encode(CHALLENGE).decode().rstrip("=")
        return JSONResponse({"data": {"get_challenge": {"protected_challenge": challenge}}})

    def _verify_challenge(self, challenge, signature, public_key):
        assert PublicKey(bytes.fromhex(public_key)).verify(b64decode(signature), CHALLENGE)
        self.login_count += 1
        self.token = f"token_{self.login_count}"
        valid_until = (datetime.now(UTC) + TOKEN_LIFETIME).isoformat()
        session = {"session_token": self.token, "valid_until": valid_until}
        return JSONResponse({"data": {"verify_challenge": session}})

    def _issue_invoice(self, variables):
        self.invoice_requests.append(variables)
        terms = {
            "currency": "bcrt",
            "amountSats": variables["amount_sats"],
            "paymentHash": variables["payment_hash"],
            "descriptionHash": variables["description_hash"],
        }
        invoice = self._call_oracle("encodeInvoice", **terms | self.invoice_overrides)
        result = {"request": {"invoice": {"encoded_invoice": invoice}}}
        return JSONResponse({"data": {"request_lightning_receive": result}})


class StubCoordinator(grpc.GenericRpcHandler):
    """Keeps each store request serialized, for the SDK to decode."""

    def __init__(self, call_oracle):
        self._handlers = {
            "/spark_authn.SparkAuthnService/get_challenge": self._get_challenge,
            "/spark_authn.SparkAuthnService/verify_challenge": self._verify_challenge,
            call_oracle("getStoreMethodPath"): self._store_shares,
        }
        self._public_key = None
        self.login_count = 0
        self.token = None
        self.store_requests = []
        self.store_error_code = None

    def service(self, handler_call_details):
        return grpc.unary_unary_rpc_method_handler(self._handlers[handler_call_details.method])

    async def _get_challenge(self, request, _context):
        self._public_key = request.removeprefix(b"\x0a\x21")
        return encode_field(1, PROTECTED_CHALLENGE)

    async def _verify_challenge(self, request, _context):
        first_field = encode_field(1, PROTECTED_CHALLENGE)
        last_field = encode_field(3, self._public_key)
        signature = request[len(first_field) + 2 : -len(last_field)]
        assert request == first_field + encode_field(2, signature) + last_field
        assert PublicKey(self._public_key).verify(signature, CHALLENGE)
        self.login_count += 1
        self.token = f"token_{self.login_count}"
        expires_at = datetime.now(UTC) + TOKEN_LIFETIME
        return VerifyChallengeResponse(
            session_token=self.token, expiration_timestamp=int(expires_at.timestamp())
        ).SerializeToString()

    async def _store_shares(self, request, context):
        if dict(context.invocation_metadata())["authorization"] != f"Bearer {self.token}":
            await context.abort(grpc.StatusCode.UNAUTHENTICATED)
        if self.store_error_code:
            await context.abort(self.store_error_code)
        self.store_requests.append(request)
        return b""
