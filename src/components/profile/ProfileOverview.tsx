import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MyProfile } from '@/api/generated';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { Button, Card, ScrollScreen, SectionCard, StackHeader } from '@/components/ui';
import { spacing } from '@/constants/theme';

import { getCompletion } from './completion';
import { CompletionRow } from './CompletionRow';
import { getProfileFieldHref, getProfileSectionHref, PROFILE_SECTIONS } from './profileSections';
import { ReplaceCodeRow } from './ReplaceCodeRow';
import { SectionSummary } from './SectionSummary';

export function ProfileOverview({ profile }: { profile: MyProfile }): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { percent, nextField } = getCompletion(profile);

  return (
    <ScrollScreen header={<StackHeader title={t('edit.title')} />}>
      <OfflineBanner />
      <Card padding="rows">
        <CompletionRow
          profile={profile}
          title={t('completion.percent', { percent })}
          onPress={nextField && (() => router.navigate(getProfileFieldHref(nextField)))}
        />
      </Card>
      {PROFILE_SECTIONS.map((section) => (
        <SectionCard
          key={section}
          title={t(`sections.${section}.name`)}
          trailing={
            <Button
              variant="text"
              size="small"
              icon="edit"
              label={t('common:actions.edit')}
              accessibilityLabel={t('edit.section', { name: t(`sections.${section}.name`) })}
              onPress={() => router.navigate(getProfileSectionHref(section))}
              style={styles.editButton}
            />
          }
        >
          <SectionSummary profile={profile} section={section} />
        </SectionCard>
      ))}
      <ReplaceCodeRow />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  editButton: { paddingHorizontal: spacing.xs, paddingVertical: 0 },
});
