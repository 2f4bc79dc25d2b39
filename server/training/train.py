"""Train the network on CPU for a fixed number of steps.

Single-threaded workers update shared weights without locks (Hogwild), so none waits for another.
The result is determined by the seed only with one worker.
"""

import argparse
import copy
import time
from pathlib import Path

import cv2
import numpy as np
import torch
from batches import BatchSampler
from network import RoofNetwork
from optimizer import ConvolutionMuon
from pretrained import PACKAGE_FILE_NAME
from samples import CHANNEL_NAMES, Sample, load_training_samples
from torch import Tensor
from torch.nn import functional
from torch.optim import swa_utils

BATCH_SIZE = 12
WARMUP_STEP_COUNT = 30
CHECKPOINT_INTERVAL_STEPS = 50
# A checkpoint holds the moving average of the weights, which is more accurate than the last ones.
AVERAGE_DECAY = 0.998
CROSS_ENTROPY_WEIGHTS = {"ponding_water": 5.0, "roof": 2.0}
DEFAULT_CROSS_ENTROPY_WEIGHT = 6.0


def compute_losses(logits: Tensor, targets: Tensor, weights: Tensor) -> Tensor:
    """Return weighted cross-entropy plus Dice loss for each channel.

    Half of the Dice loss is averaged over crops, so that a small defect counts like a large one.
    """
    logits = logits.contiguous()
    cross_entropy = functional.binary_cross_entropy_with_logits(
        logits, targets, weights, reduction="none"
    )
    probabilities = logits.sigmoid() * weights
    intersections = (probabilities * targets).sum((2, 3))
    target_areas = (targets * weights).sum((2, 3))
    total_areas = probabilities.sum((2, 3)) + target_areas
    batch_dice = 1 - (2 * intersections.sum(0) + 20) / (total_areas.sum(0) + 20)
    is_positive = target_areas >= 2
    crop_dice = (1 - 2 * intersections / (total_areas + 1)) * is_positive
    dice = (batch_dice + crop_dice.sum(0) / is_positive.sum(0).clamp(min=2)) / 2
    channel_weights = [
        CROSS_ENTROPY_WEIGHTS.get(name, DEFAULT_CROSS_ENTROPY_WEIGHT) for name in CHANNEL_NAMES
    ]
    return torch.tensor(channel_weights) * cross_entropy.mean((0, 2, 3)) + dice


def create_optimizers(network: RoofNetwork) -> list[torch.optim.Optimizer]:
    encoder_parameters, decoder_kernels, other_parameters = [], [], []
    for name, parameter in network.named_parameters():
        if name.startswith("encoder."):
            encoder_parameters.append(parameter)
        elif parameter.ndim == 4 and "head" not in name:
            decoder_kernels.append(parameter)
        else:
            other_parameters.append(parameter)
    return [
        torch.optim.Adam(encoder_parameters, lr=0.003),
        ConvolutionMuon(decoder_kernels, learning_rate=0.006),
        torch.optim.Adam(other_parameters, lr=0.002),
    ]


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
    average = swa_utils.AveragedModel(
        network, multi_avg_fn=swa_utils.get_ema_multi_avg_fn(AVERAGE_DECAY), use_buffers=True
    )
    step_count, recent_losses = arguments.steps // arguments.workers, []
    for step in range(1, step_count + 1):
        remaining_fraction = 1 - (step - 1) / step_count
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
        average.update_parameters(network)
        recent_losses.append(losses.detach().numpy())
        if worker_index == 0 and step % CHECKPOINT_INTERVAL_STEPS == 0:
            save_checkpoint(average.module, arguments.checkpoint)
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
        save_checkpoint(average.module, arguments.checkpoint)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument(
        "checkpoint", type=Path, help="training resumes from this file if it exists"
    )
    parser.add_argument("--steps", type=int, default=33_000, help="batches, over all workers")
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
    else:
        network.encoder.load_pretrained_weights(arguments.data_directory / PACKAGE_FILE_NAME)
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
