import type { MyProfile } from '@/api/generated';

export function buildProfile(overrides: Partial<MyProfile> = {}): MyProfile {
  return {
    publicCode: '7KQ4M2XD',
    shareUrl: 'https://dareecha.example.org/p/7KQ4M2XD',
    handle: 'sample_user',
    displayName: 'Sample User',
    dob: null,
    gender: null,
    city: 'turbat',
    domicileDistrict: null,
    education: [],
    interests: [],
    phone: null,
    socials: [],
    visibility: {
      displayName: false,
      city: false,
      education: false,
      dob: false,
      gender: false,
      interests: false,
      phone: false,
      socials: false,
    },
    completedStep: 8,
    preview: { publicCode: '7KQ4M2XD', handle: 'sample_user' },
    ...overrides,
  };
}
