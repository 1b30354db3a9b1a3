import pytest

from puddlehop.errors import InvalidFieldError
from puddlehop.publishing.venues import check_database_time_zone


async def test_time_zone_that_the_database_lacks_is_refused(database):
    with pytest.raises(InvalidFieldError, match="got Mars/Olympus"):
        await check_database_time_zone(database, "Mars/Olympus")
