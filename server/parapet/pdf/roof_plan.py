"""The roof plan: photos and numbered findings drawn to scale, north up."""

import math

from reportlab.platypus import Flowable, Spacer

from parapet.catalog import LABELS
from parapet.pdf import theme
from parapet.pdf.blocks import build_heading
from parapet.pdf.findings import get_finding_bookmark, get_severity_tone
from parapet.pdf.graphics import draw_pin
from parapet.pdf.photo import clip_to_rounded_box
from parapet.pdf.tables import build_layout
from parapet.pdf.text import Prefix, build_text
from parapet.presentation.fonts import BOLD_FONT, REGULAR_FONT
from parapet.presentation.formatting import format_count, format_quantity
from parapet.presentation.markup import Point
from parapet.presentation.plan_geometry import PlanGeometry, build_plan_geometry
from parapet.presentation.report_document import ReportDocument
from parapet.presentation.units import DISPLAY_UNITS, convert_quantity

MIN_PLAN_HEIGHT, MAX_PLAN_HEIGHT = 230, 420
LEGEND_HEIGHT = 36
PADDING = 42
MIN_EXTENT_M = 20
PIN_RADIUS = 9
MAX_SCALE_BAR_WIDTH = 110
# Offsets that are tried, nearest first, for a pin that would cover another.
PIN_OFFSETS = sorted(
    (
        ((column + row % 2 / 2) * 2.3 * PIN_RADIUS, row * 2 * PIN_RADIUS)
        for column in range(-4, 5)
        for row in range(-4, 5)
    ),
    key=lambda offset: math.hypot(*offset),
)


def build_roof_plan(document: ReportDocument) -> list[Flowable]:
    geometry = build_plan_geometry(document)
    if geometry is None:
        return []
    return [
        *build_heading("Roof plan", MIN_PLAN_HEIGHT + LEGEND_HEIGHT),
        RoofPlan(document, geometry),
        Spacer(0, 6),
        _build_legend(has_pins=bool(geometry.pin_photo_ids)),
        build_text(_describe_omissions(document, geometry), theme.CAPTION),
    ]


def _build_legend(has_pins: bool) -> Flowable:
    symbols = {}
    if has_pins:
        for severity, label in reversed(LABELS["severity"].items()):
            symbols[label] = Prefix("●", theme.TONES[severity][0])
        symbols["GPS accuracy"] = Prefix("○", theme.SECONDARY_TEXT)
    symbols["Photo and its number"] = Prefix("•", theme.SECONDARY_TEXT)
    cells = [build_text(label, theme.CAPTION, symbol) for label, symbol in symbols.items()]
    return build_layout([cells], [theme.CAPTION.measure_width(label) + 26 for label in symbols])


def _describe_omissions(document: ReportDocument, geometry: PlanGeometry) -> str:
    outlier_count = len(geometry.outlier_ids)
    unlocated_count = len(document.photo_numbers) - len(geometry.points) - outlier_count
    numbers = [
        str(number)
        for number in range(1, len(document.findings) + 1)
        if number not in geometry.pin_photo_ids
    ]
    omissions = []
    if outlier_count:
        omissions.append(f"{format_count(outlier_count, 'photo')} taken away from the roof")
    if unlocated_count:
        omissions.append(f"{format_count(unlocated_count, 'photo')} with no location")
    if numbers:
        omissions.append(f"{'finding' if len(numbers) == 1 else 'findings'} {', '.join(numbers)}")
    return f"Not shown: {'; '.join(omissions)}." if omissions else ""


