"""The rules of the hierarchy, and the repair of a tree that merged edits have broken."""

from collections import defaultdict
from typing import NamedTuple

MAX_DEPTH = 50

CHILD_KINDS: dict[str | None, set[str]] = {
    "space": {"space", "container", "item"},
    "container": {"container", "item"},
}


class Node(NamedTuple):
    id: str
    parent_id: str | None
    kind: str | None
    is_live: bool
    stamp: str


def can_contain(parent_kind: str | None, child_kind: str | None) -> bool:
    return child_kind in CHILD_KINDS.get(parent_kind, ())


def find_repairs(nodes: dict[str, Node]) -> dict[str, str | None]:
    """Return the new parent of each node that must move. `nodes` includes all its ancestors."""
    parent_ids = {node.id: node.parent_id for node in nodes.values()}
    for cycle in _find_cycles(parent_ids):
        parent_ids[max(cycle, key=lambda member_id: nodes[member_id].stamp)] = None

    depths: dict[str, int] = {}
    repairs: dict[str, str | None] = {}
    for node_id in _sort_parents_first(parent_ids):
        node = nodes[node_id]
        parent_id = parent_ids[node_id]
        while node.is_live and parent_id is not None:
            parent = nodes[parent_id]
            is_within_depth = depths[parent_id] < MAX_DEPTH
            if parent.is_live and is_within_depth and can_contain(parent.kind, node.kind):
                break
            parent_id = parent_ids[parent_id]
        depths[node_id] = 1 if parent_id is None else depths[parent_id] + 1
        if parent_id != node.parent_id:
            repairs[node_id] = parent_id
    return repairs


def _find_cycles(parent_ids: dict[str, str | None]) -> list[list[str]]:
    cycles = []
    visited_ids: set[str] = set()
    for start_id in parent_ids:
        path: list[str] = []
        node_id: str | None = start_id
        while node_id is not None and node_id not in visited_ids:
            visited_ids.add(node_id)
            path.append(node_id)
            node_id = parent_ids[node_id]
        if node_id is not None and node_id in path:
            cycles.append(path[path.index(node_id) :])
    return cycles


def _sort_parents_first(parent_ids: dict[str, str | None]) -> list[str]:
    child_ids: defaultdict[str | None, list[str]] = defaultdict(list)
    for node_id, parent_id in parent_ids.items():
        child_ids[parent_id].append(node_id)

    sorted_ids: list[str] = []
    level = child_ids[None]
    while level:
        sorted_ids += level
        level = [child_id for node_id in level for child_id in child_ids[node_id]]
    return sorted_ids
