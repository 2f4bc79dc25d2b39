from uuid import uuid4

from tests.documents.downloads import download_pdf_text


def build_finding(**fields):
    return {"id": str(uuid4()), "category": "damage", "severity": "low", **fields}


def test_other_finding_has_its_title_in_the_repair_quantities(submit_report):
    finding = build_finding(defectType="other", title="Loose cable", qty=6, unit="ft")

    assert "Loose cable Damage 1 6" in download_pdf_text(submit_report(findings=[finding]))


def test_title_is_ignored_once_a_defect_type_is_chosen(submit_report):
    finding = build_finding(defectType="puncture", title="Loose cable")

    assert "Loose cable" not in download_pdf_text(submit_report(findings=[finding]))
