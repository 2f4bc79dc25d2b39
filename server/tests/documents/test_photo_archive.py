import hashlib
import zipfile

from parapet.api.documents import send_photo_archive
from tests.documents.downloads import download_file, get_ids, parse_csv
from tests.support.factories import build_finding, create_id, sign_in
from tests.support.files import build_image

DATA_DESCRIPTOR_FLAG = 0x08


def download_archive(report):
    return zipfile.ZipFile(download_file(report.author, f"/reports/{report.id}/photos.zip"))


def download_manifest(report):
    return parse_csv(download_archive(report).read("photos.csv"))


def test_files_are_the_uploaded_bytes_named_by_number_and_finding(submit_report, add_photo):
    png, jpeg = build_image(image_format="PNG"), build_image()
    finding = build_finding(photoIds=get_ids(add_photo(jpeg)))

    archive = download_archive(submit_report(photoIds=get_ids(add_photo(png)), findings=[finding]))

    assert archive.read("0001.png") == png
    assert archive.read("0002-finding-1-open-lap.jpg") == jpeg


def test_manifest_has_position_local_time_and_hash(submit_report, add_photo):
    content = build_image()

    [row] = download_manifest(submit_report(photoIds=get_ids(add_photo(content))))

    assert (row["Latitude"], row["Longitude"]) == ("41.8781", "-87.6291")
    assert row["Taken at"] == "2026-05-04T09:05:00-05:00"
    assert row["SHA-256"] == hashlib.sha256(content).hexdigest()


def test_photo_of_two_findings_is_listed_once(submit_report, add_photo):
    photo_ids = get_ids(add_photo())
    findings = [build_finding(photoIds=photo_ids), build_finding(photoIds=photo_ids)]

    assert [row["Findings"] for row in download_manifest(submit_report(findings=findings))] == [
        "1; 2"
    ]


def test_manifest_lists_photos_still_uploading(submit_report, add_photo):
    report = submit_report(photoIds=[*get_ids(add_photo(is_uploaded=False)), create_id()])

    assert [row["Status"] for row in download_manifest(report)] == ["Still uploading"] * 2


def test_entries_have_no_data_descriptor(submit_report, add_photo):
    archive = download_archive(submit_report(photoIds=get_ids(add_photo(), add_photo())))

    assert [entry.flag_bits & DATA_DESCRIPTOR_FLAG for entry in archive.infolist()] == [0, 0, 0]


def test_streams_one_photo_per_chunk(submit_report, add_photo, inspector):
    content = build_image()
    report = submit_report(photoIds=get_ids(*(add_photo(content) for _ in range(4))))

    response = send_photo_archive(inspector, report.id)

    assert response.is_streamed
    assert max(map(len, response.response)) < 2 * len(content)


def test_unmounted_volume_fails_before_streaming(
    app, submit_report, add_photo, inspector, tmp_path
):
    report = submit_report(photoIds=get_ids(add_photo()))
    app.config["MEDIA_DIRECTORY"] = tmp_path / "mount-point"

    assert sign_in(inspector).get(f"/reports/{report.id}/photos.zip").status_code == 503
