"""The sections of a daily report's PDF, in order."""

import math

from reportlab.platypus import Flowable

from parapet.catalog import LABELS
from parapet.models import JsonObject
from parapet.pdf import theme
from parapet.pdf.blocks import (
    Figure,
    build_facts,
    build_figures,
    build_heading,
    build_note,
    build_title_block,
)
from parapet.pdf.images import ImagePaths
from parapet.pdf.photo_index import build_photo_index
from parapet.pdf.photo_rows import build_photo_section
from parapet.pdf.tables import Column, build_data_table
from parapet.presentation.formatting import (
    format_date,
    format_minutes,
    format_number,
    format_speed,
    format_temperature,
)
from parapet.presentation.report_document import ReportDocument

WATERTIGHT_RESULTS = {True: ("Yes", "success"), False: ("No", "high"), None: ("Not stated", "low")}
PRECIPITATION_RESULTS = {True: "Yes", False: "None", None: None}
CREW_COLUMNS = [
    Column("Trade"),
    Column("People", 90, is_numeric=True),
    Column("Hours each", 90, is_numeric=True),
    Column("Labour hours", 90, is_numeric=True),
]
MATERIAL_COLUMNS = [Column("Material"), Column("Quantity", 180, is_numeric=True)]
DELAY_COLUMNS = [Column("Cause", 90), Column("Note"), Column("Time lost", 90, is_numeric=True)]


def build_daily_report_story(document: ReportDocument, images: ImagePaths) -> list[Flowable]:
    report = document.record
    title = f"{document.date:%A}, {format_date(document.date)}"
    sections = {
        "Work completed": build_note(document, report["workCompleted"], report["voiceNoteIds"]),
        "Weather": _build_weather(report["weather"], document.units),
        "Crew": _build_crew(document),
        "Materials": _build_materials(report["materials"]),
        "Delays": _build_delays(report["delays"]),
    }
    story = [*build_title_block(document, title), _build_key_figures(document)]
    for heading, content in sections.items():
        if content:
            story += [*build_heading(heading), *content]
    return [*story, *build_photo_section(document, images, "Photos"), *build_photo_index(document)]


def _sum_labour_hours(crew: list[JsonObject]) -> float:
    return math.fsum((line["headcount"] or 0) * (line["hours"] or 0) for line in crew)


def _format_optional(value: float | None) -> str:
    return "" if value is None else format_number(value)


def _build_key_figures(document: ReportDocument) -> Flowable:
    report = document.record
    return build_figures(
        [
            Figure("People on site", format_number(document.total_headcount)),
            Figure("Labour hours", format_number(_sum_labour_hours(report["crew"]))),
            Figure("Delays", document.format_total_delay()),
            Figure("Roof left watertight", *WATERTIGHT_RESULTS[report["isRoofWatertight"]]),
        ]
    )


def _build_weather(weather: JsonObject, units: str) -> list[Flowable]:
    temperature, wind_speed = weather["tempC"], weather["windKph"]
    facts = {
        "Conditions": weather["summary"],
        "Temperature": None if temperature is None else format_temperature(temperature, units),
        "Wind": None if wind_speed is None else format_speed(wind_speed, units),
        "Precipitation": PRECIPITATION_RESULTS[weather["precip"]],
    }
    if not any(facts.values()):
        return []
    return [build_facts(facts, theme.CONTENT_WIDTH, column_count=4)]


def _build_crew(document: ReportDocument) -> list[Flowable]:
    crew = document.record["crew"]
    rows = [
        [
            line["trade"],
            _format_optional(line["headcount"]),
            _format_optional(line["hours"]),
            format_number(_sum_labour_hours([line])),
        ]
        for line in crew
    ]
    total = [
        "Total",
        format_number(document.total_headcount),
        "",
        format_number(_sum_labour_hours(crew)),
    ]
    return [build_data_table(CREW_COLUMNS, rows, [total])] if rows else []


def _build_materials(materials: list[JsonObject]) -> list[Flowable]:
    rows = [[line["name"], f"{_format_optional(line['qty'])} {line['unit']}"] for line in materials]
    return [build_data_table(MATERIAL_COLUMNS, rows)] if rows else []


def _build_delays(delays: list[JsonObject]) -> list[Flowable]:
    rows = [
        [
            LABELS["delayCause"].get(delay["cause"], ""),
            delay["note"],
            "" if delay["minutes"] is None else format_minutes(delay["minutes"]),
        ]
        for delay in delays
    ]
    return [build_data_table(DELAY_COLUMNS, rows)] if rows else []
