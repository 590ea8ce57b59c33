import { createStore } from 'zustand/vanilla';

/** `{ text }` of the last toast that was asked for, or null before the first. */
export const lastToast = createStore(() => null);
