/** Keeps a copy of a member's history as a device does. */
export function deviceFor(client) {
  const fills = new Map();
  let since = '';
  return {
    fills,
    async sync() {
      const { body } = await client.get(`/fills/changes?since=${since}`);
      if (body.reset) fills.clear();
      for (const id of body.removedIds) fills.delete(id);
      for (const fill of body.fills) fills.set(fill.id, fill);
      since = body.marker;
      return body.more ? this.sync() : body;
    },
  };
}
