import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` that is read as a UTC ISO string, as the contract sends it. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const searchVector = customType<{ data: string }>({ dataType: () => 'tsvector' });
