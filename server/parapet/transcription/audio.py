"""Turns a recording into the 16 kHz segments that the recogniser decodes."""

from collections.abc import Iterator
from pathlib import Path

import av
import numpy as np
from av.container import InputContainer
from numpy.typing import NDArray

from parapet.services.media.audio import open_recording, read_packets

SAMPLE_RATE = 16_000
# Levels are measured per frame of 100 ms.
FRAME_LENGTH = SAMPLE_RATE // 10
SILENCE_LEVEL_DB = -65
MIN_SPEECH_MARGIN_DB = 3
PAUSE_MARGIN_FRAME_COUNT = 4
MIN_SEGMENT_FRAME_COUNT = 40
MAX_SEGMENT_FRAME_COUNT = 150
PEAK_LEVEL = 0.7

Samples = NDArray[np.float32]


class UnreadableAudioError(Exception):
    """The file holds no audio that can be decoded."""


def read_samples(path: Path) -> Samples:
    """Decode path to mono samples from -1 to 1 at SAMPLE_RATE."""
    resampler = av.AudioResampler(format="flt", layout="mono", rate=SAMPLE_RATE)
    try:
        with open_recording(path) as container:
            chunks = [
                chunk.to_ndarray()[0]
                for frame in _decode_frames(container)
                for chunk in resampler.resample(frame)
            ]
    # The resampler raises ValueError if a damaged header changes the format mid-stream.
    except (av.FFmpegError, ValueError) as error:
        raise UnreadableAudioError(f"{path} cannot be decoded: {error}") from error
    if not chunks:
        raise UnreadableAudioError(f"{path} has no decodable packet")
    return np.concatenate(chunks).astype(np.float32)


def _decode_frames(container: InputContainer) -> Iterator[av.AudioFrame | None]:
    """Yield the frames, then None, which flushes a resampler."""
    stream = container.streams.audio[0]
    for packet in read_packets(container):
        try:
            yield from stream.decode(packet)
        except av.InvalidDataError:
            continue  # One damaged packet costs only a few milliseconds.
    yield None


def shorten_pauses(samples: Samples) -> Samples:
    """Keep what rises above the background noise, with a margin. Silence gives no samples."""
    frames = _split_frames(samples)
    if len(frames) == 0:
        return samples[:0]
    levels_db = 20 * np.log10(frames.std(axis=1) + 1e-9)
    noise_level_db = np.percentile(levels_db, 10)
    is_loud = levels_db > max(SILENCE_LEVEL_DB, noise_level_db + MIN_SPEECH_MARGIN_DB)
    is_kept = _sum_neighbors(is_loud, PAUSE_MARGIN_FRAME_COUNT) > 0
    return frames[is_kept].ravel()


def split_segments(samples: Samples) -> Iterator[Samples]:
    """Cut samples at their quietest moments into segments of at most MAX_SEGMENT_FRAME_COUNT."""
    while len(samples) > MAX_SEGMENT_FRAME_COUNT * FRAME_LENGTH:
        frames = _split_frames(samples)[:-MIN_SEGMENT_FRAME_COUNT][:MAX_SEGMENT_FRAME_COUNT]
        # The sum spans more than the closure of a consonant, which is quiet too.
        powers = _sum_neighbors(frames.var(axis=1), 1)[MIN_SEGMENT_FRAME_COUNT:-1]
        cut_index = int((MIN_SEGMENT_FRAME_COUNT + powers.argmin() + 0.5) * FRAME_LENGTH)
        yield samples[:cut_index]
        samples = samples[cut_index:]
    if len(samples) > 0:
        yield samples


def normalize_level(samples: Samples) -> Samples:
    """Scale samples, which must not be all zero, to a peak of PEAK_LEVEL."""
    return samples * (PEAK_LEVEL / np.abs(samples).max())


def encode_pcm(samples: Samples) -> bytes:
    return (samples * 2**15).clip(-(2**15), 2**15 - 1).astype("<i2").tobytes()


def _split_frames(samples: Samples) -> Samples:
    return samples[: len(samples) // FRAME_LENGTH * FRAME_LENGTH].reshape(-1, FRAME_LENGTH)


def _sum_neighbors(values: NDArray, radius: int) -> NDArray:
    return np.convolve(values, np.ones(2 * radius + 1))[radius:-radius]
