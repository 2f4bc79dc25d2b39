"""The seed's inspections, oldest first on each roof. Offsets are meters east and north."""

from datetime import timedelta
from uuid import uuid4

from dev.server.seed.findings import build_finding
from dev.server.seed.images import MARKUP
from dev.server.seed.roofs import build_ratings
from dev.server.seed.visit import start_visit
from parapet.models import Project, User

NORTHGATE_SIZE = (96, 52)
LAP_OFFSET = (18, 9)
DRAIN_OFFSET = (-27, -14)
COPING_OFFSET = (4, 24)
UNIT_OFFSET = (8, 5)
PONDING_OFFSET = (-14, -6)
# The IDs of the findings that later visits report again.
DRAIN_ID, COPING_ID, LAP_ID = (str(uuid4()) for _ in range(3))


def seed_inspections(users: dict[str, User], projects: dict[str, Project]) -> None:
    _seed_northgate_history(users, projects["northgate"])
    _seed_northgate_storm(users, projects["northgate"])
    _seed_northgate_draft(users["inspector"], projects["northgate"])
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
                    id=DRAIN_ID,
                ),
                build_finding(
                    "corrosion",
                    "low",
                    2,
                    "North parapet",
                    "Surface rust on one coping length.",
                    visit.take_photo("rusted-coping", COPING_OFFSET),
                    id=COPING_ID,
                ),
            ],
        )
    with start_visit(users["inspector"], project, "inspection", days_ago=87) as visit:
        visit.submit_report(
            inspectionPurpose="routine",
            membraneType="tpo",
            overallCondition="fair",
            summary="The lap east of RTU-3 has started to lift. Repair it before winter.",
            resolvedDefectIds=[DRAIN_ID],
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
                    id=LAP_ID,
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
                defectId=LAP_ID,
                trend="worse",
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
                defectId=COPING_ID,
                trend="unchanged",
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
            lossDate=(visit.date - timedelta(days=2)).isoformat(),
            insurerName="Great Lakes Mutual",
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
