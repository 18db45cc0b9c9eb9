import pytest

from dev.factories.catalogue import create_programme
from rota.staff.forms import format_study_field

MEDICINE = "0912"
NURSING = "0913"


@pytest.fixture
async def programme(session):
    """Athens Medicine, whose default study field is MEDICINE."""
    programme = await create_programme(session, external_id="0295", name="Ιατρικής", city="Αθήνα")
    await session.commit()
    return programme


async def set_study_field(staff, programme, code, **fields):
    path = f"/programme/edit/{programme.id}"
    return await staff.submit_form(path, study_field_override=code, **fields)


async def get_catalogue_item(client):
    [item] = (await client.get("/catalogue")).json()["programmes"]
    return item


async def test_a_new_study_field_replaces_the_cached_one(staff, anonymous, programme):
    await get_catalogue_item(anonymous)

    await set_study_field(staff, programme, NURSING)

    assert (await get_catalogue_item(anonymous))["studyField"] == NURSING


async def test_an_empty_choice_restores_the_default(staff, anonymous, programme):
    await set_study_field(staff, programme, NURSING)

    await set_study_field(staff, programme, "")

    assert (await get_catalogue_item(anonymous))["studyField"] == MEDICINE


async def test_an_unknown_study_field_is_rejected(staff, programme):
    assert (await set_study_field(staff, programme, "9999")).status_code == 400


async def test_no_other_column_can_be_edited(staff, anonymous, programme):
    await set_study_field(staff, programme, NURSING, name="Renamed")

    assert (await get_catalogue_item(anonymous))["name"] == "Ιατρικής"


async def test_the_change_is_logged_with_both_fields(staff, programme, get_last_entry):
    await set_study_field(staff, programme, NURSING)

    change = f"{format_study_field(MEDICINE)} → {format_study_field(NURSING)}"
    assert (await get_last_entry()).details == f"0295 Ιατρικής: {change}, set by staff"


async def test_a_tab_lists_only_programmes_without_a_study_field(staff, programme, session):
    await create_programme(session, name="Unclassified")
    await create_programme(session, name="Overridden", study_field=NURSING)
    await session.commit()

    page = (await staff.get("/programme/list", params={"tab": "Without a study field"})).text

    listed_names = [name for name in ("Ιατρικής", "Unclassified", "Overridden") if name in page]
    assert listed_names == ["Unclassified"]


@pytest.mark.parametrize(
    ("term", "expected"),
    [
        ("ΙΑΤΡΙΚΗΣ", True),
        ("αθηνα ιατρικη", True),
        ("0295", True),
        ("ιατρικη πατρα", False),
        ("%", False),
    ],
)
async def test_search_matches_every_word_without_case_or_accents(staff, programme, term, expected):
    page = (await staff.get("/programme/list", params={"search": term})).text

    assert (str(programme.id) in page) is expected


async def test_saving_the_same_study_field_is_not_logged(staff, programme, get_last_entry):
    await set_study_field(staff, programme, "")

    assert (await get_last_entry()).action == "signed_in"


async def test_the_list_is_paginated(staff, programme, session):
    await create_programme(session, external_id="9001", name="Second")
    await session.commit()

    page = (await staff.get("/programme/list?pageSize=1&page=2")).text

    assert "Second" in page
    assert "2 to 2 of 2" in page
