"""The segmentation network: a residual encoder with a feature pyramid decoder."""

from torch import Tensor, nn
from torch.nn import functional

OUTPUT_STRIDE = 4
STAGE_WIDTHS = (32, 48, 80, 128)


def create_convolution(input_width: int, output_width: int, stride: int = 1) -> nn.Sequential:
    return nn.Sequential(
        nn.Conv2d(input_width, output_width, 3, stride, 1, bias=False),
        nn.BatchNorm2d(output_width),
        nn.ReLU(inplace=True),
    )


class EncoderStage(nn.Module):
    """Halves the resolution, then applies one residual block."""

    def __init__(self, input_width: int, output_width: int) -> None:
        super().__init__()
        self.downsample = create_convolution(input_width, output_width, 2)
        self.residual = nn.Sequential(
            create_convolution(output_width, output_width),
            create_convolution(output_width, output_width),
        )

    def forward(self, features: Tensor) -> Tensor:
        features = self.downsample(features)
        return features + self.residual(features)


class DecoderStage(nn.Module):
    """Doubles the resolution and adds the encoder features of that resolution."""

    def __init__(self, input_width: int, skip_width: int, output_width: int) -> None:
        super().__init__()
        self.projection = nn.Conv2d(input_width, skip_width, 1, bias=False)
        self.convolution = create_convolution(skip_width, output_width)

    def forward(self, features: Tensor, skip: Tensor) -> Tensor:
        return self.convolution(
            skip + functional.interpolate(self.projection(features), scale_factor=2)
        )


class RoofNetwork(nn.Module):
    """Maps RGB images (0..255, sides divisible by 32) to one logit map per channel."""

    def __init__(self, channel_count: int) -> None:
        super().__init__()
        first, second, third, fourth = STAGE_WIDTHS
        self.stem = nn.Sequential(
            create_convolution(3, 16, 2),
            create_convolution(16, first, 2),
            create_convolution(first, first),
        )
        self.encoder = nn.ModuleList(
            [EncoderStage(first, second), EncoderStage(second, third), EncoderStage(third, fourth)]
        )
        self.context = nn.Sequential(
            nn.AdaptiveAvgPool2d(1), nn.Conv2d(fourth, fourth, 1), nn.Sigmoid()
        )
        self.decoder = nn.ModuleList(
            [
                DecoderStage(fourth, third, third),
                DecoderStage(third, second, second),
                DecoderStage(second, first, 16),
            ]
        )
        self.head = nn.Conv2d(16, channel_count, 1)
        self.coarse_head = nn.Conv2d(second, channel_count, 1, bias=False)
        nn.init.constant_(self.head.bias, -3)

    def forward(self, images: Tensor) -> Tensor:
        skips = [self.stem((images - 118) / 64)]
        for stage in self.encoder:
            skips.append(stage(skips[-1]))
        outputs = [skips.pop()]
        outputs[0] = outputs[0] * self.context(outputs[0])
        for stage in self.decoder:
            outputs.append(stage(outputs[-1], skips.pop()))
        coarse_logits = functional.interpolate(
            self.coarse_head(outputs[-2]), scale_factor=2, mode="bilinear"
        )
        return self.head(outputs[-1]) + coarse_logits
