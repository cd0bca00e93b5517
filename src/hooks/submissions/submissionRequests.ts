import { isConnectionError } from '@/api/ApiError';
import {
  createOpportunity,
  getMySubmission,
  listSimilarOpportunities,
  updateOpportunity,
  type OpportunityCreate,
  type OpportunitySummary,
  type Submission,
} from '@/api/generated';

import type { ValidFormValues } from './formValues';

/** The form's values once its image is on the server. */
export type UploadedValues = ValidFormValues & { imageId: string | null };

/** Text goes as typed: the server trims it and completes the link. */
function buildContent(values: UploadedValues): OpportunityCreate {
  const { image, acceptsPostingRules, highlightedFields, idempotencyKey, version, ...content } =
    values;
  return content;
}

export async function createSubmission(values: UploadedValues): Promise<Submission> {
  const { data } = await createOpportunity({
    body: { ...buildContent(values), acceptsPostingRules: values.acceptsPostingRules },
    headers: { 'Idempotency-Key': values.idempotencyKey },
  });
  return data;
}

export async function updateSubmission(id: string, values: UploadedValues): Promise<Submission> {
  const body = { ...buildContent(values), version: values.version };
  return (await updateOpportunity({ path: { id }, body })).data;
}

/** Saves `values` over whatever version the server has now. */
export async function overwriteSubmission(id: string, values: UploadedValues): Promise<Submission> {
  const { version } = (await getMySubmission({ path: { id } })).data;
  return updateSubmission(id, { ...values, version });
}

/** The check is advisory, so only a failed connection, which would fail the send too, is an error. */
export async function findSimilarOpportunities({
  title,
  city,
  deadline,
  applyUrl,
}: ValidFormValues): Promise<OpportunitySummary[]> {
  try {
    const { data } = await listSimilarOpportunities({ body: { title, city, deadline, applyUrl } });
    return data.items;
  } catch (error) {
    if (isConnectionError(error)) throw error;
    return [];
  }
}
