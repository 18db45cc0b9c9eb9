import pytest

from dev.factories.users import create_user


@pytest.fixture
async def user(session):
    return await create_user(session)
