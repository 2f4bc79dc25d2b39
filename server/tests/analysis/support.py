from parapet.analysis.regions import Detection, Region
from tests.support.factories import sign_in


class FakeDetector:
    """Calls on_detect, which a test may replace, then returns detections."""

    def __init__(self):
        self.detections = [Detection("rust", 0.876, Region(0.1, 0.2, 0.3, 0.4), ["rust", "debris"])]
        self.on_detect = lambda: None

    def detect_defects(self, photo_path):
        assert photo_path.is_file()
        self.on_detect()
        return self.detections


def request_quote(user, inspection, photos):
    body = {"inspectionId": str(inspection.id), "photoIds": [str(photo.id) for photo in photos]}
    return sign_in(user).post("/analysis/quote", json=body)


def create_quote(inspection, photos):
    return request_quote(inspection.author, inspection, photos).json["jobId"]


def confirm_job(user, job_id):
    return sign_in(user).post(f"/analysis/{job_id}/confirm")


def start_job(inspection, photos):
    return confirm_job(inspection.author, create_quote(inspection, photos)).json["id"]


def fetch_job(user, job_id):
    return sign_in(user).get(f"/analysis/{job_id}").json
