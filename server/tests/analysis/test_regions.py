import numpy as np
import pytest

from parapet.analysis.regions import Region, find_candidates, select_detections


def build_map(*rectangles):
    """Each rectangle is (column, row, width, height, probability) on a 100 x 50 grid."""
    probabilities = np.zeros((50, 100), np.float32)
    for column, row, width, height, probability in rectangles:
        probabilities[row : row + height, column : column + width] = probability
    return probabilities


def detect_regions(**maps):
    candidates = find_candidates({"roof": build_map((0, 0, 100, 50, 1)), **maps})
    return select_detections(candidates, {"rust": 0.7})


def test_region_is_a_fraction_of_the_photo():
    (detection,) = detect_regions(rust=build_map((10, 10, 30, 20, 0.9)))

    assert detection.region == Region(0.1, 0.2, 0.3, 0.4)


def test_neighbouring_regions_are_merged():
    (detection,) = detect_regions(rust=build_map((10, 10, 5, 5, 0.9), (19, 10, 6, 5, 0.9)))

    assert detection.region == Region(0.1, 0.2, 0.15, 0.1)


def test_region_outside_the_roof_is_dropped():
    roof = build_map((0, 25, 100, 25, 1))

    assert detect_regions(rust=build_map((10, 2, 10, 10, 0.99)), roof=roof) == []


def test_region_below_the_threshold_is_dropped():
    assert detect_regions(rust=build_map((10, 10, 10, 10, 0.65))) == []


def test_region_of_four_cells_has_half_the_confidence():
    maps = {"roof": build_map((0, 0, 100, 50, 1)), "rust": build_map((10, 10, 2, 2, 0.9))}

    assert find_candidates(maps)[0].confidence == pytest.approx(0.45)


def test_region_excludes_cells_below_half_of_its_peak():
    (detection,) = detect_regions(rust=build_map((0, 0, 60, 40, 0.4), (10, 10, 30, 20, 0.9)))

    assert detection.region == Region(0.1, 0.2, 0.3, 0.4)


def test_class_without_a_threshold_is_dropped():
    assert detect_regions(blister=build_map((10, 10, 10, 10, 0.99))) == []


def test_region_inside_another_of_its_class_is_dropped():
    rust = build_map((0, 0, 60, 4, 0.9), (0, 0, 4, 40, 0.9), (30, 20, 5, 5, 0.8))

    assert [item.region for item in detect_regions(rust=rust)] == [Region(0, 0, 0.6, 0.8)]


def test_only_the_three_most_confident_regions_are_kept():
    rust = build_map(*[(index * 20, 10, 8, 20, 0.75 + index * 0.05) for index in range(5)])

    assert [detection.region.x for detection in detect_regions(rust=rust)] == [0.8, 0.6, 0.4]
