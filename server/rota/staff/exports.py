"""CSV files that a spreadsheet opens as text."""

import csv
import re
from collections.abc import Iterable
from io import StringIO

from starlette.responses import Response

# A spreadsheet with Greek regional settings splits at semicolons and ignores the quotes of a
# comma-separated field, so a cell can also start after a semicolon, a tab or a line break.
FORMULA_START = re.compile(r'(^|[;\t\r\n])(?=[\s"]*[=+\-@])')


def escape_formulas(text: str) -> str:
    return FORMULA_START.sub(r"\1'", text)


def build_csv_response(file_name: str, rows: Iterable[Iterable[str]]) -> Response:
    output = StringIO()
    csv.writer(output, quoting=csv.QUOTE_ALL).writerows(map(escape_formulas, row) for row in rows)
    return Response(
        # Without the byte order mark, Excel does not read Greek as UTF-8.
        output.getvalue().encode("utf-8-sig"),
        media_type="text/csv",
        headers={"Content-Disposition": f'attachment; filename="{file_name}"'},
    )
