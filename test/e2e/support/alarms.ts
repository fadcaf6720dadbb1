import type {Page} from '@playwright/test';
import {loadPreview, LONDON} from './preview';

/** Opens the preview in London at 21:00 on 2 Ramadan 1448. The next Fajr is at 05:31. */
export async function openOnRamadanEvening(page: Page, switches = {}) {
  await page.clock.setSystemTime('2027-02-09T21:00:00Z');
  await loadPreview(page, {place: LONDON, ...switches});
}

export const clickButton = (page: Page, name: string) =>
  page.getByRole('button', {name, exact: true}).click();

export const getRadio = (page: Page, name: string) =>
  page.getByRole('radio', {name, exact: true});

export const getPending = (page: Page) =>
  page.evaluate(() => window.preview.pending());

/** Returns the UTC times, as "MM-DD HH:mm", of the pending notifications with `title`. */
export async function getPendingTimes(page: Page, title: string) {
  return (await getPending(page))
    .filter(notification => notification.title === title)
    .map(({at}) => new Date(at).toISOString().slice(5, 16).replace('T', ' '));
}

/** Returns a function that lists the paths of the audio files that are playing. */
export async function trackAudio(page: Page) {
  const elements = await page.evaluateHandle(() => {
    const started: HTMLMediaElement[] = [];
    const {play} = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      started.push(this);
      return play.call(this);
    };
    return started;
  });
  return () =>
    elements.evaluate(started =>
      started
        .filter(audio => !audio.paused && audio.currentTime > 0)
        .map(audio => new URL(audio.src).pathname),
    );
}
