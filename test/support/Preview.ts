import {
  test as base,
  expect,
  type Locator,
  type Page,
} from '@playwright/test';
import { toStoredRows } from '../fakes/FakeStore';
import { createLabelPattern } from './labelPattern';

const BOUNCE_WAIT_MS = 300;

/** Drives the browser preview by touch. */
class Preview {
  readonly page: Page;
  private session;
  private readonly touchPoints = [];

  constructor(page: Page) {
    this.page = page;
  }

  async open(data = undefined, query = '') {
    if (data) {
      await this.writeRows(toStoredRows(data));
    }
    await this.page.goto(`/preview${query}`);
  }

  async writeRows(rows) {
    await this.page.route(
      '/blank',
      route =>
        route.fulfill({
          contentType: 'text/html',
          body: '<link rel="icon" href="data:,">',
        }),
      { times: 1 },
    );
    await this.page.goto('/blank');
    await this.page.evaluate(async entries => {
      const request = indexedDB.open('taktmark');
      request.onupgradeneeded = () => request.result.createObjectStore('rows');
      await new Promise(resolve =>
        request.addEventListener('success', resolve),
      );
      const transaction = request.result.transaction('rows', 'readwrite');
      transaction.objectStore('rows').clear();
      entries.forEach(([key, row]) =>
        transaction.objectStore('rows').put(row, key),
      );
      await new Promise(resolve =>
        transaction.addEventListener('complete', resolve),
      );
    }, rows);
  }

  /** Makes a fake of the preview fail, or with no argument none. */
  setFault(fault = '') {
    return this.page.evaluate(
      name => window.history.replaceState(null, '', `?fault=${name}`),
      fault,
    );
  }

  find(label, role = 'button'): Locator {
    return this.page
      .getByRole(role, { name: createLabelPattern(label) })
      .first();
  }

  tap(label, role = 'button') {
    return this.find(label, role).tap();
  }

  /** Taps, and then waits long enough that the next tap is no bounce. */
  async tapAndWait(label, waitMs = BOUNCE_WAIT_MS, role = 'button') {
    await this.tap(label, role);
    await this.page.waitForTimeout(waitMs);
  }

  async tapAndDownload(label) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.tap(label),
    ]);
    return download;
  }

  async tapAndChooseFile(label, file) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tap(label),
    ]);
    await chooser.setFiles(file);
  }

  fill(label, text) {
    return this.find(label, 'textbox').fill(text);
  }

  private async sendTouch(type, touchPoints) {
    this.session ??= await this.page.context().newCDPSession(this.page);
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  /** Puts a further finger on `target`. */
  async touchDown(target: Locator) {
    const { x, y, width, height } = await target.boundingBox();
    const point = {
      id: this.touchPoints.length,
      x: x + width / 2,
      y: y + height / 2,
    };
    this.touchPoints.push(point);
    await this.sendTouch('touchStart', this.touchPoints);
    return point;
  }

  /** Lifts the finger that landed last. */
  touchUp() {
    return this.sendTouch('touchEnd', [this.touchPoints.pop()]);
  }

  async drag(target: Locator, { deltaX = 0, deltaY = 0, holdMs = 0 }) {
    const { x, y } = await this.touchDown(target);
    await this.page.waitForTimeout(holdMs);
    for (let index = 1; index <= 10; index += 1) {
      await this.sendTouch('touchMove', [
        { x: x + (deltaX * index) / 10, y: y + (deltaY * index) / 10 },
      ]);
      await this.page.waitForTimeout(20);
    }
    await this.touchUp();
  }
}

/** Adds the `preview` fixture, and fails a test whose page logs a warning or an error. */
export const test = base.extend<{ preview: Preview }>({
  preview: async ({ page }, runTest) => {
    const problems = [];
    page.on('pageerror', error => problems.push(error.stack));
    page.on(
      'console',
      message =>
        ['warning', 'error'].includes(message.type()) &&
        problems.push(message.text()),
    );
    await runTest(new Preview(page));
    expect(problems).toEqual([]);
  },
});
