import json
import os
import random
from io import BytesIO
from pathlib import Path

import pytest
from PIL import ExifTags, Image, ImageChops, ImageCms, ImageOps, ImageStat

from tests.support.assertions import assert_error, capture_stored_state
from tests.support.factories import build_photo, create_photo, sign_in
from tests.support.files import build_image, encode_image

SAMPLE_DIRECTORY = os.environ.get("SAMPLE_DIRECTORY")
SAMPLES = (
    json.loads(Path(SAMPLE_DIRECTORY, "photos/expected.json").read_text())
    if SAMPLE_DIRECTORY
    else {}
)
HEIC_NAMES = [name for name, sample in SAMPLES.items() if sample["format"] == "HEIC"]
# How a camera that writes each EXIF orientation stores an upright scene.
STORAGE_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}
SRGB_PROFILE = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
ENCODERS_BY_KIND = {
    "progressive": lambda scene: encode_image(scene, progressive=True),
    "cmyk": lambda scene: encode_image(scene.convert("CMYK")),
    "grayscale": lambda scene: encode_image(scene.convert("L")),
    "stereo-mpo": lambda scene: encode_image(
        scene, "MPO", save_all=True, append_images=[ImageOps.flip(scene)]
    ),
    "appended-video": lambda scene: encode_image(scene) + b"\x00\x00\x00\x18ftypmp42" + bytes(1000),
    "icc-profile": lambda scene: encode_image(scene, icc_profile=SRGB_PROFILE),
    "damaged-icc-profile": lambda scene: encode_image(scene, icc_profile=b"damaged"),
    "mismatched-icc-profile": lambda scene: encode_image(
        scene.convert("L"), icc_profile=SRGB_PROFILE
    ),
    "damaged-exif": lambda scene: encode_image(scene, exif=b"Exif\x00\x00damaged"),
    "unknown-orientation": lambda scene: encode_image(scene, orientation=9),
    "png-alpha": lambda scene: encode_image(scene.convert("RGBA"), "PNG"),
    "png-gray-alpha": lambda scene: encode_image(scene.convert("LA"), "PNG"),
    "png-palette": lambda scene: encode_image(scene.quantize(), "PNG"),
    "png-16-bit": lambda scene: encode_image(
        scene.convert("I").point(lambda value: value * 256).convert("I;16"), "PNG"
    ),
}


def build_scene(size=(600, 400)):
    """Return an image whose quadrants differ in brightness, so that any flip or turn shows."""
    quadrants = Image.frombytes("L", (2, 2), bytes([0, 85, 170, 255]))
    return quadrants.resize(size, Image.Resampling.NEAREST).convert("RGB")


def download_image(photo, size):
    response = sign_in(photo.author).get(f"/media/{photo.id}?size={size}")
    assert response.mimetype == "image/jpeg"
    return Image.open(BytesIO(response.data))


def calculate_difference(first_image, second_image):
    """Return the mean difference in brightness, from 0 to 255, whatever the images' sizes."""
    first, second = (image.convert("L").resize((32, 32)) for image in (first_image, second_image))
    return ImageStat.Stat(ImageChops.difference(first, second)).mean[0]


def assert_upload_refused(user, project, content):
    client = sign_in(user)
    initial_state = capture_stored_state()
    assert_error(client.upload(build_photo(project), content), 415, "unsupported_media")
    assert capture_stored_state() == initial_state


@pytest.mark.parametrize(
    ("image_format", "orientation"),
    [*[("JPEG", orientation) for orientation in range(1, 9)], ("PNG", 6), ("WEBP", 6), ("AVIF", 6)],
)
def test_photo_comes_back_upright(project, inspector, image_format, orientation):
    scene = build_scene()
    stored = scene.transpose(STORAGE_TRANSPOSITIONS[orientation]) if orientation > 1 else scene

    photo = create_photo(inspector, project, encode_image(stored, image_format, orientation))

    assert (photo.width, photo.height) == scene.size
    for size in ("thumbnail", "preview"):
        image = download_image(photo, size)
        assert calculate_difference(image, scene) < 5
        assert ExifTags.Base.Orientation not in image.getexif()


