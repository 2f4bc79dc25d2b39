import pytest

from tests.support.factories import create_org, create_user, sign_in

PATHS = ["/reports/{}/pdf", "/reports/{}/photos.zip", "/takeoffs/{}/export?format=xlsx"]


@pytest.mark.parametrize("path", PATHS)
def test_requires_token(client, submit_report, path):
    assert client.get(path.format(submit_report("takeoff").id)).status_code == 401


@pytest.mark.parametrize("path", PATHS)
def test_other_organisation_gets_not_found(submit_report, path):
    outsider = create_user(create_org(), "admin")

    assert sign_in(outsider).get(path.format(submit_report("takeoff").id)).status_code == 404


@pytest.mark.parametrize("path", PATHS)
@pytest.mark.parametrize(("is_submitted", "expected_status"), [(True, 200), (False, 404)])
def test_viewer_gets_only_submitted_report(
    submit_report, viewer, path, is_submitted, expected_status
):
    report = submit_report("takeoff", is_submitted=is_submitted)

    assert sign_in(viewer).get(path.format(report.id)).status_code == expected_status


@pytest.mark.parametrize(
    ("path", "field"),
    [
        ("/reports/{}/pdf?units=yards", "units"),
        ("/reports/{}/pdf?snapshot=0", "snapshot"),
        ("/reports/{}/photos.zip?snapshot=first", "snapshot"),
        ("/takeoffs/{}/export?format=ods", "format"),
    ],
)
def test_invalid_parameter_is_named(submit_report, inspector, path, field):
    response = sign_in(inspector).get(path.format(submit_report("takeoff").id))

    assert (response.status_code, list(response.json["error"]["fields"])) == (422, [field])


@pytest.mark.parametrize("path", ["/reports/{}/pdf?snapshot=2", "/takeoffs/{}/export?format=csv"])
def test_document_that_inspection_lacks_is_not_found(submit_report, inspector, path):
    assert sign_in(inspector).get(path.format(submit_report().id)).status_code == 404


def test_file_name_has_only_safe_characters(submit_report, inspector, project):
    project.name = '../Café "Été"\r\n屋顶; A/B'

    response = sign_in(inspector).get(f"/reports/{submit_report().id}/pdf")

    assert (
        response.headers["Content-Disposition"]
        == "inline; filename=Cafe-Ete-A-B-Roof-inspection-2026-05-04-rev1.pdf"
    )
