import fc from 'fast-check';
import { expect, it } from 'vitest';
import { listKeys, ok, openTestServer, upload } from '../../testing';
import { roleOf, TreeModel, type Node } from '../../testing/tree-model';

const USERS = ['administrator1', 'editor1', 'member1', 'member2'];

const roleList = fc.option(fc.subarray(['editor', 'member']), { freq: 3 });
const step = fc.record({
  action: fc.constantFrom(
    ...['create', 'create', 'upload', 'upload', 'rights', 'rights', 'move', 'move', 'move'],
    ...['rename', 'delete', 'restore', 'restore', 'purge'],
  ),
  user: fc.constantFrom('administrator1', 'administrator1', 'editor1', ...USERS),
  picks: fc.array(fc.nat(1000), { minLength: 1, maxLength: 2 }),
  place: fc.nat(1000),
  name: fc.constantFrom('a', 'A', 'b', 'c', 'd', 'e'),
  read: roleList,
  write: roleList,
});

const pick = <T>(list: T[], index: number): T => list[index % list.length];
const ids = (nodes: Node[], kind: string) =>
  nodes.filter(node => node.kind === kind).map(node => node.id);

/** Does a step in the model, and returns whether it is allowed beside the server's answer. */
function perform(model: TreeModel, client, { action, user, picks, place, name, read, write }) {
  const folderIds = ids(model.nodes, 'folder');
  const parentId = pick([...folderIds, null], place);
  const folderId = pick(folderIds, place);
  const nodes = [...new Set<Node>(picks.map(index => pick(model.nodes, index)))];
  const selected = nodes.map(node => node.id);
  const selection = { folderIds: ids(nodes, 'folder'), fileIds: ids(nodes, 'file') };
  const [{ id, kind }] = nodes;
  const deletedId = pick([...model.nodes.filter(node => node.deleted), nodes[0]], place).id;
  const actions = {
    create: () => [
      model.add(user, { id: 'new', kind: 'folder', parentId, name }),
      client.post('/folders', { name, parentId }),
    ],
    upload: () => [
      model.add(user, { id: 'new', kind: 'file', parentId: folderId, name, owner: user }),
      upload(client, folderId, { name }),
    ],
    rights: () => [
      model.setRights(user, folderId, read, write),
      client.patch(`/folders/${folderId}`, { readRoleIds: read, writeRoleIds: write }),
    ],
    rename: () => [model.rename(user, id, name), client.patch(`/${kind}s/${id}`, { name })],
    move: () => [
      model.move(user, selected, parentId),
      client.post('/selection/move', { ...selection, targetId: parentId }),
    ],
    delete: () => [model.delete(user, selected), client.post('/selection/delete', selection)],
    restore: () => [model.restore(user, deletedId), client.post(`/trash/${deletedId}/restore`)],
    purge: () => [model.purge(user, deletedId), client.delete(`/trash/${deletedId}`)],
  };
  return actions[action]();
}

const lines = (rows: unknown[][]) => rows.map(row => row.join(' ')).sort();

async function expectSameView(model: TreeModel, user: string, client) {
  const sees = (node: Node) => node.id === 'inbox' || model.reads(user, node);
  const live = model.nodes.filter(node => model.isLive(node) && sees(node));
  const filesIn = (id: string) => live.filter(node => node.kind === 'file' && node.parentId === id);
  const list = async (path: string) => (await ok(client.get(path))).items;
  const seen = [...(await list('/folders')), ...(await list('/files/by-name'))];

  expect(
    lines(
      seen.map(item => [
        item.id,
        item.name,
        item.folderId ?? item.parentId,
        item.canWrite,
        item.fileCount ?? 0,
      ]),
    ),
  ).toEqual(
    lines(
      live.map(node => [
        node.id,
        node.name,
        node.parentId,
        model.writes(user, node),
        filesIn(node.id).length,
      ]),
    ),
  );
  expect(
    lines((await list('/trash')).map(item => [item.id, item.folderCount + item.fileCount])),
  ).toEqual(
    lines(
      model.nodes
        .filter(node => node.deleted && sees(node))
        .map(node => [node.id, model.branch(node).filter(sees).length]),
    ),
  );
  expect(live.filter(model.clashes)).toEqual([]);
}

async function expectSameDoors(model: TreeModel, user: string, client) {
  for (const node of model.nodes) {
    const path = node.kind === 'file' ? `/files/${node.id}/content` : `/folders/${node.id}/files`;
    const status = node.id === 'inbox' || model.reads(user, node) ? 200 : 403;
    expect((await client.get(path)).status).toBe(model.isLive(node) ? status : 404);
  }
}

it('keeps the tree whole and private through random operations by several roles', async () => {
  const succeeded = new Set<string>();
  const run = async steps => {
    const server = await openTestServer();
    try {
      const clients = { administrator1: server.admin };
      for (const user of USERS.slice(1)) {
        clients[user] = await server.addUser(roleOf(user));
      }
      let model = new TreeModel();
      for (const each of steps) {
        const next = model.copy();
        const [allowed, pending] = perform(next, clients[each.user], each);
        const { status, body } = await pending;
        expect(status, JSON.stringify([each, body])).toBeOneOf(
          allowed ? [200, 201, 204] : [403, 404, 409, 422],
        );
        if (allowed) {
          succeeded.add(each.action);
          // The server chooses ids, and the number that sets a namesake apart.
          const named =
            next.get('new') ?? (each.action === 'restore' ? next.get(body.id) : undefined);
          Object.assign(named ?? {}, {
            id: body.id,
            name: named && next.clashes(named) ? body.name : named?.name,
          });
          model = next;
        }
        await Promise.all(USERS.map(user => expectSameView(model, user, clients[user])));
      }
      await Promise.all(USERS.map(user => expectSameDoors(model, user, clients[user])));
      expect(await listKeys(server.context.storage, 'files/')).toHaveLength(
        ids(model.nodes, 'file').length,
      );
    } finally {
      await server.close();
    }
  };
  const steps = fc.array(step, { minLength: 100, maxLength: 100 });
  await fc.assert(fc.asyncProperty(steps, run), {
    seed: 20260302,
    numRuns: 6,
    endOnFailure: true,
    unbiased: true,
  });
  expect(succeeded.size).toBe(8);
});
