import type {
  GetHandleAvailabilityData,
  GetMyProfileData,
  GetPublicProfileData,
  HandleAvailability,
  MyProfile,
  PublicProfile,
  ReplacePublicCodeData,
  SaveMyProfileData,
} from '@/api/generated';
import { buildProfile } from '@tests/factories/profile';

import { defineRoute, type FakeRoute } from './defineRoute';
import { FakeHttpError } from './FakeHttpError';

export const REPLACEMENT_CODE = 'R9T6W3Y2';

interface ProfileRows {
  profile?: MyProfile | null;
  publicProfiles?: PublicProfile[];
}

function requireRow<Row>(row: Row | null | undefined): Row {
  if (!row) throw new FakeHttpError(404, 'profile_not_found');
  return row;
}

export function createProfileRoutes({
  profile = null,
  publicProfiles = [],
}: ProfileRows = {}): FakeRoute[] {
  let storedProfile = profile;

  return [
    defineRoute<GetMyProfileData, MyProfile>('GET', '/me/profile', () => requireRow(storedProfile)),
    defineRoute<SaveMyProfileData, MyProfile>('PUT', '/me/profile', ({ body }) => {
      storedProfile = Object.assign(buildProfile(storedProfile ?? { completedStep: 6 }), body);
      return storedProfile;
    }),
    defineRoute<ReplacePublicCodeData, MyProfile>('POST', '/me/profile/public-code', () => {
      const { preview, ...fields } = requireRow(storedProfile);
      const publicCode = REPLACEMENT_CODE;
      storedProfile = { ...fields, publicCode, preview: { ...preview, publicCode } };
      return storedProfile;
    }),
    defineRoute<GetHandleAvailabilityData, HandleAvailability>(
      'GET',
      '/me/handle-availability',
      ({ query }) => ({
        isAvailable: publicProfiles.every(({ handle }) => handle !== query.handle),
      }),
    ),
    defineRoute<GetPublicProfileData, PublicProfile>('GET', '/profiles/{publicCode}', ({ path }) =>
      requireRow(publicProfiles.find(({ publicCode }) => publicCode === path.publicCode)),
    ),
  ];
}
