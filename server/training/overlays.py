"""Covers parts of a roof with real textures, for defects that the renderer does not model.

Each function modifies sample in place. All crops have the size CROP_SIZE.
"""

import cv2
import numpy as np
from augmentation import CROP_SIZE
from compositing import blend_images
from samples import CLASS_INDICES, Sample

TEXTURE_SIDE_PX = 256


def create_ground_homography(rng: np.random.Generator) -> np.ndarray:
    """Return the mapping from a crop to a tiled texture that lies on a horizontal plane."""
    far_width = rng.uniform(1, 2.2)
    depth = far_width**1.3
    corners = np.array([(-far_width, -depth), (far_width, -depth), (1, depth), (-1, depth)])
    rotation = cv2.getRotationMatrix2D((0, 0), rng.uniform(0, 360), rng.uniform(60, 130))[:, :2]
    crop_corners = np.array([(0, 0), (1, 0), (1, 1), (0, 1)]) * CROP_SIZE
    return cv2.getPerspectiveTransform(
        np.float32(crop_corners), np.float32(corners @ rotation + TEXTURE_SIDE_PX / 2)
    )


def project_texture(texture: np.ndarray, homography: np.ndarray) -> np.ndarray:
    flags = cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP
    return cv2.warpPerspective(
        texture, homography, CROP_SIZE, flags=flags, borderMode=cv2.BORDER_REFLECT
    )


def choose_patches(rng: np.random.Generator, sample: Sample, homography: np.ndarray) -> np.ndarray:
    """Return a mask of jagged patches or streaks on the sound part of the roof."""
    persistence, elongation = rng.uniform(0.55, 0.85), rng.choice([1, 1, 1, 5])
    noise = rng.standard_normal((3, 3 * elongation), np.float32)
    for octave in range(1, 6):
        size = (3 * 2**octave * elongation, 3 * 2**octave)
        noise = cv2.resize(noise, size, interpolation=cv2.INTER_CUBIC)
        noise += rng.standard_normal(size[::-1], np.float32) * persistence**octave
    noise = project_texture(cv2.resize(noise, (TEXTURE_SIDE_PX,) * 2), homography)
    rows = np.linspace(0, 1, CROP_SIZE[1], dtype=np.float32)[:, None]
    # The mean height of the roof edge. If no background shows, the edge is just above the crop.
    edge_row = (sample.roof_mask == 0).mean() or -0.2
    # Parapets and equipment are mostly just below that edge.
    noise -= 12 * np.maximum(edge_row + 0.25 - rows, 0)
    threshold = np.quantile(noise[::4, ::4], 1 - rng.uniform(0.2, 0.75) ** 2)
    return (noise > threshold) & (sample.roof_mask == 1) & (sample.mask == 0)


def label_patches(sample: Sample, is_patch: np.ndarray, class_index: int) -> None:
    is_labelled = cv2.morphologyEx(is_patch.astype(np.uint8), cv2.MORPH_CLOSE, np.ones((5, 5))) > 0
    sample.mask[is_labelled & (sample.mask == 0)] = class_index


def modulate_image(image: np.ndarray, pattern: np.ndarray, strength: float) -> np.ndarray:
    """Multiply image by the brightness of pattern relative to its mean."""
    brightness = cv2.cvtColor(pattern, cv2.COLOR_RGB2GRAY).astype(np.float32) + 1
    factor = 1 + (brightness / brightness.mean() - 1) * strength
    return cv2.multiply(image, cv2.merge([factor] * 3), dtype=cv2.CV_8U)


def add_surface_texture(rng: np.random.Generator, sample: Sample, surface: Sample) -> None:
    """Give the roof the grain and stains of a real, sound surface."""
    pattern = project_texture(surface.image, create_ground_homography(rng))
    textured = modulate_image(sample.image, pattern, rng.uniform(0.2, 1))
    sample.image = blend_images(sample.image, textured, sample.roof_mask == 1)


def add_defect_texture(rng: np.random.Generator, sample: Sample, texture: Sample) -> None:
    """Cover patches with texture, all of which has one class."""
    homography, class_index = create_ground_homography(rng), texture.mask[0, 0]
    is_patch = choose_patches(rng, sample, homography)
    overlay = project_texture(texture.image, homography)
    if class_index == CLASS_INDICES["crack"]:
        # Projection would shrink the cracks to less than a pixel.
        strength = rng.uniform(0.12, 0.3) * texture.image.mean() / (texture.image[..., 1].std() + 1)
        overlay, blur_size = modulate_image(sample.image, texture.image, strength), 11
    else:
        overlay = cv2.convertScaleAbs(overlay, alpha=rng.uniform(0.65, 1.3))
        overlay, blur_size = modulate_image(overlay, sample.image, 0.6), 3
    sample.image = blend_images(sample.image, overlay, is_patch, blur_size)
    label_patches(sample, is_patch, class_index)


def peel_coating(rng: np.random.Generator, sample: Sample, substrate: Sample) -> None:
    """Expose patches of substrate, with a lit edge and a shadow where the coating has lifted."""
    homography = create_ground_homography(rng)
    is_exposed = choose_patches(rng, sample, homography)
    overlay = modulate_image(project_texture(substrate.image, homography), sample.image, 0.6)
    roof_brightness = sample.image[CROP_SIZE[1] // 2 :: 4, ::4].mean()
    contrast = rng.uniform(25, 100) * (1 if roof_brightness < rng.uniform(70, 170) else -1)
    overlay = cv2.convertScaleAbs(
        overlay, alpha=max(roof_brightness + contrast, 25) / overlay.mean()
    )
    sample.image = blend_images(sample.image, overlay, is_exposed, int(rng.choice([1, 3])))
    is_shifted = np.roll(is_exposed, rng.choice([-1, 1, 1, 2]), 0)
    edge_strength = rng.uniform(0.2, 0.8)
    for is_edge, level in ((is_exposed & ~is_shifted, 10), (is_shifted & ~is_exposed, 235)):
        edge_color = np.full_like(sample.image, level)
        sample.image = blend_images(sample.image, edge_color, is_edge * edge_strength, 1)
    label_patches(sample, is_exposed, CLASS_INDICES["membrane_break"])
