"""Export a checkpoint as an ONNX model that outputs probabilities."""

import argparse
import json
from pathlib import Path

import onnx
import torch
from network import RoofNetwork
from samples import CHANNEL_NAMES


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint", type=Path)
    parser.add_argument("model_path", type=Path)
    arguments = parser.parse_args()
    network = RoofNetwork(len(CHANNEL_NAMES))
    network.load_state_dict(torch.load(arguments.checkpoint))
    torch.onnx.export(
        torch.nn.Sequential(network, torch.nn.Sigmoid()).eval(),
        (torch.zeros(2, 3, 288, 384),),
        arguments.model_path,
        input_names=["images"],
        output_names=["probabilities"],
        dynamic_axes={"images": {0: "batch", 2: "height", 3: "width"}},
        # The dynamo exporter stores stack traces, with local paths, in the model.
        dynamo=False,
    )
    model = onnx.load(arguments.model_path)
    onnx.helper.set_model_props(model, {"channels": json.dumps(CHANNEL_NAMES)})
    onnx.save(model, arguments.model_path)


if __name__ == "__main__":
    main()
