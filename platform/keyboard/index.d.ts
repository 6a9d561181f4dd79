/** Adds what a browser needs for the app to work by keyboard alone. Call it once. */
export declare function startKeyboardAccess(): void;

/** Call when a sheet or dialog has gone. If the focus was lost with it, it returns to the page. */
export declare function restoreFocus(): void;
