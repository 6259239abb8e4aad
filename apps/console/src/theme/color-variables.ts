import { colorTokens, type ColorTokens } from '@longbed/shared';

function formatDeclarations(colors: ColorTokens): string {
  return Object.entries(colors)
    .map(([name, value]) => `--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}: ${value};`)
    .join('');
}

/** Defines each color token as a CSS variable (`textSecondary` is `--text-secondary`) that follows the system theme. */
export function defineColorVariables(): void {
  const style = document.createElement('style');
  style.textContent = `
    :root { ${formatDeclarations(colorTokens.dark)} }
    @media (prefers-color-scheme: light) { :root { ${formatDeclarations(colorTokens.light)} } }`;
  document.head.append(style);
}
