import type { SpeechService } from './SpeechService';

export function createExpoSpeechService(): SpeechService {
  return {};
}
