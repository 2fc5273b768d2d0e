import { useWording } from '../i18n/wording';
import { useActions } from '../store/storeContext';
import { Segmented } from './Segmented';

// Each language is named in itself, so that anyone can find their own.
const options = [
  { value: 'es', label: 'Español', testID: 'language-es' } as const,
  { value: 'en', label: 'English', testID: 'language-en' } as const,
];

export function LanguageToggle() {
  const { t, language } = useWording();
  const { setLanguage } = useActions();
  return (
    <Segmented
      aria-label={t('settings.language')}
      options={options}
      value={language}
      onChange={setLanguage}
    />
  );
}