class RoofPlan(Flowable):
    def __init__(self, document: ReportDocument, geometry: PlanGeometry) -> None:
        super().__init__()
        self.document, self.geometry = document, geometry

    def wrap(self, available_width: float, available_height: float) -> tuple[float, float]:
        """Fill the rest of the page, and fit the photos into that size at one scale."""
        self.width = available_width
        self.height = min(max(available_height - LEGEND_HEIGHT, MIN_PLAN_HEIGHT), MAX_PLAN_HEIGHT)
        xs, ys = zip(*self.geometry.points.values(), strict=True)
        self.points_per_meter = min(
            (self.width - 2 * PADDING) / max(max(xs) - min(xs), MIN_EXTENT_M),
            (self.height - 2 * PADDING) / max(max(ys) - min(ys), MIN_EXTENT_M),
        )
        center_x, center_y = (min(xs) + max(xs)) / 2, (min(ys) + max(ys)) / 2
        self.points = {
            photo_id: (
                self.width / 2 + (x - center_x) * self.points_per_meter,
                self.height / 2 + (y - center_y) * self.points_per_meter,
            )
            for photo_id, (x, y) in self.geometry.points.items()
        }
        return self.width, self.height

    def draw(self) -> None:
        self.canv.setFillColor(theme.BACKGROUND)
        clip_to_rounded_box(self.canv, self.width, self.height)
        scale_label, scale_width = self._choose_scale_bar()
        self._draw_grid(scale_width / 2)
        self._draw_accuracy_circles()
        self._draw_photo_points()
        self._draw_photo_numbers()
        self._draw_scale_bar(scale_label, scale_width)
        self._draw_north_arrow()
        self._draw_pins()

    def _choose_scale_bar(self) -> tuple[str, float]:
        """Return the label and width of the longest bar of 1, 2 or 5 times a power of ten."""
        unit = DISPLAY_UNITS[self.document.units]["length"]
        points_per_unit = convert_quantity(1, unit, "m") * self.points_per_meter
        max_length = MAX_SCALE_BAR_WIDTH / points_per_unit
        magnitude = 10 ** math.floor(math.log10(max_length))
        length = max(step * magnitude for step in (1, 2, 5) if step * magnitude <= max_length)
        return format_quantity(length, unit), length * points_per_unit

    def _draw_grid(self, spacing: float) -> None:
        """The lines pass through the ends of the scale bar, whose corner is at 16, 16."""
        offsets = [16 + index * spacing for index in range(-1, int(self.width / spacing) + 2)]
        self.canv.setStrokeColor(theme.BORDER)
        self.canv.setLineWidth(0.4)
        self.canv.grid(offsets, offsets)

    def _draw_accuracy_circles(self) -> None:
        self.canv.saveState()
        self.canv.setLineWidth(0.4)
        for number, photo_id in self.geometry.pin_photo_ids.items():
            photo = self.document.photos[photo_id]
            if photo["accuracyM"] and photo["planLat"] is None:
                color = theme.TONES[self._get_tone(number)][0]
                radius = photo["accuracyM"] * self.points_per_meter
                self.canv.setFillColor(color, alpha=0.09)
                self.canv.setStrokeColor(color, alpha=0.3)
                # Large circles overlap, and their fills would hide the plan.
                self.canv.circle(*self.points[photo_id], radius, fill=radius < self.height / 6)
        self.canv.restoreState()

    def _draw_photo_points(self) -> None:
        self.canv.setFillColor(theme.SECONDARY_TEXT)
        self.canv.setStrokeColor(theme.WHITE)
        self.canv.setLineWidth(0.8)
        for x, y in self.points.values():
            self.canv.circle(x, y, 2.6, fill=1)

    def _draw_photo_numbers(self) -> None:
        """Label each photo whose number would not run into another photo."""
        self.canv.setFont(REGULAR_FONT, 7)
        for photo_id, (x, y) in self.points.items():
            is_obstructed = any(
                other_id != photo_id and abs(other_y - y) < 8 and abs(other_x - x) < 20
                for other_id, (other_x, other_y) in self.points.items()
            )
            if not is_obstructed and photo_id not in self.geometry.pin_photo_ids.values():
                self.canv.drawString(x + 5, y - 2.5, str(self.document.photo_numbers[photo_id]))

    def _draw_pins(self) -> None:
        centers: dict[int, Point] = {}
        self.canv.setStrokeColor(theme.SECONDARY_TEXT)
        self.canv.setLineWidth(0.7)
        for number, photo_id in self.geometry.pin_photo_ids.items():
            centers[number] = self._find_free_center(self.points[photo_id], list(centers.values()))
            self.canv.line(*self.points[photo_id], *centers[number])
        for number, (x, y) in centers.items():
            draw_pin(self.canv, x, y, PIN_RADIUS, number, self._get_tone(number))
            box = (x - PIN_RADIUS, y - PIN_RADIUS, x + PIN_RADIUS, y + PIN_RADIUS)
            self.canv.linkRect("", get_finding_bookmark(number), box, relative=1)

    def _find_free_center(self, point: Point, occupied: list[Point]) -> Point:
        for offset_x, offset_y in PIN_OFFSETS:
            x, y = point[0] + offset_x, point[1] + offset_y
            is_inside = min(x, y, self.width - x, self.height - y) > PIN_RADIUS
            if is_inside and all(math.dist((x, y), other) >= 2 * PIN_RADIUS for other in occupied):
                return x, y
        return point

    def _draw_scale_bar(self, label: str, width: float) -> None:
        self.canv.setFillColor(theme.TEXT)
        for rectangle in ((16, 16, width, 1.2), (16, 16, 1.2, 5), (14.8 + width, 16, 1.2, 5)):
            self.canv.rect(*rectangle, stroke=0, fill=1)
        self.canv.setFont(BOLD_FONT, 8)
        self.canv.drawCentredString(16 + width / 2, 22, label)

    def _draw_north_arrow(self) -> None:
        x, y = self.width - 20, self.height - 12
        arrow = self.canv.beginPath()
        arrow.moveTo(x, y)
        for offset_x, offset_y in ((5.5, -15), (0, -11.5), (-5.5, -15)):
            arrow.lineTo(x + offset_x, y + offset_y)
        self.canv.setFillColor(theme.TEXT)
        self.canv.drawPath(arrow, stroke=0, fill=1)
        self.canv.setFont(BOLD_FONT, 8)
        self.canv.drawCentredString(x, y - 25, "N")

    def _get_tone(self, number: int) -> str:
        return get_severity_tone(self.document.findings[number - 1])
