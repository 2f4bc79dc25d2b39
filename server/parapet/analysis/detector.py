"""Runs the segmentation model that training/export.py writes."""

import json
from functools import cached_property
from pathlib import Path
from typing import Protocol

import numpy as np
import onnxruntime
from PIL import Image

from parapet.analysis.regions import Detection, Thresholds, find_candidates, select_detections
from parapet.services.media.images import open_upright_image

MODEL_PATH = Path(__file__).with_name("roof_defects.onnx")
INPUT_LONG_SIDE_PX = 512
INPUT_SIDE_MULTIPLE = 32


class Detector(Protocol):
    def detect_defects(self, photo_path: Path) -> list[Detection]: ...


class OnnxDetector:
    """Loads the model on first use, so only the worker holds it in memory."""

    def __init__(self, model_path: Path = MODEL_PATH) -> None:
        self.model_path = model_path
        self.thresholds_path = model_path.with_suffix(".thresholds.json")

    @cached_property
    def thresholds(self) -> Thresholds:
        return Thresholds(**json.loads(self.thresholds_path.read_text()))

    def detect_defects(self, photo_path: Path) -> list[Detection]:
        candidates = find_candidates(self.predict_probabilities(photo_path))
        return select_detections(candidates, self.thresholds)

    def predict_probabilities(self, photo_path: Path) -> dict[str, np.ndarray]:
        output = self._run_model(open_upright_image(photo_path, INPUT_LONG_SIDE_PX))
        channel_names = json.loads(self._session.get_modelmeta().custom_metadata_map["channels"])
        return dict(zip(channel_names, output, strict=True))

    @cached_property
    def _session(self) -> onnxruntime.InferenceSession:
        options = onnxruntime.SessionOptions()
        options.intra_op_num_threads = 1  # The API's processes share the worker's cores.
        return onnxruntime.InferenceSession(
            self.model_path, options, providers=["CPUExecutionProvider"]
        )

    def _run_model(self, image: Image.Image) -> np.ndarray:
        """Return the mean for image and its mirror image, with shape (channel, row, column)."""
        scale = INPUT_LONG_SIDE_PX / max(image.size) / INPUT_SIDE_MULTIPLE
        width, height = (max(1, round(side * scale)) * INPUT_SIDE_MULTIPLE for side in image.size)
        pixels = np.asarray(image.resize((width, height)), np.float32).transpose(2, 0, 1)
        (outputs,) = self._session.run(None, {"images": np.stack([pixels, pixels[..., ::-1]])})
        return (outputs[0] + outputs[1][..., ::-1]) / 2
