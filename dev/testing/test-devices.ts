import { TestServer } from './test-server';
import { openTestStore, type TestStore } from './test-store';

export interface TestDevices {
  server: TestServer;
  phone: TestStore;
  tablet: TestStore;
  /** Moves the server's clock and both devices' clocks to one local time. */
  setNow(localTime: string): void;
}

/** Two empty devices of one account and their server, all at noon on 9 May 2027. */
export async function openTestDevices(): Promise<TestDevices> {
  const phone = await openTestStore();
  const tablet = await openTestStore();
  let serverNow = phone.getNow();
  return {
    server: new TestServer(() => serverNow),
    phone,
    tablet,
    setNow(localTime) {
      serverNow = new Date(localTime);
      phone.setNow(localTime);
      tablet.setNow(localTime);
    },
  };
}
