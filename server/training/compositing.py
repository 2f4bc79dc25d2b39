"""Mixes real and rendered crops, so that looking real or rendered says nothing about the label.

Each function modifies sample in place. All crops have the size CROP_SIZE.
"""

import cv2
import numpy as np
from augmentation import CROP_SIZE
from samples import CLASS_INDICES, IGNORE_INDEX, Sample


def blend_images(
    base: np.ndarray, overlay: np.ndarray, opacity: np.ndarray, blur_size: int = 3
) -> np.ndarray:
    opacity = cv2.GaussianBlur(opacity.astype(np.float32), (blur_size, blur_size), 0)
    return cv2.blendLinear(base, overlay, 1 - opacity, opacity)


def create_polygon_mask(points: np.ndarray) -> np.ndarray:
    """Rasterise points given as fractions of the crop's width and height."""
    return (
        cv2.fillPoly(
            np.zeros(CROP_SIZE[::-1], np.uint8), [(points * CROP_SIZE).astype(np.int32)], 1
        )
        > 0
    )


def generate_ground_noise(rng: np.random.Generator) -> np.ndarray:
    """Return fractal noise that is foreshortened like a horizontal surface."""
    foreshortening, persistence = rng.uniform(1, 3), rng.uniform(0.25, 0.5)
    noise = np.zeros(CROP_SIZE[::-1], np.float32)
    for octave in range(5):
        shape = (int(2 ** (octave + 1) * foreshortening), 2 ** (octave + 1) + 1)
        values = rng.standard_normal(shape, np.float32) * persistence**octave
        noise += cv2.resize(values, CROP_SIZE, interpolation=cv2.INTER_CUBIC)
    return noise


def replace_background(rng: np.random.Generator, sample: Sample, scenery: Sample) -> None:
    """Show scenery beyond the roof; a crop without a roof edge sometimes gets one."""
    is_background = sample.roof_mask == 0
    if not is_background.any() and rng.random() < 0.25:
        left, middle, right = rng.uniform(0, 0.45, 3)
        is_background = create_polygon_mask(
            np.array([(0, 0), (0, left), (rng.random(), middle), (1, right), (1, 0)])
        )
    sample.image = blend_images(sample.image, scenery.image, is_background)
    sample.mask[is_background] = sample.roof_mask[is_background] = 0


def add_surface_texture(rng: np.random.Generator, sample: Sample, surface: Sample) -> None:
    """Modulate the roof with the grain of a real surface, if that surface is sound."""
    if surface.mask.any():
        return
    grain = (surface.image.astype(np.float32) + 1) / (np.float32(cv2.mean(surface.image)[:3]) + 1)
    textured = cv2.convertScaleAbs(sample.image * (1 + (grain - 1) * rng.uniform(0.5, 1.6)))
    sample.image = blend_images(sample.image, textured, sample.roof_mask == 1)


def paste_litter(rng: np.random.Generator, sample: Sample, litter: Sample) -> None:
    is_litter = (litter.mask == CLASS_INDICES["debris"]) & (sample.roof_mask == 1)
    sample.image = blend_images(
        sample.image, cv2.convertScaleAbs(litter.image, alpha=rng.uniform(0.8, 1)), is_litter
    )
    sample.mask[is_litter] = CLASS_INDICES["debris"]


def paste_obstacle(rng: np.random.Generator, sample: Sample, scenery: Sample) -> None:
    """Cover part of the roof with an upright cut-out, as a wall, a person or equipment does."""
    corners = np.array([(-1, -1), (1, -1), (1, 1), (-1, 1)]) + rng.normal(0, (0.04, 0.2), (4, 2))
    is_covered = create_polygon_mask(
        corners * rng.uniform((0.08, 0.15), 0.35) + rng.uniform(0, (1, 0.5))
    )
    sample.image = blend_images(sample.image, scenery.image, is_covered)
    sample.mask[is_covered], sample.roof_mask[is_covered] = 0, IGNORE_INDEX


def add_puddle(rng: np.random.Generator, sample: Sample, scenery: Sample) -> None:
    """Darken an irregular area below the horizon and reflect scenery in it."""
    if np.isin(sample.mask, (CLASS_INDICES["rust"], CLASS_INDICES["debris"])).any():
        return
    rows = np.linspace(0, 1, CROP_SIZE[1], dtype=np.float32)[:, None]
    horizon = (sample.roof_mask == 0).any(1).mean() or -1
    depth = (
        generate_ground_noise(rng)
        - rng.uniform(-1, 0.9)
        - 12 * np.maximum(horizon + 0.25 - rows, 0)
    )
    is_water = (depth > 0) & (sample.roof_mask == 1)
    is_wet = (depth > -rng.uniform(0, 0.15)) & (sample.roof_mask == 1)
    wet_image = blend_images(
        sample.image, cv2.convertScaleAbs(sample.image, alpha=rng.uniform(0.5, 0.9)), is_wet
    )
    reflection = cv2.blur(
        cv2.flip(scenery.image, 0), (int(rng.integers(1, 4)), int(rng.integers(2, 12)))
    )
    sky_color = np.array((rng.uniform(0.6, 1), 0.95, 1.1)) * rng.uniform(20, 120)
    reflection = cv2.transform(reflection, np.column_stack([0.35 * np.eye(3) + 0.14, sky_color]))
    sample.image = blend_images(
        wet_image, reflection, is_water * rng.uniform(0.35, 1) * (1 - rng.uniform(0.1, 0.7) * rows)
    )
    ponding_index = CLASS_INDICES["ponding_water"]
    sample.mask[is_water] = np.where(
        np.isin(sample.mask[is_water], (0, ponding_index)), ponding_index, IGNORE_INDEX
    )


def add_shadow(rng: np.random.Generator, sample: Sample) -> None:
    """Cast a straight-edged shadow, which is the most common lookalike of a wet area."""
    is_shaded = create_polygon_mask(rng.random(2) + rng.normal(0, 0.45, (rng.integers(3, 7), 2)))
    attenuation = rng.uniform(0.35, 0.75) * (1 + rng.uniform(0, 0.2) * np.array((-1, 0, 1.4)))
    shaded_image = cv2.transform(sample.image, np.diag(attenuation))
    sample.image = blend_images(sample.image, shaded_image, is_shaded, int(rng.choice([3, 5, 9])))


def add_straight_lines(rng: np.random.Generator, sample: Sample) -> None:
    """Draw dark lines, as of sound laps, flashing and cables, which resemble open seams."""
    color = [int(rng.integers(5, 70))] * 3
    for _ in range(rng.integers(1, 4)):
        center, angle = rng.random(2) * CROP_SIZE, rng.uniform(0, np.pi)
        offset = np.array((np.cos(angle), np.sin(angle))) * CROP_SIZE[0]
        start, end = (center - offset).astype(int), (center + offset * rng.random()).astype(int)
        thickness = int(rng.choice([1, 1, 2, 4, 7]))
        cv2.line(sample.image, start.tolist(), end.tolist(), color, thickness, cv2.LINE_AA)
