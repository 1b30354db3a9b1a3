from dataclasses import dataclass
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.dependencies import CurrentEditor
from puddlehop.accounts.models import User
from puddlehop.audit.models import AuditAction, AuditEntry, AuditTargetType
from puddlehop.dependencies import CurrentTime, Database


@dataclass(frozen=True)
class EditorContext:
    """Who acts and when. Each function that changes something through it records the action."""

    database: AsyncSession
    editor: User
    now: datetime

    def record_action(
        self,
        action: AuditAction,
        target_type: AuditTargetType,
        target_id: UUID,
        *,
        title: str = "",
        affected_user_id: UUID | None = None,
    ) -> None:
        self.database.add(
            AuditEntry(
                editor_id=self.editor.id,
                action=action,
                target_type=target_type,
                target_id=target_id,
                title=title,
                affected_user_id=affected_user_id,
                created_at=self.now,
            )
        )


async def get_editor_context(
    editor: CurrentEditor, database: Database, now: CurrentTime
) -> EditorContext:
    return EditorContext(database, editor, now)


RequestEditorContext = Annotated[EditorContext, Depends(get_editor_context)]
