"""Finds room for pins and labels, so that none covers another."""

from collections import defaultdict
from collections.abc import Iterator
from itertools import count, product

from parapet.polygons import find_horizontal_crossings

LABEL_INSET = 11


class Occupancy:
    """The rectangles that are taken in a drawing of `size`."""

    CELL_SIZE = 24

    def __init__(self, size: complex) -> None:
        self.size = size
        self.boxes_by_cell: dict[tuple[int, int], list[tuple[complex, complex]]] = defaultdict(list)

    def add_box(self, center: complex, size: complex) -> None:
        for cell in self._list_cells(center, size):
            self.boxes_by_cell[cell].append((center, size))

    def is_free(self, center: complex, size: complex) -> bool:
        start, end_gap = center - size / 2, self.size - center - size / 2
        return min(start.real, start.imag, end_gap.real, end_gap.imag) >= 0 and not any(
            2 * abs((center - other).real) < (size + other_size).real
            and 2 * abs((center - other).imag) < (size + other_size).imag
            for cell in self._list_cells(center, size)
            for other, other_size in self.boxes_by_cell[cell]
        )

    def take_nearest(self, point: complex, size: complex) -> complex:
        """Take and return the free centre nearest to `point`, or `point` in a full drawing."""
        candidates = [point] if self.is_free(point, size) else self._generate_centers(point, size)
        center = next((center for center in candidates if self.is_free(center, size)), point)
        self.add_box(center, size)
        return center

    def _generate_centers(self, point: complex, size: complex) -> Iterator[complex]:
        """Yield the nodes of a grid, ring by ring. Boxes on one grid pack tightly."""
        step_x, step_y = size.real + 0.5, size.imag + 0.5
        column, row = round(point.real / step_x), round(point.imag / step_y)
        for ring in count(1):
            if ring * step_x > self.size.real and ring * step_y > self.size.imag:
                return
            span = range(-ring, ring + 1)
            sides = (-ring, ring) if ring > 1 else span
            offsets = sorted({*product(span, sides), *product(sides, span)})
            centers = [complex((column + x) * step_x, (row + y) * step_y) for x, y in offsets]
            yield from sorted(centers, key=lambda center: abs(center - point))

    def _list_cells(self, center: complex, size: complex) -> Iterator[tuple[int, int]]:
        start, end = (center - size / 2) / self.CELL_SIZE, (center + size / 2) / self.CELL_SIZE
        return product(
            range(int(start.real), int(end.real) + 1), range(int(start.imag), int(end.imag) + 1)
        )


def list_label_centers(polygon: list[complex], label_width: float) -> list[complex]:
    """Return the centres at which a label fits into `polygon`, from its lower edge up."""
    top, bottom = min(point.imag for point in polygon), max(point.imag for point in polygon)
    height = bottom - top
    centers = []
    for inset in (min(LABEL_INSET, height / 2), height / 4, height / 2, 3 * height / 4):
        crossings = find_horizontal_crossings(polygon, bottom - inset)
        centers += [
            complex((start + end) / 2, bottom - inset)
            for start, end in zip(crossings[::2], crossings[1::2], strict=True)
            if end - start >= label_width
        ]
    return centers
