"""Reads the convolution weights of the MobileNetV2 in Google's @mediapipe/objectron package.

The model is a TensorFlow Lite flatbuffer. Field indices are those of TensorFlow's schema.fbs.
"""

import hashlib
import tarfile
from pathlib import Path

import numpy as np
from flatbuffers import number_types
from flatbuffers.table import Table

PACKAGE_FILE_NAME = "mediapipe-objectron-0.4.1675468480.tgz"
ASSETS_MEMBER_NAME = "package/objectron_solution_packed_assets.data"
# From the file table in the package's objectron_solution_packed_assets_loader.js.
MODEL_OFFSET_BYTES = 184
# MediaPipe's build pins object_detection_ssd_mobilenetv2_oidv4_fp16.tflite to this digest.
MODEL_SHA256 = "d0a5255bf8c4f5a0bc4240741a76c41d5e939f7655078f945f50ab53a9375da6"

MODEL_SUBGRAPHS_FIELD, MODEL_BUFFERS_FIELD = 2, 4
SUBGRAPH_TENSORS_FIELD, SUBGRAPH_OPERATORS_FIELD = 0, 3
OPERATOR_INPUTS_FIELD, OPERATOR_OUTPUTS_FIELD = 1, 2
TENSOR_SHAPE_FIELD, TENSOR_BUFFER_FIELD, TENSOR_NAME_FIELD = 0, 2, 3
BUFFER_DATA_FIELD = 0


def get_vtable_offset(field_index: int) -> int:
    return 4 + 2 * field_index


def read_tables(table: Table, field_index: int) -> list[Table]:
    offset = table.Offset(get_vtable_offset(field_index))
    return [
        Table(table.Bytes, table.Indirect(table.Vector(offset) + 4 * index))
        for index in range(table.VectorLen(offset))
    ]


def read_array(table: Table, field_index: int, flags: type = number_types.Int32Flags) -> np.ndarray:
    return table.GetVectorAsNumpy(flags, table.Offset(get_vtable_offset(field_index)))


def is_encoder_tensor(tensor: Table) -> bool:
    name = tensor.String(tensor.Pos + tensor.Offset(get_vtable_offset(TENSOR_NAME_FIELD)))
    return name.startswith(b"FeatureExtractor/")


def read_model(package_path: Path) -> Table:
    with tarfile.open(package_path) as package:
        content = package.extractfile(ASSETS_MEMBER_NAME).read()[MODEL_OFFSET_BYTES:]
    digest = hashlib.sha256(content).hexdigest()
    if digest != MODEL_SHA256:
        raise ValueError(f"model in {package_path} has SHA-256 {digest}, expected {MODEL_SHA256}")
    return Table(content, int.from_bytes(content[:4], "little"))


def read_convolutions(package_path: Path, count: int) -> list[tuple[np.ndarray, np.ndarray]]:
    """Return (kernel, bias) of the first count convolutions, with batch normalisation folded in."""
    model = read_model(package_path)
    subgraph = read_tables(model, MODEL_SUBGRAPHS_FIELD)[0]
    buffers, tensors = (
        read_tables(model, MODEL_BUFFERS_FIELD),
        read_tables(subgraph, SUBGRAPH_TENSORS_FIELD),
    )
    inputs_by_output = {
        read_array(operator, OPERATOR_OUTPUTS_FIELD)[0]: read_array(operator, OPERATOR_INPUTS_FIELD)
        for operator in read_tables(subgraph, SUBGRAPH_OPERATORS_FIELD)
    }

    def read_constant(tensor_index: int) -> np.ndarray:
        """Return the float16 input of the DEQUANTIZE operator that outputs tensor_index."""
        tensor = tensors[inputs_by_output[tensor_index][0]]
        buffer_index = tensor.GetSlot(
            get_vtable_offset(TENSOR_BUFFER_FIELD), 0, number_types.Uint32Flags
        )
        data = read_array(buffers[buffer_index], BUFFER_DATA_FIELD, number_types.Uint8Flags)
        return (
            data.view(np.float16).astype(np.float32).reshape(read_array(tensor, TENSOR_SHAPE_FIELD))
        )

    # In the encoder, only a convolution has three inputs: features, kernel and bias.
    convolutions = [
        inputs
        for output, inputs in inputs_by_output.items()
        if len(inputs) == 3 and is_encoder_tensor(tensors[output])
    ][:count]
    return [(read_constant(kernel), read_constant(bias)) for _, kernel, bias in convolutions]
