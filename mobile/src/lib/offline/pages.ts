/** How long a start waits for the server before it opens the release that is on the device. */
export const PATIENCE_MS = 3000;

const FILES_OF_PAGE = /(?:src|href)="(\/_expo\/[^"]+)"/g;

interface PageSources {
  fetchPage(): Promise<Response>;
  fetchFile(url: string): Promise<Response>;
  /** The stored page, which holds no post or outing. */
  readShell(): Promise<Response | undefined>;
}

/** A new release's page is of no use on a signal too weak to bring its code. */
async function canStart(page: Response, { fetchFile }: PageSources): Promise<boolean> {
  if (page.status >= 500) return false;
  const links = [...(await page.clone().text()).matchAll(FILES_OF_PAGE)];
  const files = await Promise.all(links.map(([, url = '']) => fetchFile(url)));
  await Promise.all(files.map((file) => file.blob()));
  return files.every(({ ok }) => ok);
}

/** The server's page, and so its newest release, if that comes in time. Otherwise the stored one. */
export async function choosePage(sources: PageSources): Promise<Response> {
  const page = sources.fetchPage();
  const isInTime = await Promise.race([
    page.then((arrived) => canStart(arrived, sources)).catch(() => false),
    new Promise<boolean>((resolve) => setTimeout(() => resolve(false), PATIENCE_MS)),
  ]);
  return isInTime ? page : ((await sources.readShell()) ?? page);
}
