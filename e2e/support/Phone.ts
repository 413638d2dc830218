import {readFile} from 'node:fs/promises';
import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Locator, type Page} from '@playwright/test';
import type {Controls} from '../../dev/browser/controls';
import type {TestMember} from '../../dev/harness/testGym';

type Name = string | RegExp;

/** One browser context with its own storage, driven as a member drives a phone. */
export class Phone {
  readonly page: Page;
  /** The number of taps so far. Reset it to count the taps of one job. */
  tapCount = 0;
  private readonly consoleErrors: string[] = [];
  private readonly allowedStatusCodes: number[] = [];

  constructor(page: Page) {
    this.page = page;
    page.on('pageerror', error => this.consoleErrors.push(String(error.stack)));
    page.on('console', message => {
      if (message.type() === 'error') {
        this.consoleErrors.push(
          `${message.text()} at ${message.location().url}`,
        );
      }
    });
  }

  /** Chromium logs each 4xx response as a console error. Call this when the test expects one. */
  allowHttpStatus(statusCode: number) {
    this.allowedStatusCodes.push(statusCode);
  }

  listUnexpectedErrors() {
    return this.consoleErrors.filter(
      error =>
        !this.allowedStatusCodes.some(code =>
          error.includes(`responded with a status of ${code}`),
        ),
    );
  }

  /** Matches visible text only, since screens lower in a stack stay in the DOM. */
  getText(text: Name) {
    return this.page.getByText(text, {exact: true}).filter({visible: true});
  }

  getButton(name: Name, scope: Locator | Page = this.page) {
    return scope.getByRole('button', {name, exact: true});
  }

  getField(name: Name) {
    return this.page.getByRole('textbox', {name, exact: true});
  }

  getHeading(name: Name) {
    return this.page.getByRole('heading', {name, exact: true});
  }

  getSheet(title: Name) {
    return this.page.getByRole('dialog', {name: title, exact: true});
  }

  /** Matches a toast or a field's error message. */
  getAlert(text: Name) {
    return this.page.getByRole('alert').filter({hasText: text});
  }

  getNotificationBanners() {
    return this.page
      .getByRole('region', {name: 'System notifications'})
      .getByRole('button');
  }

  async tap(target: Locator) {
    this.tapCount += 1;
    await target.click();
  }

  tapButton(name: Name, scope?: Locator) {
    return this.tap(this.getButton(name, scope));
  }

  /** Taps a tab of the tab bar or a segment of a switch. */
  tapTab(name: Name) {
    return this.tap(this.page.getByRole('tab', {name, exact: true}));
  }

  tapChip(name: Name) {
    return this.tap(this.page.getByRole('radio', {name, exact: true}));
  }

  async submitSignIn({gymCode, email, password}: TestMember['credentials']) {
    await this.getField('Gym code').fill(gymCode);
    await this.getField('E-mail').fill(email);
    await this.getField('Password').fill(password);
    await this.tapButton('Sign in');
  }

  async signIn(member: Pick<TestMember, 'credentials'>) {
    await this.submitSignIn(member.credentials);
    await expect(this.getHeading(/^Good /)).toBeVisible();
    this.tapCount = 0;
  }

  /** Force-quits and reopens the app. */
  async restartApp() {
    await this.page.reload();
  }

  async setControls(changes: Partial<Controls>) {
    await this.page.evaluate(
      state => window.devControls.setState(state),
      changes,
    );
  }

  listScheduledNotifications() {
    return this.page.evaluate(
      () =>
        JSON.parse(localStorage.getItem('dev:scheduled'))?.state.scheduled ??
        [],
    );
  }

  /** Saves the file in the open share sheet, and returns its name and bytes. */
  async saveSharedFile() {
    const downloadEvent = this.page.waitForEvent('download');
    await this.tapButton('Save file');
    const download = await downloadEvent;
    return {
      fileName: download.suggestedFilename(),
      content: await readFile(await download.path()),
    };
  }

  async expectAccessible() {
    const {violations} = await new AxeBuilder({page: this.page})
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
      .setLegacyMode()
      .analyze();
    expect(
      violations.flatMap(({id, nodes}) =>
        nodes.map(node => `${id}: ${node.html}`),
      ),
    ).toEqual([]);
  }
}
