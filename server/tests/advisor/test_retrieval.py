from uuid import uuid4

import pytest
from hypothesis import given, strategies
from sqlalchemy import update

from dev.factories.catalogue import create_programme
from rota.advisor.models import Exchange
from rota.advisor.retrieval import retrieve_programmes
from rota.catalogue.models import Programme
from rota.catalogue.service import get_catalogue

ELECTRICAL = "Ηλεκτρολόγων Μηχανικών και Μηχανικών Υπολογιστών"
STUDY_FIELDS = {"Χημείας": "0531", "Χημικών Μηχανικών": "0711"}
DEPARTMENTS = {
    "medicine-athens": ("Ιατρικής", "ΕΚΠΑ", "Αθήνα", 19000),
    "medicine-patras": ("Ιατρικής", "Πανεπιστήμιο Πατρών", "Πάτρα", 18000),
    "law-athens": ("Νομικής", "ΕΚΠΑ", "Αθήνα", 17500),
    "psychology-ekpa": ("Ψυχολογίας", "ΕΚΠΑ", "Αθήνα", 17400),
    "psychology-panteion": ("Ψυχολογίας", "Πάντειο", "Αθήνα", 17300),
    "electrical-auth": (ELECTRICAL, "ΑΠΘ", "Θεσσαλονίκη", 17200),
    "electrical-ntua": (ELECTRICAL, "ΕΜΠ", "Αθήνα", 18500),
    "chemical-patras": ("Χημικών Μηχανικών", "Πανεπιστήμιο Πατρών", "Πάτρα", 16500),
    "chemistry-athens": ("Χημείας", "ΕΚΠΑ", "Αθήνα", 16000),
    "chemistry-patras": ("Χημείας", "Πανεπιστήμιο Πατρών", "Πάτρα", 14000),
    "social-work": ("Κοινωνικής Εργασίας", "ΔΠΘ", "Κομοτηνή", 12000),
}


@pytest.fixture(scope="module")
async def catalogue(shared_app):
    """A snapshot of programmes that are rolled back, so that it outlives each test's cleanup."""
    async with shared_app.state.resources.session_factory() as session:
        await session.execute(update(Programme).values(is_active=False))
        for external_id, (name, institution, city, score) in DEPARTMENTS.items():
            await create_programme(
                session,
                external_id=external_id,
                name=name,
                institution=institution,
                city=city,
                cutoffs={2026: score},
                study_field=STUDY_FIELDS.get(name),
                exam_fields=[1 if external_id == "social-work" else 2],
            )
        await create_programme(
            session, external_id="masters", type="masters", name="Κλινική και Σχολική Ψυχολογία"
        )
        await create_programme(
            session, external_id="saek", type="vocational_institute", name="Τεχνικός Μαγειρικής"
        )
        return await get_catalogue(session)


def retrieve_last(catalogue, *questions, exam_field=None):
    history = []
    for question in questions:
        retrieval = retrieve_programmes(catalogue, question, history, exam_field)
        card_ids = [programme.id for programme in retrieval.named]
        history.append(Exchange(question=question, programme_ids=card_ids))
    return retrieval


def list_external_ids(programmes):
    return [programme.external_id for programme in programmes]


