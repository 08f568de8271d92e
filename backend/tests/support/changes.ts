/** A client that keeps its own copy of one collection from pages of changes. */
export function follower(home, path) {
  const rows = new Map();
  let position;

  async function readPage(client, query = {}) {
    const { status, body } = await client.get(
      `${home.path}/changes/${path}?${new URLSearchParams({ ...position, ...query })}`,
    );
    if (status !== 200) throw new Error(body.error.message);
    const { epoch, revision, after } = body;
    position = { epoch, revision, ...(after && { after }) };
    if (body.startedOver) rows.clear();
    for (const key of body.removed) rows.delete(key);
    for (const row of body.upserted) rows.set(row.id ?? row.nameKey, row);
    return body;
  }

  async function readAll(client) {
    const pages = [await readPage(client)];
    while (pages.at(-1).after) pages.push(await readPage(client));
    return pages;
  }
  return { rows, readPage, readAll };
}
