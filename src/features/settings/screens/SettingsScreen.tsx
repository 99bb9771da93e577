import type { ReactElement } from 'react';
import { THEME_PREFERENCES } from '../../../domain/settings';
import { LANGUAGES, type Language } from '../../../domain/text/language';
import { ActionRow } from '../../../shared/components/buttons/ActionRow';
import { SectionHeading } from '../../../shared/components/display/SectionHeading';
import { DetailText } from '../../../shared/components/display/ThemedText';
import { DisplayOptionFields } from '../../../shared/components/inputs/DisplayOptionFields';
import { SegmentedControl } from '../../../shared/components/inputs/SegmentedControl';
import { BottomBar } from '../../../shared/components/layout/BottomBar';
import { Card, RowGroup } from '../../../shared/components/layout/Card';
import {
  Screen,
  ScrollContent,
} from '../../../shared/components/layout/Screen';
import { GradientHeader } from '../../../shared/components/layout/ScreenHeader';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { BackupDialog } from '../components/BackupDialog';
import { useBackupViewModel } from '../viewmodels/useBackupViewModel';
import { useSettingsViewModel } from '../viewmodels/useSettingsViewModel';

/** Each language is named in itself. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
};

export function SettingsScreen(): ReactElement {
  const { t, formatDate } = useLocalizer();
  const { settings, changeSettings, loadSample } = useSettingsViewModel();
  const backup = useBackupViewModel();
  return (
    <Screen
      header={
        <GradientHeader
          kind="root"
          title={t('settings.title')}
          subtitle={t('settings.tagline')}
        />
      }
      footer={<BottomBar activeRoute="Settings" />}
      dialog={
        backup.dialog && (
          <BackupDialog request={backup.dialog} viewModel={backup} />
        )
      }
    >
      <ScrollContent>
        <SectionHeading icon="sliders" title={t('settings.displaySection')} />
        <Card>
          <SegmentedControl
            label={t('settings.language')}
            values={LANGUAGES}
            selectedValue={settings.language}
            getLabel={language => LANGUAGE_NAMES[language]}
            onSelect={language => changeSettings({ language })}
          />
          <SegmentedControl
            label={t('settings.theme')}
            values={THEME_PREFERENCES}
            selectedValue={settings.theme}
            getLabel={theme => t(`settings.themes.${theme}`)}
            onSelect={theme => changeSettings({ theme })}
          />
          <DisplayOptionFields options={settings} onChange={changeSettings} />
        </Card>
        <SectionHeading icon="database" title={t('settings.dataSection')} />
        <RowGroup>
          <ActionRow
            icon="upload"
            title={t('backup.create')}
            subtitle={
              settings.lastBackupAt
                ? t('backup.lastBackup', {
                    date: formatDate(settings.lastBackupAt),
                  })
                : t('backup.noBackup')
            }
            onPress={backup.createBackup}
          />
          <ActionRow
            icon="download"
            title={t('backup.restore')}
            subtitle={t('backup.restoreHint')}
            onPress={backup.chooseBackup}
          />
          <ActionRow
            icon="box"
            title={t('settings.loadSample')}
            subtitle={t('settings.sampleHint')}
            onPress={loadSample}
          />
        </RowGroup>
        <DetailText>{t('backup.onlyCopy')}</DetailText>
      </ScrollContent>
    </Screen>
  );
}
