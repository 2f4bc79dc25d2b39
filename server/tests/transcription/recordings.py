import av

from parapet.transcription.audio import SAMPLE_RATE

CODECS_BY_SUFFIX = {".aac": "aac", ".m4a": "aac", ".webm": "libopus"}


def write_recording(path, samples):
    """Encode samples at 64 kbit/s, as the app does, in the format that path's suffix names."""
    frame = av.AudioFrame.from_ndarray(samples[None].astype("float32"), "flt", "mono")
    frame.sample_rate = SAMPLE_RATE
    with av.open(str(path), "w") as container:
        stream = container.add_stream(
            CODECS_BY_SUFFIX[path.suffix],
            rate=48_000,
            layout="mono",
            bit_rate=64_000,
            options={"aac_coder": "fast"},
        )
        container.mux([*stream.encode(frame), *stream.encode(None)])
    return path
