import cv2
import numpy as np
import pytest

from parapet.services.media.storage import get_media_path
from parapet.services.reports.submissions import reopen_report
from tests.documents.downloads import download_pdf, download_pdf_text, extract_text, get_ids
from tests.support.factories import (
    build_finding,
    create_id,
    create_voice_note,
    run_due_jobs,
    update_report,
)
from tests.support.files import build_image


def get_link_urls(pdf):
    annotations = [annotation.get_object() for page in pdf.pages for annotation in page["/Annots"]]
    return {annotation["/A"]["/URI"] for annotation in annotations if "/A" in annotation}


def count_images(pdf):
    return len({image.name for page in pdf.pages for image in page.images})


def get_rectangles(page):
    return [operands for operands, operator in page.get_contents().operations if operator == b"re"]


def test_cover_names_contractor_site_and_inspector(submit_report):
    report = submit_report(inspectionPurpose="storm", claimNumber="CLM-7")

    text = extract_text(download_pdf(report).pages[:1])

    for expected in (
        "Summit Roofing",
        "Storm inspection",
        "100 Dock Road",
        "Test Inspector",
        "CLM-7",
    ):
        assert expected in text


def test_qr_code_decodes_to_report_link(submit_report):
    report = submit_report(id="3f2b8c1e-5d47-4a96-8e0b-7c1d2a9f6e45")
    pixels = np.full((60, 60), 255, np.uint8)

    for x, y, width, height in get_rectangles(download_pdf(report).pages[0]):
        if height == 1:
            pixels[54 - int(y), 5 + int(x) : 5 + int(x + width)] = 0

    decoded, *_ = cv2.QRCodeDetectorAruco().detectAndDecode(pixels.repeat(8, 0).repeat(8, 1))
    assert decoded == f"https://parapet.example.com/r/{report.id}"


def test_every_page_has_its_number_and_the_revision(submit_report):
    pages = download_pdf(submit_report(findings=[build_finding() for _ in range(12)])).pages

    assert len(pages) > 2
    for number, page in enumerate(pages, start=1):
        assert f"Page {number} of {len(pages)}" in extract_text([page])
        assert "Revision 1" in extract_text([page])


def test_links_open_report_finding_and_photo(submit_report, add_photo):
    photo = add_photo()
    finding = build_finding(photoIds=get_ids(photo))
    report = submit_report(findings=[finding])

    link = f"https://parapet.example.com/r/{report.id}"
    assert get_link_urls(download_pdf(report)) == {
        link,
        f"{link}?finding={finding['id']}",
        f"{link}?photo={photo.id}",
    }


def test_sections_show_findings_no_issues_or_not_inspected(submit_report):
    report = submit_report(findings=[build_finding()], noIssueCategories=["seam", "penetration"])

    assert "Seams 1 finding Penetrations ✓ No issues Damage Not inspected" in download_pdf_text(
        report
    )


def test_priorities_rank_findings_by_severity(submit_report):
    findings = [build_finding(defectType="fishmouth", severity="low"), build_finding()]

    assert "2 Open lap High 1 Fishmouth Low" in download_pdf_text(submit_report(findings=findings))


def test_times_use_project_time_zone(submit_report, add_photo):
    photo = add_photo(takenAt="2026-05-05T02:30:00Z")

    text = download_pdf_text(
        submit_report(startedAt="2026-05-05T02:00:00Z", photoIds=get_ids(photo))
    )

    assert "Inspected May 4, 2026" in text
    assert "41.87810, -87.62910 · May 4, 2026, 9:30 PM CDT" in text


def test_photo_index_has_whole_hash(submit_report, add_photo):
    photo = add_photo()

    assert photo.sha256 in download_pdf_text(submit_report(photoIds=get_ids(photo))).replace(
        " ", ""
    )


def test_customer_pdf_has_no_photo_index(submit_report, add_photo):
    report = submit_report(photoIds=get_ids(add_photo()))

    text = download_pdf_text(report, audience="customer")

    assert "41.87810, -87.62910" in text
    assert "SHA-256" not in text


def test_cover_has_the_chosen_photo(submit_report, add_photo):
    photo_ids = get_ids(add_photo(), add_photo(build_image((300, 100))))

    pdf = download_pdf(submit_report(photoIds=photo_ids, coverPhotoId=photo_ids[1]))

    assert [image.image.size for image in pdf.pages[0].images] == [(300, 100)]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"lat": None, "lng": None, "accuracyM": None}, "No location"),
        ({"takenAt": None}, "No date"),
        ({"source": "library"}, "From library"),
        ({"isLocationMocked": True}, "Simulated position"),
        ({"planLat": 41.8782, "planLng": -87.6292}, "Pin placed by hand"),
        (
            {"markup": [{"type": "text", "color": "#FF0000", "points": [[0, 1]], "text": "Leak"}]},
            "Leak",
        ),
    ],
)
def test_photo_shows_its_record(submit_report, add_photo, fields, expected):
    assert expected in download_pdf_text(
        submit_report(photoIds=get_ids(add_photo(**fields))), audience="customer"
    )


