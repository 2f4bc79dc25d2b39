"""What a daily report says."""

import math

from parapet.catalog import LABELS
from parapet.models import JsonObject
from parapet.presentation.content.blocks import Block, Column, Content, Figure, KeyFigures, Section
from parapet.presentation.content.common import build_facts, build_note, build_table
from parapet.presentation.content.photos import build_photos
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


def build_daily_report_content(document: ReportDocument) -> Content:
    report = document.record
    work = build_note(document, report["workCompleted"], report["voiceNoteIds"])
    return Content(
        title=f"{document.date:%A}, {format_date(document.date)}",
        facts=[Figure("Prepared by", document.author_name)],
        sections=[
            Section("", [_build_key_figures(document)]),
            Section("Work completed", work),
            Section("Weather", build_facts(describe_weather(report["weather"], document.units))),
            Section("Crew", _build_crew(document)),
            Section("Materials", _build_materials(report["materials"])),
            Section("Delays", _build_delays(report["delays"])),
            Section("Photos", build_photos(document, report["photoIds"])),
        ],
    )


def sum_labour_hours(crew: list[JsonObject]) -> float:
    return math.fsum((line["headcount"] or 0) * (line["hours"] or 0) for line in crew)


def _format_optional(value: float | None) -> str:
    return "" if value is None else format_number(value)


def _build_key_figures(document: ReportDocument) -> KeyFigures:
    report = document.record
    return KeyFigures(
        [
            Figure("People on site", format_number(document.total_headcount)),
            Figure("Labour hours", format_number(sum_labour_hours(report["crew"]))),
            Figure("Delays", document.format_total_delay()),
            Figure("Roof left watertight", *WATERTIGHT_RESULTS[report["isRoofWatertight"]]),
        ]
    )


def describe_weather(weather: JsonObject, units: str) -> dict[str, str | None]:
    temperature, wind_speed = weather["tempC"], weather["windKph"]
    return {
        "Conditions": weather["summary"],
        "Temperature": None if temperature is None else format_temperature(temperature, units),
        "Wind": None if wind_speed is None else format_speed(wind_speed, units),
        "Precipitation": PRECIPITATION_RESULTS[weather["precip"]],
    }


def _build_crew(document: ReportDocument) -> list[Block]:
    crew = document.record["crew"]
    rows = [
        [
            line["trade"],
            _format_optional(line["headcount"]),
            _format_optional(line["hours"]),
            format_number(sum_labour_hours([line])),
        ]
        for line in crew
    ]
    total = [
        "Total",
        format_number(document.total_headcount),
        "",
        format_number(sum_labour_hours(crew)),
    ]
    return build_table(CREW_COLUMNS, rows, [total])


def _build_materials(materials: list[JsonObject]) -> list[Block]:
    rows = [[line["name"], f"{_format_optional(line['qty'])} {line['unit']}"] for line in materials]
    return build_table(MATERIAL_COLUMNS, rows)


def _build_delays(delays: list[JsonObject]) -> list[Block]:
    rows = [
        [
            LABELS["delayCause"].get(delay["cause"], ""),
            delay["note"],
            "" if delay["minutes"] is None else format_minutes(delay["minutes"]),
        ]
        for delay in delays
    ]
    return build_table(DELAY_COLUMNS, rows)
