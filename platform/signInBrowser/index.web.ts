import type { OpenSignInPage } from './types';

export const openSignInPage: OpenSignInPage = async (url) => window.location.assign(url);
