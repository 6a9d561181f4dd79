/** Shows a sign-in page. When it leads to `returnUrl`, the app opens there as at any link. */
export type OpenSignInPage = (url: string, returnUrl: string) => Promise<void>;
