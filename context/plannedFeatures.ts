import Constants from 'expo-constants';
import { usePreferences } from './preferences';

/** The one feature flag: `extra.plannedFeatures` in app.json, unless this device overrides it. */
export function hasPlannedFeatures(): boolean {
  return (
    usePreferences.getState().plannedFeatures ??
    Constants.expoConfig?.extra?.plannedFeatures === true
  );
}
