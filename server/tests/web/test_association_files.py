APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"


def test_apple_file_claims_report_links(app, client):
    app.config.update(APPLE_TEAM_ID="TEAM123456", IOS_BUNDLE_ID="com.example.parapet")

    assert client.get(APPLE_PATH).json["applinks"]["details"] == [
        {"appIDs": ["TEAM123456.com.example.parapet"], "components": [{"/": "/r/*"}]}
    ]


def test_android_file_lists_each_fingerprint_in_upper_case(app, client):
    app.config.update(
        ANDROID_PACKAGE="com.example.parapet", ANDROID_CERT_FINGERPRINTS="ab:cd, EF:01"
    )

    assert client.get(ANDROID_PATH).json == [
        {
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": "com.example.parapet",
                "sha256_cert_fingerprints": ["AB:CD", "EF:01"],
            },
        }
    ]


def test_unconfigured_files_claim_no_app(client):
    assert client.get(APPLE_PATH).json == {"applinks": {"details": []}}
    assert client.get(ANDROID_PATH).json == []
