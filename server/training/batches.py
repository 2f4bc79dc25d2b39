"""Draws training batches from the weighted sources."""

import compositing
import cv2
import numpy as np
import overlays
import torch
from augmentation import apply_camera_effects, crop_sample
from network import OUTPUT_STRIDE
from samples import CLASS_INDICES, IGNORE_INDEX, SOURCES, Sample

# An output cell is fully positive at this coverage, so that thin cracks survive downsampling.
FULL_COVERAGE = {"crack": 0.15, "membrane_break": 0.2}
DEFAULT_FULL_COVERAGE = 0.5
# The roof channel rejects scenery. At full weight, the defect channels ignore all real textures.
OFF_ROOF_WEIGHT = 0.3
RECOLOR_PROBABILITY = 0.35
SCENERY_SOURCE_NAMES = ["scenery", "site-scenery"]
REAL_DEFECT_SOURCE_NAMES = ["standing-water", "pavement-cracks", "peeling-coatings", "leaf-litter"]
# Rows of (probability, function, sources of the second crop), applied in order.
COMPOSITING_STEPS = [
    (0.3, overlays.add_surface_texture, ["surface-textures"]),
    (0.55, compositing.replace_background, SCENERY_SOURCE_NAMES),
    (0.07, overlays.peel_coating, ["surface-textures"]),
    (0.14, compositing.add_puddle, SCENERY_SOURCE_NAMES),
    (0.11, overlays.add_defect_texture, ["defect-textures"]),
    (0.13, compositing.paste_defect, REAL_DEFECT_SOURCE_NAMES),
    (0.02, compositing.paste_litter, ["taco-debris"]),
    (0.07, compositing.paste_obstacle, SCENERY_SOURCE_NAMES),
]
DISTRACTOR_STEPS = [(0.16, compositing.add_shadow), (0.08, compositing.add_straight_lines)]
# A roof is drawn this many additional times for each of these classes that it shows.
EXTRA_DRAW_COUNTS = {"ponding_water": 1, "crack": 1, "membrane_break": 2, "blister": 2}
# Above this coverage a crop shows no shoreline, and a dried pond looks like a sound membrane.
MAX_PONDING_COVERAGE = 0.85


def compute_coverage(selection: np.ndarray) -> np.ndarray:
    scale = 1 / OUTPUT_STRIDE
    return cv2.resize(
        selection.astype(np.float32), None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA
    )


def create_targets(sample: Sample) -> tuple[np.ndarray, np.ndarray]:
    """Return (targets, weights) per channel and output cell; unknown labels have weight 0."""
    targets, weights = [], []
    known_coverage = compute_coverage(sample.mask != IGNORE_INDEX)
    known_coverage *= 1 - (1 - OFF_ROOF_WEIGHT) * compute_coverage(sample.roof_mask == 0)
    for name, class_index in CLASS_INDICES.items():
        coverage = compute_coverage(sample.mask == class_index)
        targets.append(np.minimum(coverage / FULL_COVERAGE.get(name, DEFAULT_FULL_COVERAGE), 1))
        weights.append(coverage if name in sample.source.unlabelled_classes else known_coverage)
    targets.append(compute_coverage(sample.roof_mask == 1))
    weights.append(np.floor(compute_coverage(sample.roof_mask != IGNORE_INDEX)))
    return np.stack(targets), np.stack(weights)


def count_draws(sample: Sample) -> int:
    return 1 + sum(
        count
        for name, count in EXTRA_DRAW_COUNTS.items()
        if sample.source.is_composited and CLASS_INDICES[name] in sample.mask[::4, ::4]
    )


class BatchSampler:
    def __init__(
        self, samples_by_source: dict[str, list[Sample]], rng: np.random.Generator
    ) -> None:
        self.samples_by_source = {
            name: [sample for sample in samples for _ in range(count_draws(sample))]
            for name, samples in samples_by_source.items()
        }
        self.rng = rng

    def draw_crop(self, source_names: list[str]) -> Sample:
        weights = np.array([SOURCES[name].sampling_weight for name in source_names])
        samples = self.samples_by_source[self.rng.choice(source_names, p=weights / weights.sum())]
        return crop_sample(self.rng, samples[self.rng.integers(len(samples))])

    def draw_sample(self) -> Sample:
        sample = self.draw_crop(list(SOURCES))
        while (sample.mask == CLASS_INDICES["ponding_water"]).mean() > MAX_PONDING_COVERAGE:
            sample = self.draw_crop(list(SOURCES))
        if self.rng.random() < RECOLOR_PROBABILITY:
            compositing.recolor_surface(self.rng, sample)
        for probability, composite, source_names in COMPOSITING_STEPS:
            if sample.source.is_composited and self.rng.random() < probability:
                composite(self.rng, sample, self.draw_crop(source_names))
        for probability, add_distractor in DISTRACTOR_STEPS:
            if self.rng.random() < probability:
                add_distractor(self.rng, sample)
        sample.image = apply_camera_effects(self.rng, sample.image)
        return sample

    def draw_batch(self, batch_size: int) -> tuple[torch.Tensor, torch.Tensor, torch.Tensor]:
        """Return (images, targets, weights), each with shape (batch, channel, row, column)."""
        samples = [self.draw_sample() for _ in range(batch_size)]
        targets, weights = zip(*map(create_targets, samples), strict=True)
        images = (
            torch.from_numpy(np.stack([sample.image for sample in samples]))
            .permute(0, 3, 1, 2)
            .float()
        )
        return images, torch.from_numpy(np.stack(targets)), torch.from_numpy(np.stack(weights))
