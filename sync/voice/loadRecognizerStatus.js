import { getRecognizerStatus } from "../../domain/voice/speechRecognition";

/** Get the phone's `locale` and the recogniser's `status` for it (see getRecognizerStatus). */
export async function loadRecognizerStatus(speech) {
  const locale = speech.getLocale();
  return { locale, status: getRecognizerStatus(locale, await speech.getCapabilities(locale)) };
}
