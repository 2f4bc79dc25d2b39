"""The foreman's last three daily reports. Today's is left for the user to write."""

from uuid import uuid4

from dev.server.seed.visit import start_visit
from parapet.models import JsonObject, Project, User


def _build_crew(*lines: tuple[str, int, float]) -> list[JsonObject]:
    return [
        {"id": str(uuid4()), "trade": trade, "headcount": headcount, "hours": hours}
        for trade, headcount, hours in lines
    ]


def _build_materials(*lines: tuple[str, float, str]) -> list[JsonObject]:
    return [
        {"id": str(uuid4()), "name": name, "qty": qty, "unit": unit} for name, qty, unit in lines
    ]


def _build_weather(summary: str, fahrenheit: int, mph: int, precip: bool = False) -> JsonObject:
    return {
        "summary": summary,
        "tempC": (fahrenheit - 32) / 1.8,
        "windKph": mph * 1.609344,
        "precip": precip,
    }


def seed_daily_reports(users: dict[str, User], project: Project) -> None:
    foreman = users["foreman"]
    with start_visit(foreman, project, "daily_report", days_ago=3, hour=15) as visit:
        visit.submit_report(
            crew=_build_crew(("Roofers", 5, 8), ("Crane operator", 1, 4)),
            workCompleted="Set up warning lines and the chute. Loaded material onto section B.",
            materials=_build_materials(("2.6 in polyiso", 40, "boards")),
            weather=_build_weather("Sunny", 46, 8),
            delays=[
                {
                    "id": str(uuid4()),
                    "cause": "access",
                    "minutes": 45,
                    "note": "A trailer blocked the crane pad.",
                }
            ],
            isRoofWatertight=True,
            photoIds=[visit.take_photo("overview-1", (24, -2), "Staging area, before loading")],
        )
    with start_visit(foreman, project, "daily_report", days_ago=2, hour=15) as visit:
        visit.submit_report(
            crew=_build_crew(("Roofers", 6, 6.5), ("Sheet metal", 2, 4)),
            workCompleted=(
                "Tore off and dried in 18 squares on section B. Found blisters and a split in the "
                "old cap sheet at the tie-in, and cut back to sound material. Test welds passed."
            ),
            materials=_build_materials(
                ("60 mil TPO", 2, "rolls"),
                ("2.6 in polyiso", 58, "boards"),
                ("Bonding adhesive", 6, "pails"),
            ),
            weather=_build_weather("Rain", 39, 14, precip=True),
            delays=[
                {
                    "id": str(uuid4()),
                    "cause": "weather",
                    "minutes": 90,
                    "note": "Waited for the deck to dry after morning rain.",
                }
            ],
            isRoofWatertight=True,
            photoIds=[
                visit.take_photo("blister", (33, 17), "Old cap sheet at the tie-in"),
                visit.take_photo("split-repaired", (38, 8), "Night seal over the split"),
            ],
        )
        visit.add_comment(users["admin"], "Log the extra tear-off so that we can bill it.")
    with start_visit(foreman, project, "daily_report", days_ago=1, hour=15) as visit:
        visit.submit_report(
            crew=_build_crew(("Roofers", 6, 8), ("Sheet metal", 2, 6)),
            workCompleted="Tore off and dried in 32 squares on section B. Night seal in place.",
            materials=_build_materials(
                ("60 mil TPO", 4, "rolls"), ("2.6 in polyiso", 100, "boards")
            ),
            weather=_build_weather("Cloudy", 41, 10),
            isRoofWatertight=True,
            photoIds=visit.take_survey_photos("overview-1", (70, 40), 2),
        )
