export const startKeyboardAccess = (): void => undefined;
export const restoreFocus = (): void => undefined;
