import pytest

from parapet.transcription.recognizer import Word
from parapet.transcription.transcriber import Transcript, build_transcript, split_sentences


def build_words(text, posterior=0.95, start_sec=0):
    return [
        Word(word, start_sec + index, start_sec + index + 1, posterior)
        for index, word in enumerate(text.split())
    ]


@pytest.mark.parametrize(
    ("first_text", "pause_sec", "expected_count"),
    [("lap open", 0.8, 2), ("lap open", 0.2, 1), ("near the", 0.8, 1)],
)
def test_only_a_pause_after_a_complete_phrase_ends_a_sentence(
    first_text, pause_sec, expected_count
):
    words = build_words(first_text) + build_words("north drain", start_sec=2 + pause_sec)

    assert len(list(split_sentences(words))) == expected_count


def test_low_confidence_gives_no_text():
    assert build_transcript([build_words("lab is open", 0.4)]) == Transcript("unclear")


def test_unsure_sentences_are_replaced_by_one_marker():
    sentences = [
        build_words("lap is open"),
        build_words("those who", 0.4),
        build_words("holy", 0.3),
        build_words("deck is dry"),
    ]

    assert build_transcript(sentences).text == "Lap is open. [unclear] Deck is dry."


def test_mostly_unsure_recording_gives_no_text():
    sentences = [build_words("the drain"), build_words("would be holy these kind", 0.4)]

    assert build_transcript(sentences) == Transcript("unclear")
