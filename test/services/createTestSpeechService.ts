import type { SpeechService } from '../../src/services/speech/SpeechService';

export function createTestSpeechService(): SpeechService {
  return {};
}
