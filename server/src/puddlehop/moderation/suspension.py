from uuid import UUID

from puddlehop.accounts.models import User
from puddlehop.audit.models import AuditAction, AuditTargetType
from puddlehop.audit.service import EditorContext
from puddlehop.blocks.service import UserNotFoundError
from puddlehop.errors import ConflictError


class SelfSuspensionError(ConflictError):
    code = "cannot_suspend_self"


async def set_suspension(context: EditorContext, user_id: UUID, is_suspended: bool) -> User:
    """Suspend or restore the user. Repeating a request changes and records nothing."""
    if is_suspended and user_id == context.editor.id:
        raise SelfSuspensionError(f"user_id={user_id} is the caller")
    user = await context.database.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user is None:
        raise UserNotFoundError(f"user_id={user_id} does not exist")
    if is_suspended != (user.suspended_at is not None):
        user.suspended_at = context.now if is_suspended else None
        action = AuditAction.SUSPEND if is_suspended else AuditAction.RESTORE
        context.record_action(action, AuditTargetType.USER, user.id, affected_user_id=user.id)
    return user
