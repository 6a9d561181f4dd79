import InCallManager from 'react-native-incall-manager';
import { keepRunning } from './keepRunning';
import type { CallAudio } from './types';

const VIBRATION_MS = [0, 800, 1200, 800];
const UNTIL_STOPPED = -1;

export const callAudio: CallAudio = {
  hasEarpiece: true,

  ring() {
    InCallManager.startRingtone('_DEFAULT_', VIBRATION_MS, 'default', UNTIL_STOPPED);
    return () => InCallManager.stopRingtone();
  },

  ringBack() {
    InCallManager.startRingback('_DTMF_');
    return () => InCallManager.stopRingback();
  },

  hold(media) {
    InCallManager.start({ media });
    const release = keepRunning(media);
    return () => {
      release();
      InCallManager.stop();
    };
  },

  setSpeaker: (isOn) => InCallManager.setForceSpeakerphoneOn(isOn),
};
