import pytest

from dev.factories.catalogue import create_programme
from dev.factories.questionnaire import complete_questionnaire
from dev.factories.users import create_user

# These answers rank computer science (0613) above social work (0923).
TECHNICAL_ANSWERS = {"numbers": 5, "science": 5, "people": 1}


@pytest.fixture
def add_programme(session):
    """`await add_programme(**columns)` commits a programme and returns its id."""

    async def commit_programme(study_field="0613", **overrides):
        programme = await create_programme(session, study_field=study_field, **overrides)
        await session.commit()
        return str(programme.id)

    return commit_programme


@pytest.fixture
def sign_in_with_results(session, sign_in):
    async def create_client(answers=TECHNICAL_ANSWERS, **overrides):
        user = await create_user(session, **overrides)
        await complete_questionnaire(session, user, answers)
        await session.commit()
        return await sign_in(user)

    return create_client
