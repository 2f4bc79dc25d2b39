"""The segmentation network: a pretrained encoder with a feature pyramid decoder."""

from encoder import STAGE_WIDTHS, Encoder
from torch import Tensor, nn
from torch.nn import functional

OUTPUT_STRIDE = 4
# At strides 4, 8, 16 and 32.
DECODER_WIDTHS = (16, 64, 96, 192)


def create_convolution(input_width: int, output_width: int, size: int) -> nn.Sequential:
    return nn.Sequential(
        nn.Conv2d(input_width, output_width, size, padding=size // 2, bias=False),
        nn.BatchNorm2d(output_width, momentum=0.01),
        nn.ReLU(inplace=True),
    )


class DecoderStage(nn.Module):
    """Doubles the resolution and adds the encoder features of that resolution."""

    def __init__(self, input_width: int, skip_width: int, output_width: int) -> None:
        super().__init__()
        self.projection = nn.Conv2d(input_width, output_width, 1, bias=False)
        self.skip_projection = create_convolution(skip_width, output_width, 1)
        self.convolution = create_convolution(output_width, output_width, 3)

    def forward(self, features: Tensor, skip: Tensor) -> Tensor:
        upsampled = functional.interpolate(self.projection(features), scale_factor=2)
        return self.convolution(self.skip_projection(skip) + upsampled)


class RoofNetwork(nn.Module):
    """Maps RGB images (0..255, sides divisible by 32) to one logit map per channel."""

    def __init__(self, channel_count: int) -> None:
        super().__init__()
        first, second, third, fourth = DECODER_WIDTHS
        self.encoder = Encoder()
        self.neck = create_convolution(STAGE_WIDTHS[3], fourth, 1)
        self.context = nn.Sequential(
            nn.AdaptiveAvgPool2d(1), nn.Conv2d(fourth, fourth, 1), nn.Sigmoid()
        )
        self.decoder = nn.ModuleList(
            [
                DecoderStage(fourth, STAGE_WIDTHS[2], third),
                DecoderStage(third, STAGE_WIDTHS[1], second),
                DecoderStage(second, STAGE_WIDTHS[0], first),
            ]
        )
        self.head = nn.Conv2d(first, channel_count, 1)
        self.coarse_head = nn.Conv2d(second, channel_count, 1, bias=False)
        nn.init.constant_(self.head.bias, -3)

    def forward(self, images: Tensor) -> Tensor:
        skips = self.encoder(images)
        features = self.neck(skips.pop())
        outputs = [features * self.context(features)]
        for stage in self.decoder:
            outputs.append(stage(outputs[-1], skips.pop()))
        coarse_logits = functional.interpolate(
            self.coarse_head(outputs[-2]), scale_factor=2, mode="bilinear"
        )
        return self.head(outputs[-1]) + coarse_logits
