"""Reads the sources, so that a page or state that no other test renders is covered too."""

import re
from pathlib import Path
from urllib.parse import urljoin

import parapet

PACKAGE_DIRECTORY = Path(parapet.__file__).parent
STATIC_DIRECTORY = PACKAGE_DIRECTORY / "web" / "static"


def find_references(pattern, *globs):
    paths = [path for glob in globs for path in PACKAGE_DIRECTORY.rglob(glob)]
    references = {match for path in paths for match in re.findall(pattern, path.read_text())}
    assert references
    return references


def find_missing_urls(client, urls):
    return [url for url in urls if client.head(url, buffered=True).status_code != 200]


def test_every_file_that_a_template_names_is_served(client):
    names = find_references(r"""["']([\w-]+\.(?:css|js|svg|png))["']""", "*.html")

    urls = [f"/{'assets' if name.startswith('logo.') else 'static'}/{name}" for name in names]

    assert find_missing_urls(client, urls) == []


def test_every_url_in_a_stylesheet_is_served(client):
    references = find_references(r"""url\(["']?([^"')]+)""", "*.css")

    assert find_missing_urls(client, [urljoin("/static/", url) for url in references]) == []


def test_every_asset_of_an_email_is_served(client):
    assert find_missing_urls(client, find_references(r"/assets/[\w.-]+", "mail/**/*.*l")) == []


def test_every_icon_is_in_the_sprite():
    pattern = (
        r"""(?:\bicon\(|empty_state\(|empty=\(|= Message\()\s*"([\w-]+)","?|icon\("([\w-]+)"\)"""
    )
    names = {"".join(groups) for groups in find_references(pattern, "web/**/*.html", "web/**/*.py")}

    symbol_ids = re.findall(r'<symbol id="([\w-]+)"', (STATIC_DIRECTORY / "icons.svg").read_text())

    assert names <= set(symbol_ids)
