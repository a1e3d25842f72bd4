import type {Locator, Page} from '@playwright/test';
import type {ParseKeys} from 'i18next';
import escapeRegExp from 'lodash/escapeRegExp';
import type {Language} from '../../core/messages/Language';
import {createTranslator} from '../../src/Translations/Translator';
import type {DeviceSettings} from '../preview/Device';

type Role = Parameters<Page['getByRole']>[0];
type Upload = {name: string; mimeType: string; buffer: Buffer};

/** A translation key, or a pattern for text that comes from the data. */
type Words = ParseKeys | RegExp;

export type OnStop = (name: string) => Promise<void>;

export interface Guide {
  page: Page;
  tap(words: Words, role?: Role): Promise<void>;
  back(times?: number): Promise<void>;
  fill(words: Words, text: string): Promise<void>;
  upload(words: Words, file: Upload): Promise<void>;
  setDevice(settings: Partial<DeviceSettings>): Promise<void>;
  openLink(link: string): Promise<void>;
  /** Waits until these words show and nothing is loading. */
  see(words: Words): Promise<void>;
  /** Sees the words, and hands the screen to whoever takes the tour. */
  stop(name: string, words: Words): Promise<void>;
  /** Opens a sheet, stops there and leaves it, by Close unless told otherwise. */
  sheet(name: string, opener: Words, closer?: Words): Promise<void>;
}

/** Works the app through its accessible names, in any language. */
export const createGuide = (
  page: Page,
  language: Language,
  onStop: OnStop,
): Guide => {
  const translator = createTranslator(language);
  const dialog = page.getByRole('dialog');

  // A name may go on after its words, as a card's does with its second line.
  const pattern = (words: Words): RegExp => {
    if (words instanceof RegExp) {
      return words;
    }
    const text: string = translator.getResource(language, 'translation', words);
    const parts = text.split(/{{.*?}}/).map(escapeRegExp);
    return new RegExp(`^${parts.join('.+')}($|[\\s:：])`);
  };

  // A sheet comes last in the page, so its buttons win over those beneath it.
  const tap: Guide['tap'] = (words, role = 'button') =>
    page
      .getByRole(role, {name: pattern(words)})
      .last()
      .click();

  const shown = (locator: Locator): Locator =>
    locator.filter({visible: true}).last();
  const loaded = (): Promise<void> =>
    shown(page.locator('[role=progressbar]')).waitFor({state: 'hidden'});

  const see: Guide['see'] = async words => {
    await shown(page.getByText(pattern(words))).waitFor();
    await loaded();
  };

  return {
    page,
    tap,
    see,
    back: async (times = 1) => {
      for (let left = times; left > 0; left--) {
        await tap('common.back');
      }
    },
    fill: (words, text) =>
      shown(
        page.getByLabel(pattern(words)).and(page.locator('input, textarea')),
      ).fill(text),
    upload: async (words, file) => {
      const chooser = page.waitForEvent('filechooser');
      await tap(words);
      await (await chooser).setFiles(file);
    },
    setDevice: settings =>
      page.evaluate(`device.set(${JSON.stringify(settings)})`),
    openLink: link =>
      page.evaluate(detail => {
        window.dispatchEvent(new CustomEvent('applink', {detail}));
      }, link),
    stop: async (name, words) => {
      await see(words);
      await onStop(name);
    },
    sheet: async (name, opener, closer = 'common.close') => {
      await tap(opener);
      await dialog.waitFor();
      await loaded();
      await onStop(name);
      await tap(closer);
      await dialog.waitFor({state: 'detached'});
    },
  };
};
