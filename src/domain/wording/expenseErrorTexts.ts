export const expenseErrorTexts = {};
