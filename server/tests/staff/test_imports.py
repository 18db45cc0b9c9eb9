import asyncio
import re
from contextlib import asynccontextmanager

import pytest

from dev.factories.catalogue import create_programme
from rota.app import MAX_BODY_BYTES
from rota.clock import get_now
from rota.imports.tables import MAX_FILE_BYTES
from rota.staff import import_queue
from rota.staff.forms import MAX_FILE_COUNT
from rota.staff.import_files import get_imports_directory
from rota.staff.import_queue import (
    MAX_ATTEMPTS,
    MAX_FILE_AGE,
    discard_expired_imports,
    run_queued_imports,
)

DEPARTMENT_LIST = (
    "ministry_code,name,institution,city,exam_fields,duration_years,website,admission_note,"
    "source_year\n9001,Δοκιμαστικό Τμήμα,Δοκιμαστικό Πανεπιστήμιο,Αθήνα,4,4,,,2026\n"
).encode()


async def upload_files(staff, files=(("τμήματα.csv", DEPARTMENT_LIST),), **fields):
    parts = [("files", file) for file in files]
    return await staff.submit_form("/catalogue-import/create", files=parts, **fields)


async def create_import(staff, **options):
    """Upload files, and return the id of their import."""
    return (await upload_files(staff, **options)).url.path.rpartition("/")[2]


async def get_page(staff, import_id):
    return (await staff.get(f"/catalogue-import/details/{import_id}")).text


async def get_status(staff, import_id):
    return re.search(r'data-status="(.+?)"', await get_page(staff, import_id))[1]


async def list_codes(client):
    return [item["externalId"] for item in (await client.get("/catalogue")).json()["programmes"]]


def list_stored_files(resources):
    return list(get_imports_directory(resources.settings).glob("*/*"))


@asynccontextmanager
async def run_stalled_job(resources):
    """Run the job until it is inside an import. On exit it is aborted, as by a killed process."""
    started = asyncio.Event()

    async def stall_import(*_, **__):
        started.set()
        await asyncio.Event().wait()

    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(import_queue, "import_catalogue", stall_import)
        task = asyncio.create_task(run_queued_imports(resources))
        await asyncio.wait_for(started.wait(), timeout=10)
    try:
        yield
    finally:
        task.cancel()
        await asyncio.wait([task])


@pytest.fixture
async def dry_run_id(staff, resources):
    import_id = await create_import(staff, is_dry_run="y")
    await run_queued_imports(resources)
    return import_id


@pytest.fixture
async def unconfirmed_id(staff, resources, session):
    """An import whose list omits the only stored department, 9000."""
    await create_programme(session, external_id="9000")
    await session.commit()
    import_id = await create_import(staff)
    await run_queued_imports(resources)
    return import_id


async def test_an_upload_is_queued_for_the_job(staff):
    assert await get_status(staff, await create_import(staff)) == "Queued"


async def test_the_job_imports_the_uploaded_files(staff, anonymous, resources):
    import_id = await create_import(staff)

    await run_queued_imports(resources)

    assert await get_status(staff, import_id) == "Imported"
    assert await list_codes(anonymous) == ["9001"]


async def test_the_files_of_a_finished_import_are_deleted(staff, resources):
    await create_import(staff)

    await run_queued_imports(resources)

    assert list_stored_files(resources) == []


async def test_the_page_shows_the_report(staff, dry_run_id):
    assert "Files read: 1." in await get_page(staff, dry_run_id)


async def test_a_dry_run_changes_nothing(staff, anonymous, dry_run_id):
    assert await get_status(staff, dry_run_id) == "Ready to apply"
    assert await list_codes(anonymous) == []


async def test_a_dry_run_is_applied_without_another_upload(staff, anonymous, resources, dry_run_id):
    await staff.submit_form(f"/catalogue-import/apply/{dry_run_id}")

    await run_queued_imports(resources)
    assert await list_codes(anonymous) == ["9001"]


async def test_discarding_deletes_the_files(staff, resources, dry_run_id):
    await staff.submit_form(f"/catalogue-import/discard/{dry_run_id}")

    assert list_stored_files(resources) == []


async def test_a_discarded_import_cannot_be_applied(staff, dry_run_id):
    await staff.submit_form(f"/catalogue-import/discard/{dry_run_id}")

    assert (await staff.submit_form(f"/catalogue-import/apply/{dry_run_id}")).status_code == 409


