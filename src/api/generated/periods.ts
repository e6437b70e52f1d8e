// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export const periods = {
  Parent: {"undoJoinHours":24},
  Child: {"restoreDays":30},
  DeletionRequest: {"purgeDelayDays":14},
} as const;
