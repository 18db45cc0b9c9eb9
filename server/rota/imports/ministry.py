"""Parses the ministry's cut-off workbooks: a title, a two-row header, data and a total row."""

import re

from rota.catalogue.models import CutoffCategory
from rota.catalogue.names import find_city
from rota.imports.batch import ImportBatch
from rota.imports.cells import LATIN_TO_GREEK
from rota.imports.errors import ImportFileError, Location
from rota.imports.rows import CutoffRow, WorkbookDepartmentRow
from rota.imports.tables import HEADER_SEARCH_ROW_COUNT, Table, TableRow
from rota.text import fold_text

CODE_COLUMN = "ΚΩΔΙΚΟΣ ΣΧΟΛΗΣ"
INSTITUTION_COLUMN = "ΙΔΡΥΜΑ"
NAME_COLUMN = "ΟΝΟΜΑ ΣΧΟΛΗΣ"
SERIES_COLUMN = "ΕΙΔΟΣ ΘΕΣΗΣ"
EXAM_FIELDS_COLUMN = "ΕΠΙΣΤΗΜΟΝΙΚΑ ΠΕΔΙΑ"
SCORE_COLUMN = "ΒΑΘΜΟΣ ΤΕΛΕΥΤΑΙΟΥ ΜΟΡΙΑ"
REQUIRED_COLUMNS = (CODE_COLUMN, INSTITUTION_COLUMN, NAME_COLUMN, SERIES_COLUMN, SCORE_COLUMN)

# «ΚΑΙ» typed entirely in Latin letters.
LATIN_AND = " KAI "
GENERAL_SERIES = "ΓΕΝΙΚΗ ΣΕΙΡΑ"
CATEGORIES_BY_SCHOOL_TYPE = {"ΓΕΛ": CutoffCategory.GEL_GENERAL, "ΕΠΑΛ": CutoffCategory.EPAL_GENERAL}
# Any other word, such as ΕΣΠΕΡΙΝΑ or 10%, may denote another competition.
NEUTRAL_TITLE_WORDS = {"ΒΑΣΕΙΣ", "ΕΠΙΛΟΓΗ", "ΗΜΕΡΗΣΙΑ", "ΠΑΝΕΛΛΑΔΙΚΕΣ", "ΕΞΕΤΑΣΕΙΣ", "90"}


def normalize_label(text: str) -> str:
    """Return `text` in unaccented capitals, with Latin homoglyphs replaced by Greek letters."""
    return fold_text(text).upper().translate(LATIN_TO_GREEK)


def find_ministry_header(table: Table) -> int | None:
    """Return the index of the header's first row, or None if `table` is not the ministry's."""
    for index, row in enumerate(table[:HEADER_SEARCH_ROW_COUNT]):
        if CODE_COLUMN in map(normalize_label, row.cells):
            return index
    return None


def parse_title(location: Location, title: str) -> tuple[CutoffCategory, str]:
    """Return the category and the year that `title` names."""
    words = set(re.findall(r"\w+", normalize_label(title).replace(".", "")))
    match sorted(words - NEUTRAL_TITLE_WORDS):
        case [year, school_type] if year.isdigit() and school_type in CATEGORIES_BY_SCHOOL_TYPE:
            return CATEGORIES_BY_SCHOOL_TYPE[school_type], year
    raise ImportFileError(
        location,
        f'the title "{title}" is not understood: expected ΓΕΛ or ΕΠΑΛ day schools and one year; '
        "evening-school and 10% workbooks are not supported",
    )


def index_columns(header: TableRow, subheader: TableRow) -> dict[str, int]:
    """Name each column by its two header cells. A merged cell extends to the right."""
    column_indexes: dict[str, int] = {}
    heading = ""
    for index in range(max(len(header.cells), len(subheader.cells))):
        heading = header.get_cell(index) or heading
        column_indexes.setdefault(normalize_label(f"{heading} {subheader.get_cell(index)}"), index)
    for column in REQUIRED_COLUMNS:
        if column not in column_indexes:
            raise ImportFileError(header.location, f"the header has no column {column}")
    return column_indexes


def split_city(workbook_name: str) -> tuple[str, str]:
    """Split «ΙΑΤΡΙΚΗΣ (ΑΘΗΝΑ)» into name and city. Other parentheses stay in the name."""
    name = re.sub(r" ?\(Μετονομασία[^)]*\)", "", workbook_name).replace(LATIN_AND, " ΚΑΙ ")
    for match in re.finditer(r" ?\(([^)]*)\)", name):
        if city := find_city(normalize_label(match[1])):
            return name.replace(match[0], ""), city
    return name, ""


def build_department_cells(
    cells: dict[str, str], category: CutoffCategory, year: str
) -> dict[str, str]:
    name, city = split_city(cells[NAME_COLUMN])
    is_gel = category == CutoffCategory.GEL_GENERAL
    return {
        "ministry_code": cells[CODE_COLUMN],
        "name": name,
        "institution": cells[INSTITUTION_COLUMN].translate(LATIN_TO_GREEK),
        "city": city,
        "exam_fields": cells.get(EXAM_FIELDS_COLUMN, "") if is_gel else "",
        "source_year": year,
        "category": category,
    }


def parse_ministry_table(table: Table, header_index: int, batch: ImportBatch) -> int:
    """Add the table's rows to `batch`, and return the count of special-category rows skipped."""
    title = " ".join(cell for row in table[:header_index] for cell in row.cells).strip()
    category, year = parse_title(table[0].location, title)
    header, data_rows = table[header_index], table[header_index + 2 :]
    if not data_rows:
        raise ImportFileError(header.location, "no rows follow the header")
    column_indexes = index_columns(header, table[header_index + 1])

    general_row_count = special_row_count = 0
    seen_codes = set()
    for row in data_rows:
        cells = {column: row.get_cell(index) for column, index in column_indexes.items()}
        if not cells[NAME_COLUMN] and not cells[SCORE_COLUMN]:
            continue  # The total row, or a footnote.
        code = cells[CODE_COLUMN]
        if GENERAL_SERIES in normalize_label(cells[SERIES_COLUMN]):
            general_row_count += 1
            cutoff = {"ministry_code": code, "year": year, "category": category}
            batch.add_row(CutoffRow, row.location, cutoff | {"score": cells[SCORE_COLUMN]})
        else:
            special_row_count += 1
        if code not in seen_codes:
            seen_codes.add(code)
            department = build_department_cells(cells, category, year)
            batch.add_row(WorkbookDepartmentRow, row.location, department)

    if general_row_count == 0:
        raise ImportFileError(header.location, f"no row has {SERIES_COLUMN} {GENERAL_SERIES}")
    return special_row_count