async def test_a_large_deactivation_is_reported_for_confirmation(staff, unconfirmed_id):
    assert await get_status(staff, unconfirmed_id) == "Needs confirmation"
    assert "Deactivated programmes (1)" in await get_page(staff, unconfirmed_id)


@pytest.mark.parametrize(("action", "expected_code"), [("apply", "9000"), ("confirm", "9001")])
async def test_only_confirmation_applies_a_large_deactivation(
    staff, anonymous, resources, unconfirmed_id, action, expected_code
):
    await staff.submit_form(f"/catalogue-import/{action}/{unconfirmed_id}")

    await run_queued_imports(resources)
    assert await list_codes(anonymous) == [expected_code]


async def test_the_report_of_a_failed_import_names_the_file(staff, resources):
    import_id = await create_import(staff, files=[("broken.xlsx", b"not a workbook")])

    await run_queued_imports(resources)

    assert await get_status(staff, import_id) == "Failed"
    assert "<pre>broken.xlsx" in await get_page(staff, import_id)


async def test_an_import_fails_if_its_files_are_missing(staff, resources, tmp_path):
    import_id = await create_import(staff)
    resources.settings.upload_directory = tmp_path / "empty"

    await run_queued_imports(resources)

    assert await get_status(staff, import_id) == "Failed"


async def test_a_second_process_leaves_a_running_import_alone(staff, resources):
    import_id = await create_import(staff)

    async with run_stalled_job(resources):
        await run_queued_imports(resources)

        assert await get_status(staff, import_id) == "Running"


@pytest.mark.parametrize(
    ("interruption_count", "expected_status"), [(1, "Imported"), (MAX_ATTEMPTS, "Failed")]
)
async def test_an_interrupted_import_is_retried_up_to_the_limit(
    staff, resources, interruption_count, expected_status
):
    import_id = await create_import(staff)
    for _ in range(interruption_count):
        async with run_stalled_job(resources):
            pass

    await run_queued_imports(resources)

    assert await get_status(staff, import_id) == expected_status


@pytest.mark.parametrize(
    ("elapsed", "expected_status", "expected_file_count"),
    [(MAX_FILE_AGE / 2, "Ready to apply", 1), (MAX_FILE_AGE, "Discarded", 0)],
)
async def test_an_undecided_import_expires(
    staff, resources, dry_run_id, time_machine, elapsed, expected_status, expected_file_count
):
    time_machine.move_to(get_now() + elapsed)
    await staff.sign_in()

    await discard_expired_imports(resources)

    assert await get_status(staff, dry_run_id) == expected_status
    assert len(list_stored_files(resources)) == expected_file_count


async def test_an_upload_may_exceed_the_default_body_limit(staff):
    response = await upload_files(staff, [("large.csv", b" " * 2 * MAX_BODY_BYTES)])

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("files", "expected_error"),
    [
        ([], "Choose at least one file."),
        ([("notes.txt", b"")], "is not a workbook or a CSV file"),
        ([("../outside.csv", b"")], "cannot store a file of that name"),
        ([("α" * 200 + ".csv", b"")], "cannot store a file of that name"),
        ([("a.csv", b"")] * 2, "have the same name"),
        ([(f"{index}.csv", b"") for index in range(MAX_FILE_COUNT + 1)], "at most 30 files"),
        ([("large.csv", bytes(MAX_FILE_BYTES + 1))], "large.csv is over 10 MB"),
    ],
)
async def test_an_invalid_upload_is_explained(staff, files, expected_error):
    response = await upload_files(staff, files)

    assert response.status_code == 400
    assert expected_error in response.text


async def test_an_upload_is_logged(dry_run_id, get_last_entry):
    entry = await get_last_entry()

    assert (entry.action, entry.details) == ("uploaded_import", "τμήματα.csv (dry run)")


@pytest.mark.parametrize(
    ("action", "expected_action"),
    [
        ("apply", "applied_import"),
        ("confirm", "confirmed_deactivation"),
        ("discard", "discarded_import"),
    ],
)
async def test_a_decision_is_logged(staff, unconfirmed_id, get_last_entry, action, expected_action):
    await staff.submit_form(f"/catalogue-import/{action}/{unconfirmed_id}")

    assert (await get_last_entry()).action == expected_action
