// expo-localization builds Intl formatters for each language here, which slows the launch.
export const deviceLanguages = (): string[] => navigator.languages.map((tag) => tag.replace(/-.*/, ''));
