"""The seed's inspections, oldest first on each roof. Offsets are meters east and north."""

from typing import Any
from uuid import uuid4

from dev.server.seed.images import MARKUP
from dev.server.seed.roofs import build_ratings
from dev.server.seed.visit import start_visit
from parapet.catalog import DEFECT_TYPES
from parapet.models import JsonObject, Project, User

NORTHGATE_SIZE = (96, 52)
LAP_OFFSET = (18, 9)
DRAIN_OFFSET = (-27, -14)
COPING_OFFSET = (4, 24)
UNIT_OFFSET = (8, 5)
PONDING_OFFSET = (-14, -6)
HARBOR_SIZE = (58, 40)
SPLIT_OFFSET = (-9, -12)
BLISTER_OFFSET = (16, 11)


def build_finding(
    defect_type: str,
    severity: str,
    qty: float | None,
    section: str,
    note: str,
    *photo_ids: str,
    **fields: Any,
) -> JsonObject:
    defect = DEFECT_TYPES[defect_type]
    return {
        "id": str(uuid4()),
        "category": defect["category"],
        "defectType": defect_type,
        "severity": severity,
        "qty": qty,
        "unit": defect["unit"],
        "roofSection": section,
        "note": note,
        "recommendation": defect["recommendation"],
        "photoIds": list(photo_ids),
        **fields,
    }


def seed_inspections(users: dict[str, User], projects: dict[str, Project]) -> None:
    _seed_northgate_history(users, projects["northgate"])
    _seed_northgate_storm(users, projects["northgate"])
    _seed_northgate_draft(users["inspector"], projects["northgate"])
    _seed_harbor(users, projects["harbor"])
    _seed_lakeside(users["inspector"], projects["lakeside"])
    _seed_sound_roof(users["former"], projects["elm"], days_ago=140)
    _seed_sound_roof(users["other-admin"], projects["other"], days_ago=12)


def _seed_northgate_history(users: dict[str, User], project: Project) -> None:
    with start_visit(users["former"], project, "inspection", days_ago=282) as visit:
        visit.submit_report(
            inspectionPurpose="warranty",
            membraneType="tpo",
            overallCondition="good",
            summary="Seams probed sound. Clear the west drain and watch the north coping.",
            noIssueCategories=["seam", "penetration", "damage", "repair"],
            photoIds=[visit.take_photo("overview-1", (-6, -4), "Section A from the hatch")],
            findings=[
                build_finding(
                    "blocked_drainage",
                    "medium",
                    1,
                    "Section A",
                    "Leaves around the west strainer.",
                    visit.take_photo("blocked-drain", DRAIN_OFFSET),
                ),
                build_finding(
                    "corrosion",
                    "low",
                    2,
                    "North parapet",
                    "Surface rust on one coping length.",
                    visit.take_photo("rusted-coping", COPING_OFFSET),
                ),
            ],
        )
    with start_visit(users["inspector"], project, "inspection", days_ago=87) as visit:
        visit.submit_report(
            inspectionPurpose="routine",
            membraneType="tpo",
            overallCondition="fair",
            summary="The lap east of RTU-3 has started to lift. Repair it before winter.",
            noIssueCategories=["penetration", "damage", "repair"],
            photoIds=[
                visit.take_photo("overview-1", (-6, -4), "Section A from the hatch"),
                *visit.take_survey_photos("overview-1", NORTHGATE_SIZE, 9),
            ],
            findings=[
                build_finding(
                    "open_seam",
                    "medium",
                    2,
                    "Section A",
                    "Edge is lifting east of RTU-3. The probe enters about an inch.",
                    visit.take_photo("open-lap-1", LAP_OFFSET, crop=(0.5, 0.2, 1, 0.7)),
                ),
                build_finding(
                    "ponding",
                    "low",
                    60,
                    "Section A",
                    "Shallow water two days after rain.",
                    visit.take_photo("ponding", PONDING_OFFSET),
                ),
                build_finding(
                    "corrosion",
                    "low",
                    6,
                    "Section A",
                    "Base rail of RTU-3 is rusting.",
                    visit.take_photo("rooftop-unit", UNIT_OFFSET, "RTU-3"),
                    visit.take_photo("rusted-coping", COPING_OFFSET, "North coping"),
                ),
            ],
        )


