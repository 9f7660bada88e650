import type { Bytes } from "@/domain/bytes";

export interface BrowserFiles {
  /** What was there when the page loaded, by path. */
  files: Map<string, Bytes>;
  keep: (path: string, bytes: Bytes) => Promise<void>;
  drop: (path: string) => Promise<unknown>;
}

/** Files in the browser's Cache Storage, where they outlive a reload. */
export async function openBrowserFiles(name: string): Promise<BrowserFiles> {
  const cache = await caches.open(name);
  const files = new Map<string, Bytes>();
  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    const path = new URL(request.url).pathname.slice(1);
    if (response) files.set(path, new Uint8Array(await response.arrayBuffer()));
  }
  return {
    files,
    keep: (path, bytes) => cache.put(`/${path}`, new Response(bytes)),
    drop: (path) => cache.delete(`/${path}`),
  };
}
