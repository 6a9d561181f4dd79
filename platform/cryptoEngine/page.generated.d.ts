/** Written by the build, from scripts/enginePage.ts. */
export declare const html: string;