@pytest.mark.parametrize(
    ("question", "expected_id"),
    [
        pytest.param("Πόσα μόρια θέλει η ιατρικη της Πάτρας;", "medicine-patras", id="endings"),
        pytest.param("vasi iatrikhs sthn a8hna", "medicine-athens", id="Greeklish"),
        pytest.param("What about medicine in Patras?", "medicine-patras", id="English"),
        pytest.param("ΗΜΜΥ Ε.Μ.Π.", "electrical-ntua", id="abbreviations"),
        pytest.param("ECE at AUTH", "electrical-auth", id="English abbreviations"),
        pytest.param("Θέλω να γίνω δικηγόρος", "law-athens", id="occupation"),
        pytest.param("ψυχολγία Πάντειο", "psychology-panteion", id="typo"),
        pytest.param("Χημικό Πάτρας", "chemistry-patras", id="colloquial name"),
        pytest.param("Χημικοί Μηχανικοί Πάτρας", "chemical-patras", id="longer name"),
        pytest.param("Ψυχολογίας (ΕΚΠΑ, Αθήνα)", "psychology-ekpa", id="institution and city"),
        pytest.param("μεταπτυχιακό ψυχολογίας", "masters", id="master's"),
        pytest.param("ΙΕΚ για σεφ", "saek", id="vocational"),
        pytest.param("Νομική στην Πάτρα", "law-athens", id="city without the subject"),
    ],
)
def test_question_names_one_programme(catalogue, question, expected_id):
    assert list_external_ids(retrieve_last(catalogue, question).named) == [expected_id]


def test_subject_alone_names_every_city_by_cutoff(catalogue):
    named = retrieve_last(catalogue, "Ιατρική").named

    assert list_external_ids(named) == ["medicine-athens", "medicine-patras"]


def test_comparison_names_both_sides_first(catalogue):
    named = retrieve_last(catalogue, "Ιατρική ή Νομική;").named

    assert list_external_ids(named[:2]) == ["medicine-athens", "law-athens"]


@pytest.mark.parametrize("question", ["Τι καιρό κάνει;", "Πώς είναι η αγορά εργασίας;", "?!"])
def test_general_question_names_nothing(catalogue, question):
    assert retrieve_last(catalogue, question).named == []


def test_city_alone_names_its_programmes(catalogue):
    named = retrieve_last(catalogue, "Τι σχολές έχει η Κομοτηνή;").named

    assert list_external_ids(named) == ["social-work"]


def test_points_name_reachable_departments_of_the_exam_field(catalogue):
    named = retrieve_last(catalogue, "Πού περνάω με 15.000 μόρια;", exam_field=2).named

    assert list_external_ids(named) == ["chemistry-patras"]


def test_follow_up_with_a_city_keeps_the_subject(catalogue):
    named = retrieve_last(catalogue, "Ιατρική Αθήνας", "και στην Πάτρα;").named

    assert list_external_ids(named) == ["medicine-patras"]


def test_subject_survives_several_follow_ups(catalogue):
    questions = ("Ιατρική Αθήνας", "και στην Πάτρα;", "Πόσα χρόνια;", "και στο ΕΚΠΑ;")

    assert list_external_ids(retrieve_last(catalogue, *questions).named) == ["medicine-athens"]


def test_follow_up_with_a_type_keeps_the_subject(catalogue):
    named = retrieve_last(catalogue, "Ψυχολογία ΕΚΠΑ", "Ποια μεταπτυχιακά υπάρχουν;").named

    assert list_external_ids(named) == ["masters"]


def test_follow_up_with_a_subject_prefers_the_previous_city(catalogue):
    named = retrieve_last(catalogue, "Χημεία Πάτρας", "και η Ιατρική;").named

    assert list_external_ids(named) == ["medicine-patras", "medicine-athens"]


def test_follow_up_that_names_nothing_keeps_the_previous_programmes(catalogue):
    previous = retrieve_last(catalogue, "Νομική", "Πόσα χρόνια είναι;").previous

    assert list_external_ids(previous) == ["law-athens"]


def test_deactivated_programme_in_the_history_is_ignored(catalogue):
    history = [Exchange(question="Νομική", programme_ids=[uuid4()])]

    assert retrieve_programmes(catalogue, "και στην Πάτρα;", history, None).previous == []


@given(question=strategies.text(max_size=200))
def test_any_text_names_each_programme_at_most_once(catalogue, question):
    named_ids = list_external_ids(retrieve_last(catalogue, "Ιατρική", f"{question} Πάτρα").named)

    assert len(named_ids) == len(set(named_ids))
