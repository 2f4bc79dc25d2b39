"""No page but the last ends in a heading or in a large gap."""

import random

import pytest

from parapet.pdf import theme
from parapet.pdf.theme import BODY_HEIGHT
from tests.documents.downloads import download_pdf, extract_text, get_ids
from tests.support.factories import build_finding, build_repair_item
from tests.support.files import build_image

SENTENCE = "The lap is open and the insulation under it feels soft. "


def get_last_line(page):
    """Return the baseline and font size of the lowest text between the page's margins."""
    lines = []

    def visit_text(text, matrix, text_matrix, _font, font_size):
        baseline = matrix[5] + text_matrix[5] * matrix[3]
        if text.strip() and theme.BOTTOM_MARGIN <= baseline <= theme.BOTTOM_MARGIN + BODY_HEIGHT:
            lines.append((baseline, font_size))

    page.extract_text(visitor_text=visit_text)
    return min(lines)


@pytest.mark.parametrize("seed", range(3))
def test_pages_are_filled(submit_report, add_photo, seed):
    generator = random.Random(seed)
    photo_ids = get_ids(*(add_photo(build_image(size)) for size in [(64, 48), (48, 64)] * 2))
    findings = [
        build_finding(
            note=SENTENCE * generator.randrange(12),
            recommendation=SENTENCE * generator.randrange(3),
            photoIds=generator.sample(photo_ids, generator.randrange(5)),
        )
        for _ in range(14)
    ]
    report = submit_report(summary=SENTENCE * 9 * seed, findings=findings)

    last_lines = [get_last_line(page) for page in download_pdf(report).pages[1:-1]]

    assert max(baseline for baseline, _ in last_lines) - theme.BOTTOM_MARGIN < 0.45 * BODY_HEIGHT
    assert max(font_size for _, font_size in last_lines) < theme.SUBHEADING.size


@pytest.mark.parametrize("row_count", range(6, 12))
def test_table_leaves_no_single_row_on_a_page(submit_report, row_count):
    materials = [{"name": "Polyiso", "qty": 1, "unit": "board"}] * row_count
    report = submit_report("daily_report", materials=materials)

    row_counts = [extract_text([page]).count("Polyiso") for page in download_pdf(report).pages]

    assert sum(row_counts) == row_count
    assert 1 not in row_counts


def test_repair_note_is_on_the_page_of_its_photos(submit_report, add_photo):
    findings = [build_finding(photoIds=get_ids(add_photo())) for _ in range(6)]
    submit_report(findings=findings)
    items = [
        build_repair_item(finding, photoIds=get_ids(add_photo()), note="Patched.\n" * line_count)
        for line_count, finding in enumerate(findings, start=1)
    ]

    pages = download_pdf(submit_report("repair_report", items=items), audience="customer").pages

    texts = [extract_text([page]) for page in pages]
    assert [text for text in texts if "Patched." in text.partition("Before ·")[0]] == []


def test_last_photo_joins_a_row_that_has_room_for_it(submit_report, add_photo):
    photo_ids = get_ids(*(add_photo(build_image(size)) for size in [(64, 48), (64, 48), (48, 64)]))

    pdf = download_pdf(submit_report("daily_report", photoIds=photo_ids), audience="customer")

    links = [link.get_object() for page in pdf.pages for link in page["/Annots"]]
    tops = [round(link["/Rect"][3]) for link in links if "?photo=" in link["/A"]["/URI"]]
    assert tops == [tops[0]] * 3
