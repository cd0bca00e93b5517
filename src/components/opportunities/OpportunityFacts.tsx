import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MODE_ICONS } from '@/constants/opportunities';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/dates/useToday';
import { useLanguage } from '@/hooks/language/useLanguage';
import { formatDate } from '@/utils/dateFormat';
import { parseCalendarDate } from '@/utils/dates';
import { getCityName } from '@/utils/locations';

import type { OpportunityContent } from './OpportunityContent';
import { OpportunityFact } from './OpportunityFact';

export function OpportunityFacts({
  opportunity: { deadline, city, startDate, endDate, mode },
}: {
  opportunity: OpportunityContent;
}): ReactElement {
  const { t } = useTranslation('opportunity');
  const language = useLanguage();
  const today = useToday();
  const isDeadlineThisYear = parseCalendarDate(deadline).isSame(parseCalendarDate(today), 'year');

  return (
    <View style={styles.grid}>
      <OpportunityFact
        icon="event"
        label={t('fields.deadline')}
        value={formatDate(deadline, language, isDeadlineThisYear ? 'weekday' : 'full')}
      />
      <OpportunityFact icon="place" label={t('fields.city')} value={getCityName(city, language)} />
      {startDate ? (
        <OpportunityFact
          icon="date-range"
          label={t('fields.startDate')}
          value={formatDate(startDate, language)}
        />
      ) : null}
      {endDate ? (
        <OpportunityFact
          icon="event-available"
          label={t('fields.endDate')}
          value={formatDate(endDate, language)}
        />
      ) : null}
      <OpportunityFact
        icon={MODE_ICONS[mode]}
        label={t('fields.mode')}
        value={t(`modes.${mode}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.md,
  },
});
