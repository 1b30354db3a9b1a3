"""The test logins, which dev/README.md lists. Later steps find them with `get_seed_user`."""

from datetime import timedelta

from sqlalchemy import select

from dev.factories import CHICAGO, Factory
from puddlehop.accounts.models import Role, User

NORA_EMAIL = "nora@example.com"
EDITOR_EMAIL = "editor@example.com"
EXPECTING_EMAIL = "priya@example.com"

# The display name, and each child's age in years, by email address.
FAMILIES: dict[str, tuple[str, dict[str, int]]] = {
    NORA_EMAIL: ("Nora Bennett", {"Mia": 4, "Leo": 2}),
    EXPECTING_EMAIL: ("Priya Shah", {"Anika": 3}),
    "marcus@example.com": ("Marcus Reed", {"Jonah": 7, "Ava": 4}),
    "elena@example.com": ("Elena Ortiz", {"Mateo": 0}),
    "ruth@example.com": ("Grandma Ruth", {}),
}


async def get_seed_user(factory: Factory, email: str) -> User:
    return (await factory.database.scalars(select(User).where(User.email == email))).one()


async def seed_accounts(factory: Factory) -> None:
    today = factory.adapters.clock.now().date()
    for email, (display_name, child_ages) in FAMILIES.items():
        user = await factory.create_user(
            email=email,
            display_name=display_name,
            due_date=today + timedelta(weeks=16) if email == EXPECTING_EMAIL else None,
            home_lat=CHICAGO.lat,
            home_lng=CHICAGO.lng,
        )
        for nickname, age in child_ages.items():
            birth_date = today - timedelta(days=365 * age + 150)
            await factory.create_child(
                user.id, nickname=nickname, birth_year=birth_date.year, birth_month=birth_date.month
            )
    await factory.create_user(email=EDITOR_EMAIL, display_name="Dana Whitfield", role=Role.EDITOR)
