import pytest


@pytest.fixture
async def approval(staff, applicant, get_last_entry):
    await staff.submit_form(f"/mentor/approve/{applicant.user.id}")
    return await get_last_entry()


async def test_the_log_is_searchable_by_the_user_concerned(staff, applicant, approval):
    page = (await staff.get("/audit-entry/list", params={"search": applicant.user.email})).text

    assert "Approved application" in page
    assert "Signed in" not in page


async def test_an_entry_is_anonymised_when_its_user_is_deleted(staff, applicant, approval):
    await applicant.delete("/me")

    page = (await staff.get("/audit-entry/list")).text
    assert "Approved application" in page
    assert applicant.user.email not in page


@pytest.mark.parametrize(
    ("method", "path"), [("POST", "create"), ("POST", "edit/{id}"), ("DELETE", "delete?pks={id}")]
)
async def test_the_log_is_read_only(staff, approval, method, path):
    url = f"/audit-entry/{path.format(id=approval.id)}"

    response = await staff.request(method, url, data={"csrf_token": await staff.get_csrf_token()})

    assert response.status_code == 403
