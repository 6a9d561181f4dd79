/** Tells a user's devices apart. Other people may see it, so it holds nothing personal. */
export declare const deviceName: string;
