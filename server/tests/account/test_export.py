from rota.auth.tokens import decode_auth_session_id
from rota.database import Base
from rota.questionnaire.models import ITEM_COUNT
from rota.users.models import User

# The staff log refers to users, but its rows are the staff's record.
UNEXPORTED_TABLES = {"audit_entries"}


async def test_the_export_has_exactly_the_users_rows_of_every_table(active_user):
    table_names = {
        table.name
        for table in Base.metadata.tables.values()
        if any(key.references(User.__table__) for key in table.foreign_keys)
    }

    export = (await active_user.get("/me/export")).json()

    row_counts = {table_name: len(rows) for table_name, rows in export.items()}
    expected_counts = dict.fromkeys({"users", *table_names} - UNEXPORTED_TABLES, 1)
    assert row_counts == expected_counts | {"questionnaire_answers": ITEM_COUNT}


async def test_the_export_holds_what_the_user_entered(active_user):
    export = (await active_user.get("/me/export")).json()

    assert export["users"][0]["email"] == active_user.user.email
    assert export["advisor_exchanges"][0]["question"] == "Τι να σπουδάσω;"
    assert export["grade_sheets"][0]["grades"] == {"mathematics": 17.5}


async def test_the_export_omits_the_address_of_a_call_participant(active_user, peer):
    assert peer.user.email not in (await active_user.get("/me/export")).text


async def test_the_export_does_not_reveal_who_reported_a_mentor(active_user):
    reports = (await active_user.get("/me/export")).json()["reports"]

    assert [report["reporter_id"] for report in reports] == [str(active_user.user.id)]


async def test_the_export_omits_secret_columns(student, resources):
    auth_session_id = decode_auth_session_id(resources.settings, student.token)

    assert str(auth_session_id) not in (await student.get("/me/export")).text
