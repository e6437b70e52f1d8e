export type SpeechService = object;
