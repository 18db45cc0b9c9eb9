import pytest

from dev.factories.catalogue import SAMPLE_DIRECTORY, create_programme
from rota.imports.service import import_catalogue


@pytest.fixture
def add_programme(session):
    async def commit_programme(**overrides):
        await create_programme(session, **overrides)
        await session.commit()

    return commit_programme


async def fetch_programmes(client):
    return (await client.get("/catalogue")).json()["programmes"]


async def test_empty_database_has_empty_catalogue(anonymous):
    assert await fetch_programmes(anonymous) == []


async def test_inactive_programme_is_omitted(anonymous, add_programme):
    await add_programme(is_active=False)

    assert await fetch_programmes(anonymous) == []


async def test_cutoffs_are_in_ascending_years(anonymous, add_programme):
    await add_programme(cutoffs={2026: 15000, 2024: 17000, 2025: 16000})

    [programme] = await fetch_programmes(anonymous)

    assert [cutoff["year"] for cutoff in programme["cutoffs"]] == [2024, 2025, 2026]


async def test_study_field_comes_from_programme_field_table(anonymous, add_programme):
    await add_programme(external_id="0295")

    [programme] = await fetch_programmes(anonymous)

    assert programme["studyField"] == "0912"


async def test_aliases_cover_institution_name_and_city(anonymous, add_programme):
    await add_programme(
        name="Ηλεκτρολόγων Μηχανικών και Μηχανικών Υπολογιστών",
        institution="Αριστοτέλειο Πανεπιστήμιο Θεσσαλονίκης",
        city="Θεσσαλονίκη",
    )

    [programme] = await fetch_programmes(anonymous)

    assert {"AUTH", "ΗΜΜΥ", "Σαλονίκη"} <= set(programme["aliases"])


@pytest.mark.parametrize(("accepted", "expected"), [("br, gzip", "gzip"), ("identity", None)])
async def test_encoding_follows_accept_encoding(anonymous, accepted, expected):
    response = await anonymous.get("/catalogue", headers={"Accept-Encoding": accepted})

    assert response.headers.get("Content-Encoding") == expected
    assert response.json()["studyFields"]


async def test_current_etag_gets_not_modified(anonymous):
    etag = (await anonymous.get("/catalogue")).headers["ETag"]

    response = await anonymous.get("/catalogue", headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


async def test_stale_etag_gets_new_catalogue(anonymous, add_programme):
    etag = (await anonymous.get("/catalogue")).headers["ETag"]
    await add_programme()

    response = await anonymous.get("/catalogue", headers={"If-None-Match": etag})

    assert len(response.json()["programmes"]) == 1


async def test_labour_figures_are_not_served(anonymous, resources):
    expected = (await anonymous.get("/catalogue")).content
    file_names = ("earnings.csv", "labour_imbalances.csv", "shortage_index.csv")

    await import_catalogue(
        resources.session_factory, [SAMPLE_DIRECTORY / name for name in file_names]
    )

    assert (await anonymous.get("/catalogue")).content == expected
