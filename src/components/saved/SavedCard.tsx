import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { OpportunityCard } from '@/components/opportunities/OpportunityCard';
import { Notice } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { changeSavedItem, removeSavedEntry } from '@/hooks/saved/savedActions';
import type { SavedEntry } from '@/offline/savedEntries';

import { AppliedLabel } from './AppliedLabel';
import { SaveButton } from './SaveButton';
import { SwipeToRemove } from './SwipeToRemove';

interface SavedCardProps {
  entry: SavedEntry;
}

export function SavedCard({ entry }: SavedCardProps): ReactElement {
  const { t } = useTranslation(['saved', 'common']);
  const { opportunity, isApplied } = entry;
  const appliedChangeType = isApplied ? 'unmarkApplied' : 'markApplied';

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'remove') removeSavedEntry(entry);
    if (nativeEvent.actionName === 'toggleApplied') changeSavedItem(appliedChangeType, opportunity);
  }

  return (
    <View style={styles.stack}>
      <SwipeToRemove onRemove={() => removeSavedEntry(entry)}>
        <OpportunityCard
          opportunity={opportunity}
          availability={opportunity.availability}
          action={<SaveButton opportunity={opportunity} />}
          status={isApplied && <AppliedLabel />}
          statusLabel={isApplied ? t('applied.label') : undefined}
          accessibilityActions={[
            { name: 'remove', label: t('common:actions.remove') },
            { name: 'toggleApplied', label: t(`actions.${appliedChangeType}`) },
          ]}
          onAccessibilityAction={handleAccessibilityAction}
        />
      </SwipeToRemove>
      {opportunity.availability === 'removed' && (
        <Notice
          tone="danger"
          title={t('removedWarning.title')}
          message={t('removedWarning.message')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.xs } });
