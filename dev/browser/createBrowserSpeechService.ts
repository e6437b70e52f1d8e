import type { SpeechService } from '../../src/services/speech/SpeechService';

export function createBrowserSpeechService(): SpeechService {
  return {};
}
