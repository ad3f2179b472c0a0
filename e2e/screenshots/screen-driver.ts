import { expect, type Locator } from '@playwright/test';
import path from 'node:path';

import { TRANSITION_MS } from '@/constants/timing';
import type { MessageKey, Translator } from '@/utils/i18n';

import type { MailCatcher } from '../../dev/stack/mail-catcher';
import type { GuardApp } from '../support/guard-app';
import type { Guard } from '../support/test-data';

type MessageValues = Parameters<Translator['t']>[1];

/** Drives the app by message key, so that one script covers every language. */
export class ScreenDriver {
  constructor(
    private readonly app: GuardApp,
    private readonly mailCatcher: MailCatcher,
    readonly translator: Translator,
    private readonly outputDirectory: string,
  ) {}

  getText(key: MessageKey, values?: MessageValues): Locator {
    return this.app.getText(this.translator.t(key, values)).last();
  }

  getField(key: MessageKey): Locator {
    return this.app.getField(this.translator.t(key)).last();
  }

  pressControl(key: MessageKey): Promise<void> {
    return this.getField(key).click();
  }

  pressButtonNamed(name: string): Promise<void> {
    return this.app.page.getByRole('button', { name }).first().click();
  }

  /** Writes a screenshot of the state that `subject` identifies, once transitions have ended. */
  async captureState(name: string, subject: Locator, settleMs = TRANSITION_MS * 2): Promise<void> {
    await expect(subject).toBeVisible();
    await this.app.page.waitForTimeout(settleMs);
    await this.app.page.screenshot({ path: path.join(this.outputDirectory, `${name}.png`) });
    await expect(subject, `${name} ended before its screenshot`).toBeVisible({ timeout: 1 });
  }

  /** A sheet's spring takes longer than other transitions. */
  captureSheet(name: string, subject: Locator): Promise<void> {
    return this.captureState(name, subject, TRANSITION_MS * 6);
  }

  async submitCredentials({ email, password }: Guard): Promise<void> {
    await this.getField('signIn.email').fill(email);
    await this.getField('signIn.password').fill(password);
    await this.pressControl('signIn.submit');
  }

  async getMailedCode({ email }: Guard): Promise<string> {
    await expect(this.getField('code.field')).toBeVisible();
    const mail = this.mailCatcher.getCodes().find(({ recipient }) => recipient === email);
    if (!mail) throw new Error(`No code was mailed to ${email}`);
    return mail.code;
  }

  async signIn(guard: Guard): Promise<void> {
    await this.app.launch();
    await this.submitCredentials(guard);
    await this.getField('code.field').fill(await this.getMailedCode(guard));
    await expect(this.getText('events.title')).toBeVisible();
  }

  async startShift(guard: Guard, eventName: string, zoneName: string): Promise<void> {
    await this.signIn(guard);
    await this.pressButtonNamed(eventName);
    await this.pressButtonNamed(zoneName);
    await expect(this.getText('scanner.ready')).toBeVisible();
  }

  async scanPass(pass: { token: string }): Promise<void> {
    await this.app.presentPass(pass);
    await expect(this.getField('result.nextScan').or(this.getField('result.retry'))).toBeVisible();
    await this.app.removePass();
  }

  /** Answers requests to `pathname` with a problem document that is slow to provoke for real. */
  async stubProblem(pathname: string, status: number, code: string): Promise<void> {
    await this.app.page.route(`**${pathname}`, (route) =>
      route.fulfill({ status, json: { status, code } }),
    );
  }
}
