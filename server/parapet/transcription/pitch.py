import numpy as np
from numpy.lib.stride_tricks import sliding_window_view

from parapet.transcription.audio import SAMPLE_RATE, Samples

WINDOW_LENGTH = 640
MIN_LAG = SAMPLE_RATE // 330
MAX_LAG = SAMPLE_RATE // 70
MIN_VOICED_CORRELATION = 0.5


def estimate_pitch_hz(samples: Samples) -> float:
    """Return the median pitch of the voiced windows by autocorrelation, or 0 if none is voiced."""
    windows = sliding_window_view(samples, WINDOW_LENGTH)[:: WINDOW_LENGTH // 2]
    spectra = np.fft.rfft(windows - windows.mean(axis=1, keepdims=True), 2 * WINDOW_LENGTH)
    correlations = np.fft.irfft(np.abs(spectra) ** 2)
    energies, candidates = correlations[:, 0], correlations[:, MIN_LAG:MAX_LAG]
    is_periodic = candidates.max(axis=1) > MIN_VOICED_CORRELATION * energies
    lags = MIN_LAG + candidates[is_periodic & (energies >= np.median(energies))].argmax(axis=1)
    return SAMPLE_RATE / float(np.median(lags)) if len(lags) else 0
