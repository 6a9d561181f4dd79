export interface StreamVideoProps {
  stream: MediaStream;
  /** `cover` crops the picture to fill the view. */
  fit: 'cover' | 'contain';
  isMirrored?: boolean;
  /** For a picture that lies over another. */
  isOnTop?: boolean;
}

export interface StreamAudioProps {
  stream: MediaStream;
  isSilent: boolean;
}
