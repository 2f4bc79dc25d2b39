import pytest

from parapet.push import PushMessage, PushStatus, create_push_sender

APNS_SETTINGS = {
    "APNS_KEY_FILE": "key.p8",
    "APNS_KEY_ID": "KEY123",
    "APPLE_TEAM_ID": "TEAM123",
    "IOS_BUNDLE_ID": "com.example.parapet",
}


@pytest.mark.parametrize("platform", ["ios", "android"])
def test_unconfigured_platform_rejects_the_push(platform):
    message = PushMessage("id-1", "Title", "Body", "https://parapet.example.com/r/1")

    assert create_push_sender({}).send(platform, "ab12", message).status is PushStatus.REJECTED


@pytest.mark.parametrize(("name", "value"), [("APNS_KEY_ID", ""), ("APNS_ENVIRONMENT", "staging")])
def test_invalid_apns_setting_is_named_at_start_up(name, value):
    with pytest.raises(ValueError, match=name):
        create_push_sender({**APNS_SETTINGS, name: value})
