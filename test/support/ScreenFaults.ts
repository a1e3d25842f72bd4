import AxeBuilder from '@axe-core/playwright';
import {SPACE} from '../../src/styles/Theme';
import en from '../../src/Translations/en';

// The pretend score site is not ours to judge.
const PORTAL_PAGE = '.site';

/** Runs in the page. */
const inspect = ({areas, touch, foreign}) => {
  const CONTROLS =
    'input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]';
  const RAW = new RegExp(
    `(?<![\\w-])(${areas.join('|')})\\.[a-zA-Z]|{{|\\b(undefined|NaN)\\b|\\[object`,
  );
  const ownText = element =>
    [...element.childNodes]
      .filter(node => node.nodeType === Node.TEXT_NODE)
      .map(node => node.data)
      .join('');
  // Icons are letters of the private use areas.
  const nameOf = element =>
    (element.ariaLabel ?? element.textContent).replace(/\p{Co}/gu, '').trim();

  // Letters can run out of their own box.
  const drawnBox = element => {
    const letters = document.createRange();
    letters.selectNodeContents(element);
    const loose = getComputedStyle(element).overflowX === 'visible';
    return (
      loose && ownText(element) ? letters : element
    ).getBoundingClientRect();
  };

  /** Whether it leaves the screen or a card, other than in a strip that scrolls. */
  const spills = element => {
    const {left, right} = drawnBox(element);
    for (let up = element.parentElement; up; up = up.parentElement) {
      const {overflowX, borderRightWidth, textOverflow} = getComputedStyle(up);
      if (overflowX === 'auto' || textOverflow === 'ellipsis') {
        return false;
      }
      const frame = up.getBoundingClientRect();
      const framing = overflowX !== 'visible' || borderRightWidth !== '0px';
      if (framing && (left < frame.left - 1 || right > frame.right + 1)) {
        return true;
      }
    }
    return left < -1 || right > window.innerWidth + 1;
  };

  return [...document.body.querySelectorAll('*')]
    .filter(
      element =>
        element.checkVisibility({visibilityProperty: true}) &&
        !element.closest(`[aria-hidden=true], ${foreign}`),
    )
    .flatMap(element => {
      const control = element.matches(CONTROLS);
      const text = ownText(element);
      const {width, height} = element.getBoundingClientRect();
      return Object.entries({
        'raw key': RAW.test(
          [text, element.ariaLabel, element.placeholder].join(),
        ),
        unnamed: control && !nameOf(element),
        'too small': control && Math.round(Math.min(width, height)) < touch,
        overflows: (control || text) && spills(element),
      })
        .filter(([, found]) => found)
        .map(([fault]) => `${fault}: ${nameOf(element) || element.outerHTML}`);
    });
};

/** Raw keys, controls that are unnamed or too small, and sideways overflow. */
export const screenFaults = page =>
  page.evaluate(inspect, {
    areas: [...Object.keys(en), ...Object.keys(en.messages)],
    touch: SPACE.touch,
    foreign: PORTAL_PAGE,
  });

export const axeFaults = async page => {
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    .exclude(PORTAL_PAGE)
    // The app has no frames, so axe need not open a page to join their results.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
};
