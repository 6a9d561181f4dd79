import { isUserId } from '@/protocol/ids';
import { asObject, isJsonObject, type JsonObject } from '@/protocol/json';
import { parseLevel, THRESHOLDS, type PowerLevels } from '@/protocol/PowerLevels';
import type { RoomVersion } from '@/protocol/roomVersions';
import type { Refusal, StateEntry } from './roomState';

const LEVEL_MAPS = ['events', 'notifications'];

interface Alteration {
  key: string;
  from: number | undefined;
  to: number | undefined;
}

function alterations(before: unknown, after: unknown, only?: string[]): Alteration[] {
  const [old, next] = [asObject(before), asObject(after)];
  return (only ?? Object.keys({ ...old, ...next }))
    .map((key) => ({ key, from: parseLevel(old[key]), to: parseLevel(next[key]) }))
    .filter(({ from, to }) => from !== to);
}

/** Whether the content is well formed for this room, whoever sends it. */
export function checkPowerLevelShape(content: JsonObject, levels: PowerLevels): Refusal {
  const strict = levels.version.integerPowerLevels;
  const isLevel = (value: unknown): boolean =>
    strict ? Number.isInteger(value) : parseLevel(value) !== undefined;
  const isLevelMap = (value: unknown): boolean =>
    value === undefined || (isJsonObject(value) && Object.values(value).every(isLevel));

  const wellFormed =
    THRESHOLDS.every((name) => content[name] === undefined || isLevel(content[name])) &&
    LEVEL_MAPS.every((name) => isLevelMap(content[name]));
  if ((strict && !wellFormed) || !isLevelMap(content.users)) {
    return 'Power levels must be whole numbers.';
  }
  const users = Object.keys(asObject(content.users));
  if (!users.every(isUserId)) return 'Power levels may be given only to user IDs.';
  if (users.some((userId) => levels.isPrivilegedCreator(userId))) {
    return "The room's creators outrank every power level, and may not be listed.";
  }
  return undefined;
}

/** Whether the sender may replace the levels in force with the event's content. */
export function checkPowerLevelChange(
  event: StateEntry,
  levels: PowerLevels,
  version: RoomVersion,
): Refusal {
  const { sender, content } = event;
  const before = levels.content;
  const malformed = checkPowerLevelShape(content, levels);
  if (malformed || !before) return malformed;

  const own = levels.levelOf(sender);
  const isAbove = (level: number | undefined): boolean => level !== undefined && level > own;
  const thresholds = [
    ...alterations(before, content, THRESHOLDS),
    ...(version.guardsNotifications ? LEVEL_MAPS : ['events']).flatMap((name) =>
      alterations(before[name], content[name]),
    ),
  ];
  if (thresholds.some(({ from, to }) => isAbove(from) || isAbove(to))) {
    return 'You may not change a permission to or from a level above your own.';
  }
  for (const { key, from, to } of alterations(before.users, content.users)) {
    if (key !== sender && from !== undefined && from >= own) {
      return 'You may not change the level of someone who ranks as high as you.';
    }
    if (isAbove(to)) return 'You may not give anyone a level above your own.';
  }
  return undefined;
}
