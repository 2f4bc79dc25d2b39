import numpy as np

from parapet.transcription.audio import SAMPLE_RATE, shorten_pauses, split_segments


def build_signal(*durations_sec):
    """Alternate a tone and silence, starting with the tone."""
    parts = [
        np.sin(np.arange(int(duration_sec * SAMPLE_RATE)) / 5) * (0 if index % 2 else 0.3)
        for index, duration_sec in enumerate(durations_sec)
    ]
    return np.concatenate(parts).astype(np.float32)


def test_long_pause_is_shortened():
    assert len(shorten_pauses(build_signal(2, 20, 2))) == 4.8 * SAMPLE_RATE


def test_short_pause_is_kept():
    assert len(shorten_pauses(build_signal(2, 0.6, 2))) == 4.6 * SAMPLE_RATE


def test_long_speech_is_cut_in_a_pause():
    first_segment, _second_segment = split_segments(build_signal(9, 0.4, 9))

    assert 9 < len(first_segment) / SAMPLE_RATE < 9.4


def test_segments_are_short_and_lose_no_sample():
    samples = build_signal(300)

    segments = list(split_segments(samples))

    assert max(map(len, segments)) <= 15 * SAMPLE_RATE
    assert np.array_equal(np.concatenate(segments), samples)
