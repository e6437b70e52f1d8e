import type { SpeechService } from '../../src/services/speech/SpeechService';

/** Speaks until it is stopped. */
export function createTestSpeechService(): SpeechService {
  let finish: () => void;
  return {
    speak: jest.fn(() => new Promise<void>((resolve) => (finish = resolve))),
    stop: jest.fn(() => finish?.()),
  };
}
