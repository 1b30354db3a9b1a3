from puddlehop.errors import ConflictError, NotFoundError


class WaitlistEntryNotFoundError(NotFoundError):
    code = "waitlist_entry_not_found"


class SeatsAvailableError(ConflictError):
    code = "seats_available"


class AlreadyWaitlistedError(ConflictError):
    code = "already_waitlisted"


class WaitlistLimitError(ConflictError):
    code = "too_many_waitlists"
