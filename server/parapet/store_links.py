from flask import current_app

STORE_LABELS = {"APP_STORE_URL": "Get it for iPhone", "PLAY_STORE_URL": "Get it for Android"}


def get_store_links() -> dict[str, str]:
    """Return the URL of each configured store listing, by its label."""
    config = current_app.config
    return {label: config[name] for name, label in STORE_LABELS.items() if config[name]}