def _seed_northgate_storm(users: dict[str, User], project: Project) -> None:
    with start_visit(users["inspector"], project, "inspection", days_ago=4) as visit:
        overview_ids = [
            visit.take_photo("overview-1", (-6, -4), "Section A from the hatch"),
            *visit.take_survey_photos("overview-1", NORTHGATE_SIZE, 3),
        ]
        coping_id = visit.take_photo("rusted-coping", COPING_OFFSET, "North coping")
        voice_note_ids = [visit.record_voice_note()]
        findings = [
            build_finding(
                "open_seam",
                "high",
                6,
                "Section A",
                "Lap is open for about six feet east of RTU-3, up from two feet at the last visit. "
                "Insulation feels soft underfoot.",
                visit.take_photo(
                    "open-lap-1", LAP_OFFSET, "Open lap east of RTU-3", markup=MARKUP["open-lap-1"]
                ),
                visit.take_photo("rooftop-unit", UNIT_OFFSET, "RTU-3, for reference"),
                recommendation="Dry out, replace wet insulation and weld a cover strip",
                voiceNoteIds=voice_note_ids,
            ),
            build_finding(
                "damaged_pipe_boot",
                "medium",
                1,
                "Section B",
                "Boot on the 4 in vent stack is cracked below the clamp. No opening yet.",
                visit.take_photo("pipe-boot", (36, -11), "Vent stack", markup=MARKUP["pipe-boot"]),
            ),
            build_finding(
                "puncture",
                "high",
                1,
                "Section A",
                "A wind-blown access panel cut through the membrane. The hole is above the leak "
                "that the tenant reported in aisle 14. Sealed with tape for now.",
                visit.take_photo(
                    "puncture", (-31, 15), "Above aisle 14", markup=MARKUP["puncture"]
                ),
            ),
            build_finding(
                "blocked_drainage",
                "medium",
                1,
                "Section A",
                "West drain is packed with leaves, and water has backed up toward RTU-1.",
                visit.take_photo("blocked-drain", DRAIN_OFFSET, "West drain"),
                visit.import_photo("ponding", "The tenant's photo, the morning after the storm"),
            ),
            build_finding(
                "corrosion",
                "low",
                4,
                "North parapet",
                "Surface rust on the coping. The joints are still tight.",
                coping_id,
                source="ai_accepted",
                aiRegion={"photoId": coping_id, "x": 0.22, "y": 0.33, "w": 0.43, "h": 0.35},
            ),
        ]
        visit.submit_report(
            inspectionPurpose="storm",
            membraneType="tpo",
            overallCondition="fair",
            sectionRatings=build_ratings(
                project, {"Warehouse": "fair", "Dock": "poor", "Office": "good"}
            ),
            claimNumber="CLM-48213",
            appendedVoiceNoteIds=voice_note_ids,
            summary=(
                "The membrane is serviceable, but the storm left two openings. Repair the open lap "
                "at RTU-3 and the puncture above aisle 14 before the next rain. The other items "
                "can wait for scheduled maintenance."
            ),
            noIssueCategories=["repair"],
            photoIds=overview_ids,
            findings=findings,
        )
        visit.add_comment(users["viewer"], "Can findings 1 and 3 be repaired this week?")
        visit.add_comment(users["inspector"], "Yes. José's crew is on site and has the material.")


def _seed_northgate_draft(inspector: User, project: Project) -> None:
    with start_visit(inspector, project, "inspection", days_ago=0, hour=8) as visit:
        visit.save_draft(
            inspectionPurpose="leak",
            membraneType="modified_bitumen",
            noIssueCategories=["penetration"],
            photoIds=[visit.take_photo("ponding", PONDING_OFFSET, "Water is still standing")],
            findings=[
                build_finding(
                    "open_seam",
                    "high",
                    4,
                    "Loading canopy",
                    "Lap is open under the gas line, above dock door 6.",
                    visit.take_photo("open-lap-2", (44, -22), "Under the gas line"),
                ),
                build_finding(
                    "fishmouth", "low", 1, "Section B", "", visit.take_photo("fishmouth", (41, 14))
                ),
                build_finding(
                    "tear_or_split",
                    "medium",
                    3,
                    "Section B",
                    "Split in the top ply, south of the drain.",
                    visit.take_photo("split", (46, 3)),
                ),
            ],
        )


