from uuid import UUID

from puddlehop.errors import ForbiddenError, NotFoundError


class ConversationNotFoundError(NotFoundError):
    code = "conversation_not_found"

    def __init__(self, conversation_id: UUID) -> None:
        super().__init__(f"conversation_id={conversation_id} is not a conversation of the caller")


class RecipientUnavailableError(ForbiddenError):
    """A block in either direction or a suspension; the caller cannot tell which."""

    code = "recipient_unavailable"

    def __init__(self) -> None:
        super().__init__("the recipient cannot receive this message")
