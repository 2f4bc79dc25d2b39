"""Files as offices save them."""

import pytest

from parapet.services.imports.project_rows import COLUMNS, NAME_COLUMN, parse_project_values
from parapet.services.imports.spreadsheets import ImportFileError
from parapet.services.imports.tables import MAX_ROW_COUNT, read_table
from tests.imports.support import build_csv, build_xlsx

HEADER = ["Project name", "Site address", "Latitude", "Longitude", "Status", "Time zone"]
ROW = ["Café Nuñez", "12 Elm St, Boston, MA 02134", "41.878", "-87.629", "On hold", "Central"]
EXPECTED_VALUES = {
    "name": "Café Nuñez",
    "site_address_label": "12 Elm St, Boston, MA 02134",
    "position": (41.878, -87.629),
    "status": "on_hold",
    "time_zone": "America/Chicago",
}
FILES = {
    "clean": build_csv([HEADER, ROW]),
    "byte order mark": build_csv([HEADER, ROW], encoding="utf-8-sig"),
    "Windows-1252": build_csv([HEADER, ROW], encoding="cp1252"),
    "Unicode text": build_csv([HEADER, ROW], "\t", "utf-16"),
    "decimal commas": b"sep=;\n"
    + build_csv([HEADER, [*ROW[:2], "41,878", "-87,629", *ROW[4:]]], ";"),
    "title and empty rows": build_csv(
        [["Project"], ["Jan 5, 2027"], [], HEADER, [""] * 6, ROW, []]
    ),
    "negative in brackets": build_csv([HEADER, [*ROW[:3], "(87.629)", *ROW[4:]]]),
    "repeated header": build_csv([HEADER, ROW, HEADER]),
    "other case": build_csv(
        [
            [" PROJECT_NAME *", "address", "lat", "LONG (deg)", "status", "TimeZone"],
            ["Cafe\u0301 Nuñez\u00a0", *ROW[1:4], "ON_HOLD", "central standard time"],
        ]
    ),
    "split address": build_csv(
        [
            ["ZIP", "State", "City", "Street", "Job name", "GPS", "Status", "TZ", "Customer"],
            [
                '="02134"',
                "MA",
                "Boston",
                "12 Elm St",
                ROW[0],
                "41.878, -87.629",
                "on-hold",
                "CST",
                "N/A",
            ],
        ]
    ),
    "workbook": build_xlsx(
        [["Read me"]], [["Roofs"], [], HEADER, [*ROW[:2], 41.878, -87.629, *ROW[4:]]]
    ),
}


def read_rows(content):
    return read_table(content, COLUMNS, NAME_COLUMN).rows


@pytest.mark.parametrize("name", FILES)
def test_file_gives_the_values_of_the_clean_one(name):
    assert list(map(parse_project_values, read_rows(FILES[name]))) == [EXPECTED_VALUES]


def test_rows_keep_the_spreadsheets_numbers():
    assert [row.number for row in read_rows(FILES["workbook"])] == [4]


@pytest.mark.parametrize(
    "name",
    ["Nguyễn Łukasz", "Крыша", "서울 타워", "Ã", "扛府锅割扛府锅割扛府 José", "Søren’s €5 — Ærø"],
)
def test_utf_8_is_never_read_as_another_encoding(name):
    assert read_rows(build_csv([["Name"], [name]]))[0].values == {"name": name}


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "no “Project name” column"),
        (b"Roof,Where\nDepot,Elm", "no “Project name” column"),
        (b"Name,Address\n,\n", "no rows"),
        (b"Name,Project\nA,B", "“Name” and “Project” both mean Project name"),
        (b'Name,Address\nA,Elm\n"B,Oak\nC,Ash', "Row 3 has a quotation mark"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1", "old XLS file"),
        (FILES["workbook"][:900], "damaged"),
        (b"\x89PNG\r\n\x81\x8d\x00", "isn't a CSV or XLSX file"),
        (b"Name\n" + b"Depot\n" * (MAX_ROW_COUNT + 1), "more than 5,000 rows"),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
def test_refused_file_names_the_cause(content, expected_message):
    with pytest.raises(ImportFileError, match=expected_message):
        read_rows(content)
