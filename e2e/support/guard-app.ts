import { expect, type Locator, type Page } from '@playwright/test';

import type { MailCatcher } from '../../dev/stack/mail-catcher';
import { createCameraMessage, type CameraScene } from '../../dev/stand-ins/camera/protocol';
import { ZONE_A, type Guard } from './test-data';

/** The clock runs on while `pauseAt` is sent, and refuses a time in the past. */
const FREEZE_LEAD_MS = 3000;

/** What a guard does and sees in the app, in English. */
export class GuardApp {
  constructor(
    readonly page: Page,
    private readonly mailCatcher: MailCatcher,
  ) {}

  /** Screens lower in the navigation stack stay in the document, hidden. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getField(label: string): Locator {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: string): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getPhoto(): Locator {
    return this.page.getByAltText('Attendee photo');
  }

  /** The totals in the Scanner's header. */
  getTotals(allowCount: number, denyCount: number): Locator {
    return this.getField(`${allowCount} allowed, ${denyCount} denied`);
  }

  /** Starts the app, or kills it and starts it again. Stored data is kept. */
  async launch(): Promise<void> {
    await this.page.goto('/');
  }

  /** Ends the app's code at once, with no chance to finish a request. */
  async kill(): Promise<void> {
    await this.page.goto('about:blank');
  }

  /**
   * Stops the app's timers, so that an ALLOW stays open until `page.clock` advances. Requires
   * `page.clock.install` before `launch`.
   */
  async freezeTime(): Promise<void> {
    const nowMs = await this.page.evaluate(() => Date.now());
    await this.page.clock.pauseAt(nowMs + FREEZE_LEAD_MS);
  }

  async submitCredentials({ email, password }: Pick<Guard, 'email' | 'password'>): Promise<void> {
    await this.getField('Email').fill(email);
    await this.getField('Password').fill(password);
    await this.getButton('Sign in').click();
  }

  async enterMailedCode({ email }: Guard): Promise<void> {
    // The server answers the sign-in only after the mail was accepted.
    await expect(this.getField('6-digit code')).toBeVisible();
    const mail = this.mailCatcher.getCodes().find(({ recipient }) => recipient === email);
    if (!mail) throw new Error(`No code was mailed to ${email}`);
    await this.getField('6-digit code').fill(mail.code);
  }

  /** From a new install to the Event picker. */
  async signIn(guard: Guard): Promise<void> {
    await this.launch();
    await this.submitCredentials(guard);
    await this.enterMailedCode(guard);
    await expect(this.getHeading('Your events')).toBeVisible();
  }

  async pickEvent({ name }: { name: string }): Promise<void> {
    await this.page.getByRole('button', { name }).click();
    await expect(this.getHeading('Your zone')).toBeVisible();
  }

  async pickZone({ name }: { name: string }): Promise<void> {
    await this.page.getByRole('button', { name }).click();
    await expect(this.getButton('Manual entry')).toBeVisible();
  }

  /** From a new install to the Scanner. */
  async startShift(guard: Guard, event: { name: string }, zone = ZONE_A): Promise<void> {
    await this.signIn(guard);
    await this.pickEvent(event);
    await this.pickZone(zone);
  }

  /** Lasts until the next `launch`. */
  async setCameraScene(changes: Partial<CameraScene>): Promise<void> {
    await this.page.evaluate(
      (message) => window.postMessage(message),
      createCameraMessage(changes),
    );
  }

  async waitUntilCameraReady(): Promise<void> {
    await expect(this.getText('Point at the pass QR code')).toBeVisible();
  }

  /** Holds a pass in view until `removePass`. */
  presentPass({ token }: { token: string }): Promise<void> {
    return this.setCameraScene({ codes: [token] });
  }

  removePass(): Promise<void> {
    return this.setCameraScene({ codes: [] });
  }

  /** Presents a pass until a Result opens. */
  async scanPass(pass: { token: string }): Promise<void> {
    await this.presentPass(pass);
    await expect(this.getButton('Next scan').or(this.getButton('Retry'))).toBeVisible();
    await this.removePass();
  }

  /** From the Scanner. */
  async enterToken(token: string): Promise<void> {
    await this.getButton('Manual entry').click();
    await this.getField('Pass token').fill(token);
    await this.getButton('Check pass').click();
  }

  /** From the Scanner or the Event picker. */
  async signOut(): Promise<void> {
    await this.getButton('Settings').click();
    await this.getButton('Sign out').click();
    await expect(this.getHeading('Sign out?')).toBeVisible();
    await this.getButton('Sign out').last().click();
    await expect(this.getButton('Sign in')).toBeVisible();
  }
}
