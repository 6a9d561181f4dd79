/** The languages that the user prefers, as tags such as `de-AT`, best first. */
export declare function deviceLanguages(): readonly string[];

/** Tells a browser the page's language, by which it picks fonts and a screen reader a voice. */
export declare function declareLanguage(language: string): void;
