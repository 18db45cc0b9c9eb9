"""Reads the data files of this directory. Each `relative_path` is relative to it."""

import csv
from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent


def read_table(relative_path: str) -> list[dict[str, str]]:
    with (DATA_DIRECTORY / relative_path).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def read_text(relative_path: str) -> str:
    return (DATA_DIRECTORY / relative_path).read_text(encoding="utf-8")


def read_lines(relative_path: str) -> list[str]:
    """Return the lines that are neither blank nor comments."""
    lines = read_text(relative_path).splitlines()
    return [line for line in lines if line and not line.startswith("#")]
