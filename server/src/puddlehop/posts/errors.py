from uuid import UUID

from puddlehop.errors import ConflictError, NotFoundError


class PostNotFoundError(NotFoundError):
    code = "post_not_found"

    def __init__(self, post_id: UUID) -> None:
        super().__init__(f"post_id={post_id} does not exist or belongs to another user")


class PostHiddenError(ConflictError):
    code = "post_hidden"

    def __init__(self, post_id: UUID) -> None:
        super().__init__(f"text repeats post_id={post_id}, which is hidden pending moderation")


class PostRemovedError(ConflictError):
    code = "post_removed"

    def __init__(self, post_id: UUID) -> None:
        super().__init__(f"post_id={post_id} was removed and cannot be edited or reposted")
