"""A project's daily reports as XLSX: totals by trade, material and cause, then the lines."""

import io
import math
from collections import defaultdict
from collections.abc import Sequence
from datetime import date

from xlsxwriter import Workbook

from parapet.catalog import LABELS
from parapet.exports.worksheets import SheetColumn, SheetRow, write_sheet
from parapet.models import JsonObject, Project
from parapet.presentation.content.daily_report import (
    WATERTIGHT_RESULTS,
    describe_weather,
    sum_labour_hours,
)
from parapet.presentation.formatting import format_count, format_date, join_parts, round_number
from parapet.services.reports.report_list import ListedReport

Sheet = tuple[list[SheetColumn], list[SheetRow]]

DATE_COLUMN = SheetColumn("Date", 12)
AUTHOR_COLUMN = SheetColumn("Prepared by", 22)
DAYS_COLUMN = SheetColumn("Days", 8, True)
HOURS_COLUMN = SheetColumn("Labour hours", 14, True)
MINUTES_COLUMN = SheetColumn("Minutes lost", 14, True)
MATERIAL_COLUMNS = [
    SheetColumn("Material", 36),
    SheetColumn("Quantity", 12, True),
    SheetColumn("Unit", 14),
]


def render_daily_xlsx(
    project: Project,
    reports: Sequence[ListedReport],
    date_range: tuple[date, date],
    draft_count: int,
    units: str,
) -> bytes:
    """`reports` are submitted ones, by date. `draft_count` drafts of the range are left out."""
    scope = [
        project.org.name,
        format_count(len(reports), "submitted report"),
        f"{format_count(draft_count, 'draft')} not included" if draft_count else None,
    ]
    title_lines = [
        f"Daily reports, {' to '.join(map(format_date, date_range))}",
        join_parts([project.name, project.site_address_label]),
        join_parts(scope),
    ]
    crew, materials, delays = (_list_lines(reports, key) for key in ("crew", "materials", "delays"))
    sheets = {
        "Hours by trade": _total_hours(crew),
        "Materials": _total_materials(materials),
        "Delays by cause": _total_delays(delays),
        "Days": _list_days(reports, units),
        "Crew lines": _list_crew(crew),
        "Material lines": _list_materials(materials),
        "Delay lines": _list_delays(delays),
    }
    output = io.BytesIO()
    with Workbook(output, {"in_memory": True}) as workbook:
        workbook.set_properties({"title": title_lines[0], "company": project.org.name})
        for name, (columns, rows) in sheets.items():
            write_sheet(workbook, name, title_lines, columns, rows)
    return output.getvalue()


def _get_origin(listed: ListedReport) -> tuple[date, str]:
    return date.fromisoformat(listed.record["date"]), listed.report.author.display_name


def _list_lines(reports: Sequence[ListedReport], key: str) -> list[JsonObject]:
    """Return the lines of list `key`, each with an origin: its report's date and author."""
    return [line | {"origin": _get_origin(item)} for item in reports for line in item.record[key]]


def _group_lines(lines: list[JsonObject], *keys: str) -> list[list[JsonObject]]:
    """Group by the text of `keys`, ignoring case and spacing, in alphabetical order."""
    groups = defaultdict(list)
    for line in lines:
        groups[tuple(" ".join(line[key].casefold().split()) for key in keys)].append(line)
    return [group for _, group in sorted(groups.items())]


def _count_days(lines: list[JsonObject]) -> int:
    return len({line["origin"][0] for line in lines})


def _sum_minutes(delays: list[JsonObject]) -> int:
    return sum(delay["minutes"] for delay in delays)


def _total_hours(crew: list[JsonObject]) -> Sheet:
    def build_row(label: str, lines: list[JsonObject], is_total: bool = False) -> SheetRow:
        return SheetRow(
            [label, _count_days(lines), round_number(sum_labour_hours(lines))], is_total
        )

    rows = [build_row(lines[0]["trade"].strip(), lines) for lines in _group_lines(crew, "trade")]
    columns = [SheetColumn("Trade", 36), DAYS_COLUMN, HOURS_COLUMN]
    return columns, [*rows, build_row("Total", crew, is_total=True)]


def _total_materials(materials: list[JsonObject]) -> Sheet:
    rows = []
    for lines in _group_lines(materials, "name", "unit"):
        quantity = round_number(math.fsum(line["qty"] for line in lines))
        rows.append(
            SheetRow([lines[0]["name"].strip(), quantity, lines[0]["unit"], _count_days(lines)])
        )
    return [*MATERIAL_COLUMNS, DAYS_COLUMN], rows


def _total_delays(delays: list[JsonObject]) -> Sheet:
    def build_row(label: str, lines: list[JsonObject], is_total: bool = False) -> SheetRow:
        minutes = _sum_minutes(lines)
        return SheetRow([label, _count_days(lines), minutes, round_number(minutes / 60)], is_total)

    groups = _group_lines(delays, "cause")
    rows = [build_row(LABELS["delayCause"][lines[0]["cause"]], lines) for lines in groups]
    columns = [
        SheetColumn("Cause", 36),
        DAYS_COLUMN,
        MINUTES_COLUMN,
        SheetColumn("Hours lost", 12, True),
    ]
    return columns, [*rows, build_row("Total", delays, is_total=True)]


def _list_days(reports: Sequence[ListedReport], units: str) -> Sheet:
    columns = [
        *(DATE_COLUMN, AUTHOR_COLUMN, HOURS_COLUMN, MINUTES_COLUMN),
        SheetColumn("Watertight", 12),
        SheetColumn("Weather", 40),
        SheetColumn("Work completed", 70),
    ]
    rows = []
    for listed in reports:
        record = listed.record
        weather = describe_weather(record["weather"], units).items()
        values = [
            round_number(sum_labour_hours(record["crew"])),
            _sum_minutes(record["delays"]),
            WATERTIGHT_RESULTS[record["isRoofWatertight"]][0],
            join_parts(f"{label}: {value}" for label, value in weather if value),
            record["workCompleted"],
        ]
        rows.append(SheetRow([*_get_origin(listed), *values]))
    return columns, rows


def _list_crew(crew: list[JsonObject]) -> Sheet:
    columns = [
        SheetColumn("Trade", 28),
        SheetColumn("People", 9, True),
        SheetColumn("Hours each", 12, True),
    ]
    rows = []
    for line in crew:
        hours = [round_number(line["hours"]), round_number(sum_labour_hours([line]))]
        rows.append(SheetRow([*line["origin"], line["trade"], line["headcount"], *hours]))
    return [DATE_COLUMN, AUTHOR_COLUMN, *columns, HOURS_COLUMN], rows


def _list_materials(materials: list[JsonObject]) -> Sheet:
    rows = [
        SheetRow([*line["origin"], line["name"], round_number(line["qty"]), line["unit"]])
        for line in materials
    ]
    return [DATE_COLUMN, AUTHOR_COLUMN, *MATERIAL_COLUMNS], rows


def _list_delays(delays: list[JsonObject]) -> Sheet:
    columns = [SheetColumn("Cause", 18), MINUTES_COLUMN, SheetColumn("Note", 60)]
    rows = [
        SheetRow(
            [*line["origin"], LABELS["delayCause"][line["cause"]], line["minutes"], line["note"]]
        )
        for line in delays
    ]
    return [DATE_COLUMN, AUTHOR_COLUMN, *columns], rows
