"""Unlabelled objects and weathering that cause false positives. Lengths are metres."""

import fixtures
import numpy as np
from geometry import rotate_points, stack_channels
from textures import generate_noise, mix_colors, smoothstep

WINDOW_COLOR = (0.02, 0.03, 0.04)


def add_weathering(roof):
    """Add wrinkles, chalking streaks, recoated rectangles and mastic repairs."""
    rng, maps = roof.rng, roof.maps
    roof.style = roof.style._replace(
        wrinkle_height=roof.style.wrinkle_height * rng.uniform(0.7, 3.5),
        roughness=roof.style.roughness * rng.uniform(0.8, 1.3),
        wet_albedo=rng.uniform(0.3, 0.8),
    )
    stretch = (1, rng.integers(1, 9)) if rng.random() < 0.5 else (rng.integers(1, 9), 1)
    chalking = smoothstep(
        0, 2.5, generate_noise(rng, maps.dirt.shape, rng.uniform(15, 90), 0.8, stretch)
    )
    maps.albedo = mix_colors(
        maps.albedo, np.full(3, rng.uniform(0.05, 0.5)), chalking * rng.uniform(0, 0.45)
    )
    for _ in range(rng.integers(5)):
        row, column = (rng.integers(size) for size in maps.dirt.shape)
        maps.albedo[row : row + rng.integers(50, 300), column : column + rng.integers(50, 400)] *= (
            rng.uniform(0.5, 1.2)
        )
    for _ in range(0 if roof.membrane == "gravel" else rng.integers(4)):
        x, y = roof.reserve_position(0.8)
        fixtures.add_patch(
            roof, x, y, rng.uniform(0.6, 3), rng.uniform(0.1, 0.4), rng.choice([0, np.pi / 2]), True
        )
        roof.fixture_targets.append((x, y, 0, 0.8))


def add_solar_panels(roof):
    rng = roof.rng
    x, y = roof.reserve_position(2.6)
    u, v = np.meshgrid((0, 0.97), (0, 1))
    color, rise = np.array((0.012, 0.02, 0.05)) * rng.uniform(0.5, 2), rng.uniform(0.05, 0.5)
    for column, row in np.ndindex(4, 3):
        corner = np.array((x - 2 + column, y - 2 + row * 1.4, 0))
        roof.mesh.add_grid(
            "glass", stack_channels(u, v, 0.15 + v * rise) + corner, color, shading="flat"
        )
        roof.mesh.add_box("metal", corner, (0.04, 0.3, 0.15), fixtures.STEEL_COLOR)
    roof.fixture_targets.append((x, y, 0.2, 2))


def add_ducts(roof):
    rng = roof.rng
    for _ in range(rng.integers(1, 4)):
        x, y = roof.reserve_position(1.3)
        color = fixtures.STEEL_COLOR if rng.random() < 0.5 else rng.random(3) ** 2 * (0.5, 0.3, 0.3)
        size = rng.uniform((1, 0.2, 0.15), (2.6, 0.6, 0.5))
        roof.mesh.add_box(
            rng.choice(["metal", "paint"]), (x, y, 0.3), size, color, rng.choice([0, np.pi / 2])
        )
        roof.mesh.add_box("matte", (x, y, 0), (0.2, 0.5, 0.3), (0.1, 0.09, 0.08))
        roof.fixture_targets.append((x, y, 0.2, 1.2))


def add_facade_windows(roof):
    for z in np.arange(1 - roof.elevation, -2, 3):
        for x in np.arange(2, roof.width - 1, 2.6):
            roof.mesh.add_box(
                "glass", (x, roof.depth / 2, z), (1.4, roof.depth + 0.7, 1.5), WINDOW_COLOR
            )
        for y in np.arange(2, roof.depth - 1, 2.6):
            roof.mesh.add_box(
                "glass", (roof.width / 2, y, z), (roof.width + 0.7, 1.4, 1.5), WINDOW_COLOR
            )


def add_parking_lots(roof):
    """Add a row of cars, or a lawn, along each side of the building."""
    rng, mesh = roof.rng, roof.mesh
    center = np.array((roof.width / 2, roof.depth / 2, 0.06 - roof.elevation))
    for side_index in range(4):
        angle, offset = (
            side_index * np.pi / 2,
            (roof.width if side_index % 2 else roof.depth) / 2 + 5,
        )
        if rng.random() < 0.4:
            origin = rotate_points(np.array((0, offset, side_index * 0.01)), angle) + center
            mesh.add_box(
                "matte", origin, (28, 9, 0.05), (rng.uniform(0.05, 0.2), 0.15, 0.03), angle
            )
            continue
        for along in np.arange(-10, 10, 2.6):
            line, car = (
                rotate_points(np.array([(along + 1.3, offset, 0), (along, offset, 0.2)]), angle)
                + center
            )
            mesh.add_box("distant", line, (0.12, 5, 0.01), (0.7, 0.7, 0.65), angle)
            if rng.random() < 0.6:
                color = (
                    mix_colors(rng.random(3) ** 3, [rng.random() ** 2] * 3, rng.random() ** 0.5)
                    * 0.7
                )
                mesh.add_box("paint", car, (1.8, 4.4, 0.7), color, angle)
                mesh.add_box("glass", car, (1.6, 2.6, 1.15), WINDOW_COLOR, angle)
                mesh.add_box("paint", car, (1.5, 1.7, 1.2), color, angle)


def add_clutter(roof):
    add_weathering(roof)
    if roof.rng.random() < 0.5:
        add_solar_panels(roof)
    add_ducts(roof)
    add_facade_windows(roof)
    add_parking_lots(roof)
