export const messageErrorTexts = {};
