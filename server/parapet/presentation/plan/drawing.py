"""Lays out a plan, north up and to scale, as the shapes that the PDF and the page both draw."""

import math
from collections.abc import Iterator

from parapet.polygons import calculate_signed_area, contains_point, get_edges
from parapet.presentation.content.blocks import Plan
from parapet.presentation.fonts import SEMIBOLD_FONT, get_text_width_em, to_printable_line
from parapet.presentation.formatting import format_distance, format_quantity
from parapet.presentation.plan.geometry import Background
from parapet.presentation.plan.placement import Occupancy, list_label_centers
from parapet.presentation.plan.sections import (
    get_landmark_title,
    get_section_letter,
    get_section_title,
)
from parapet.presentation.plan.shapes import Circle, Label, Path, PlacedPin, Shape, build_rectangle
from parapet.presentation.units import DISPLAY_UNITS, convert_quantity

HORIZONTAL_PADDING, VERTICAL_PADDING = 26, 34
MIN_EXTENT_M = 20
PIN_RADIUS = 9.5
AREA_PER_PIN = 1.5 * (2 * PIN_RADIUS) ** 2
DOT_RADIUS = 2.2
LABEL_SIZE, LANDMARK_LABEL_SIZE = 8.5, 6.5
MAX_LANDMARK_LABEL_LENGTH = 12
MIN_DIMENSION_WIDTH = 40
DIMENSION_OFFSET = 8


def calculate_plan_height(plan: Plan, width: float) -> float:
    """Return the height at which the roof fills `width` and each pin has room."""
    _, extent = _calculate_bounds(plan)
    roof_height = (width - 2 * HORIZONTAL_PADDING) * extent.imag / extent.real
    return max(roof_height + 2 * VERTICAL_PADDING, calculate_min_plan_height(plan, width))


def calculate_min_plan_height(plan: Plan, width: float) -> float:
    return max(0.45 * width, len(plan.pins) * AREA_PER_PIN / width)


def lay_out_plan(plan: Plan, width: float, height: float, units: str) -> list[Shape]:
    """Return the shapes from back to front."""
    return PlanLayout(plan, complex(width, height), units).build_shapes()


def _calculate_bounds(plan: Plan) -> tuple[complex, complex]:
    """Return the centre and the extent, in meters."""
    points = plan.geometry.framed_points
    start = complex(min(point.real for point in points), min(point.imag for point in points))
    end = complex(max(point.real for point in points), max(point.imag for point in points))
    extent = end - start
    return (start + end) / 2, complex(
        max(extent.real, MIN_EXTENT_M), max(extent.imag, MIN_EXTENT_M)
    )


def _measure_label(text: str, size: float) -> complex:
    return complex(get_text_width_em(text, SEMIBOLD_FONT) * size + 6, size + 5)


