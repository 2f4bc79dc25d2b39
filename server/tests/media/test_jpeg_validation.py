import random

import pytest
from PIL import Image

from parapet.errors import ApiError
from parapet.services.media.images import (
    DECODING_ERRORS,
    inspect_uploaded_image,
    open_upright_image,
)
from parapet.services.media.jpeg import read_jpeg_layout
from tests.support.files import build_image, encode_image

NOISE = Image.frombytes("RGB", (64, 48), random.Random(1).randbytes(64 * 48 * 3))


@pytest.fixture
def path(tmp_path):
    return tmp_path / "photo"


def is_readable(read_image, *arguments):
    try:
        read_image(*arguments)
    except (ApiError, *DECODING_ERRORS):
        return False
    return True


def test_scan_data_and_trailer_are_stripped(path):
    path.write_bytes(encode_image(NOISE, restart_marker_rows=1) + b"appended video")

    assert len(read_jpeg_layout(path).stripped_content) < 700 < path.stat().st_size


def test_end_marker_of_embedded_thumbnail_does_not_hide_truncation(path):
    path.write_bytes(encode_image(NOISE, comment=build_image((8, 8)))[:-500])

    assert not is_readable(inspect_uploaded_image, path)


@pytest.mark.parametrize("options", [{}, {"restart_marker_rows": 1}, {"progressive": True}])
def test_damaged_jpeg_is_accepted_exactly_if_it_can_be_decoded(path, options):
    generator, original = random.Random(2), encode_image(NOISE, **options)
    outcomes = set()

    for _ in range(500):
        content = bytearray(original)
        for _ in range(generator.randint(1, 3)):
            content[generator.randrange(len(content))] = generator.choice(
                [0xFF, generator.randrange(256)]
            )
        path.write_bytes(content)
        outcomes.add(
            (is_readable(inspect_uploaded_image, path), is_readable(open_upright_image, path, 400))
        )

    assert outcomes == {(True, True), (False, False)}
