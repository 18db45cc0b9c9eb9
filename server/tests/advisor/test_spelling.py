import pytest

from rota.advisor.vocabulary import list_stems


@pytest.mark.parametrize(
    ("spelling", "catalogue_spelling"),
    [
        ("ΙΑΤΡΙΚΗ", "Ιατρικής"),
        ("ιατρικη\u0301ς", "Ιατρικής"),
        ("ψιχολογεια", "Ψυχολογίας"),
        ("Πάτρα", "Πατρών"),
        ("Α.Π.Θ.", "ΑΠΘ"),
        ("psychologia", "Ψυχολογίας"),
        ("mhxanologoi", "Μηχανολόγων"),
        ("mihanologos", "Μηχανολόγων"),
        ("kthniatrikh", "Κτηνιατρικής"),
        ("a8hna", "Αθήνα"),
        ("3anthi", "Ξάνθη"),
        ("farmakeftiki", "Φαρμακευτικής"),
        ("agglikis", "Αγγλικής"),
        ("biologia", "Βιολογίας"),
    ],
)
def test_spellings_of_a_word_share_a_stem(spelling, catalogue_spelling):
    assert list_stems(spelling) == list_stems(catalogue_spelling) != ()


def test_stop_words_have_no_stem():
    assert list_stems("Πόσα μόρια posa moria what is the cut-off 2026") == ()


def test_logistics_differs_from_accounting():
    assert list_stems("logistics") != list_stems("Λογιστικής")
