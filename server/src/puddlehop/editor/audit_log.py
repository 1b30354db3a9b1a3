from datetime import datetime
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field
from sqlalchemy import select

from puddlehop.accounts.schemas import PublicUser
from puddlehop.audit.models import AuditAction, AuditEntry, AuditTargetType
from puddlehop.dependencies import Database, PublicUrl
from puddlehop.pagination import PAGE_SIZE, Page, decode_cursor, split_page
from puddlehop.posts.views import load_public_users
from puddlehop.schemas import ApiModel, RequestModel

MAX_BIGINT = 2**63 - 1

router = APIRouter()


class AuditPosition(RequestModel):
    id: int = Field(ge=0, le=MAX_BIGINT)


class AuditLogEntry(ApiModel):
    id: int
    editor: PublicUser | None = Field(description="Null after the editor's account is deleted")
    action: AuditAction
    target_type: AuditTargetType
    target_id: UUID
    title: str = Field(description="Of the activity, list or campaign concerned; may be empty")
    affected_user: PublicUser | None = Field(description="The target, or its author or owner")
    created_at: datetime


@router.get("/audit-log")
async def list_audit_entries(
    database: Database, public_url: PublicUrl, cursor: str | None = None
) -> Page[AuditLogEntry]:
    """List the editors' actions, newest first."""
    query = select(AuditEntry).order_by(AuditEntry.id.desc()).limit(PAGE_SIZE + 1)
    if cursor:
        query = query.where(AuditEntry.id < decode_cursor(cursor, AuditPosition).id)
    entries, next_cursor = split_page(
        (await database.scalars(query)).all(), lambda entry: AuditPosition(id=entry.id)
    )
    user_ids = [key for entry in entries for key in (entry.editor_id, entry.affected_user_id)]
    users = await load_public_users(database, user_ids, public_url)
    items = [
        AuditLogEntry(
            id=entry.id,
            editor=users.get(entry.editor_id),
            action=entry.action,
            target_type=entry.target_type,
            target_id=entry.target_id,
            title=entry.title,
            affected_user=users.get(entry.affected_user_id),
            created_at=entry.created_at,
        )
        for entry in entries
    ]
    return Page(items=items, next_cursor=next_cursor)
