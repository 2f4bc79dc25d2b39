"""Planar geometry. A point is a complex number, and a polygon's last point joins its first."""

from itertools import combinations

Edge = tuple[complex, complex]

# The sine of the angle below which three points count as collinear.
COLLINEAR_SINE = 1e-6


def get_edges(points: list[complex]) -> list[Edge]:
    return list(zip(points, points[1:] + points[:1], strict=True))


def calculate_signed_area(points: list[complex]) -> float:
    """The area is positive if the points turn from the real axis towards the imaginary one."""
    return sum((start.conjugate() * end).imag for start, end in get_edges(points)) / 2


def find_horizontal_crossings(points: list[complex], y: float) -> list[float]:
    """Return the ascending x values at which the edges cross the horizontal line at y."""
    return sorted(
        start.real + (y - start.imag) / (end - start).imag * (end - start).real
        for start, end in get_edges(points)
        if (start.imag > y) != (end.imag > y)
    )


def contains_point(points: list[complex], point: complex) -> bool:
    return sum(x > point.real for x in find_horizontal_crossings(points, point.imag)) % 2 == 1


def calculate_boundary_distance(points: list[complex], point: complex) -> float:
    def calculate_edge_distance(start: complex, end: complex) -> float:
        fraction = 0 if start == end else ((point - start) / (end - start)).real
        return abs(start + min(max(fraction, 0), 1) * (end - start) - point)

    return min(calculate_edge_distance(*edge) for edge in get_edges(points))


def is_self_intersecting(points: list[complex]) -> bool:
    """Return whether two edges of the polygon cross."""
    return any(
        _is_separating(first, second) and _is_separating(second, first)
        for first, second in combinations(get_edges(points), 2)
    )


def _is_separating(edge: Edge, other: Edge) -> bool:
    """Return whether the ends of other lie on opposite sides of the line through edge."""
    return _get_side(edge, other[0]) * _get_side(edge, other[1]) < 0


def _get_side(edge: Edge, point: complex) -> int:
    start, end = edge
    product = (end - start).conjugate() * (point - start)
    if abs(product.imag) <= COLLINEAR_SINE * abs(product):
        return 0
    return 1 if product.imag > 0 else -1
