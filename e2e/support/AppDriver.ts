import type { Page, Route } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { createSession, sendApiRequest, type Session } from './api';
import { getStackUrls } from './stackUrls';

/** An exact API pathname, or a pattern that is tested against the pathname. */
type ApiPath = string | RegExp;

interface OpportunityPage {
  items: { id: string; title: string }[];
}

const everyPath = /./;

/** Controls the preview's session and network, and calls the API to arrange state. */
export class AppDriver {
  private pendingSession: Session | null = null;

  constructor(private readonly page: Page) {}

  /** Takes effect at the next `open`. */
  async signIn(subject: string): Promise<void> {
    this.pendingSession = await createSession(subject);
  }

  /** Returns the new user's subject. */
  async signInAsNewUser(): Promise<string> {
    const subject = `user-${randomUUID()}`;
    await this.signIn(subject);
    return subject;
  }

  /** Simulates the phone's text size setting. Takes effect at the next `open`. */
  async setFontScale(fontScale: number): Promise<void> {
    await this.page.addInitScript(
      (value) => localStorage.setItem('dareecha.dev.fontScale', value),
      String(fontScale),
    );
  }

  async open(path: string): Promise<void> {
    const { previewUrl } = getStackUrls();
    if (this.pendingSession) {
      await this.storeSession(this.pendingSession);
      this.pendingSession = null;
    }
    await this.page.goto(previewUrl + path);
  }

  /** `subject` is null for a signed-out request. */
  async callApi<Result>(
    subject: string | null,
    method: string,
    path: string,
    body?: unknown,
  ): Promise<Result> {
    const token = subject === null ? undefined : (await createSession(subject)).token;
    return sendApiRequest<Result>({ method, path, token, body });
  }

  /** Returns the id of the open opportunity whose title contains `title`. */
  async findOpportunityId(title: string): Promise<string> {
    const path = `/opportunities?limit=50&q=${encodeURIComponent(title)}`;
    const { items } = await this.callApi<OpportunityPage>(null, 'GET', path);
    const opportunity = items.find((item) => item.title.includes(title));
    if (!opportunity) throw new Error(`no open opportunity has a title that contains "${title}"`);
    return opportunity.id;
  }

  /** Makes the API unreachable. The preview itself still loads, as an installed app does. */
  async goOffline(): Promise<void> {
    await this.interceptRoute(everyPath, (route) => route.abort('internetdisconnected'));
    await this.emitConnectionChange();
  }

  /** Also removes every stalled, failed and stubbed route. */
  async goOnline(): Promise<void> {
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
    await this.emitConnectionChange();
  }

  async stallRoute(path: ApiPath): Promise<void> {
    await this.interceptRoute(path, () => undefined);
  }

  async failRoute(path: ApiPath, status = 500, code = 'internal_error'): Promise<void> {
    await this.stubRoute(
      path,
      { code, message: `stubbed status ${status}`, fieldErrors: [] },
      status,
    );
  }

  async stubRoute(path: ApiPath, json: unknown, status = 200): Promise<void> {
    await this.interceptRoute(path, (route) => route.fulfill({ status, json }));
  }

  private async interceptRoute(
    path: ApiPath,
    handleRoute: (route: Route) => unknown,
  ): Promise<void> {
    const { apiUrl } = getStackUrls();
    await this.page.route(
      ({ origin, pathname }) =>
        origin === apiUrl && (typeof path === 'string' ? pathname === path : path.test(pathname)),
      handleRoute,
    );
  }

  /** NetInfo repeats its reachability request on this event. */
  private async emitConnectionChange(): Promise<void> {
    await this.page.evaluate(() => {
      const { connection } = navigator as Navigator & { connection: EventTarget };
      connection.dispatchEvent(new Event('change'));
    });
  }

  /** Writes from an empty document on the preview's origin, so that the app loads only once. */
  private async storeSession(session: Session): Promise<void> {
    const emptyPageUrl = `${getStackUrls().previewUrl}/empty.html`;
    await this.page.route(emptyPageUrl, (route) => route.fulfill({ contentType: 'text/html' }), {
      times: 1,
    });
    await this.page.goto(emptyPageUrl);
    await this.page.evaluate(({ token, user }) => {
      localStorage.setItem('dareecha.dev.sessionToken', token);
      localStorage.setItem('session:userId', user.id);
    }, session);
  }
}
