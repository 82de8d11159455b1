import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { IconName } from '@/components/Icon';
import { useOverlays } from '@/context/overlays/OverlayProvider';
import { useStores } from '@/context/stores';
import { useAction } from '@/hooks/useAction';
import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n/languages';
import type { Preferences } from '@/stores/preferencesStore';
import { LinkRow } from './LinkRow';

const APPEARANCES = ['system', 'light', 'dark'] as const;

interface PreferenceRowProps<Name extends 'language' | 'appearance'> {
  name: Name;
  icon: IconName;
  values: readonly Preferences[Name][];
  getLabel(value: Preferences[Name]): string;
}

function PreferenceRow<Name extends 'language' | 'appearance'>({
  name,
  icon,
  values,
  getLabel,
}: PreferenceRowProps<Name>) {
  const { t } = useTranslation();
  const { preferences } = useStores();
  const { chooseOption } = useOverlays();
  const currentValue = useStore(preferences, (state) => state[name]);
  const title = name === 'language' ? t('settings.language') : t('settings.appearance');

  const [choosePreference] = useAction(async () => {
    const value = await chooseOption(
      title,
      values.map((id) => ({ id, label: getLabel(id), isSelected: id === currentValue })),
    );
    if (value) await preferences.updatePreferences({ [name]: value });
  });

  return (
    <LinkRow
      icon={icon}
      label={title}
      description={getLabel(currentValue)}
      onPress={() => void choosePreference()}
    />
  );
}

export function PreferenceRows() {
  const { t } = useTranslation();
  return (
    <>
      <PreferenceRow
        name="language"
        icon="globe"
        values={['system', ...LANGUAGES]}
        getLabel={(language) =>
          language === 'system' ? t('settings.option.system') : LANGUAGE_NAMES[language]
        }
      />
      <PreferenceRow
        name="appearance"
        icon="moon"
        values={APPEARANCES}
        getLabel={(appearance) => t(`settings.option.${appearance}`)}
      />
    </>
  );
}
