"""Deleting an account.

The user's row is deleted; no placeholder remains. Each foreign key to it declares what follows:
CASCADE for personal data, SET NULL for what outlives the account (payment records, anonymised
reviews). Whatever a foreign key cannot do is a function in `DELETION_STEPS`.
"""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.apple_sign_in import schedule_token_revocation
from puddlehop.accounts.models import EmailCode, User
from puddlehop.bookings.deletion import close_user_bookings
from puddlehop.media.cleanup import expire_user_photos
from puddlehop.messaging.deletion import delete_sent_messages
from puddlehop.plans.service import withdraw_from_all_plans
from puddlehop.providers.models import Provider
from puddlehop.publishing.closure import close_provider
from puddlehop.reviews.anonymisation import release_user_reviews


@dataclass(frozen=True)
class AccountDeletion:
    database: AsyncSession
    user: User
    now: datetime
    # False keeps the user's reviews without their author.
    delete_reviews: bool


async def revoke_apple_tokens(deletion: AccountDeletion) -> None:
    await schedule_token_revocation(deletion.database, deletion.user.id)


async def delete_email_code(deletion: AccountDeletion) -> None:
    await deletion.database.execute(delete(EmailCode).where(EmailCode.email == deletion.user.email))


async def close_bookings(deletion: AccountDeletion) -> None:
    await close_user_bookings(deletion.database, deletion.user.id, deletion.now)


async def close_own_provider(deletion: AccountDeletion) -> None:
    await close_provider(deletion.database, deletion.user.id, deletion.now)


async def withhold_suspended_payouts(deletion: AccountDeletion) -> None:
    """The suspension ends with the user's row, and the payout export must still leave it out."""
    if deletion.user.suspended_at is not None:
        await deletion.database.execute(
            update(Provider).filter_by(owner_id=deletion.user.id).values(verified=False)
        )


async def leave_plans(deletion: AccountDeletion) -> None:
    await withdraw_from_all_plans(deletion.database, deletion.user.id)


async def delete_messages(deletion: AccountDeletion) -> None:
    await delete_sent_messages(deletion.database, deletion.user.id)


async def release_reviews(deletion: AccountDeletion) -> None:
    await release_user_reviews(deletion.database, deletion.user.id, deletion.delete_reviews)


async def delete_photos(deletion: AccountDeletion) -> None:
    await expire_user_photos(deletion.database, deletion.user.id)


# These run in order, in one transaction, while the user still exists. A network call is a job.
DELETION_STEPS: list[Callable[[AccountDeletion], Awaitable[None]]] = [
    revoke_apple_tokens,
    delete_email_code,
    # Before the bookings, because an activity must be locked before its sessions.
    release_reviews,
    close_bookings,
    withhold_suspended_payouts,
    close_own_provider,
    leave_plans,
    delete_messages,
    delete_photos,
]


async def delete_account(deletion: AccountDeletion) -> None:
    is_user = User.id == deletion.user.id
    # The lock blocks new references to the user, so that no row appears after its step has run.
    await deletion.database.execute(select(User.id).where(is_user).with_for_update())
    for run_step in DELETION_STEPS:
        await run_step(deletion)
    await deletion.database.execute(delete(User).where(is_user))
