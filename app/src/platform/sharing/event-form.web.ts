/** A browser hands an event's file to the calendar instead. */
export const hasEventForm = (): boolean => false;

export const openEventForm = (): Promise<boolean> => Promise.resolve(false);
