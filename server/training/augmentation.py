"""Random crops and camera effects."""

import cv2
import numpy as np
from samples import CLASS_INDICES, Sample

CROP_SIZE = (256, 224)


def choose_crop_center(
    rng: np.random.Generator, sample: Sample, half_size: np.ndarray
) -> np.ndarray:
    """Return an (x, y) that keeps the crop inside the image and near a defect or the roof."""
    size = np.array(sample.mask.shape[::-1])
    center = rng.uniform(0, size)
    coarse_mask = sample.mask[::3, ::3]
    class_indices = [index for index in CLASS_INDICES.values() if index in coarse_mask]
    points = np.argwhere(sample.roof_mask[::3, ::3] == 1)
    if class_indices and rng.random() < 0.6:
        points = np.argwhere(coarse_mask == rng.choice(class_indices))
    if len(points):
        center = rng.choice(points)[::-1] * 3 + rng.uniform(-0.7, 0.7, 2) * half_size
    margin = np.minimum(half_size, size / 2)
    return np.clip(center, margin, size - margin)


def crop_sample(rng: np.random.Generator, sample: Sample) -> Sample:
    scale = np.exp(rng.uniform(np.log(0.65), np.log(1.35)) + rng.normal(0, 0.06, 2))
    scale *= max(1, *(np.array(CROP_SIZE) / sample.mask.shape[::-1] / scale))
    center = choose_crop_center(rng, sample, np.array(CROP_SIZE) / 2 / scale)
    linear = (
        cv2.getRotationMatrix2D((0, 0), rng.normal(0, 5), 1)[:, :2]
        * scale
        * (rng.choice([-1, 1]), 1)
    )
    matrix = np.column_stack([linear, np.array(CROP_SIZE) / 2 - linear @ center])

    def warp_array(array: np.ndarray, interpolation: int) -> np.ndarray:
        return cv2.warpAffine(
            array, matrix, CROP_SIZE, flags=interpolation, borderMode=cv2.BORDER_REFLECT
        )

    return Sample(
        warp_array(sample.image, cv2.INTER_LINEAR),
        warp_array(sample.mask, cv2.INTER_NEAREST),
        warp_array(sample.roof_mask, cv2.INTER_NEAREST),
        sample.source,
    )


def apply_camera_effects(rng: np.random.Generator, image: np.ndarray) -> np.ndarray:
    """Randomise colour, tone, sharpness, noise and compression, which would reveal the source."""
    saturation = rng.uniform(0.65, 1.45)
    color_matrix = (saturation * np.eye(3) + (1 - saturation) / 3) * rng.normal(1, 0.02, (3, 1))
    levels = np.linspace(0, 1, 256) ** np.exp(rng.normal(0, 0.2))
    levels = (levels - 0.5) * rng.uniform(0.75, 1.25) + rng.normal(0.5, 0.04)
    image = cv2.LUT(cv2.transform(image, color_matrix), (levels.clip(0, 1) * 255).astype(np.uint8))
    if rng.random() < 0.6:
        sharpness = rng.uniform(-0.9, 1.2)
        image = cv2.addWeighted(
            image, 1 + sharpness, cv2.GaussianBlur(image, (3, 3), 0), -sharpness, 0
        )
    if rng.random() < 0.25:
        amplitude = int(rng.integers(3, 16))
        noise = cv2.cvtColor(
            rng.integers(amplitude, size=image.shape[:2], dtype=np.uint8), cv2.COLOR_GRAY2RGB
        )
        image = cv2.addWeighted(image, 1, noise, 1, -amplitude / 2)
    if rng.random() < 0.3:
        encoded = cv2.imencode(
            ".jpg", image, [cv2.IMWRITE_JPEG_QUALITY, int(rng.integers(45, 95))]
        )[1]
        image = cv2.imdecode(encoded, cv2.IMREAD_COLOR)
    return image
