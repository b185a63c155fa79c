import type { Page } from '@playwright/test';

/**
 * From now on, a statement that contains `sqlFragment` never returns, or fails. The preview's SQLite
 * runs in a worker, which receives each statement in a message.
 */
export async function injectSqlFault(
  page: Page,
  sqlFragment: string,
  fault: 'hang' | 'error',
): Promise<void> {
  await page.evaluate(
    (options) => {
      const { postMessage } = Worker.prototype;
      Worker.prototype.postMessage = function (message) {
        if (message.data?.source?.includes(options.sqlFragment)) {
          if (options.fault === 'hang') return;
          message.data.source = 'invalid SQL';
        }
        Reflect.apply(postMessage, this, [message]);
      };
    },
    { sqlFragment, fault },
  );
}
