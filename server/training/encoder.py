"""MobileNetV2 (Sandler et al., 2018) with batch normalisation folded into its convolutions."""

from pathlib import Path

import torch
from pretrained import read_convolutions
from torch import Tensor, nn

# Rows of (output width, block count, stride of the first block), grouped by output stride.
STAGE_BLOCKS = (
    [(24, 2, 2)],
    [(32, 3, 2)],
    [(64, 4, 2), (96, 3, 1)],
    [(160, 3, 2), (320, 1, 1)],
)
STAGE_WIDTHS = [rows[-1][0] for rows in STAGE_BLOCKS]
EXPANSION_FACTOR = 6


class ScaledConvolution(nn.Conv2d):
    """Stores each filter at unit scale, so that one learning rate suits all folded filters."""

    def __init__(
        self, input_width: int, output_width: int, size: int, stride: int = 1, groups: int = 1
    ) -> None:
        # At stride 2, TensorFlow pads only one side. Fine-tuning absorbs the shift of one pixel.
        super().__init__(input_width, output_width, size, stride, size // 2, groups=groups)
        self.scale = nn.Buffer(torch.ones(output_width, 1, 1, 1))

    @torch.no_grad()
    def load_weights(self, kernel: Tensor, bias: Tensor) -> None:
        """kernel has TensorFlow Lite's layout, which differs for a depthwise convolution."""
        kernel = kernel.permute((3, 0, 1, 2) if self.groups > 1 else (0, 3, 1, 2))
        self.scale.copy_(kernel.square().mean((1, 2, 3), keepdim=True).sqrt().clamp(min=1e-6))
        self.weight.copy_(kernel / self.scale)
        self.bias.copy_(bias)

    def forward(self, features: Tensor) -> Tensor:
        kernel = self.weight * self.scale
        return nn.functional.conv2d(
            features, kernel, self.bias, self.stride, self.padding, groups=self.groups
        )


class InvertedResidual(nn.Module):
    def __init__(self, input_width: int, output_width: int, stride: int) -> None:
        super().__init__()
        width = input_width * EXPANSION_FACTOR
        self.has_shortcut = stride == 1 and input_width == output_width
        self.layers = nn.Sequential(
            ScaledConvolution(input_width, width, 1),
            nn.ReLU6(inplace=True),
            ScaledConvolution(width, width, 3, stride, groups=width),
            nn.ReLU6(inplace=True),
            ScaledConvolution(width, output_width, 1),
        )

    def forward(self, features: Tensor) -> Tensor:
        return features + self.layers(features) if self.has_shortcut else self.layers(features)


class Encoder(nn.Module):
    """Maps RGB images (0..255) to features at strides 4, 8, 16 and 32."""

    def __init__(self) -> None:
        super().__init__()
        input_width = 16
        self.stem = nn.Sequential(
            ScaledConvolution(3, 32, 3, 2),
            nn.ReLU6(inplace=True),
            ScaledConvolution(32, 32, 3, groups=32),
            nn.ReLU6(inplace=True),
            ScaledConvolution(32, input_width, 1),
        )
        self.stages = nn.ModuleList()
        for rows in STAGE_BLOCKS:
            stage = nn.Sequential()
            for width, block_count, stride in rows:
                for index in range(block_count):
                    stage.append(InvertedResidual(input_width, width, stride if index == 0 else 1))
                    input_width = width
            self.stages.append(stage)
        # These layers detect edges and colours, and their gradients are the most expensive.
        for module in (self.stem, self.stages[0], self.stages[1][0]):
            module.requires_grad_(False)

    def load_pretrained_weights(self, package_path: Path) -> None:
        layers = [module for module in self.modules() if isinstance(module, ScaledConvolution)]
        weights = read_convolutions(package_path, len(layers))
        for layer, (kernel, bias) in zip(layers, weights, strict=True):
            layer.load_weights(torch.from_numpy(kernel), torch.from_numpy(bias))

    def forward(self, images: Tensor) -> list[Tensor]:
        outputs = [self.stem(images / 127.5 - 1)]
        for stage in self.stages:
            outputs.append(stage(outputs[-1]))
        return outputs[1:]
