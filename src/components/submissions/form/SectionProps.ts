import type { SubmissionControl } from '@/hooks/submissions/formValues';

export interface SectionProps {
  control: SubmissionControl;
}
