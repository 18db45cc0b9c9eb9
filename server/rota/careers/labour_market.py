"""Derives an occupation's pay and demand from the imported labour-market figures."""

from collections.abc import Mapping

from rota.careers.schemas import Demand, DemandLevel, DemandSource, Pay
from rota.careers.tables import load_isco_group_names
from rota.catalogue.labour import Labour
from rota.catalogue.models import ImbalanceStatus

# The shortage index runs from 1 to 4. The thresholds divide that range into thirds.
MIN_HIGH_SHORTAGE_INDEX = 3
MAX_LOW_SHORTAGE_INDEX = 2


def find_longest_prefix(isco_code: str, figures: Mapping[str, object]) -> str | None:
    """Return the most specific ISCO group of `isco_code` that is a key of `figures`."""
    for length in range(len(isco_code), 0, -1):
        if isco_code[:length] in figures:
            return isco_code[:length]
    return None


def find_pay(labour: Labour, isco_code: str) -> Pay | None:
    group_code = find_longest_prefix(isco_code, labour.earnings)
    if group_code is None:
        return None
    return Pay(
        **vars(labour.earnings[group_code]),
        isco_code=group_code,
        group_name=load_isco_group_names().get(group_code),
    )


def score_shortage_index(index: float) -> int:
    if index >= MIN_HIGH_SHORTAGE_INDEX:
        return 1
    return -1 if index <= MAX_LOW_SHORTAGE_INDEX else 0


def get_demand_level(demand_score: int) -> DemandLevel:
    if demand_score > 0:
        return DemandLevel.HIGH
    return DemandLevel.LOW if demand_score < 0 else DemandLevel.MEDIUM


def derive_demand(labour: Labour, isco_code: str) -> Demand | None:
    """Add +1, 0 or -1 for each source that covers `isco_code`. The sum's sign is the level."""
    demand_score = 0
    sources = []
    if group_code := find_longest_prefix(isco_code, labour.imbalances):
        imbalance = labour.imbalances[group_code]
        demand_score += 1 if imbalance.status == ImbalanceStatus.SHORTAGE else -1
        sources.append(DemandSource(name=imbalance.source, year=imbalance.year))
    if group_code := find_longest_prefix(isco_code, labour.shortage_index):
        shortage = labour.shortage_index[group_code]
        demand_score += score_shortage_index(shortage.index)
        sources.append(DemandSource(name=shortage.source, year=shortage.year))
    return Demand(level=get_demand_level(demand_score), sources=sources) if sources else None
