import type { Owner } from '../store/personal-storage';

// Only a web page is slow enough to start to need its last screen back.

export const saveScreen: (owner: Owner) => void = () => undefined;

export const forgetScreen: () => Promise<void> = () => Promise.resolve();
