import { ApiError } from '@/api/api-error';
import type { SyncApi } from '@/api/sync-api';

import type { Device } from './device';
import type { Random } from './random';

const FAULT_PERCENT = 40;
/** Storing a reply takes about this many statements. */
const MAX_STATEMENTS_BEFORE_CRASH = 20;

export interface FaultContext {
  device: Device;
  random: Random;
  /** Requests that the network delivers a second time, much later. */
  delayedRequests: (() => Promise<unknown>)[];
  runAction(): Promise<void>;
  logEvent(description: string): void;
}

type Fault = <Reply>(sendRequest: () => Promise<Reply>, context: FaultContext) => Promise<Reply>;

const FAULTS: Record<string, Fault> = {
  dropRequest: () => Promise.reject(new ApiError('unreachable')),
  async loseReply(sendRequest) {
    await sendRequest();
    throw new ApiError('unreachable');
  },
  async repeatRequest(sendRequest) {
    await sendRequest();
    return sendRequest();
  },
  repeatRequestLater(sendRequest, { delayedRequests }) {
    delayedRequests.push(sendRequest);
    return sendRequest();
  },
  crashApp(sendRequest, { device, random }) {
    device.connection.scheduleCrash(random.drawInteger(MAX_STATEMENTS_BEFORE_CRASH));
    return sendRequest();
  },
  async revokeToken(sendRequest, { device }) {
    await device.revokeToken();
    return sendRequest();
  },
  async editDuringRequest(sendRequest, { device, runAction }) {
    const reply = await sendRequest();
    if (!device.connection.isCrashScheduled) await runAction();
    return reply;
  },
};

/** The device's real API client, with a random fault in some pushes and pulls. */
export function createFaultyApi(context: FaultContext): SyncApi {
  const { device, random, logEvent } = context;
  const { api } = device;

  function sendWithFault<Reply>(name: string, sendRequest: () => Promise<Reply>): Promise<Reply> {
    if (!random.drawBoolean(FAULT_PERCENT)) return sendRequest();
    const [faultName, applyFault] = random.drawItem(Object.entries(FAULTS));
    logEvent(`${name}: ${faultName}`);
    return applyFault(sendRequest, context);
  }

  return {
    ...api,
    pushRecords: (records) => sendWithFault('push', () => api.pushRecords(records)),
    pullRecords: (position) => sendWithFault('pull', () => api.pullRecords(position)),
  };
}
