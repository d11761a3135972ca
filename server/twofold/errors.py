"""Errors that the API reports to its clients."""

from decimal import Decimal
from typing import ClassVar, Literal

from pydantic import Field

from twofold.schemas import ApiModel, DecimalString

ErrorCode = Literal[
    "address_already_claimed",
    "amount_out_of_range",
    "body_too_large",
    "clock_skew",
    "idempotency_key_reused",
    "internal_error",
    "invalid_request",
    "invalid_signature",
    "method_not_allowed",
    "not_found",
    "provider_not_configured",
    "provider_refused",
    "provider_unavailable",
    "rate_limited",
    "service_unavailable",
    "unsupported_country",
    "unsupported_route",
    "username_taken",
]


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str = Field(description="For programmers. Clients map `code` to their own text.")
    invalid_fields: list[str] | None = Field(default=None, description="With `invalid_request`.")
    server_time: int | None = Field(default=None, description="With `clock_skew`; Unix seconds.")
    retry_after_sec: int | None = Field(default=None, description="With `rate_limited`.")
    min_fiat: DecimalString | None = Field(
        default=None, description="With `amount_out_of_range`; US dollars."
    )
    max_fiat: DecimalString | None = Field(
        default=None, description="With `amount_out_of_range`, if there is a maximum; US dollars."
    )


class ApiError(Exception):
    """A subclass fixes the HTTP status and `code`; `details` are fields of `ErrorResponse`."""

    status_code: ClassVar[int] = 500
    code: ClassVar[ErrorCode] = "internal_error"

    def __init__(self, message: str, **details: object) -> None:
        super().__init__(message)
        self.body = ErrorResponse.model_validate({"code": self.code, "message": message, **details})


class InvalidSignatureError(ApiError):
    status_code = 401
    code = "invalid_signature"


class ClockSkewError(ApiError):
    status_code = 401
    code = "clock_skew"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = "method_not_allowed"


class IdempotencyKeyReusedError(ApiError):
    status_code = 409
    code = "idempotency_key_reused"


class BodyTooLargeError(ApiError):
    status_code = 413
    code = "body_too_large"


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"


class AmountOutOfRangeError(ApiError):
    status_code = 422
    code = "amount_out_of_range"

    def __init__(self, min_fiat: Decimal, max_fiat: Decimal | None = None) -> None:
        super().__init__(
            f"amount is outside minFiat={min_fiat}, maxFiat={max_fiat}",
            min_fiat=min_fiat,
            max_fiat=max_fiat,
        )


class ProviderRefusedError(ApiError):
    """The provider rejected the request, and would reject a retry."""

    status_code = 422
    code = "provider_refused"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


class ProviderUnavailableError(ApiError):
    """The provider timed out, failed or sent an invalid response. A retry can succeed."""

    status_code = 503
    code = "provider_unavailable"


class ProviderNotConfiguredError(ApiError):
    status_code = 503
    code = "provider_not_configured"


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
