import type { TokenStorage } from '@/services/tokenStorage';

export function createFakeTokenStorage(initialToken: string | null = null): TokenStorage {
  let storedToken = initialToken;
  return {
    getToken: async () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
    async clearToken() {
      storedToken = null;
    },
  };
}
