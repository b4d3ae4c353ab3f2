export const deviceLocales = (): readonly string[] => navigator.languages;

export function announceLanguage(language: string): void {
  document.documentElement.lang = language;
}
