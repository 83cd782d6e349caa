import type { PushChannel } from './push-channel';

/** A browser has the local channel only. */
export const deviceChannel: PushChannel | null = null;
