import numpy as np
import pytest

from parapet.analysis.regions import Region, Thresholds, find_candidates, select_detections


def build_map(*rectangles):
    """Each rectangle is (column, row, width, height, probability) on a 100 x 50 grid."""
    probabilities = np.zeros((50, 100), np.float32)
    for column, row, width, height, probability in rectangles:
        probabilities[row : row + height, column : column + width] = probability
    return probabilities


def detect_regions(**maps):
    candidates = find_candidates({"roof": build_map((0, 0, 100, 50, 1)), **maps})
    return select_detections(candidates, Thresholds(0.5, {"rust": 0.7}))


def test_region_is_a_fraction_of_the_photo():
    (detection,) = detect_regions(rust=build_map((10, 10, 30, 20, 0.9)))

    assert detection.region == pytest.approx(Region(0.1, 0.2, 0.3, 0.4), abs=0.045)


def test_neighbouring_fragments_are_one_region():
    (detection,) = detect_regions(rust=build_map((10, 10, 10, 20, 0.9), (22, 10, 10, 20, 0.9)))

    assert detection.region.w == pytest.approx(0.22, abs=0.025)


def test_region_outside_the_roof_is_dropped():
    roof = build_map((0, 25, 100, 25, 1))

    assert detect_regions(rust=build_map((10, 2, 20, 15, 0.99)), roof=roof) == []


def test_region_below_the_damage_threshold_is_dropped():
    assert detect_regions(rust=build_map((10, 10, 20, 20, 0.45))) == []


def test_speck_is_dropped():
    assert detect_regions(rust=build_map((10, 10, 2, 2, 0.99))) == []


def test_classes_that_are_each_too_weak_flag_an_area_together():
    weak_map = build_map((10, 10, 20, 20, 0.35))

    assert len(detect_regions(rust=weak_map, crack=weak_map)) == 1


def test_region_excludes_a_weak_surrounding():
    (detection,) = detect_regions(rust=build_map((0, 0, 80, 50, 0.3), (10, 10, 30, 20, 0.9)))

    assert detection.region == pytest.approx(Region(0.1, 0.2, 0.3, 0.4), abs=0.045)


@pytest.mark.parametrize(
    ("label", "probability", "expected_label"),
    [("rust", 0.95, "rust"), ("rust", 0.6, "unclassified"), ("blister", 0.99, "unclassified")],
)
def test_region_is_named_only_from_its_class_threshold(label, probability, expected_label):
    (detection,) = detect_regions(**{label: build_map((10, 10, 30, 20, probability))})

    assert detection.label == expected_label


def test_likely_labels_are_the_three_most_probable_classes():
    probabilities = {"blister": 0.1, "crack": 0.4, "debris": 0.2, "membrane_break": 0.6}
    maps = {label: build_map((10, 10, 30, 20, value)) for label, value in probabilities.items()}

    (detection,) = detect_regions(**maps)

    assert detection.likely_labels == ["membrane_break", "crack", "debris"]


def test_region_inside_another_is_dropped_whatever_its_class():
    rust = build_map((0, 0, 80, 10, 0.9), (0, 0, 10, 50, 0.9))

    assert len(detect_regions(rust=rust, crack=build_map((40, 25, 14, 14, 0.8)))) == 1


def test_only_the_three_most_confident_regions_are_kept():
    rust = build_map(*[(4 + index * 19, 10, 10, 20, 0.75 + index * 0.05) for index in range(5)])

    left_edges = [detection.region.x for detection in detect_regions(rust=rust)]

    assert left_edges == pytest.approx([0.8, 0.61, 0.42], abs=0.02)
