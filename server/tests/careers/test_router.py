from datetime import timedelta
from uuid import uuid4

import pytest

from dev.factories.catalogue import create_programme
from dev.factories.entitlements import grant_entitlement
from dev.factories.questionnaire import complete_questionnaire
from rota.catalogue.models import EarningsFigure, LabourImbalance, ShortageIndex
from rota.clock import get_now

# Nine digits, so that no id or timestamp in a response contains them by chance.
AMOUNTS = {"p10": 111_222_333, "median": 444_555_666, "p90": 777_888_999}


@pytest.fixture
async def programme(session):
    """A computer science department, with labour-market figures for software developers."""
    session.add_all(
        EarningsFigure(
            isco_code="2",
            statistic=statistic,
            gross_monthly_eur=amount,
            source="Eurostat",
            source_year=2018,
        )
        for statistic, amount in AMOUNTS.items()
    )
    session.add(
        LabourImbalance(isco_code="2512", status="surplus", source="EURES", source_year=2024)
    )
    session.add(ShortageIndex(isco_code="25", shortage_index=4, source="Cedefop", source_year=2026))
    programme = await create_programme(session, study_field="0613")
    await session.commit()
    return programme


@pytest.fixture
async def pass_holder(session, sign_in):
    client = await sign_in()
    await grant_entitlement(session, client.user, "pass")
    await session.commit()
    return client


@pytest.fixture
def get_careers(session, programme, pass_holder):
    """`await get_careers(**columns)` returns the careers of a new programme."""

    async def request_careers(**columns):
        new_programme = await create_programme(session, **columns)
        await session.commit()
        return (await pass_holder.get(f"/programmes/{new_programme.id}/careers")).json()

    return request_careers


async def test_career_has_title_pay_and_demand(programme, pass_holder):
    response = await pass_holder.get(f"/programmes/{programme.id}/careers")

    assert response.json()["items"][0] == {
        "escoCode": "2512.3",
        "iscoCode": "2512",
        "title": {"el": "Μηχανικός ανάπτυξης λογισμικού", "en": "Software developer"},
        "pay": {
            **AMOUNTS,
            "iscoCode": "2",
            "groupName": {"el": "Επαγγελματίες", "en": "Professionals"},
            "year": 2018,
            "source": "Eurostat",
        },
        "demand": {
            "level": "medium",
            "sources": [{"name": "Cedefop", "year": 2026}, {"name": "EURES", "year": 2024}],
        },
    }


@pytest.mark.parametrize(
    ("programme_type", "expected_title"),
    [("department", "Pharmacist"), ("vocational_institute", "Pharmacy assistant")],
)
async def test_careers_depend_on_the_programme_type(get_careers, programme_type, expected_title):
    careers = await get_careers(study_field="0916", type=programme_type)

    assert careers["items"][0]["title"]["en"] == expected_title


async def test_exception_replaces_the_list_of_the_study_field(get_careers):
    speech_therapy_careers = await get_careers(external_id="1245")

    assert speech_therapy_careers["items"][0]["title"]["en"] == "Speech and language therapist"


async def test_typical_pay_is_that_of_the_first_occupation(get_careers):
    careers = await get_careers(study_field="0613")

    assert careers["typicalPay"]["median"] == AMOUNTS["median"]


async def test_military_school_has_no_typical_pay(get_careers):
    military_medicine_careers = await get_careers(external_id="0831")

    assert military_medicine_careers["typicalPay"] is None


@pytest.mark.parametrize("study_field", [None, "0912"])
async def test_programme_without_a_list_has_no_careers(get_careers, study_field):
    careers = await get_careers(study_field=study_field, type="vocational_institute")

    assert careers == {"items": [], "typicalPay": None}


async def test_unknown_programme_is_not_found(pass_holder):
    response = await pass_holder.get(f"/programmes/{uuid4()}/careers")

    assert (response.status_code, response.json()["code"]) == (404, "programme_not_found")


async def test_pass_of_another_user_does_not_unlock_careers(programme, pass_holder, student):
    response = await student.get(f"/programmes/{programme.id}/careers")

    assert (response.status_code, response.json()["code"]) == (403, "pass_required")


@pytest.mark.parametrize(("kind", "age_days"), [("suggestions", 0), ("pass", 400)])
async def test_careers_require_an_active_pass(session, programme, student, kind, age_days):
    await grant_entitlement(session, student.user, kind, get_now() - timedelta(days=age_days))
    await session.commit()

    response = await student.get(f"/programmes/{programme.id}/careers")

    assert (response.status_code, response.json()["code"]) == (403, "pass_required")


async def test_no_get_route_sends_career_data_to_a_free_user(app, session, programme, student):
    await complete_questionnaire(session, student.user, {"numbers": 5})
    await session.commit()
    gated_values = [*map(str, AMOUNTS.values()), "Software developer", "EURES", "Cedefop"]
    paths = [path for path, methods in app.openapi()["paths"].items() if "get" in methods]

    for path in paths:
        response = await student.get(path.replace("{programme_id}", str(programme.id)))
        assert [value for value in gated_values if value in response.text] == [], path
