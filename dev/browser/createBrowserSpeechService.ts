import { createExpoSpeechService } from '../../src/services/speech/createExpoSpeechService';
import type { SpeechService } from '../../src/services/speech/SpeechService';

/** expo-speech uses the browser's own speech synthesis, so it needs no stand-in. */
export function createBrowserSpeechService(): SpeechService {
  return createExpoSpeechService();
}
