import { MAX_FOLDER_DEPTH } from './limits';
import { INBOX_ID } from './schemas';

export interface TreeNode {
  id: string;
  parentId: string | null;
}

export interface Tree<F extends TreeNode> {
  byId: ReadonlyMap<string, F>;
  /** In the order in which they were given. The top level is under `null`. */
  children: ReadonlyMap<string | null, readonly F[]>;
}

export function buildTree<F extends TreeNode>(folders: readonly F[]): Tree<F> {
  const byId = new Map<string, F>();
  const children = new Map<string | null, F[]>();
  for (const folder of folders) {
    byId.set(folder.id, folder);
    const siblings = children.get(folder.parentId);
    if (siblings) {
      siblings.push(folder);
    } else {
      children.set(folder.parentId, [folder]);
    }
  }
  return { byId, children };
}

export const childrenOf = <F extends TreeNode>(tree: Tree<F>, id: string | null): readonly F[] =>
  tree.children.get(id) ?? [];

/** From the top-level folder down to the folder itself. */
export function pathTo<F extends TreeNode>(tree: Tree<F>, id: string | null): F[] {
  const folder = id === null ? undefined : tree.byId.get(id);
  return folder ? [...pathTo(tree, folder.parentId), folder] : [];
}

/** A folder and all below it, parents first. A folder that fails `keep` is left out whole. */
export function branchOf<F extends TreeNode>(
  tree: Tree<F>,
  root: F,
  keep: (folder: F) => boolean = () => true,
): F[] {
  const branch = [root];
  for (const folder of branch) {
    branch.push(...childrenOf(tree, folder.id).filter(keep));
  }
  return branch;
}

/** The number of levels in a branch: 1 for a folder with no subfolders. */
export const heightOf = (tree: Tree<TreeNode>, id: string): number =>
  1 + childrenOf(tree, id).reduce((most, child) => Math.max(most, heightOf(tree, child.id)), 0);

export type PlacementFault = 'inbox_fixed' | 'folder_cycle' | 'folder_too_deep';

/** Makes a test of why the tree's shape keeps these folders from moving into a target. */
export function placementCheck(
  tree: Tree<TreeNode>,
  folderIds: readonly string[],
): (targetId: string | null) => PlacementFault | undefined {
  const moving = new Set(folderIds);
  const height = Math.max(0, ...folderIds.map(id => heightOf(tree, id)));
  return targetId => {
    const path = pathTo(tree, targetId);
    if (moving.has(INBOX_ID)) {
      return 'inbox_fixed';
    }
    if (path.some(folder => moving.has(folder.id))) {
      return 'folder_cycle';
    }
    return path.length + height > MAX_FOLDER_DEPTH ? 'folder_too_deep' : undefined;
  };
}

export interface OutlineRow<F> {
  folder: F;
  depth: number;
  /** Absent for a folder with no subfolders. */
  isOpen?: boolean;
}

/** The rows of a collapsible tree, from top to bottom. */
export function outline<F extends TreeNode>(
  tree: Tree<F>,
  openIds: ReadonlySet<string>,
): Array<OutlineRow<F>> {
  const rows: Array<OutlineRow<F>> = [];
  const descend = (parentId: string | null, depth: number): void => {
    for (const folder of childrenOf(tree, parentId)) {
      const isOpen = tree.children.has(folder.id) ? openIds.has(folder.id) : undefined;
      rows.push({ folder, depth, isOpen });
      if (isOpen) {
        descend(folder.id, depth + 1);
      }
    }
  };
  descend(null, 0);
  return rows;
}
