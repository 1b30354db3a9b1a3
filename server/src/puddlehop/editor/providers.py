"""Verifying providers, and the operator's own providers."""

from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import func, select

from puddlehop.activities.enums import ActivityStatus
from puddlehop.activities.models import Activity
from puddlehop.audit.models import AuditAction, AuditTargetType
from puddlehop.audit.service import RequestEditorContext
from puddlehop.dependencies import CurrentTime, Database
from puddlehop.earnings.balances import load_balances
from puddlehop.earnings.schemas import Balance
from puddlehop.pagination import Page
from puddlehop.providers.models import Provider
from puddlehop.providers.schemas import ProviderProfile
from puddlehop.providers.service import get_provider
from puddlehop.schemas import ApiModel
from puddlehop.time_paging import fetch_newest_page

OPERATOR_NAME = "Puddlehop"
OPERATOR_DESCRIPTION = "Parks, museums and other places to drop in, listed by our editors."

UNVERIFIED_PROVIDERS = select(Provider).where(~Provider.verified, Provider.owner_id.is_not(None))

router = APIRouter()


class UnverifiedProvider(ProviderProfile):
    published_activity_count: int
    balances: list[Balance]
    created_at: datetime


class OperatorProviders(ApiModel):
    items: list[ProviderProfile]


@router.get("/unverified-providers")
async def list_unverified_providers(
    database: Database, now: CurrentTime, cursor: str | None = None
) -> Page[UnverifiedProvider]:
    """List the providers that await verification, newest first."""
    providers, next_cursor = await fetch_newest_page(
        database, UNVERIFIED_PROVIDERS, (Provider.created_at, Provider.id), cursor
    )
    provider_ids = [provider.id for provider in providers]
    rows = await database.execute(
        select(Activity.provider_id, func.count())
        .where(Activity.provider_id.in_(provider_ids), Activity.status == ActivityStatus.PUBLISHED)
        .group_by(Activity.provider_id)
    )
    activity_counts = dict(rows.all())
    balances = await load_balances(database, provider_ids, now)
    items = [
        UnverifiedProvider(
            **dict(ProviderProfile.model_validate(provider)),
            published_activity_count=activity_counts.get(provider.id, 0),
            balances=balances[provider.id],
            created_at=provider.created_at,
        )
        for provider in providers
    ]
    return Page(items=items, next_cursor=next_cursor)


@router.post("/providers/{provider_id}/verify", status_code=HTTPStatus.NO_CONTENT)
async def verify_provider(provider_id: UUID, context: RequestEditorContext) -> None:
    provider = await get_provider(context.database, provider_id)
    if not provider.verified:
        provider.verified = True
        context.record_action(
            AuditAction.VERIFY,
            AuditTargetType.PROVIDER,
            provider.id,
            affected_user_id=provider.owner_id,
        )


@router.put("/operator-providers")
async def ensure_operator_providers(context: RequestEditorContext) -> OperatorProviders:
    """List the operator's providers, creating the first if there is none.

    Editors manage drop-in places through the providers' routes, with such an id as `providerId`.
    """
    database = context.database
    await database.execute(select(func.pg_advisory_xact_lock(func.hashtext(OPERATOR_NAME))))
    query = select(Provider).where(Provider.is_operator).order_by(Provider.name, Provider.id)
    providers = list(await database.scalars(query))
    if not providers:
        provider = Provider(
            name=OPERATOR_NAME,
            description=OPERATOR_DESCRIPTION,
            is_operator=True,
            verified=True,
            created_at=context.now,
        )
        database.add(provider)
        await database.flush()
        context.record_action(AuditAction.CREATE, AuditTargetType.PROVIDER, provider.id)
        providers.append(provider)
    return OperatorProviders(items=providers)
