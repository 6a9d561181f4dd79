import type { DesktopInput } from './types';

export declare const desktopInput: DesktopInput;
