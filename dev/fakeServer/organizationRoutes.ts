import type {
  GetOrganizationData,
  LeaveOrganizationData,
  ListMyOrganizationsData,
  ListMyOrganizationsResponse,
  ListOrganizationsData,
  ListOrganizationsResponse,
  MyOrganization,
  PublicOrganization,
  RequestOrganizationData,
  UpdateOrganizationData,
} from '@/api/generated';
import { buildMyOrganization } from '@tests/factories/organization';

import { defineRoute, type FakeRoute } from './defineRoute';
import { findRow } from './findRow';
import { paginate } from './paginate';

interface OrganizationRows {
  organizations?: PublicOrganization[];
  myOrganizations?: MyOrganization[];
}

export function createOrganizationRoutes({
  organizations = [],
  myOrganizations = [],
}: OrganizationRows = {}): FakeRoute[] {
  let ownRows = myOrganizations;

  return [
    defineRoute<ListOrganizationsData, ListOrganizationsResponse>(
      'GET',
      '/organizations',
      ({ query }) => {
        const rows = organizations.filter(
          ({ name, type, verified }) =>
            name.toLowerCase().includes(String(query.q ?? '').toLowerCase()) &&
            (!query.type || type === query.type) &&
            (!query.verified || verified),
        );
        return paginate(rows, query);
      },
    ),
    defineRoute<GetOrganizationData, PublicOrganization>('GET', '/organizations/{id}', ({ path }) =>
      findRow(organizations, path.id),
    ),
    defineRoute<RequestOrganizationData, MyOrganization>('POST', '/organizations', ({ body }) => {
      const request = buildMyOrganization({ ...body, status: 'pending', verified: false });
      ownRows = [...ownRows, request];
      return request;
    }),
    defineRoute<UpdateOrganizationData, MyOrganization>(
      'PATCH',
      '/organizations/{id}',
      ({ path, body }) => Object.assign(findRow(ownRows, path.id), body),
    ),
    defineRoute<ListMyOrganizationsData, ListMyOrganizationsResponse>(
      'GET',
      '/me/organizations',
      ({ query }) => paginate(ownRows, query),
    ),
    defineRoute<LeaveOrganizationData, void>('DELETE', '/me/organizations/{id}', ({ path }) => {
      ownRows = ownRows.filter(({ id }) => id !== path.id);
    }),
  ];
}
