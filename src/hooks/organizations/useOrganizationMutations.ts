import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  leaveOrganization,
  requestOrganization,
  updateOrganization,
  type OrganizationCreate,
  type OrganizationUpdate,
} from '@/api/generated';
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

export function useUpdateOrganization(
  id: string,
): UseMutationResult<unknown, Error, OrganizationUpdate> {
  return useMutation({
    mutationFn: (body: OrganizationUpdate) => updateOrganization({ path: { id }, body }),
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
