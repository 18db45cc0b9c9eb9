import pytest

from rota.careers.labour_market import derive_demand, find_pay
from rota.catalogue.labour import Earnings, Imbalance, Labour, Shortage

ISCO_CODE = "2512"


def build_labour(medians=None, status=None, index=None):
    return Labour(
        earnings={
            code: Earnings(median, p10=None, p90=None, year=2018, source="Eurostat")
            for code, median in (medians or {}).items()
        },
        imbalances={ISCO_CODE: Imbalance(status, 2024, "EURES")} if status else {},
        shortage_index={ISCO_CODE[:2]: Shortage(index, 2026, "Cedefop")} if index else {},
    )


def test_pay_uses_the_most_specific_group():
    pay = find_pay(build_labour({"2": 1000, "251": 2000, "2511": 3000}), ISCO_CODE)

    assert (pay.isco_code, pay.median) == ("251", 2000)


def test_pay_of_a_finer_group_does_not_take_the_name_of_the_major_group():
    assert find_pay(build_labour({"25": 2000}), ISCO_CODE).group_name is None


def test_pay_is_unknown_without_a_figure_for_the_group():
    assert find_pay(build_labour({"3": 1000}), ISCO_CODE) is None


@pytest.mark.parametrize(
    ("status", "index", "expected_level"),
    [
        ("shortage", 3, "high"),
        ("shortage", 2.5, "high"),
        ("shortage", 2, "medium"),
        ("shortage", None, "high"),
        (None, 3.33, "high"),
        (None, 3, "medium"),
        (None, 2, "medium"),
        (None, 1.67, "low"),
        ("surplus", 4, "medium"),
        ("surplus", 3, "medium"),
        ("surplus", 2.5, "low"),
        ("surplus", 2, "low"),
        ("surplus", None, "low"),
    ],
)
def test_demand_weighs_both_sources(status, index, expected_level):
    demand = derive_demand(build_labour(status=status, index=index), ISCO_CODE)

    assert demand.level == expected_level


def test_demand_names_only_the_sources_that_it_used():
    demand = derive_demand(build_labour(index=3), ISCO_CODE)

    assert [(source.name, source.year) for source in demand.sources] == [("Cedefop", 2026)]


def test_demand_is_unknown_without_a_source():
    assert derive_demand(build_labour(), ISCO_CODE) is None
