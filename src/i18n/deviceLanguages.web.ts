import type * as phone from './deviceLanguages';

// In a browser, expo-localization also loads each locale's number data: a tenth of the start-up.
export const deviceLanguages: typeof phone.deviceLanguages = () =>
  navigator.languages.map((tag) => tag.replace(/-.*/, ''));
