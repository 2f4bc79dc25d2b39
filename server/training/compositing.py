"""Mixes real and rendered crops, so that looking real or rendered says nothing about the label.

Each function modifies sample in place. All crops have the size CROP_SIZE.
"""

import cv2
import numpy as np
from augmentation import CROP_SIZE
from samples import CLASS_INDICES, IGNORE_INDEX, Sample

# Neutral (twice), terracotta, tan, green and blue.
COATING_TINTS = [
    (1, 1, 1),
    (1, 1, 1),
    (1, 0.45, 0.32),
    (1, 0.72, 0.42),
    (0.45, 1, 0.72),
    (0.55, 0.75, 1),
]
COLORED_CLASS_INDICES = (CLASS_INDICES["rust"], CLASS_INDICES["debris"])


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
    if not is_background.any() and rng.random() < 0.35:
        left, middle, right = rng.uniform(0, 0.45, 3)
        is_background = create_polygon_mask(
            np.array([(0, 0), (0, left), (rng.random(), middle), (1, right), (1, 0)])
        )
    sample.image = blend_images(sample.image, scenery.image, is_background)
    sample.mask[is_background] = sample.roof_mask[is_background] = 0


def paste_litter(rng: np.random.Generator, sample: Sample, litter: Sample) -> None:
    is_litter = (litter.mask == CLASS_INDICES["debris"]) & (sample.roof_mask == 1)
    sample.image = blend_images(
        sample.image, cv2.convertScaleAbs(litter.image, alpha=rng.uniform(0.8, 1)), is_litter
    )
    sample.mask[is_litter] = CLASS_INDICES["debris"]


def paste_defect(rng: np.random.Generator, sample: Sample, defect: Sample) -> None:
    """Lay a real defect flat on the roof, tinted so that its surface matches the roof's."""
    scale = rng.uniform(0.4, 1.6) * np.array((1, rng.uniform(0.3, 0.8)))
    offset = (rng.uniform((0.15, 0.5), 0.85) - scale / 2) * CROP_SIZE
    matrix = np.column_stack([np.diag(scale), offset])
    outline = cv2.ellipse2Poly((500, 500), (480, 480), 0, 0, 360, 20) / 1000
    is_inside = create_polygon_mask(outline + rng.normal(0, 0.03, outline.shape))
    mask = cv2.warpAffine(defect.mask * is_inside, matrix, CROP_SIZE, flags=cv2.INTER_NEAREST)
    kernel = np.ones((7, 7), np.uint8)
    is_pasted = (cv2.dilate(mask, kernel) > 0) & (sample.roof_mask == 1) & (sample.mask == 0)
    is_border = (cv2.dilate(defect.mask, kernel) > 0) & (defect.mask == 0)
    if not is_pasted.any() or not is_border.any():
        return
    gain = (sample.image[is_pasted].mean(0) + 1) / (defect.image[is_border].mean(0) + 1)
    tinted = cv2.transform(defect.image, np.diag(gain))
    overlay = cv2.warpAffine(tinted, matrix, CROP_SIZE, borderMode=cv2.BORDER_REFLECT)
    sample.image = blend_images(sample.image, overlay, is_pasted, 7)
    sample.mask[is_pasted] = mask[is_pasted]


def paste_obstacle(rng: np.random.Generator, sample: Sample, scenery: Sample) -> None:
    """Cover part of the roof with an upright cut-out, as a wall, a person or equipment does."""
    corners = np.array([(-1, -1), (1, -1), (1, 1), (-1, 1)]) + rng.normal(0, (0.04, 0.2), (4, 2))
    is_covered = create_polygon_mask(
        corners * rng.uniform((0.08, 0.15), 0.35) + rng.uniform(0, (1, 0.5))
    )
    sample.image = blend_images(sample.image, scenery.image, is_covered)
    sample.mask[is_covered], sample.roof_mask[is_covered] = 0, IGNORE_INDEX


