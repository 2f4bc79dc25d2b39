"""Train the network on CPU for a fixed duration.

Single-threaded workers update shared weights without locks (Hogwild), so none waits for another.
"""

import argparse
import copy
import itertools
import time
from pathlib import Path

import cv2
import numpy as np
import torch
from batches import BatchSampler
from network import RoofNetwork
from optimizer import ConvolutionMuon
from samples import CHANNEL_NAMES, Sample, load_training_samples
from torch import Tensor
from torch.nn import functional

BATCH_SIZE = 16
WARMUP_STEP_COUNT = 30
CHECKPOINT_INTERVAL_STEPS = 50
CROSS_ENTROPY_WEIGHTS = {"ponding_water": 6.0, "roof": 2.0}
DEFAULT_CROSS_ENTROPY_WEIGHT = 8.0


def compute_losses(logits: Tensor, targets: Tensor, weights: Tensor) -> Tensor:
    """Return weighted cross-entropy plus batch Dice loss for each channel."""
    dimensions = (0, 2, 3)
    logits = logits.contiguous()
    cross_entropy = functional.binary_cross_entropy_with_logits(
        logits, targets, weights, reduction="none"
    )
    probabilities = logits.sigmoid() * weights
    intersection = (probabilities * targets).sum(dimensions)
    dice = 1 - (2 * intersection + 20) / ((probabilities + targets * weights).sum(dimensions) + 20)
    channel_weights = [
        CROSS_ENTROPY_WEIGHTS.get(name, DEFAULT_CROSS_ENTROPY_WEIGHT) for name in CHANNEL_NAMES
    ]
    return torch.tensor(channel_weights) * cross_entropy.mean(dimensions) + dice


def create_optimizers(network: RoofNetwork) -> list[torch.optim.Optimizer]:
    kernels, other_parameters = [], []
    for name, parameter in network.named_parameters():
        (kernels if parameter.ndim == 4 and "head" not in name else other_parameters).append(
            parameter
        )
    return [ConvolutionMuon(kernels, 0.01), torch.optim.Adam(other_parameters, 0.003)]


def save_checkpoint(network: RoofNetwork, path: Path) -> None:
    temporary_path = path.with_suffix(".partial")
    torch.save(network.state_dict(), temporary_path)
    temporary_path.replace(path)


def run_worker(
    worker_index: int,
    shared_network: RoofNetwork,
    samples_by_source: dict[str, list[Sample]],
    arguments: argparse.Namespace,
) -> None:
    sampler = BatchSampler(samples_by_source, np.random.default_rng([arguments.seed, worker_index]))
    network = copy.deepcopy(shared_network)
    parameter_pairs = list(zip(network.parameters(), shared_network.parameters(), strict=True))
    optimizers = create_optimizers(shared_network)
    start_time, recent_losses = time.monotonic(), []
    for step in itertools.count(1):
        remaining_fraction = 1 - (time.monotonic() - start_time) / (arguments.minutes * 60)
        if remaining_fraction <= 0:
            break
        for parameter, shared_parameter in parameter_pairs:
            parameter.data.copy_(shared_parameter.data)
        images, targets, weights = sampler.draw_batch(BATCH_SIZE)
        losses = compute_losses(network(images), targets, weights)
        losses.sum().backward()
        torch.nn.utils.clip_grad_norm_(network.parameters(), 5)
        for parameter, shared_parameter in parameter_pairs:
            shared_parameter.grad, parameter.grad = parameter.grad, None
        rate_factor = min(
            1, step / WARMUP_STEP_COUNT, remaining_fraction / arguments.decay_fraction
        )
        for optimizer in optimizers:
            optimizer.param_groups[0]["lr"] = optimizer.defaults["lr"] * rate_factor
            optimizer.step()
        recent_losses.append(losses.detach().numpy())
        if worker_index == 0 and step % CHECKPOINT_INTERVAL_STEPS == 0:
            save_checkpoint(network, arguments.checkpoint)
            print(
                time.strftime("%X"),
                "step",
                step,
                "losses",
                np.mean(recent_losses, 0).round(2),
                flush=True,
            )
            recent_losses.clear()
    if worker_index == 0:
        save_checkpoint(network, arguments.checkpoint)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument(
        "checkpoint", type=Path, help="training resumes from this file if it exists"
    )
    parser.add_argument("--minutes", type=float, default=60)
    parser.add_argument("--workers", type=int, default=4)
    parser.add_argument(
        "--decay-fraction", type=float, default=0.7, help="final part with a falling learning rate"
    )
    parser.add_argument("--seed", type=int, default=0)
    arguments = parser.parse_args()
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    cv2.setNumThreads(0)
    torch.manual_seed(arguments.seed)
    network = RoofNetwork(len(CHANNEL_NAMES)).to(memory_format=torch.channels_last)
    if arguments.checkpoint.exists():
        network.load_state_dict(torch.load(arguments.checkpoint))
    worker_arguments = (
        network.share_memory(),
        load_training_samples(arguments.data_directory),
        arguments,
    )
    torch.multiprocessing.start_processes(
        run_worker, worker_arguments, arguments.workers, start_method="fork"
    )


if __name__ == "__main__":
    main()
