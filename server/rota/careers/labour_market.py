"""Derives an occupation's pay and demand from the imported labour-market figures."""

from collections.abc import Mapping

from rota.careers.schemas import Demand, DemandLevel, DemandSource, Pay
from rota.careers.tables import load_isco_group_names
from rota.catalogue.labour import Labour
from rota.catalogue.models import ImbalanceStatus

# A demand score uses the scale of the shortage index, 1 to 4. The middle third is medium demand.
NEUTRAL_DEMAND_SCORE = 2.5
MIN_MEDIUM_DEMAND_SCORE = 2
MAX_MEDIUM_DEMAND_SCORE = 3
DEMAND_OFFSET_BY_STATUS = {ImbalanceStatus.SHORTAGE: 1, ImbalanceStatus.SURPLUS: -1}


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


def get_demand_level(demand_score: float) -> DemandLevel:
    if demand_score > MAX_MEDIUM_DEMAND_SCORE:
        return DemandLevel.HIGH
    return DemandLevel.LOW if demand_score < MIN_MEDIUM_DEMAND_SCORE else DemandLevel.MEDIUM


def derive_demand(labour: Labour, isco_code: str) -> Demand | None:
    """Offset the shortage index by the reported imbalance. Return None if neither exists."""
    demand_score = NEUTRAL_DEMAND_SCORE
    sources = []
    if group_code := find_longest_prefix(isco_code, labour.shortage_index):
        shortage = labour.shortage_index[group_code]
        demand_score = shortage.index
        sources.append(DemandSource(name=shortage.source, year=shortage.year))
    if group_code := find_longest_prefix(isco_code, labour.imbalances):
        imbalance = labour.imbalances[group_code]
        demand_score += DEMAND_OFFSET_BY_STATUS[imbalance.status]
        sources.append(DemandSource(name=imbalance.source, year=imbalance.year))
    return Demand(level=get_demand_level(demand_score), sources=sources) if sources else None
