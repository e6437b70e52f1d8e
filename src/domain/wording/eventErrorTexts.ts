export const eventErrorTexts = {};