@pytest.mark.filterwarnings("ignore:Corrupt EXIF")
@pytest.mark.parametrize("kind", ENCODERS_BY_KIND)
def test_unusual_file_gets_a_faithful_thumbnail(project, inspector, kind):
    photo = create_photo(inspector, project, ENCODERS_BY_KIND[kind](build_scene()))

    thumbnail = download_image(photo, "thumbnail")

    assert (thumbnail.mode, thumbnail.size) == ("RGB", (400, 267))
    assert calculate_difference(thumbnail, build_scene()) < 5


def test_transparent_pixels_become_white(project, inspector):
    photo = create_photo(inspector, project, build_image((8, 8), "PNG", (0, 0, 0, 0), "RGBA"))

    assert download_image(photo, "thumbnail").getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    ("original_size", "thumbnail_size", "preview_size"),
    [
        ((2000, 1500), (400, 300), (1280, 960)),
        ((48, 80), (48, 80), (48, 80)),
        ((9000, 2), (400, 1), (1280, 1)),
    ],
)
def test_copies_fit_their_size_and_are_never_enlarged(
    project, inspector, original_size, thumbnail_size, preview_size
):
    photo = create_photo(inspector, project, build_image(original_size))

    assert download_image(photo, "thumbnail").size == thumbnail_size
    assert download_image(photo, "preview").size == preview_size


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "AVIF"])
def test_full_size_is_the_uploaded_bytes_typed_by_content(project, inspector, image_format):
    content = build_image((64, 48), image_format)
    photo = create_photo(inspector, project, content)

    response = sign_in(inspector).get(f"/media/{photo.id}?size=full")

    assert (response.mimetype, response.data) == (f"image/{image_format.lower()}", content)


@pytest.mark.parametrize(
    ("image_format", "options"),
    [("JPEG", {}), ("JPEG", {"progressive": True}), ("PNG", {}), ("WEBP", {}), ("AVIF", {})],
)
def test_truncated_image_is_refused(project, inspector, image_format, options):
    noise = Image.frombytes("L", (128, 128), random.Random(1).randbytes(128 * 128)).convert("RGB")
    content = encode_image(noise, image_format, **options)

    for length in (20, len(content) // 2, len(content) - 100):
        assert_upload_refused(inspector, project, content[:length])


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"<svg xmlns='http://www.w3.org/2000/svg'/>",
        build_image((8, 8), "GIF"),
        build_image((8, 8), "TIFF"),
        b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic",
    ],
    ids=["empty", "svg", "gif", "tiff", "heic"],
)
def test_other_format_is_refused(project, inspector, content):
    assert_upload_refused(inspector, project, content)


@pytest.mark.parametrize("name", [name for name in SAMPLES if name not in HEIC_NAMES])
def test_sample_photo_comes_back_upright_with_expected_size(project, inspector, name):
    path, expected = Path(SAMPLE_DIRECTORY, "photos", name), SAMPLES[name]

    photo = create_photo(inspector, project, path.read_bytes())

    assert (photo.width, photo.height) == (expected["displayWidth"], expected["displayHeight"])
    assert photo.sha256 == expected["sha256"]
    thumbnail = download_image(photo, "thumbnail")
    with Image.open(path) as original:
        original.draft(None, (400, 400))
        upright = ImageOps.exif_transpose(original)
    assert calculate_difference(thumbnail, upright) < min(
        calculate_difference(thumbnail.transpose(transposition), upright)
        for transposition in STORAGE_TRANSPOSITIONS.values()
    )


@pytest.mark.parametrize("name", HEIC_NAMES)
def test_sample_heic_is_refused(project, inspector, name):
    assert_upload_refused(inspector, project, Path(SAMPLE_DIRECTORY, "photos", name).read_bytes())
