from typing import ClassVar


class AppError(Exception):
    """An expected failure. Clients translate `code` into the user's words; the message is for developers."""

    status_code: ClassVar[int]
    code: ClassVar[str]


class UnauthenticatedError(AppError):
    status_code = 401
    code = "unauthenticated"


class ForbiddenError(AppError):
    status_code = 403
    code = "forbidden"


class NotFoundError(AppError):
    status_code = 404
    code = "not_found"


class ConflictError(AppError):
    status_code = 409
    code = "conflict"


class PayloadTooLargeError(AppError):
    status_code = 413
    code = "payload_too_large"


class InvalidRequestError(AppError):
    status_code = 422
    code = "invalid_request"


class RateLimitedError(AppError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, message: str, *, retry_after_s: int) -> None:
        super().__init__(message)
        self.retry_after_s = retry_after_s


class InternalError(AppError):
    status_code = 500
    code = "internal_error"


class UnavailableError(AppError):
    status_code = 503
    code = "unavailable"
