"""Planar geometry. A point is a complex number, and a polygon's last point joins its first."""

from itertools import combinations

Edge = tuple[complex, complex]

# The sine of the angle below which three points count as collinear.
COLLINEAR_SINE = 1e-6


def is_self_intersecting(points: list[complex]) -> bool:
    """Return whether two edges of the polygon cross."""
    edges = zip(points, points[1:] + points[:1], strict=True)
    return any(
        _is_separating(first, second) and _is_separating(second, first)
        for first, second in combinations(edges, 2)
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
