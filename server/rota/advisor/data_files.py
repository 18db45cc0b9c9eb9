from rota.study_fields.tables import DATA_DIRECTORY


def read_data_file(file_name: str) -> str:
    return (DATA_DIRECTORY / "advisor" / file_name).read_text(encoding="utf-8")


def read_data_lines(file_name: str) -> list[str]:
    """Return the lines of a file in `rota/data/advisor`, without blank lines and comments."""
    lines = read_data_file(file_name).splitlines()
    return [line for line in lines if line and not line.startswith("#")]
