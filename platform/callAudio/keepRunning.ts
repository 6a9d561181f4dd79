/** iOS leaves an app running while it holds the microphone, by the `audio` background mode. */
export const keepRunning: (media: 'audio' | 'video') => () => void = () => () => undefined;
