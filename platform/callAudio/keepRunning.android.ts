import { AppState } from 'react-native';
import service from 'react-native-background-actions';
import { i18n } from '@/locales/i18n';
import { sleep, systemClock } from '@/utils/clock';
import { reportError } from '@/utils/reportError';

const CHECK_EVERY_MS = 1000;

let calls = 0;

/** The service ends itself, since Android crashes an app that stops one before it has started. */
async function whileInCall(): Promise<void> {
  do await sleep(systemClock, CHECK_EVERY_MS);
  while (calls > 0);
}

/** Off screen, Android mutes the microphone and stops timers unless a foreground service runs. */
export function keepRunning(media: 'audio' | 'video'): () => void {
  calls++;
  // Only an app on screen may start it.
  if (!service.isRunning() && AppState.currentState === 'active') {
    service
      .start(whileInCall, {
        taskName: 'call',
        taskTitle: i18n.t(`calls:start.${media === 'video' ? 'video' : 'voice'}`),
        taskDesc: i18n.t('calls:controls.return'),
        taskIcon: { name: 'notification_icon', type: 'drawable' },
        foregroundServiceType: ['microphone'],
      })
      .catch(reportError);
  }
  return () => void calls--;
}
