import type { TestFamily, TestParent } from '../factories.js';

/** A card for the seeded event or expense with this title, if there is one. */
async function findAttachment(
  parent: TestParent,
  type: 'event' | 'expense',
  title: string,
  query = '',
): Promise<object | null> {
  const { records } = await parent.api.call('GET', `/${type}s${query}`);
  const target = records.find(
    (record: { title?: string; description?: string }) => (record.title ?? record.description) === title,
  );
  return target ? { type, refId: target.id } : null;
}

export async function seedMessages({ alex, sam }: TestFamily, today: string): Promise<void> {
  const questionId = await sam.api.create('/messages', {
    body: 'Leo has grown out of his school shoes again. Could you take him this week?',
  });
  await alex.api.call('POST', '/messages/read', { lastMessageId: questionId });
  const answerId = await alex.api.create('/messages', {
    body: 'Done. The receipt is attached.',
    attachment: await findAttachment(alex, 'expense', 'School shoes'),
  });
  await sam.api.call('POST', '/messages/read', { lastMessageId: answerId });

  const requestId = await sam.api.create('/messages', {
    body: 'Thank you. Please pack Mia’s recorder for Monday.',
  });
  await sam.api.call('PATCH', `/messages/${requestId}`, {
    body: 'Thank you. Please pack Mia’s recorder for Monday, she has a lesson on Tuesday.',
  });
  await sam.api.create('/messages', {
    body: 'I can take him to this one.',
    attachment: await findAttachment(sam, 'event', 'Dentist', `?from=${today}`),
  });
}
