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


def filter_current_rows(rows: Sequence[Any]) -> list[Any]:
    """Return the rows of each source's latest year, in ascending order of year."""
    sorted_rows = sorted(rows, key=lambda row: (row.source_year, row.source))
    latest_years = {row.source: row.source_year for row in sorted_rows}
    return [row for row in sorted_rows if row.source_year == latest_years[row.source]]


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
        for row in filter_current_rows(median_rows)
    }


def build_labour(
    earnings_rows: Sequence[Any], imbalance_rows: Sequence[Any], shortage_rows: Sequence[Any]
) -> Labour:
    """Index the rows by ISCO code. Where two sources cover a code, the more recent one wins."""
    return Labour(
        earnings=build_earnings(earnings_rows),
        imbalances={
            row.isco_code: Imbalance(row.status, row.source_year, row.source)
            for row in filter_current_rows(imbalance_rows)
        },
        shortage_index={
            row.isco_code: Shortage(row.shortage_index, row.source_year, row.source)
            for row in filter_current_rows(shortage_rows)
        },
    )
