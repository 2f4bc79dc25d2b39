"""The seed's roofs. Offsets are meters east and north of the site."""

from uuid import uuid4, uuid5

from dev.server.seed.visit import get_position, push_record
from parapet.models import JsonObject, Project, User

Offset = tuple[float, float]


def get_section_id(project: Project, name: str) -> str:
    return str(uuid5(project.id, name))


def build_ratings(project: Project, conditions_by_name: dict[str, str]) -> list[JsonObject]:
    return [
        {"roofSectionId": get_section_id(project, name), "condition": condition}
        for name, condition in conditions_by_name.items()
    ]


def seed_roofs(users: dict[str, User], projects: dict[str, Project]) -> None:
    _seed_roof(
        users["inspector"],
        projects["northgate"],
        [
            ("Warehouse", "tpo", 2016, _build_rectangle(-49, 27, 22, -27)),
            ("Dock", "tpo", 2004, _build_rectangle(22, 20, 60, -27)),
            ("Office", "pvc", 2022, _build_rectangle(-38, -27, -6, -42)),
        ],
        [
            ("rooftop_unit", "RTU-1", (-38, 1)),
            ("rooftop_unit", "RTU-2", (-12, 14)),
            ("rooftop_unit", "RTU-3", (5, 8)),
            ("hatch", "Hatch", (-4, -8)),
            ("drain", "West drain", (-33, -17)),
            ("drain", "East drain", (13, -15)),
            ("drain", "Dock drain", (50, -4)),
        ],
    )
    harbor_outline = [(-30, 21), (22, 21), (22, 4), (31, 4), (31, -21), (-30, -21)]
    _seed_roof(
        users["inspector"],
        projects["harbor"],
        [("Main roof", "modified_bitumen", 2009, harbor_outline)],
        [("rooftop_unit", "RTU-1", (2, 9)), ("drain", "Drain 1", (-14, -6))],
    )
    _seed_roof(
        users["inspector"],
        projects["lakeside"],
        [("Gym", "epdm", 2011, _build_rectangle(-23, 19, 23, -19))],
        [("skylight", "Skylight 1", (-9, 6)), ("drain", "Drain 1", (12, -8))],
    )
    for author, project in [("inspector", "elm"), ("other-admin", "other")]:
        sections = [("Main roof", "built_up", 2024, _build_rectangle(-18, 20, 18, -20))]
        _seed_roof(users[author], projects[project], sections, [("hatch", "Hatch", (-10, -8))])


def _build_rectangle(west: float, north: float, east: float, south: float) -> list[Offset]:
    return [(west, north), (east, north), (east, south), (west, south)]


def _seed_roof(
    author: User,
    project: Project,
    sections: list[tuple[str, str, int, list[Offset]]],
    landmarks: list[tuple[str, str, Offset]],
) -> None:
    roof = {
        "id": str(uuid4()),
        "projectId": str(project.id),
        "rev": 0,
        "sections": [
            {
                "id": get_section_id(project, name),
                "name": name,
                "membraneType": membrane_type,
                "installYear": install_year,
                "warrantyEndDate": f"{install_year + 20}-06-30",
                "outline": [get_position(project, *offset) for offset in outline],
            }
            for name, membrane_type, install_year, outline in sections
        ],
        "landmarks": [
            {"id": str(uuid4()), "kind": kind, "label": label, **get_position(project, *offset)}
            for kind, label, offset in landmarks
        ],
    }
    push_record(author, "roof", roof)
