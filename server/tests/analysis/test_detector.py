"""Checks the bundled model's input and output handling. training/calibrate.py measures accuracy."""

import pytest
from PIL import Image

from parapet.analysis.detector import MODEL_PATH, OnnxDetector
from tests.support.files import build_image, encode_image
from tests.support.samples import DEMO_PHOTO_DIRECTORY


@pytest.fixture(scope="module")
def onnx_detector():
    return OnnxDetector()


def test_model_is_at_most_10_megabytes():
    assert MODEL_PATH.stat().st_size <= 10_000_000


@pytest.mark.parametrize(
    ("file_name", "expected_label"),
    [
        ("ponding.jpg", "ponding_water"),
        ("rusted-coping.jpg", "rust"),
        ("blocked-drain.jpg", "debris"),
        ("split.jpg", "crack"),
        ("open-lap-1.jpg", "membrane_break"),
        ("puncture.jpg", "membrane_break"),
        ("blister.jpg", "blister"),
    ],
)
def test_channels_map_to_their_labels(onnx_detector, file_name, expected_label):
    detections = onnx_detector.detect_defects(DEMO_PHOTO_DIRECTORY / file_name)

    assert expected_label in detections[0].likely_labels


def test_region_refers_to_the_upright_photo(onnx_detector, tmp_path):
    upright_path, rotated_path = DEMO_PHOTO_DIRECTORY / "rusted-coping.jpg", tmp_path / "rotated"
    with Image.open(upright_path) as image:
        rotated_image = image.transpose(Image.Transpose.ROTATE_90)
    rotated_path.write_bytes(encode_image(rotated_image, orientation=6, quality=95))

    region = onnx_detector.detect_defects(rotated_path)[0].region

    assert region == pytest.approx(onnx_detector.detect_defects(upright_path)[0].region, abs=0.05)


@pytest.mark.parametrize(
    ("size", "mode"),
    [((1, 1), "RGB"), ((4000, 20), "RGB"), ((480, 640), "L"), ((640, 480), "CMYK")],
)
def test_blank_photo_of_any_shape_has_no_detections(onnx_detector, tmp_path, size, mode):
    path = tmp_path / "blank"
    path.write_bytes(build_image(size, mode=mode))

    assert onnx_detector.detect_defects(path) == []
