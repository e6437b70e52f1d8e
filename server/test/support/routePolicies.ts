const split = (text: string) => text.trim().split(/\s+/);

/** Who may call each route. A new route fails the authorization test until it is listed here. */
export const operationIdsByAccess = {
  public: split(`
    signUp signIn requestSignInLink signInWithLink showSignInLinkPage showConfirmEmailPage confirmEmail
    pairDevice showDeletionPage submitDeletionPage showPrivacyPage showChildPrivacyPage checkHealth
    checkReadiness showVerificationPage submitVerificationPage`),
  session: split(`
    signOut getIdentity`),
  account: split(`
    setPassword verifyPassword listSessions endAllSessions endSession resendConfirmation createFamily
    redeemInvite requestDeletion downloadArchive`),
  member: split(`
    pullChanges createSocketTicket listEvents getEvent listPhotos downloadPhoto setItemPacked
    setStepDone createMood`),
  parent: split(`
    listFamilies updateFamily getFamily proposeTimezone acceptTimezone declineTimezone updateParent
    getParent listParents listInvites createInvite listChildren createChild getChild updateChild
    archiveChild restoreChild listPatterns proposePattern getPattern acceptPattern declinePattern
    withdrawPattern listOverrides proposeOverride getOverride acceptOverride declineOverride
    withdrawOverride listHolidayRules proposeHolidayRules getHolidayRule acceptHolidayRule
    declineHolidayRule withdrawHolidayRule proposeExchange proposeHolidayRuleEnd createEvent updateEvent
    deleteEvent dismissEventConflict listReminders createReminder getReminder updateReminder
    deleteReminder listMessages sendMessage getMessage editMessage markMessagesRead listExpenses
    createExpense getExpense reviseExpense withdrawExpense acceptExpense disputeExpense listSettlements
    settleExpenses getSettlement markSettlementNotReceived getSpending uploadPhoto deletePhoto
    listPackingItems getPackingItem updatePackingItem deletePackingItem getPackingList addPackingItems
    listRoutineCards createRoutineCard getRoutineCard updateRoutineCard deleteRoutineCard
    listRoutineCompletions listMoods getMood createPairingCode listChildDevices revokeChildDevice
    listActivity registerDeviceToken markProposalsSeen leaveFamily undoJoin countExportItems createExport
    downloadExpenseCsv`),
};
