import type { Coordinates } from '../../schemas/coordinates.js';
import { convertToUnitVector, getSquaredDistance, type Vector } from '../../utils/distance.js';

type Axis = 0 | 1 | 2;

interface Point<Item> {
  item: Item;
  vector: Vector;
}

/** On `axis`, no point of `lower` is above this node's, and no point of `upper` is below it. */
interface TreeNode<Item> extends Point<Item> {
  axis: Axis;
  lower: TreeNode<Item> | null;
  upper: TreeNode<Item> | null;
}

function buildSubtree<Item>(points: Point<Item>[], depth: number): TreeNode<Item> | null {
  const axis = (depth % 3) as Axis;
  const sortedPoints = points.toSorted((first, second) => first.vector[axis] - second.vector[axis]);
  const medianIndex = Math.floor(points.length / 2);
  const median = sortedPoints[medianIndex];
  if (!median) {
    return null;
  }
  return {
    item: median.item,
    vector: median.vector,
    axis,
    lower: buildSubtree(sortedPoints.slice(0, medianIndex), depth + 1),
    upper: buildSubtree(sortedPoints.slice(medianIndex + 1), depth + 1),
  };
}

/** A k-d tree of unit vectors, so its results are exact for an origin anywhere on Earth. */
export class KdTree<Item extends Coordinates> {
  private readonly root: TreeNode<Item> | null;

  constructor(items: Item[]) {
    const points = items.map((item) => ({ item, vector: convertToUnitVector(item) }));
    this.root = buildSubtree(points, 0);
  }

  /** Returns up to `count` items, nearest first. */
  findNearest(origin: Coordinates, count: number): Item[] {
    const target = convertToUnitVector(origin);
    const neighbors: { item: Item; squaredDistance: number }[] = [];

    function isWithinSearchRadius(squaredDistance: number): boolean {
      return squaredDistance < (neighbors[count - 1]?.squaredDistance ?? Infinity);
    }

    /** `closestVector` is the point nearest to `target` in the box that holds the subtree. */
    function visitNode(node: TreeNode<Item> | null, closestVector: Vector): void {
      if (!node || !isWithinSearchRadius(getSquaredDistance(target, closestVector))) {
        return;
      }
      const { axis, vector, lower, upper } = node;
      const isTargetBelow = target[axis] < vector[axis];
      visitNode(isTargetBelow ? lower : upper, closestVector);

      const squaredDistance = getSquaredDistance(target, vector);
      if (isWithinSearchRadius(squaredDistance)) {
        const index = neighbors.findLastIndex((other) => other.squaredDistance <= squaredDistance);
        neighbors.splice(index + 1, 0, { item: node.item, squaredDistance });
        neighbors.splice(count);
      }
      visitNode(isTargetBelow ? upper : lower, closestVector.with(axis, vector[axis]) as Vector);
    }

    visitNode(this.root, target);
    return neighbors.map(({ item }) => item);
  }
}
