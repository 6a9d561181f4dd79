import type { OpenSignInPage } from './types';

export declare const openSignInPage: OpenSignInPage;
