from puddlehop.errors import (
    ConflictError,
    ForbiddenError,
    InvalidRequestError,
    ServiceUnavailableError,
    UnauthorizedError,
)


class InvalidRefreshTokenError(UnauthorizedError):
    code = "invalid_refresh_token"


class AccountSuspendedError(ForbiddenError):
    code = "account_suspended"


class IncorrectCodeError(InvalidRequestError):
    code = "code_incorrect"


class ExpiredCodeError(InvalidRequestError):
    """The code is past its lifetime, used, out of attempts or was never requested."""

    code = "code_expired"


class AppleNotConfiguredError(ServiceUnavailableError):
    code = "apple_not_configured"


class ChildLimitError(ConflictError):
    code = "too_many_children"
