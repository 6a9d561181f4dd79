import { createContext } from 'react';
import type { Session } from '@/services/session/Session';

/** A context rather than a store, so that a screen keeps its session until it has unmounted. */
export const SessionContext = createContext<Session | undefined>(undefined);
