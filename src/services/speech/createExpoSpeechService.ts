import { speak, stop } from 'expo-speech';
import { Platform } from 'react-native';
import type { SpeechService } from './SpeechService';

// The app's text is English whatever the device's language. Android reads the value as a language without a region.
const language = Platform.OS === 'android' ? 'en' : 'en-GB';
// With its own audio session, iOS speaks in silent mode too.
const voiceOptions = { language, rate: 0.9, useApplicationAudioSession: false };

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
