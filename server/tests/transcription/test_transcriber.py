"""These tests run the real recogniser."""

from unittest.mock import Mock

import numpy as np
import pytest

from parapet.transcription.audio import SAMPLE_RATE, read_samples
from parapet.transcription.transcriber import SphinxTranscriber, Transcript
from tests.support.samples import DEMO_RECORDING_PATH
from tests.transcription.recordings import write_recording

FIRST_SENTENCE = "Lap is open for about 6 feet east of RTU-3."


@pytest.fixture(scope="module")
def transcriber():
    return SphinxTranscriber()


@pytest.fixture(scope="module")
def speech():
    return read_samples(DEMO_RECORDING_PATH)


@pytest.fixture
def transcribe_samples(transcriber, tmp_path):
    return lambda samples, suffix=".aac": transcriber.transcribe_recording(
        write_recording(tmp_path / f"recording{suffix}", samples), Mock()
    )


def build_noise(sample_count, level):
    return np.random.default_rng(0).normal(0, level, sample_count)


@pytest.mark.parametrize("suffix", [".aac", ".m4a", ".webm"])
def test_roofing_speech_becomes_readable_text(transcribe_samples, speech, suffix):
    assert transcribe_samples(speech, suffix).text.startswith(FIRST_SENTENCE)


def test_quiet_speech_is_transcribed(transcribe_samples, speech):
    assert transcribe_samples(speech / 30).text.startswith(FIRST_SENTENCE)


def test_recording_cut_off_in_a_packet_is_transcribed(transcriber, speech, tmp_path):
    path = write_recording(tmp_path / "recording.aac", speech)
    path.write_bytes(path.read_bytes()[:-50])

    assert transcriber.transcribe_recording(path, Mock()).text.startswith(FIRST_SENTENCE)


def test_long_recording_reports_progress_for_each_segment(transcriber, speech, tmp_path):
    path = write_recording(tmp_path / "recording.aac", np.tile(speech, 3))
    on_progress = Mock()

    transcript = transcriber.transcribe_recording(path, on_progress)

    assert on_progress.call_count > 1
    assert transcript.text.count("open for about 6 feet") == 3


def test_unintelligible_speech_is_unclear(transcribe_samples, speech):
    assert transcribe_samples(speech[::-1]) == Transcript("unclear")


@pytest.mark.parametrize("noise_level", [0, 0.05])
def test_recording_without_speech_is_silent(transcribe_samples, noise_level):
    assert transcribe_samples(build_noise(3 * SAMPLE_RATE, noise_level)) == Transcript("silent")


def test_recording_shorter_than_a_frame_is_silent(transcribe_samples):
    assert transcribe_samples(build_noise(200, 0.1)) == Transcript("silent")


@pytest.mark.parametrize("content", [b"", b"not audio" * 100])
def test_unreadable_file_fails(transcriber, tmp_path, content):
    path = tmp_path / "recording"
    path.write_bytes(content)

    assert transcriber.transcribe_recording(path, Mock()) == Transcript("failed")
