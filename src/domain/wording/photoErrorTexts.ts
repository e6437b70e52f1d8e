export const photoErrorTexts = {};
