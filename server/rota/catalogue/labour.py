"""The current labour-market figures, by ISCO-08 code of any length."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any

from rota.catalogue.models import EarningsStatistic, ImbalanceStatus


@dataclass(frozen=True)
class Earnings:
    """Gross monthly euros. All three statistics are of the same `source` and `year`."""

    median: int
    p10: int | None
    p90: int | None
    year: int
    source: str


@dataclass(frozen=True)
class Imbalance:
    status: ImbalanceStatus
    year: int
    source: str


@dataclass(frozen=True)
class Shortage:
    index: float
    year: int
    source: str


@dataclass(frozen=True)
class Labour:
    earnings: Mapping[str, Earnings]
    imbalances: Mapping[str, Imbalance]
    shortage_index: Mapping[str, Shortage]


def sort_by_year(rows: Sequence[Any]) -> list[Any]:
    return sorted(rows, key=lambda row: (row.source_year, row.source))


def build_imbalances(rows: Sequence[Any]) -> dict[str, Imbalance]:
    """Use each source's latest year only: a code that it omits is no longer reported."""
    sorted_rows = sort_by_year(rows)
    latest_years = {row.source: row.source_year for row in sorted_rows}
    return {
        row.isco_code: Imbalance(row.status, row.source_year, row.source)
        for row in sorted_rows
        if row.source_year == latest_years[row.source]
    }


def build_earnings(rows: Sequence[Any]) -> dict[str, Earnings]:
    amounts = {
        (row.isco_code, row.source, row.source_year, row.statistic): row.gross_monthly_eur
        for row in rows
    }
    median_rows = [row for row in rows if row.statistic == EarningsStatistic.MEDIAN]
    return {
        row.isco_code: Earnings(
            median=row.gross_monthly_eur,
            p10=amounts.get((row.isco_code, row.source, row.source_year, EarningsStatistic.P10)),
            p90=amounts.get((row.isco_code, row.source, row.source_year, EarningsStatistic.P90)),
            year=row.source_year,
            source=row.source,
        )
        for row in sort_by_year(median_rows)
    }


def build_labour(
    earnings_rows: Sequence[Any], imbalance_rows: Sequence[Any], shortage_rows: Sequence[Any]
) -> Labour:
    """Index the rows by ISCO code. Where a code has several figures, the most recent wins."""
    return Labour(
        earnings=build_earnings(earnings_rows),
        imbalances=build_imbalances(imbalance_rows),
        shortage_index={
            row.isco_code: Shortage(row.shortage_index, row.source_year, row.source)
            for row in sort_by_year(shortage_rows)
        },
    )