def test_photos_of_any_shape_are_embedded_once(submit_report, add_photo):
    sizes = [(640, 480), (480, 640), (3000, 200), (200, 3000), (1, 1), (500, 500)]
    photo_ids = get_ids(*(add_photo(build_image(size)) for size in sizes))
    findings = [build_finding(photoIds=[photo_id]) for photo_id in photo_ids]

    pdf = download_pdf(submit_report(photoIds=photo_ids, findings=findings))

    assert count_images(pdf) == len(sizes)


def test_pdf_reuses_copy_that_worker_scaled(submit_report, add_photo):
    cover_photo, photo = add_photo(), add_photo()
    run_due_jobs()
    original_path = get_media_path(photo.id, "full")
    original_path.write_bytes(bytes(original_path.stat().st_size))  # It can no longer be decoded.

    pdf = download_pdf(submit_report(photoIds=get_ids(cover_photo, photo)))

    assert count_images(pdf) == 2


def test_photos_without_file_or_record_are_still_uploading(submit_report, add_photo):
    photo_ids = [*get_ids(add_photo(is_uploaded=False), add_photo()), create_id()]

    assert "2 of 3 photos still uploading" in download_pdf_text(submit_report(photoIds=photo_ids))


def test_ai_finding_is_labelled_and_its_region_outlined(submit_report, add_photo):
    photo = add_photo()
    region = {"photoId": str(photo.id), "x": 0.25, "y": 0, "w": 0.5, "h": 1 / 3}
    finding = build_finding(source="ai_accepted", photoIds=get_ids(photo), aiRegion=region)

    pages = download_pdf(submit_report(findings=[finding])).pages

    assert "AI suggestion, accepted by the inspector" in extract_text(pages)
    # The photo is 252 by 189 points, with y measured from its bottom.
    assert pytest.approx([63, 126, 126, 63]) in [
        box for page in pages for box in get_rectangles(page)
    ]


@pytest.mark.parametrize("note", ["", "Checked twice. The drain is slow."])
def test_transcript_prints_once(submit_report, inspector, project, note):
    voice_note = create_voice_note(inspector, project)
    voice_note.transcript = "The drain is slow"
    finding = build_finding(note=note, voiceNoteIds=get_ids(voice_note))

    assert download_pdf_text(submit_report(findings=[finding])).count("The drain is slow") == 1


def test_corrected_transcript_is_not_printed(submit_report, inspector, project):
    voice_note = create_voice_note(inspector, project)
    voice_note.transcript = "The train is slow"
    finding = build_finding(note="The drain is slow", voiceNoteIds=get_ids(voice_note))

    report = submit_report(findings=[finding], appendedVoiceNoteIds=get_ids(voice_note))

    assert "train" not in download_pdf_text(report)


@pytest.mark.parametrize(
    ("extents", "units", "expected"),
    [
        ([(6, "ft"), (3.048, "m")], "imperial", "16 ft"),
        ([(10, "ft"), (2, "m")], "metric", "5.05 m"),
        ([(6, "ft"), (20, "sq_ft")], "imperial", "6 ft + 20 sq ft"),
        ([(6, "ft"), (None, "ft")], "imperial", "6 ft + 1 not measured"),
    ],
)
def test_repair_quantities_total_each_defect_type(submit_report, extents, units, expected):
    report = submit_report(findings=[build_finding(qty=qty, unit=unit) for qty, unit in extents])

    assert f"Open lap Seams 1, 2 {expected}" in download_pdf_text(report, units=units)


def test_half_filled_draft_is_marked_as_draft(submit_report):
    finding = build_finding(severity=None, defectType=None, note="", qty=2)

    text = download_pdf_text(submit_report(findings=[finding], is_submitted=False))

    assert "Draft. This has not been submitted" in text


def test_reopened_report_prints_last_snapshot_as_being_revised(submit_report, admin):
    report = submit_report(summary="As submitted")
    update_report(reopen_report(admin, report.id), summary="Unpublished edit")

    text = download_pdf_text(report)

    assert "Revision 1 · being revised" in text
    assert "As submitted" in text
    assert "Unpublished edit" not in text


def test_snapshot_parameter_selects_earlier_revision(submit_report, admin):
    report = submit_report(summary="First wording")
    update_report(reopen_report(admin, report.id), summary="Second wording", state="submitted")

    assert "First wording" in download_pdf_text(report, snapshot=1)
    assert "Second wording" in download_pdf_text(report)
