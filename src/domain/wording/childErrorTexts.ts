export const childErrorTexts = {};
