"""Sediment, leaves, weeds and litter. Positions and lengths are metres; angles are radians."""

import numpy as np
from defects import SOIL_COLOR, Decal
from geometry import DEBRIS, rotate_points, stack_channels
from textures import mix_colors, smoothstep

LEAF_COLORS = np.array(
    [
        (0.2, 0.09, 0.03),
        (0.1, 0.05, 0.022),
        (0.24, 0.15, 0.07),
        (0.05, 0.033, 0.022),
        (0.3, 0.21, 0.07),
        (0.19, 0.13, 0.08),
        (0.09, 0.08, 0.035),
        (0.13, 0.075, 0.04),
    ]
)


def add_sediment(roof, x, y, radius, is_moss=False):
    rng, decal = roof.rng, Decal(roof, x, y, radius, 1.3, roof.rng.uniform(0, 3), 130)
    density = (
        1 - decal.distance + 0.17 * decal.generate_noise(0.22, 0.85 if is_moss else 0.72)
    ) * decal.falloff
    coverage, clumps = smoothstep(0.35, 0.5, density), decal.generate_noise(0.04, 0.8)
    color = mix_colors(SOIL_COLOR, (0.1, 0.075, 0.045), smoothstep(-1, 2, clumps))
    if is_moss:
        color = mix_colors(
            color,
            (rng.uniform(0.05, 0.14), rng.uniform(0.11, 0.16), 0.02),
            smoothstep(0.3, 0.7, density + 0.12 * clumps),
        )
    decal.add_surface(
        coverage * np.exp(0.3 * clumps) * (0.014 if is_moss else 0.005),
        color,
        0.75 * coverage + 0.25 * smoothstep(0.05, 0.4, density),
        (coverage > 0.5) * DEBRIS,
    )


def add_leaves(roof, x, y, spread, count, pile_height=0.03):
    """Scatter leaves and twigs with standard deviation spread, a scalar or an (x, y) pair."""
    rng = roof.rng
    along, across = np.linspace(-1, 1, int(6 * roof.detail) + 1), np.array([-1, 0, 1])[:, None]
    brightness = rng.uniform(0.6, 1.15)
    for index in range(count):
        offset = rng.normal(size=2) * (2 if index % 9 == 0 else 1)
        limits = np.array((roof.width, roof.depth)) - 0.1
        center = limits - np.abs(limits - 0.1 - np.abs(offset * spread + (x, y) - 0.1))
        origin = (*center, 0.006 + pile_height * rng.random() * np.exp(-offset @ offset / 2))
        size, angle = rng.uniform(0.018, 0.052), rng.uniform(0, 6.28)
        if index % 22 == 21:
            path = stack_channels(
                np.linspace(-4, 4, 7) * size,
                rng.normal(0, 0.01, 7).cumsum(),
                rng.uniform(0, 0.012, 7),
            )
            roof.mesh.add_tube(
                "matte",
                rotate_points(path, angle) + origin,
                np.linspace(0.09, 0.04, 7) * size,
                (0.07, 0.05, 0.035),
                DEBRIS,
            )
            continue
        outline = (
            (1 - along**2)
            * (1 - 0.3 * along)
            * rng.uniform(0.3, 0.7)
            * rng.uniform(0.78, 1.15, along.shape)
        )
        height = (
            np.abs(across) * outline * rng.uniform(0, 0.6)
            + rng.uniform(-0.2, 0.45) * along**2
            + rng.normal(0, 0.2) * along
            + rng.normal(0, 0.3) * across * outline
        )
        vertices = (
            rotate_points(
                stack_channels(along, across * outline, height - height.min()) * size, angle
            )
            + origin
        )
        roof.mesh.add_grid(
            "matte", vertices, rng.choice(LEAF_COLORS) * brightness * rng.uniform(0.7, 1.2), DEBRIS
        )


def add_weed(roof, x, y, height):
    rng, progress = roof.rng, np.linspace(0, 1, 7)
    blade_width, color = (
        rng.choice([0.002, 0.003, 0.009]),
        np.array((rng.uniform(0.07, 0.2), 0.2, 0.04)),
    )
    for _ in range(rng.integers(25, 70)):
        length, lean = height * rng.uniform(0.4, 1), rng.uniform(0.1, 1)
        vertices = stack_channels(
            length * lean * progress**1.7,
            np.array([[-1], [1]]) * blade_width * np.sin(0.3 + 2.8 * progress),
            length * (progress - 0.6 * lean * progress**3),
        )
        roof.mesh.add_grid(
            "matte",
            rotate_points(vertices, rng.uniform(0, 6.28)) + (*rng.normal((x, y), height * 0.1), 0),
            color * rng.uniform(0.5, 1.3),
            DEBRIS,
        )


def add_litter(roof, x, y):
    rng = roof.rng
    for _ in range(rng.integers(1, 7)):
        origin, angle = (*rng.normal((x, y), 0.25), 0.004), rng.uniform(0, 6.28)
        if rng.random() < 0.5:
            roof.mesh.add_box(
                "matte",
                origin,
                rng.uniform((0.05, 0.03, 0.01), (0.6, 0.12, 0.06)),
                np.array((0.35, 0.26, 0.17)) * rng.uniform(0.3, 1.3),
                angle,
                DEBRIS,
            )
        else:
            u, v = np.meshgrid(*[np.linspace(-1, 1, 6)] * 2)
            vertices = (
                stack_channels(u, v * 0.7, 0.3) + rng.normal(0, 0.14, (6, 6, 3))
            ) * rng.uniform(0.04, 0.16)
            roof.mesh.add_grid(
                "glass",
                rotate_points(vertices, angle) + origin,
                mix_colors(rng.random(3) ** 2, [rng.random()] * 3, rng.random() ** 0.4) * 0.8,
                DEBRIS,
                shading="flat",
            )
