/**
 * The folder rules as plainly as they can be put, sharing no code with the product. Each operation
 * returns false for a refusal, and the caller then drops the changed copy.
 */
export interface Node {
  id: string;
  kind: 'folder' | 'file';
  parentId: string | null;
  name: string;
  read?: string[] | null;
  write?: string[] | null;
  owner?: string;
  /** Deleted on its own, not merely inside a deleted folder. */
  deleted?: boolean;
}

/** A user's name in the model is the id of their role, with a digit after it. */
export const roleOf = (user: string) => user.slice(0, -1);
const isAdmin = (user: string) => roleOf(user) === 'administrator';

export class TreeModel {
  constructor(
    public nodes: Node[] = [
      {
        id: 'inbox',
        kind: 'folder',
        parentId: null,
        name: 'Inbox',
        read: ['editor'],
        write: ['editor'],
      },
    ],
  ) {}

  copy = () => new TreeModel(structuredClone(this.nodes));
  get = (id: string | null) => this.nodes.find(node => node.id === id);
  children = (id: string | null) =>
    this.nodes.filter(node => node.parentId === id && !node.deleted);
  branch = (node: Node): Node[] => [node, ...this.children(node.id).flatMap(this.branch)];
  path = (node?: Node): Node[] => (node ? [...this.path(this.get(node.parentId)), node] : []);
  isLive = (node: Node) => this.path(node).every(step => !step.deleted);

  reads(user: string, node: Node): boolean {
    const role = roleOf(user);
    return (
      isAdmin(user) ||
      (node.parentId === 'inbox' && node.owner === user) ||
      this.path(node).every(
        step => step.write?.includes(role) || (step.read?.includes(role) ?? step.parentId !== null),
      )
    );
  }

  writes(user: string, node: Node): boolean {
    const nearest = this.path(node).findLast(step => step.write);
    return (
      isAdmin(user) ||
      (node.parentId === 'inbox' && node.owner === user) ||
      (this.reads(user, node) && nearest?.write.includes(roleOf(user)) === true)
    );
  }

  ownsBranch = (user: string, node: Node) =>
    node.id !== 'inbox' && this.branch(node).every(each => this.writes(user, each));

  clashes = (node: Node) =>
    this.children(node.parentId).some(
      other =>
        other !== node &&
        other.kind === node.kind &&
        other.name.toLowerCase() === node.name.toLowerCase(),
    );

  mayPlace(user: string, { kind, parentId }: Node): boolean {
    const parent = this.get(parentId);
    if (!parent) {
      return kind === 'folder' && roleOf(user) !== 'member';
    }
    return (
      this.isLive(parent) &&
      ((kind === 'file' && parentId === 'inbox') || this.writes(user, parent))
    );
  }

  add(user: string, node: Node): boolean {
    if (node.kind === 'folder' && node.parentId === null) {
      node.read = node.write = isAdmin(user) ? [] : [roleOf(user)];
    }
    this.nodes.push(node);
    return this.mayPlace(user, node) && (node.kind === 'file' || !this.clashes(node));
  }

  rename(user: string, id: string, name: string): boolean {
    const node = Object.assign(this.get(id), { name });
    return id !== 'inbox' && this.isLive(node) && this.writes(user, node) && !this.clashes(node);
  }

  setRights(user: string, id: string, read: string[] | null, write: string[] | null): boolean {
    return isAdmin(user) && this.isLive(Object.assign(this.get(id), { read, write }));
  }

  /** The selected nodes that are not inside another one, or nothing if any may not be changed. */
  select(user: string, ids: string[]): Node[] | undefined {
    const nodes = ids.map(this.get);
    return nodes.every(node => this.isLive(node) && this.ownsBranch(user, node))
      ? nodes.filter(node => !this.path(this.get(node.parentId)).some(step => nodes.includes(step)))
      : undefined;
  }

  move(user: string, ids: string[], parentId: string | null): boolean {
    const moving = this.select(user, ids)?.filter(node => node.parentId !== parentId);
    const target = this.path(this.get(parentId));
    if (
      !moving?.every(node => !target.includes(node) && this.mayPlace(user, { ...node, parentId }))
    ) {
      return false;
    }
    for (const node of moving) {
      if (parentId === null) {
        const holders = (test: 'reads' | 'writes') =>
          ['editor', 'member'].filter(role => this[test](`${role}0`, node));
        Object.assign(node, {
          read: node.read ?? holders('reads'),
          write: node.write ?? holders('writes'),
        });
      }
      node.parentId = parentId;
    }
    return !moving.some(this.clashes);
  }

  delete(user: string, ids: string[]): boolean {
    const nodes = this.select(user, ids);
    nodes?.forEach(node => (node.deleted = true));
    return nodes !== undefined;
  }

  restore(user: string, id: string): boolean {
    const node = this.get(id);
    const wasDeleted = node.deleted === true;
    node.deleted = false;
    return wasDeleted && this.isLive(node) && this.ownsBranch(user, node);
  }

  purge(user: string, id: string): boolean {
    const node = this.get(id);
    this.nodes = this.nodes.filter(other => !this.path(other).includes(node));
    return isAdmin(user) && node.deleted === true;
  }
}
