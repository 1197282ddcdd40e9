export type ServerProcessOptions = Record<string, never>;
export type ServerProcess = { url: string; stop: () => Promise<void> };
export function startServerProcess(_options?: ServerProcessOptions): Promise<ServerProcess> {
  return Promise.resolve({ url: 'http://127.0.0.1:3000', stop: () => Promise.resolve() });
}
