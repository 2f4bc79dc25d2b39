"""Rendered roof photos and a voice note, for tests, benchmarks and the seed."""

from pathlib import Path

DEMO_PHOTO_DIRECTORY = Path(__file__).parents[1] / "samples" / "photos"
DEMO_RECORDING_PATH = Path(__file__).parents[1] / "samples" / "recordings" / "open-lap.mp3"
