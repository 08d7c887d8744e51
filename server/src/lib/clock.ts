export interface Clock {
  /** The current instant as a UTC ISO string, the form in which the server holds all instants. */
  getNow(): string;
}

export const systemClock: Clock = { getNow: () => new Date().toISOString() };

export function shiftInstant(instant: string, offsetMs: number): string {
  return new Date(Date.parse(instant) + offsetMs).toISOString();
}
