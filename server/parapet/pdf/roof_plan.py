"""The roof plan, at the size that the page has left for it."""

from reportlab.lib.colors import Color
from reportlab.platypus import Flowable

from parapet.pdf import theme
from parapet.pdf.graphics import CAP_HEIGHT_RATIO, draw_pin
from parapet.pdf.images import ImagePaths
from parapet.pdf.pagination import measure_height
from parapet.pdf.photo import ROUND, STROKE_TEXT, clip_to_rounded_box
from parapet.pdf.tables import build_layout
from parapet.pdf.text import Prefix, build_text
from parapet.presentation.content.blocks import Plan
from parapet.presentation.fonts import SEMIBOLD_FONT
from parapet.presentation.plan.drawing import (
    calculate_min_plan_height,
    calculate_plan_height,
    lay_out_plan,
)
from parapet.presentation.plan.geometry import Background
from parapet.presentation.plan.shapes import Circle, Label, Path, PlacedPin

MAX_HEIGHT = 540
MAX_UNCROWDED_HEIGHT = 400
LEGEND_HEIGHT = 40
COLORS: dict[str, Color] = {
    "text": theme.TEXT,
    "secondary": theme.SECONDARY_TEXT,
    "border": theme.BORDER,
    "surface": theme.WHITE,
    **{tone: colors[0] for tone, colors in theme.TONES.items()},
    **{f"{tone}-tint": colors[1] for tone, colors in theme.TONES.items()},
}


def build_roof_plan(plan: Plan, images: ImagePaths, units: str) -> list[Flowable]:
    legend = [build_text(plan.notes, theme.CAPTION)]
    if plan.legend:
        cells = [
            build_text(badge.text, theme.CAPTION, Prefix("●", COLORS[badge.tone]))
            for badge in plan.legend
        ]
        widths = [theme.CAPTION.measure_width(badge.text) + 26 for badge in plan.legend]
        legend.insert(0, build_layout([cells], widths))
    return [RoofPlan(plan, images, units, min(measure_height(legend), LEGEND_HEIGHT)), *legend]


class RoofPlan(Flowable):
    """`reserved_height` is left free below it."""

    def __init__(self, plan: Plan, images: ImagePaths, units: str, reserved_height: float) -> None:
        super().__init__()
        self.plan, self.images, self.units = plan, images, units
        self.spaceAfter = 6
        self.reserved_height = reserved_height + self.spaceAfter

    def wrap(self, available_width: float, available_height: float) -> tuple[float, float]:
        self.width = available_width
        min_height = min(calculate_min_plan_height(self.plan, self.width), MAX_HEIGHT)
        full_height = min(calculate_plan_height(self.plan, self.width), MAX_UNCROWDED_HEIGHT)
        self.height = max(min(available_height - self.reserved_height, full_height), min_height)
        return self.width, self.height

    def draw(self) -> None:
        self.canv.setFillColor(theme.BACKGROUND)
        clip_to_rounded_box(self.canv, self.width, self.height)
        self.canv.setLineJoin(ROUND)
        for shape in lay_out_plan(self.plan, self.width, self.height, self.units):
            self.canv.saveState()
            match shape:
                case Background():
                    self._draw_background(shape)
                case Circle():
                    self._draw_circle(shape)
                case Label():
                    self._draw_label(shape)
                case Path():
                    self._draw_path(shape)
                case PlacedPin():
                    self._draw_pin(shape)
            self.canv.restoreState()

    def _to_page(self, point: complex) -> tuple[float, float]:
        return point.real, self.height - point.imag

    def _draw_background(self, background: Background) -> None:
        across, down = background.across, background.down
        bottom_left = self._to_page(background.top_left + down)
        self.canv.transform(across.real, -across.imag, -down.real, down.imag, *bottom_left)
        self.canv.drawImage(str(self.images[background.photo_id]), 0, 0, 1, 1)

    def _draw_circle(self, circle: Circle) -> None:
        self.canv.setLineWidth(circle.stroke_width)
        self.canv.setStrokeColor(COLORS[circle.stroke], alpha=circle.stroke_opacity)
        self.canv.setFillColor(COLORS[circle.fill], alpha=circle.fill_opacity)
        self.canv.circle(*self._to_page(circle.center), circle.radius, fill=1)

    def _draw_label(self, label: Label) -> None:
        x, baseline = self._to_page(label.center + label.size * CAP_HEIGHT_RATIO / 2 * 1j)
        self.canv.setFont(SEMIBOLD_FONT, label.size)
        if label.halo:
            self.canv.saveState()
            self.canv.setStrokeColor(COLORS[label.halo])
            self.canv.setLineWidth(label.halo_width)
            self.canv.drawCentredString(x, baseline, label.text, mode=STROKE_TEXT)
            self.canv.restoreState()
        self.canv.setFillColor(COLORS[label.color])
        self.canv.drawCentredString(x, baseline, label.text)

    def _draw_path(self, shape: Path) -> None:
        path = self.canv.beginPath()
        path.moveTo(*self._to_page(shape.points[0]))
        for point in shape.points[1:]:
            path.lineTo(*self._to_page(point))
        if shape.fill:
            path.close()
            self.canv.setFillColor(COLORS[shape.fill], alpha=shape.fill_opacity)
        self.canv.setStrokeColor(COLORS[shape.stroke])
        self.canv.setLineWidth(shape.stroke_width)
        self.canv.drawPath(path, fill=bool(shape.fill))

    def _draw_pin(self, shape: PlacedPin) -> None:
        (x, y), radius, pin = self._to_page(shape.center), shape.radius, shape.pin
        draw_pin(self.canv, x, y, radius, pin.number, pin.tone)
        if pin.anchor:
            box = (x - radius, y - radius, x + radius, y + radius)
            self.canv.linkRect("", pin.anchor, box, relative=1)
