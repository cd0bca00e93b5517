import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import type { MyProfile } from '@/api/generated';
import { isProfileComplete, useMyProfile } from '@/hooks/profile/useMyProfile';

import { ProfileFallbackScreen } from './ProfileFallbackScreen';
import type { ProfileSkeletonShape } from './ProfileSkeleton';

interface ProfileGateProps {
  title: string;
  shape: ProfileSkeletonShape;
  children: (profile: MyProfile) => ReactElement;
}

/** Renders a screen that needs a finished ID, and sends a user without one to onboarding. */
export function ProfileGate({ children, ...fallbackProps }: ProfileGateProps): ReactElement {
  const query = useMyProfile();
  if (query.data === undefined) return <ProfileFallbackScreen {...fallbackProps} query={query} />;
  if (query.data === null || !isProfileComplete(query.data)) return <Redirect href="/onboarding" />;
  return children(query.data);
}
