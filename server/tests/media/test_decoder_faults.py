"""Each decode runs in a child process, so that a crash fails the test and not the test run."""

import os
import random
import resource
import sys
from concurrent.futures import ProcessPoolExecutor
from multiprocessing import get_context
from pathlib import Path

import pytest
from PIL import Image

from parapet.errors import ApiError
from parapet.services.media.images import inspect_uploaded_image, open_upright_image
from tests.support.files import encode_image
from tests.support.jpeg_frames import build_lossless_jpeg, build_segment

FUZZ_SEED = int(os.environ.get("JPEG_FUZZ_SEED", "1"))
FUZZ_CASE_COUNT = int(os.environ.get("JPEG_FUZZ_CASE_COUNT", "1500"))
NOISE = Image.frombytes("RGB", (160, 136), random.Random(1).randbytes(160 * 136 * 3))
FUZZ_ORIGINALS = [
    encode_image(NOISE, quality=5),
    encode_image(NOISE, quality=5, progressive=True),
    encode_image(NOISE, quality=5, restart_marker_rows=1, orientation=6),
    encode_image(NOISE.convert("CMYK"), quality=5),
    build_lossless_jpeg(160, 136),
    build_lossless_jpeg(160, 136, component_count=1),
]
HEADER_BYTE_COUNT = 700
MEMORY_HEADROOM_BYTE_COUNT = 40 * 2**20


def run_in_child(function, *arguments):
    with ProcessPoolExecutor(1, mp_context=get_context("spawn")) as executor:
        return executor.submit(function, *arguments).result()


def decode_upload(path):
    details = inspect_uploaded_image(path)
    return details.width, details.height, open_upright_image(path, 400).getpixel((399, 0))


def mutate_jpeg(generator):
    content = bytearray(generator.choice(FUZZ_ORIGINALS))
    for _ in range(generator.randint(1, 3)):
        offsets = [index for index, byte in enumerate(content[:HEADER_BYTE_COUNT]) if byte == 0xFF]
        marker_offset = generator.choice(offsets)
        marker = generator.randrange(0xC0, 0x100)
        match generator.randrange(5):
            case 0:
                content[marker_offset + 1 : marker_offset + 2] = [marker]
            case 1:
                offset = marker_offset + generator.randrange(2, 20)
                content[offset : offset + 1] = [generator.choice([0, 1, 2, 8, 12, 0x11, 0x22])]
            case 2:
                payload = generator.randbytes(generator.randrange(20))
                content[marker_offset:marker_offset] = build_segment(marker, payload)
            case 3:
                content[marker_offset:marker_offset] = generator.choice([b"\xff", b"\0"])
            case 4:
                del content[generator.randrange(marker_offset, len(content)) + 1 :]
    return content


def fuzz_validator(path):
    """Return how many mutants were accepted. Raises if one of those cannot be decoded."""
    generator, accepted_count = random.Random(FUZZ_SEED), 0
    for _ in range(FUZZ_CASE_COUNT):
        path.write_bytes(mutate_jpeg(generator))
        try:
            inspect_uploaded_image(path)
        except ApiError:
            continue
        open_upright_image(path, 20)
        accepted_count += 1
    return accepted_count


def inspect_with_memory_limit(path):
    Image.init()
    page_count = int(Path("/proc/self/statm").read_text().split()[0])
    limit = page_count * resource.getpagesize() + MEMORY_HEADROOM_BYTE_COUNT
    resource.setrlimit(resource.RLIMIT_AS, (limit, limit))
    try:
        inspect_uploaded_image(path)
    except ApiError as error:
        return error.code
    except MemoryError:
        return "out of memory"
    return "accepted"


def test_lossless_jpeg_is_decoded_at_full_scale(tmp_path):
    path = tmp_path / "photo"
    path.write_bytes(build_lossless_jpeg(4000, 3000))

    assert run_in_child(decode_upload, path) == (4000, 3000, (128, 128, 128))


def test_mutated_jpeg_is_refused_or_decodable(tmp_path):
    assert 0 < run_in_child(fuzz_validator, tmp_path / "photo") < FUZZ_CASE_COUNT


@pytest.mark.skipif(sys.platform != "linux", reason="Only Linux enforces RLIMIT_AS")
@pytest.mark.parametrize(
    ("image_format", "options", "expected"),
    [
        ("JPEG", {}, "accepted"),
        ("JPEG", {"progressive": True}, "out of memory"),
        ("WEBP", {"method": 0}, "out of memory"),
        ("WEBP", {"method": 0, "lossless": True}, "out of memory"),
        ("AVIF", {"speed": 10}, "out of memory"),
    ],
)
def test_valid_image_is_not_called_damaged_without_memory(
    tmp_path, image_format, options, expected
):
    path = tmp_path / "photo"
    path.write_bytes(encode_image(Image.new("RGB", (5000, 4000), "gray"), image_format, **options))

    assert run_in_child(inspect_with_memory_limit, path) == expected