def add_ripples(rng: np.random.Generator, reflection: np.ndarray) -> np.ndarray:
    waves = rng.standard_normal((rng.integers(30, 90), rng.integers(8, 24)), np.float32)
    offsets = cv2.resize(waves, CROP_SIZE, interpolation=cv2.INTER_CUBIC)
    offsets *= rng.choice([0, 0, 2, 6, 15])
    rows, columns = np.indices(offsets.shape, np.float32)
    rippled = cv2.remap(
        reflection,
        columns + offsets / 3,
        rows + offsets,
        cv2.INTER_LINEAR,
        None,
        cv2.BORDER_REFLECT,
    )
    return cv2.blur(rippled, (int(rng.integers(1, 3)), int(rng.integers(1, 8))))


def add_puddle(rng: np.random.Generator, sample: Sample, scenery: Sample) -> None:
    """Darken an irregular area below the horizon and reflect the skyline or scenery in it."""
    if np.isin(sample.mask, COLORED_CLASS_INDICES).any():
        return
    rows = np.linspace(0, 1, CROP_SIZE[1], dtype=np.float32)[:, None]
    # The fraction of rows that show background. If none does, the horizon is far above the crop.
    horizon = (sample.roof_mask == 0).any(1).mean() or -1
    has_skyline = horizon > 0.1
    depth = (
        generate_ground_noise(rng)
        - rng.uniform(-0.8, 0.9)
        - 12 * np.maximum(horizon + 0.25 - rows, 0)
    )
    is_water = (depth > 0) & (sample.roof_mask == 1)
    is_wet = (depth > -rng.uniform(0, 0.15)) & (sample.roof_mask == 1)
    wet_image = blend_images(
        sample.image, cv2.convertScaleAbs(sample.image, alpha=rng.uniform(0.5, 0.9)), is_wet
    )
    if has_skyline:
        mirror_matrix = np.array([(1, 0, 0), (0, -1, 2 * (horizon + 0.1) * CROP_SIZE[1])])
        reflection = cv2.warpAffine(
            sample.image, mirror_matrix, CROP_SIZE, borderMode=cv2.BORDER_REFLECT
        )
    else:
        sky_color = np.array((rng.uniform(0.6, 1), 0.95, 1.1)) * rng.uniform(20, 120)
        color_matrix = np.column_stack([0.35 * np.eye(3) + 0.14, sky_color])
        reflection = cv2.transform(cv2.flip(scenery.image, 0), color_matrix)
    reflection = add_ripples(rng, reflection)
    sample.image = blend_images(
        wet_image, reflection, is_water * rng.uniform(0.55, 1) * (1 - rng.uniform(0, 0.6) * rows)
    )
    ponding_index = CLASS_INDICES["ponding_water"]
    sample.mask[is_water] = np.where(
        np.isin(sample.mask[is_water], (0, ponding_index)), ponding_index, IGNORE_INDEX
    )


def recolor_surface(rng: np.random.Generator, sample: Sample) -> None:
    """Make the surface white, black or coloured, unless its colour identifies a defect."""
    if np.isin(sample.mask, COLORED_CLASS_INDICES).any():
        return
    saturation = rng.random()
    tint = rng.choice(COATING_TINTS)[:, None] ** rng.uniform(0.4, 1.2) * rng.normal(1, 0.05, (3, 1))
    color_matrix = (saturation * np.eye(3) + (1 - saturation) / 3) * tint / tint.max()
    levels = 255 * np.linspace(0, 1, 256) ** np.exp(rng.uniform(-0.8, 0.6))
    recolored = cv2.LUT(cv2.transform(sample.image, color_matrix), levels.astype(np.uint8))
    sample.image = blend_images(sample.image, recolored, sample.roof_mask != 0)


def add_shadow(rng: np.random.Generator, sample: Sample) -> None:
    """Cast the shadow of a wall, railing or person, the most common lookalike of a wet area."""
    center = rng.random(2)
    is_shaded = create_polygon_mask(center + rng.normal(0, 0.35, (rng.integers(3, 7), 2)))
    is_shaded = is_shaded.astype(np.uint8)
    direction = rng.normal(0, 0.35, 2)
    for _ in range(rng.choice([0, 3, 8])):
        start = center + rng.normal(0, 0.15, 2)
        points = np.array([start, start + direction * rng.uniform(0.3, 1.5)]) * CROP_SIZE
        cv2.line(is_shaded, *points.astype(int).tolist(), 1, int(rng.choice([2, 4, 12, 28])))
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
