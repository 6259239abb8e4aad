import type { Page } from '@playwright/test';

const FONT_SCALE = 1.3;

/** Runs `action` while the page's text is at 130%, a system setting that react-native-web does not have. */
export async function runWithLargeText(page: Page, action: () => Promise<unknown>) {
  const originalStyles = await page.evaluateHandle((fontScale) => {
    const textElements = [...document.querySelectorAll<HTMLElement>('body *')].filter(
      (element) => element.matches('input, textarea') || [...element.childNodes].some((node) => node instanceof Text),
    );
    const styles = textElements.map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, cssText: element.style.cssText, fontFamily, fontSize, lineHeight };
    });
    for (const { element, fontFamily, fontSize, lineHeight } of styles) {
      if (/ionicons/i.test(fontFamily)) continue;
      element.style.fontSize = `calc(${fontSize} * ${fontScale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${fontScale})`;
    }
    return styles;
  }, FONT_SCALE);

  await action();

  await originalStyles.evaluate((styles) => {
    for (const { element, cssText } of styles) element.style.cssText = cssText;
  });
}
