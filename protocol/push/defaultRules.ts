import { CALL_MARK } from '@/protocol/callSignals';
import type { PushAction, PushCondition, PushRule, Ruleset } from './pushRules';

const HIGHLIGHT = { set_tweak: 'highlight' };
const SOUND = { set_tweak: 'sound', value: 'default' };
const TWO_MEMBERS = { kind: 'room_member_count', is: '2' };

function match(key: string, pattern: string): PushCondition {
  return { kind: 'event_match', key, pattern };
}

function equals(key: string, value: unknown): PushCondition {
  return { kind: 'event_property_is', key, value };
}

function rule(name: string, conditions: PushCondition[], ...actions: PushAction[]): PushRule {
  return { rule_id: `.m.rule.${name}`, default: true, enabled: true, conditions, actions };
}

/** The standard's predefined rules, and one that keeps a call's ciphertext from counting. */
export function defaultRules(userId: string): Ruleset {
  const isMember = match('type', 'm.room.member');
  const isMessage = match('type', 'm.room.message');
  const isEncrypted = match('type', 'm.room.encrypted');
  const isRoomState = match('state_key', '');
  const invitesMe = [isMember, match('content.membership', 'invite'), match('state_key', userId)];
  const mentionsMe = [
    { kind: 'event_property_contains', key: 'content.m\\.mentions.user_ids', value: userId },
  ];
  const mentionsRoom = [
    equals('content.m\\.mentions.room', true),
    { kind: 'sender_notification_permission', key: 'room' },
  ];
  return {
    override: [
      { ...rule('master', []), enabled: false },
      rule('suppress_notices', [match('content.msgtype', 'm.notice')]),
      rule('invite_for_me', invitesMe, 'notify', SOUND),
      rule('member_event', [isMember]),
      rule('is_user_mention', mentionsMe, 'notify', SOUND, HIGHLIGHT),
      rule('is_room_mention', mentionsRoom, 'notify', HIGHLIGHT),
      rule('tombstone', [match('type', 'm.room.tombstone'), isRoomState], 'notify', HIGHLIGHT),
      rule('reaction', [match('type', 'm.reaction')]),
      rule('room.server_acl', [match('type', 'm.room.server_acl'), isRoomState]),
      rule('suppress_edits', [equals('content.m\\.relates_to.rel_type', 'm.replace')]),
      {
        ...rule('', [equals(`content.${CALL_MARK.replaceAll('.', '\\.')}`, 'signal')]),
        rule_id: '.chat.parley.rule.call_signal',
      },
    ],
    content: [],
    room: [],
    sender: [],
    underride: [
      rule('call', [match('type', 'm.call.invite')], 'notify', { ...SOUND, value: 'ring' }),
      rule('encrypted_room_one_to_one', [TWO_MEMBERS, isEncrypted], 'notify', SOUND),
      rule('room_one_to_one', [TWO_MEMBERS, isMessage], 'notify', SOUND),
      rule('message', [isMessage], 'notify'),
      rule('encrypted', [isEncrypted], 'notify'),
    ],
  };
}
