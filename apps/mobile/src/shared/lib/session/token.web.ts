const KEY = 'session-token';

// Another tab signed in or out, so what this one holds may be another user's.
window.addEventListener('storage', ({ key }) => {
  if (key === KEY || key === null) location.replace('/');
});

export const readToken = async (): Promise<string | null> => localStorage.getItem(KEY);

export const writeToken = async (token: string | null): Promise<void> =>
  token ? localStorage.setItem(KEY, token) : localStorage.removeItem(KEY);
