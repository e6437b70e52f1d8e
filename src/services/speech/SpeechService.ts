export interface SpeechService {
  /** Interrupts whatever is being spoken. Resolves when `text` ends, is stopped or fails. */
  speak(text: string): Promise<void>;
  stop(): void;
}
