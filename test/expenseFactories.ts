import { buildRecord, NOW } from './factories';

/** £80.00 that Alex (A) paid, pending at an even split. */
export function buildExpense(fields = {}) {
  return buildRecord({
    payerId: 'A',
    debtorId: 'B',
    description: 'School trip',
    amountMinor: 8000,
    currency: 'GBP',
    category: 'school',
    childId: null,
    date: '2027-01-08',
    splitPayerPct: 50,
    owedMinor: 4000,
    receiptPhotoId: null,
    status: 'pending',
    disputeNote: null,
    version: 1,
    settlementId: null,
    ...fields,
  });
}

export const paidBySam = { payerId: 'B', debtorId: 'A' };

/** £40.00 that Sam (B) paid Alex (A). */
export function buildSettlement(fields = {}) {
  return buildRecord({
    settledBy: 'B',
    creditorId: 'A',
    debtorId: 'B',
    amountMinor: 4000,
    currency: 'GBP',
    expenseCount: 1,
    notReceivedAt: null,
    ...fields,
  });
}

/** An album photo that Alex (A) uploaded. */
export function buildPhoto(fields = {}) {
  return buildRecord({
    kind: 'album',
    uploaderId: 'A',
    storageKey: 'key.jpg',
    caption: '',
    takenAt: null,
    uploadedAt: NOW,
    width: 2048,
    height: 1536,
    ...fields,
  });
}
