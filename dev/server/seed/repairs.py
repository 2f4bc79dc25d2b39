"""Harbor Point's two visits: three defects, a repair report, and the next inspection."""

from typing import Any
from uuid import uuid4

from dev.server.seed.findings import build_finding
from dev.server.seed.images import MARKUP
from dev.server.seed.visit import Visit, start_visit
from parapet.clock import get_now
from parapet.models import JsonObject, Project, User

HARBOR_SIZE = (58, 40)
SPLIT_OFFSET = (-9, -12)
BLISTER_OFFSET = (16, 11)
DRAIN_OFFSET = (5, -15)


def seed_repairs(users: dict[str, User], project: Project) -> None:
    with start_visit(users["inspector"], project, "inspection", days_ago=45, hour=13) as visit:
        split, blister, drain = _report_defects(visit)
    with start_visit(users["foreman"], project, "repair_report", days_ago=42) as visit:
        _record_repairs(visit, split, blister)
        visit.add_comment(users["viewer"], "Thank you. The ceiling stayed dry last night.")
    with start_visit(users["inspector"], project, "inspection", days_ago=9, hour=10) as visit:
        _inspect_again(visit, blister, drain)
        visit.add_comment(users["viewer"], "Please send a budget figure for the recover.")


def _report_defects(visit: Visit) -> list[JsonObject]:
    overview_id = visit.take_photo("overview-2", (-24, -17), "Main roof")
    split_id = visit.take_photo("split", SPLIT_OFFSET, markup=MARKUP["split"])
    blister_id = visit.take_photo("blister", BLISTER_OFFSET, crop=(0.15, 0.15, 0.85, 0.85))
    drain_id = visit.take_photo("blocked-drain", DRAIN_OFFSET)
    findings = [
        build_finding(
            "tear_or_split", "high", 3, "Main roof", "Split through both plies.", split_id
        ),
        build_finding("blister", "low", 6, "Main roof", "Hairline crack at one edge.", blister_id),
        build_finding(
            "blocked_drainage", "medium", 1, "Main roof", "Leaves in the strainer.", drain_id
        ),
    ]
    visit.submit_report(
        inspectionPurpose="leak",
        membraneType="modified_bitumen",
        overallCondition="fair",
        summary="Traced the leak in the imaging suite to a split in the cap sheet.",
        noIssueCategories=["penetration"],
        photoIds=[overview_id],
        findings=findings,
    )
    return findings


def _build_item(finding: JsonObject, outcome: str, note: str, **fields: Any) -> JsonObject:
    return {
        "id": str(uuid4()),
        "defectId": finding["id"],
        "outcome": outcome,
        "recordedAt": get_now().isoformat(),
        "note": note,
        **fields,
    }


def _record_repairs(visit: Visit, split: JsonObject, blister: JsonObject) -> None:
    patch_id = visit.take_photo("split-repaired", SPLIT_OFFSET, beforePhotoId=split["photoIds"][0])
    repair = _build_item(split, "repaired", "Cut out, dried and patched.", photoIds=[patch_id])
    seal_id = visit.take_photo("blister", BLISTER_OFFSET, beforePhotoId=blister["photoIds"][0])
    note = "Sealed the crack. It needs a dry week before it can be cut out."
    visit.submit_report(
        summary="The leak over the imaging suite is repaired and passed a hose test.",
        items=[repair, _build_item(blister, "temporary", note, photoIds=[seal_id])],
    )


def _inspect_again(visit: Visit, blister: JsonObject, drain: JsonObject) -> None:
    visit.submit_report(
        inspectionPurpose="routine",
        membraneType="modified_bitumen",
        overallCondition="poor",
        summary="The patch is holding, but two laps have opened. Budget for a recover.",
        noIssueCategories=["penetration", "damage"],
        resolvedDefectIds=[drain["id"]],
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
                visit.take_photo("split-repaired", SPLIT_OFFSET),
            ),
            build_finding(
                "blister",
                "medium",
                9,
                "Main roof",
                "Larger than at the last visit, and losing granules.",
                visit.take_photo("blister", BLISTER_OFFSET),
                defectId=blister["id"],
                trend="worse",
            ),
        ],
    )
