import { create } from 'zustand';

export type ConnectionState = 'online' | 'connecting' | 'offline';

/** How the sync loop is doing; no state while signed out. */
export const useConnection = create<{ state?: ConnectionState }>(() => ({}));
