"""Recognises one segment of speech with a roofing language model and a general one."""

import re
from dataclasses import dataclass
from itertools import count
from pathlib import Path
from tempfile import NamedTemporaryFile

from pocketsphinx import Decoder, NGramModel

from parapet.transcription.audio import Samples, encode_pcm
from parapet.transcription.language_model import build_arpa_model
from parapet.transcription.pitch import estimate_pitch_hz

PRONUNCIATIONS_PATH = Path(__file__).with_name("pronunciations.dict")
ROOFING_SEARCH = "roofing"
FRAMES_PER_SECOND = 100
# Active states and word ends per frame. With the defaults, noise makes the search much slower.
SEARCH_LIMITS = {"maxhmmpf": 4000, "maxwpf": 15}
# The general model never won above this confidence on the development set, so it is skipped.
DECISIVE_CONFIDENCE = 0.8
# The acoustic model's filter bank, and its stretch for a high voice, whose formants lie higher.
FILTER_BANK_RANGE_HZ = (130, 6800)
HIGH_VOICE_PITCH_HZ = 165
HIGH_VOICE_WARP_FACTOR = 1.12


@dataclass(frozen=True)
class Word:
    text: str
    start_sec: float
    end_sec: float
    posterior: float

    @property
    def duration_sec(self) -> float:
        return self.end_sec - self.start_sec


@dataclass(frozen=True)
class Hypothesis:
    words: list[Word]
    score: float


def calculate_confidence(words: list[Word]) -> float:
    """Return the mean posterior probability of words, weighted by duration."""
    duration_sec = sum(word.duration_sec for word in words)
    return sum(word.posterior * word.duration_sec / duration_sec for word in words)


def decode_utterance(decoder: Decoder, samples: Samples) -> Hypothesis:
    # The front end would otherwise carry its noise estimate over from another recording.
    decoder.reinit_feat()
    decoder.start_utt()
    decoder.process_raw(encode_pcm(samples), full_utt=True)
    decoder.end_utt()
    best_path = decoder.hyp()
    if best_path is None:
        return Hypothesis([], 0)
    words = [
        Word(
            text=_remove_variant_suffix(segment.word),
            start_sec=segment.start_frame / FRAMES_PER_SECOND,
            end_sec=(segment.end_frame + 1) / FRAMES_PER_SECOND,
            posterior=min(segment.prob, 1),
        )
        for segment in decoder.seg()
        if not segment.word.startswith(("<", "["))  # Silence and noise.
    ]
    return Hypothesis(words, best_path.score)


class Recognizer:
    """Building the roofing model takes seconds, so a process keeps one instance."""

    def __init__(self) -> None:
        self._decoder = Decoder(loglevel="FATAL", **SEARCH_LIMITS)
        self._general_search = self._decoder.current_search()
        _add_pronunciations(self._decoder)
        _add_roofing_search(self._decoder)

    def recognize_words(self, samples: Samples) -> list[Word]:
        """Return the words of whichever language model explains samples better."""
        self._normalize_vocal_tract_length(samples)
        roofing = self._decode_with(ROOFING_SEARCH, samples)
        if calculate_confidence(roofing.words) >= DECISIVE_CONFIDENCE:
            return roofing.words
        general = self._decode_with(self._general_search, samples)
        return roofing.words if roofing.score > general.score else general.words

    def _normalize_vocal_tract_length(self, samples: Samples) -> None:
        factor = HIGH_VOICE_WARP_FACTOR if estimate_pitch_hz(samples) > HIGH_VOICE_PITCH_HZ else 1.0
        config = self._decoder.config
        config["lowerf"], config["upperf"] = (factor * hz for hz in FILTER_BANK_RANGE_HZ)
        config["warp_params"] = str(factor)

    def _decode_with(self, search_name: str, samples: Samples) -> Hypothesis:
        self._decoder.activate_search(search_name)
        return decode_utterance(self._decoder, samples)


def _remove_variant_suffix(entry: str) -> str:
    """The dictionary names a word's second pronunciation "word(2)"."""
    return re.sub(r"\(\d+\)$", "", entry)


def _add_pronunciations(decoder: Decoder) -> None:
    for line in PRONUNCIATIONS_PATH.read_text().splitlines():
        word, phones = line.split(maxsplit=1)
        entries = (word if number == 1 else f"{word}({number})" for number in count(1))
        free_entry = next(entry for entry in entries if decoder.lookup_word(entry) is None)
        decoder.add_word(free_entry, phones, update=False)


def _add_roofing_search(decoder: Decoder) -> None:
    # The decoder's own copy of the model has the language weight applied to its probabilities.
    general_model = NGramModel.readfile(decoder.config["lm"])
    log_base = decoder.config["logbase"]
    dictionary = Path(decoder.config["dict"]).read_text()
    arpa_text = build_arpa_model(
        re.findall(r"^[a-z']+(?= )", dictionary, re.MULTILINE),
        lambda words: log_base ** general_model.prob(words),
    )
    with NamedTemporaryFile("w", suffix=".arpa") as file:
        file.write(arpa_text)
        file.flush()
        decoder.add_lm_file(ROOFING_SEARCH, file.name)
