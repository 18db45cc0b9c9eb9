import { expect } from '@playwright/test';

import { createI18n } from '../../src/i18n/createI18n';
import { API_PORT, PREVIEW_PORT } from './ports';
import { createAccount } from './server';

/** Operates the app's browser preview as a user does. Hidden screens are never matched. */
export class AppDriver {
  constructor(page, language = 'en') {
    this.page = page;
    this.t = createI18n(language).t;
  }

  getByRole(role, name, exact = true) {
    return this.page.getByRole(role, { name, exact }).filter({ visible: true });
  }

  getButton(name) {
    return this.getByRole('button', name);
  }

  /** Returns the first button whose label contains `text`. */
  getRow(text) {
    return this.getByRole('button', text, false).first();
  }

  getText(text) {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden=true] *):visible'))
      .first();
  }

  getByTestId(testId) {
    return this.page.locator(`[data-testid=${testId}]:not([aria-hidden=true] *):visible`);
  }

  getInput(name) {
    return this.getByRole('textbox', name);
  }

  async open({ session, fakes, apiPort = API_PORT } = {}) {
    const stores = { 'rota.auth': { session }, 'dev.settings': fakes ?? {} };
    await this.page.addInitScript((initialStores) => {
      for (const [key, state] of Object.entries(initialStores)) {
        if (!localStorage.getItem(key))
          localStorage.setItem(
            key,
            JSON.stringify({ state, version: key === 'rota.auth' ? 1 : 0 }),
          );
      }
    }, stores);
    await this.page.goto(`/?apiPort=${apiPort}`);
  }

  async signInAs(persona, { fakes, ...accountOptions } = {}) {
    const session = await createAccount(persona, accountOptions);
    await this.open({ session, fakes });
    return session;
  }

  async openTab(name) {
    await this.getByRole('tab', this.t(`tabs.${name}`)).click();
  }

  async goBack() {
    await this.getButton(this.t('common.back')).click();
  }

  async searchFor(query) {
    await this.getByRole('searchbox').last().fill(query);
  }

  /** Opens the one programme that `query` finds, such as a ministry code. */
  async openProgramme(query) {
    await this.openTab('Explore');
    await this.searchFor('');
    await expect(this.getByTestId('programme-card').nth(1)).toBeVisible();
    await this.searchFor(query);
    await expect(this.getText(this.t('explore.resultCount', { count: 1 }))).toHaveText(/^1 /);
    await this.getByTestId('programme-card').first().click();
  }

  async completeOnboarding(displayName) {
    await this.getInput(this.t('onboarding.name')).fill(displayName);
    await this.getByRole('checkbox').click();
    await this.getButton(this.t('common.continue')).click();
  }

  /** Answers the questions from `first` to `last` with `getValue(position)`. */
  async answerQuestions(first, last, getValue = (position) => (position % 5) + 1) {
    for (let position = first; position <= last; position += 1) {
      await expect(
        this.getText(this.t('questionnaire.position', { position, total: 24 })),
      ).toBeVisible();
      await this.getByRole('radio', this.t(`questionnaire.scale.${getValue(position)}`)).click();
    }
  }

  async enterGrades(grades) {
    await this.getRow(this.t('admission.title')).click();
    for (const [subject, grade] of Object.entries(grades)) {
      await this.getInput(this.t(`subjects.${subject}`)).fill(grade);
    }
  }

  async addDeadline(title) {
    await this.getButton(this.t('deadline.add')).click();
    await this.getInput(this.t('deadline.title')).fill(title);
    await this.getButton(this.t('common.save')).click();
  }

  async openStore() {
    await this.openTab('Profile');
    await this.getButton(this.t('store.title')).click();
  }

  async openAdvisor() {
    await this.openTab('Advisor');
    await this.getButton(this.t('advisor.notice.accept')).click();
  }

  async askAdvisor(question) {
    await this.getInput(this.t('advisor.inputLabel')).fill(question);
    await this.getButton(this.t('common.send')).click();
  }

  async submitMentorApplication(ministryCode) {
    await this.getButton(this.t('application.chooseDepartment')).click();
    await this.searchFor(ministryCode);
    await expect(this.getText(this.t('common.typeToNarrow'))).toBeHidden();
    await this.getRow(' · ').click();
    await this.getInput(this.t('application.bio')).fill('I am in my third year and glad to help.');
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.getButton(this.t('application.chooseFile')).click();
    await (
      await fileChooser
    ).setFiles({ name: 'proof.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4') });
    await this.getButton(this.t('application.submit')).click();
  }

  async setOffline(isOffline) {
    // A phone keeps its bundle when offline, so the preview's files bypass the emulation.
    await this.page.route(`http://127.0.0.1:${PREVIEW_PORT}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
    await this.page.context().setOffline(isOffline);
  }
}
