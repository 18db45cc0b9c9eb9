import pytest


@pytest.mark.parametrize("path", ["/me", "/unknown", "/staff/login"])
async def test_a_response_is_not_stored_by_default(student, path):
    assert (await student.get(path)).headers["Cache-Control"] == "no-store"


async def test_a_route_keeps_its_own_cache_policy(anonymous):
    assert (await anonymous.get("/catalogue")).headers["Cache-Control"] == "public, no-cache"
