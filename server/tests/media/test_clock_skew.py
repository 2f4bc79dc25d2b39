import pytest

from parapet.services.sync.serialization import serialize_photo
from tests.support.factories import create_photo

FUTURE_TIME = "2999-01-01T00:00:00.000Z"


@pytest.mark.parametrize("is_uploaded", [True, False])
def test_photo_keeps_gps_time_and_flag(inspector, project, is_uploaded):
    fields = {"gpsTime": "2026-05-04T14:04:59.000Z", "hasClockSkew": True}

    photo = create_photo(inspector, project, is_uploaded=is_uploaded, **fields)

    assert fields.items() <= serialize_photo(photo).items()


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({}, False),
        ({"takenAt": FUTURE_TIME}, True),
        ({"takenAt": FUTURE_TIME, "source": "library"}, False),
    ],
)
def test_camera_photo_dated_in_the_future_is_flagged(inspector, project, fields, expected):
    assert create_photo(inspector, project, **fields).has_clock_skew is expected
