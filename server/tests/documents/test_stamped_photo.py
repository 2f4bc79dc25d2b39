import io

import pytest
from PIL import Image, ImageOps
from PIL.ExifTags import GPS, IFD, Base

from tests.documents.downloads import download_file
from tests.support.files import build_image, encode_image

RED = pytest.approx((255, 0, 0), abs=70)
WHITE = pytest.approx((255, 255, 255), abs=20)


def download_stamped(photo):
    return Image.open(download_file(photo.author, f"/media/{photo.id}", size="stamped"))


def crop_stamp(stamped, aspect_ratio=1):
    return stamped.crop((0, 0, stamped.width, round(stamped.width / aspect_ratio)))


def get_pixel(image, x, y):
    return image.getpixel((round(x * image.width), round(y * image.height)))


def build_shape(shape_type, points, **fields):
    return {"type": shape_type, "color": "#FF0000", "points": points, **fields}


def convert_to_degrees(parts):
    return float(parts[0] + parts[1] / 60 + parts[2] / 3600)


@pytest.mark.parametrize("orientation", range(1, 9))
def test_image_and_markup_are_upright(add_photo, orientation):
    stored = Image.new("RGB", (2, 2))
    stored.putdata([(0, 0, 255), (0, 255, 0), (0, 0, 0), (255, 255, 255)])
    content = encode_image(
        stored.resize((1200, 900), Image.Resampling.NEAREST), orientation=orientation
    )
    upright = ImageOps.exif_transpose(Image.open(io.BytesIO(content)))
    markup = [build_shape("freehand", [[0.1, 0.1], [0.3, 0.1]])]

    stamped = download_stamped(add_photo(content, markup=markup))

    assert (stamped.width, stamped.getexif()[Base.Orientation]) == (upright.width, 1)
    stamped = crop_stamp(stamped, upright.width / upright.height)
    assert get_pixel(stamped, 0.2, 0.1) == RED
    for point in ((0.25, 0.25), (0.75, 0.25), (0.25, 0.7)):
        assert get_pixel(stamped, *point) == pytest.approx(get_pixel(upright, *point), abs=20)


@pytest.mark.parametrize(
    ("shape", "inked_point", "blank_point"),
    [
        (build_shape("circle", [[0.6, 0.6], [0.2, 0.2]]), (0.4, 0.2), (0.4, 0.4)),
        (build_shape("arrow", [[0.1, 0.5], [0.5, 0.5]]), (0.465, 0.48), (0.135, 0.48)),
        (build_shape("freehand", [[0.5, 0.5]]), (0.5, 0.5), (0.52, 0.5)),
        (build_shape("text", [[0.5, 0.5]], text="●"), (0.518, 0.486), (0.518, 0.52)),
    ],
)
def test_draws_shape_at_its_points(add_photo, shape, inked_point, blank_point):
    stamped = download_stamped(add_photo(build_image((1500, 1500), color="white"), markup=[shape]))

    assert get_pixel(crop_stamp(stamped), *inked_point) == RED
    assert get_pixel(crop_stamp(stamped), *blank_point) == WHITE


def test_stamp_hides_no_mark_in_bottom_left_corner(add_photo):
    markup = [build_shape("freehand", [[0.05, 0.93]])]

    stamped = download_stamped(add_photo(build_image((1500, 1500), color="white"), markup=markup))

    assert get_pixel(crop_stamp(stamped), 0.05, 0.93) == RED


def test_text_at_right_edge_is_not_cut_off(add_photo):
    markup = [build_shape("text", [[0.9, 0.5]], text="DAMAGED WOOD")]

    stamped = download_stamped(add_photo(build_image((1000, 1000), color="white"), markup=markup))

    left, _, right, _ = crop_stamp(stamped).convert("L").point(lambda value: value < 128).getbbox()
    assert left < 650
    assert right < 1000


def test_rotation_turns_image_and_markup(add_photo):
    markup = [build_shape("freehand", [[0.1, 0.25]])]
    photo = add_photo(build_image((1200, 900), color="white"), markup=markup, rotationDeg=90)

    stamped = download_stamped(photo)

    assert stamped.width == 900
    assert get_pixel(crop_stamp(stamped, 3 / 4), 0.75, 0.1) == RED


def test_stamp_of_long_project_name_stays_inside_image(add_photo, project):
    project.name = "W" * 120

    stamped = download_stamped(add_photo(build_image((900, 1200), color="white")))

    band = stamped.crop((0, 1202, stamped.width, stamped.height))
    left, top, right, bottom = band.convert("L").point(lambda value: value > 128).getbbox()
    assert 0 < left < right < stamped.width
    assert 0 < top < bottom < band.height


@pytest.mark.parametrize(
    ("lat", "lng", "references"), [(41.87811, -87.6298, "NW"), (-33.9999999, 151.21, "SE")]
)
def test_exif_has_position(add_photo, lat, lng, references):
    gps = (
        download_stamped(add_photo(lat=lat, lng=lng, headingDeg=45)).getexif().get_ifd(IFD.GPSInfo)
    )

    assert gps[GPS.GPSLatitudeRef] + gps[GPS.GPSLongitudeRef] == references
    assert convert_to_degrees(gps[GPS.GPSLatitude]) == pytest.approx(abs(lat), abs=1e-6)
    assert convert_to_degrees(gps[GPS.GPSLongitude]) == pytest.approx(abs(lng), abs=1e-6)
    assert (gps[GPS.GPSHPositioningError], gps[GPS.GPSImgDirection]) == (4.5, 45)


def test_exif_has_project_local_time_with_offset(add_photo):
    exif = download_stamped(add_photo()).getexif().get_ifd(IFD.Exif)

    assert (exif[Base.DateTimeOriginal], exif[Base.OffsetTimeOriginal]) == (
        "2026:05:04 09:05:00",
        "-05:00",
    )


def test_exif_omits_unknown_position_and_time(add_photo):
    exif = download_stamped(add_photo(lat=None, lng=None, takenAt=None)).getexif()

    assert IFD.GPSInfo not in exif
    assert IFD.Exif not in exif


@pytest.mark.parametrize("size", [(1, 1), (2000, 8), (8, 2000)])
def test_stamps_image_of_extreme_size(add_photo, size):
    markup = [build_shape("text", [[0, 1]], text="Leak"), build_shape("arrow", [[0, 0], [0, 0]])]

    assert download_stamped(add_photo(build_image(size), markup=markup)).width == size[0]