class PlanLayout:
    def __init__(self, plan: Plan, size: complex, units: str) -> None:
        self.plan, self.geometry, self.size, self.units = plan, plan.geometry, size, units
        self.center_m, extent = _calculate_bounds(plan)
        self.scale = min(
            (size.real - 2 * HORIZONTAL_PADDING) / extent.real,
            (size.imag - 2 * VERTICAL_PADDING) / extent.imag,
        )
        self.polygons = [list(map(self._to_view, points)) for _, points in self.geometry.sections]
        self.occupancy = Occupancy(size)

    def build_shapes(self) -> list[Shape]:
        # What is placed first keeps its position, and what follows avoids it.
        furniture = [*self._build_landmarks(), *self._build_scale_bar(), *self._build_north_arrow()]
        leaders, pins = self._build_pins()
        return [
            *self._build_ground(),
            *self._build_sections(),
            *self._build_accuracy_rings(),
            *self._build_dots(),
            *furniture,
            *self._build_section_labels(),
            *self._build_dimensions(),
            *leaders,
            *pins,
        ]

    def _to_view(self, point: complex) -> complex:
        return self.size / 2 + self._scale_vector(point - self.center_m)

    def _scale_vector(self, vector: complex) -> complex:
        return vector.conjugate() * self.scale

    def _get_pin_point(self, number: int) -> complex:
        return self._to_view(self.geometry.points[self.geometry.pin_photo_ids[number]])

    def _get_section_tone(self, index: int) -> str:
        return self.plan.section_tones.get(self.geometry.sections[index][0]["id"], "low")

    def _build_ground(self) -> Iterator[Shape]:
        """Yield the background picture or, if there is no outline either, a grid."""
        if background := self.geometry.background:
            edges = map(self._scale_vector, (background.across, background.down))
            yield Background(background.photo_id, self._to_view(background.top_left), *edges)
        elif not self.polygons:
            spacing = self._choose_scale_bar()[1] / 2
            width, height = self.size.real, self.size.imag
            for index in range(1, int(width / spacing) + 1):
                yield Path([index * spacing, complex(index * spacing, height)], "border", 0.4)
            for index in range(1, int(height / spacing) + 1):
                yield Path([index * spacing * 1j, complex(width, index * spacing)], "border", 0.4)

    def _build_sections(self) -> Iterator[Shape]:
        """Yield the largest first, so that one inside another stays visible."""
        areas = [abs(calculate_signed_area(polygon)) for polygon in self.polygons]
        for index in sorted(range(len(areas)), key=lambda index: -areas[index]):
            polygon, fill = self.polygons[index], f"{self._get_section_tone(index)}-tint"
            if self.geometry.background:
                yield Path(polygon, "surface", 3.6, fill, fill_opacity=0.25)
            yield Path(polygon, "text", 1.4, fill, 0 if self.geometry.background else 1)

    def _build_accuracy_rings(self) -> Iterator[Shape]:
        for pin in self.plan.pins:
            if accuracy_m := self.geometry.accuracies_m.get(pin.number):
                radius = min(accuracy_m * self.scale, abs(self.size))
                # Large rings overlap, and their fills would hide the plan.
                opacity = 0.07 if radius < self.size.imag / 6 else 0
                yield Circle(
                    self._get_pin_point(pin.number), radius, pin.tone, pin.tone, opacity, 0.25
                )

    def _build_dots(self) -> list[Shape]:
        """Return one dot for photos that would cover each other."""
        points_by_cell = {
            (point.real // (2 * DOT_RADIUS), point.imag // (2 * DOT_RADIUS)): point
            for point in map(self._to_view, self.geometry.points.values())
        }
        return [
            Circle(point, DOT_RADIUS, "surface", "secondary") for point in points_by_cell.values()
        ]

    def _build_landmarks(self) -> Iterator[Shape]:
        """Yield a crossed circle for a drain, and a labelled box for any other landmark."""
        for landmark, point in self.geometry.landmarks:
            center = self._to_view(point)
            text = to_printable_line(get_landmark_title(landmark))
            if len(text) > MAX_LANDMARK_LABEL_LENGTH:
                text = f"{text[: MAX_LANDMARK_LABEL_LENGTH - 1]}…"
            size = _measure_label(text, LANDMARK_LABEL_SIZE)
            if landmark["kind"] == "drain":
                self.occupancy.add_box(center, 9 + 9j)
                yield Circle(center, 4.5, "secondary", "surface")
                yield from (Path([center - arm, center + arm], "secondary", 0.8) for arm in (3, 3j))
                if not landmark["label"].strip():
                    continue
                center += 10j
                yield Label(center, text, LANDMARK_LABEL_SIZE, "secondary", "surface")
            else:
                yield Path(
                    build_rectangle(center, size.real, size.imag), "secondary", 0.8, "surface"
                )
                yield Label(center, text, LANDMARK_LABEL_SIZE, "secondary")
            self.occupancy.add_box(center, size)

    def _build_pins(self) -> tuple[list[Shape], list[Shape]]:
        """Return the lines that lead to displaced pins, and the pins."""
        leaders: list[Shape] = []
        pins: list[Shape] = []
        for pin in self.plan.pins:
            point = self._get_pin_point(pin.number)
            center = self.occupancy.take_nearest(point, 2 * PIN_RADIUS * (1 + 1j))
            if center != point:
                leaders.append(Path([point, center], pin.tone, 0.8))
                leaders.append(Circle(point, DOT_RADIUS, "surface", pin.tone))
            pins.append(PlacedPin(center, PIN_RADIUS, pin))
        return leaders, pins

    def _build_section_labels(self) -> Iterator[Shape]:
        """Yield each section's title if that finds room, else its letter."""
        for index, polygon in enumerate(self.polygons):
            title = to_printable_line(get_section_title(index, self.geometry.sections[index][0]))
            letter, tone = get_section_letter(index), self._get_section_tone(index)
            free_choices = (
                (text, center)
                for text in (title, letter)
                for center in list_label_centers(polygon, _measure_label(text, LABEL_SIZE).real)
                if self.occupancy.is_free(center, _measure_label(text, LABEL_SIZE))
            )
            text, center = next(free_choices, (letter, sum(polygon) / len(polygon)))
            center = self.occupancy.take_nearest(center, _measure_label(text, LABEL_SIZE))
            yield Label(center, text, LABEL_SIZE, tone, f"{tone}-tint")

    def _build_dimensions(self) -> Iterator[Shape]:
        """Yield the length of each section's longest north edge that runs nearly level."""
        for polygon in self.polygons:
            direction = math.copysign(1, calculate_signed_area(polygon))
            for start, end in sorted(get_edges(polygon), key=lambda edge: -abs(edge[1] - edge[0])):
                length = abs(end - start)
                if length < MIN_DIMENSION_WIDTH or direction * (end - start).real < 0.95 * length:
                    continue
                text = format_distance(length / self.scale, self.units)
                size = _measure_label(text, LABEL_SIZE - 1)
                clearance = DIMENSION_OFFSET + size.real / 2 * abs((end - start).imag) / length
                center = (start + end) / 2 - clearance * 1j
                is_outside = not any(contains_point(other, center) for other in self.polygons)
                if is_outside and self.occupancy.is_free(center, size):
                    yield Label(center, text, LABEL_SIZE - 1, "secondary", "surface")
                    break

    def _choose_scale_bar(self) -> tuple[str, float]:
        """Return the label and width of the longest bar of 1, 2 or 5 times a power of ten."""
        unit = DISPLAY_UNITS[self.units]["length"]
        width_per_unit = convert_quantity(1, unit, "m") * self.scale
        max_length = self.size.real / 4.5 / width_per_unit
        magnitude = 10 ** math.floor(math.log10(max_length))
        length = max(step * magnitude for step in (1, 2, 5) if step * magnitude <= max_length)
        return format_quantity(length, unit), length * width_per_unit

    def _build_scale_bar(self) -> Iterator[Shape]:
        text, width = self._choose_scale_bar()
        end = self.size - (14 + 10j)
        center = end - width / 2 - 8j
        self.occupancy.add_box(center, complex(width + 4, 20))
        points = [end - width - 4j, end - width, end, end - 4j]
        yield from (Path(points, "surface", 3), Path(points, "text", 1.2))
        yield Label(center, text, LABEL_SIZE - 1, "text", "surface")

    def _build_north_arrow(self) -> Iterator[Shape]:
        tip = complex(self.size.real - 14, 8)
        self.occupancy.add_box(tip + 12j, 14 + 26j)
        yield Path([tip, tip + 5 + 13j, tip + 10j, tip - 5 + 13j], "surface", 0.8, "text")
        yield Label(tip + 20j, "N", LABEL_SIZE - 1, "text", "surface")
