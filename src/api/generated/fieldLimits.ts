// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export const fieldLimits = {
  signUp: {"email":{"maxLength":254},"password":{"minLength":8,"maxLength":128},"deviceName":{"minLength":1,"maxLength":80}},
  signIn: {"email":{"maxLength":254},"password":{"minLength":1,"maxLength":128},"deviceName":{"minLength":1,"maxLength":80}},
  requestSignInLink: {"email":{"maxLength":254}},
  signInWithLink: {"token":{"minLength":1,"maxLength":100},"deviceName":{"minLength":1,"maxLength":80}},
  setPassword: {"currentPassword":{"minLength":1,"maxLength":128},"newPassword":{"minLength":8,"maxLength":128}},
  verifyPassword: {"password":{"minLength":1,"maxLength":128}},
  confirmEmail: {"token":{"minLength":1,"maxLength":100}},
  createFamily: {"name":{"minLength":1,"maxLength":60},"timezone":{"maxLength":64},"displayName":{"minLength":1,"maxLength":40},"nameForChildren":{"minLength":0,"maxLength":40}},
  redeemInvite: {"code":{"minLength":1,"maxLength":20},"displayName":{"minLength":1,"maxLength":40},"nameForChildren":{"minLength":0,"maxLength":40},"timezone":{"maxLength":64}},
  createChild: {"name":{"minLength":1,"maxLength":40},"birthYear":{"minimum":1990,"maximum":2199},"avatar":{"minLength":1,"maxLength":12}},
  updateChild: {"name":{"minLength":1,"maxLength":40},"birthYear":{"minimum":1990,"maximum":2199},"avatar":{"minLength":1,"maxLength":12}},
  proposePattern: {"childIds":{"minItems":1,"maxItems":6},"handoverLocation":{"minLength":0,"maxLength":80},"note":{"minLength":0,"maxLength":300},"sequence":{"minItems":7,"maxItems":28},"monthlyWeekends":{"ordinals":{"minItems":1,"maxItems":5},"nightCount":{"minimum":2,"maximum":3}},"weekdayHandoverTimes":{"maxItems":7,"weekday":{"minimum":0,"maximum":6}}},
  proposeOverride: {"childIds":{"minItems":1,"maxItems":6},"handoverLocation":{"minLength":0,"maxLength":80},"name":{"minLength":0,"maxLength":60},"note":{"minLength":0,"maxLength":300}},
  proposeHolidayRules: {"note":{"minLength":0,"maxLength":300},"rules":{"minItems":1,"maxItems":30,"childIds":{"minItems":1,"maxItems":6},"handoverLocation":{"minLength":0,"maxLength":80},"name":{"minLength":1,"maxLength":60},"offsetDays":{"minimum":-30,"maximum":30},"nightCount":{"minimum":1,"maximum":90}}},
  proposeExchange: {"note":{"minLength":0,"maxLength":300},"overrides":{"childIds":{"minItems":1,"maxItems":6},"handoverLocation":{"minLength":0,"maxLength":80},"name":{"minLength":0,"maxLength":60}}},
  proposeHolidayRuleEnd: {"note":{"minLength":0,"maxLength":300}},
} as const;
