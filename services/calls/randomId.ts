import { hex } from '@scure/base';
import type { SessionCore } from '@/services/session/types';

export const randomId = ({ env }: SessionCore): string => hex.encode(env.randomBytes(12));
