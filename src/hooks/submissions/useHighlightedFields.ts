import { useWatch } from 'react-hook-form';

import type { SubmissionControl } from './formValues';

export function useHighlightedFields(control: SubmissionControl): string[] {
  return useWatch({ control, name: 'highlightedFields' });
}
