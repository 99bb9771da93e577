import { useState, type ReactElement } from 'react';
import { Button } from '../../../../shared/components/buttons/Button';
import type { IconName } from '../../../../shared/components/display/Icon';
import { SectionHeading } from '../../../../shared/components/display/SectionHeading';
import { ValueList } from '../../../../shared/components/display/ValueList';
import { Card } from '../../../../shared/components/layout/Card';
import { useLocalizer } from '../../../../shared/i18n/LanguageContext';
import type { LabeledValue } from '../../../../shared/i18n/studyTexts';

const COLLAPSED_ROW_COUNT = 8;

interface PlanningCardProps {
  icon: IconName;
  title: string;
  rows: LabeledValue[];
}

/** A card of figures that shows a long list only on request, and nothing for an empty one. */
export function PlanningCard({
  icon,
  title,
  rows,
}: PlanningCardProps): ReactElement | null {
  const { t } = useLocalizer();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Card>
      <SectionHeading icon={icon} title={title} />
      <ValueList rows={visibleRows} />
      {visibleRows.length < rows.length && (
        <Button
          variant="link"
          label={t('common.showAll', { total: rows.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
