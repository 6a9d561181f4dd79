// In this order, since each user agent also names those that come after it.
const BROWSERS = {
  Edg: 'Edge',
  Firefox: 'Firefox',
  FxiOS: 'Firefox',
  CriOS: 'Chrome',
  Chrome: 'Chrome',
  Safari: 'Safari',
};
const SYSTEMS = {
  Android: 'Android',
  iPhone: 'iPhone',
  iPad: 'iPad',
  Mac: 'macOS',
  Windows: 'Windows',
  CrOS: 'ChromeOS',
  Linux: 'Linux',
};

function firstNamed(names: Record<string, string>): string | undefined {
  return Object.entries(names).find(([token]) => navigator.userAgent.includes(token))?.[1];
}

const details = [firstNamed(BROWSERS) ?? 'Web', firstNamed(SYSTEMS) ?? []].flat();

export const deviceName = `Parley (${details.join(', ')})`;
