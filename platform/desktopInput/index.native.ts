import type { DesktopInput } from './types';

export const desktopInput: DesktopInput = {
  canHover: false,
  contextMenuProps: () => ({}),
  anchorProps: () => ({}),
  keepFocusProps: {},
  readKey: () => undefined,
  fitToText: () => undefined,
  watchFiles: () => () => undefined,
};
