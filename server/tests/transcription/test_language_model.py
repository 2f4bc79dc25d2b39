from pathlib import Path

import pytest
from pocketsphinx import Config

from parapet.transcription.language_model import PHRASES_PATH, estimate_distributions, parse_phrases
from parapet.transcription.recognizer import PRONUNCIATIONS_PATH


def test_choices_share_the_count_of_their_phrase():
    phrases = parse_phrases("$part = lap|pipe boot\nthe (open|) $part\nthe lap")

    distribution = estimate_distributions(phrases)[("<s>", "the")]

    assert distribution == pytest.approx({"open": 0.25, "lap": 0.625, "pipe": 0.125})


def test_every_roofing_word_has_a_pronunciation():
    dictionary = Path(Config()["dict"]).read_text() + PRONUNCIATIONS_PATH.read_text()
    known_words = {line.split()[0] for line in dictionary.splitlines()}

    roofing_words = estimate_distributions(parse_phrases(PHRASES_PATH.read_text()))[()].keys()

    assert roofing_words - known_words == {"</s>"}
