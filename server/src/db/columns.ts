import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` column read and written as an ISO 8601 UTC string, so rows are already in API format. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});
