from uuid import UUID

from puddlehop.errors import ConflictError, NotFoundError


class PlanNotFoundError(NotFoundError):
    code = "plan_not_found"

    def __init__(self, plan_id: UUID) -> None:
        super().__init__(f"plan_id={plan_id} is not a plan of the caller")


class PlanItemNotFoundError(NotFoundError):
    code = "plan_item_not_found"

    def __init__(self, item_id: UUID) -> None:
        super().__init__(f"plan_item_id={item_id} is not a proposal in a plan of the caller")


class InviteNotFoundError(NotFoundError):
    code = "invite_not_found"

    def __init__(self) -> None:
        super().__init__("inviteCode is unknown or has been reset")


class MemberLimitError(ConflictError):
    code = "too_many_plan_members"


class PlanItemLimitError(ConflictError):
    code = "too_many_plan_items"
