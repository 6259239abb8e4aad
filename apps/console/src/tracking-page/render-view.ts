import { getInitials } from '@longbed/shared';

import type { TrackingView } from './tracking-view';

export function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) throw new Error(`track/index.html has no element with id=${id}`);
  return element;
}

/** Leaves unchanged text alone, so that a screen reader does not announce every poll. */
function setText(id: string, text = ''): void {
  const element = getElement(id);
  if (element.textContent !== text) element.textContent = text;
  element.hidden = !text;
}

export function renderView({ headline, highlight, detail, stepIndex, driver, isLoaded, canRetry }: TrackingView): void {
  setText('headline', headline);
  setText('highlight', highlight);
  setText('detail', detail);
  setText('driver-initial', driver && getInitials(driver.firstName));
  setText('driver-name', driver?.firstName);
  setText('truck', driver?.truck);
  setText('plate', driver?.plate);
  getElement('skeleton').hidden = true;
  getElement('driver').hidden = !driver;
  getElement('empty-truck').hidden = Boolean(isLoaded);
  getElement('loaded-truck').hidden = !isLoaded;
  getElement('retry').hidden = !canRetry;
  getElement('footnote').hidden = getElement('steps').hidden = stepIndex === undefined;
  Array.from(getElement('steps').children).forEach((step, index) => {
    step.setAttribute('aria-current', index === stepIndex ? 'step' : 'false');
  });
}
