// A page belongs to the server that sent it.

export const CAN_CHOOSE_SERVER = false;

export const serverAddress = (): string => location.origin;

export const loadServerAddress = (): Promise<void> => Promise.resolve();

export const keepServerAddress = (): Promise<void> => Promise.resolve();
