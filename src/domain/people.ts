import type { Child, Family, Parent } from '../api/types';
import { sortBy } from './collections';
import { joinNames } from './text';

export interface ParentView extends Parent {
  isMe: boolean;
  /** One letter, or two when both parents' names start alike. */
  initial: string;
  /** Starts a sentence or stands alone: "You", "Sam". */
  label: string;
  /** Inside a sentence: "you", "Sam". */
  objectLabel: string;
}

function getInitial(name: string, otherName = ''): string {
  const [first = '', ...rest] = [...name];
  const [otherFirst = '', ...otherRest] = [...otherName];
  if (first.toUpperCase() !== otherFirst.toUpperCase()) return first.toUpperCase();
  return first.toUpperCase() + (rest.find((character, index) => character !== otherRest[index]) ?? '').trim();
}

/** The family's members as the signed-in parent or child sees them. */
export class People {
  /** The two current parents; the signed-in one comes first. */
  readonly parents: [ParentView, ParentView];
  /** Without deleted children, in the order they were added. */
  readonly children: Child[];
  private readonly parentsById: Map<string, ParentView>;

  constructor(
    family: Family,
    allParents: Parent[],
    readonly allChildren: Child[],
    myParentId: string | null,
  ) {
    const views = allParents.map((parent): ParentView => {
      const isMe = parent.id === myParentId;
      const other = allParents.find(({ id }) => id !== parent.id && family.parentIds.includes(id));
      const initial = getInitial(parent.displayName, other?.displayName);
      return {
        ...parent,
        isMe,
        initial,
        label: isMe ? 'You' : parent.displayName,
        objectLabel: isMe ? 'you' : parent.displayName,
      };
    });
    this.parentsById = new Map(views.map((view) => [view.id, view]));
    const currentParents = family.parentIds.map((id) => this.getParent(id));
    this.parents = sortBy(currentParents, (parent) => Number(!parent.isMe)) as [ParentView, ParentView];
    this.children = sortBy(
      allChildren.filter((child) => !child.archivedAt),
      (child) => child.createdAt,
    );
  }

  get me(): ParentView {
    return this.parents[0];
  }

  /** May be the placeholder, or a parent who left. */
  get coParent(): ParentView {
    return this.parents[1];
  }

  get hasCoParent(): boolean {
    return this.coParent.status === 'active';
  }

  /** The children would read one of the server's stand-in names: "Co-parent" or "Former co-parent". */
  get isCoParentUnnamed(): boolean {
    return !this.hasCoParent && /co-parent$/i.test(this.coParent.nameForChildren);
  }

  get childIds(): string[] {
    return this.children.map((child) => child.id);
  }

  /** Parent records are never deleted while the family exists, so every stored parent id resolves. */
  getParent(id: string): ParentView {
    const parent = this.parentsById.get(id);
    if (!parent) throw new Error(`Parent ${id} is not in the cache`);
    return parent;
  }

  getOtherParent(id: string): ParentView {
    return id === this.me.id ? this.coParent : this.me;
  }

  getChildren(ids: readonly string[]): Child[] {
    return this.children.filter((child) => ids.includes(child.id));
  }

  /** "Mia and Leo" */
  formatChildNames(ids: readonly string[]): string {
    return joinNames(this.getChildren(ids).map((child) => child.name));
  }
}
