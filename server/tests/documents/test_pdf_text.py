import pytest

from parapet.catalog import LIMITS
from parapet.pdf.text import build_text
from parapet.pdf.theme import BODY
from parapet.presentation.fonts import to_printable_line
from tests.documents.downloads import download_pdf_text, get_ids
from tests.support.factories import build_finding

# Repeated to each field's limit: one unbroken word, many lines, and text that expands.
FILLERS = ["Ж", "Ж\n", "Ж🏚"]


def fill_field(filler, limit_name):
    return (filler * LIMITS[limit_name])[: LIMITS[limit_name]]


@pytest.mark.parametrize(
    "note",
    [
        "José Ñúñez, Łukasz Dvořák, Nguyễn Văn Đức, Ωμέγα and Жуков",
        "Gap < 2 in & slope > 1/4, R&D &amp; &#65;",
        '<b>bold</b> <img src="missing.png"/> </para> <font',
        "42’6” × 80, ½ in, ±3°",
    ],
)
def test_note_prints_literally(submit_report, note):
    assert note in download_pdf_text(submit_report(findings=[build_finding(note=note)]))


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Done 👍", "Done [thumbs up sign]"),
        ("屋顶", "[U+5C4B][U+9876]"),
        ("Jose\u0301", "José"),
        ("⚠\ufe0f mem\u00adbrane\u200b", "⚠ membrane"),
        ("a\tb\u00a0c", "a b c"),
        ("bell\x07", "bell[U+0007]"),
    ],
)
def test_character_without_glyph_is_spelled_out_unless_invisible(text, expected):
    assert to_printable_line(text) == expected


@pytest.mark.parametrize(
    ("text", "expected_lines"),
    [
        ("aaa aaa aa", ["aaa", "aaa", "aa"]),
        ("aaaa a a", ["aaaa", "a a"]),
        ("aaaaaaaaaa", ["aaaa", "aaaa", "aa"]),
        ("a\r\n\r\na", ["a", "", "a"]),
    ],
)
def test_text_wraps_within_width(text, expected_lines):
    flowable = build_text(text)

    flowable.wrap(BODY.measure_width("aaaa") + 0.1, 100)

    assert flowable.lines == expected_lines


@pytest.mark.parametrize("filler", FILLERS)
def test_longest_note_loses_no_character(submit_report, add_photo, filler):
    note = fill_field(filler, "maxNoteLength")
    finding = build_finding(note=note, photoIds=get_ids(add_photo()))

    assert download_pdf_text(submit_report(findings=[finding])).count("Ж") == note.count("Ж")


@pytest.mark.parametrize("filler", FILLERS)
def test_longest_table_cell_loses_no_character(submit_report, filler):
    note = fill_field(filler, "maxNoteLength")
    report = submit_report("daily_report", delays=[{"cause": "other", "minutes": 5, "note": note}])

    assert download_pdf_text(report).count("Ж") == note.count("Ж")


@pytest.mark.parametrize("report_type", ["inspection", "daily_report", "takeoff"])
@pytest.mark.parametrize("filler", FILLERS)
def test_every_field_at_its_limit_renders(
    submit_report, add_photo, project, inspector, filler, report_type
):
    label, quantity = fill_field(filler, "maxLabelLength"), LIMITS["maxQuantity"]
    project.name = project.site_address_label = project.org.name = inspector.name = label
    photo = add_photo(caption=fill_field(filler, "maxCaptionLength"))
    recommendation = fill_field(filler, "maxRecommendationLength")
    expression = fill_field(filler, "maxExpressionLength")
    report = submit_report(
        report_type,
        photoIds=get_ids(photo),
        claimNumber=label,
        findings=[
            build_finding(roofSection=label, recommendation=recommendation, qty=quantity, unit="m")
        ],
        weather={"summary": label},
        materials=[{"name": label, "qty": quantity, "unit": label}],
        name=label,
        items=[
            {
                "kind": "area",
                "label": label,
                "qty": quantity,
                "unit": "sq_m",
                "expression": expression,
            }
        ],
    )

    assert photo.sha256[:32] in download_pdf_text(report)
