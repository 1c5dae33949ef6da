const TOKEN_KEY = 'token';

export function createTokenStore(storage) {
  return {
    getToken: () => storage.getItem(TOKEN_KEY),
    setToken: token => storage.setItem(TOKEN_KEY, token),
    clearToken: () => storage.removeItem(TOKEN_KEY),
  };
}
