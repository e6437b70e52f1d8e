import { speak, stop } from 'expo-speech';
import type { SpeechService } from './SpeechService';

// The app's text is English whatever the device's language. With its own audio session, iOS speaks in silent mode too.
const voiceOptions = { language: 'en-GB', rate: 0.9, useApplicationAudioSession: false };

export function createExpoSpeechService(): SpeechService {
  return {
    async speak(text) {
      await stop();
      return new Promise((resolve) => {
        const finish = (): void => resolve();
        speak(text, { ...voiceOptions, onDone: finish, onStopped: finish, onError: finish });
      });
    },
    stop: () => void stop(),
  };
}
