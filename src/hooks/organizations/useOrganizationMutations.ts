import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  leaveOrganization,
  requestOrganization,
  updateOrganization,
  type OrganizationCreate,
} from '@/api/generated';
import type { ImageValue } from '@/hooks/images/imageValue';
import type { ImageUpload } from '@/hooks/images/useImageUpload';
import { invalidateOpportunities } from '@/hooks/opportunities/invalidateOpportunities';
import { invalidateSubmissions } from '@/hooks/submissions/submissionQueries';

import { invalidateOrganizations } from './organizationQueries';

export function useRequestOrganization(): UseMutationResult<unknown, Error, OrganizationCreate> {
  return useMutation({
    mutationFn: (body: OrganizationCreate) => requestOrganization({ body }),
    // A request that timed out may have been stored.
    onSettled: invalidateOrganizations,
  });
}

/** An undefined field keeps its value, so that another member's edit of it survives. */
interface OrganizationChanges {
  description?: string;
  logo?: ImageValue | null;
}

export function useUpdateOrganization(
  id: string,
  upload: ImageUpload,
): UseMutationResult<unknown, Error, OrganizationChanges> {
  return useMutation({
    mutationFn: ({ description, logo }: OrganizationChanges) =>
      upload.sendWithImage(logo ?? null, (imageId) =>
        updateOrganization({
          path: { id },
          body: { description, logoImageId: logo === undefined ? undefined : imageId },
        }),
      ),
    onSuccess: () => {
      invalidateOpportunities();
      return invalidateOrganizations();
    },
  });
}

export function useLeaveOrganization(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => leaveOrganization({ path: { id } }),
    onSuccess: () => {
      void invalidateOrganizations();
      void invalidateSubmissions();
    },
  });
}
