"""Validates uploaded recordings."""

from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path

import av
from av.container import InputContainer

from parapet.catalog import LIMITS
from parapet.errors import ApiError

# Keyed by FFmpeg demuxer. Playlist formats, which name other files, must stay off this list.
CONTENT_TYPE_BY_FORMAT = {
    "mov": "audio/mp4",
    "aac": "audio/aac",
    "matroska": "audio/webm",
    "ogg": "audio/ogg",
    "wav": "audio/wav",
    "flac": "audio/flac",
    "mp3": "audio/mpeg",
    "caf": "audio/x-caf",
    "amr": "audio/amr",
}
# A recorder that is told to stop at the limit overruns it slightly.
DURATION_TOLERANCE_SECONDS = 2


@dataclass(frozen=True)
class AudioDetails:
    content_type: str
    duration_sec: int


def open_recording(path: Path) -> InputContainer:
    options = {"format_whitelist": ",".join(CONTENT_TYPE_BY_FORMAT)}
    return av.open(str(path), "r", options=options, metadata_errors="replace")


def read_packets(container: InputContainer) -> Iterator[av.Packet]:
    """Yield the audio packets up to the first broken one, in which a crash ends a recording."""
    with suppress(av.InvalidDataError):
        yield from container.demux(audio=0)


def inspect_uploaded_audio(path: Path) -> AudioDetails:
    """Measure an untrusted file, or raise an ApiError that says why it is not acceptable."""
    try:
        with open_recording(path) as container:
            format_name = container.format.name.split(",")[0]
            seconds = _measure_duration(container) if container.streams.audio else 0
    except av.FFmpegError as error:
        raise ApiError("unsupported_media", "file is not a readable audio recording") from error

    max_seconds = LIMITS["maxVoiceNoteSeconds"]
    if seconds == 0:
        raise ApiError("unsupported_media", "file contains no audio")
    if seconds > max_seconds + DURATION_TOLERANCE_SECONDS:
        message = f"file must be at most {max_seconds // 60} minutes long, got {seconds:.0f} s"
        raise ApiError("payload_too_large", message)
    return AudioDetails(
        CONTENT_TYPE_BY_FORMAT[format_name], min(max_seconds, max(1, round(seconds)))
    )


def _measure_duration(container: InputContainer) -> float:
    """Add up the packets, because a recording that was streamed to disk declares no duration."""
    stream = container.streams.audio[0]
    tick_count = sum(packet.duration or 0 for packet in read_packets(container))
    return float(tick_count * (stream.time_base or 0))
