import wave
from io import BytesIO

from PIL import ExifTags, Image


def build_image(size=(640, 480), image_format="JPEG", color="gray", mode="RGB"):
    return encode_image(Image.new(mode, size, color), image_format)


def encode_image(image, image_format="JPEG", orientation=None, **options):
    if orientation:
        options["exif"] = Image.Exif()
        options["exif"][ExifTags.Base.Orientation] = orientation
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_recording(duration_sec=1, sample_rate=8000):
    """Return a silent WAV file."""
    output = BytesIO()
    with wave.open(output, "wb") as recording:
        recording.setparams((1, 2, sample_rate, 0, "NONE", ""))
        recording.writeframes(bytes(2 * sample_rate * duration_sec))
    return output.getvalue()
