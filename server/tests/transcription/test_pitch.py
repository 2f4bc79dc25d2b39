import numpy as np
import pytest

from parapet.transcription.audio import SAMPLE_RATE
from parapet.transcription.pitch import estimate_pitch_hz


@pytest.mark.parametrize("pitch_hz", [90, 130, 220])
def test_pitch_of_a_sawtooth_wave(pitch_hz):
    samples = np.arange(SAMPLE_RATE) * pitch_hz / SAMPLE_RATE % 1

    assert estimate_pitch_hz(samples) == pytest.approx(pitch_hz, rel=0.02)


def test_noise_has_no_pitch():
    assert estimate_pitch_hz(np.random.default_rng(0).normal(size=SAMPLE_RATE)) == 0
