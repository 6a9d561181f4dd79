import { create } from 'zustand';
import { host } from '@/platform/host';

/** What was typed on Sign-in, carried to Create account and back. Never the password. */
export const useSignInDraft = create(() => ({ server: host.defaultServer, username: '' }));
