import type {
  CountMySubmissionsData,
  CreateOpportunityData,
  GetMySubmissionData,
  ListMySubmissionsData,
  ListSimilarOpportunitiesData,
  PageOpportunitySummary,
  PageSubmissionSummary,
  Submission,
  SubmissionCounts,
  UpdateOpportunityData,
  UploadedImage,
  UploadImageData,
  WithdrawOpportunityData,
} from '@/api/generated';
import { buildSubmission } from '@tests/factories/submission';

import { defineRoute, type FakeRoute } from './defineRoute';
import { FakeHttpError } from './FakeHttpError';
import { paginate } from './paginate';

/** Serves and changes `submissions`. Of a request's content it stores only the title. */
export function createSubmissionRoutes(submissions: Submission[] = []): FakeRoute[] {
  function findSubmission(id: string): Submission {
    const submission = submissions.find((candidate) => candidate.id === id);
    if (!submission) throw new FakeHttpError(404, 'not_found');
    return submission;
  }

  function countByStatus(): SubmissionCounts {
    const counts = { pending: 0, live: 0, rejected: 0, withdrawn: 0, archived: 0 };
    for (const { status } of submissions) counts[status] += 1;
    return counts;
  }

  return [
    defineRoute<ListMySubmissionsData, PageSubmissionSummary>(
      'GET',
      '/me/submissions',
      ({ query }) =>
        paginate(
          submissions.filter(({ status }) => !query.status || query.status.includes(status)),
          query,
        ),
    ),
    defineRoute<GetMySubmissionData, Submission>('GET', '/me/submissions/{id}', ({ path }) =>
      findSubmission(path.id),
    ),
    defineRoute<CountMySubmissionsData, SubmissionCounts>(
      'GET',
      '/me/submissions/counts',
      countByStatus,
    ),
    defineRoute<CreateOpportunityData, Submission>('POST', '/opportunities', ({ body }) => {
      const submission = buildSubmission({
        id: `created-${submissions.length}`,
        title: body.title,
      });
      submissions.unshift(submission);
      return submission;
    }),
    defineRoute<UpdateOpportunityData, Submission>(
      'PATCH',
      '/opportunities/{id}',
      ({ path, body }) =>
        Object.assign(findSubmission(path.id), { title: body.title, status: 'pending' }),
    ),
    defineRoute<WithdrawOpportunityData, Submission>(
      'POST',
      '/opportunities/{id}/withdraw',
      ({ path }) =>
        Object.assign(findSubmission(path.id), {
          status: 'withdrawn',
          canEdit: false,
          canWithdraw: false,
        }),
    ),
    defineRoute<ListSimilarOpportunitiesData, PageOpportunitySummary>(
      'POST',
      '/opportunities/similar',
      () => ({ items: [], nextCursor: null }),
    ),
    defineRoute<UploadImageData, UploadedImage>('POST', '/images', () => ({
      id: 'image-1',
      url: 'https://example.org/media/display.jpg',
      thumbnailUrl: 'https://example.org/media/thumbnail.jpg',
    })),
  ];
}
