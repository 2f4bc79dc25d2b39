"""Transcribes a recording, and withholds whatever the recogniser is unsure of."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from functools import cached_property
from itertools import groupby
from pathlib import Path
from typing import Literal, Protocol

from parapet.transcription.audio import (
    Samples,
    UnreadableAudioError,
    normalize_level,
    read_samples,
    shorten_pauses,
    split_segments,
)
from parapet.transcription.recognizer import Recognizer, Word, calculate_confidence
from parapet.transcription.text import format_sentence

MIN_SENTENCE_CONFIDENCE = 0.72
# A recording with a smaller share of confident speech gets no transcript at all.
MIN_CONFIDENT_SHARE = 0.5
UNCLEAR_MARKER = "[unclear]"
SENTENCE_PAUSE_SEC = 0.5
# A pause after one of these words is a hesitation, not the end of a sentence.
CONTINUATION_WORDS = frozenset(
    ("a", "an", "the", "and", "or", "but", "of", "to", "at", "for", "with", "from", "about", "is")
)


@dataclass(frozen=True)
class Transcript:
    state: Literal["done", "unclear", "silent", "failed"]
    text: str | None = None  # Set only in state "done".


class Transcriber(Protocol):
    def transcribe_recording(self, path: Path, on_progress: Callable[[], None]) -> Transcript: ...


class SphinxTranscriber:
    @cached_property
    def recognizer(self) -> Recognizer:
        return Recognizer()

    def transcribe_recording(self, path: Path, on_progress: Callable[[], None]) -> Transcript:
        try:
            samples = read_samples(path)
        except UnreadableAudioError:
            return Transcript("failed")
        return build_transcript(self.recognize_sentences(samples, on_progress))

    def recognize_sentences(
        self, samples: Samples, on_progress: Callable[[], None]
    ) -> list[list[Word]]:
        """Call on_progress before each segment: pocketsphinx holds the GIL, so no thread can."""
        sentences: list[list[Word]] = []
        for segment in split_segments(shorten_pauses(samples)):
            on_progress()
            sentences += split_sentences(self.recognizer.recognize_words(normalize_level(segment)))
        return sentences


def split_sentences(words: list[Word]) -> Iterator[list[Word]]:
    sentence: list[Word] = []
    for word in words:
        is_after_pause = sentence and word.start_sec - sentence[-1].end_sec >= SENTENCE_PAUSE_SEC
        if is_after_pause and sentence[-1].text not in CONTINUATION_WORDS:
            yield sentence
            sentence = []
        sentence.append(word)
    if sentence:
        yield sentence


def build_transcript(sentences: list[list[Word]]) -> Transcript:
    if not sentences:
        return Transcript("silent")
    confident_sentences = [sentence for sentence in sentences if _is_confident(sentence)]
    if _sum_durations(confident_sentences) < MIN_CONFIDENT_SHARE * _sum_durations(sentences):
        return Transcript("unclear")

    parts: list[str] = []
    for is_confident, run in groupby(sentences, _is_confident):
        if is_confident:
            parts += [format_sentence([word.text for word in sentence]) for sentence in run]
        else:
            parts.append(UNCLEAR_MARKER)
    return Transcript("done", " ".join(parts))


def _is_confident(sentence: list[Word]) -> bool:
    return calculate_confidence(sentence) >= MIN_SENTENCE_CONFIDENCE


def _sum_durations(sentences: list[list[Word]]) -> float:
    return sum(word.duration_sec for sentence in sentences for word in sentence)
