import {expectSuccess} from './fixtures.js';

export async function listNames(client, url, query) {
  const {items} = await expectSuccess(client.get(url, query));
  return items.map(item => item.name);
}

/** Follows `nextCursor` to the end of a paged list, and returns every page. */
export async function listPages(client, url, query) {
  const page = await expectSuccess(client.get(url, query));
  const nextPages = page.nextCursor
    ? await listPages(client, url, {...query, cursor: page.nextCursor})
    : [];
  return [page, ...nextPages];
}