def _seed_harbor(users: dict[str, User], project: Project) -> None:
    with start_visit(users["inspector"], project, "inspection", days_ago=45, hour=13) as visit:
        overview_id = visit.take_photo("overview-2", (-24, -17), "Main roof")
        before_id = visit.take_photo("split", SPLIT_OFFSET, "Before repair", markup=MARKUP["split"])
        visit.submit_report(
            inspectionPurpose="leak",
            membraneType="modified_bitumen",
            overallCondition="fair",
            summary="Traced the leak in the imaging suite to a split in the cap sheet.",
            noIssueCategories=["penetration"],
            photoIds=[overview_id],
            findings=[
                build_finding(
                    "tear_or_split", "high", 3, "Main roof", "Split through both plies.", before_id
                ),
                build_finding(
                    "blister",
                    "low",
                    6,
                    "Main roof",
                    "Intact, away from the walkway.",
                    visit.take_photo("blister", BLISTER_OFFSET),
                ),
            ],
        )
    with start_visit(users["inspector"], project, "inspection", days_ago=9, hour=10) as visit:
        visit.submit_report(
            inspectionPurpose="routine",
            membraneType="modified_bitumen",
            overallCondition="poor",
            summary="The patch is holding, but two laps have opened. Budget for a recover.",
            noIssueCategories=["penetration", "damage"],
            photoIds=[
                visit.take_photo("overview-2", (-24, -17), "Main roof"),
                *visit.take_survey_photos("overview-2", HARBOR_SIZE, 7),
            ],
            findings=[
                build_finding(
                    "fishmouth",
                    "high",
                    2,
                    "Main roof",
                    "Open channel through the side lap.",
                    visit.take_photo("fishmouth", (-18, 8), markup=MARKUP["fishmouth"]),
                ),
                build_finding(
                    "open_seam",
                    "high",
                    5,
                    "Entrance canopy",
                    "Lap has let go beside the gas line.",
                    visit.take_photo("open-lap-2", (23, -14)),
                ),
                build_finding(
                    "sound_repair",
                    "low",
                    None,
                    "Main roof",
                    "The patch over the split is fully bonded, and the ceiling below is dry.",
                    before_id,
                    visit.take_photo("split-repaired", SPLIT_OFFSET, beforePhotoId=before_id),
                ),
                build_finding(
                    "blister",
                    "medium",
                    9,
                    "Main roof",
                    "Larger than at the last visit, and losing granules.",
                    visit.take_photo("blister", BLISTER_OFFSET),
                ),
            ],
        )
        visit.add_comment(users["viewer"], "Please send a budget figure for the recover.")


def _seed_lakeside(inspector: User, project: Project) -> None:
    with start_visit(inspector, project, "inspection", days_ago=31, hour=14) as visit:
        visit.submit_report(
            inspectionPurpose="pre_bid",
            membraneType="epdm",
            overallCondition="fair",
            summary="The seam tape is aging across the gym roof. Work waits for the summer break.",
            noIssueCategories=["penetration", "damage", "condition"],
            photoIds=[
                visit.take_photo("overview-3", (0, -16), "Gym roof"),
                *visit.take_survey_photos("overview-3", (44, 36), 5),
            ],
            findings=[
                build_finding(
                    "seam_adhesive_failure",
                    "medium",
                    140,
                    "Gym",
                    "Tape peels by hand at most field seams.",
                    visit.take_photo("open-lap-2", (7, 5)),
                ),
            ],
        )


def _seed_sound_roof(author: User, project: Project, days_ago: int) -> None:
    with start_visit(author, project, "inspection", days_ago) as visit:
        visit.submit_report(
            inspectionPurpose="final",
            membraneType="built_up",
            overallCondition="good",
            summary="All punch list items are complete. The roof is watertight.",
            noIssueCategories=["seam", "penetration", "damage", "repair", "condition"],
            photoIds=[
                visit.take_photo("overview-4", (-12, -14), "Completed roof"),
                *visit.take_survey_photos("overview-4", (34, 38), 3),
            ],
        )
