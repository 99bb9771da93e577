import type { ReactElement } from 'react';
import type { TaktAnalysis } from '../../../domain/line/lineAnalysis';
import { useLocalizer } from '../../i18n/LanguageContext';
import { Badge } from './Badge';

export function TaktBadge({ takt }: { takt: TaktAnalysis }): ReactElement {
  const { t } = useLocalizer();
  return takt.overloads.length === 0 ? (
    <Badge tone="success" icon="check" label={t('line.meetsTakt')} />
  ) : (
    <Badge tone="danger" icon="x" label={t('line.missesTakt')} />
  );
}
