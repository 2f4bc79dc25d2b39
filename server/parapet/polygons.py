"""Planar geometry. A point is a complex number, and a polygon's last point joins its first."""

from bisect import bisect
from itertools import chain, combinations, pairwise, product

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


def calculate_covered_area(points: list[complex], others: list[list[complex]]) -> float:
    """Return the area of the polygon that lies in any of others."""
    covers = [other for other in others if _have_overlapping_bounds(points, other)]
    if not covers:
        return 0
    edges = get_edges(points)
    cover_edges = [
        edge
        for cover in covers
        for edge in get_edges(cover)
        if _have_overlapping_bounds(points, list(edge))
    ]
    pairs = [*product(edges, cover_edges), *combinations(cover_edges, 2)]
    crossings = [_find_crossing(*pair) for pair in pairs if _is_crossing(*pair)]
    vertices = [*points, *(point for edge in cover_edges for point in edge)]
    # Between the y values of the vertices and crossings, the covered width is linear in y.
    levels = sorted({point.imag for point in [*vertices, *crossings]})
    return sum(
        (end - start) * _calculate_covered_width(points, covers, (start + end) / 2)
        for start, end in pairwise(levels)
    )


def is_self_intersecting(points: list[complex]) -> bool:
    """Return whether two edges of the polygon cross."""
    return any(_is_crossing(*pair) for pair in combinations(get_edges(points), 2))


def _have_overlapping_bounds(first: list[complex], second: list[complex]) -> bool:
    return all(
        min(point.real for point in a) < max(point.real for point in b)
        and min(point.imag for point in a) < max(point.imag for point in b)
        for a, b in ((first, second), (second, first))
    )


def _calculate_covered_width(points: list[complex], covers: list[list[complex]], y: float) -> float:
    own_x_values = find_horizontal_crossings(points, y)
    cover_x_values = [find_horizontal_crossings(cover, y) for cover in covers]

    def is_covered(x: float) -> bool:
        """A point is inside a polygon if an odd number of its crossings precede it."""
        return bisect(own_x_values, x) % 2 == 1 and any(
            bisect(x_values, x) % 2 == 1 for x_values in cover_x_values
        )

    all_x_values = sorted(chain(own_x_values, *cover_x_values))
    return sum(
        end - start for start, end in pairwise(all_x_values) if is_covered((start + end) / 2)
    )


def _is_crossing(first: Edge, second: Edge) -> bool:
    return _is_separating(first, second) and _is_separating(second, first)


def _find_crossing(first: Edge, second: Edge) -> complex:
    vector, other_vector = first[1] - first[0], second[1] - second[0]
    fraction = ((second[0] - first[0]) / other_vector).imag / (vector / other_vector).imag
    return first[0] + fraction * vector


def _is_separating(edge: Edge, other: Edge) -> bool:
    """Return whether the ends of other lie on opposite sides of the line through edge."""
    return _get_side(edge, other[0]) * _get_side(edge, other[1]) < 0


def _get_side(edge: Edge, point: complex) -> int:
    start, end = edge
    product = (end - start).conjugate() * (point - start)
    if abs(product.imag) <= COLLINEAR_SINE * abs(product):
        return 0
    return 1 if product.imag > 0 else -1
