from uuid import UUID

from puddlehop.errors import ConflictError, InvalidRequestError, NotFoundError


class IncompleteActivityError(InvalidRequestError):
    code = "activity_incomplete"

    def __init__(self, missing_fields: list[str]) -> None:
        super().__init__(
            f"a published activity needs {', '.join(missing_fields)}",
            dict.fromkeys(missing_fields, "is required in a published activity"),
        )


class InvalidStatusError(ConflictError):
    code = "invalid_activity_status"


class ActivityRemovedError(ConflictError):
    code = "activity_removed"


class ActivityNotDeletableError(ConflictError):
    code = "activity_not_deletable"


class ActivityHasBookingsError(ConflictError):
    code = "activity_has_bookings"


class ActivityHasSessionsError(ConflictError):
    code = "activity_has_sessions"


class DropInActivityError(ConflictError):
    code = "activity_is_drop_in"


class TimeZoneRequiredError(ConflictError):
    code = "time_zone_required"


class SessionNotFoundError(NotFoundError):
    code = "session_not_found"

    def __init__(self, session_id: UUID) -> None:
        super().__init__(f"session_id={session_id} does not exist or was removed")


class SessionStartedError(ConflictError):
    code = "session_started"


class SessionHasBookingsError(ConflictError):
    code = "session_has_bookings"


class CapacityBelowBookedError(ConflictError):
    code = "capacity_below_booked"
