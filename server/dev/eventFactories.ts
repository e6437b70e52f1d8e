/** A future event for the whole family with no reminder, unless `fields` says otherwise. */
export function buildEvent(fields: object = {}): object {
  return {
    title: 'Dentist',
    start: '2090-01-01T10:00:00Z',
    end: null,
    allDay: false,
    location: '',
    childIds: [],
    reminderOffsets: [],
    ...fields,
  };
}
