"""The files with which iOS and Android verify that report links belong to the app."""

import re

from flask import Blueprint, Response, current_app, jsonify

blueprint = Blueprint("association_files", __name__, url_prefix="/.well-known")


@blueprint.get("/apple-app-site-association")
def get_apple_association() -> Response:
    team_id, bundle_id = current_app.config["APPLE_TEAM_ID"], current_app.config["IOS_BUNDLE_ID"]
    entry = {"appIDs": [f"{team_id}.{bundle_id}"], "components": [{"/": "/r/*"}]}
    return jsonify({"applinks": {"details": [entry] if team_id and bundle_id else []}})


@blueprint.get("/assetlinks.json")
def get_android_asset_links() -> Response:
    package_name = current_app.config["ANDROID_PACKAGE"]
    fingerprint_list = current_app.config["ANDROID_CERT_FINGERPRINTS"] or ""
    fingerprints = re.findall(r"[^,\s]+", fingerprint_list.upper())
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": package_name,
            "sha256_cert_fingerprints": fingerprints,
        },
    }
    return jsonify([statement] if package_name and fingerprints else [])
