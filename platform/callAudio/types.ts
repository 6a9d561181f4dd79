export type Stop = () => void;

export interface CallAudio {
  /** Whether "speaker off" means the earpiece. Elsewhere it means silence. */
  readonly hasEarpiece: boolean;
  ring(): Stop;
  /** What the caller hears while the other side rings. */
  ringBack(): Stop;
  /** Takes the device's audio for a call. A video call also keeps the screen on. */
  hold(media: 'audio' | 'video'): Stop;
  setSpeaker(isOn: boolean): void;
}
