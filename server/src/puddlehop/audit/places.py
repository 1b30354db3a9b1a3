from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.models import Role, User
from puddlehop.activities.models import Activity
from puddlehop.audit.models import AuditAction, AuditTargetType
from puddlehop.audit.service import EditorContext


def record_activity_change(
    database: AsyncSession, user: User, activity: Activity, action: AuditAction, now: datetime
) -> None:
    """Record a write through the providers' routes, if an editor makes it."""
    if user.role is Role.EDITOR:
        EditorContext(database, user, now).record_action(
            action, AuditTargetType.ACTIVITY, activity.id, title=activity.title
        )
