"""Builds a trigram model that expects roofing phrases and backs off to everyday English."""

import heapq
import math
import re
from collections import defaultdict
from collections.abc import Callable, Iterable, Iterator
from pathlib import Path

PHRASES_PATH = Path(__file__).with_name("roofing_phrases.txt")
SENTENCE_START = "<s>"
SENTENCE_END = "</s>"

GENERAL_WORD_COUNT = 8000
# Bigrams of the general model are copied among the roofing words and this many common words.
GENERAL_BIGRAM_WORD_COUNT = 300
MIN_GENERAL_BIGRAM_PROBABILITY = 0.0005
GENERAL_UNIGRAM_WEIGHT = 0.4
GENERAL_BIGRAM_WEIGHT = 0.6
ROOFING_BIGRAM_WEIGHT = 0.6
ROOFING_TRIGRAM_WEIGHT = 0.45

Ngram = tuple[str, ...]
Distribution = dict[str, float]
# Takes a word followed by its history, most recent word first, as pocketsphinx does.
ProbabilityFunction = Callable[[list[str]], float]


def parse_phrases(text: str) -> Iterator[list[list[str]]]:
    """Yield each phrase of text as a list of slots, each of which lists its alternatives."""
    choices_by_name: dict[str, str] = {}
    for line in text.splitlines():
        if " = " in line:
            name, choices_by_name[name] = line.split(" = ")
        elif line and not line.startswith("#"):
            tokens = re.findall(r"\(.*?\)|\S+", line)
            yield [
                (choices_by_name[token] if token[0] == "$" else token.strip("()")).split("|")
                for token in tokens
            ]


def estimate_distributions(phrases: Iterable[list[list[str]]]) -> dict[Ngram, Distribution]:
    """Return the distribution of the next word for each history of up to two words.

    The expansions of a phrase share a count of 1. They are never enumerated: only the weight of
    each two-word history is carried from slot to slot.
    """
    counts: dict[Ngram, Distribution] = defaultdict(lambda: defaultdict(float))
    for slots in phrases:
        weights: dict[Ngram, float] = {(SENTENCE_START,): 1}
        for alternatives in [*slots, [SENTENCE_END]]:
            next_weights: dict[Ngram, float] = defaultdict(float)
            for alternative in alternatives:
                for history, weight in weights.items():
                    for word in alternative.split():
                        for start_index in range(len(history) + 1):
                            counts[history[start_index:]][word] += weight / len(alternatives)
                        history = (history[-1], word)
                    next_weights[history] += weight / len(alternatives)
            weights = next_weights
    return {history: _normalize_counts(word_counts) for history, word_counts in counts.items()}


def build_arpa_model(dictionary_words: Iterable[str], get_probability: ProbabilityFunction) -> str:
    """Interpolate the roofing phrases with the general model, and return the ARPA text."""
    roofing = estimate_distributions(parse_phrases(PHRASES_PATH.read_text()))
    common_words = heapq.nlargest(
        GENERAL_WORD_COUNT, dictionary_words, key=lambda word: get_probability([word])
    )
    general_unigrams = _normalize_counts(
        {word: get_probability([word]) for word in [*common_words, *roofing[()]]}
    )
    probabilities: dict[Ngram, float] = {
        (word,): GENERAL_UNIGRAM_WEIGHT * probability
        + (1 - GENERAL_UNIGRAM_WEIGHT) * roofing[()].get(word, 0)
        for word, probability in general_unigrams.items()
    }
    probabilities[(SENTENCE_START,)] = 1e-99
    backoff_weights: dict[Ngram, float] = {}

    def add_history(history: Ngram, shares: Distribution) -> None:
        """Give each word its share, and the remainder to the next shorter history."""
        backoff_weight = backoff_weights[history] = 1 - sum(shares.values())
        for word, share in shares.items():
            lower_order_probability = probabilities[(*history[1:], word)]
            probabilities[(*history, word)] = share + backoff_weight * lower_order_probability

    bigram_words = sorted({*roofing[()], *common_words[:GENERAL_BIGRAM_WORD_COUNT]})
    for previous_word in [SENTENCE_START, *bigram_words]:
        if previous_word != SENTENCE_END:
            general = {word: get_probability([word, previous_word]) for word in bigram_words}
            add_history((previous_word,), _mix_bigrams(roofing.get((previous_word,), {}), general))
    for history, distribution in roofing.items():
        if len(history) == 2:
            add_history(history, _scale_distribution(distribution, ROOFING_TRIGRAM_WEIGHT))
    return _format_arpa(probabilities, backoff_weights)


def _mix_bigrams(roofing: Distribution, general: Distribution) -> Distribution:
    shares = _scale_distribution(roofing, ROOFING_BIGRAM_WEIGHT)
    general_weight = GENERAL_BIGRAM_WEIGHT * (1 - sum(shares.values()))
    for word, probability in general.items():
        if probability >= MIN_GENERAL_BIGRAM_PROBABILITY:
            shares[word] = shares.get(word, 0) + general_weight * probability
    return shares


def _scale_distribution(distribution: Distribution, factor: float) -> Distribution:
    return {word: value * factor for word, value in distribution.items()}


def _normalize_counts(counts: Distribution) -> Distribution:
    return _scale_distribution(counts, 1 / sum(counts.values()))


def _format_arpa(probabilities: dict[Ngram, float], backoff_weights: dict[Ngram, float]) -> str:
    lines_by_order: dict[int, list[str]] = {1: [], 2: [], 3: []}
    for ngram, probability in probabilities.items():
        line = f"{math.log10(probability):.4f} {' '.join(ngram)}"
        if len(ngram) < 3:
            line += f" {math.log10(backoff_weights.get(ngram, 1)):.4f}"
        lines_by_order[len(ngram)].append(line)

    output_lines = ["\\data\\"]
    output_lines += [f"ngram {order}={len(lines)}" for order, lines in lines_by_order.items()]
    for order, lines in lines_by_order.items():
        output_lines += ["", f"\\{order}-grams:", *lines]
    return "\n".join([*output_lines, "", "\\end\\", ""])
