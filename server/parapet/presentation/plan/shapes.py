"""The shapes of a drawn plan. A point is a complex number: x grows right and y grows down.

A colour is "text", "secondary", "border", "surface", a tone, or a tone followed by "-tint".
"""

from dataclasses import dataclass
from typing import TypeAlias

from parapet.presentation.content.blocks import Pin
from parapet.presentation.plan.geometry import Background


@dataclass(frozen=True)
class Path:
    points: list[complex]
    stroke: str
    stroke_width: float = 1
    fill: str | None = None  # A filled path is closed.
    fill_opacity: float = 1


@dataclass(frozen=True)
class Circle:
    center: complex
    radius: float
    stroke: str
    fill: str
    fill_opacity: float = 1
    stroke_opacity: float = 1
    stroke_width: float = 0.8


@dataclass(frozen=True)
class Label:
    """Text that is centred on `center`, and outlined in the colour `halo`."""

    center: complex
    text: str
    size: float
    color: str
    halo: str | None = None
    halo_width: float = 2.4


@dataclass(frozen=True)
class PlacedPin:
    center: complex
    radius: float
    pin: Pin


Shape: TypeAlias = Background | Circle | Label | Path | PlacedPin


def build_rectangle(center: complex, width: float, height: float) -> list[complex]:
    corners = ((-1, -1), (1, -1), (1, 1), (-1, 1))
    return [center + complex(x * width, y * height) / 2 for x, y in corners]
